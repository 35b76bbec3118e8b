import { KOBO_PER_NAIRA } from '@naira/rules';
import { type LiveTools, PENDING, outcomeOfAbsence, refusedOurAccount } from '../live-tools.ts';
import type { Order, Outcome, TransferOrder } from '../payments-provider.ts';
import type { ProviderRecord } from '../provider-account.ts';
import type { ProviderHttp } from '../provider-http.ts';
import { koboAt, microNairaAt, textAt } from '../read-json.ts';
import { complaintOf, dataOf, rowsOf } from './api.ts';

const LONGEST_NARRATION = 100;
const REPEATED = /already exists|duplicate/i;
const ABOUT_OUR_ACCOUNT = /insufficient|whitelist|not enabled/i;
const ABOUT_THE_PAYMENT = /invalid account|resolve failed|is required|minimum|maximum/i;
const DECLINED: Outcome = { status: 'failed', message: 'The receiving bank could not accept this transfer.' };

export async function sendTransfer(
  http: ProviderHttp,
  tools: LiveTools,
  order: TransferOrder,
  theirBankCode: string,
): Promise<Outcome> {
  const reply = await http.post('/transfers', {
    account_bank: theirBankCode,
    account_number: order.accountNumber,
    amount: order.amountKobo / KOBO_PER_NAIRA,
    currency: 'NGN',
    debit_currency: 'NGN',
    reference: order.providerReference,
    narration: order.narration.slice(0, LONGEST_NARRATION).replace(/\p{Cs}/u, '') || 'Transfer',
  });
  const complaint = complaintOf(reply);
  if (REPEATED.test(complaint)) {
    const first = await findTransfer(http, order.providerReference);
    return first ? outcomeOf(tools, order, first) : PENDING;
  }
  if (reply.status === 401) return refusedOurAccount(tools, 'Flutterwave', 'the secret key');
  const cause = ABOUT_OUR_ACCOUNT.exec(complaint)?.[0];
  if (cause) return refusedOurAccount(tools, 'Flutterwave', cause);
  return ABOUT_THE_PAYMENT.test(complaint) ? DECLINED : outcomeOf(tools, order, dataOf(reply));
}

export async function requeryTransfer(http: ProviderHttp, tools: LiveTools, order: Order): Promise<Outcome> {
  const transfer = await findTransfer(http, order.providerReference);
  return transfer ? outcomeOf(tools, order, transfer) : outcomeOfAbsence(tools, order);
}

/** Only an empty list means that there is none. Other people's rows mean that the filter was ignored. */
export async function findTransfer(http: ProviderHttp, reference: string): Promise<unknown> {
  const reply = await http.get('/transfers', { reference });
  const rows = rowsOf(reply);
  const transfer = rows.find((row) => textAt(row, 'reference') === reference);
  if (!transfer && rows.length > 0) throw reply.unusable();
  return transfer;
}

export function transferRecord(transfer: unknown): ProviderRecord {
  const status = textAt(transfer, 'status')?.toUpperCase();
  const [amount, fee] = [microNairaAt(transfer, 'amount'), microNairaAt(transfer, 'fee')];
  return {
    providerReference: textAt(transfer, 'reference') ?? `transfer ${textAt(transfer, 'id')}`,
    status: status === 'SUCCESSFUL' ? 'successful' : status === 'FAILED' ? 'failed' : 'pending',
    amountKobo: koboAt(transfer, 'amount'),
    settledMicroNaira: amount === undefined ? undefined : amount + (fee ?? 0n),
  };
}

function outcomeOf(tools: LiveTools, order: Order, transfer: unknown): Outcome {
  const { providerReference, amountKobo, status } = transferRecord(transfer);
  if (providerReference !== order.providerReference || amountKobo !== order.amountKobo) return PENDING;
  if (status !== 'failed') return { status };
  const cause = ABOUT_OUR_ACCOUNT.exec(textAt(transfer, 'complete_message') ?? '')?.[0];
  return cause ? refusedOurAccount(tools, 'Flutterwave', cause) : DECLINED;
}
