import { LRUCache } from 'lru-cache';

/** One answer kept for `lifeMs`. Callers who ask together share a call, and a failure is not kept. */
export function remembered<Answer extends object>(
  load: () => Promise<Answer>,
  { lifeMs, outlivesOutage }: { lifeMs: number; outlivesOutage: boolean },
): () => Promise<Answer> {
  const cache = new LRUCache<'answer', Answer>({
    max: 1,
    ttl: lifeMs,
    fetchMethod: load,
    allowStale: outlivesOutage,
    noDeleteOnFetchRejection: outlivesOutage,
  });
  return () => cache.forceFetch('answer');
}
