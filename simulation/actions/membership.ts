import assert from 'node:assert/strict';
import { type Customer, naira, receive } from '../model/customer.ts';
import { isOverLimit, isUnsettled, transferCost } from '../model/payments.ts';
import type { Random } from '../random.ts';
import { orRefusal, refusalIn } from '../wire.ts';
import { type Household, type World, note } from '../world.ts';
import { bookAsSent, make } from './attempt.ts';
import { anyAccount } from './spending.ts';
import { openCases } from './staff-work.ts';

/** A customer with a referrer is a lodger, and may be unverified. */
export async function join(world: World, random: Random, referrer?: Customer): Promise<Customer> {
  const { wire, bank } = world;
  const isVerified = !referrer || random.chance(0.75);
  const [ageDays, balanceKobo] = [random.between(0, 90), random.between(1, naira(300_000))];
  const referralCode = (await referrer?.api('GET /v1/rewards'))?.referralCode;
  const { id, phone, accountNumber, pin, accessToken } = await wire.sandbox('POST /sandbox/customers', {
    body: { ageDays, balanceKobo, referralCode, kycStatus: isVerified ? 'verified' : 'pending' },
  });
  const customer: Customer = {
    id,
    phone,
    accountNumber: accountNumber ?? '',
    pin,
    api: wire.signedIn(accessToken),
    isVerified,
    joinedOn: bank.today - ageDays,
    standing: 'open',
    lockedUntilMs: 0,
    balanceKobo: 0,
    sent: { on: 0, kobo: 0 },
    inflows: [],
    payments: [],
    plans: [],
    loans: [],
    referrer,
    commissionKobo: 0,
    settlements: [],
  };
  receive(bank, customer, 'provider_float', balanceKobo);
  world.customers.push(customer);
  return customer;
}

/** Takes the lodger one step toward deletion. */
export async function leave(home: Household): Promise<void> {
  const { lodger, bank } = home;
  if (lodger.standing === 'leaving') return completeDeletion(home);
  if (lodger.lockedUntilMs > bank.nowMs) return;
  const isBlocked = lodger.payments.some(isUnsettled);
  const { balanceKobo } = lodger;
  if (balanceKobo === 0) {
    const result = await orRefusal(lodger.api('POST /v1/deletion-request', { body: { pin: lodger.pin } }));
    assert.equal(refusalIn(result), isBlocked ? 'deletion_blocked' : undefined);
    if (!isBlocked) lodger.standing = 'leaving';
    return;
  }

  const { dutyKobo } = transferCost(bank, balanceKobo);
  const cost = { amountKobo: balanceKobo - dutyKobo, feeKobo: 0, dutyKobo, isTransfer: true };
  const account = { bankCode: '011', accountNumber: anyAccount(home) };
  return make(home, {
    name: 'closing payout',
    payer: lodger,
    send: (pay) => lodger.api('POST /v1/deletion-request/payout', { body: { ...pay, account, balanceKobo } }),
    refusal() {
      if (isBlocked) return 'deletion_blocked';
      return !lodger.isVerified && isOverLimit(bank, lodger, cost.amountKobo) ? 'limit_exceeded' : undefined;
    },
    book(transaction) {
      lodger.standing = 'leaving';
      bookAsSent(home, lodger, cost, transaction);
    },
  });
}

async function completeDeletion(home: Household): Promise<void> {
  const { world, random, staff, lodger } = home;
  // A webhook that came out of order leaves a case, which holds up the deletion until it is closed.
  for (const { id, kind } of await openCases(home, lodger)) {
    if (kind !== 'late_success') continue;
    await staff('POST /ops/v1/cases/:id/dismissal', { params: { id }, body: { reason: 'A stale webhook' } });
  }
  // The staff's list cannot be searched by customer.
  const { id } = await world.app.context.db
    .selectFrom('deletions')
    .select('id')
    .where((where) => where.and({ userId: lodger.id, status: 'waiting' }))
    .executeTakeFirstOrThrow(() => new Error(`${lodger.id} has no deletion waiting`));
  const isBlocked = lodger.payments.some(isUnsettled);
  const result = await orRefusal(
    staff('POST /ops/v1/deletions/:id/decision', {
      params: { id },
      body: { approve: true, note: 'As asked' },
    }),
  );
  assert.equal(refusalIn(result), isBlocked ? 'deletion_blocked' : undefined);
  if (isBlocked) return;

  lodger.standing = 'deleted';
  home.former = [...home.former.filter(({ payments }) => payments.length > 0), lodger];
  home.lodger = await join(world, random, random.pick(home.residents));
  note(world, 'deletion');
}
