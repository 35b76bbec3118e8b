import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@naira/contract';
import { createBatcher } from '../platform/batcher.ts';
import { busy } from '../platform/busy.ts';
import { type Context, oncePerContext } from '../platform/context.ts';
import { snakeCase } from '../platform/database/query-builder.ts';
import { notFound } from '../platform/not-found.ts';
import { type Work, transact } from '../platform/work.ts';
import { type Books, LOCKED_FIELDS, type LockedWallet, openBooks } from './books.ts';

declare module '../platform/context.ts' {
  interface Feature {
    /**
     * Runs at the end of every transaction that holds wallets, before new money can be spent. It sees the whole
     * batch through `books.credited` and `books.concluded`, and posts only to the wallets already held.
     */
    react?: (books: Books) => Promise<void> | void;
  }
}

/** A batch's answer for an item that must wait for a later batch. */
export const TRY_AGAIN = Symbol('try again');

const LONGEST_WAIT_MS = 10_000;
const LONGEST_PAUSE_MS = 100;
const BATCH_SIZE = 64;
const MOST_WAITING = 2000;

// The stronger FOR UPDATE would also block rows that merely refer to the wallet.
const LOCK_FREE_WALLETS = `
  select ${LOCKED_FIELDS.map(snakeCase).join()} from wallets where user_id = any($1) for no key update skip locked`;

/**
 * Locks those of the wallets that are free, and `books.holds` says which. Nothing ever waits on a wallet
 * inside the database, so there is no deadlock, and one held wallet ties up no connection and no other customer.
 * What `load` reads is sent behind the lock, in the same round trip.
 */
export function withFreeWallets<Result, Loaded = undefined>(
  context: Context,
  userIds: readonly string[],
  act: (books: Books, loaded: Loaded) => Promise<Result> | Result,
  load?: (work: Work) => Promise<Loaded>,
): Promise<Result> {
  return transact(context, async (work) => {
    const [wallets, loaded] = await Promise.all([
      work.read<LockedWallet>(LOCK_FREE_WALLETS, [userIds]),
      load?.(work),
    ]);
    const books = openBooks(work, wallets);
    const result = await act(books, loaded as Loaded);
    for (const feature of context.features) if (feature.react) await feature.react(books);
    return result;
  });
}

/** Runs `act` once, when all the wallets are free. If it throws, nothing is written. */
export function withBooks<Result>(
  context: Context,
  userIds: readonly string[],
  act: (books: Books) => Promise<Result> | Result,
): Promise<Result> {
  return untilFree(() =>
    withFreeWallets(context, userIds, async (books) => {
      const missed = userIds.find((userId) => !books.holds(userId));
      if (missed === undefined) return act(books);
      await books.db
        .selectFrom('wallets')
        .select('userId')
        .where('userId', '=', missed)
        .executeTakeFirstOrThrow(notFound('customer'));
      return TRY_AGAIN;
    }),
  );
}

export interface BatchedWork<Item, Result, Loaded> {
  walletsOf: (item: Item) => readonly string[];
  /** Reads for all the items, before it is known whose wallets were free. */
  load?: (work: Work, items: Item[]) => Promise<Loaded>;
  /** Given the items whose wallets are held. A Refusal is an item's result, not the batch's. */
  handle: (books: Books, items: Item[], loaded: Loaded) => Promise<(Result | Refusal | typeof TRY_AGAIN)[]>;
}

/** `withBooks` for busy paths: concurrent items share one transaction. */
export function batchedOnBooks<Item, Result, Loaded = undefined>({
  walletsOf,
  load,
  handle,
}: BatchedWork<Item, Result, Loaded>): (context: Context, item: Item) => Promise<Result> {
  function runBatch(context: Context, items: Item[]): Promise<(Result | Refusal | typeof TRY_AGAIN)[]> {
    return withFreeWallets(
      context,
      items.flatMap(walletsOf),
      async (books, loaded: Loaded) => {
        const isReady = (item: Item): boolean => walletsOf(item).every((userId) => books.holds(userId));
        const ready = items.filter(isReady);
        const results = ready.length > 0 ? await handle(books, ready, loaded) : [];
        return items.map((item) => (isReady(item) ? (results.shift() as Result | Refusal) : TRY_AGAIN));
      },
      load && ((work) => load(work, items)),
    );
  }
  const batcherOf = oncePerContext((context) =>
    createBatcher({ maxSize: BATCH_SIZE, run: (items: Item[]) => runBatch(context, items) }),
  );

  return async (context, item) => {
    const batcher = batcherOf(context);
    if (batcher.waiting() >= MOST_WAITING) throw busy();
    const result = await untilFree(() => batcher.submit(item));
    if (result instanceof Refusal) throw result;
    return result;
  };
}

async function untilFree<Result>(attempt: () => Promise<Result | typeof TRY_AGAIN>): Promise<Result> {
  const deadline = performance.now() + LONGEST_WAIT_MS;
  for (let pauseMs = 2; ; pauseMs = Math.min(pauseMs * 2, LONGEST_PAUSE_MS)) {
    const result = await attempt();
    if (result !== TRY_AGAIN) return result;
    if (performance.now() > deadline) throw busy();
    await sleep(pauseMs * (0.5 + Math.random()));
  }
}
