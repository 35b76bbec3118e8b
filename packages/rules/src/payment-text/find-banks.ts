import { BANKS, bankSpellings } from '../banks.ts';

export interface FoundBank {
  code: string;
  /** The name is also an everyday word or a person's name, and its place in the message does not settle which. */
  isDoubtful: boolean;
}

const CODES_BY_SPELLING = new Map(
  BANKS.flatMap((bank) =>
    bankSpellings(bank).flatMap((spelling) => [
      [spelling, bank.code] as const,
      [`${spelling}bank`, bank.code] as const,
    ]),
  ),
);
const EVERYDAY_WORDS = new Set(
  'access carbon diamond eco fidelity keystone lotus momo nova signature skye sparkle sterling taj union unity'.split(
    ' ',
  ),
);
const CONTINUES_A_SENTENCE = /^(to|of|for|the|my|your)$/;
const MOST_WORDS_IN_A_NAME = 5;

/** The banks named in a lower-case message. The longest name wins, so "First City" is never First Bank. */
export function findBanks(text: string): FoundBank[] {
  return text
    .split(/[\n,;|/]/)
    .flatMap((phrase) => banksInPhrase(phrase.match(/(?:\b[19])?[a-z]+|\d+/g) ?? []));
}

function banksInPhrase(words: string[]): FoundBank[] {
  const found: FoundBank[] = [];
  for (let from = 0; from < words.length; from += 1) {
    for (let length = Math.min(MOST_WORDS_IN_A_NAME, words.length - from); length > 0; length -= 1) {
      const spelling = words.slice(from, from + length).join('');
      const code = CODES_BY_SPELLING.get(spelling);
      if (!code || (EVERYDAY_WORDS.has(spelling) && CONTINUES_A_SENTENCE.test(words[from + length] ?? '')))
        continue;
      found.push({
        code,
        isDoubtful: EVERYDAY_WORDS.has(spelling) && !standsAsBank(words[from - 1], words[from + length]),
      });
      from += length - 1;
      break;
    }
  }
  return found;
}

function standsAsBank(before: string | undefined, after: string | undefined): boolean {
  return after === undefined || [before, after].some((word) => /^(\d+|bank|acct?|account)$/.test(word ?? ''));
}
