import type { FoundCustomer, ResponseOf } from '@naira/contract';
import { parseDigits, parsePhone, parseTypedCode, plainText } from '@naira/rules';
import { sql } from 'kysely';
import { summariseTransaction } from '../../ledger/present-transaction.ts';
import type { Db } from '../../platform/database/tables.ts';
import { isId } from '../../platform/ids.ts';
import { namedLike } from './name-search.ts';

const MOST_FOUND = 30;
/** As alerts and receipts print it before a reference. */
const LABEL = /^(ref|reference|acct|account)\b[:. ]+/i;

export const searchSchema = 'create index on users (lower(email));';

/** Text can be several things at once (an account number is also a phone without its 0), so every reading is tried. */
export async function search(db: Db, typed: string): Promise<ResponseOf<'GET /ops/v1/search'>> {
  const text = plainText(typed).replace(LABEL, '');
  const id = isId(text) ? text : null;
  const [customers, transactions, cases] = await Promise.all([
    findCustomers(db, text, id),
    db
      .selectFrom('transactions')
      .selectAll()
      .where((where) =>
        where.or({
          providerReference: text,
          verificationCode: parseTypedCode(text),
          ...(id && { id, reference: id }),
        }),
      )
      .limit(MOST_FOUND)
      .execute(),
    db
      .selectFrom('suspenseDeposits')
      .innerJoin('cases', (join) => join.on('cases.subject', '=', sql<string>`suspense_deposits.id::text`))
      .select(['cases.id', 'summary'])
      .where('providerReference', '=', text)
      .execute(),
  ]);
  return {
    customers: customers.slice(0, MOST_FOUND),
    hasMoreCustomers: customers.length > MOST_FOUND,
    transactions: transactions.map(summariseTransaction),
    cases,
  };
}

async function findCustomers(db: Db, text: string, id: string | null): Promise<FoundCustomer[]> {
  // Materialised, so that the planner uses each index rather than scanning until the limit is met.
  const { rows } = await sql<FoundCustomer>`
    with found as materialized (
      select id from users where id = ${id}::uuid
      union all select id from users where phone = ${parsePhone(text) ?? null} and deleted_at is null
      union all select id from users where lower(email) = ${text.toLowerCase()}
      union all select user_id from wallets where account_number = ${parseDigits(text) ?? null}
      union all ${namedLike(text)}
    )
    select id, first_name || ' ' || last_name as name, phone, account_number, kyc_status, balance_kobo
    from (select distinct id from found where id is not null limit ${MOST_FOUND + 1}) ids
    join users using (id) join wallets on user_id = id
    order by name, id`.execute(db);
  return rows;
}
