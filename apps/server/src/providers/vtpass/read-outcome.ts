import { type LiveTools, PENDING, refusedOurAccount } from '../live-tools.ts';
import { wholeKobo } from '../micro-naira.ts';
import type { Order, Outcome } from '../payments-provider.ts';
import type { ProviderRecord } from '../provider-account.ts';
import { at, microNairaAt, textAt } from '../read-json.ts';
import { readDelivery } from './read-delivery.ts';

const REFUSALS: [codes: string[], message: string][] = [
  [['010', '011', '012', '085'], 'The biller did not accept this purchase.'],
  [['013', '017'], 'The biller does not accept that amount.'],
  [['031', '032'], 'The biller does not sell that quantity.'],
  [['019'], 'You have just paid this number. Wait 30 seconds to pay it again.'],
  [['030', '034', '035'], 'The biller is unavailable for now. Try again later.'],
];

const OUR_FAULTS: Record<string, string> = {
  '018': 'our balance is too low',
  '021': 'our account is locked',
  '022': 'our account is suspended',
  '023': 'API access is not enabled',
  '024': 'our account is inactive',
  '027': 'our address is not on the allow list',
  '028': 'the product is not enabled',
  '087': 'the keys',
};

/** These codes refuse a purchase. In answer to a re-query they say nothing about it. */
export function refusalIn(tools: LiveTools, envelope: unknown): Outcome | undefined {
  const code = textAt(envelope, 'code') ?? '';
  const message = REFUSALS.find(([codes]) => codes.includes(code))?.[1];
  if (message) return { status: 'failed', message };
  const cause = OUR_FAULTS[code];
  return cause ? refusedOurAccount(tools, 'VTpass', cause) : undefined;
}

/** Undefined if the envelope is not about this purchase's state. */
export function recordIn(envelope: unknown, providerReference: string): ProviderRecord | undefined {
  const purchase = at(envelope, 'content', 'transactions');
  const status = statusOf(textAt(envelope, 'code') ?? '', textAt(purchase, 'status')?.toLowerCase());
  if (!status || (textAt(envelope, 'requestId') ?? providerReference) !== providerReference) return undefined;

  const unitPrice = microNairaAt(purchase, 'unit_price');
  const quantity = BigInt(/^\d+$/.exec(textAt(purchase, 'quantity') ?? '')?.[0] ?? 1);
  return {
    providerReference,
    status,
    amountKobo: unitPrice === undefined ? undefined : wholeKobo(unitPrice * quantity),
    settledMicroNaira: microNairaAt(purchase, 'total_amount'),
  };
}

export function outcomeIn(envelope: unknown, order: Order): Outcome {
  const status = recordIn(envelope, order.providerReference)?.status;
  if (status === 'failed') return { status, message: 'The biller could not complete this purchase.' };
  if (status !== 'successful') return PENDING;
  return { status, delivery: readDelivery(envelope, order.kind === 'bill' ? order.deliverable : null) };
}

function statusOf(code: string, status: string | undefined): ProviderRecord['status'] | undefined {
  if (['016', '091', '040'].includes(code)) return 'failed';
  if (['099', '089', '044'].includes(code)) return 'pending';
  if (code !== '000' && code !== '001') return undefined;
  if (status === 'delivered') return 'successful';
  return status === 'failed' || status === 'reversed' ? 'failed' : 'pending';
}
