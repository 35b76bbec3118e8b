import { MINUTE_MS, naira } from '@naira/rules';
import { expect, test } from 'vitest';
import { scriptPayments } from '../../testing/scripted-payments.ts';
import { useTestServer } from '../../testing/test-server.ts';

const script = scriptPayments();
const server = useTestServer({ adaptProviders: script.adaptProviders });
const newCustomer = () => server.customer({ balanceKobo: naira(100_000) });

async function failing() {
  await server.advance(MINUTE_MS);
  return (await (await server.customer()).api('GET /v1/outages')).items;
}

async function fail(bankCode, accountNumber, customer?) {
  script.sends.push({ status: 'failed', message: 'Bank unavailable' });
  await (customer ?? (await newCustomer())).transfer({ bankCode, accountNumber });
}

test("one customer's failures, one bad account and the sandbox's test values raise nothing", async () => {
  const customer = await newCustomer();
  for (const account of ['0000014579', '0000000220', '8031234567']) {
    await fail('011', account, customer);
    await fail('044', '0000014579');
  }
  for (const accountNumber of ['1000000001', '1000000002', '1000000004', '1000000004', '1000000001'])
    await (await newCustomer()).transfer({ bankCode: '057', accountNumber });
  await server.advance(5 * MINUTE_MS);
  expect(await failing()).toEqual([]);
});

test('failures for three customers raise a warning, until successes outnumber them or they grow old', async () => {
  for (const account of ['0000014579', '0000000220', '8031234567'])
    for (const bankCode of ['058', '033']) await fail(bankCode, account);
  expect((await failing()).map(({ code }) => code).sort()).toEqual(['033', '058']);
  for (let count = 0; count < 4; count++) await (await newCustomer()).transfer({ bankCode: '033' });
  expect(await failing()).toMatchObject([{ kind: 'bank', code: '058' }]);
  await server.advance(30 * MINUTE_MS);
  expect(await failing()).toEqual([]);
});
