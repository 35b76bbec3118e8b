import type { BodyOf, Schedule, ScheduleRun } from '@naira/contract';
import { addDays, naira } from '@naira/rules';
import type { TestCustomer } from './sandbox-driver.ts';

export interface TestSchedule extends Schedule {
  read(): Promise<Schedule>;
  /** Oldest first. */
  runs(): Promise<ScheduleRun[]>;
  pause(): Promise<Schedule>;
  renew(changes?: Partial<BodyOf<'PUT /v1/schedules/:id'>>): Promise<Schedule>;
}

/** ₦3,000 every day from tomorrow to an account that succeeds at once, unless told otherwise. */
export async function startTestSchedule(
  customer: TestCustomer,
  changes: Partial<BodyOf<'POST /v1/schedules'>> = {},
): Promise<TestSchedule> {
  const { api, pin } = customer;
  const schedule = await api('POST /v1/schedules', {
    body: {
      ...customer.pay(),
      order: { transfer: { bankCode: '011', accountNumber: '0000014579' } },
      amountKobo: naira(3000),
      frequency: 'daily',
      startOn: addDays((await api('GET /v1/wallet')).today, 1),
      ...changes,
    },
  });
  const { id, amountKobo, frequency, startOn, endOn } = schedule;
  const params = { id };
  return {
    ...schedule,
    read: () => api('GET /v1/schedules/:id', { params }),
    runs: async () => (await api('GET /v1/schedules/:id/runs', { params })).items.toReversed(),
    pause: () => api('POST /v1/schedules/:id/pause', { params }),
    renew: (renewal) =>
      api('PUT /v1/schedules/:id', {
        params,
        body: { pin, amountKobo, frequency, startOn, endOn, ...renewal },
      }),
  };
}
