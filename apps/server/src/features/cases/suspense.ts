import { formatNaira } from '@naira/rules';
import { sql } from 'kysely';
import { creditDeposit } from '../../checkout/deposits/receive-deposit.ts';
import type { SuspenseDepositRow } from '../../checkout/deposits/schema.ts';
import { requireMovable } from '../../checkout/staff-movements.ts';
import { propose } from '../../operations/approvals.ts';
import type { Context } from '../../platform/context.ts';
import type { Db } from '../../platform/database/tables.ts';
import type { StaffMember } from '../../platform/http/route.ts';
import { notFound } from '../../platform/not-found.ts';
import { caseDecision, readOpenCase } from './case-decisions.ts';

/** Either way it leaves suspense as it came. With a customer, it then arrives as the deposit that it should have been. */
export const clearSuspense = caseDecision<{ userId?: string }>(
  'suspense',
  async (books, item, { userId }) => {
    const deposit = await depositOf(books.db, item.id);
    const { id, amountKobo } = deposit;
    await books.db
      .updateTable('suspenseDeposits')
      .set({ releasedAt: books.now })
      .where('id', '=', id)
      .execute();
    books.post({ id, userId: null }, { from: 'suspense', to: 'provider_float', amountKobo });
    if (!userId) return;

    await requireMovable(books.db, books.now, userId);
    const credit = creditDeposit(books, userId, deposit);
    await books.db
      .updateTable('cases')
      .set({ userId, transactionId: credit.id })
      .where('id', '=', item.id)
      .execute();
  },
);

export function depositOf(db: Db, caseId: string): Promise<SuspenseDepositRow> {
  return db
    .selectFrom('suspenseDeposits')
    .selectAll()
    .where(
      'id',
      '=',
      sql<string>`(select subject::uuid from cases where id = ${caseId} and kind = 'suspense')`,
    )
    .executeTakeFirstOrThrow(notFound('deposit'));
}

export async function proposeClearing(
  context: Context,
  staff: StaffMember,
  caseId: string,
  { customerId: userId, reason }: { customerId?: string; reason: string },
): Promise<string | null> {
  const { subject } = await readOpenCase(context.db, caseId, ['suspense']);
  const amount = formatNaira((await depositOf(context.db, caseId)).amountKobo);
  if (userId) await requireMovable(context.db, context.clock.now(), userId);
  return propose(context, staff, clearSuspense, {
    userId,
    subject,
    summary: userId
      ? `Release ${amount} from suspense to the customer`
      : `Record ${amount} in suspense as returned to its sender`,
    reason,
    payload: {
      caseId,
      outcome: userId ? 'Released to the customer' : 'Returned to the sender',
      choice: { userId },
    },
  });
}
