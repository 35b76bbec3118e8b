import type { PosDay } from '@naira/contract';
import { type Day, ZERO_KOBO, formatDay, formatMoment, formatNaira, kobo, reconcile } from '@naira/rules';
import type { StatusLook, Tone } from '../../ui';

export function countSales(count: number): string {
  return count === 1 ? '1 sale' : `${count || 'No'} sales`;
}

interface DayStory {
  status: StatusLook;
  notice: { tone: Tone; title: string; message: string };
}

export function tellDay(takings: PosDay, today: Day): DayStory {
  const { settlement, salesKobo, salesCount } = takings;
  const standing = reconcile(takings, today);
  const grossKobo = settlement?.grossKobo ?? ZERO_KOBO;
  const gap = `${formatNaira(kobo(Math.abs(grossKobo - salesKobo)))} ${grossKobo < salesKobo ? 'less' : 'more'}`;
  const askUs = 'Chat with support and we will take it up with the bank.';
  const notices = {
    agrees: {
      tone: 'success',
      title: 'It adds up',
      message: `The gross matches ${countSales(salesCount).toLowerCase()} for this day.`,
    },
    gross_differs: {
      tone: 'pending',
      title: 'It does not add up',
      message: `The sales come to ${formatNaira(salesKobo)}, and the gross is ${gap}. ${askUs}`,
    },
    charges_differ: {
      tone: 'pending',
      title: 'The charges do not add up',
      message: `The charges on the sales come to ${formatNaira(takings.salesChargesKobo ?? ZERO_KOBO)}. ${askUs}`,
    },
    no_sales: {
      tone: 'neutral',
      title: 'No sales to check it against',
      message: 'The bank sent this total without the sales behind it.',
    },
    still_trading: {
      tone: 'neutral',
      title: 'Still trading',
      message: 'Takings are paid at 00:30, once the bank has sent its total for the day.',
    },
    nothing_owed: {
      tone: 'neutral',
      title: 'Nothing to settle',
      message: 'No sale was approved on this day.',
    },
    no_settlement: {
      tone: 'pending',
      title: 'No settlement yet',
      message: `The bank has not sent its total for ${formatDay(takings.day)}. It is paid at the first 00:30 after it arrives.`,
    },
  } as const;
  const notice = notices[standing];
  if (!settlement) return { notice, status: { label: notice.title, tone: notice.tone } };
  return {
    notice,
    status:
      settlement.status === 'settled'
        ? { label: 'Paid', tone: 'success' }
        : { label: 'To be paid', tone: 'pending' },
  };
}

export function describePayment({ status, paysAt }: NonNullable<PosDay['settlement']>): string {
  return `${status === 'settled' ? 'Paid into your balance' : 'To be paid'} on ${formatMoment(paysAt)}`;
}
