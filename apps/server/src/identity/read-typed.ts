import { Refusal } from '@naira/contract';
import {
  IDENTITY_HINTS,
  parseEmail,
  parseIdNumber,
  parseName,
  parseNewPassword,
  parsePhone,
} from '@naira/rules';

const PARSERS = {
  phone: parsePhone,
  name: parseName,
  email: parseEmail,
  idNumber: parseIdNumber,
  password: parseNewPassword,
};

/** The clean form of what a person typed, or a refusal that names the field. */
export function readTyped(kind: keyof typeof PARSERS, text = '', field: string = kind): string {
  const value = PARSERS[kind](text);
  if (value === undefined) throw new Refusal('invalid_input', IDENTITY_HINTS[kind], { field });
  return value;
}
