import { formatNaira } from '@naira/rules';
import type { Books } from '../../ledger/books.ts';
import { openCase } from '../../operations/cases.ts';
import { anyOf } from '../../platform/database/tables.ts';
import { withdrawRequest } from './requests.ts';

/** Money that comes back must not be stranded in an account that can no longer pay. It reads nothing unless some did. */
export async function followReturnedMoney(books: Books): Promise<void> {
  const returned = [...books.concluded].filter(({ status }) => status !== 'successful');
  if (returned.length === 0) return;

  const deletions = await books.db
    .selectFrom('deletions')
    .selectAll()
    .where('userId', '=', anyOf(returned.map(({ userId }) => userId)))
    .where('status', '<>', 'withdrawn')
    .execute();
  for (const deletion of deletions) {
    const { userId, status } = deletion;
    if (status === 'waiting') {
      await withdrawRequest(
        books,
        deletion,
        'A payment came back to your balance. Send it out, then ask again.',
      );
      continue;
    }
    for (const { id, amountKobo } of returned.filter((payment) => payment.userId === userId)) {
      const summary = `${formatNaira(amountKobo)} came back to a deleted account and is owed to its holder. An administrator can open the sealed record to reach them.`;
      await openCase(books, {
        kind: 'returned_after_deletion',
        subject: id,
        userId,
        transactionId: id,
        summary,
      });
    }
  }
}
