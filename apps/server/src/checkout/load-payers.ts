import type { TransactionRow } from '../ledger/schema.ts';
import { snakeCase } from '../platform/database/query-builder.ts';
import { anyOf } from '../platform/database/tables.ts';
import type { Work } from '../platform/work.ts';
import { PAYER_FIELDS, type Payer, type Payment } from './payment.ts';

export interface Payers {
  /** The same object for all of one customer's payments, so that each sees the PIN attempts before it. */
  payerOf(payment: Payment): Payer | undefined;
  /** By `referenceKey`. */
  earlier: Map<string, TransactionRow>;
}

export function referenceKey({ userId, reference }: { userId: string; reference: string | null }): string {
  return `${userId} ${reference}`;
}

const READ_PAYERS = `
  select ${PAYER_FIELDS.map((field) => `users.${snakeCase(field)}`).join()},
    (select id from sessions where id = asked.session_id and user_id = asked.user_id) session_id,
    (select id from transactions where user_id = asked.user_id and reference = asked.reference) earlier_id
  from unnest($1::uuid[], $2::uuid[], $3::uuid[]) asked (user_id, session_id, reference)
  join users on users.id = asked.user_id`;

/** Read after the locks are held, so that a sign-in ended or a reference used a moment ago is seen. */
export async function loadPayers({ db, read }: Work, payments: readonly Payment[]): Promise<Payers> {
  const rows = await read<Payer & { sessionId: string | null; earlierId: string | null }>(READ_PAYERS, [
    payments.map(({ userId }) => userId),
    payments.map(sessionIdOf),
    payments.map(({ reference }) => reference),
  ]);

  const payers = new Map<string, Payer>(rows.map((row) => [row.id, row]));
  const sessionIds = new Set(rows.map((row) => row.sessionId));
  const earlierIds = rows.flatMap((row) => row.earlierId ?? []);
  const earlier =
    earlierIds.length > 0
      ? await db.selectFrom('transactions').selectAll().where('id', '=', anyOf(earlierIds)).execute()
      : [];

  return {
    payerOf(payment) {
      const sessionId = sessionIdOf(payment);
      return sessionId === null || sessionIds.has(sessionId) ? payers.get(payment.userId) : undefined;
    },
    earlier: new Map(earlier.map((transaction) => [referenceKey(transaction), transaction])),
  };
}

function sessionIdOf({ authority }: Payment): string | null {
  return authority === 'standing order' ? null : authority.sessionId;
}
