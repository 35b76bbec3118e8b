import { type Day, HOUR_MS, MINUTE_MS, addDays, lagosDay, later, startOfDay } from '@naira/rules';
import type { Selectable } from 'kysely';
import { sweepDeposits } from '../../checkout/deposits/confirm-deposit.ts';
import type { Books } from '../../ledger/books.ts';
import { withFreeWallets } from '../../ledger/locking.ts';
import type { Context } from '../../platform/context.ts';
import { claimDue, earliestDue } from '../../platform/database/claim-due.ts';
import type { Job } from '../../platform/due-work.ts';
import { newId } from '../../platform/ids.ts';
import { STAFF } from '../../platform/live.ts';
import type { Work } from '../../platform/work.ts';
import type { ProviderAccount } from '../../providers/provider-account.ts';
import { bookCosts } from './book-costs.ts';
import { compareDay } from './compare-day.ts';
import type { ReconciliationRow, Tally } from './schema.ts';

type Run = Selectable<ReconciliationRow>;

export const TOPIC = 'reconciliation';
const CLAIM = { table: 'reconciliations', column: 'dueAt', most: 1, leaseMs: HOUR_MS } as const;
const RETRY_MS = 30 * MINUTE_MS;

export const reconcile: Job<Context> = {
  name: 'reconcile',
  idleMs: MINUTE_MS,
  dueSince: (context) => earliestDue(context, CLAIM),
  async run(context) {
    const [run] = await claimDue(context, CLAIM);
    if (!run) return 0;
    const account = context.providers.accounts.find(({ name }) => name === run.provider);
    const result = account
      ? await attempt(context, account, run)
      : { dueAt: null, failure: 'This provider is no longer configured' };
    await withFreeWallets(context, [], async (books) => {
      const row = books.db.updateTable('reconciliations').where('id', '=', run.id);
      await bookCosts(books, run.id, () => row.set({ ...result, askedAt: null }).execute());
      books.changed(STAFF, [TOPIC, 'ledger']);
    });
    return 1;
  },
};

async function attempt(context: Context, account: ProviderAccount, { day }: Run): Promise<Partial<Run>> {
  const startedAt = context.clock.now();
  try {
    // A deposit that still cannot be booked shows below, as a difference.
    if (account.listRecords) await sweepDeposits(context, day, day).catch(() => undefined);
    const tally = await compareDay(context, account, day);
    return { ...tally, ranAt: startedAt, failure: null, dueAt: nextRun(context, day, startedAt, tally) };
  } catch (err) {
    context.log.error(
      { err, day, provider: account.name },
      'A reconciliation failed and will be tried again',
    );
    return {
      failure: err instanceof Error ? err.message : String(err),
      dueAt: later(context.clock.now(), RETRY_MS),
    };
  }
}

/** A day is run again each night until it has ended and none of its payments is pending. */
function nextRun({ settings }: Context, day: Day, startedAt: Date, { pending }: Tally): Date | null {
  if (settings.mode === 'sandbox') return null;
  if (startedAt < nightAfter(day)) return nightAfter(day);
  return pending > 0 ? nightAfter(lagosDay(startedAt)) : null;
}

/** Two in the morning, when the day's last payments have had time to settle. */
function nightAfter(day: Day): Date {
  return later(startOfDay(addDays(day, 1)), 2 * HOUR_MS);
}

function rowsFor(
  { providers }: Context,
  day: Day,
  dueAt: Date,
): Pick<Run, 'id' | 'day' | 'provider' | 'dueAt'>[] {
  return providers.accounts.map(({ name }) => ({ id: newId(startOfDay(day)), day, provider: name, dueAt }));
}

/** Sets each day from `since` to today to be run on the night after it. */
export async function scheduleDays(context: Context, since: Day): Promise<void> {
  for (let day = since; day <= lagosDay(context.clock.now()); day = addDays(day, 1)) {
    await context.db
      .insertInto('reconciliations')
      .values(rowsFor(context, day, nightAfter(day)))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** A reaction. A payment that comes back days later takes its fee or commission with it, so its day is run again. */
export async function reopenReversedDays(books: Books): Promise<void> {
  if (books.context.settings.mode === 'sandbox') return;
  for (const { status, createdAt } of books.concluded) {
    if (status !== 'reversed') continue;
    await books.db
      .updateTable('reconciliations')
      .set({ dueAt: nightAfter(books.today) })
      .where('day', '=', lagosDay(createdAt))
      .where('dueAt', 'is', null)
      .execute();
  }
}

export async function askForRun(work: Work, day: Day): Promise<void> {
  const { context, now } = work;
  await work.db
    .insertInto('reconciliations')
    .values(rowsFor(context, day, now).map((row) => ({ ...row, askedAt: now })))
    .onConflict((conflict) =>
      conflict
        .columns(['day', 'provider'])
        .doUpdateSet({ dueAt: now, askedAt: now })
        .where('reconciliations.askedAt', 'is', null),
    )
    .execute();
  work.changed(STAFF, [TOPIC]);
  work.afterCommit(() => context.dueWork.wake(reconcile.name));
}
