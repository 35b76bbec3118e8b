import type { BodyOf, Deletion, Transaction } from '@naira/contract';
import type { TestCustomer, TestStaff } from './sandbox-driver.ts';

export function askToDelete({ api, pin }: TestCustomer): Promise<unknown> {
  return api('POST /v1/deletion-request', { body: { pin } });
}

export async function payOutAndClose(
  customer: TestCustomer,
  accountNumber: string,
  changes?: Partial<BodyOf<'POST /v1/deletion-request/payout'>>,
): Promise<Transaction> {
  const details = { account: { bankCode: '011', accountNumber }, balanceKobo: await customer.balance() };
  return customer.api('POST /v1/deletion-request/payout', {
    body: { ...customer.pay(), ...details, ...changes },
  });
}

export async function waitingDeletion(staff: TestStaff, customer: { id: string }): Promise<Deletion> {
  const { items } = await staff.api('GET /ops/v1/deletions');
  const deletion = items.find(({ userId }) => userId === customer.id);
  if (!deletion) throw new Error('No request of theirs is waiting');
  return deletion;
}

export function decideDeletion(staff: TestStaff, id: string, approve = true): Promise<unknown> {
  return staff.api('POST /ops/v1/deletions/:id/decision', {
    params: { id },
    body: { approve, note: 'As asked.' },
  });
}
