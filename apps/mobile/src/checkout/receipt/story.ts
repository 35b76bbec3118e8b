import type { TimelineStep, Transaction } from '@naira/contract';
import { addKobo, describeStep, formatNaira, inLagos, lagosDay } from '@naira/rules';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { TimelineEntry, Tone } from '../../ui';

const STEP_LOOKS: Partial<Record<TimelineStep['step'], Pick<TimelineEntry, 'icon' | 'tone'>>> = {
  checked: { icon: RefreshCw },
  resent: { icon: RefreshCw },
  escalated: { tone: 'pending' },
  refunded: { icon: Undo2 },
};

/** Where the money is, whenever the answer is not simply "delivered". */
export function explanationOf(
  transaction: Transaction,
): { tone: Tone; title: string; message: string } | undefined {
  const { status, amountKobo, feeKobo, failureReason, timeline } = transaction;
  if (status === 'successful') return undefined;
  if (status === 'pending') {
    const isEscalated = timeline.some(({ step }) => step === 'escalated');
    return {
      tone: 'pending',
      title: isEscalated ? 'Our team is following this up' : `Waiting for ${carrierOf(transaction)}`,
      message: "Don't pay again. If it does not go through, the money comes back to your wallet by itself.",
    };
  }
  return {
    tone: status === 'failed' ? 'danger' : 'neutral',
    title: `${formatNaira(addKobo(amountKobo, feeKobo))} is back in your wallet`,
    message: failureReason ?? 'The payment did not go through.',
  };
}

export function timelineOf(transaction: Transaction, now: Date): TimelineEntry[] {
  const { timeline, status, nextCheckAt } = transaction;
  const timeOf = (moment: string): string =>
    inLagos(moment).toFormat(lagosDay(moment) === lagosDay(now) ? 'HH:mm:ss' : 'd LLL, HH:mm');
  const entries = timeline
    // Hourly checks would bury the rest, so a run of them shows as its last.
    .filter(({ step }, index) => step !== 'checked' || timeline[index + 1]?.step !== 'checked')
    .map(({ step, at, note }): TimelineEntry => ({ ...stepLook(step, transaction), note, time: timeOf(at) }));
  if (status === 'pending' && nextCheckAt)
    entries.push({ title: 'Next check', tone: 'pending', time: timeOf(nextCheckAt) });
  return entries;
}

function carrierOf({ counterparty }: Transaction): string {
  return counterparty.bankName ?? counterparty.name;
}

function stepLook(step: TimelineStep['step'], transaction: Transaction): TimelineEntry {
  const secret = step === 'delivered' && (transaction.token ? 'Token' : transaction.pins && 'PINs');
  const title = secret ? `${secret} delivered` : describeStep(step, carrierOf(transaction));
  return { title, ...STEP_LOOKS[step] };
}
