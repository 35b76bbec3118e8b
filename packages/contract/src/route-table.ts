import { accountRoutes } from './routes/account.ts';
import { authRoutes } from './routes/auth.ts';
import { backOfficeRoutes } from './routes/back-office.ts';
import { billRoutes } from './routes/bills.ts';
import { cacRoutes } from './routes/cac.ts';
import { caseRoutes } from './routes/cases.ts';
import { chatRoutes } from './routes/chat.ts';
import { configEditorRoutes } from './routes/config-editor.ts';
import { configRoutes } from './routes/config.ts';
import { customerDeskRoutes } from './routes/customer-desk.ts';
import { dataCopyRoutes } from './routes/data-copy.ts';
import { deletionRoutes } from './routes/deletion.ts';
import { homeRoutes } from './routes/home.ts';
import { insightRoutes } from './routes/insights.ts';
import { kycRoutes } from './routes/kyc.ts';
import { ledgerRoutes } from './routes/ledger.ts';
import { loanReviewRoutes } from './routes/loan-reviews.ts';
import { loanRoutes } from './routes/loans.ts';
import { notificationRoutes } from './routes/notifications.ts';
import { reconciliationRoutes } from './routes/reconciliation.ts';
import { payeeRoutes } from './routes/payees.ts';
import { receiptRoutes } from './routes/receipts.ts';
import { reportRoutes } from './routes/reports.ts';
import { rewardRoutes } from './routes/rewards.ts';
import { posRoutes } from './routes/pos.ts';
import { posStaffRoutes } from './routes/pos-staff.ts';
import { sandboxRoutes } from './routes/sandbox.ts';
import { scheduleRoutes } from './routes/schedules.ts';
import { sessionRoutes } from './routes/sessions.ts';
import { staffRoutes } from './routes/staff.ts';
import { statementRoutes } from './routes/statements.ts';
import { transactionRoutes } from './routes/transactions.ts';
import { transferRoutes } from './routes/transfers.ts';
import { uploadRoutes } from './routes/uploads.ts';
import { vaultRoutes } from './routes/vault.ts';
import { webhookRoutes } from './routes/webhooks.ts';

export const ROUTES = {
  ...accountRoutes,
  ...authRoutes,
  ...backOfficeRoutes,
  ...billRoutes,
  ...cacRoutes,
  ...caseRoutes,
  ...chatRoutes,
  ...configEditorRoutes,
  ...configRoutes,
  ...customerDeskRoutes,
  ...dataCopyRoutes,
  ...deletionRoutes,
  ...homeRoutes,
  ...insightRoutes,
  ...kycRoutes,
  ...ledgerRoutes,
  ...loanReviewRoutes,
  ...loanRoutes,
  ...notificationRoutes,
  ...reconciliationRoutes,
  ...payeeRoutes,
  ...receiptRoutes,
  ...reportRoutes,
  ...rewardRoutes,
  ...posRoutes,
  ...posStaffRoutes,
  ...sandboxRoutes,
  ...scheduleRoutes,
  ...sessionRoutes,
  ...staffRoutes,
  ...statementRoutes,
  ...transactionRoutes,
  ...transferRoutes,
  ...uploadRoutes,
  ...vaultRoutes,
  ...webhookRoutes,
};
