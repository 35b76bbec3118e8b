import { isValidNuban, usesPhoneAsAccount } from '../account-number.ts';
import type { Kobo } from '../money.ts';
import { foldText } from '../typed-text.ts';
import { findAmount } from './find-amount.ts';
import { type FoundBank, findBanks } from './find-banks.ts';
import { findNumbers } from './find-numbers.ts';

export interface PaymentText {
  accountNumber: string;
  bankCode?: string;
  amountKobo?: Kobo;
}

const LONGEST_PAYMENT_TEXT = 2000;

/** What WhatsApp puts before a copied message: `[06/01, 10:15] Ada:` or `06/01/2027, 10:15 - Ada:`. */
const CHAT_HEADER =
  /^(?:\[[\d/.,: -]+(?:[ap]\.?m\.?[\d/., ]*)?\]|[\d/.]{3,10},? \d\d?:\d\d(?: ?[ap]m)? -) ?(?:[^:\n]{1,40}:)?/gm;
const LABELS_ANOTHER_NUMBER =
  /\b(?:call|text|whatsapp|tel|phone|mobile|ref|reference|order|invoice|meter|id|bvn|nin)(?: (?:me|us|him|her|on|no|number))*[ .:+(-]*$/;

/** Reads account, bank and amount from a pasted message. A part that is in doubt is left out, never guessed. */
export function parsePaymentText(pasted: string): PaymentText | undefined {
  if (pasted.length > LONGEST_PAYMENT_TEXT) return undefined;
  const text = foldText(pasted).replace(CHAT_HEADER, '').replace(/[*_~]/g, '');

  const numbers = findNumbers(text);
  const banks = findBanks(text);
  const unlabelled = numbers.filter(({ start }) => !LABELS_ANOTHER_NUMBER.test(text.slice(0, start)));
  const accounts = unlabelled.filter(({ kind }) => kind === 'account');
  const phoneBanks = banks.filter(({ code }) => usesPhoneAsAccount(code));
  const isByPhone = accounts.length === 0 && phoneBanks.length > 0;

  const candidates = isByPhone
    ? unlabelled.length > 0
      ? unlabelled
      : numbers.filter(({ kind }) => kind === 'phone')
    : accounts;
  const accountNumber = theOnly(candidates.map(({ digits }) => digits));
  if (!accountNumber) return undefined;

  const bankCode = chooseBank(isByPhone ? phoneBanks : banks, accountNumber);
  const amountKobo = findAmount(
    numbers.reduce(
      (rest, { start, end }) => rest.slice(0, start) + '|'.repeat(end - start) + rest.slice(end),
      text,
    ),
  );
  return { accountNumber, ...(bankCode && { bankCode }), ...(amountKobo && { amountKobo }) };
}

/** Where the words leave doubt, the check digit may settle it. */
function chooseBank(banks: FoundBank[], accountNumber: string): string | undefined {
  const clear = banks.filter((bank) => !bank.isDoubtful);
  const codes = (clear.length > 0 ? clear : banks).map(({ code }) => code);
  if (clear.length > 0 && theOnly(codes)) return codes[0];
  return theOnly(codes.filter((code) => usesPhoneAsAccount(code) || isValidNuban(code, accountNumber)));
}

function theOnly(values: string[]): string | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}
