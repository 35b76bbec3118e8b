import { SECOND_MS } from '@naira/rules';
import { type DehydratedState, dehydrate, hydrate } from '@tanstack/react-query';
import { readEncrypted, writeEncrypted } from '../state/encrypted-storage';
import { holdReads } from './launch';
import { queryClient } from './query-client';

/** Change the name when a response's shape changes, so that old answers are not drawn by new screens. */
const FILE_NAME = 'reads-1';
const SAVE_AFTER_MS = SECOND_MS;
/** These two bound the file, and so the time that launch spends decrypting it. */
const MOST_SAVED_READS = 60;
const MOST_SAVED_PAGES = 2;

export function restoreCache(): void {
  const saved = readEncrypted('cache', FILE_NAME) as DehydratedState | undefined;
  if (!saved) return;
  hydrate(queryClient, saved);
  void queryClient.invalidateQueries({ refetchType: 'none' });
  holdReads();
}

/** Saves shortly after each answer, until the returned function is called. */
export function keepCacheSaved(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    timer ??= setTimeout(() => {
      timer = undefined;
      save();
    }, SAVE_AFTER_MS);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

function save(): void {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.isSaved === true,
    serializeData: firstPages,
  });
  // What is in use comes first, so that browsing cannot push out the balance or the kept tokens.
  const inUse = ({ queryHash }: { queryHash: string }): number =>
    Number(queryClient.getQueryCache().get(queryHash)?.observers.length !== 0);
  const newest = queries
    .sort((one, other) => inUse(other) - inUse(one) || other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .slice(0, MOST_SAVED_READS)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }));
  writeEncrypted('cache', FILE_NAME, { queries: newest, mutations: [] });
}

function firstPages(data: { pages?: unknown[]; pageParams?: unknown[] }): unknown {
  if (!data.pages || !data.pageParams) return data;
  return {
    pages: data.pages.slice(0, MOST_SAVED_PAGES),
    pageParams: data.pageParams.slice(0, MOST_SAVED_PAGES),
  };
}
