import type { Expression } from 'kysely';
import type { Db } from '../platform/database/tables.ts';
import { STAFF } from '../platform/live.ts';
import type { Work } from '../platform/work.ts';

declare module '../platform/context.ts' {
  interface Feature {
    queues?: StaffQueue[];
  }
}

/** Work that waits for staff, counted in the console's side bar. */
export interface StaffQueue {
  /** Also the topic of the staff routes that list it. */
  name: string;
  /** A query with one row for each waiting item. */
  waiting(db: Db): Expression<unknown>;
}

export function queueChanged(work: Work, name: string): void {
  work.changed(STAFF, ['queues', name]);
}
