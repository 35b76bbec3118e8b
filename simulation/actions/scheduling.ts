import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { HOUR_MS, dateOf, midnightOf } from '../model/calendar.ts';
import { type Customer, type Schedule, credit, naira, sum } from '../model/customer.ts';
import { allowanceLeft, charge, transferCost } from '../model/payments.ts';
import { type Action, type Household, note } from '../world.ts';
import { bookAsSent, hearAll } from './attempt.ts';
import { LEAST_TRANSFER_KOBO, anyAccount } from './spending.ts';

const MOST_DAYS_LATE = 3;
const TOP_FEE_KOBO = naira(50);

export const startSchedule: Action = async (home, payer) => {
  const { bank, random } = home;
  if (payer.schedule) return;
  const payee = random.chance(0.5) ? home.residents.find((resident) => resident !== payer) : undefined;
  const transfer = {
    bankCode: payee ? 'WALLET' : '011',
    accountNumber: payee?.accountNumber ?? anyAccount(home),
  };
  // Below the stamp duty's threshold, so that switching it on does not hold the schedule.
  const amountKobo = random.between(LEAST_TRANSFER_KOBO, naira(9000));
  const [everyDays, nextOn] = [random.chance(0.5) ? 1 : 7, bank.today + random.between(1, 5)];
  const { id } = await payer.api('POST /v1/schedules', {
    body: {
      reference: randomUUID(),
      pin: payer.pin,
      order: { transfer },
      amountKobo,
      frequency: everyDays === 1 ? 'daily' : 'weekly',
      startOn: dateOf(nextOn),
    },
  });
  payer.schedule = { id, payee, amountKobo, everyDays, nextOn };
};

/** Due work runs in no fixed order, so a payment that only other due work could fund is cancelled beforehand. */
export function cancelDoubtfulSchedules(home: Household, untilMs: number): Promise<void> {
  return cancelSchedules(home, (payer, schedule) => {
    const owedKobo = sum(
      payer.loans.flatMap(({ instalments }) => instalments.map(({ unpaidKobo }) => unpaidKobo)),
    );
    const sureKobo = Math.min(payer.balanceKobo - owedKobo - TOP_FEE_KOBO, allowanceLeft(home.bank, payer));
    return isDue(schedule, untilMs) && schedule.amountKobo > sureKobo;
  });
}

export async function cancelSchedules(
  { residents }: Household,
  isUnwanted: (payer: Customer, schedule: Schedule) => boolean,
): Promise<void> {
  for (const payer of residents) {
    if (!payer.schedule || !isUnwanted(payer, payer.schedule)) continue;
    await payer.api('POST /v1/schedules/:id/cancellation', { params: { id: payer.schedule.id } });
    payer.schedule = undefined;
  }
}

/** Of the dates that a jump passed, only the latest is paid, and only if it is recent. */
export async function bookScheduled(home: Household): Promise<void> {
  const { bank } = home;
  for (const payer of home.residents) {
    const { schedule } = payer;
    if (!schedule || !isDue(schedule, bank.nowMs)) continue;
    const { id, payee, amountKobo, everyDays } = schedule;
    while (schedule.nextOn + Math.min(everyDays, MOST_DAYS_LATE + 1) <= bank.today)
      schedule.nextOn += everyDays;
    if (!isDue(schedule, bank.nowMs)) continue;

    const cost = transferCost(bank, amountKobo);
    if (payee) {
      charge(bank, payer, cost);
      credit(bank, payee, amountKobo);
    } else {
      const [run] = (await payer.api('GET /v1/schedules/:id/runs', { params: { id } })).items;
      assert(run?.transactionId && run.dueOn === dateOf(schedule.nextOn), `Schedule ${id} was not paid`);
      bookAsSent(
        home,
        payer,
        cost,
        await payer.api('GET /v1/transactions/:id', { params: { id: run.transactionId } }),
      );
    }
    schedule.nextOn += everyDays;
    note(home.world, 'scheduled payment');
  }
  hearAll(home);
}

function isDue({ nextOn }: Schedule, timeMs: number): boolean {
  return midnightOf(nextOn) + 8 * HOUR_MS <= timeMs;
}
