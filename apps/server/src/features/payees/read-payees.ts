import type { JustPaid, Payee } from '@naira/contract';
import { REPEAT_WARNING_MS, addressKey, addressOf, later } from '@naira/rules';
import type { TransactionRow } from '../../ledger/schema.ts';
import type { Context } from '../../platform/context.ts';
import { type Db, anyOf } from '../../platform/database/tables.ts';
import { firstIdAt } from '../../platform/ids.ts';

/** Of transfers, and again of bills. Recent payees are read from these, so paying writes nothing for them. */
const PAYMENTS_READ = 100;
const TRANSACTIONS_SEARCHED = 1000;
const RECENT_IN_A_CATEGORY = 10;

export const PAYMENT_FIELDS = [
  'id',
  'type',
  'category',
  'status',
  'amountKobo',
  'counterparty',
  'counterpartyId',
  'billerCode',
  'productCode',
  'customerId',
  'createdAt',
] as const;

type PaymentRow = Pick<TransactionRow, (typeof PAYMENT_FIELDS)[number]>;

export function payeeOf(payment: PaymentRow, nickname: string | null = null): Payee | undefined {
  const address = addressOf(payment);
  if (!address?.number) return undefined;
  const { id, category, productCode, counterparty } = payment;
  const names =
    address.kind === 'bank'
      ? { name: counterparty.name, providerName: counterparty.bankName ?? '' }
      : { name: counterparty.customerName ?? null, providerName: counterparty.name };
  return { id, category, productCode, nickname, ...address, ...names };
}

/** Payees that were saved, with a nickname, or removed, without one. */
export async function markedPayees(db: Db, userId: string): Promise<Payee[]> {
  const rows = await db
    .selectFrom('payeeMarks')
    .innerJoin('transactions', 'transactions.id', 'payeeMarks.transactionId')
    .select([...PAYMENT_FIELDS, 'nickname'])
    .where('payeeMarks.userId', '=', userId)
    .execute();
  return rows.flatMap((row) => payeeOf(row, row.nickname) ?? []);
}

/** Each once, by their latest successful payment, newest first. */
export async function recentPayees(db: Db, userId: string): Promise<Map<string, Payee>> {
  const payees = new Map<string, Payee>();
  const payments = await latestPayments(db, userId, new Date(0));
  const erased = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', anyOf(payments.flatMap(({ counterpartyId }) => counterpartyId ?? [])))
    .where('deletedAt', 'is not', null)
    .execute();
  for (const payment of payments) {
    if (erased.some(({ id }) => id === payment.counterpartyId)) continue;
    const payee = payment.status === 'successful' ? payeeOf(payment) : undefined;
    if (payee && !payees.has(addressKey(payee))) payees.set(addressKey(payee), payee);
  }
  return payees;
}

export async function listPayees(db: Db, userId: string): Promise<Payee[]> {
  const [marked, recent] = await Promise.all([markedPayees(db, userId), recentPayees(db, userId)]);
  const saved = marked
    .filter(({ nickname }) => nickname !== null)
    .map((payee) => ({ ...(recent.get(addressKey(payee)) ?? payee), nickname: payee.nickname }))
    .sort(newestFirst);
  for (const mark of marked) {
    const key = addressKey(mark);
    if (mark.nickname !== null || (recent.get(key)?.id ?? '') <= mark.id) recent.delete(key);
  }
  const counts = new Map<string | null, number>();
  const unsaved = [...recent.values()].filter(({ category }) => {
    const count = (counts.get(category) ?? 0) + 1;
    counts.set(category, count);
    return count <= RECENT_IN_A_CATEGORY;
  });
  return [...saved, ...unsaved];
}

export async function listJustPaid({ db, clock }: Context, userId: string): Promise<JustPaid[]> {
  const payments = await latestPayments(db, userId, later(clock.now(), -REPEAT_WARNING_MS));
  return payments.flatMap((payment) => {
    const { status, amountKobo, counterparty, createdAt } = payment;
    const address = addressOf(payment);
    if (!address || (status !== 'pending' && status !== 'successful')) return [];
    const isPending = status === 'pending';
    return { ...address, name: counterparty.name, amountKobo, isPending, createdAt: createdAt.toISOString() };
  });
}

async function latestPayments(db: Db, userId: string, since: Date): Promise<PaymentRow[]> {
  const theirs = db
    .selectFrom('transactions')
    .select(PAYMENT_FIELDS)
    .where('userId', '=', userId)
    .where('id', '>=', firstIdAt(since))
    .orderBy('id', 'desc');
  // Transfers have no index of their own, so the search for them among a shop's credits is bounded.
  const transfers = await db
    .selectFrom(theirs.limit(TRANSACTIONS_SEARCHED).as('latest'))
    .selectAll()
    .where('type', '=', 'transfer')
    .orderBy('id', 'desc')
    .limit(PAYMENTS_READ)
    .execute();
  const bills = await theirs.where('type', '=', 'bill').limit(PAYMENTS_READ).execute();
  return [...transfers, ...bills].sort(newestFirst);
}

function newestFirst(one: { id: string }, other: { id: string }): number {
  return one.id < other.id ? 1 : -1;
}
