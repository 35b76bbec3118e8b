import type { Books } from '../../ledger/books.ts';
import { signOutElsewhere } from '../devices.ts';

/** Whoever held the account before a recovery keeps no sign-in, and nothing that acts on their say. */
export async function shutOutEarlierHolder(books: Books, userId: string): Promise<void> {
  await signOutElsewhere(books, userId);
  for (const feature of books.context.features) await feature.onRecovered?.(books, userId);
}
