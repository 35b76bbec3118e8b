import { checkout } from './checkout/checkout.ts';
import { alerts } from './features/alerts/alerts.ts';
import { backOffice } from './features/back-office/back-office.ts';
import { bills } from './features/bills/bills.ts';
import { cac } from './features/cac/cac.ts';
import { cases } from './features/cases/cases.ts';
import { chat } from './features/chat/chat.ts';
import { configEditor } from './features/config-editor/config-editor.ts';
import { config } from './features/config/config.ts';
import { customerDesk } from './features/customer-desk/customer-desk.ts';
import { dataCopy } from './features/data-copy/data-copy.ts';
import { deletion } from './features/deletion/deletion.ts';
import { home } from './features/home/home.ts';
import { insights } from './features/insights/insights.ts';
import { loans } from './features/loans/loans.ts';
import { notifications } from './features/notifications/notifications.ts';
import { outages } from './features/outages/outages.ts';
import { payees } from './features/payees/payees.ts';
import { paymentEvents } from './features/payment-events/payment-events.ts';
import { pos } from './features/pos/pos.ts';
import { providerEvents } from './features/provider-events/provider-events.ts';
import { push } from './features/push/push.ts';
import { reconciliation } from './features/reconciliation/reconciliation.ts';
import { receipts } from './features/receipts/receipts.ts';
import { reports } from './features/reports/reports.ts';
import { rewards } from './features/rewards/rewards.ts';
import { safeguards } from './features/safeguards/safeguards.ts';
import { sandbox } from './features/sandbox/sandbox.ts';
import { schedules } from './features/schedules/schedules.ts';
import { statements } from './features/statements/statements.ts';
import { transactions } from './features/transactions/transactions.ts';
import { transfers } from './features/transfers/transfers.ts';
import { uploads } from './features/uploads/uploads.ts';
import { vault } from './features/vault/vault.ts';
import { identity } from './identity/identity.ts';
import { kyc } from './identity/kyc/kyc.ts';
import { recovery } from './identity/recovery/recovery.ts';
import { staff } from './identity/staff/staff.ts';
import { ledger } from './ledger/ledger.ts';
import { operations } from './operations/operations.ts';
import type { Feature } from './platform/context.ts';
import { platform } from './platform/platform.ts';

export const FEATURES: readonly Feature[] = [
  platform,
  ledger,
  operations,
  identity,
  kyc,
  recovery,
  staff,
  checkout,
  // Arrears are collected before any other reaction can spend new money.
  loans,
  backOffice,
  bills,
  cac,
  chat,
  cases,
  config,
  dataCopy,
  deletion,
  customerDesk,
  configEditor,
  home,
  insights,
  notifications,
  outages,
  payees,
  paymentEvents,
  pos,
  providerEvents,
  push,
  reconciliation,
  receipts,
  reports,
  rewards,
  safeguards,
  sandbox,
  schedules,
  statements,
  transactions,
  transfers,
  uploads,
  vault,
  // Reactions run in this order, and alerts must see all that the others did.
  alerts,
];
