export interface BatcherOptions<Item, Result> {
  maxSize: number;
  /** How many batches may run at once. */
  lanes: number;
  /** Answers one result for each item, in order. It must change nothing if it throws. */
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

/** Needs no timer: a lone item goes at once, and those that arrive while the lanes are busy go together. */
export function createBatcher<Item, Result>(options: BatcherOptions<Item, Result>): Batcher<Item, Result> {
  const queue: Ticket<Item, Result>[] = [];
  let busyLanes = 0;

  async function runBatch(batch: Ticket<Item, Result>[]): Promise<void> {
    try {
      const results = await options.run(batch.map((ticket) => ticket.item));
      results.forEach((result, index) => batch[index]?.resolve(result));
    } catch (error) {
      if (batch.length === 1) return batch[0]?.reject(error);
      // One bad item must not fail the others.
      for (const ticket of batch) await runBatch([ticket]);
    }
  }

  async function runLane(): Promise<void> {
    busyLanes += 1;
    while (queue.length > 0) await runBatch(queue.splice(0, options.maxSize));
    busyLanes -= 1;
  }

  return {
    submit: (item) =>
      new Promise((resolve, reject) => {
        queue.push({ item, resolve, reject });
        if (busyLanes < options.lanes) void runLane();
      }),
    waiting: () => queue.length,
  };
}
