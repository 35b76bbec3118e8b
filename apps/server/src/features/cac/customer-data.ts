import { cacFilingName } from '@naira/rules';
import { type DeletionBlocker, ERASED } from '../../identity/customer-hooks.ts';
import type { Books } from '../../ledger/books.ts';
import type { Context } from '../../platform/context.ts';
import { everyItem } from '../../platform/database/paging.ts';
import { presentFiling, readOpenFilings, saveFiling } from './filing-rows.ts';

export async function filingBlockers({ db }: Books, userId: string): Promise<DeletionBlocker[]> {
  return (await readOpenFilings(db, userId)).map((filing) => ({
    code: 'open_filing',
    message: `Your CAC filing for ${cacFilingName(filing)} is open. Wait for its result, or ask support to end it.`,
  }));
}

/** Fees, refunds and dates are financial records, and stay. */
export async function eraseFilings(books: Books, userId: string): Promise<void> {
  const filings = await books.db.selectFrom('cacFilings').selectAll().where('userId', '=', userId).execute();
  for (const filing of filings) {
    await saveFiling(books, {
      ...filing,
      proposedNames: [ERASED, ERASED],
      natureOfBusiness: ERASED,
      address: ERASED,
      persons: [],
      registeredName: null,
      registrationNumber: filing.registrationNumber && ERASED,
      certificateId: null,
      timeline: filing.timeline.map((step) => ({ ...step, note: null })),
    });
  }
}

export function exportFilings({ db }: Context, userId: string): Promise<Record<string, unknown>> {
  const filings = db.selectFrom('cacFilings').selectAll().where('userId', '=', userId);
  return Promise.resolve({ cacFilings: everyItem(filings, (row) => presentFiling(row)) });
}
