import type { BodyOf, Transaction, VaultPlan } from '@naira/contract';
import { addDays, kobo, naira } from '@naira/rules';
import type { TestCustomer } from './sandbox-driver.ts';

export interface TestPlan extends VaultPlan {
  read(): Promise<VaultPlan>;
  topUp(amountKobo: number): Promise<Transaction>;
  withdraw(amountKobo: number): Promise<Transaction>;
}

/** An empty target plan that ends in `days`, unless told otherwise. */
export async function startTestPlan(
  saver: TestCustomer,
  days: number,
  changes: Partial<BodyOf<'POST /v1/vault/plans'>> = {},
): Promise<TestPlan> {
  const { api } = saver;
  const endDate = addDays((await api('GET /v1/wallet')).today, days);
  const plan = await api('POST /v1/vault/plans', {
    body: {
      name: 'Shop rent',
      purpose: 'rent',
      kind: 'target',
      targetKobo: naira(200_000),
      endDate,
      ...changes,
    },
  });
  const params = { id: plan.id };
  const paying = (
    amountKobo: number,
  ): { params: typeof params; body: BodyOf<'POST /v1/vault/plans/:id/top-ups'> } => ({
    params,
    body: { ...saver.pay(), amountKobo: kobo(amountKobo) },
  });
  return {
    ...plan,
    read: () => api('GET /v1/vault/plans/:id', { params }),
    topUp: (amountKobo) => api('POST /v1/vault/plans/:id/top-ups', paying(amountKobo)),
    withdraw: (amountKobo) => api('POST /v1/vault/plans/:id/withdrawals', paying(amountKobo)),
  };
}
