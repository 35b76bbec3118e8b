import { MINUTE_MS, lagosDay } from '@naira/rules';
import { sweepDeposits } from '../../checkout/deposits/confirm-deposit.ts';
import type { Context } from '../../platform/context.ts';
import { claimDue } from '../../platform/database/claim-due.ts';
import type { Job } from '../../platform/due-work.ts';

declare module '../../platform/database/tables.ts' {
  interface Tables {
    /** One row. After downtime, the next sweep starts from `sweptAt`. */
    depositSweep: { id: boolean; dueAt: Date; sweptAt: Date | null };
  }
}

export const depositSweepSchema = `
create table deposit_sweep (
  id boolean primary key default true check (id),
  due_at timestamptz not null default 'epoch',
  swept_at timestamptz
);
insert into deposit_sweep default values;
`;

/** The lease is also the time until the next sweep. */
const CLAIM = { table: 'depositSweep', column: 'dueAt', most: 1, leaseMs: 15 * MINUTE_MS } as const;

export const sweepMissedDeposits: Job<Context> = {
  name: 'sweep missed deposits',
  idleMs: MINUTE_MS,
  async run(context) {
    const [sweep] = context.providers.deposits ? await claimDue(context, CLAIM) : [];
    if (!sweep) return 0;
    const now = context.clock.now();
    await sweepDeposits(context, lagosDay(sweep.sweptAt ?? now), lagosDay(now));
    await context.db.updateTable('depositSweep').set({ sweptAt: now }).execute();
    return 1;
  },
};
