import assert from 'node:assert/strict';
import { sql } from 'kysely';
import { auditBooks, signedEntries } from '../apps/server/src/ledger/audit.ts';
import { type Bank, sum } from './model/customer.ts';
import { type Loan, isOverdue, principalLeft } from './model/loans.ts';
import { isUnsettled } from './model/payments.ts';
import { truthOf } from './provider/order-record.ts';
import type { World } from './world.ts';

const LOAN_STATUSES = { asking: 'awaiting_guarantors', review: 'under_review', running: 'disbursed' };

/** After every jump of the clock: each wallet, plan, open loan and unsettled payment is as the model has it. */
export async function checkBalances({ app, bank, provider, customers, errors }: World): Promise<void> {
  assert.deepEqual(errors, [], 'The server logged errors');
  assert.deepEqual(provider.paidTwice, [], `The provider paid ${provider.paidTwice[0]} twice`);
  const { rows } = await sql<{ name: string; value: string }>`
    select 'wallet ' || user_id as name, balance_kobo::text as value from wallets
    union all select 'plan ' || id, balance_kobo::text from vault_plans join pockets using (id) where status = 'active'
    union all select 'loan ' || id, status || ' ' || repaid_kobo from loans where status not in ('repaid', 'declined')
    union all select 'commission of ' || referrer_id, sum(commission_kobo)::text from referrals
      where status = 'earned' group by referrer_id
    union all select 'payment ' || id, status || case when next_check_at > ${new Date(bank.nowMs)} then '' else ', unchecked' end
      from transactions where next_check_at is not null`.execute(app.context.db);

  const expected = new Map<string, string | number>();
  for (const { id, balanceKobo, commissionKobo, plans, loans, payments } of customers) {
    expected.set(`wallet ${id}`, balanceKobo);
    if (commissionKobo > 0) expected.set(`commission of ${id}`, commissionKobo);
    for (const plan of plans) expected.set(`plan ${plan.id}`, plan.balanceKobo);
    for (const loan of loans) {
      const status = statusOf(bank, loan);
      if (status) expected.set(`loan ${loan.id}`, `${status} ${loan.repaidKobo}`);
    }
    for (const payment of payments.filter(isUnsettled)) {
      expected.set(`payment ${payment.id}`, payment.status === 'paid' ? 'successful' : 'pending');
    }
  }
  compare(rows, expected);
}

/** The audit passes, and every shared account holds what the model says. */
export async function checkLedger({ app: { context }, bank, customers }: World): Promise<void> {
  assert.deepEqual(await auditBooks(context.db, context.features), [], 'The books do not audit');
  const { rows } = await sql<{ name: string; value: string }>`
    select account as name, sum(change_kobo)::text as value from ${signedEntries} e
    where account <> 'wallet' and account not like 'pocket:%' group by account having sum(change_kobo) <> 0`.execute(
    context.db,
  );

  const lent = customers.flatMap(({ loans }) => loans).filter(({ instalments }) => instalments.length > 0);
  const expected = new Map(bank.accounts)
    .set('loans', -sum(lent.map(principalLeft)))
    .set('loan_interest', sum(lent.map((loan) => loan.repaidKobo - loan.amountKobo + principalLeft(loan))));
  compare(rows, new Map([...expected].filter(([, kobo]) => kobo !== 0)));
}

/** Once the provider has nothing more to say, its books and ours agree on every order. */
export async function checkProvider({ app, bank, provider, claimed }: World): Promise<void> {
  const expected = new Map<string, string | number>();
  for (const [reference, record] of provider.books) {
    assert(claimed.has(reference), `The provider was sent ${reference}, which no customer asked for`);
    assert.equal(record.accepted, 1, `The provider took ${reference} ${record.accepted} times`);
    expected.set(reference, truthOf(record, bank.nowMs) === 'paid' ? record.spentKobo : 'refunded');
  }
  const { rows } = await sql<{ name: string; value: string }>`
    select provider_reference as name, case status
      when 'successful' then (amount_kobo - coalesce(refunded_kobo, 0))::text
      when 'pending' then status else 'refunded' end as value
    from transactions where direction = 'out' and provider_reference is not null`.execute(app.context.db);
  compare(rows, expected);
}

function statusOf(bank: Bank, loan: Loan): string | undefined {
  if (loan.stage === 'repaid' || loan.stage === 'declined') return undefined;
  return isOverdue(bank, loan) ? 'overdue' : LOAN_STATUSES[loan.stage];
}

function compare(rows: { name: string; value: string }[], expected: Map<string, string | number>): void {
  const found = new Map(rows.map(({ name, value }) => [name, value]));
  const differences = [...new Set([...found.keys(), ...expected.keys()])]
    .filter((name) => found.get(name) !== expected.get(name)?.toString())
    .map(
      (name) => `${name} is ${found.get(name) ?? 'absent'} and should be ${expected.get(name) ?? 'absent'}`,
    );
  assert(differences.length === 0, `${differences.length} differ: ${differences.slice(0, 3).join('; ')}`);
}
