import { Refusal } from '@naira/contract';
import { formatNaira } from '@naira/rules';
import type { DeletionBlocker } from '../../identity/customer-hooks.ts';
import type { Books } from '../../ledger/books.ts';

/** All that blocks a deletion but the main balance, which a closing payout can clear. */
export async function featureBlockers(books: Books, userId: string): Promise<DeletionBlocker[]> {
  const blockers: DeletionBlocker[] = [];
  for (const feature of books.context.features)
    blockers.push(...((await feature.deletionBlockers?.(books, userId)) ?? []));
  return blockers;
}

export function balanceBlockers(books: Books, userId: string): DeletionBlocker[] {
  const { balanceKobo } = books.wallet(userId);
  return balanceKobo > 0
    ? [{ code: 'wallet_balance', message: `The main balance still holds ${formatNaira(balanceKobo)}.` }]
    : [];
}

export async function moneyBlockers(books: Books, userId: string): Promise<DeletionBlocker[]> {
  return [...balanceBlockers(books, userId), ...(await featureBlockers(books, userId))];
}

/** Staff must also finish their own work on the customer, since erasure takes its text away. */
export async function completionBlockers(books: Books, userId: string): Promise<DeletionBlocker[]> {
  const { db } = books;
  const cases = await db
    .selectFrom('cases')
    .select('summary')
    .where('userId', '=', userId)
    .where('resolvedAt', 'is', null)
    .execute();
  const approvals = await db
    .selectFrom('approvals')
    .select('summary')
    .where((where) => where.and({ userId, status: 'waiting' }))
    .execute();
  return [
    ...(await moneyBlockers(books, userId)),
    ...cases.map(({ summary }) => ({ code: 'open_case', message: `A case is open: ${summary}` })),
    ...approvals.map(({ summary }) => ({
      code: 'waiting_approval',
      message: `An approval waits: ${summary}`,
    })),
  ];
}

export function refuseIfBlocked(blockers: DeletionBlocker[]): void {
  if (blockers.length === 0) return;
  const reasons = blockers.map(({ message }) => message).join(' ');
  throw new Refusal('deletion_blocked', `This account can't be deleted yet. ${reasons}`, { blockers });
}
