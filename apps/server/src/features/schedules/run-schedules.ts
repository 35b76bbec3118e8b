import { Refusal } from '@naira/contract';
import { type Day, MINUTE_MS, catchUp, formatNaira, isSameName, lagosDay } from '@naira/rules';
import { v5 as derivedUuid } from 'uuid';
import { pay } from '../../checkout/pay.ts';
import type { PaymentKind } from '../../checkout/payment.ts';
import type { Books } from '../../ledger/books.ts';
import { withBooks } from '../../ledger/locking.ts';
import type { Context } from '../../platform/context.ts';
import { leasedJob } from '../../platform/leased-job.ts';
import { closeDueDate, isUnchanged } from './schedule-rows.ts';
import type { ScheduleRow } from './schema.ts';
import { recordMissed, recordRefusal } from './setbacks.ts';
import { type Terms, planOrder, termsOf } from './terms.ts';

export const runSchedules = leasedJob({
  name: 'run scheduled payments',
  claim: { table: 'schedules', column: 'dueAt', most: 32, leaseMs: 5 * MINUTE_MS },
  handle: runSchedule,
});

async function runSchedule(context: Context, schedule: ScheduleRow): Promise<void> {
  const { id, userId } = schedule;
  const today = lagosDay(context.clock.now());
  const record = (write: (books: Books) => Promise<void>): Promise<void> =>
    withBooks(context, [userId], async (books) => {
      if (await isUnchanged(books, schedule)) await write(books);
    });

  const { missed, dueOn } = catchUp(schedule, schedule.nextOn ?? today, today);
  // A date that can still be paid falls due by itself once these are out of the way.
  if (missed.length > 0 || !dueOn) return record((books) => recordMissed(books, schedule, missed));
  try {
    const payment = { userId, authority: 'standing order', reference: derivedUuid(dueOn, id) } as const;
    await pay(context, scheduledPayment, payment, { schedule, dueOn });
  } catch (error) {
    if (!(error instanceof Refusal) || error.code === 'busy') throw error;
    await record((books) => recordRefusal(books, schedule, dueOn, error));
  }
}

/** The order's own kind of payment, held to what was authorised. The schedule moves on with the debit. */
const scheduledPayment: PaymentKind<{ schedule: ScheduleRow; dueOn: Day }> = {
  name: 'scheduled',
  fingerprint: ({ schedule, dueOn }) => [schedule.id, dueOn],
  async plan(context, _userId, { schedule, dueOn }) {
    const plan = await planOrder(context, schedule);
    return {
      payeeIds: plan.payeeIds,
      async draft(books, payer) {
        // A pause takes the same wallet lock, so none that has been answered can be missed here.
        if (!(await isUnchanged(books, schedule))) throw new Refusal('conflict', 'The schedule has changed.');
        const draft = await plan.draft(books, payer);
        const terms = termsOf(draft);
        requireAuthorised(schedule, terms);
        return {
          ...draft,
          async onRecorded(transaction) {
            await draft.onRecorded?.(transaction);
            const run = { dueOn, transactionId: transaction.id, note: null };
            await closeDueDate(books, schedule, run, { name: terms.name });
          },
        };
      },
    };
  },
};

/** A lower price or fee goes ahead. */
function requireAuthorised(agreed: ScheduleRow, { holderName, payeeId, amountKobo, feeKobo }: Terms): void {
  if (payeeId !== agreed.payeeId || !isSameName(holderName ?? '', agreed.holderName ?? ''))
    throw new Refusal('not_found', 'The name on the account has changed.');
  if (amountKobo > agreed.amountKobo)
    throw new Refusal('price_changed', `The price has risen to ${formatNaira(amountKobo)}.`);
  if (feeKobo > agreed.feeKobo)
    throw new Refusal('fee_changed', `The fee has risen to ${formatNaira(feeKobo)}.`);
}
