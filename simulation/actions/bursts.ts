// Requests that race. Each burst is built so that its result does not depend on which of them wins.
import { naira } from '../model/customer.ts';
import { allowanceLeft } from '../model/payments.ts';
import { RELIABLE_ACCOUNT } from '../provider/order-record.ts';
import { type Action, canAct, membersOf, note } from '../world.ts';
import { type Attempt, type Spending, amountUpTo, awaitReplies, judge, send, sendCopies } from './attempt.ts';
import { repayment } from './borrowing.ts';
import { deposit } from './incoming.ts';
import { topUp, withdrawal } from './saving.ts';
import {
  LEAST_TRANSFER_KOBO,
  bankTransfer,
  bill,
  commissionWithdrawal,
  transferTo,
  walletTransfer,
} from './spending.ts';

/** Each share of the balance then covers the dearest bill with a fixed price. */
const LEAST_SHARE_KOBO = naira(10_500);
const SHARES = 7;

const reliableTransfer: Spending = (home, payer, mostKobo) =>
  transferTo(home, payer, RELIABLE_ACCOUNT, amountUpTo(home, LEAST_TRANSFER_KOBO, mostKobo));

/** The same payment under several references, for more than there is. */
export const overdraftRace: Action = async (home, payer) => {
  const { random } = home;
  const spending = random.pick([reliableTransfer, walletTransfer, topUp, repayment, commissionWithdrawal]);
  const attempt = spending?.(home, payer, payer.balanceKobo);
  if (!attempt) return;
  const results = await Promise.all(Array.from({ length: random.between(2, 6) }, () => send(attempt)));
  await awaitReplies(home, results);
  const paidFirst = results.toSorted(
    (one, other) => Number(typeof one === 'string') - Number(typeof other === 'string'),
  );
  for (const result of paidFirst) judge(home, attempt, result);
  note(home.world, 'overdraft race');
};

/** The whole household makes payments of every kind at once, each affordable whatever the others do. */
export const flurry: Action = async (home, payee) => {
  const attempts: (Attempt | undefined)[] = [];
  for (const payer of membersOf(home).filter((member) => canAct(home, member))) {
    const shareKobo = Math.floor(Math.min(payer.balanceKobo, allowanceLeft(home.bank, payer)) / SHARES);
    if (shareKobo >= LEAST_SHARE_KOBO) {
      const spendings = [bankTransfer, walletTransfer, walletTransfer, bill, topUp, repayment];
      attempts.push(...spendings.map((spending) => spending(home, payer, shareKobo)));
    }
    const plan = payer.plans.find(({ balanceKobo }) => balanceKobo > 1);
    if (plan) attempts.push(withdrawal(home, payer, plan, Math.floor(plan.balanceKobo / 2)));
  }

  const made = attempts.filter((attempt) => attempt !== undefined);
  const [results] = await Promise.all([
    Promise.all(made.map((attempt) => sendCopies(home, attempt))),
    deposit(home, payee),
  ]);
  await awaitReplies(home, results);
  made.forEach((attempt, index) => judge(home, attempt, results[index] ?? 'no answer'));
  note(home.world, 'flurry');
};
