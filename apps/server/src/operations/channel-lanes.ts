import { SECOND_MS } from '@naira/rules';
import pLimit from 'p-limit';
import { type Context, oncePerContext } from '../platform/context.ts';
import type { Message } from '../providers/notifier.ts';

const SENDS_AT_ONCE = 40;
/** With a provider's own timeout, this stays within a notice's lease, so no other node sends it meanwhile. */
const LONGEST_QUEUING_MS = 20 * SECOND_MS;

const lanesOf = oncePerContext(() => ({
  sms: pLimit(SENDS_AT_ONCE),
  email: pLimit(SENDS_AT_ONCE),
  push: pLimit(SENDS_AT_ONCE),
}));

/** Each channel queues apart, so that a slow gateway holds up no other. False if its turn came too late to try. */
export function sendInTurn(context: Context, message: Message): Promise<boolean> {
  const deadline = performance.now() + LONGEST_QUEUING_MS;
  return lanesOf(context)[message.channel](async () => {
    if (performance.now() > deadline) return false;
    await context.providers.notifier.send(message);
    return true;
  });
}
