import { Refusal } from '@naira/contract';
import { isStorableText } from '@naira/rules';
import type { FastifySchemaCompiler } from 'fastify';
import type { TSchema } from 'typebox';
import { Compile, type Validator } from 'typebox/compile';
import { Pointer } from 'typebox/value';

const DEEPEST_NESTING = 12;

/** Bodies are never coerced. A query string has only text, so its numbers and booleans are converted. */
export const compileValidator: FastifySchemaCompiler<TSchema> = ({ schema, httpPart }) => {
  const validator = Compile(schema);
  return (given: unknown) => {
    const value = httpPart === 'querystring' ? validator.Convert(withoutBlanks(given)) : (given ?? {});
    const error =
      findUnstorable(value, '', 0) ?? (validator.Check(value) ? undefined : explain(validator, value));
    if (!error) return { value };
    return { error: httpPart === 'params' ? new Refusal('not_found', "We can't find that.") : error };
  };
};

function withoutBlanks(query: unknown): unknown {
  return Object.fromEntries(Object.entries(query ?? {}).filter(([, value]) => value !== ''));
}

function findUnstorable(value: unknown, field: string, depth: number): Refusal | undefined {
  if (typeof value === 'string') {
    return isStorableText(value)
      ? undefined
      : invalid(field, 'has a character that cannot be used. Type it again');
  }
  if (typeof value !== 'object' || value === null) return undefined;
  if (depth >= DEEPEST_NESTING) {
    return new Refusal('too_large', `The request is nested more than ${DEEPEST_NESTING} levels deep.`);
  }
  for (const [key, inner] of Object.entries(value)) {
    const refusal = findUnstorable(inner, field ? `${field}.${key}` : key, depth + 1);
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
