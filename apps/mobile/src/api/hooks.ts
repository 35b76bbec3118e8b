import type { ResponseOf, RouteName } from '@naira/contract';
import { type AnyRequest, type RequestOf, topicOf } from '@naira/contract/client';
import { MINUTE_MS } from '@naira/rules';
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { createContext, useContext, useMemo } from 'react';
import { api } from './client';
import { whenReadsMayStart } from './launch';
import { queryClient } from './query-client';

type UntypedCall = <Response>(name: RouteName, request?: AnyRequest) => Promise<Response>;

async function read<Response>(name: RouteName, request?: AnyRequest): Promise<Response> {
  await whenReadsMayStart();
  return (api as UntypedCall)(name, request);
}

/** False in a tab that is out of sight, whose reads then wait until it is opened again. */
export const IsInSight = createContext(true);

interface ReadOptions {
  enabled?: boolean;
  /** Keeps the last answer on screen while a changed request loads: for filters, never for names. */
  keepPrevious?: boolean;
  /** Whether the answer is kept for offline use. By default a GET's is. */
  isSaved?: boolean;
  refetchInterval?: number | false;
}

type ReadArguments<Name extends RouteName> =
  Record<never, never> extends RequestOf<Name>
    ? [request?: RequestOf<Name>, options?: ReadOptions]
    : [request: RequestOf<Name>, options?: ReadOptions];

function keyOf(name: RouteName, request: unknown = {}): unknown[] {
  return [topicOf(name), name, request];
}

function settingsOf(name: RouteName, options: ReadOptions = {}): object {
  const { keepPrevious, isSaved = name.startsWith('GET'), ...settings } = options;
  return {
    ...settings,
    meta: { isSaved },
    ...(!isSaved && { gcTime: MINUTE_MS }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  };
}

/**
 * Reads a route: cached at once, refreshed behind, and again whenever the server says its topic changed.
 * An answer belongs to its request, so a late one never shows under a newer request.
 */
export function useApi<Name extends RouteName>(
  name: Name,
  ...[request, options]: ReadArguments<Name>
): UseQueryResult<ResponseOf<Name>> {
  return useQuery({
    queryKey: keyOf(name, request),
    queryFn: () => read<ResponseOf<Name>>(name, request),
    subscribed: useContext(IsInSight),
    ...settingsOf(name, options),
  });
}

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type PagedRouteName = {
  [Name in RouteName]: ResponseOf<Name> extends Page<unknown> ? Name : never;
}[RouteName];
type ItemOf<Name extends RouteName> = ResponseOf<Name> extends { items: (infer Item)[] } ? Item : never;

export interface Pages<Item> {
  items: Item[];
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
}

/** Reads a paged route, for `InfiniteList`. */
export function useApiPages<Name extends PagedRouteName>(
  name: Name,
  ...[request, options]: ReadArguments<Name>
): Pages<ItemOf<Name>> {
  const first = (request ?? {}) as AnyRequest;
  const query = useInfiniteQuery({
    queryKey: [...keyOf(name, request), 'pages'],
    queryFn: ({ pageParam: cursor }) =>
      read<Page<ItemOf<Name>>>(name, { ...first, query: { ...first.query, cursor: cursor ?? undefined } }),
    // Null, because that is what the saved cache would turn undefined into.
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useContext(IsInSight),
    ...settingsOf(name, options),
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { items, query };
}

interface Listing {
  pages?: Page<{ id: string }>[];
  recent?: { id: string }[];
}

/** What the lists read so far hold under this id, the most recently read first. */
export function listedItems(id: string): object[] {
  return queryClient
    .getQueryCache()
    .findAll()
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .map((query) => query.state.data as Listing | undefined)
    .flatMap((listing) => listing?.recent ?? listing?.pages?.flatMap((page) => page.items) ?? [])
    .filter((item) => item.id === id);
}

/** Stores an answer that is already known, so that the screen which reads it opens without waiting. */
export function primeApi<Name extends RouteName>(
  name: Name,
  request: RequestOf<Name>,
  response: ResponseOf<Name>,
  knownAtMs = Date.now(),
): void {
  const queryKey = keyOf(name, request);
  if ((queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) > knownAtMs) return;
  queryClient.setQueryDefaults(queryKey, settingsOf(name));
  queryClient.setQueryData<unknown>(queryKey, response, { updatedAt: knownAtMs });
}
