import { Refusal } from '@naira/contract';

/** Turns down what was typed into one field. The app and the console show the message beside it. */
export function refuseField(field: string, message: string): never {
  throw new Refusal('invalid_input', message, { field });
}
