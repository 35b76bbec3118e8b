import { type FoundCustomer, Id, type ResponseOf } from '@naira/contract';
import { foldText, parseDigits, parsePhone, parseTypedCode, plainText } from '@naira/rules';
import { type RawBuilder, sql } from 'kysely';
import { Check } from 'typebox/value';
import { summariseTransaction } from '../../ledger/present-transaction.ts';
import type { Db } from '../../platform/database/tables.ts';

const MOST_FOUND = 30;
/** As alerts and receipts print it before a reference. */
const LABEL = /^(ref|reference|acct|account)\b[:. ]+/i;

/** `name_words` folds a name as `foldText` does, so that Adéwálé is found as adewale. */
export const searchSchema = `
create function name_words(name text) returns tsvector language sql immutable parallel safe
return array_to_tsvector(array_remove(regexp_split_to_array(
  lower(translate(regexp_replace(normalize(name, nfkd), '[\\u0300-\\u036f''’ʼ‘]', '', 'g'), 'ƁɓƊɗƘƙƳƴ', 'bbddkkyy')),
  '[ .-]+'), ''));
create index on users using gin (name_words(first_name || ' ' || last_name)) with (fastupdate = off);
create index on users (lower(email));
`;

/** Text can be several things at once (an account number is also a phone without its 0), so every reading is tried. */
export async function search(db: Db, typed: string): Promise<ResponseOf<'GET /ops/v1/search'>> {
  const text = plainText(typed).replace(LABEL, '');
  const id = Check(Id, text) ? text : null;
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
      union all select id from users where ${nameMatches(text)}
    )
    select id, first_name || ' ' || last_name as name, phone, account_number, kyc_status, balance_kobo
    from (select distinct id from (select id from found limit ${MOST_FOUND + 1}) firsts) ids
    join users using (id) join wallets on user_id = id
    order by name, id`.execute(db);
  return rows;
}

/** Each typed word must begin a word of the name, in any order. */
function nameMatches(text: string): RawBuilder<boolean> {
  const words = foldText(text).match(/\p{L}+/gu);
  if (!words || /[\d@]/.test(text)) return sql`false`;
  const prefixes = words.map((word) => `'${word}':*`).join(' & ');
  return sql`name_words(first_name || ' ' || last_name) @@ ${prefixes}::tsquery and deleted_at is null`;
}
