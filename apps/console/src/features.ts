import type { ConsoleFeature } from './feature.ts';
import { approvals } from './features/approvals/approvals.ts';
import { cac } from './features/cac/cac.ts';
import { cases } from './features/cases/cases.ts';
import { chat } from './features/chat/chat.ts';
import { customers } from './features/customers/customers.ts';
import { dashboard } from './features/dashboard/dashboard.ts';
import { deletions } from './features/deletions/deletions.ts';
import { kyc } from './features/kyc/kyc.ts';
import { ledger } from './features/ledger/ledger.ts';
import { loans } from './features/loans/loans.ts';
import { messages } from './features/messages/messages.ts';
import { pos } from './features/pos/pos.ts';
import { reconciliation } from './features/reconciliation/reconciliation.ts';
import { rewards } from './features/rewards/rewards.ts';
import { sandbox } from './features/sandbox/sandbox.ts';
import { schedules } from './features/schedules/schedules.ts';
import { settings } from './features/settings/settings.ts';
import { staff } from './features/staff/staff.ts';
import { vault } from './features/vault/vault.ts';

/** The side bar and the customer page's tabs follow this order. */
export const FEATURES: readonly ConsoleFeature[] = [
  dashboard,
  customers,
  cases,
  approvals,
  ledger,
  reconciliation,
  chat,
  kyc,
  loans,
  cac,
  pos,
  deletions,
  vault,
  schedules,
  rewards,
  messages,
  settings,
  staff,
  sandbox,
];
