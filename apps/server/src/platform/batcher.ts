import { setImmediate as endOfTurn } from 'node:timers/promises';
import { CommitUnknown } from './database/commit-unknown.ts';

export interface BatcherOptions<Item, Result> {
  maxSize: number;

  /** Answers one result for each item, in order. If it throws anything but CommitUnknown, it must have changed nothing. */
  run(items: Item[]): Promise<Result[]>;
}

export interface Batcher<Item, Result> {
  submit(item: Item): Promise<Result>;
  waiting(): number;
}

interface Ticket<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/** Needs no timer: a lone item goes at once, and those that arrive while a batch runs go together. */
export function createBatcher<Item, Result>(options: BatcherOptions<Item, Result>): Batcher<Item, Result> {
  const queue: Ticket<Item, Result>[] = [];
  let isRunning = false;

  async function runBatch(batch: Ticket<Item, Result>[]): Promise<void> {
    try {
      const results = await options.run(batch.map((ticket) => ticket.item));
      results.forEach((result, index) => batch[index]?.resolve(result));
    } catch (error) {
      if (batch.length === 1 || error instanceof CommitUnknown)
        return batch.forEach((ticket) => ticket.reject(error));
      // One bad item must not fail the others.
      for (const ticket of batch) await runBatch([ticket]);
    }
  }

  async function runQueue(): Promise<void> {
    isRunning = true;
    while (queue.length > 0) {
      // Items come in bursts. Without this, the first of each would go alone and hold up the rest.
      await endOfTurn();
      await runBatch(queue.splice(0, options.maxSize));
    }
    isRunning = false;
  }

  return {
    submit: (item) =>
      new Promise((resolve, reject) => {
        queue.push({ item, resolve, reject });
        if (!isRunning) void runQueue();
      }),
    waiting: () => queue.length,
  };
}
