import type { GuarantorRequest, Loan, StaffLoan } from '@naira/contract';
import {
  BASIS_POINTS,
  ZERO_KOBO,
  arrearsOn,
  lagosDay,
  loanSchedule,
  loanTotal,
  nominalAprBps,
  sumKobo,
} from '@naira/rules';
import { readNames } from '../../identity/named-people.ts';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/tables.ts';
import { hasLapsed, isApplication, scheduleOf, statusAt } from './loan-rows.ts';
import type { GuarantorRequestRow, LoanRow } from './schema.ts';

export const DISBURSAL = 'loan_disbursal';

/** Reads what a list of loans refers to, in a fixed number of queries. */
export async function presentLoans({ db, clock }: Context, loans: LoanRow[]): Promise<StaffLoan[]> {
  const now = clock.now();
  const loanIds = anyOf(loans.map(({ id }) => id));
  const [requests, approvals] = await Promise.all([
    db.selectFrom('guarantorRequests').selectAll().where('loanId', '=', loanIds).orderBy('id').execute(),
    db
      .selectFrom('approvals')
      .select('subject')
      .where((where) => where.and({ kind: DISBURSAL, status: 'waiting' }))
      .where('subject', '=', loanIds)
      .execute(),
  ]);
  const nameOf = await readNames(db, partiesTo(requests));

  return loans.map((loan) => ({
    ...presentTerms(loan, now),
    ...(approvals.some(({ subject }) => subject === loan.id) && { status: 'approved' }),
    borrowerName: nameOf(loan.userId),
    guarantors: requests
      .filter(({ loanId }) => loanId === loan.id)
      .map((request) => presentGuarantor(request, nameOf(request.guarantorId), now)),
  }));
}

export async function presentLoan(context: Context, loan: LoanRow): Promise<StaffLoan> {
  return (await presentLoans(context, [loan]))[0] as StaffLoan;
}

export async function presentRequests(
  { db, clock }: Context,
  requests: GuarantorRequestRow[],
): Promise<GuarantorRequest[]> {
  const now = clock.now();
  const loanIds = anyOf(requests.map(({ loanId }) => loanId));
  const [loans, nameOf] = await Promise.all([
    db.selectFrom('loans').selectAll().where('id', '=', loanIds).execute(),
    readNames(db, partiesTo(requests)),
  ]);

  return requests.map((request) => {
    const loan = loans.find(({ id }) => id === request.loanId) as LoanRow;
    return {
      ...presentGuarantor(request, nameOf(request.guarantorId), now),
      loanId: loan.id,
      borrowerId: loan.userId,
      borrowerName: nameOf(loan.userId),
      amountKobo: loan.amountKobo,
      tenorMonths: loan.tenorMonths,
      reason: loan.reason,
      loanStatus: request.status === 'accepted' ? statusAt(loan, now) : null,
    };
  });
}

function presentTerms(loan: LoanRow, now: Date): Omit<Loan, 'guarantors'> {
  const { id, userId, reference, amountKobo, tenorMonths, repaidKobo, reason, declineNote, disbursedOn } =
    loan;
  const today = lagosDay(now);
  const schedule = scheduleOf(loan);
  return {
    id,
    userId,
    reference,
    amountKobo,
    tenorMonths,
    interestRateMonthly: loan.monthlyInterestBps / BASIS_POINTS,
    aprBps: nominalAprBps(loan),
    totalKobo: loanTotal(loan),
    repaidKobo,
    outstandingKobo: sumKobo(schedule.map(({ unpaidKobo }) => unpaidKobo)),
    arrearsKobo: arrearsOn(schedule, today),
    reason,
    status: statusAt(loan, now),
    declinedBy: hasLapsed(loan, now) ? 'expiry' : loan.declinedBy,
    declineNote,
    schedule: isApplication(loan, now) ? loanSchedule(loan, today, ZERO_KOBO) : schedule,
    disbursedOn,
    createdAt: loan.createdAt.toISOString(),
  };
}

function presentGuarantor(
  { id, guarantorId, guarantorPhone, status, expiresAt }: GuarantorRequestRow,
  guarantorName: string,
  now: Date,
): Loan['guarantors'][number] {
  return {
    id,
    guarantorId,
    guarantorName,
    guarantorPhone,
    status: status === 'pending' && expiresAt <= now ? 'expired' : status,
    expiresAt: expiresAt.toISOString(),
  };
}

function partiesTo(requests: GuarantorRequestRow[]): string[] {
  return requests.flatMap(({ borrowerId, guarantorId }) => [borrowerId, guarantorId]);
}
