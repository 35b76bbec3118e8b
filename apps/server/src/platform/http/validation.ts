import { LARGEST_PAGE, Refusal } from '@naira/contract';
import { isStorableText } from '@naira/rules';
import type { FastifySchemaCompiler } from 'fastify';
import type { TObject, TSchema } from 'typebox';
import { Compile, type Validator } from 'typebox/compile';
import { Check, Pointer } from 'typebox/value';

const DEEPEST_NESTING = 12;
/** Explaining a fault walks every value, which for a body full of them takes tens of milliseconds. */
const MOST_VALUES = 2000;

/** Bodies are never coerced. A query string has only text, so its numbers and booleans are converted. */
export const compileValidator: FastifySchemaCompiler<TSchema> = ({ schema, httpPart }) => {
  const validator = Compile(schema);
  return (given: unknown) => {
    const sent = httpPart === 'querystring' ? readQuery(validator, given) : (given ?? {});
    const isValid = validator.Check(sent);
    const value = isValid ? sent : withoutEmptyOptions(schema, sent);
    const error =
      findUnstorable(value, '', 0, { values: 0 }) ??
      (isValid || validator.Check(value) ? undefined : explain(validator, value));
    if (!error) return { value };
    return { error: httpPart === 'params' ? new Refusal('not_found', "We can't find that.") : error };
  };
};

/** Asking for a longer page than there is loses nothing, since the cursor leads on. */
function readQuery(validator: Validator, given: unknown): unknown {
  const filled = Object.entries(given ?? {}).filter(([, value]) => value !== '');
  const query = validator.Convert(Object.fromEntries(filled)) as { limit?: unknown };
  if (typeof query.limit === 'number') query.limit = Math.min(query.limit, LARGEST_PAGE);
  return query;
}

/** Many clients write a field that they leave out as `null` or `""`. Where a field takes that value, it stays. */
function withoutEmptyOptions(schema: TSchema, body: unknown): unknown {
  const { properties = {}, required = [] } = schema as Partial<TObject>;
  const isLeftOut = ([name, value]: [string, unknown]): boolean =>
    (value === null || value === '') &&
    Object.hasOwn(properties, name) &&
    !(required as string[]).includes(name) &&
    !Check(properties[name] as TSchema, value);
  const fields = typeof body === 'object' ? Object.entries(body ?? {}) : [];
  return fields.some(isLeftOut) ? Object.fromEntries(fields.filter((field) => !isLeftOut(field))) : body;
}

function findUnstorable(
  value: unknown,
  field: string,
  depth: number,
  seen: { values: number },
): Refusal | undefined {
  if (typeof value === 'string') {
    return isStorableText(value)
      ? undefined
      : invalid(field, 'has a character that cannot be used. Type it again');
  }
  if (typeof value !== 'object' || value === null) return undefined;
  if (depth >= DEEPEST_NESTING) {
    return new Refusal('too_large', `The request is nested more than ${DEEPEST_NESTING} levels deep.`);
  }
  seen.values += Array.isArray(value) ? value.length : Object.keys(value).length;
  if (seen.values > MOST_VALUES)
    return new Refusal('too_large', `The request has more than ${MOST_VALUES} values.`);
  for (const [key, inner] of Object.entries(value)) {
    const refusal = findUnstorable(inner, field ? `${field}.${key}` : key, depth + 1, seen);
    if (refusal) return refusal;
  }
  return undefined;
}

function explain(validator: Validator, value: unknown): Refusal {
  // An unknown field is also reported as failing the schema `false`, which says less.
  const error = validator.Errors(value).find(({ keyword }) => keyword !== 'boolean');
  if (!error) return invalid('', 'is not valid');

  const path = error.instancePath.split('/').slice(1);
  const within = (name: string | undefined): string => [...path, name?.slice(0, 60)].join('.');
  if (error.keyword === 'required') return invalid(within(error.params.requiredProperties[0]), 'is required');
  if (error.keyword === 'additionalProperties') {
    return invalid(within(error.params.additionalProperties[0]), 'is not a field of this request');
  }

  const field = path.join('.');
  if (error.keyword === 'maxLength')
    return invalid(field, `can have at most ${error.params.limit} characters`);
  if (error.keyword === 'enum')
    return invalid(field, `must be one of: ${error.params.allowedValues.join(', ')}`);
  const broken = Pointer.Get(validator.Type(), error.schemaPath.slice(1)) as
    { description?: string } | undefined;
  return invalid(field, broken?.description ? `must be ${broken.description}` : error.message);
}

function invalid(field: string, complaint: string): Refusal {
  return new Refusal('invalid_input', `${field || 'The request'} ${complaint}.`, field ? { field } : {});
}
