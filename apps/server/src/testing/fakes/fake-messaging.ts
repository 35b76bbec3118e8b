import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { type FakeHttp, type Fields, serveFake } from './fake-http.ts';

export const TERMII_KEY = 'termii-key-for-tests';
const SMTP_PASSWORD = 'p@ss/word';

export interface FakeTermii extends FakeHttp {
  /** Newest first. */
  textsTo(phone: string): string[];
}

export async function fakeTermii(): Promise<FakeTermii> {
  const sent: Fields[] = [];
  const http = await serveFake(
    {
      'POST /api/sms/send': ({ fields }) => {
        if (!/^234\d{10}$/.test(String(fields.to))) return [400, { message: 'Invalid phone number' }];
        sent.unshift(fields);
        return [200, '{"code":"ok","message_id":3017544054459812345678901234}'];
      },
    },
    ({ fields }) => (fields.api_key === TERMII_KEY ? undefined : [401, { message: 'Unauthorized' }]),
  );
  return {
    ...http,
    textsTo: (phone) => sent.filter(({ to }) => to === phone.slice(1)).map(({ sms }) => String(sms)),
  };
}

export interface FakeExpo extends FakeHttp {
  pushes: Fields[];
}

/** A token that holds "gone" is refused in its ticket, and one that holds "uninstalled" in its receipt. */
export async function fakeExpo(): Promise<FakeExpo> {
  const pushes: Fields[] = [];
  const dead = { status: 'error', message: 'Not registered', details: { error: 'DeviceNotRegistered' } };
  const ticket = (push: Fields): Fields =>
    String(push.to).includes('gone') ? dead : { status: 'ok', id: String(pushes.push(push) - 1) };
  const receipt = (id: string): Fields =>
    String(pushes[Number(id)]?.to).includes('uninstalled') ? dead : { status: 'ok' };
  const http = await serveFake(
    {
      'POST /push/send': ({ fields }) => {
        const messages = Object.values(fields) as Fields[];
        if (messages.length > 100) return [400, { errors: [{ code: 'PUSH_TOO_MANY_NOTIFICATIONS' }] }];
        return [200, { data: messages.map(ticket) }];
      },
      'POST /push/getReceipts': ({ fields }) => [
        200,
        { data: Object.fromEntries((fields.ids as string[]).map((id) => [id, receipt(id)])) },
      ],
    },
    () => undefined,
  );
  return { ...http, pushes };
}

export interface FakeMail extends Pick<FakeHttp, 'url' | 'close'> {
  mails: { to: string[]; source: string }[];
}

/** It refuses any address that starts with "full". */
export async function fakeMail(): Promise<FakeMail> {
  const mails: FakeMail['mails'] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === SMTP_PASSWORD ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('full') ? new Error(`${address} is full`) : null),
    onData: (stream, { envelope }, done) =>
      void text(stream).then((source) => {
        mails.push({ to: envelope.rcptTo.map(({ address }) => address), source });
        done();
      }),
  });
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    mails,
    url: `smtp://wallet:${encodeURIComponent(SMTP_PASSWORD)}@127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
