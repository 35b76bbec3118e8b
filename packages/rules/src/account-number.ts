import { formatPhone, parsePhone } from './phone.ts';
import { parseDigits } from './typed-text.ts';

/** Their codes have the usual length, but their account numbers follow no check digit. */
const CODES_WITHOUT_CHECK_DIGIT = new Set(['565', '566', '125']);
const PHONE_NUMBER_BANK_CODES = new Set(['999992', '999991']);
const NUBAN_WEIGHTS = [3, 7, 3];

/** The central bank's check digit for a nine-digit serial; undefined at a bank that does not use one. */
export function nubanCheckDigit(bankCode: string, serial: string): number | undefined {
  if (!/^(\d{3}|\d{5})$/.test(bankCode) || CODES_WITHOUT_CHECK_DIGIT.has(bankCode)) return undefined;
  const digits = (bankCode.length === 3 ? `000${bankCode}` : `9${bankCode}`) + serial;
  const sum = Array.from(digits, Number).reduce(
    (total, digit, index) => total + digit * (NUBAN_WEIGHTS[index % 3] ?? 0),
    0,
  );
  return (10 - (sum % 10)) % 10;
}

/** About one bank in ten passes any number, so this suggests banks; only name resolution decides. */
export function isValidNuban(bankCode: string, accountNumber: string): boolean {
  if (!/^\d{10}$/.test(accountNumber)) return false;
  return nubanCheckDigit(bankCode, accountNumber.slice(0, 9)) === Number(accountNumber[9]);
}

/** OPay and PalmPay, whose account numbers are phone numbers without the leading zero. */
export function usesPhoneAsAccount(bankCode: string): boolean {
  return PHONE_NUMBER_BANK_CODES.has(bankCode);
}

/** Ten digits, however they were spaced. At OPay and PalmPay a whole phone number is read as its account. */
export function parseAccountNumber(text: string, bankCode = ''): string | undefined {
  const digits = parseDigits(text);
  if (digits?.length === 10) return digits;
  return usesPhoneAsAccount(bankCode) ? parsePhone(text)?.slice(-10) : undefined;
}

/** `902 144 7813` */
export function formatAccountNumber(accountNumber: string): string {
  return accountNumber.replace(/^(\d{3})(\d{3})(\d{4})$/, '$1 $2 $3');
}

/** Spaces an account number, or the phone number that stands for one. */
export function formatPayeeNumber(payeeNumber: string): string {
  return formatPhone(formatAccountNumber(payeeNumber));
}
