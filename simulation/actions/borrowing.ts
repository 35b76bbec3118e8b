import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '../model/calendar.ts';
import { type Bank, type Customer, naira, recentInflows, sum } from '../model/customer.ts';
import { type Loan, disburse, isOpen, isOverdue, principalLeft, repay, totalOf } from '../model/loans.ts';
import { orRefusal, refusalIn } from '../wire.ts';
import { type Action, type Household, canAct, note } from '../world.ts';
import { type Spending, amountUpTo } from './attempt.ts';

const LEAST_LOAN_KOBO = naira(1000);
const MOST_OPEN_LOANS = 3;

/** Takes the customer's application one step on, or starts one. */
export const borrow: Action = async (home, borrower) => {
  const loan = borrower.loans.find(({ stage }) => stage === 'asking' || stage === 'review');
  if (loan) await (loan.stage === 'asking' ? answer(home, loan) : decide(home, borrower, loan));
  else if (borrower.loans.filter(isOpen).length < MOST_OPEN_LOANS) await apply(home, borrower);
};

export const repayment: Spending = (home, payer, mostKobo) => {
  const loan = home.random.pick(payer.loans.filter(({ stage }) => stage === 'running'));
  if (!loan) return undefined;
  const amountKobo = Math.min(amountUpTo(home, 1, mostKobo), totalOf(loan) - loan.repaidKobo);
  return {
    name: 'loan repayment',
    payer,
    send: (pay) =>
      payer.api('POST /v1/loans/:id/repayments', { params: { id: loan.id }, body: { ...pay, amountKobo } }),
    refusal() {
      if (loan.stage === 'repaid') return 'conflict';
      if (amountKobo > totalOf(loan) - loan.repaidKobo) return 'invalid_input';
      return amountKobo > payer.balanceKobo ? 'insufficient_funds' : undefined;
    },
    book: () => repay(payer, loan, amountKobo),
  };
};

function mostLendable(bank: Bank, borrower: Customer, except?: Loan): number {
  const loans = borrower.loans.filter((loan) => isOpen(loan) && loan !== except);
  if (bank.today < borrower.joinedOn + 30 || loans.some((loan) => isOverdue(bank, loan))) return 0;
  const halfKobo = Math.floor(sum(recentInflows(bank, borrower).map(({ kobo }) => kobo)) / 2);
  const leftKobo = Math.min(halfKobo, naira(500_000)) - sum(loans.map(principalLeft));
  return leftKobo >= LEAST_LOAN_KOBO ? leftKobo : 0;
}

async function apply(home: Household, borrower: Customer): Promise<void> {
  const { bank, random } = home;
  const { maxKobo } = await borrower.api('GET /v1/loans/eligibility');
  assert.equal(maxKobo, mostLendable(bank, borrower), `${borrower.id} is offered another maximum loan`);
  if (maxKobo === 0) return;

  const guarantors = home.residents.filter((resident) => resident !== borrower);
  const [amountKobo, months] = [random.between(LEAST_LOAN_KOBO, maxKobo), random.between(1, 6)];
  const made = await borrower.api('POST /v1/loans', {
    body: {
      reference: randomUUID(),
      pin: borrower.pin,
      amountKobo,
      tenorMonths: months,
      reason: 'Stock',
      guarantorPhones: guarantors.map(({ phone }) => phone),
    },
  });
  const loan: Loan = {
    id: made.id,
    amountKobo,
    months,
    stage: 'asking',
    expiresMs: bank.nowMs + 72 * HOUR_MS,
    unanswered: guarantors.map((guarantor, index) => ({
      guarantor,
      requestId: made.guarantors[index]?.id ?? '',
    })),
    instalments: [],
    repaidKobo: 0,
  };
  borrower.loans.push(loan);
  if (random.chance(0.8)) await answer(home, loan);
  if (loan.stage === 'review' && random.chance(0.7)) await decide(home, borrower, loan);
}

async function answer(home: Household, loan: Loan): Promise<void> {
  const [request] = loan.unanswered;
  if (!request || !canAct(home, request.guarantor)) return;
  const accept = home.random.chance(0.9);
  await request.guarantor.api('POST /v1/guarantor-requests/:id/response', {
    params: { id: request.requestId },
    body: { pin: request.guarantor.pin, accept },
  });
  loan.unanswered.shift();
  if (!accept) loan.stage = 'declined';
  else if (loan.unanswered.length === 0) loan.stage = 'review';
}

/** Two members of staff decide at once, and only one decision may count. */
async function decide(home: Household, borrower: Customer, loan: Loan): Promise<void> {
  const approve = home.random.chance(0.9);
  const request = { params: { id: loan.id }, body: { approve, note: 'Checked' } };
  const results = await Promise.all(
    [home.staff, home.approver].map((staff) => orRefusal(staff('POST /ops/v1/loans/:id/decision', request))),
  );
  const mayBeDecided = !approve || loan.amountKobo <= mostLendable(home.bank, borrower, loan);
  const decisions = results.filter((result) => !refusalIn(result));
  assert.equal(
    decisions.length,
    mayBeDecided ? 1 : 0,
    `Loan ${loan.id} was decided ${decisions.length} times`,
  );
  if (!approve) loan.stage = 'declined';
  else if (mayBeDecided) disburse(home.bank, borrower, loan);
  note(home.world, `loan left ${loan.stage}`);
}
