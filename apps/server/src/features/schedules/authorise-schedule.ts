import { type BodyOf, Refusal, type ScheduleTerms } from '@naira/contract';
import { MINUTE_MS, MOST_SCHEDULES } from '@naira/rules';
import { authoriseOnce } from '../../checkout/authorise-once.ts';
import { fingerprintOf } from '../../checkout/pay.ts';
import type { PaymentPlan } from '../../checkout/payment.ts';
import { readCustomer } from '../../identity/customers.ts';
import { withPin } from '../../identity/pin.ts';
import { withBooks } from '../../ledger/locking.ts';
import { spendAttempt } from '../../platform/attempts.ts';
import type { Context } from '../../platform/context.ts';
import { toJson } from '../../platform/database/tables.ts';
import type { SignedInCustomer } from '../../platform/http/route.ts';
import { newId } from '../../platform/ids.ts';
import { agree, timingOf } from './agreement.ts';
import { OPEN_STATUSES, changeSchedule, readSchedule, schedulesOf } from './schedule-rows.ts';
import type { ScheduleRow } from './schema.ts';
import { planOrder, rehearse } from './terms.ts';

/** Each one looks a name up, so it is limited as other look-ups are. */
const LOOK_UPS = { what: 'schedule requests', most: 120, windowMs: 10 * MINUTE_MS };

export async function previewSchedule(
  context: Context,
  { userId, body }: SignedInCustomer & { body: BodyOf<'POST /v1/schedules/preview'> },
): Promise<ScheduleTerms> {
  const plan = await lookUp(context, { ...body, userId });
  return withBooks(context, [userId], async (books) =>
    rehearse(books, await readCustomer(books.db, userId), plan, body.dueOn),
  );
}

export async function createSchedule(
  context: Context,
  { userId, sessionId, body }: SignedInCustomer & { body: BodyOf<'POST /v1/schedules'> },
): Promise<ScheduleRow> {
  const { order, amountKobo } = body;
  const paid = Object.values(order).flatMap((details) => Object.entries(details).map(String).sort());
  const fingerprint = fingerprintOf([paid, amountKobo, timingOf(body)]);
  const identity = { userId, reference: body.reference, fingerprint };
  return authoriseOnce(
    context,
    { userId, sessionId, pin: body.pin },
    {
      what: 'schedule',
      fingerprint,
      find: (db) => schedulesOf(db, userId).where('reference', '=', body.reference).executeTakeFirst(),
      prepare: () => lookUp(context, { userId, order, amountKobo }),
      async record(books, user, plan) {
        const open = await schedulesOf(books.db, userId).where('status', 'in', OPEN_STATUSES).execute();
        if (open.length >= MOST_SCHEDULES)
          throw new Refusal('limit_exceeded', `You can have ${MOST_SCHEDULES} schedules. Cancel one first.`);

        const agreement = await agree(books, user, plan, body);
        books.changed(userId, ['schedules']);
        return books.db
          .insertInto('schedules')
          .values({ ...identity, ...agreement, id: newId(books.now), order: toJson(order), revision: 0 })
          .returningAll()
          .executeTakeFirstOrThrow();
      },
    },
  );
}

export async function renewSchedule(
  context: Context,
  request: SignedInCustomer & { params: { id: string }; body: BodyOf<'PUT /v1/schedules/:id'> },
): Promise<ScheduleRow> {
  const { userId, sessionId, params, body } = request;
  const { order } = await readSchedule(context.db, userId, params.id);
  const plan = await lookUp(context, { userId, order, amountKobo: body.amountKobo });
  return withPin(context, { userId, sessionId, pin: body.pin }, async (books, user) => {
    const schedule = await readSchedule(books.db, userId, params.id);
    if (!OPEN_STATUSES.includes(schedule.status))
      throw new Refusal('conflict', 'This schedule has ended. Make a new one to pay again.');
    return changeSchedule(books, schedule, await agree(books, user, plan, body, schedule));
  });
}

async function lookUp(context: Context, wanted: Parameters<typeof planOrder>[1]): Promise<PaymentPlan> {
  await spendAttempt(context, LOOK_UPS, wanted.userId);
  return planOrder(context, wanted);
}
