import { IDENTITY_HINTS, parseEmail, parseIdNumber, parseName, parseNewPassword } from '@naira/rules';
import { rule } from '../../ui';

export const RULES = {
  name: rule.parsed(parseName, IDENTITY_HINTS.name),
  email: rule.parsed(parseEmail, IDENTITY_HINTS.email),
  idNumber: rule.parsed(parseIdNumber, IDENTITY_HINTS.idNumber),
  newPassword: rule.parsed(parseNewPassword, IDENTITY_HINTS.password),
  password: rule.parsed((text) => text || undefined, 'Enter your password.'),
};
