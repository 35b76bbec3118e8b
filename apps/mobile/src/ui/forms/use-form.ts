import { joiResolver } from '@hookform/resolvers/joi';
import { Refusal } from '@naira/contract/client';
import Joi from 'joi';
import { useState } from 'react';
import {
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type PathValue,
  type Resolver,
  get,
  useForm as useHookForm,
  useWatch,
} from 'react-hook-form';
import { messageOf } from '../../api';
import type { Given } from './rules';

interface Focusable {
  focus: () => void;
}

/** What every field takes, so that `{...form.field('name')}` connects any of them. */
export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur?: () => void;
  error?: string;
  /** Lets the form bring the first field with an error into view. */
  inputRef?: (input: Focusable | null) => void;
}

export interface Form<Typed extends FieldValues, Values> {
  /** As typed so far. */
  values: Typed;
  isDirty: boolean;
  /** A failed submit that belongs to no one field. Show it with `FormError`. */
  error: string | undefined;
  field: <Name extends Path<Typed>>(name: Name) => FieldProps<PathValue<Typed, Name>>;
  set: <Name extends Path<Typed>>(name: Name, value: PathValue<Typed, Name>) => void;
  /** Sets several fields at once. */
  fill: (values: Partial<Typed>) => void;
  setError: (name: Path<Typed>, message: string) => void;
  /** Checks some fields, as one step of a longer form does. */
  check: (...names: Path<Typed>[]) => Promise<boolean>;
  reset: (values?: Typed) => void;
  /** Makes a button's `onPress`. A refusal that names a field is shown beside it. */
  submit: (onValid: (values: Values) => unknown) => () => Promise<void>;
}

/**
 * `useForm({ amount: '' }, { amount: rule.amount() })`. Rules are read afresh at each check, so they can use
 * live data. Where one field's rule depends on another, give a function of what is typed.
 */
export function useForm<Typed extends FieldValues, Shape extends Record<keyof Typed, Joi.Schema>>(
  initial: Typed,
  shape: Shape | ((typed: Typed) => Shape),
): Form<Typed, Given<Shape>> {
  const resolver: Resolver<Typed, unknown, Given<Shape>> = (typed, context, options) => {
    const schema = Joi.object((typeof shape === 'function' ? shape(typed) : shape) as Joi.SchemaMap);
    return (joiResolver(schema) as Resolver<Typed, unknown, Given<Shape>>)(typed, context, options);
  };
  const form = useHookForm<Typed, unknown, Given<Shape>>({
    defaultValues: initial as DefaultValues<Typed>,
    resolver,
  });
  const values = useWatch({ control: form.control }) as Typed;
  const { errors, isDirty } = form.formState;
  const [inputs] = useState(() => new Map<string, Focusable | null>());
  const [error, setFormError] = useState<string>();

  const errorAt = (name: string, among = errors): string | undefined =>
    get<object, FieldError | undefined>(among, name)?.message;
  const setError = (name: Path<Typed>, message: string): void => form.setError(name, { message });
  const set: Form<Typed, unknown>['set'] = (name, value) => {
    form.setValue(name, value, { shouldDirty: true });
    form.clearErrors(name);
    setFormError(undefined);
  };

  function showFailure(failure: unknown): void {
    const named = failure instanceof Refusal ? failure.details.field : undefined;
    // The wire's `amountKobo` is a form's `amount`.
    const name = [named, named?.replace(/Kobo$/, '')].find(
      (candidate) => candidate && get(values, candidate) !== undefined,
    );
    if (name) setError(name as Path<Typed>, messageOf(failure));
    else setFormError(messageOf(failure));
  }

  return {
    values,
    isDirty,
    error,
    set,
    fill: (next) => Object.entries(next).forEach(([name, value]) => set(name as Path<Typed>, value as never)),
    setError,
    check: (...names) => form.trigger(names),
    reset: (next) => form.reset(next),
    field: (name) => ({
      value: get<object, never>(values, name),
      error: errorAt(name),
      onChange: (value) => set(name, value),
      // Passing through an empty field is no mistake yet.
      onBlur: () => void (form.getValues(name) && form.trigger(name)),
      inputRef: (input) => void inputs.set(name, input),
    }),
    submit: (onValid) => async () => {
      setFormError(undefined);
      await form
        .handleSubmit(
          (valid) => onValid(valid),
          (found) =>
            Array.from(inputs)
              .find(([name]) => errorAt(name, found))?.[1]
              ?.focus(),
        )()
        .catch(showFailure);
    },
  };
}
