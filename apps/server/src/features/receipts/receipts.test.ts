import { HOUR_MS, MINUTE_MS, formatCode, naira } from '@naira/rules';
import { expect, test } from 'vitest';
import { askToDelete, decideDeletion, waitingDeletion } from '../../testing/deletions.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

const server = useTestServer({ env: { PUBLIC_URL: 'https://wallet.example' } });

const check = ({ verificationCode }) =>
  server.api('GET /v1/receipts/:verificationCode', { params: { verificationCode } });
const pageAt = async (path: string) => (await fetch(server.url + path)).text();
const pageOf = ({ verificationCode }) => pageAt(`/r/${verificationCode}`);
const payer = () => server.customer({ balanceKobo: naira(10_000), firstName: 'Ọ̀ṣunlọla', lastName: 'Eze' });

test('anyone sees the status, amount, time and masked parties, and nothing more', async () => {
  const sent = await (await payer()).transfer({ narration: 'Two crates of eggs' });
  expect(await check(sent)).toEqual({
    verificationCode: sent.verificationCode,
    type: 'transfer',
    status: 'successful',
    amountKobo: 300_000,
    refundedKobo: 0,
    createdAt: sent.createdAt,
    from: { name: 'Ọ̀ṣ••• E•••', bankName: 'Sandbox Bank', numberEnding: expect.stringMatching(/^\d{4}$/) },
    to: { name: 'IB••• MU••• DA•••', bankName: sent.counterparty.bankName, numberEnding: '4579' },
  });
  const page = await pageOf(sent);
  expect(page).toContain('Payment successful');
  expect(page).toContain('play money');
  expect(page).not.toMatch(/eggs|IBRAHIM|0000014579|6,990|<script/i);
  expect(page.length).toBeLessThan(5000);
});

test('a token stays secret', async () => {
  const ada = await payer();
  const meter = { billerCode: 'ikeja-electric', productCode: 'prepaid', customerId: '45000000000' };
  const bill = await ada.api('POST /v1/bills', { body: { ...ada.pay(), ...meter, amountKobo: naira(2000) } });
  const shown = JSON.stringify(await check(bill)) + (await pageOf(bill));
  expect(shown).toContain('Ikeja Electric');
  for (const secret of [bill.token, meter.customerId, bill.counterparty.customerName, ada.phone])
    expect(shown).not.toContain(secret);
});

test('the status is the one now: pending, then reversed', async () => {
  const ada = await payer();
  const sent = await ada.transfer({ accountNumber: '1000000002' });
  expect(await pageOf(sent)).toContain('Do not hand over goods yet');
  await server.advance(2 * HOUR_MS);
  expect((await check(sent)).status).toBe('reversed');
  expect(await pageOf(sent)).toMatch(/Payment reversed.*2 hours ago/s);
  expect(await pageOf(await ada.transfer({ accountNumber: '1000000001' }))).toContain('Payment failed');
});

test('saving into a plan named after a shop does not pass for paying it', async () => {
  const ada = await payer();
  const { id } = await ada.api('POST /v1/vault/plans', {
    body: {
      name: 'Mama Put',
      purpose: 'other',
      kind: 'target',
      targetKobo: naira(9000),
      endDate: '2028-01-01',
    },
  });
  const saved = await ada.api('POST /v1/vault/plans/:id/top-ups', {
    params: { id },
    body: { ...ada.pay(), amountKobo: naira(5000) },
  });
  const page = await pageOf(saved);
  expect(page).toContain('Not a payment to anyone');
  expect(page).not.toMatch(/Mama|Ma•|successful/);
});

test('a code is read as people type it', async () => {
  const sent = await (await payer()).transfer();
  await server.context.db
    .updateTable('transactions')
    .set({ verificationCode: 'K01M2XH19P40' })
    .where('id', '=', sent.id)
    .execute();
  for (const typed of [formatCode('K01M2XH19P40'), 'kolm 2xhi 9p4o', ' K0IM–2XHL–9P4O\u200b']) {
    expect((await check({ verificationCode: typed })).createdAt).toBe(sent.createdAt);
    expect(await pageAt(`/r?fbclid=x&code=${encodeURIComponent(typed)}`)).toContain('K01M-2XH1-9P40');
  }
  for (const path of ['/r', '/r/', '/r?code=+']) expect(await pageAt(path)).toContain('<h1>Check a receipt');
});

test('an unknown code is not ours, and what people wrote stays text', async () => {
  expect((await refusalOf(check({ verificationCode: 'AAAABBBBCCCC' }))).code).toBe('not_found');
  const response = await fetch(`${server.url}/r?code=${encodeURIComponent('"><b>x')}`);
  expect(response.status).toBe(404);
  expect(await response.text()).toMatch(/This receipt is not ours.*value="&quot;&gt;&lt;b&gt;x"/s);

  const ada = await server.customer();
  await server.webhook({ account_number: ada.accountNumber, sender_name: '<b>', sender_bank: '<b>Bank</b>' });
  const page = await pageOf((await ada.api('GET /v1/transactions')).items[0]);
  expect(page).toContain('&lt;b&gt;Bank');
  expect(page).not.toContain('<b>');
});

test('no answer is cached or indexed', async () => {
  const { verificationCode } = await (await payer()).transfer();
  for (const path of ['/r', '/r/NONE', `/r/${verificationCode}`, `/v1/receipts/${verificationCode}`]) {
    const { headers } = await fetch(server.url + path);
    expect([headers.get('cache-control'), headers.get('x-robots-tag')]).toEqual([
      'no-store',
      'noindex, nofollow',
    ]);
  }
});

test("a deleted customer is on nobody's receipt", async () => {
  const gone = await server.customer({ balanceKobo: naira(1010), firstName: 'Zainab', lastName: 'Quadri' });
  const shop = await server.customer();
  const sent = await gone.transfer({
    bankCode: 'WALLET',
    accountNumber: shop.accountNumber!,
    amountKobo: naira(1000),
  });
  const [received] = (await shop.api('GET /v1/transactions')).items;
  expect((await check(received)).from.name).toBe('Za••• Qu•••');

  const staff = await server.staff();
  await askToDelete(gone);
  await decideDeletion(staff, (await waitingDeletion(staff, gone)).id);
  for (const receipt of [sent, received]) {
    expect(await check(receipt)).toMatchObject({
      status: 'successful',
      from: { name: 'A former customer', bankName: null, numberEnding: null },
    });
  }
});

test('an address gets 300 checks in five minutes, right or wrong', async () => {
  const { verificationCode } = await (await payer()).transfer();
  const statusOf = async (url: string, remoteAddress = '192.0.2.1') =>
    (await server.server.inject({ url, remoteAddress })).statusCode;
  const guesses = await Promise.all(Array.from({ length: 300 }, (_, index) => statusOf(`/r/GUESS${index}`)));
  expect(new Set(guesses)).toEqual(new Set([404]));
  expect(await statusOf(`/r/${verificationCode}`)).toBe(429);
  expect(await statusOf(`/v1/receipts/${verificationCode}`)).toBe(429);
  expect(await statusOf(`/r/${verificationCode}`, '192.0.2.2')).toBe(200);
  await server.advance(5 * MINUTE_MS);
  expect(await statusOf(`/r/${verificationCode}`)).toBe(200);
});

test('the emailed receipt carries the link, and the SMS stays short', async () => {
  const ada = await payer();
  const { verificationCode } = await ada.transfer();
  const [email] = await server.messagesTo((await ada.api('GET /v1/me')).email);
  expect(email).toContain(`https://wallet.example/r/${verificationCode}`);
  expect((await server.messagesTo(ada.phone))[0]).not.toContain(verificationCode);
});
