import type { Db } from './tables.ts';
import type { RunTransaction } from './transaction.ts';

/** Messages between the nodes that share a database. */
export interface Broadcast {
  send(payloads: string[]): Promise<void>;
  listen(listener: { onPayload(payload: string): void; onResumed(): void }): Promise<void>;
}

/** For when there is no other node to tell. */
export const NO_BROADCAST: Broadcast = { send: () => Promise.resolve(), listen: () => Promise.resolve() };

export interface Database {
  db: Db;
  runTransaction: RunTransaction;
  /** True while work waits too long for a connection. */
  isBackedUp: () => boolean;
  broadcast: Broadcast;
  close(): Promise<void>;
}

const INT8 = 20;
const DATE = 1082;
const NUMERIC = 1700;

/** By type id. Days stay strings; `bigint` and its sums become numbers, and never lose a digit silently. */
export const PARSERS: Record<number, (text: string) => unknown> = {
  [INT8]: exactNumber,
  [NUMERIC]: exactNumber,
  [DATE]: (text) => text,
};

function exactNumber(text: string): number {
  const value = Number(text);
  if (Math.abs(value) > Number.MAX_SAFE_INTEGER)
    throw new RangeError(`${text} is too large: select it as text`);
  return value;
}
