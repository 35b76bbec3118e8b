import { checkout } from './checkout';
import { bills } from './features/bills';
import { business } from './features/business';
import { cac } from './features/cac';
import { chat } from './features/chat';
import { counter } from './features/counter';
import { dataCopy } from './features/data-copy';
import { deletion } from './features/deletion';
import { home } from './features/home';
import { identity } from './features/identity';
import { insights } from './features/insights';
import { loans } from './features/loans';
import { lock } from './features/lock';
import { me } from './features/me';
import { notifications } from './features/notifications';
import { pasteToPay } from './features/paste-to-pay';
import { payees } from './features/payees';
import { paymentWarnings } from './features/payment-warnings';
import { pos } from './features/pos';
import { rewards } from './features/rewards';
import { schedules } from './features/schedules';
import { send } from './features/send';
import { statements } from './features/statements';
import { vault } from './features/vault';
import { transactions } from './features/transactions';
import type { Feature } from './navigation';

/** Every feature of the app. Where several draw in one slot, they appear in this order. */
export const FEATURES: readonly Feature[] = [
  checkout,
  home,
  lock,
  identity,
  me,
  send,
  bills,
  pasteToPay,
  payees,
  paymentWarnings,
  schedules,
  transactions,
  statements,
  insights,
  rewards,
  vault,
  loans,
  business,
  pos,
  counter,
  cac,
  chat,
  notifications,
  dataCopy,
  deletion,
];
