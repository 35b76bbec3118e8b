import type { PostgresPool } from 'kysely';

/** Well short of the pool's own timeout, which would fail a request that may be half done. */
const LONGEST_HEALTHY_WAIT_MS = 5000;

/** The same pool, and whether the queue for its connections has stopped moving. */
export function watchQueue(pool: PostgresPool): { watched: PostgresPool; isBackedUp: () => boolean } {
  const waiting = new Set<{ sinceMs: number }>();
  return {
    watched: {
      connect() {
        const wait = { sinceMs: performance.now() };
        waiting.add(wait);
        return pool.connect().finally(() => waiting.delete(wait));
      },
      end: () => pool.end(),
    },
    isBackedUp() {
      const [oldest] = waiting;
      return oldest !== undefined && performance.now() - oldest.sinceMs > LONGEST_HEALTHY_WAIT_MS;
    },
  };
}
