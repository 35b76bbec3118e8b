import { type BodyOf, Refusal } from '@naira/contract';
import { type Kobo, formatDay, formatNaira, formatTenor, fullName, loanTotal, addMonths } from '@naira/rules';
import { frozenBy, readCustomer } from '../../identity/customers.ts';
import { withBooks } from '../../ledger/locking.ts';
import { creditWallet } from '../../ledger/movements.ts';
import { type GuardedAction, propose } from '../../operations/approvals.ts';
import { logStaffAction } from '../../operations/staff-log.ts';
import type { Context } from '../../platform/context.ts';
import type { StaffMember } from '../../platform/http/route.ts';
import { STAFF } from '../../platform/live.ts';
import { type Reading, borrowingPowerOf } from './eligibility.ts';
import { endApplication } from './end-application.ts';
import { canGuarantee } from './find-guarantors.ts';
import { LOANS_QUEUE, changeLoan, isApplication, loanChanged, readLoan, readRequests } from './loan-rows.ts';
import { tellBorrower, tellGuarantors } from './notices.ts';
import { DISBURSAL } from './present.ts';
import { LENDER } from './repayments.ts';
import { restate } from './restate.ts';
import type { LoanRow } from './schema.ts';

const UNMET_CONDITIONS = {
  verified: "The borrower's identity is not verified.",
  account_age: "The borrower's account is too new.",
  no_arrears: 'The borrower has an overdue loan.',
  inflows: "The borrower's inflows no longer leave room for a loan.",
};

export const disbursal: GuardedAction<{ loanId: string }> = {
  kind: DISBURSAL,
  approverRole: 'operations',
  liveModeOnly: true,
  async apply(books, { loanId }) {
    const loan = await readLoan(books.db, { id: loanId });
    await requirePayable(books, loan);
    const { userId, amountKobo } = loan;
    creditWallet(books, 'loans', {
      userId,
      type: 'loan_disbursal',
      amountKobo,
      counterparty: LENDER,
      subjectId: loan.id,
      narration: `Loan over ${formatTenor(loan.tenorMonths)}`,
    });
    await changeLoan(books, loan, { status: 'disbursed', disbursedOn: books.today });
    await restate(books, loan);
    tellBorrower(books, loan, {
      title: 'Loan approved',
      text: `Your loan of ${formatNaira(amountKobo)} is in your wallet. You repay ${formatNaira(loanTotal(loan))} in all, starting on ${formatDay(addMonths(books.today, 1))}.`,
    });
    await tellGuarantors(books, loan, (theLoan) => ({
      title: 'Loan paid out',
      text: `${theLoan}, which you guarantee, has been paid out.`,
    }));
  },
  // The loan's row is as it was, but it now reads as under review again.
  async decline(books, { loanId }) {
    loanChanged(books, await readLoan(books.db, { id: loanId }));
  },
};

/** Answers the id of the second approval that a payout now waits for, if it needs one. */
export async function decideLoan(
  context: Context,
  staff: StaffMember,
  id: string,
  { approve, note = '' }: BodyOf<'POST /ops/v1/loans/:id/decision'>,
): Promise<string | null> {
  const application = await readLoan(context.db, { id });
  const { userId } = application;
  const theLoan = `a loan of ${formatNaira(application.amountKobo)}`;
  const entry = { userId, subject: application.id, reason: note.trim() };

  if (approve) {
    // So that nobody is asked to second a payout that would be refused.
    await requirePayable({ context, db: context.db, now: context.clock.now() }, application);
    const approvalId = await propose(context, staff, disbursal, {
      ...entry,
      summary: `Pay out ${theLoan}`,
      payload: { loanId: id },
    });
    context.live.publish(userId, ['loans']);
    context.live.publish(STAFF, [LOANS_QUEUE]);
    return approvalId;
  }
  await withBooks(context, [userId], async (books) => {
    const loan = await readLoan(books.db, { id });
    requireUndecided(loan, books.now);
    await endApplication(books, loan, 'staff', entry.reason || null);
    logStaffAction(books, staff, { ...entry, action: `Declined ${theLoan}` });
  });
  return null;
}

/** Checks an application again, as things stand now. */
export async function assess(
  reading: Reading,
  loan: LoanRow,
): Promise<{ maxKobo: Kobo; obstacles: string[] }> {
  const borrower = await readCustomer(reading.db, loan.userId);
  const { eligible, maxKobo, checks } = await borrowingPowerOf(reading, borrower, loan.id);
  if (!isApplication(loan, reading.now)) return { maxKobo, obstacles: [] };

  const obstacles = checks.filter(({ isMet }) => !isMet).map(({ condition }) => UNMET_CONDITIONS[condition]);
  if (eligible && loan.amountKobo > maxKobo)
    obstacles.push(`The borrower's maximum is now ${formatNaira(maxKobo)}.`);
  if (frozenBy(borrower)) obstacles.push("The borrower's account is frozen.");
  for (const { guarantorId } of await readRequests(reading.db, loan.id)) {
    const guarantor = await readCustomer(reading.db, guarantorId);
    if (!canGuarantee(guarantor)) obstacles.push(`${fullName(guarantor)} can no longer be a guarantor.`);
  }
  return { maxKobo, obstacles };
}

async function requirePayable(reading: Reading, loan: LoanRow): Promise<void> {
  requireUndecided(loan, reading.now);
  if (loan.status !== 'under_review') throw new Refusal('conflict', 'Not every guarantor has accepted yet.');
  const { obstacles } = await assess(reading, loan);
  if (obstacles.length > 0) throw new Refusal('not_eligible', obstacles.join(' '));
}

function requireUndecided(loan: LoanRow, now: Date): void {
  if (!isApplication(loan, now)) throw new Refusal('conflict', 'This application has already been decided.');
}
