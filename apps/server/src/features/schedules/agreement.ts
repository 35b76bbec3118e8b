import { Refusal, type ScheduleRequest } from '@naira/contract';
import {
  type Day,
  type Timing,
  describeTiming,
  formatDay,
  formatNaira,
  isSameName,
  priceChangedMessage,
  problemWithEnd,
  problemWithStart,
  resumeDay,
} from '@naira/rules';
import { requireMayPay } from '../../checkout/may-pay.ts';
import type { Payer, PaymentPlan } from '../../checkout/payment.ts';
import { securityAlert } from '../../identity/security-alert.ts';
import type { Books } from '../../ledger/books.ts';
import { refuseField } from '../../platform/refuse-field.ts';
import { waitingFor } from './schedule-rows.ts';
import type { ScheduleRow } from './schema.ts';
import { type Terms, rehearse } from './terms.ts';

type Agreement = Omit<Terms, 'charges'> & Timing & ReturnType<typeof waitingFor>;

/** Checks a request against what is true now, and answers what the PIN has authorised. */
export async function agree(
  books: Books,
  payer: Payer,
  plan: PaymentPlan,
  request: ScheduleRequest,
  before?: ScheduleRow,
): Promise<Agreement> {
  requireMayPay(books.context, payer);
  const timing = timingOf(request);
  const nextOn = firstPaymentDay(timing, books.today, before);
  const { name, holderName, detail, amountKobo, feeKobo, payeeId } = await rehearse(
    books,
    payer,
    plan,
    nextOn,
  );

  const { expectedFeeKobo = feeKobo, expectedName = holderName } = request;
  if (amountKobo !== request.amountKobo)
    throw new Refusal('price_changed', priceChangedMessage(amountKobo), { field: 'amountKobo' });
  if (feeKobo !== expectedFeeKobo)
    throw new Refusal('fee_changed', `The fee is now ${formatNaira(feeKobo)}. Confirm again.`, { feeKobo });
  if (holderName && !isSameName(holderName, expectedName ?? ''))
    throw new Refusal(
      'conflict',
      `The name on the account is now ${holderName}. Check it and confirm again.`,
    );

  const what = `${describeTiming(timing)}: ${formatNaira(amountKobo)} to ${name}, next on ${formatDay(nextOn)}.`;
  securityAlert(books, payer.id, 'Payment scheduled', `You authorised a schedule. ${what}`, {
    mentionedId: payeeId,
  });
  return { name, holderName, detail, amountKobo, feeKobo, payeeId, ...timing, ...waitingFor(nextOn) };
}

export function timingOf({ frequency, startOn, endOn = null }: ScheduleRequest): Timing {
  return { frequency, startOn, endOn: frequency === 'once' ? null : endOn };
}

function firstPaymentDay(timing: Timing, today: Day, before?: ScheduleRow): Day {
  const startProblem = timing.startOn !== before?.startOn && problemWithStart(timing.startOn, today);
  if (startProblem) refuseField('startOn', startProblem);
  const endProblem = problemWithEnd(timing.endOn, timing.startOn);
  if (endProblem) refuseField('endOn', endProblem);

  const nextOn = resumeDay(timing, before ?? { nextOn: null, lastDueOn: null }, today);
  if (nextOn) return nextOn;
  refuseField('startOn', 'No payment is left within these dates. Choose later ones.');
}
