import { randomUUID } from 'node:crypto';
import type { BodyOf, PaymentEvent, ResponseOf, StaffRole, Transaction } from '@naira/contract';
import { type Client, createClient } from '@naira/contract/client';
import { type Kobo, SECOND_MS, decimalNaira, naira } from '@naira/rules';
import { signWebhook } from '../platform/http/webhook-signature.ts';

export const TEST_SECRETS = {
  WALLET_SECRET: 'wallet-secret-for-tests-only-0123456789',
  WEBHOOK_SECRET: 'webhook-secret-for-tests-only-0123456789',
  POS_WEBHOOK_SECRET: 'pos-webhook-secret-for-tests-only-0123456789',
  SANDBOX_KEY: 'sandbox-key-for-tests-only-0123456789',
};

export interface TestCustomer extends ResponseOf<'POST /sandbox/customers'> {
  api: Client;
  wrongPin: string;
  /** A new reference and the right PIN. */
  pay(): { reference: string; pin: string };
  balance(): Promise<Kobo>;
  /** ₦3,000 to an account that succeeds at once, unless told otherwise. */
  transfer(changes?: Partial<BodyOf<'POST /v1/transfers'>>): Promise<Transaction>;
  transaction(id: string): Promise<Transaction>;
}

export interface TestStaff extends ResponseOf<'POST /sandbox/staff'> {
  api: Client;
}

/** Drives a sandbox server over HTTP, for server tests, browser tests and benchmarks alike. */
export interface SandboxDriver {
  url: string;
  /** Not signed in. */
  api: Client;
  /** With the sandbox key. */
  sandbox: Client;
  clientFor(accessToken: string): Client;
  customer(wanted?: BodyOf<'POST /sandbox/customers'>): Promise<TestCustomer>;
  staff(role?: StaffRole): Promise<TestStaff>;
  /** Moves the clock and waits for the work that falls due. Answers the new time. */
  advance(byMs: number): Promise<Date>;
  webhook(data: Partial<PaymentEvent['data']>): Promise<unknown>;
  deposit(customer: { accountNumber: string | null }, amountKobo: Kobo): Promise<unknown>;
  /** The texts sent to a phone or email address, newest first. */
  messagesTo(address: string): Promise<string[]>;
}

export function driveSandbox(url: string): SandboxDriver {
  const sandbox = createClient({ baseUrl: url, headers: { 'x-sandbox-key': TEST_SECRETS.SANDBOX_KEY } });
  const clientFor = (accessToken: string): Client =>
    createClient({ baseUrl: url, accessToken: () => accessToken });

  function webhook(data: Partial<PaymentEvent['data']>): Promise<unknown> {
    const defaults = {
      reference: randomUUID(),
      amount: 3000,
      currency: 'NGN',
      status: 'SUCCESSFUL',
    } as const;
    const body = { event: 'transfer.completed', data: { ...defaults, ...data } };
    const headers = { 'x-webhook-signature': signWebhook(TEST_SECRETS.WEBHOOK_SECRET, JSON.stringify(body)) };
    return createClient({ baseUrl: url, headers })('POST /webhooks/payments', { body });
  }

  return {
    url,
    api: createClient({ baseUrl: url }),
    sandbox,
    clientFor,
    webhook,
    async customer(wanted = {}) {
      const made = await sandbox('POST /sandbox/customers', { body: wanted });
      return asTestCustomer(made, clientFor(made.accessToken));
    },
    async staff(role = 'operations') {
      const made = await sandbox('POST /sandbox/staff', { body: { role } });
      return { ...made, api: clientFor(made.accessToken) };
    },
    advance: async (byMs) =>
      new Date((await sandbox('POST /sandbox/clock', { body: { advanceSeconds: byMs / SECOND_MS } })).now),
    deposit: ({ accountNumber }, amountKobo) =>
      webhook({
        account_number: accountNumber,
        amount: decimalNaira(amountKobo),
        sender_name: 'Ngozi Eze',
        sender_bank: 'Zenith Bank',
      }),
    messagesTo: async (to) =>
      (await sandbox('GET /sandbox/outbox', { query: { to } })).items.map(({ text }) => text),
  };
}

export function asTestCustomer(made: ResponseOf<'POST /sandbox/customers'>, api: Client): TestCustomer {
  const pay = (): { reference: string; pin: string } => ({ reference: randomUUID(), pin: made.pin });
  const usualTransfer = { bankCode: '011', accountNumber: '0000014579', amountKobo: naira(3000) };
  return {
    ...made,
    api,
    pay,
    wrongPin: made.pin === '0000' ? '1111' : '0000',
    balance: async () => (await api('GET /v1/wallet')).balanceKobo,
    transfer: (changes) => api('POST /v1/transfers', { body: { ...pay(), ...usualTransfer, ...changes } }),
    transaction: (id) => api('GET /v1/transactions/:id', { params: { id } }),
  };
}
