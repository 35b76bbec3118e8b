import type { TransactionStatus, TransactionSummary, TransactionType } from '@naira/contract';
import {
  BILL_CATEGORY_NAMES,
  type BillCategory,
  type Day,
  TRANSACTION_STATUS_LABELS,
  TRANSACTION_TYPE_LABELS,
  addDays,
  formatDay,
  inLagos,
  lagosDay,
} from '@naira/rules';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import Trophy from 'lucide-react-native/icons/trophy';
import Tv from 'lucide-react-native/icons/tv';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wifi from 'lucide-react-native/icons/wifi';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import type { IconType } from './icon';
import type { Tone } from './theme';

interface Look {
  label: string;
  icon: IconType;
}

export const TYPE_LOOKS: Record<TransactionType, Look> = {
  credit: { label: TRANSACTION_TYPE_LABELS.credit, icon: ArrowDownLeft },
  transfer: { label: TRANSACTION_TYPE_LABELS.transfer, icon: ArrowUpRight },
  bill: { label: TRANSACTION_TYPE_LABELS.bill, icon: ReceiptText },
  vault_in: { label: TRANSACTION_TYPE_LABELS.vault_in, icon: PiggyBank },
  vault_out: { label: TRANSACTION_TYPE_LABELS.vault_out, icon: PiggyBank },
  loan_disbursal: { label: TRANSACTION_TYPE_LABELS.loan_disbursal, icon: HandCoins },
  loan_repay: { label: TRANSACTION_TYPE_LABELS.loan_repay, icon: HandCoins },
  commission: { label: TRANSACTION_TYPE_LABELS.commission, icon: Gift },
  pos_settlement: { label: TRANSACTION_TYPE_LABELS.pos_settlement, icon: Store },
  cac_fee: { label: TRANSACTION_TYPE_LABELS.cac_fee, icon: Briefcase },
  refund: { label: TRANSACTION_TYPE_LABELS.refund, icon: Undo2 },
  adjustment: { label: TRANSACTION_TYPE_LABELS.adjustment, icon: Scale },
};

export const BILL_LOOKS: Record<BillCategory, Look> = {
  airtime: { label: BILL_CATEGORY_NAMES.airtime, icon: Smartphone },
  data: { label: BILL_CATEGORY_NAMES.data, icon: Wifi },
  electricity: { label: BILL_CATEGORY_NAMES.electricity, icon: Zap },
  cable: { label: BILL_CATEGORY_NAMES.cable, icon: Tv },
  betting: { label: BILL_CATEGORY_NAMES.betting, icon: Trophy },
  exam: { label: BILL_CATEGORY_NAMES.exam, icon: GraduationCap },
};

export const STATUS_LOOKS: Record<TransactionStatus, Look & { tone: Tone }> = {
  successful: { label: TRANSACTION_STATUS_LABELS.successful, tone: 'success', icon: Check },
  pending: { label: TRANSACTION_STATUS_LABELS.pending, tone: 'pending', icon: Clock },
  failed: { label: TRANSACTION_STATUS_LABELS.failed, tone: 'danger', icon: X },
  reversed: { label: TRANSACTION_STATUS_LABELS.reversed, tone: 'neutral', icon: Undo2 },
};

export function lookOf({ type, category }: Pick<TransactionSummary, 'type' | 'category'>): Look {
  return type === 'bill' && category && category in BILL_LOOKS
    ? BILL_LOOKS[category as BillCategory]
    : TYPE_LOOKS[type];
}

/** `18:42` today, then `Yesterday`, `4 Jan`, and `4 Jan 2026` in another year. */
export function formatWhen(moment: string, today: string): string {
  const day = lagosDay(moment);
  if (day === addDays(today, -1)) return 'Yesterday';
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return inLagos(moment).toFormat(day === today ? 'HH:mm' : isThisYear ? 'd LLL' : 'd LLL yyyy');
}

export function dayHeading(day: Day, today: Day): string {
  if (day === today) return 'Today';
  return day === addDays(today, -1) ? 'Yesterday' : `${inLagos(day).toFormat('ccc')}, ${formatDay(day)}`;
}
