import { addKobo, foldText, parseNaira, parsePhone, totalCharges } from '@naira/rules';
import type { TransactionRow } from '../../ledger/schema.ts';

export const SEARCHED_COLUMNS = [
  'amountKobo',
  'charges',
  'counterparty',
  'narration',
  'customerId',
  'reference',
  'providerReference',
] as const;
type Searched = Pick<TransactionRow, 'id' | (typeof SEARCHED_COLUMNS)[number]>;

/** Fewer characters than this would match the ends of references by chance. */
const SHORTEST_ID_PART = 4;

interface Searchable {
  words: string;
  ids: string[];
  amounts: number[];
}

/** Matches the whole text as one amount, phone or number, or else needs every word to match something. */
export function searchMatcher(text: string): (row: Searched) => boolean {
  const folded = foldText(text);
  const whole = termMatcher(folded);
  const words = folded.split(/\s+/).map(termMatcher);
  return (row) => {
    const searchable = searchableOf(row);
    return whole({ ...searchable, words: '' }) || words.every((matches) => matches(searchable));
  };
}

function termMatcher(term: string): (searchable: Searchable) => boolean {
  const amountKobo = parseNaira(term);
  // Without its prefix a phone also matches the account numbers that are made from phones.
  const idPart = parsePhone(term)?.replace('+234', '') ?? term.replaceAll(' ', '');
  // As text, 500 would also find 5000 and every meter with those digits in it.
  const number = /^\d+$/.test(term) ? new RegExp(`(?<!\\d)${term}(?!\\d)`) : undefined;
  return ({ words, ids, amounts }) =>
    (amountKobo !== undefined && amounts.includes(amountKobo)) ||
    (number ? number.test(words) : words.includes(term)) ||
    (idPart.length >= SHORTEST_ID_PART && ids.some((id) => id.startsWith(idPart) || id.endsWith(idPart)));
}

function searchableOf(row: Searched): Searchable {
  const { name, bankName, customerName, accountNumber } = row.counterparty;
  const ids = [row.reference ?? row.id, row.providerReference, accountNumber, row.customerId];
  return {
    words: foldText([name, bankName, customerName, row.narration].join('\n')),
    ids: ids.flatMap((id) => id?.toLowerCase() ?? []),
    amounts: [row.amountKobo, addKobo(row.amountKobo, totalCharges(row.charges))],
  };
}
