import type { ResponseOf } from '@naira/contract';
import { type Day, type Kobo, kobo, sumKobo } from '@naira/rules';
import { sql } from 'kysely';
import { SHARED_ACCOUNTS } from '../../ledger/accounts.ts';
import type { Totals } from './roll-up.ts';

type TrialBalance = ResponseOf<'GET /ops/v1/ledger/trial-balance'>;

const DESCRIPTIONS = { wallet: "Customers' main balances", pocket: "Customers' savings", ...SHARED_ACCOUNTS };

/** An entry debits its source and credits its destination, so what we owe is a credit and what we hold a debit. */
export async function trialBalance({ db, accountDays }: Totals, day?: Day): Promise<TrialBalance> {
  const { rows } = await sql<{ account: string; netKobo: Kobo }>`
    select account, sum(change_kobo)::bigint as net_kobo from ${accountDays} days
    where day <= ${day ?? 'infinity'}::date group by account`.execute(db);

  const accounts = Object.entries(DESCRIPTIONS).map(
    ([account, description]): TrialBalance['accounts'][number] => {
      const netKobo = rows.find((row) => row.account === account)?.netKobo ?? 0;
      return {
        account,
        description,
        side: netKobo < 0 ? 'debit' : 'credit',
        balanceKobo: kobo(Math.abs(netKobo)),
      };
    },
  );
  const totalOf = (wanted: string): Kobo =>
    sumKobo(accounts.filter(({ side }) => side === wanted).map(({ balanceKobo }) => balanceKobo));
  return { accounts, debitKobo: totalOf('debit'), creditKobo: totalOf('credit') };
}
