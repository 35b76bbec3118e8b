import { MINUTE_MS, naira } from '@naira/rules';
import { expect, test } from 'vitest';
import { decideDeletion, waitingDeletion } from '../../testing/deletions.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();
const newCustomer = () => server.customer({ balanceKobo: naira(100_000) });
const shown = async ({ api }) => (await api('GET /v1/payees')).items.map((one) => one.nickname ?? one.number);
const save = ({ api }, { id }, nickname) => api('PUT /v1/payees/:id', { params: { id }, body: { nickname } });
const buy = (customer, billerCode, customerId, productCode?) =>
  customer.api('POST /v1/bills', {
    body: { ...customer.pay(), billerCode, productCode, customerId, amountKobo: naira(1000) },
  });

test('whoever was paid shows once, saved ones first, and a removed one returns when paid again', async () => {
  const customer = await newCustomer();
  const first = await customer.transfer();
  await customer.transfer({ accountNumber: '000 001 4579' });
  await customer.transfer({ accountNumber: '1000000001' });
  await buy(customer, 'ikeja-electric', '45000000000', 'prepaid');
  await buy(customer, 'mtn-airtime', '0803 123 4567');
  expect(await shown(customer)).toEqual(['+2348031234567', '45000000000', '0000014579']);

  await save(customer, first, 'Landlord');
  await save(customer, first, ' Oga\nLandlord ');
  expect(await shown(customer)).toEqual(['Oga Landlord', '+2348031234567', '45000000000']);
  expect(await refusalOf(save(await server.customer(), first, 'Mine'))).toMatchObject({ code: 'not_found' });

  await customer.api('DELETE /v1/payees/:id', { params: { id: first.id } });
  expect(await shown(customer)).toEqual(['+2348031234567', '45000000000']);
  await customer.transfer();
  expect((await shown(customer))[0]).toBe('0000014579');
});

test('a customer who is erased leaves the lists of those who paid them', async () => {
  const [customer, leaver, staff] = [await newCustomer(), await server.customer(), await server.staff()];
  await save(customer, await customer.transfer({ bankCode: 'WALLET', accountNumber: leaver.phone }), 'Ada');
  const sent = { bankCode: 'WALLET', accountNumber: customer.phone, amountKobo: naira(2990) };
  await leaver.transfer(sent);
  await leaver.api('POST /v1/deletion-request', { body: { pin: leaver.pin } });
  await decideDeletion(staff, (await waitingDeletion(staff, leaver)).id);
  expect(await shown(customer)).toEqual([]);
});

test('payments that went or may yet go count as just paid for ten minutes', async () => {
  const customer = await newCustomer();
  const justPaid = async () => (await customer.api('GET /v1/payees/just-paid')).items;
  for (const accountNumber of ['0000014579', '1000000001', '1000000004'])
    await customer.transfer({ accountNumber });
  await server.advance(9 * MINUTE_MS);
  expect(await justPaid()).toMatchObject([
    { number: '1000000004', isPending: true },
    { number: '0000014579', isPending: false, amountKobo: naira(3000) },
  ]);
  await server.advance(MINUTE_MS);
  expect(await justPaid()).toEqual([]);
});
