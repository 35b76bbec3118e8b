import { type Day, MINUTE_MS, SECOND_MS, addMonths, isDay } from './lagos-time.ts';
import { parseDigits, plainText } from './typed-text.ts';

export const CODE_LENGTH = 6;
export const CODE_ATTEMPTS = 5;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const CODE_RESEND_PAUSE_MS = 30 * SECOND_MS;
export const ID_NUMBER_LENGTH = 11;
export const SHORTEST_PASSWORD = 8;
export const LONGEST_PASSWORD = 200;
export const LONGEST_EMAIL = 254;
const ADULT_YEARS = 18;

const EMAIL = /^[\w.!#$%&'*+/=?^`{|}~-]+@(?:[a-z\d](?:[a-z\d-]*[a-z\d])?\.)+[a-z][a-z\d-]+$/;

/** What to tell someone whose input a parser could not read. */
export const IDENTITY_HINTS = {
  phone: 'Enter a Nigerian mobile number, such as 0803 123 4567.',
  name: 'Enter the name as it is on your ID, without digits or symbols.',
  email: 'Enter an email address, such as ada@example.com.',
  idNumber: `Enter all ${ID_NUMBER_LENGTH} digits.`,
  birthDate: 'Enter day, month and year, such as 25/03/1994.',
  password: `Use at least ${SHORTEST_PASSWORD} characters, and not one character repeated.`,
};

export function parseEmail(text: string): string | undefined {
  const email = plainText(text)
    .replace(/^mailto:/i, '')
    .toLowerCase();
  return email.length <= LONGEST_EMAIL && EMAIL.test(email) ? email : undefined;
}

/** A BVN or NIN. */
export function parseIdNumber(text: string): string | undefined {
  const digits = parseDigits(text);
  return digits?.length === ID_NUMBER_LENGTH ? digits : undefined;
}

/** A password is kept exactly as typed, spaces included. Undefined if it is too easy to guess. */
export function parseNewPassword(text: string): string | undefined {
  const characters = [...text];
  const fits = characters.length >= SHORTEST_PASSWORD && text.length <= LONGEST_PASSWORD;
  return fits && new Set(characters).size > 1 ? text : undefined;
}

/** Day first, as Nigerians write it, or `YYYY-MM-DD`. A two-digit year is not guessed at. */
export function parseBirthDate(text: string): Day | undefined {
  const typed = plainText(text);
  const [, day = '', month = '', year] =
    /^(\d{1,2})[ ./-]+(\d{1,2})[ ./-]+(\d{4})$/.exec(typed) ?? /^(\d{2})(\d{2})(\d{4})$/.exec(typed) ?? [];
  const date = year ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : typed;
  return isDay(date) ? date : undefined;
}

export function objectToAge(birthDate: Day, today: Day): string | undefined {
  const isAdult = birthDate <= addMonths(today, -12 * ADULT_YEARS);
  return isAdult ? undefined : `You must be ${ADULT_YEARS} or older to use Naira Wallet.`;
}
