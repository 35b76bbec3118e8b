import type { Transaction } from '@naira/contract';
import type { Kobo } from '@naira/rules';
import { api } from '../../api';
import { storedState } from '../../state';

export interface Credit {
  id: string;
  amountKobo: Kobo;
  senderName: string;
  createdAt: string;
}

/** Small, because it is read all day on the shop's data. */
const FIRST_PAGE = 3;
const LATER_PAGE = 50;
/** More than a page, so that every old credit that a read can reach is known. */
const MOST_KNOWN = 4 * LATER_PAGE;
const MOST_SHOWN = 30;

/**
 * Both newest first. Ids are remembered, and not a time, so that neither a restart nor servers whose clocks
 * differ can repeat or skip a credit.
 */
export const till = storedState<{ knownIds: string[]; credits: Credit[] }>('till', () => ({
  knownIds: [],
  credits: [],
}));

function readPage(
  limit: number,
  cursor?: string,
): Promise<{ items: Transaction[]; nextCursor: string | null }> {
  return api('GET /v1/transactions', { query: { type: 'credit', limit, cursor } });
}

/** What has already arrived is not news. */
export async function openTill(): Promise<void> {
  const { items } = await readPage(LATER_PAGE);
  till.knownIds = items.map(({ id }) => id);
  till.credits = [];
}

let lastTurn: Promise<unknown> = Promise.resolve();

/** Answers the credits that no earlier call did, oldest first. Calls take turns, so two never find the same one. */
export function takeNewCredits(): Promise<Credit[]> {
  const turn = lastTurn.then(readNewCredits, readNewCredits);
  lastTurn = turn;
  return turn;
}

/** Reads back to a credit that is known, however far that is. */
async function readNewCredits(): Promise<Credit[]> {
  const known = new Set(till.knownIds);
  let page = await readPage(FIRST_PAGE);
  const read = [...page.items];
  while (page.nextCursor && !page.items.some(({ id }) => known.has(id))) {
    page = await readPage(LATER_PAGE, page.nextCursor);
    read.push(...page.items);
  }

  const fresh = read
    .filter(({ id }) => !known.has(id))
    .map(({ id, amountKobo, counterparty, createdAt }) => ({
      id,
      amountKobo,
      senderName: counterparty.name,
      createdAt,
    }));
  if (fresh.length > 0) {
    till.knownIds = [...fresh.map(({ id }) => id), ...till.knownIds].slice(0, MOST_KNOWN);
    till.credits = [...fresh, ...till.credits].slice(0, MOST_SHOWN);
  }
  return fresh.reverse();
}
