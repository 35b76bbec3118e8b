import { MINUTE_MS, later } from '@naira/rules';
import { expect, test } from 'vitest';
import { HTML_PAGE, THROTTLED } from '../testing/fakes/fake-http.ts';
import { useLiveAdapters } from '../testing/fakes/live-adapters.ts';

const live = useLiveAdapters();
const send = (channel, to, text = 'Hello', title = 'Title') =>
  live.notifier.send({ channel, to, title, text });

test('an SMS goes by the DND route, in ASCII', async () => {
  await send('sms', '+2348031234567', 'Credit: ₦3,000.00 from Ọláolúwa Ɗan’asabe – 2\u00a0× “rent”…');
  expect(live.fakes.termii.callsTo('POST /api/sms/send').at(-1).fields).toMatchObject({
    to: '2348031234567',
    channel: 'dnd',
    sms: `Credit: NGN 3,000.00 from Olaoluwa Dan'asabe - 2 x "rent"...`,
  });
});

test.each([[HTML_PAGE], [THROTTLED], [[200, { message: 'Could not send 123456' }]]])(
  'an SMS answered %j was not sent',
  async (answer) => {
    live.fakes.termii.refuseNext('POST /api/sms/send', answer);
    await expect(send('sms', '+2348031234567', '123456')).rejects.toThrow(
      /^Termii gave an unusable HTTP \d+ reply \(POST \/api\/sms\/send\)$/,
    );
  },
);

test('an email has one recipient whatever its title holds, and a refusal names no address', async () => {
  await send('email', 'ada@example.com', 'Paid', 'Hello\r\nBcc: eve@example.com');
  const [mail] = live.fakes.mail.mails;
  expect(mail.to).toEqual(['ada@example.com']);
  expect(mail.source).not.toMatch(/^Bcc/m);
  await expect(send('email', 'full@example.com')).rejects.toThrow(
    'The mail server did not take the message (EENVELOPE 550)',
  );
});

test('pushes go a hundred at a time, and dead tokens come from tickets and receipts', async () => {
  const tokens = ['gone', 'uninstalled', ...Array.from({ length: 248 }, (_, index) => `phone ${index}`)];
  await Promise.all(tokens.map((token) => send('push', token)));
  expect(live.fakes.expo.pushes).toHaveLength(249);
  expect(live.fakes.expo.callsTo('POST /push/send').length).toBeLessThan(6);
  expect(await live.notifier.takeDeadPushTokens()).toEqual(['gone']);
  live.now = later(live.now, 15 * MINUTE_MS);
  expect(await live.notifier.takeDeadPushTokens()).toEqual(['uninstalled']);

  live.fakes.expo.refuseNext('POST /push/send', THROTTLED);
  await expect(send('push', 'phone')).rejects.toThrow('HTTP 429');
});
