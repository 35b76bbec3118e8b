import { WALLET_BANK, parseAccountNumber, parsePhone } from '@naira/rules';

/** What the server is sent: ten digits, or at our own bank a phone number too. */
export function parsePayeeNumber(text: string, bankCode: string): string | undefined {
  const accountNumber = parseAccountNumber(text, bankCode);
  // Until a bank is chosen, a phone number may yet be right.
  return bankCode === WALLET_BANK.code || bankCode === ''
    ? (accountNumber ?? parsePhone(text))
    : accountNumber;
}
