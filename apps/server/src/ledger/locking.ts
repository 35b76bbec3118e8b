import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@naira/contract';
import { createBatcher } from '../platform/batcher.ts';
import { type Context, oncePerContext } from '../platform/context.ts';
import { anyOf } from '../platform/database/tables.ts';
import { notFound } from '../platform/not-found.ts';
import { transact } from '../platform/work.ts';
import { type Books, openBooks } from './books.ts';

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

/**
 * Locks those of the wallets that are free, and `books.holds` says which. Nothing ever waits on a wallet
 * inside the database, so there is no deadlock, and one held wallet ties up no connection and no other customer.
 */
export function withFreeWallets<Result>(
  context: Context,
  userIds: readonly string[],
  act: (books: Books) => Promise<Result> | Result,
): Promise<Result> {
  return transact(context, async (work) => {
    const wallets = await work.db
      .selectFrom('wallets')
      .select(['userId', 'balanceKobo', 'sentKobo', 'sentOn', 'ownDailyLimitKobo', 'bettingLimit'])
      .where('userId', '=', anyOf(userIds))
      // The stronger FOR UPDATE would also block rows that merely refer to the wallet.
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    const books = openBooks(work, wallets);
    const result = await act(books);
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

/** `withBooks` for busy paths: concurrent items share one transaction. A Refusal is an item's result, not the batch's. */
export function batchedOnBooks<Item, Result>(
  walletsOf: (item: Item) => readonly string[],
  handle: (books: Books, items: Item[]) => Promise<(Result | Refusal | typeof TRY_AGAIN)[]>,
): (context: Context, item: Item) => Promise<Result> {
  const batcherOf = oncePerContext((context) =>
    createBatcher({
      maxSize: BATCH_SIZE,

      run: (items: Item[]) =>
        withFreeWallets(context, items.flatMap(walletsOf), async (books) => {
          const isReady = (item: Item): boolean => walletsOf(item).every((userId) => books.holds(userId));
          const ready = items.filter(isReady);
          const results = ready.length > 0 ? await handle(books, ready) : [];
          return items.map((item) => (isReady(item) ? (results.shift() as Result | Refusal) : TRY_AGAIN));
        }),
    }),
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

function busy(): Refusal {
  return new Refusal('busy', 'We are too busy to do that right now. Nothing was changed, so try again.');
}
