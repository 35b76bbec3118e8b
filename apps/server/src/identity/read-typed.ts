import {
  IDENTITY_HINTS,
  parseEmail,
  parseIdNumber,
  parseName,
  parseNewPassword,
  parsePhone,
} from '@naira/rules';
import { refuseField } from '../platform/refuse-field.ts';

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
  if (value === undefined) refuseField(field, IDENTITY_HINTS[kind]);
  return value;
}
