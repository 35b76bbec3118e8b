import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, addDays, naira } from '@naira/rules';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { decideDeletion, payOutAndClose, waitingDeletion } from '../../testing/deletions.ts';
import { photoForm } from '../../testing/photos.ts';
import { type TestCustomer, asTestCustomer } from '../../testing/sandbox-driver.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();

const PROFILE = {
  firstName: 'Efosa',
  lastName: 'Igbinedion',
  phone: '+2348095550123',
  email: 'efo.igb@example.org',
};
const IDENTITY = { idType: 'bvn', idNumber: '22233344455', birthDate: '1990-04-17' } as const;
/** Goes into every field that takes free text. */
const WORDS = 'Quixotic';
const TRACES = [...Object.values(PROFILE), '8095550123', IDENTITY.idNumber, IDENTITY.birthDate, WORDS];

let efosa: TestCustomer;
let deletionId: string;
let selfieId: string;

/** Reads the catalogue, so that a table added later is searched too. */
async function tablesHolding(texts: string[]) {
  const { db } = server.context;
  const { rows: tables } = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = current_schema() order by 1`.execute(db);
  const patterns = texts.map((text) => `%${text}%`);
  const found = [];
  for (const { name } of tables) {
    const { rows } = await sql`
      select 1 from ${sql.id(name)} whole where whole::text ilike any(${patterns}::text[]) limit 1`.execute(
      db,
    );
    if (rows.length > 0) found.push(name);
  }
  return found;
}

async function join(): Promise<TestCustomer> {
  const { challengeId, sandboxCode = '' } = await server.api('POST /v1/auth/sign-up', { body: PROFILE });
  const device = { key: randomUUID(), name: `${WORDS} phone` };
  const { user, ...tokens } = await server.api('POST /v1/auth/sign-up/finish', {
    body: { challengeId, code: sandboxCode, device, password: 'a long enough password' },
  });
  const api = server.clientFor(tokens.accessToken);
  selfieId = (await api('POST /v1/uploads', { query: { purpose: 'selfie' }, form: await photoForm() })).id;
  await api('POST /v1/kyc', { body: { ...IDENTITY, selfieId } });
  await api('POST /v1/pin', { body: { pin: '7391' } });
  const { accountNumber } = await api('GET /v1/wallet');
  return asTestCustomer({ ...tokens, id: user.id, phone: user.phone, accountNumber, pin: '7391' }, api);
}

async function liveALittle(customer: TestCustomer) {
  const { api, id, phone } = customer;
  const [friend, agent] = [
    await server.customer({ balanceKobo: naira(5000) }),
    await server.staff('support'),
  ];
  await server.deposit(customer, naira(20_000));
  await friend.transfer({ bankCode: 'WALLET', accountNumber: phone });
  await customer.transfer({ bankCode: 'WALLET', accountNumber: friend.phone });
  await api('POST /v1/bills', {
    body: { ...customer.pay(), billerCode: 'mtn-airtime', customerId: phone, amountKobo: naira(100) },
  });
  const endDate = addDays((await api('GET /v1/wallet')).today, 30);
  await api('POST /v1/vault/plans', {
    body: { name: WORDS, purpose: 'rent', kind: 'target', targetKobo: naira(5000), endDate },
  });

  await api('POST /v1/pos/terminals', {
    body: { serial: 'PAX9203311', terminalId: '2058AB12', label: WORDS },
  });

  const photo = await api('POST /v1/uploads', { query: { purpose: 'chat_photo' }, form: await photoForm() });
  await api('POST /v1/chat/messages', { body: { clientId: randomUUID(), text: WORDS, photoId: photo.id } });
  await agent.api('POST /ops/v1/chats/:id/messages', {
    params: { id },
    body: { clientId: randomUUID(), text: 'Efosa rang', isNote: true },
  });
  const borrower = await server.customer({ balanceKobo: naira(50_000), ageDays: 60 });
  const loan = await borrower.api('POST /v1/loans', {
    body: {
      ...borrower.pay(),
      amountKobo: naira(5000),
      tenorMonths: 1,
      reason: 'Stock',
      guarantorPhones: [phone],
    },
  });
  const [request] = (await api('GET /v1/guarantor-requests')).items;
  await api('POST /v1/guarantor-requests/:id/response', {
    params: { id: request!.id },
    body: { pin: customer.pin, accept: true },
  });
  await (
    await server.staff()
  ).api('POST /ops/v1/loans/:id/decision', {
    params: { id: loan.id },
    body: { approve: false, note: 'Too early.' },
  });
  await server.api('POST /v1/auth/password-reset', { body: { phone } });
}

beforeAll(async () => {
  efosa = await join();
  await liveALittle(efosa);
  // It stays pending long enough for a case to be opened about it.
  const { providerReference, amountKobo } = await payOutAndClose(efosa, '1000000004');
  for (let checks = 0; checks < 3; checks++) await server.advance(HOUR_MS / 4);
  await server.webhook({ reference: providerReference!, amount: amountKobo / 100 });
  expect(await tablesHolding(TRACES)).toEqual(
    expect.arrayContaining(['chat_messages', 'devices', 'outbox', 'users', 'wallets']),
  );

  const staff = await server.staff();
  deletionId = (await waitingDeletion(staff, efosa)).id;
  await decideDeletion(staff, deletionId);
}, 60_000);

test("no trace of a deleted customer's profile is left, but in the ledger of those who dealt with them", async () => {
  expect(await tablesHolding(TRACES)).toEqual(['transactions']);
  const theirs = await server.context.db
    .selectFrom('transactions')
    .selectAll()
    .where('userId', '=', efosa.id)
    .execute();
  expect(JSON.stringify(theirs)).not.toMatch(/efosa|8095550123/i);
  const files = await server.context.db
    .selectFrom('files')
    .select('purpose')
    .where('userId', '=', efosa.id)
    .execute();
  expect(files).toEqual([{ purpose: 'selfie' }]);
  expect(
    await refusalOf(server.api('POST /v1/auth/refresh', { body: { refreshToken: efosa.refreshToken } })),
  ).toMatchObject({ code: 'unauthenticated' });
});

test('only an administrator can open the sealed record, and the reason is logged', async () => {
  const [operations, admin] = [await server.staff(), await server.staff('admin')];
  const request = { params: { id: deletionId }, body: { note: 'Court order 12' } };
  expect(
    await refusalOf(operations.api('GET /ops/v1/selfies/:id', { params: { id: selfieId } })),
  ).toMatchObject({ code: 'not_found' });
  expect(await refusalOf(operations.api('POST /ops/v1/deletions/:id/sealed-record', request))).toMatchObject({
    code: 'forbidden',
  });

  const record: unknown = JSON.parse(
    await (await admin.api('POST /ops/v1/deletions/:id/sealed-record', request)).text(),
  );
  expect(record).toMatchObject({
    ...PROFILE,
    identityChecks: [{ birthDate: IDENTITY.birthDate }],
    files: [{ purpose: 'selfie' }],
  });
  expect(JSON.stringify(record)).toContain('1000000004');
  expect(await tablesHolding(['Court order 12'])).toEqual(['staff_log']);
});

test('the sealed record lasts five years, and then it is destroyed', async () => {
  const admin = await server.staff('admin');
  const params = { id: deletionId };
  await server.advance(1825 * DAY_MS);
  expect((await admin.api('GET /ops/v1/deletions/:id', { params })).sealedUntil).toMatch(/^2032-01-06/);

  await server.advance(2 * DAY_MS);
  const opening = admin.api('POST /ops/v1/deletions/:id/sealed-record', {
    params,
    body: { note: 'Too late' },
  });
  expect(await refusalOf(opening)).toMatchObject({ code: 'not_found' });
  expect(await tablesHolding([selfieId])).toEqual([]);
});

test('a deleted customer can rejoin with the same phone and BVN, as somebody new', async () => {
  const again = await join();
  expect(await again.api('GET /v1/me')).toMatchObject({ kycStatus: 'verified', frozenBy: null });
  expect(again.accountNumber).not.toBe(efosa.accountNumber);
  expect((await again.api('GET /v1/transactions')).items).toEqual([]);
  expect((await again.api('GET /v1/chat/messages')).items).toEqual([]);
});
