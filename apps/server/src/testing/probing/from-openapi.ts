import type { RouteName } from '@naira/contract';
import fc from 'fast-check';
import { type Schema, matches, spoiled, valuesOf } from './from-schema.ts';
import type { Answer, Probe } from './probe.ts';

type Content = { content: Record<string, { schema: Schema } | undefined> };

export interface Operation {
  parameters?: { in: 'path' | 'query'; name: string; required?: boolean; schema: Schema }[];
  requestBody?: Content;
  responses: Record<'200' | '4XX', Content>;
}

export interface OpenApi {
  paths: Record<string, Record<string, Operation>>;
}

export function operationOf({ paths }: OpenApi, name: RouteName): Operation {
  const [method = '', path = ''] = name.split(' ');
  return paths[path.replace(/:(\w+)/g, '{$1}')]![method.toLowerCase()]!;
}

function bodySchemaOf({ requestBody }: Operation): Schema | undefined {
  return requestBody?.content['application/json']?.schema;
}

export interface KnownIds {
  /** Those that the route's path reaches. */
  reachable: string[];
  all: string[];
}

/** Requests that the document allows, some of them close to the ordinary one, and some with a part spoiled. */
export function requestsFor(operation: Operation, ordinary: Probe, ids: KnownIds): fc.Arbitrary<Probe> {
  const sometimesSpoiled = (values: fc.Arbitrary<unknown>): fc.Arbitrary<unknown> =>
    fc.oneof({ arbitrary: values, weight: 3 }, values.chain(spoiled));
  const inAddress = (value: unknown): string =>
    (typeof value === 'string' ? value : JSON.stringify(value ?? '')).replace(/\p{Surrogate}/gu, '');

  function parameters(place: 'path' | 'query'): fc.Arbitrary<Record<string, string>> {
    const declared = (operation.parameters ?? []).filter((parameter) => parameter.in === place);
    const fields = declared.map(({ name: field, schema }, index) => {
      const values = valuesOf(schema, place === 'path' && index === 0 ? ids.reachable : ids.all, field);
      return [field, fc.oneof({ arbitrary: values, weight: 9 }, spoiled(0)).map(inAddress)] as const;
    });
    const requiredKeys = declared.filter(({ required }) => required).map(({ name: field }) => field);
    return fc.record(Object.fromEntries(fields), { requiredKeys });
  }

  const body = bodySchemaOf(operation);
  return fc.record({
    // A browser resolves these before it sends, so they would ask for another route.
    params: parameters('path').filter((params) => Object.values(params).every((part) => !/^\.*$/.test(part))),
    query: parameters('query'),
    body: body ? sometimesSpoiled(nearOrFar(valuesOf(body, ids.all), ordinary.body)) : fc.constant(undefined),
    file: ordinary.file ? filesLike(ordinary.file) : fc.constant(undefined),
  });
}

/** One odd field in an ordinary body gets much further than a body that is odd throughout. */
function nearOrFar(bodies: fc.Arbitrary<unknown>, ordinary: unknown): fc.Arbitrary<unknown> {
  const near = fc.tuple(bodies, fc.nat()).map(([body, pick]) => {
    const fields = Object.entries(body as object);
    return { ...(ordinary as object), ...Object.fromEntries(fields.splice(pick % fields.length, 1)) };
  });
  return fc.oneof(near, bodies);
}

function filesLike(file: Uint8Array): fc.Arbitrary<Uint8Array | undefined> {
  const withBytesChanged = fc
    .tuple(fc.nat(file.length - 1), fc.uint8Array({ maxLength: 8 }))
    .map(([at, bytes]) => Buffer.concat([file.subarray(0, at), bytes, file.subarray(at + bytes.length)]));
  const cutShort = fc.nat(file.length).map((length) => file.subarray(0, length));
  return fc.oneof(fc.constant(file), withBytesChanged, cutShort, fc.uint8Array(), fc.constant(undefined));
}

/** An optional field that is sent as `null` or `""` counts as left out. */
export function allowsBody(operation: Operation, body: unknown): boolean {
  const schema = bodySchemaOf(operation) ?? {};
  const sent = JSON.parse(JSON.stringify(body ?? {})) as object;
  const kept = Object.entries(sent).filter(
    ([field, value]) =>
      (value !== null && value !== '') || schema.required?.includes(field) || !schema.properties?.[field],
  );
  return (
    matches(schema, sent) ||
    (kept.length < Object.keys(sent).length && matches(schema, Object.fromEntries(kept)))
  );
}

export function isDocumented({ responses }: Operation, { status, contentType, json }: Answer): boolean {
  const content = responses[status === 200 ? 200 : '4XX'].content[contentType];
  // A page answers with itself even when it has nothing to show.
  if (!content) return contentType === 'text/html' && contentType in responses[200].content;
  return json === undefined || content.schema.format === 'binary' || matches(content.schema, json);
}
