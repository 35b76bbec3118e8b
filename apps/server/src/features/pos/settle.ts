import { formatDay, formatNaira, openTradingDay, settlementTimeFor } from '@naira/rules';
import { sql } from 'kysely';
import { holdInSuspense } from '../../checkout/deposits/suspense.ts';
import type { Books } from '../../ledger/books.ts';
import { withBooks, withFreeWallets } from '../../ledger/locking.ts';
import { creditWallet } from '../../ledger/movements.ts';
import type { Context } from '../../platform/context.ts';
import { earliestDue } from '../../platform/database/claim-due.ts';
import { anyOf } from '../../platform/database/tables.ts';
import type { Job } from '../../platform/due-work.ts';
import { voidImport } from './imports/lifecycle.ts';
import type { SettlementRow } from './schema.ts';
import { posChanged } from './terminal-rows.ts';

const ROWS_A_BATCH = 100;
const FILES_A_RUN = 20;
const SETTLED = { key: 'id', columns: ['status', 'userId', 'transactionId', 'settledAt'] } as const;

/** Pays each accepted file's rows at 00:30, and clears away a file whose node stopped while storing it. */
export const settleTerminals: Job<Context> = {
  name: 'settle POS terminals',
  dueSince: (context) => earliestDue(context, { table: 'posImports', column: 'nextDueAt' }),
  async run(context) {
    const files = await context.db
      .selectFrom('posImports')
      .select(['id', 'status'])
      .where('nextDueAt', '<=', context.clock.now())
      .orderBy('nextDueAt')
      .limit(FILES_A_RUN)
      .execute();
    let handled = 0;
    for (const { id, status } of files) {
      if (status === 'accepted') handled += await payDueRows(context, id);
      else
        await withFreeWallets(context, [], (books) =>
          voidImport(books, id, 'Storing it was interrupted. Upload it again.', ['storing']),
        );
    }
    return handled;
  },
};

async function payDueRows(context: Context, importId: string): Promise<number> {
  const due = await context.db
    .selectFrom('posSettlements as settlement')
    .select((select) => [
      'settlement.id',
      select
        .selectFrom('posTerminals as link')
        .select('link.userId')
        .whereRef('link.terminalId', '=', 'settlement.terminalId')
        .where(sql<boolean>`settlement.date between link.first_day and link.last_day`)
        .$asScalar()
        .$notNull()
        .as('userId'),
    ])
    .where((where) => where.and({ importId, status: 'pending' }))
    .where('date', '<', openTradingDay(context.clock.now()))
    .orderBy('date')
    .limit(ROWS_A_BATCH)
    .execute();
  const ownerOf = new Map(due.map(({ id, userId }) => [id, userId]));
  const owners = [...ownerOf.values()];

  async function pay(books: Books): Promise<number> {
    // The file's lock keeps out other nodes, and a voiding.
    const file = await books.db
      .selectFrom('posImports')
      .select('id')
      .where((where) => where.and({ id: importId, status: 'accepted' }))
      .forNoKeyUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (!file) return 0;
    if (due.length === 0) return scheduleNext(books, importId);

    const ids = due.filter(({ userId }) => books.holds(userId)).map(({ id }) => id);
    const rows = await books.db
      .selectFrom('posSettlements')
      .selectAll()
      .where('id', '=', anyOf(ids))
      .orderBy('date')
      .execute();
    const closed = await books.db
      .selectFrom('users')
      .select('id')
      .where('id', '=', anyOf(owners))
      .where('deletionRequestedAt', 'is not', null)
      .execute();
    for (const row of rows.filter(({ status }) => status === 'pending')) {
      const userId = ownerOf.get(row.id) as string;
      const transactionId = closed.some(({ id }) => id === userId)
        ? await setAside(books, row)
        : credit(books, row, userId);
      books.atCommit.update('posSettlements', SETTLED, {
        id: row.id,
        status: 'settled',
        userId,
        transactionId,
        settledAt: books.now,
      });
    }
    posChanged(books, owners);
    return rows.length;
  }

  const paid = await withFreeWallets(context, owners, pay);
  // With every wallet busy, wait for one, so that the sandbox clock does not pass over rows that are due.
  return paid === 0 && owners[0] ? withBooks(context, [owners[0]], pay) : paid;
}

function credit(books: Books, row: SettlementRow, userId: string): string | null {
  if (row.netKobo === 0) return null;
  return creditWallet(books, 'pos_acquirer', {
    userId,
    type: 'pos_settlement',
    amountKobo: row.netKobo,
    subjectId: row.id,
    counterparty: { name: `POS ${row.terminalId}` },
    narration: describe(row),
  }).id;
}

/** A closed account cannot take money, so staff get a case to return it by. */
async function setAside(books: Books, row: SettlementRow): Promise<null> {
  if (row.netKobo === 0) return null;
  const deposit = {
    providerReference: `pos-${row.id}`,
    amountKobo: row.netKobo,
    accountNumber: `the holder of POS terminal ${row.terminalId}`,
    senderName: 'POS acquirer',
    senderBank: null,
    narration: describe(row),
  };
  await holdInSuspense(books, deposit, 'pos_acquirer');
  return null;
}

function describe({ date, grossKobo, chargesKobo }: SettlementRow): string {
  return `Takings of ${formatDay(date)}: ${formatNaira(grossKobo)} less ${formatNaira(chargesKobo)} charges`;
}

async function scheduleNext(books: Books, importId: string): Promise<number> {
  const next = await books.db
    .selectFrom('posSettlements')
    .select('date')
    .where((where) => where.and({ importId, status: 'pending' }))
    .orderBy('date')
    .limit(1)
    .executeTakeFirst();
  await books.db
    .updateTable('posImports')
    .set({ nextDueAt: next ? settlementTimeFor(next.date) : null })
    .where('id', '=', importId)
    .execute();
  posChanged(books);
  return 1;
}
