import { type Day, type Kobo, MAX_AMOUNT_KOBO, PIN_LENGTH } from '@naira/rules';
import Type, { type Static, type TArray, type TObject, type TProperties, type TSchema } from 'typebox';
import { LARGEST_PAGE } from './page-size.ts';

/** An object with no other fields: a request cannot smuggle one in, and a response cannot leak one. */
export function Closed<Properties extends TProperties>(properties: Properties): TObject<Properties> {
  return Type.Object(properties, { additionalProperties: false });
}

/** Written as a list of types, which the response serialiser handles far faster than `anyOf`. */
export function Nullable<Schema extends TSchema>(schema: Schema): Type.TUnsafe<Static<Schema> | null> {
  const { type, enum: values } = schema as { type?: string; enum?: unknown[] };
  return Type.Unsafe({ ...schema, type: [type, 'null'], ...(values && { enum: [...values, null] }) });
}

export function OneOf<const Value extends string>(values: readonly Value[]): Type.TUnsafe<Value> {
  return Type.Unsafe({ type: 'string', enum: values });
}

export function Text(maxLength: number): Type.TString {
  return Type.String({ maxLength });
}

export function RequiredText(maxLength: number): Type.TString {
  return Type.String({ maxLength, pattern: '\\S', description: 'filled in' });
}

// A `description` completes the sentence "… must be", which is how a bad value is explained.
export const Id = Type.String({
  pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$',
  description: 'a UUID',
});
export const Instant = Type.String({ format: 'date-time', description: 'an ISO 8601 instant' });
export const LagosDay = Type.Unsafe<Day>({
  type: 'string',
  format: 'date',
  pattern: '^(19|2\\d)',
  description: 'a real date from 1900 to 2999, written YYYY-MM-DD',
});
export const Pin = Type.String({ pattern: `^[0-9]{${PIN_LENGTH}}$`, description: `${PIN_LENGTH} digits` });

/** Money in a response. */
export const Money = Type.Unsafe<Kobo>({ type: 'integer' });

function moneyFrom(minimum: number): Type.TUnsafe<Kobo> {
  const description = `a whole number of kobo from ${minimum} to ${MAX_AMOUNT_KOBO}`;
  return Type.Unsafe({ type: 'integer', minimum, maximum: MAX_AMOUNT_KOBO, description });
}

/** Money in a request. */
export const Amount = moneyFrom(1);
export const AmountOrZero = moneyFrom(0);

/** What every payment's body starts with. */
export const payFields = { reference: Id, pin: Pin };

export { LARGEST_PAGE };

export const pageFields = {
  cursor: Type.Optional(Id),
  limit: Type.Optional(
    Type.Integer({ minimum: 1, description: `at least 1; a page holds up to ${LARGEST_PAGE}` }),
  ),
};

export function Page<Item extends TSchema>(
  item: Item,
): TObject<{ items: TArray<Item>; nextCursor: Type.TUnsafe<string | null> }> {
  return Closed({ items: Type.Array(item), nextCursor: Nullable(Type.String()) });
}

/** A short list that is never paged. */
export function List<Item extends TSchema>(item: Item): TObject<{ items: TArray<Item> }> {
  return Closed({ items: Type.Array(item) });
}

export const Done = Closed({ done: Type.Boolean() });
