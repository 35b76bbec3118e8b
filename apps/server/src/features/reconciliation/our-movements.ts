import type { Day } from '@naira/rules';
import { orderFor } from '../../checkout/provider-calls.ts';
import type { TransactionRow } from '../../ledger/schema.ts';
import { everyItem } from '../../platform/database/paging.ts';
import type { Db } from '../../platform/database/tables.ts';
import { firstIdAfter, firstIdOn } from '../../platform/ids.ts';
import type { Movement } from '../../providers/provider-account.ts';

export interface OurMovement {
  movement: Movement;
  /** Absent for a deposit that went to suspense. */
  transaction?: TransactionRow;
}

/** All that our books say passed through a provider on a day. */
export async function* ourMovements(db: Db, day: Day): AsyncGenerator<OurMovement> {
  const [first, end] = [firstIdOn(day), firstIdAfter(day)];
  const transactions = db
    .selectFrom('transactions')
    .selectAll()
    .where('id', '>=', first)
    .where('id', '<', end)
    .where('providerReference', 'is not', null)
    // A deposit released from suspense counts on the day that it arrived.
    .where((where) =>
      where.not(
        where.exists(
          where
            .selectFrom('suspenseDeposits as held')
            .select('held.id')
            .whereRef('held.providerReference', '=', 'transactions.providerReference'),
        ),
      ),
    );
  yield* everyItem(transactions, (transaction) => ({
    transaction,
    movement: transaction.direction === 'out' ? orderFor(transaction) : asDeposit(transaction),
  }));

  const held = db.selectFrom('suspenseDeposits').selectAll().where('id', '>=', first).where('id', '<', end);
  yield* everyItem(held, (deposit) => ({ movement: asDeposit(deposit) }));
}

function asDeposit({
  providerReference,
  amountKobo,
}: Pick<TransactionRow, 'providerReference' | 'amountKobo'>): Movement {
  return { kind: 'deposit', providerReference: providerReference ?? '', amountKobo };
}
