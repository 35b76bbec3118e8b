import { type Day, HOUR_MS, addDays, later, startOfDay } from './lagos-time.ts';
import type { Instalment } from './loan-terms.ts';
import { type Kobo, ZERO_KOBO, addKobo, minKobo, subtractKobo, sumKobo } from './money.ts';

const REMINDER_DAYS_AHEAD = 3;
const REMINDER_TIME_MS = 9 * HOUR_MS;

/** The last day of each band of lateness that staff see. Older arrears share one more band. */
export const ARREARS_BANDS_DAYS = [7, 30, 60, 90] as const;

/** A moment at which an unpaid instalment calls for something to be done. */
export interface LoanMilestone {
  kind: 'reminder' | 'missed';
  at: Date;
  instalment: Instalment;
}

/** An instalment is missed from 00:00 after its due date. */
function missedInstalments(schedule: readonly Instalment[], today: Day): Instalment[] {
  return schedule.filter(({ dueDate, paid }) => !paid && dueDate < today);
}

export function arrearsOn(schedule: readonly Instalment[], today: Day): Kobo {
  return sumKobo(missedInstalments(schedule, today).map(({ unpaidKobo }) => unpaidKobo));
}

/** How much of a balance each of one customer's loans takes. The oldest missed instalment of any of them goes first. */
export function shareAmongArrears(schedules: readonly Instalment[][], today: Day, balanceKobo: Kobo): Kobo[] {
  const missed = schedules
    .flatMap((schedule, loan) => missedInstalments(schedule, today).map((one) => ({ ...one, loan })))
    .sort((one, other) => Date.parse(one.dueDate) - Date.parse(other.dueDate) || one.loan - other.loan);

  const shares = schedules.map(() => ZERO_KOBO);
  let leftKobo = balanceKobo;
  for (const { loan, unpaidKobo } of missed) {
    const takenKobo = minKobo(unpaidKobo, leftKobo);
    shares[loan] = addKobo(shares[loan] ?? ZERO_KOBO, takenKobo);
    leftKobo = subtractKobo(leftKobo, takenKobo);
  }
  return shares;
}

/** In order of time. */
export function loanMilestones(schedule: readonly Instalment[]): LoanMilestone[] {
  return schedule
    .filter(({ paid }) => !paid)
    .flatMap((instalment): LoanMilestone[] => {
      const dayFromDue = (days: number): Date => startOfDay(addDays(instalment.dueDate, days));
      return [
        { kind: 'reminder', at: later(dayFromDue(-REMINDER_DAYS_AHEAD), REMINDER_TIME_MS), instalment },
        { kind: 'reminder', at: later(dayFromDue(0), REMINDER_TIME_MS), instalment },
        { kind: 'missed', at: dayFromDue(1), instalment },
      ];
    });
}
