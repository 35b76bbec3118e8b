import { MINUTE_MS, SECOND_MS } from '@naira/rules';
import { createBatcher } from '../../platform/batcher.ts';
import type { ProviderSettings } from '../../platform/provider-settings.ts';
import type { LiveTools } from '../live-tools.ts';
import type { Message, Notifier } from '../notifier.ts';
import { providerHttp } from '../provider-http.ts';
import { at, listAt, textAt } from '../read-json.ts';

const RECEIPT_AFTER_MS = 15 * MINUTE_MS;
const MOST_RECEIPTS_A_CALL = 1000;
const MOST_TICKETS_KEPT = 50_000;
const DEAD = 'DeviceNotRegistered';

/** Tickets are kept in memory only: a dead token that a restart forgets is found by the next push to it. */
export function expoPush(
  settings: ProviderSettings['expoPush'],
  { clock, log }: LiveTools,
): Required<Notifier> {
  const headers = settings.accessToken ? { authorization: `Bearer ${settings.accessToken}` } : undefined;
  const http = providerHttp({ name: 'Expo', url: settings.url, headers, timeoutMs: 5 * SECOND_MS });
  const tickets: { id: string; token: string; dueMs: number }[] = [];
  const deadTokens: string[] = [];

  async function sendBatch(messages: Message[]): Promise<(Error | undefined)[]> {
    const reply = await http.post('/push/send', messages.map(asPush));
    const answers = listAt(reply.body, 'data');
    if (answers?.length !== messages.length) throw reply.unusable();
    return messages.map(({ to: token }, index) => {
      const [id, fault] = [textAt(answers[index], 'id'), textAt(answers[index], 'details', 'error')];
      if (fault === DEAD) deadTokens.push(token);
      else if (!id || fault) return new Error(`Expo refused the push (${fault ?? 'no reason given'})`);
      else if (tickets.length < MOST_TICKETS_KEPT)
        tickets.push({ id, token, dueMs: clock.now().getTime() + RECEIPT_AFTER_MS });
      return undefined;
    });
  }

  const batcher = createBatcher({
    maxSize: 100,
    // A failure is each message's result, since a batch that throws is tried again one by one.
    run: (messages: Message[]) => sendBatch(messages).catch((error: Error) => messages.map(() => error)),
  });

  async function readReceipts(due: typeof tickets): Promise<void> {
    const reply = await http.post('/push/getReceipts', { ids: due.map(({ id }) => id) });
    if (!at(reply.body, 'data')) throw reply.unusable();
    for (const { id, token } of due) {
      const fault = textAt(reply.body, 'data', id, 'details', 'error');
      if (fault === DEAD) deadTokens.push(token);
      else if (fault) log.error({ fault }, 'A push was not delivered');
    }
  }

  return {
    async send(message) {
      const failure = await batcher.submit(message);
      if (failure) throw failure;
    },
    async takeDeadPushTokens() {
      const nowMs = clock.now().getTime();
      const due = tickets.splice(0, tickets.findLastIndex(({ dueMs }) => dueMs <= nowMs) + 1);
      while (due.length > 0) await readReceipts(due.splice(0, MOST_RECEIPTS_A_CALL));
      return deadTokens.splice(0);
    },
  };
}

function asPush({ to, title, text, link }: Message): object {
  return { to, title, body: text, data: { link }, sound: 'default', priority: 'high', channelId: 'alerts' };
}
