import type { BodyOf, ParamsOf, QueryOf, RouteName, Routes } from '../route-types.ts';

/** A field that must be given, may be left out if it can be empty, or is absent if the route has none. */
type Part<Key extends string, Value> = [Value] extends [undefined]
  ? unknown
  : Record<never, never> extends Value
    ? Partial<Record<Key, Value>>
    : Record<Key, Value>;

interface RequestOptions {
  signal?: AbortSignal;
  /** Allows as long as an upload gets, for a file that may be large. */
  isLarge?: boolean;
}

export type RequestOf<Name extends RouteName> = Part<'params', ParamsOf<Name>> &
  Part<'query', QueryOf<Name>> &
  Part<'body', BodyOf<Name>> &
  (Routes[Name] extends { upload: object } ? { form: FormData } : unknown) &
  RequestOptions;

export type RequestArguments<Name extends RouteName> =
  Record<never, never> extends RequestOf<Name> ? [request?: RequestOf<Name>] : [request: RequestOf<Name>];

export interface AnyRequest extends RequestOptions {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  form?: FormData;
}

export function addressOf(name: RouteName, request: AnyRequest = {}): { method: string; path: string } {
  const [method = '', pattern = ''] = name.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, key: string) =>
    encodeURIComponent(request.params?.[key] ?? ''),
  );
  const query = Object.entries(request.query ?? {})
    .flatMap(([key, value]) => (value === undefined ? [] : [`${key}=${encodeURIComponent(value)}`]))
    .join('&');
  return { method, path: query ? `${path}?${query}` : path };
}
