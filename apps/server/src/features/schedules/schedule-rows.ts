import type { Schedule, ScheduleRun } from '@naira/contract';
import { type Day, dueDayAfter, dueMoment } from '@naira/rules';
import type { SelectQueryBuilder } from 'kysely';
import type { Books } from '../../ledger/books.ts';
import type { Db, Tables } from '../../platform/database/tables.ts';
import { notFound } from '../../platform/not-found.ts';
import type { RunRow, ScheduleRow } from './schema.ts';

export const OPEN_STATUSES: Schedule['status'][] = ['active', 'paused', 'held'];

const ENDED_SHOWN = 10;

type Change = Partial<Omit<ScheduleRow, 'order'>>;

export function schedulesOf(db: Db, userId: string): SelectQueryBuilder<Tables, 'schedules', ScheduleRow> {
  return db.selectFrom('schedules').selectAll().where('userId', '=', userId).orderBy('id', 'desc');
}

export function readSchedule(db: Db, userId: string, id: string): Promise<ScheduleRow> {
  return schedulesOf(db, userId).where('id', '=', id).executeTakeFirstOrThrow(notFound('schedule'));
}

export function runsOf(db: Db, id: string): SelectQueryBuilder<Tables, 'scheduleRuns', ScheduleRun> {
  return db
    .selectFrom('scheduleRuns')
    .select(['dueOn', 'transactionId', 'note'])
    .select((select) =>
      select
        .selectFrom('transactions')
        .select('status')
        .whereRef('transactions.id', '=', 'scheduleRuns.transactionId')
        .as('status'),
    )
    .where('scheduleId', '=', id)
    .orderBy('dueOn', 'desc');
}

/** False once the customer or another node has changed it since it was read. */
export async function isUnchanged({ db }: Books, { id, revision }: ScheduleRow): Promise<boolean> {
  const stored = await db.selectFrom('schedules').select('revision').where('id', '=', id).executeTakeFirst();
  return stored?.revision === revision;
}

export function changeSchedule(books: Books, schedule: ScheduleRow, change: Change): Promise<ScheduleRow> {
  books.changed(schedule.userId, ['schedules']);
  return books.db
    .updateTable('schedules')
    .set({ ...change, revision: schedule.revision + 1 })
    .where('id', '=', schedule.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function waitingFor(nextOn: Day): Pick<ScheduleRow, 'status' | 'nextOn' | 'dueAt' | 'note'> {
  return { status: 'active', nextOn, dueAt: dueMoment(nextOn), note: null };
}

export function stopped(status: 'paused' | 'finished' | 'cancelled', note: string | null = null): Change {
  return { status, nextOn: null, dueAt: null, note };
}

/** Records what became of a due date, and moves on to the next. */
export async function closeDueDate(
  books: Books,
  schedule: ScheduleRow,
  run: Pick<RunRow, 'dueOn' | 'transactionId' | 'note'>,
  change: Change = {},
): Promise<void> {
  await books.db
    .insertInto('scheduleRuns')
    .values({ ...run, scheduleId: schedule.id, userId: schedule.userId })
    .execute();
  const nextOn = dueDayAfter(schedule, run.dueOn);
  const onward = nextOn ? waitingFor(nextOn) : stopped('finished');
  await changeSchedule(books, schedule, { ...onward, ...change, lastDueOn: run.dueOn });
}

export function presentSchedule(row: ScheduleRow): Schedule {
  const { id, reference, order, name, detail, amountKobo, feeKobo } = row;
  const { frequency, startOn, endOn, status, note, nextOn, lastDueOn } = row;
  const terms = { name, detail, amountKobo, feeKobo };
  return { id, reference, order, ...terms, frequency, startOn, endOn, status, note, nextOn, lastDueOn };
}

export async function listSchedules(db: Db, userId: string): Promise<ScheduleRow[]> {
  const theirs = schedulesOf(db, userId);
  const lists = await Promise.all([
    theirs.where('status', 'in', OPEN_STATUSES).execute(),
    theirs.where('status', '=', 'finished').limit(ENDED_SHOWN).execute(),
    theirs.where('status', '=', 'cancelled').limit(ENDED_SHOWN).execute(),
  ]);
  return lists.flat();
}
