import type { Client } from '@naira/contract/client';
import { afterAll, beforeAll, expect } from 'vitest';
import { addMember } from '../../identity/staff/members.ts';
import { startStaffSession } from '../../identity/staff/staff-sessions.ts';
import { auditBooks } from '../../ledger/audit.ts';
import { randomDigits } from '../../platform/ids.ts';
import { transact } from '../../platform/work.ts';
import { LIVE_SETTINGS } from '../live-settings.ts';
import { photoForm } from '../photos.ts';
import { type TestCustomer, asTestCustomer } from '../sandbox-driver.ts';
import { PASSWORD, newDevice, newPhone } from '../sign-up.ts';
import { createTestDatabase } from '../test-database.ts';
import { type TestServer, type TestServerOptions, startTestServer } from '../test-server.ts';
import { type Fakes, startFakes } from './fakes.ts';

const PIN = '2580';

export interface LiveServer {
  server: TestServer;
  fakes: Fakes;
  operations: Client;
  approver: Client;
  /** Moves the clock and waits for the work that falls due. */
  advance(byMs: number): Promise<void>;
  /** Signs up through the public routes, with the code that the fake SMS gateway was given. */
  customer(depositNaira?: number): Promise<TestCustomer>;
  /** Posts as a provider would, and answers the status. */
  post(path: string, event: unknown, headers?: Record<string, string>): Promise<number>;
  fromFlutterwave(event: string, data: unknown): Promise<number>;
}

/** A server in live mode whose providers are the fakes. The books must audit when it ends. */
export function useLiveServer(options?: TestServerOptions): LiveServer {
  const live = { advance, customer, post, fromFlutterwave } as LiveServer;
  let skippedMs = 0;

  async function advance(byMs: number): Promise<void> {
    skippedMs += byMs;
    await live.server.context.dueWork.drain();
  }

  async function post(path: string, event: unknown, headers = {}): Promise<number> {
    const response = await fetch(live.server.url + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(event),
    });
    await response.text();
    return response.status;
  }

  function fromFlutterwave(event: string, data: unknown): Promise<number> {
    return post(
      '/webhooks/flutterwave',
      { event, data },
      { 'verif-hash': live.fakes.env.FLUTTERWAVE_WEBHOOK_HASH },
    );
  }

  async function customer(depositNaira?: number): Promise<TestCustomer> {
    const { server, fakes } = live;
    const phone = newPhone();
    const { challengeId } = await server.api('POST /v1/auth/sign-up', {
      body: { phone, firstName: 'Ọláolúwa', lastName: 'Bello', email: 'ola@example.com' },
    });
    await advance(0);
    const code = /\d{6}/.exec(fakes.termii.textsTo(phone).join())?.[0] ?? '';
    const { accessToken, refreshToken, user } = await server.api('POST /v1/auth/sign-up/finish', {
      body: { challengeId, code, device: newDevice(), password: PASSWORD },
    });
    const api = server.clientFor(accessToken);
    const { id: selfieId } = await api('POST /v1/uploads', {
      query: { purpose: 'selfie' },
      form: await photoForm(),
    });
    await api('POST /v1/kyc', {
      body: { idType: 'bvn', idNumber: `${randomDigits(7)}7777`, birthDate: '1994-03-25', selfieId },
    });
    await api('POST /v1/pin', { body: { pin: PIN } });
    const { accountNumber } = await api('GET /v1/wallet');
    if (depositNaira)
      await fromFlutterwave('charge.completed', fakes.flutterwave.receive(accountNumber, depositNaira));
    return asTestCustomer({ id: user.id, phone, accountNumber, pin: PIN, accessToken, refreshToken }, api);
  }

  beforeAll(async () => {
    live.fakes = await startFakes(() => live.server.context.clock.now());
    const env = { ...LIVE_SETTINGS, ...live.fakes.env, ...options?.env };
    live.server = await startTestServer(await createTestDatabase(), {
      ...options,
      env,
      skippedMs: () => skippedMs,
    });
    const hire = async (name: string, email: string): Promise<Client> =>
      live.server.clientFor(
        await transact(live.server.context, async (work) =>
          startStaffSession(work, await addMember(work, { name, email, role: 'operations' })),
        ),
      );
    live.operations = await hire('Bisi Ade', 'bisi@example.com');
    live.approver = await hire('Musa Bello', 'musa@example.com');
  });
  afterAll(async () => {
    const { server, fakes } = live;
    await server.stop();
    const problems = await auditBooks(server.context.db, server.context.features);
    await Promise.all([server.database.close(), fakes.close()]);
    expect(problems).toEqual([]);
  });
  return live;
}
