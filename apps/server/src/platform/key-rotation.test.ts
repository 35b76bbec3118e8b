import { naira } from '@naira/rules';
import { sql } from 'kysely';
import { TOTP } from 'otpauth';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { askToDelete, decideDeletion, waitingDeletion } from '../testing/deletions.ts';
import { photoForm } from '../testing/photos.ts';
import { TEST_SECRETS } from '../testing/sandbox-driver.ts';
import { secondApproval } from '../testing/second-approval.ts';
import { PASSWORD, answerTo, newDevice, newPhone, signIn, signUp } from '../testing/sign-up.ts';
import { type TestDatabase, createTestDatabase } from '../testing/test-database.ts';
import { type TestServer, refusalOf, startTestServer } from '../testing/test-server.ts';

const FIRST = TEST_SECRETS.WALLET_SECRET;
const SECOND = 'the second secret';
const THIRD = 'the third secret';

let database: TestDatabase;
let nodes: TestServer[];

async function nodeWith(current: string, ...earlier: string[]) {
  const node = await startTestServer(database, {
    env: { WALLET_SECRET: current, WALLET_PREVIOUS_SECRETS: earlier.join() },
  });
  nodes.push(node);
  return node;
}

beforeEach(async () => {
  [database, nodes] = [await createTestDatabase(), []];
});
afterEach(async () => {
  await Promise.all(nodes.map((node) => node.stop()));
  await database.close();
});

test("a customer's PIN, token, file, identity check and code all outlast a rotation", async () => {
  const before = await nodeWith(FIRST);
  const ada = await before.customer({ balanceKobo: naira(10_000) });
  const bill = { billerCode: 'ikeja-electric', productCode: 'prepaid', customerId: '45000000000' };
  const bought = await ada.api('POST /v1/bills', {
    body: { ...ada.pay(), ...bill, amountKobo: naira(2_000) },
  });
  const photo = await ada.api('POST /v1/uploads', { query: { purpose: 'selfie' }, form: await photoForm() });
  const waiting = await signUp(before);
  await waiting.verify({ idNumber: '22233340002' });
  const applicant = { phone: newPhone(), firstName: 'Ife', lastName: 'Ojo', email: 'ife@example.com' };
  const challenge = await before.api('POST /v1/auth/sign-up', { body: applicant });

  const after = await nodeWith(SECOND, FIRST);
  const api = after.clientFor(ada.accessToken);
  expect((await api('GET /v1/transactions/:id', { params: { id: bought.id } })).token).toBe(bought.token);
  expect((await api('GET /v1/uploads/:id', { params: photo })).type).toBe('image/jpeg');
  const buy = (pin: string) =>
    api('POST /v1/bills', { body: { ...ada.pay(), ...bill, amountKobo: naira(1_000), pin } });
  expect((await refusalOf(buy(ada.wrongPin))).code).toBe('wrong_pin');
  expect((await buy(ada.pin)).status).toBe('successful');

  expect(await after.messagesTo(applicant.phone)).toEqual([expect.stringContaining(challenge.sandboxCode!)]);
  const body = { ...answerTo(challenge), device: newDevice(), password: PASSWORD };
  expect((await after.api('POST /v1/auth/sign-up/finish', { body })).user.firstName).toBe('Ife');

  expect(await approveReviews(after)).toMatchObject([{ birthDate: '1994-03-25' }]);
  expect((await (await signIn(after, waiting.user.phone))('GET /v1/me')).kycStatus).toBe('verified');
});

async function approveReviews(node: TestServer) {
  const { api } = await node.staff();
  const { items } = await api('GET /ops/v1/kyc');
  for (const { id } of items)
    await api('POST /ops/v1/kyc/:id/decision', { params: { id }, body: { approve: true, note: 'Checked' } });
  return items;
}

test('an identity still verifies only one account, even one that was under review', async () => {
  const before = await nodeWith(FIRST);
  await (await signUp(before)).verify({ idNumber: '22233347777' });
  await (await signUp(before)).verify({ idNumber: '22233340002' });

  const after = await nodeWith(SECOND, FIRST);
  const other = await signUp(after);
  expect((await refusalOf(other.verify({ idNumber: '22233347777' }))).code).toBe('conflict');
  await other.verify({ idNumber: '22233340002' });
  expect((await refusalOf(approveReviews(after))).message).toContain('already verifies another');
});

test("staff's setup codes and authenticators, and sealed records, outlast two rotations", async () => {
  const first = await nodeWith(FIRST);
  const admins = [await first.staff('admin'), await first.staff('admin')];
  const leaver = await first.customer();
  await askToDelete(leaver);
  const { id } = await waitingDeletion(admins[0], leaver);
  await decideDeletion(admins[0], id);
  const [email, password] = ['chika@example.com', 'correct horse battery'];
  const hire = { name: 'Chika Obi', email, role: 'admin', reason: 'New starter' } as const;
  await secondApproval(admins[1], await admins[0].api('POST /ops/v1/staff', { body: hire }));

  const second = await nodeWith(SECOND, FIRST);
  let setupCode = '';
  for (const { accessToken } of admins) {
    const { items } = await second.clientFor(accessToken)('GET /ops/v1/staff');
    setupCode += items.find((member) => member.email === email)!.setupHalf!.code;
  }
  await second.api('POST /ops/v1/auth/set-up', { body: { email, setupCode, password } });
  const body = { email, password, enrol: true };
  const totp = new TOTP({
    secret: (await second.api('POST /ops/v1/auth/sign-in', { body })).enrolment!.secret,
  });

  const third = await nodeWith(THIRD, SECOND, FIRST);
  const { accessToken } = await third.api('POST /ops/v1/auth/sign-in', {
    body: { ...body, code: totp.generate() },
  });
  const record = await third.clientFor(accessToken!)('POST /ops/v1/deletions/:id/sealed-record', {
    params: { id },
    body: { note: 'Court order' },
  });
  expect(JSON.parse(await record.text())).toMatchObject({ phone: leaver.phone });
});

test('midway through a rolling rotation, nodes agree on sign-ins and on attempts', async () => {
  const [notYet, rotated] = [await nodeWith(FIRST, SECOND), await nodeWith(SECOND, FIRST)];
  const { refreshToken, user } = await signUp(notYet);
  const renewed = await rotated.api('POST /v1/auth/refresh', { body: { refreshToken } });
  const repeated = await notYet.api('POST /v1/auth/refresh', { body: { refreshToken } });
  expect(repeated.refreshToken).toBe(renewed.refreshToken);
  expect((await notYet.clientFor(renewed.accessToken)('GET /v1/me')).id).toBe(user.id);

  for (const node of [notYet, notYet, notYet, rotated, rotated])
    await refusalOf(signIn(node, user.phone, 'a guess'));
  expect((await refusalOf(signIn(rotated, user.phone))).code).toBe('rate_limited');
});

test('an hour after it is replaced, a key signs nobody in, and refresh tokens carry on', async () => {
  const { accessToken, refreshToken, user } = await signUp(await nodeWith(FIRST));
  await nodeWith(SECOND, FIRST);
  await sql`update key_versions set replaced_at = replaced_at - interval '1 hour'`.execute(database.db);

  const later = await nodeWith(SECOND, FIRST);
  expect((await refusalOf(later.clientFor(accessToken)('GET /v1/me'))).code).toBe('unauthenticated');
  const renewed = await later.api('POST /v1/auth/refresh', { body: { refreshToken } });
  expect((await later.clientFor(renewed.accessToken)('GET /v1/me')).id).toBe(user.id);
});

test('a node that lacks any key ever used does not start, and a running one stops being ready', async () => {
  const leftBehind = await nodeWith(FIRST);
  await expect(nodeWith('a mistyped secret')).rejects.toThrow(leftBehind.context.keys.versions[0]);
  expect((await fetch(`${leftBehind.url}/ready`)).status).toBe(200);

  const { context } = await nodeWith(SECOND, FIRST);
  await expect(nodeWith(THIRD, FIRST)).rejects.toThrow(context.keys.versions[0]);
  await expect(nodeWith(THIRD, SECOND)).rejects.toThrow('WALLET_PREVIOUS_SECRETS');
  const answer = await fetch(`${leftBehind.url}/ready`);
  expect([answer.status, await answer.json()]).toEqual([503, { status: 'key_missing' }]);
});
