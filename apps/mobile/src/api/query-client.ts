import { Unreachable } from '@naira/contract/client';
import { MINUTE_MS } from '@naira/rules';
import { QueryClient, type QueryFilters } from '@tanstack/react-query';

/** Keys are `[topic, route name, request]`. */
export const queryClient = new QueryClient({
  defaultOptions: {
    // Live events say when a read is stale, so this is only a backstop.
    queries: {
      staleTime: MINUTE_MS,
      gcTime: Infinity,
      retry: (failures, error) => error instanceof Unreachable && failures < 2,
    },
    // A change is sent now or fails now. It is never queued.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Invalidating alone would keep the answer to a first read that set out before the change. */
async function refresh(filters: QueryFilters): Promise<void> {
  await queryClient.cancelQueries({ ...filters, type: 'active' });
  await queryClient.invalidateQueries(filters);
}

/** Reads these topics again. Home sums up every feature, so it always comes along. */
export async function refreshTopics(topics: readonly string[]): Promise<void> {
  const stale = new Set<unknown>([...topics, 'home']);
  await refresh({ predicate: (query) => stale.has(query.queryKey[0]) });
}

export async function refreshEverything(): Promise<void> {
  await refresh({});
}
