import { formatPhone, naira } from '@naira/rules';
import { beforeAll, describe, expect, test } from 'vitest';
import type { TestStaff } from '../../testing/sandbox-driver.ts';
import { secondApproval } from '../../testing/second-approval.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();
const body = { reason: 'Reported by phone' };
let staff: TestStaff;

beforeAll(async () => {
  staff = await server.staff();
});

describe('search', () => {
  const search = (q: string) => staff.api('GET /ops/v1/search', { query: { q } });

  test('finds a customer however the name, phone, email or account is typed', async () => {
    const { id, phone, accountNumber, api } = await server.customer({
      firstName: 'Ọláolúwa Ɗanjuma',
      lastName: "O'Neil-Adéwálé",
    });
    const { email } = await api('GET /v1/me');
    const spaced = accountNumber!.replace(/^(...)(...)/, '$1 $2-');
    const names = ['olaoluwa', 'ADEWALE  ọlá', 'o’neil danj', 'Adéwálé'.normalize('NFD')];
    for (const q of [
      ...names,
      phone,
      formatPhone(phone),
      `\u202a${phone.slice(1)}\u202c`,
      spaced,
      email.toUpperCase(),
      id,
    ]) {
      expect((await search(q)).customers, q).toMatchObject([{ id }]);
    }
    for (const q of ['olaoluwa okafor', "' | !(:*", '%', '\\'])
      expect((await search(q)).customers, q).toEqual([]);
  });

  test('says when a name has more matches than it shows, and finds the one among them', async () => {
    const namesake = (lastName: string) => server.customer({ firstName: 'Chi Chidi Chika', lastName });
    await Promise.all(Array.from({ length: 30 }, () => namesake('Obi')));
    const { id } = await namesake('Uzor');
    const common = await search('chidi');
    expect([common.customers.length, common.hasMoreCustomers]).toEqual([30, true]);
    expect((await search('chi')).hasMoreCustomers).toBe(true);
    expect((await search('obi chidi')).hasMoreCustomers).toBe(false);
    expect((await search('chidi chika u')).customers).toMatchObject([{ id }]);
  });

  test('finds a payment by any of its references', async () => {
    const { id, reference, providerReference, verificationCode } = await (
      await server.customer({ balanceKobo: naira(5000) })
    ).transfer();
    const readOut = verificationCode.toLowerCase().replace(/..../g, '$& ').replaceAll('0', 'o');
    for (const q of [id, `Ref ${reference.toUpperCase()}`, providerReference!, readOut]) {
      expect((await search(q)).transactions, q).toMatchObject([{ id }]);
    }
  });
});

test('a freeze stops payments but not deposits, and support cannot lift it', async () => {
  const [customer, support] = [await server.customer(), await server.staff('support')];
  const params = { id: customer.id };
  await support.api('POST /ops/v1/customers/:id/freeze', { params, body });
  await server.deposit(customer, naira(5000));
  expect((await refusalOf(customer.transfer())).code).toBe('account_frozen');
  expect((await refusalOf(support.api('POST /ops/v1/customers/:id/unfreeze', { params, body }))).code).toBe(
    'forbidden',
  );

  await staff.api('POST /ops/v1/customers/:id/unfreeze', { params, body });
  expect((await customer.transfer()).status).toBe('successful');
  expect(
    (await staff.api('GET /ops/v1/staff-log', { query: { customerId: customer.id } })).items,
  ).toMatchObject([
    { action: 'Unfroze the account', staff: { id: staff.id }, ...body },
    { action: 'Froze the account', staff: { id: support.id } },
  ]);
});

test('an adjustment waits for a second person, and never goes below zero', async () => {
  const [customer, approver] = [await server.customer(), await server.staff()];
  const adjust = (direction: 'in' | 'out', amount: number) =>
    staff.api('POST /ops/v1/customers/:id/adjustments', {
      params: { id: customer.id },
      body: { ...body, direction, amountKobo: naira(amount), narration: 'Correction' },
    });
  const credit = await adjust('in', 4000);
  expect(await customer.balance()).toBe(0);
  await secondApproval(approver, credit);
  expect((await refusalOf(adjust('out', 4001))).code).toBe('insufficient_funds');

  const debit = await adjust('out', 4000);
  await customer.transfer();
  expect((await refusalOf(secondApproval(approver, debit))).code).toBe('insufficient_funds');
  expect(await customer.balance()).toBe(naira(990));
});

test('no staff view of a purchase holds its token', async () => {
  const customer = await server.customer({ balanceKobo: naira(5000) });
  const order = {
    billerCode: 'ikeja-electric',
    productCode: 'prepaid',
    customerId: '45000000000',
    amountKobo: naira(2000),
  };
  const { id, token } = await customer.api('POST /v1/bills', { body: { ...customer.pay(), ...order } });
  const params = { id: customer.id };
  const views = JSON.stringify([
    await staff.api('GET /ops/v1/transactions/:id', { params: { id } }),
    await staff.api('GET /ops/v1/customers/:id/transactions', { params }),
    await staff.api('GET /ops/v1/customers/:id/notices', { params }),
  ]);
  expect(views).toContain('45000000000');
  expect(views.replace(/[ -]/g, '')).not.toContain(token);
});
