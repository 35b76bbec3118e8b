import assert from 'node:assert/strict';
import { isOverdue } from '../model/loans.ts';
import { allowanceLeft } from '../model/payments.ts';
import { type Action, type Household, canAct, membersOf, note } from '../world.ts';
import { hearAll, spend } from './attempt.ts';
import { borrow, repayment } from './borrowing.ts';
import { flurry, overdraftRace } from './bursts.ts';
import { file } from './filing.ts';
import { deliverWebhooks, deposit } from './incoming.ts';
import { leave } from './membership.ts';
import { extendPlan, startPlan, topUp, withdraw } from './saving.ts';
import { bankTransfer, bill, commissionWithdrawal, guessPin, squander, walletTransfer } from './spending.ts';
import { startSchedule } from './scheduling.ts';
import { adjust, settleStuck } from './staff-work.ts';

type Habits = [weight: number, action: Action][];

const ACTIONS_A_TURN = 3;

const readWallet: Action = async ({ bank }, customer) => {
  const { balanceKobo, sentTodayKobo } = await customer.api('GET /v1/wallet');
  assert.equal(balanceKobo, customer.balanceKobo, `${customer.id} is shown another balance`);
  const fullKobo = allowanceLeft(bank, { ...customer, sent: { on: 0, kobo: 0 } });
  assert.equal(
    fullKobo - sentTodayKobo,
    allowanceLeft(bank, customer),
    `${customer.id} is shown another allowance`,
  );
};

const EVERYDAY: Habits = [
  [16, spend(bankTransfer)],
  [14, spend(bill)],
  [8, spend(walletTransfer)],
  [14, deposit],
  [4, (home) => home.repeat?.() ?? Promise.resolve()],
  [4, overdraftRace],
  [3, flurry],
  [3, readWallet],
  [4, settleStuck],
  [1, guessPin],
  [1, adjust],
];

const RESIDENT: Habits = [
  ...EVERYDAY,
  [4, startPlan],
  [6, spend(topUp)],
  [3, withdraw],
  [1, extendPlan],
  [2, file],
  [3, startSchedule],
  [7, borrow],
  [14, squander],
  [2, spend(repayment)],
  [2, spend(commissionWithdrawal)],
];

const LODGER: Habits = [...EVERYDAY, [8, leave]];

const LEAVER: Habits = [
  [4, leave],
  [1, deposit],
  [1, settleStuck],
];

export async function takeTurn(home: Household): Promise<void> {
  await deliverWebhooks(home);
  for (let action = 0; action < ACTIONS_A_TURN; action++) {
    const customer = home.random.pick(membersOf(home)) ?? home.lodger;
    if (customer.loans.some((loan) => isOverdue(home.bank, loan))) note(home.world, 'action in arrears');
    if (canAct(home, customer))
      await home.random.weighted(customer === home.lodger ? LODGER : RESIDENT)(home, customer);
    else if (customer.standing === 'leaving') await home.random.weighted(LEAVER)(home, customer);
    hearAll(home);
  }
}
