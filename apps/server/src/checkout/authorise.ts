import { Refusal } from '@naira/contract';
import { addKobo, nextCheckAfter, objectToKobo, objectToSpending, totalCharges } from '@naira/rules';
import { signedOut } from '../identity/access-tokens.ts';
import { attemptPin } from '../identity/pin.ts';
import type { Books } from '../ledger/books.ts';
import { TRY_AGAIN, batchedOnBooks } from '../ledger/locking.ts';
import { creditWallet, debitWallet } from '../ledger/movements.ts';
import type { TransactionRow } from '../ledger/schema.ts';
import { newId } from '../platform/ids.ts';
import { type Payers, loadPayers, referenceKey } from './load-payers.ts';
import { heed, requireMayPay } from './may-pay.ts';
import type { Payer, Payment, PaymentDraft, PaymentPlan } from './payment.ts';

export interface PlannedPayment extends Payment {
  fingerprint: string;
  /** A refusal waits here, because a repeat gets its original result even if it could not be made now. */
  plan: PaymentPlan | Refusal;
}

export interface Authorised {
  transaction: TransactionRow;
  isRepeat: boolean;
}

/** Checks a payment and takes its money, in one database transaction. The provider is not called yet. */
export const authorise = batchedOnBooks<PlannedPayment, Authorised, Payers>({
  walletsOf: ({ userId, plan }) => (plan instanceof Refusal ? [userId] : [userId, ...(plan.payeeIds ?? [])]),
  load: loadPayers,
  async handle(books, payments, payers) {
    const payerIds = payments.map(({ userId }) => userId);
    for (const { collectDebts } of books.context.features)
      if (collectDebts) await collectDebts(books, payerIds);
    const results: (Authorised | Refusal | typeof TRY_AGAIN)[] = [];
    for (const payment of payments) {
      // Money that arrived in this batch may be owed, and reactions collect it only at the batch's end.
      results.push(
        books.credited.has(payment.userId) ? TRY_AGAIN : await authoriseOne(books, payers, payment),
      );
    }
    return results;
  },
});

async function authoriseOne(
  books: Books,
  payers: Payers,
  payment: PlannedPayment,
): Promise<Authorised | Refusal> {
  const payer = payers.payerOf(payment);
  if (!payer) return signedOut();

  const earlier = payers.earlier.get(referenceKey(payment));
  if (earlier?.fingerprint === payment.fingerprint) return { transaction: earlier, isRepeat: true };
  if (earlier)
    return new Refusal('reference_conflict', 'This reference was already used for a different payment.');

  const draft = await check(books, payer, payment).catch((error: unknown) => {
    if (error instanceof Refusal) return error;
    throw error;
  });
  if (draft instanceof Refusal) return draft;

  const transaction = record(books, payment, draft);
  payers.earlier.set(referenceKey(payment), transaction);
  await draft.onRecorded?.(transaction);
  return { transaction, isRepeat: false };
}

async function check(books: Books, payer: Payer, payment: PlannedPayment): Promise<PaymentDraft> {
  const { context } = books;
  const { plan, authority } = payment;
  requireMayPay(context, payer);
  if (plan instanceof Refusal) throw plan;

  const pinRefusal = authority === 'standing order' ? undefined : attemptPin(books, payer, authority.pin);
  if (pinRefusal) throw pinRefusal;

  const draft = await plan.draft(books, payer);
  const { amountKobo, charges = [] } = draft.transaction;
  if (draft.flow === 'provider' && context.providers.payments.wholeNairaOnly) heed(objectToKobo(amountKobo));
  for (const { guardPayment } of context.features)
    if (guardPayment) await guardPayment(books, payer, draft, payment);
  if (draft.flow === 'provider' || 'to' in draft.flow) {
    heed(objectToSpending(addKobo(amountKobo, totalCharges(charges)), books.wallet(payer.id).balanceKobo));
  }
  return draft;
}

function record(
  books: Books,
  { userId, reference, fingerprint }: PlannedPayment,
  draft: PaymentDraft,
): TransactionRow {
  const { flow } = draft;
  const details = { id: newId(books.now), userId, reference, fingerprint, ...draft.transaction };
  if (flow !== 'provider') {
    return 'to' in flow ? debitWallet(books, flow.to, details) : creditWallet(books, flow.from, details);
  }
  const orderKind = details.type === 'bill' ? 'bill' : 'transfer';
  return debitWallet(books, 'pending', {
    status: 'pending',
    providerReference: books.context.providers.payments.newReference(orderKind, details.id, books.now),
    // Written with the debit, so that a crash before the provider is called leaves nothing stuck.
    nextCheckAt: nextCheckAfter(books.now, books.now),
    ...details,
  });
}
