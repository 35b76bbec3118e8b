import {
  type Instalment,
  arrearsOn,
  formatDay,
  formatNaira,
  formatNairaShort,
  loanMilestones,
} from '@naira/rules';
import type { Books } from '../../ledger/books.ts';
import { changeLoan, scheduleOf } from './loan-rows.ts';
import { tellBorrower, tellGuarantors } from './notices.ts';
import type { LoanRow } from './schema.ts';

/**
 * Works out all of a paid-out loan's state from what has been repaid and the time, saves it, and says what is new.
 * However long it has been, there is at most one notice, about how things stand now.
 */
export async function restate(books: Books, loan: LoanRow): Promise<void> {
  const { now } = books;
  const schedule = scheduleOf(loan);
  const milestones = loanMilestones(schedule);
  const passed = milestones.filter(({ at }) => at > loan.checkedAt && at <= now);
  const newlyMissed = passed.filter(({ kind }) => kind === 'missed').length;
  const arrearsKobo = arrearsOn(schedule, books.today);
  const next = schedule.find(({ paid }) => !paid);
  const wasOverdue = loan.status === 'overdue';

  await changeLoan(books, loan, {
    status: !next ? 'repaid' : arrearsKobo > 0 ? 'overdue' : 'disbursed',
    repaidKobo: loan.repaidKobo,
    nextDueOn: next?.dueDate ?? null,
    arrearsKobo,
    instalmentsMissed: loan.instalmentsMissed + newlyMissed,
    checkedAt: now,
    nextCheckAt: milestones.find(({ at }) => at > now)?.at ?? null,
  });

  const reminder = passed.at(-1);
  if (!next) await announceRepaid(books, loan);
  else if (newlyMissed > 0) await announceArrears(books, loan);
  else if (wasOverdue && arrearsKobo === 0) await announceCaughtUp(books, loan, next);
  else if (reminder) remind(books, loan, reminder.instalment);
}

function remind(books: Books, loan: LoanRow, { dueDate, unpaidKobo }: Instalment): void {
  const when = dueDate === books.today ? 'today' : `on ${formatDay(dueDate)}`;
  tellBorrower(books, loan, {
    title: `Loan repayment due ${when}`,
    text: `${formatNaira(unpaidKobo)} of your loan is due ${when}. Repay in the app, or keep it in your main balance and we will take it at the end of that day.`,
  });
}

function announceArrears(books: Books, loan: LoanRow): Promise<void> {
  const arrears = formatNaira(loan.arrearsKobo);
  tellBorrower(books, loan, {
    title: 'Loan overdue',
    text: `${arrears} of your loan is overdue. There is no penalty, and we will take it from money that reaches your main balance.`,
  });
  return tellGuarantors(books, loan, (theLoan) => ({
    title: 'A loan that you guarantee is overdue',
    text: `${theLoan}, which you guarantee, is ${arrears} overdue. Please remind them. We never take money from you.`,
    channels: ['sms'],
  }));
}

function announceCaughtUp(books: Books, loan: LoanRow, next: Instalment): Promise<void> {
  tellBorrower(books, loan, {
    title: 'Loan up to date',
    text: `Nothing is overdue on your loan now. ${formatNaira(next.unpaidKobo)} is due on ${formatDay(next.dueDate)}.`,
    channels: [],
  });
  return tellGuarantors(books, loan, (theLoan) => ({
    title: 'Loan up to date',
    text: `${theLoan} is no longer overdue.`,
  }));
}

function announceRepaid(books: Books, loan: LoanRow): Promise<void> {
  tellBorrower(books, loan, {
    title: 'Loan repaid',
    text: `You have repaid your loan of ${formatNairaShort(loan.amountKobo)} in full. Thank you.`,
  });
  return tellGuarantors(books, loan, (theLoan) => ({
    title: 'Your guarantee has ended',
    text: `${theLoan} has been repaid in full.`,
  }));
}
