import type { Float } from '@naira/contract';
import { type Kobo, MINUTE_MS, formatNaira, lagosDay } from '@naira/rules';
import { type RawBuilder, sql } from 'kysely';
import { IS_PENDING } from '../../ledger/read-transactions.ts';
import { closeCase, openCase } from '../../operations/cases.ts';
import type { Context } from '../../platform/context.ts';
import { claimDue } from '../../platform/database/claim-due.ts';
import { type Db, toJson } from '../../platform/database/tables.ts';
import type { Job } from '../../platform/due-work.ts';
import { STAFF } from '../../platform/live.ts';
import { USUAL_LOW_FLOAT } from '../../platform/provider-settings.ts';
import { type Work, transact } from '../../platform/work.ts';
import { TOPIC, scheduleDays } from './runs.ts';

/** The lease is also the time until the next check. */
const CLAIM = { table: 'floatCheck', column: 'dueAt', most: 1, leaseMs: 10 * MINUTE_MS } as const;

/** Play money needs no watching, so in the sandbox staff start each check and run. */
export const watchProviders: Job<Context> = {
  name: 'watch providers',
  idleMs: MINUTE_MS,
  async run(context) {
    const [last] = context.settings.mode === 'live' ? await claimDue(context, CLAIM) : [];
    if (!last) return 0;
    await checkFloat(context);
    return 1;
  },
};

export function latestFloat(db: Db): Promise<{ result: Float | null }> {
  return db.selectFrom('floatCheck').select('result').executeTakeFirstOrThrow();
}

export async function checkFloat(context: Context): Promise<Float> {
  const { providers, settings, log, clock, db } = context;
  const checkedAt = clock.now().toISOString();
  // The last check's day is how far back any downtime can reach.
  if (settings.mode === 'live')
    await scheduleDays(context, lagosDay((await latestFloat(db)).result?.checkedAt ?? checkedAt));

  const lowKobo = settings.providers?.lowFloatKobo ?? USUAL_LOW_FLOAT;
  const balances = await Promise.all(
    providers.accounts.map(async (account) => ({
      provider: account.name,
      balanceKobo: await account.balance().catch((err: unknown) => {
        log.warn({ err }, "A provider's balance could not be read");
        return null;
      }),
    })),
  );
  const float = { checkedAt, lowKobo, balances, owed: await owedToCustomers(db) };

  await transact(context, async (work) => {
    // This row's lock makes checks take turns, so an alert is raised once.
    await work.db
      .updateTable('floatCheck')
      .set({ result: toJson(float) })
      .execute();
    for (const { provider, balanceKobo } of balances)
      if (balanceKobo !== null) await alertIfLow(work, provider, balanceKobo, lowKobo);
    work.changed(STAFF, [TOPIC]);
  });
  return float;
}

/** One case for each spell of low balance. It closes itself after a top-up. */
async function alertIfLow(work: Work, provider: string, balanceKobo: Kobo, lowKobo: Kobo): Promise<void> {
  const open = await work.db
    .selectFrom('cases')
    .select(['kind', 'subject'])
    .where('resolvedAt', 'is', null)
    .where('kind', '=', 'low_float')
    .where('subject', '^@', `${provider} `)
    .executeTakeFirst();
  const holding = `${provider} holds ${formatNaira(balanceKobo)} of ours`;
  if (balanceKobo >= lowKobo) return open && closeCase(work, open, `${holding}.`);

  work.context.log.error({ provider, balanceKobo }, 'Our balance at a provider is low');
  if (open) return;
  const summary = `${holding}, which is under ${formatNaira(lowKobo)}. Payments through it fail when that runs out.`;
  await openCase(work, { kind: 'low_float', subject: `${provider} ${work.now.toISOString()}`, summary });
}

function owedToCustomers(db: Db): Promise<Float['owed']> {
  const total = (column: string, rows: RawBuilder<unknown>): RawBuilder<Kobo> =>
    sql<Kobo>`(select coalesce(sum(${sql.raw(column)}), 0)::bigint from ${rows})`;
  return db
    .selectNoFrom([
      total('balance_kobo', sql`wallets`).as('walletsKobo'),
      total('balance_kobo', sql`pockets`).as('savingsKobo'),
      total('amount_kobo', sql`transactions where ${IS_PENDING}`).as('pendingKobo'),
      total('amount_kobo', sql`suspense_deposits where released_at is null`).as('suspenseKobo'),
    ])
    .executeTakeFirstOrThrow();
}
