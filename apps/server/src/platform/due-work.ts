import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

/** Work that waits on rows until its time comes. It must be safe to repeat, and to run on two nodes at once. */
export interface Job<Context> {
  name: string;
  /** Does a bounded share of what is due and answers how many rows that was. It is called until that is 0. */
  run(context: Context): Promise<number>;
  /** When the longest-waiting row fell due, if any has. */
  dueSince?(context: Context): Promise<Date | undefined>;
  /** The pause when nothing is due. One second unless set. */
  idleMs?: number;
  /** A wait before each background run, for a job that is woken often and is cheaper in bulk. */
  gatherMs?: number;
}

export interface DueWorkRunner {
  start(): void;
  /** Runs a job now rather than after its pause. */
  wake(name: string): void;
  /**
   * For a job's claimed rows that wait on a provider or a wallet. After a second the job goes on to the rows
   * behind them, while `drain` and `stop` still wait for these.
   */
  waitBriefly(name: string, work: Promise<unknown>): Promise<void>;
  /** Resolves once nothing is due, work caused by other work included. */
  drain(): Promise<void>;
  /** Finishes the runs in hand and those already asked for, such as sending a code that was just made. */
  stop(): Promise<void>;
}

const DEFAULT_IDLE_MS = 1000;
const BRIEF_WAIT_MS = 1000;
/** For each job. Providers time out first, so only a stalled database meets it. */
const MOST_STRAGGLERS = 60;

interface Worker<Context> {
  job: Job<Context>;
  /** The end of the queue of this job's runs, which never overlap on one node. */
  lastRun: Promise<unknown>;
  isWoken: boolean;
  timer?: NodeJS.Timeout;
}

export function createDueWorkRunner<Context>(
  jobs: readonly Job<Context>[],
  context: () => Context,
  log: Logger,
): DueWorkRunner {
  const workers = jobs.map((job): Worker<Context> => ({ job, lastRun: Promise.resolve(), isWoken: false }));
  const stragglers = new Map(jobs.map(({ name }) => [name, new Set<Promise<unknown>>()]));
  const finishStragglers = (): Promise<unknown> =>
    Promise.all([...stragglers.values()].flatMap((own) => [...own]));
  let state: 'new' | 'running' | 'stopping' | 'stopped' = 'new';

  function runOnce(worker: Worker<Context>): Promise<number> {
    const run = worker.lastRun.then(() => {
      worker.isWoken = false;
      return state === 'stopped' ? 0 : worker.job.run(context());
    });
    worker.lastRun = run.catch(() => undefined);
    return run;
  }

  function wake(worker: Worker<Context>): void {
    if (state !== 'running' || worker.isWoken) return;
    worker.isWoken = true;
    clearTimeout(worker.timer);
    void sleep(worker.job.gatherMs ?? 0)
      .then(() => runOnce(worker))
      .catch((err: unknown) => {
        log.error({ err, job: worker.job.name }, 'Due work failed and will be tried again');
        return 0;
      })
      .then((handled) => {
        if (handled > 0) return wake(worker);
        clearTimeout(worker.timer);
        worker.timer = setTimeout(wake, worker.job.idleMs ?? DEFAULT_IDLE_MS, worker).unref();
      });
  }

  return {
    start() {
      state = 'running';
      workers.forEach(wake);
    },
    wake: (name) => workers.filter((worker) => worker.job.name === name).forEach(wake),
    async waitBriefly(name, work) {
      const own = stragglers.get(name) ?? new Set();
      const ending: Promise<unknown> = work
        .catch((err: unknown) => log.error({ err, job: name }, 'Due work failed and will be tried again'))
        .finally(() => own.delete(ending));
      own.add(ending);
      await Promise.race(
        own.size < MOST_STRAGGLERS ? [ending, sleep(BRIEF_WAIT_MS, null, { ref: false })] : own,
      );
    },
    async drain() {
      // A background run may have taken the rows that a quiet pass missed, and caused more work.
      for (let quietPasses = 0; quietPasses < 2;) {
        let handled = 0;
        for (const worker of workers) {
          handled += await runOnce(worker).catch((cause: unknown) => {
            // A Refusal would tell whoever moved the clock that nothing had changed.
            throw new Error(`The job "${worker.job.name}" failed`, { cause });
          });
        }
        await finishStragglers();
        quietPasses = handled === 0 ? quietPasses + 1 : 0;
      }
    },
    async stop() {
      state = 'stopping';
      await Promise.allSettled(workers.filter((worker) => worker.isWoken).map(runOnce));
      state = 'stopped';
      await Promise.all(workers.map((worker) => worker.lastRun));
      await finishStragglers();
    },
  };
}
