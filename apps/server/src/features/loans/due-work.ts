import { MINUTE_MS } from '@naira/rules';
import { batchedOnBooks } from '../../ledger/locking.ts';
import type { Context } from '../../platform/context.ts';
import { claimDue, earliestDue } from '../../platform/database/claim-due.ts';
import type { Job } from '../../platform/due-work.ts';
import { endApplication } from './end-application.ts';
import { hasLapsed, readOpenLoans } from './loan-rows.ts';
import { collectAndRestate } from './repayments.ts';

const CLAIM = { table: 'loans', column: 'nextCheckAt', most: 200, leaseMs: MINUTE_MS } as const;

/** Expires applications, reminds borrowers and collects missed instalments. */
export const checkLoans: Job<Context> = {
  name: 'check loans',
  dueSince: (context) => earliestDue(context, CLAIM),
  async run(context) {
    const due = await claimDue(context, CLAIM);
    const work = [...new Set(due.map((loan) => loan.userId))].map((userId) =>
      checkBorrower(context, userId).catch((err: unknown) =>
        context.log.error({ err, userId }, 'A loan check failed, and runs again when its lease ends'),
      ),
    );
    await context.dueWork.waitBriefly(checkLoans.name, Promise.all(work));
    return due.length;
  },
};

/** Goes by the rows as they are under the lock, so running it again, or late, is harmless. */
const checkBorrower = batchedOnBooks<string, undefined>({
  walletsOf: (userId) => [userId],
  async handle(books, userIds) {
    const loans = await readOpenLoans(books.db, userIds);
    for (const loan of loans) if (hasLapsed(loan, books.now)) await endApplication(books, loan, 'expiry');
    await collectAndRestate(books, loans);
    return userIds.map(() => undefined);
  },
});
