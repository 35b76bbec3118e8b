import type { ResponseOf, RouteName } from '@naira/contract';
import { type AnyRequest, type RequestOf, topicOf } from '@naira/contract/client';
import {
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { api, refresh } from './client.ts';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type ItemOf<Name extends RouteName> = ResponseOf<Name> extends Page<infer Item> ? Item : never;

export type Pages<Item> = UseInfiniteQueryResult<Item[]>;

interface ReadOptions<Answer> {
  enabled?: boolean;
  /** For what changes too often to be announced to staff, such as payments. */
  pollMs?: number | ((answer: Answer | undefined) => number | false);
}

const call = api as <Answer>(name: RouteName, request?: AnyRequest) => Promise<Answer>;

/** Reads a route, and again whenever the server says that its topic changed. */
export function useRead<Name extends RouteName>(
  name: Name,
  request?: RequestOf<Name>,
  { enabled, pollMs }: ReadOptions<ResponseOf<Name>> = {},
): UseQueryResult<ResponseOf<Name>> {
  return useQuery<ResponseOf<Name>>({
    queryKey: [name, request],
    queryFn: ({ signal }) => call(name, { ...request, signal }),
    meta: { topic: topicOf(name) },
    enabled,
    refetchInterval: ({ state }) => (typeof pollMs === 'function' ? pollMs(state.data) : pollMs),
  });
}

/** `useRead` for a paged list. Its `data` is every item loaded so far. */
export function usePages<Name extends RouteName>(
  name: Name,
  request?: RequestOf<Name>,
  { pollMs }: { pollMs?: number } = {},
): Pages<ItemOf<Name>> {
  const { params, query } = (request ?? {}) as AnyRequest;
  return useInfiniteQuery({
    queryKey: [name, request, 'pages'],
    queryFn: ({ pageParam: cursor, signal }) =>
      call<Page<ItemOf<Name>>>(name, { params, query: { ...query, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: pollMs,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    meta: { topic: topicOf(name) },
  });
}

/** Runs a change, then reads the screen again. A refusal refreshes too, since it often means that the screen was stale. */
export function useAction<Input = void, Answer = unknown>(
  act: (input: Input) => Promise<Answer>,
): UseMutationResult<Answer, Error, Input> {
  return useMutation({ mutationFn: act, onSettled: () => void refresh() });
}
