import type { TimelineStep } from '@naira/contract';
import { type Kobo, ZERO_KOBO, subtractKobo } from '@naira/rules';
import { newId, randomCode } from '../platform/ids.ts';
import type { Account } from './accounts.ts';
import type { Books } from './books.ts';
import type { TransactionRow } from './schema.ts';

type Needed = 'userId' | 'type' | 'amountKobo' | 'counterparty';
type Decided = 'direction' | 'timeline' | 'verificationCode' | 'createdAt';

/** A successful transaction with no charges, unless it says otherwise. */
export type NewTransaction = Pick<TransactionRow, Needed> & Partial<Omit<TransactionRow, Needed | Decided>>;

/** 60 bits: too many to guess, few enough to read out. */
const VERIFICATION_CODE_LENGTH = 12;

/** Records money entering a wallet. Any charges are then taken out of it. */
export function creditWallet(books: Books, from: Account, details: NewTransaction): TransactionRow {
  const transaction = recordTransaction(books, 'in', details);
  books.post(transaction, { from, to: 'wallet', amountKobo: transaction.amountKobo });
  takeCharges(books, transaction);
  return transaction;
}

/** Records money leaving a wallet, charges on top. Check the balance first: an overdraft fails the commit. */
export function debitWallet(books: Books, to: Account, details: NewTransaction): TransactionRow {
  const transaction = recordTransaction(books, 'out', details);
  books.post(transaction, { from: 'wallet', to, amountKobo: transaction.amountKobo });
  takeCharges(books, transaction);
  return transaction;
}

/** Undoes a debit, charges included, from the account that now has its amount. */
export function giveBack(books: Books, transaction: TransactionRow, from: Account): void {
  const amountKobo: Kobo = subtractKobo(transaction.amountKobo, transaction.refundedKobo ?? ZERO_KOBO);
  books.post(transaction, { from, to: 'wallet', amountKobo, kind: 'refund' });
  for (const charge of transaction.charges) {
    books.post(transaction, {
      from: charge.kind,
      to: 'wallet',
      amountKobo: charge.amountKobo,
      kind: 'refund',
    });
  }
}

export function stepAt(now: Date, step: TimelineStep['step'], note?: string): TimelineStep {
  return { step, at: now.toISOString(), note };
}

function takeCharges(books: Books, transaction: TransactionRow): void {
  for (const { kind, amountKobo } of transaction.charges) {
    books.post(transaction, { from: 'wallet', to: kind, amountKobo, kind });
  }
}

function recordTransaction(
  books: Books,
  direction: TransactionRow['direction'],
  given: NewTransaction,
): TransactionRow {
  const status = given.status ?? 'successful';
  const timeline = [stepAt(books.now, direction === 'in' ? 'credited' : 'debited')];
  if (direction === 'out' && status === 'successful') timeline.push(stepAt(books.now, 'delivered'));

  const transaction: TransactionRow = {
    id: given.id ?? newId(books.now),
    userId: given.userId,
    type: given.type,
    category: given.category ?? null,
    direction,
    amountKobo: given.amountKobo,
    charges: given.charges ?? [],
    status,
    failureReason: null,
    reference: given.reference ?? null,
    fingerprint: given.fingerprint ?? null,
    providerReference: given.providerReference ?? null,
    verificationCode: randomCode(VERIFICATION_CODE_LENGTH),
    counterparty: given.counterparty,
    counterpartyId: given.counterpartyId ?? null,
    billerCode: given.billerCode ?? null,
    productCode: given.productCode ?? null,
    customerId: given.customerId ?? null,
    quantity: given.quantity ?? null,
    deliverable: given.deliverable ?? null,
    sealedDelivery: null,
    refundedKobo: null,
    subjectId: given.subjectId ?? null,
    narration: given.narration ?? '',
    timeline,
    nextCheckAt: given.nextCheckAt ?? null,
    createdAt: books.now,
  };
  books.record(transaction);
  return transaction;
}
