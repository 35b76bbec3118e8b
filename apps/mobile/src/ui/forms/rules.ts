import { type Day, type Kobo, isDay, isStorableText, parseNaira, parsePhone } from '@naira/rules';
import Joi from 'joi';

/** A joi schema that knows the type it gives. */
export type Rule<Value> = Joi.Schema & { readonly gives?: Value };

export type Given<Shape> = {
  [Name in keyof Shape]: Shape[Name] extends { readonly gives?: infer Value } ? Value : never;
};

/** Says what is wrong with a value that was read, or nothing. An `Objection` from the rules package fits. */
type Check<Value> = (value: Value) => string | { message: string } | undefined | false;

// The words go in as a value, so that joi never reads them as a template.
function complain(helpers: Joi.CustomHelpers, words: string): Joi.ErrorReport {
  return helpers.message({ custom: '{#words}' }, { words });
}

/** Text that a parser from the rules package reads. `message` is shown when it is empty or unreadable. */
function parsed<Value>(
  parse: (text: string) => Value | undefined,
  message: string,
  check?: Check<Value>,
): Rule<Value> {
  return Joi.any().custom((text: string, helpers) => {
    const value = parse(text);
    if (value === undefined) return complain(helpers, message);
    const objection = check?.(value);
    if (!objection) return value;
    return complain(helpers, typeof objection === 'string' ? objection : objection.message);
  });
}

function checkText(longest: number): Check<string> {
  return (text) => {
    if (!isStorableText(text)) return 'Remove the unusual characters.';
    return text.length > longest && `Keep this to ${longest} characters. You have ${text.length}.`;
  };
}

export const rule = {
  parsed,

  text: (message: string, longest: number): Rule<string> =>
    parsed((text) => text.trim() || undefined, message, checkText(longest)),

  optionalText: (longest: number): Rule<string> => parsed((text) => text.trim(), '', checkText(longest)),

  amount: (check?: Check<Kobo>): Rule<Kobo> =>
    parsed(parseNaira, 'Enter an amount, such as 5,000 or 5k.', (amountKobo) =>
      amountKobo === 0 ? 'Enter an amount above zero.' : check?.(amountKobo),
    ),

  phone: (check?: Check<string>): Rule<string> =>
    parsed(parsePhone, 'Enter a Nigerian mobile number, such as 0803 123 4567.', check),

  day: (message: string, check?: Check<Day>): Rule<Day> =>
    parsed((text) => (isDay(text) ? text : undefined), message, check),

  /** For a picker, chips or a photo, whose value is `''` until something is chosen. */
  choice: <Value = string>(message: string): Rule<Value> =>
    parsed((value) => (value === '' ? undefined : (value as Value)), message),

  /** Taken as it is: a switch, or a choice that always has a value. */
  any: <Value>(): Rule<Value> => Joi.any(),

  /** Lets an empty field through as undefined. */
  optional: <Value>(inner: Rule<Value>): Rule<Value | undefined> => inner.empty(''),

  list: <Value>(item: Rule<Value>): Rule<Value[]> => Joi.array().items(item),

  group: <Shape extends Record<string, Joi.Schema>>(shape: Shape): Rule<Given<Shape>> =>
    Joi.object(shape as Joi.SchemaMap),
};
