import { MINUTE_MS } from '@naira/rules';
import { batchedOnBooks } from '../../ledger/locking.ts';
import { leasedJob } from '../../platform/leased-job.ts';
import { endApplication } from './end-application.ts';
import { hasLapsed, readOpenLoans } from './loan-rows.ts';
import { collectAndRestate } from './repayments.ts';

/** Expires applications, reminds borrowers and collects missed instalments. */
export const checkLoans = leasedJob({
  name: 'check loans',
  claim: { table: 'loans', column: 'nextCheckAt', most: 200, leaseMs: MINUTE_MS },
  handle: (context, loan) => checkBorrower(context, loan.userId),
});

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
