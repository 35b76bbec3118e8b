import type { Selectable } from 'kysely';
import type { Context } from './context.ts';
import { type Claim, claimDue, earliestDue } from './database/claim-due.ts';
import type { Tables } from './database/tables.ts';
import type { Job } from './due-work.ts';

interface LeasedWork<Table extends keyof Tables> extends Pick<Job<Context>, 'name' | 'idleMs'> {
  claim: Claim<Table>;
  handle(context: Context, row: Selectable<Tables[Table]>): Promise<unknown>;
}

/** Claims due rows and handles them side by side. One that fails holds up no other, and falls due when its lease ends. */
export function leasedJob<Table extends keyof Tables>(work: LeasedWork<Table>): Job<Context> {
  const { name, idleMs, claim } = work;
  return {
    name,
    idleMs,
    dueSince: (context) => earliestDue(context, claim),
    async run(context) {
      const rows = await claimDue(context, claim);
      const handling = rows.map((row) =>
        work.handle(context, row).catch((err: unknown) => {
          const { id } = row as { id?: string };
          context.log.error({ err, job: name, id }, 'Due work failed and will be tried again');
        }),
      );
      await context.dueWork.waitBriefly(name, Promise.all(handling));
      return rows.length;
    },
  };
}
