import type { Context, Feature } from '../../platform/context.ts';
import { countUpTo } from '../../platform/database/count-up-to.ts';
import { LOAN_CHECKS } from './audits.ts';
import { eraseLoanDetails, exportLoans, loanBlockers } from './customer-data.ts';
import { customerRoutes } from './customer-routes.ts';
import { disbursal } from './decide.ts';
import { checkLoans } from './due-work.ts';
import { LOANS_QUEUE } from './loan-rows.ts';
import { collectArrears, collectFromCredits, loanRepayment } from './repayments.ts';
import { loansSchema } from './schema.ts';
import { staffRoutes } from './staff-routes.ts';

export const loans: Feature = {
  migrations: { '220-loans': loansSchema },
  routes: [...customerRoutes, ...staffRoutes],
  payments: [loanRepayment],
  approvals: [disbursal],
  dueWork: [checkLoans],
  // Arrears begin at midnight, and a payment may come before the job that collects them.
  collectDebts: collectArrears,
  react: collectFromCredits,
  audits: LOAN_CHECKS,
  queues: [
    {
      name: LOANS_QUEUE,
      waiting: (db) => db.selectFrom('loans').select('id').where('status', '=', 'under_review'),
    },
  ],
  badge: { name: 'guarantor-requests', count: countUnanswered },
  deletionBlockers: loanBlockers,
  erase: eraseLoanDetails,
  exportData: exportLoans,
};

function countUnanswered({ db, clock }: Context, guarantorId: string): Promise<number> {
  return countUpTo(
    db,
    db
      .selectFrom('guarantorRequests')
      .select('id')
      .where((where) => where.and({ guarantorId, status: 'pending' }))
      .where('expiresAt', '>', clock.now()),
  );
}
