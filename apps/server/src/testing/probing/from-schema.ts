import { Id } from '@naira/contract';
import fc from 'fast-check';
import { Check } from 'typebox/schema';
import { PLAUSIBLE, PLAUSIBLE_DAY } from './plausible.ts';

/** The part of JSON Schema that the contract uses. */
export interface Schema {
  type?: string | string[];
  enum?: unknown[];
  anyOf?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  minItems?: number;
  maxItems?: number;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  pattern?: string;
  format?: string;
}

export const UNKNOWN_ID = '01900000-0000-7000-8000-000000000000';

const AWKWARD_TEXTS = [
  ...['', ' ', '\u200b', '\u0000', '\r\n', '\u202e', '\u0301'.repeat(40), '𝓐😀', 'Ọláolúwa', '٣٤٥', 'İ'],
  ...["'; --", '%', '\\', '_', '<script>', '=1+1', '../..', '__proto__', 'constructor', '${1}', '$&'],
  ...['0', '-1', '1e400', '9'.repeat(30), 'NaN', 'null', '0000-00-00', '2027-02-30'],
];
const AWKWARD_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, 1e21, -1e308];
const awkwardText = fc.oneof(fc.constantFrom(...AWKWARD_TEXTS), fc.string({ unit: 'binary' }), fc.string());

const isId = (schema: Schema): boolean => schema.pattern === (Id as Schema).pattern;
export const matches = (schema: Schema, value: unknown): boolean => Check(schema, value);

function plausibleFor(schema: Schema, field: string): unknown[] {
  return (PLAUSIBLE[field] ?? []).filter((value) => matches(schema, value));
}

/** The most ordinary value, with only the fields that are required. */
export function exampleOf(schema: Schema, field = ''): unknown {
  const ordinary = [UNKNOWN_ID, PLAUSIBLE_DAY].filter(() => isId(schema) || schema.format === 'date');
  const known = [...plausibleFor(schema, field), ...ordinary, 'An example', true, 1];
  if (known.some((value) => matches(schema, value))) return known.find((value) => matches(schema, value));

  const { properties, items, required = [], minItems = 1 } = schema;
  if (properties) return Object.fromEntries(required.map((key) => [key, exampleOf(properties[key]!, key)]));
  if (items) return Array.from({ length: minItems }, () => exampleOf(items, field));
  return schema.enum?.[0] ?? fc.sample(valuesOf(schema, []), { numRuns: 1, seed: 1 })[0];
}

/** Values that the schema allows, from the ordinary to the extreme. */
export function valuesOf(schema: Schema, ids: string[], field = ''): fc.Arbitrary<unknown> {
  const plausible = plausibleFor(schema, field);
  const any = anyValueOf(schema, ids, field);
  if (plausible.length === 0) return any;
  return fc.oneof({ arbitrary: fc.constantFrom(...plausible), weight: 4 }, any);
}

function anyValueOf(schema: Schema, ids: string[], field: string): fc.Arbitrary<unknown> {
  const { type, properties = {}, items = {}, required = [] } = schema;
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const choices = schema.anyOf ?? (Array.isArray(type) && type.map((one) => ({ ...schema, type: one })));
  if (choices) return fc.oneof(...choices.map((choice) => anyValueOf(choice, ids, field)));

  const { minimum: min = Number.MIN_SAFE_INTEGER, maximum: max = Number.MAX_SAFE_INTEGER } = schema;
  switch (type) {
    case 'object': {
      const fields = Object.entries(properties).map(
        ([key, inner]) => [key, valuesOf(inner, ids, key)] as const,
      );
      return fc.record(Object.fromEntries(fields), { requiredKeys: required, noNullPrototype: true });
    }
    case 'array':
      return fc.array(valuesOf(items, ids, field), {
        minLength: schema.minItems,
        maxLength: schema.maxItems,
      });
    case 'string':
      return textsOf(schema, ids);
    case 'integer':
      return fc.oneof(fc.integer({ min, max }), fc.constantFrom(min, max));
    case 'number':
      return fc.double({ min, max, noNaN: true });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      throw new Error(`Nothing generates values of ${JSON.stringify(schema)}`);
  }
}

function textsOf(schema: Schema, ids: string[]): fc.Arbitrary<string> {
  if (isId(schema)) {
    const known = fc.constantFrom(UNKNOWN_ID, ...ids);
    return fc.oneof(
      { arbitrary: known, weight: 4 },
      known.map((id) => id.toUpperCase()),
      fc.uuid(),
    );
  }
  const between = (min: string, max: string): fc.Arbitrary<Date> =>
    fc.date({ min: new Date(min), max: new Date(max), noInvalidDate: true });
  const moments = fc.oneof(between('2026-09-01', '2028-01-01'), between('1900-01-01', '2999-12-31'));
  if (schema.format === 'date') return moments.map((at) => at.toISOString().slice(0, 10));
  if (schema.format === 'date-time') return moments.map((at) => at.toISOString());

  const longest = fc.constantFrom('W', 'ẹ́', '9', '😀').map((unit) => unit.repeat(schema.maxLength ?? 1));
  const patterned = schema.pattern ? [fc.stringMatching(new RegExp(schema.pattern))] : [];
  return fc
    .oneof(awkwardText, longest, fc.constant('An example'), ...patterned)
    .filter((text) => matches(schema, text));
}

/** A value with one part of it replaced, removed or added. */
export function spoiled(value: unknown): fc.Arbitrary<unknown> {
  const junk = fc.oneof(awkwardText, fc.constantFrom(...AWKWARD_NUMBERS), fc.jsonValue({ maxDepth: 2 }));
  if (typeof value !== 'object' || value === null) return junk;
  const entries = Object.entries(value);
  const withPart = (key: string, part: unknown): unknown =>
    Array.isArray(value)
      ? Object.assign([...(value as unknown[])], { [key]: part })
      : { ...value, [key]: part };
  return fc.oneof(
    junk,
    fc.tuple(awkwardText, junk).map(([key, part]) => (Array.isArray(value) ? [part] : withPart(key, part))),
    ...entries.map(([key, part]) =>
      fc.option(spoiled(part), { nil: undefined }).map((changed) => withPart(key, changed)),
    ),
  );
}

/** Where a schema takes an id, written as `persons.0.idPhotoId`. */
export function idPathsIn(schema: Schema | undefined, path: string[] = []): string[] {
  if (!schema) return [];
  if (isId(schema)) return [path.join('.')];
  const parts = { ...schema.properties, ...(schema.items && { 0: schema.items }) };
  return [
    ...(schema.anyOf ?? []).flatMap((choice) => idPathsIn(choice, path)),
    ...Object.entries(parts).flatMap(([key, inner]) => idPathsIn(inner, [...path, key])),
  ];
}
