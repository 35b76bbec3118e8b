import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { type Customer, book, credit, naira } from '../model/customer.ts';
import { MINUTE_MS } from '../model/calendar.ts';
import { allowanceLeft, billCost, charge, noteSuccess, refusalFor, transferCost } from '../model/payments.ts';
import { orRefusal } from '../wire.ts';
import { type Action, type Household, membersOf, note } from '../world.ts';
import { type Attempt, type Spending, amountUpTo, bookAsSent, make, send } from './attempt.ts';

export const LEAST_TRANSFER_KOBO = naira(100);

export function transferTo(
  home: Household,
  payer: Customer,
  accountNumber: string,
  amountKobo: number,
): Attempt {
  const cost = transferCost(home.bank, amountKobo);
  const details = {
    bankCode: '011',
    accountNumber,
    amountKobo,
    expectedFeeKobo: cost.feeKobo + cost.dutyKobo,
  };
  return {
    name: 'bank transfer',
    payer,
    send: (pay) => payer.api('POST /v1/transfers', { body: { ...pay, ...details } }),
    refusal: () => refusalFor(home.bank, payer, cost),
    book: (transaction) => bookAsSent(home, payer, cost, transaction),
  };
}

export const bankTransfer: Spending = (home, payer, mostKobo) =>
  transferTo(home, payer, anyAccount(home), amountUpTo(home, LEAST_TRANSFER_KOBO, mostKobo));

/** A borrower sends away all that the day's limit allows, and so comes to miss instalments. */
export const squander: Action = async (home, payer) => {
  if (!payer.loans.some(({ stage }) => stage === 'running')) return;
  const { feeKobo, dutyKobo } = transferCost(home.bank, payer.balanceKobo);
  const amountKobo = Math.min(payer.balanceKobo - feeKobo - dutyKobo, allowanceLeft(home.bank, payer));
  if (amountKobo >= LEAST_TRANSFER_KOBO)
    await make(home, transferTo(home, payer, anyAccount(home), amountKobo));
};

export const walletTransfer: Spending = (home, payer, mostKobo) => {
  const { bank, random } = home;
  const payee = random.pick(
    membersOf(home).filter((member) => member !== payer && member.standing !== 'deleted'),
  );
  if (!payee) return undefined;
  const cost = transferCost(bank, amountUpTo(home, LEAST_TRANSFER_KOBO, mostKobo));
  const { amountKobo } = cost;
  const accountNumber = random.chance(0.5) ? payee.accountNumber : payee.phone;
  return {
    name: 'wallet transfer',
    payer,
    send: (pay) =>
      payer.api('POST /v1/transfers', { body: { ...pay, bankCode: 'WALLET', accountNumber, amountKobo } }),
    refusal: () => (payee.standing === 'open' ? refusalFor(bank, payer, cost) : 'not_found'),
    book() {
      charge(bank, payer, cost);
      credit(bank, payee, amountKobo);
      noteSuccess(payer, amountKobo);
    },
  };
};

export const bill: Spending = (home, payer, mostKobo) => {
  const { random } = home;
  const customerId = `0803${random.between(1_000_000, 9_999_999)}`;
  const upTo = (least: number): number => amountUpTo(home, naira(least), Math.min(mostKobo, naira(50_000)));
  const quantity = random.between(1, 5);
  const details = random.weighted<{
    billerCode: string;
    amountKobo: number;
    [field: string]: string | number;
  }>([
    [4, { billerCode: 'mtn-airtime', customerId, amountKobo: upTo(50) }],
    [3, { billerCode: 'ikeja-electric', productCode: 'prepaid', customerId, amountKobo: upTo(1000) }],
    [1, { billerCode: 'ikeja-electric', productCode: 'postpaid', customerId, amountKobo: upTo(1000) }],
    [1, { billerCode: 'dstv', productCode: 'padi', customerId, amountKobo: naira(4400) }],
    [1, { billerCode: 'sportybet', customerId, amountKobo: upTo(100) }],
    [2, { billerCode: 'neco', quantity, amountKobo: naira(2100) * quantity }],
  ]);
  const cost = billCost(details.amountKobo);
  const needsKyc = details.billerCode === 'sportybet' && !payer.isVerified;
  return {
    name: 'bill',
    payer,
    send: (pay) => payer.api('POST /v1/bills', { body: { ...pay, ...details } }),
    refusal: () => (needsKyc ? 'kyc_required' : refusalFor(home.bank, payer, cost)),
    book: (transaction) => bookAsSent(home, payer, cost, transaction),
  };
};

export const commissionWithdrawal: Spending = ({ bank }, payer) => ({
  name: 'commission withdrawal',
  payer,
  send: (body) => payer.api('POST /v1/rewards/withdrawals', { body }),
  refusal: () => (payer.commissionKobo > 0 ? undefined : 'insufficient_funds'),
  book() {
    book(bank, 'referral_rewards', -payer.commissionKobo);
    credit(bank, payer, payer.commissionKobo);
    payer.commissionKobo = 0;
  },
});

/** Five wrong PINs lock payments for 30 minutes; after fewer, the right one starts the count again. */
export const guessPin: Action = async (home, payer) => {
  const attempt = transferTo(home, payer, anyAccount(home), LEAST_TRANSFER_KOBO);
  const pin = payer.pin === '0000' ? '1111' : '0000';
  const guesses = Array.from({ length: home.random.between(1, 6) }, () =>
    orRefusal(attempt.send({ reference: randomUUID(), pin })),
  );
  const expected = guesses.map((_, index) => (index < 4 ? 'wrong_pin' : 'pin_locked'));
  assert.deepEqual((await Promise.all(guesses)).sort(), expected.sort());
  if (guesses.length < 5) return make(home, attempt);
  assert.equal(await send(attempt), 'pin_locked');
  payer.lockedUntilMs = home.bank.nowMs + 30 * MINUTE_MS;
  note(home.world, 'pin_locked');
};

export function anyAccount({ random }: Household): string {
  return String(random.between(2_000_000_000, 2_999_999_999));
}
