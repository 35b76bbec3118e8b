import { KOBO_PER_NAIRA, MINUTE_MS, inLagos, nationalPhone } from '@naira/rules';
import type { ProviderSettings } from '../../platform/provider-settings.ts';
import { type BillsProvider, type LiveTools, outcomeOfAbsence } from '../live-tools.ts';
import { wholeKobo } from '../micro-naira.ts';
import type { BillCustomer, BillOrder } from '../payments-provider.ts';
import { type Reply, providerHttp } from '../provider-http.ts';
import { at, koboAt, microNairaAt, textAt } from '../read-json.ts';
import { remembered } from '../remember.ts';
import { VTPASS_BILLERS, loadCatalogue, serviceIdOf } from './catalogue.ts';
import { outcomeIn, recordIn, refusalIn } from './read-outcome.ts';

const ALREADY_USED = '014';
const UNKNOWN_REQUEST = '015';

/** VTpass takes only references that begin with the Lagos date and time. */
export function billReference(transactionId: string, now: Date): string {
  return inLagos(now).toFormat('yyyyMMddHHmm') + transactionId.replaceAll('-', '').slice(-20);
}

export function vtpass(settings: NonNullable<ProviderSettings['vtpass']>, tools: LiveTools): BillsProvider {
  const { url, apiKey, publicKey, secretKey } = settings;
  const reads = providerHttp({
    name: 'VTpass',
    url,
    headers: { 'api-key': apiKey, 'public-key': publicKey },
  });
  const writes = providerHttp({
    name: 'VTpass',
    url,
    headers: { 'api-key': apiKey, 'secret-key': secretKey },
  });
  const ask = (requestId: string): Promise<Reply> => writes.post('/requery', { request_id: requestId });
  const serves = (billerCode: string): boolean => VTPASS_BILLERS.has(billerCode);

  return {
    serves,
    listBillers: remembered(() => loadCatalogue(reads, tools), {
      lifeMs: 5 * MINUTE_MS,
      outlivesOutage: false,
    }),
    async validateCustomer({ billerCode, productCode, customerId }) {
      const type = VTPASS_BILLERS.get(billerCode)?.category === 'cable' ? undefined : productCode;
      const query = { serviceID: serviceIdOf(billerCode), billersCode: customerId, type };
      return customerIn(await writes.post('/merchant-verify', query));
    },
    async payBill(order) {
      const reply = await writes.post('/pay', purchaseFields(order));
      if (reply.status >= 500) throw reply.unusable();
      const isRepeat = textAt(reply.body, 'code') === ALREADY_USED;
      if (isRepeat) return outcomeIn((await ask(order.providerReference)).body, order);
      return refusalIn(tools, reply.body) ?? outcomeIn(reply.body, order);
    },
    async requery(order) {
      const reply = await ask(order.providerReference);
      if (reply.status >= 500) throw reply.unusable();
      const isUnknown = textAt(reply.body, 'code') === UNKNOWN_REQUEST;
      return isUnknown ? outcomeOfAbsence(tools, order) : outcomeIn(reply.body, order);
    },
    account: {
      name: 'VTpass',
      carries: (movement) => movement.kind === 'bill' && serves(movement.billerCode),
      async balance() {
        const reply = await reads.get('/balance');
        const balance = microNairaAt(reply.body, 'contents', 'balance');
        if (balance === undefined) throw reply.unusable();
        return wholeKobo(balance);
      },
      async findRecord({ providerReference }) {
        const reply = await ask(providerReference);
        const record = recordIn(reply.body, providerReference);
        if (!record && textAt(reply.body, 'code') !== UNKNOWN_REQUEST) throw reply.unusable();
        return record;
      },
    },
  };
}

/** The reference that a webhook is about. Nothing else in it is believed, since it is not signed. */
export function readVtpassEvent(event: unknown): string | undefined {
  return textAt(event, 'type') === 'transaction-update' ? textAt(event, 'data', 'requestId') : undefined;
}

function purchaseFields(order: BillOrder): Record<string, unknown> {
  const { billerCode, productCode, customerId, quantity } = order;
  const category = VTPASS_BILLERS.get(billerCode)?.category;
  const common = {
    request_id: order.providerReference,
    serviceID: serviceIdOf(billerCode),
    amount: order.amountKobo / KOBO_PER_NAIRA,
  };
  // For airtime `phone` is who receives it. Elsewhere it is only the buyer's contact.
  if (category === 'airtime') return { ...common, phone: nationalPhone(customerId ?? '') };
  return {
    ...common,
    phone: nationalPhone(category === 'data' ? (customerId ?? '') : order.phone),
    variation_code: productCode,
    billersCode: customerId === null ? undefined : nationalPhone(customerId),
    quantity: category === 'exam' ? quantity : undefined,
    subscription_type: billerCode === 'dstv' || billerCode === 'gotv' ? 'change' : undefined,
  };
}

function customerIn(reply: Reply): BillCustomer | undefined {
  const content = at(reply.body, 'content');
  if (textAt(reply.body, 'code') !== '000') throw reply.unusable();
  if (textAt(content, 'error') || at(content, 'WrongBillersCode') === true) return undefined;
  const name = textAt(content, 'Customer_Name');
  if (!name) throw reply.unusable();
  return { name, minKobo: koboAt(content, 'Min_Purchase_Amount') || undefined };
}
