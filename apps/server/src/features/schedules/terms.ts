import { Refusal, type ScheduleTerms, type StandingOrder } from '@naira/contract';
import { type Day, type Kobo, dueMoment, formatPayeeNumber, objectToKobo, totalCharges } from '@naira/rules';
import { heed } from '../../checkout/may-pay.ts';
import type { Payer, PaymentDraft, PaymentPlan } from '../../checkout/payment.ts';
import type { Books } from '../../ledger/books.ts';
import type { Context } from '../../platform/context.ts';
import { refuseField } from '../../platform/refuse-field.ts';

const KIND_NAMES: Record<keyof StandingOrder, string> = {
  transfer: 'transfer',
  bill: 'bill',
  saving: 'vault_top_up',
};

export interface Terms extends ScheduleTerms {
  payeeId: string | null;
}

/** Plans the order as its own kind of payment. A product with a price is planned at the price of today. */
export async function planOrder(
  context: Context,
  { userId, order, amountKobo }: { userId: string; order: StandingOrder; amountKobo: Kobo },
): Promise<PaymentPlan> {
  const [given, ...others] = Object.keys(order) as (keyof StandingOrder)[];
  if (!given || others.length > 0) refuseField('order', 'Give one of transfer, bill or saving.');
  const kind = context.features
    .flatMap(({ payments = [] }) => payments)
    .find(({ name }) => name === KIND_NAMES[given]);
  if (!kind) throw new Error(`No feature makes the payment ${KIND_NAMES[given]}`);

  try {
    return await kind.plan(context, userId, { ...order[given], amountKobo } as never);
  } catch (error) {
    if (!(error instanceof Refusal) || error.code !== 'price_changed') throw error;
    return kind.plan(context, userId, order[given] as never);
  }
}

/** Drafts the payment as on its due date, so that what was spent today does not count against it. Nothing moves. */
export async function rehearse(books: Books, payer: Payer, plan: PaymentPlan, dueOn: Day): Promise<Terms> {
  const onTheDay = dueOn > books.today ? { ...books, today: dueOn, now: dueMoment(dueOn) } : books;
  const draft = await plan.draft(onTheDay, payer);
  if (draft.flow === 'provider' && books.context.providers.payments.wholeNairaOnly)
    heed(objectToKobo(draft.transaction.amountKobo));
  return termsOf(draft);
}

export function termsOf({ transaction }: PaymentDraft): Terms {
  const { amountKobo, charges = [], counterparty, counterpartyId = null } = transaction;
  return {
    name: counterparty.name,
    holderName: transaction.type === 'transfer' ? counterparty.name : (counterparty.customerName ?? null),
    detail: detailOf(transaction),
    amountKobo,
    charges,
    feeKobo: totalCharges(charges),
    payeeId: counterpartyId,
  };
}

function detailOf({ type, counterparty, narration }: PaymentDraft['transaction']): string {
  const { customerName, bankName, accountNumber = '' } = counterparty;
  if (type === 'transfer') return `${bankName} · ${formatPayeeNumber(accountNumber)}`;
  if (type === 'bill') return [customerName, narration].filter(Boolean).join(' · ');
  return 'Automatic saving';
}
