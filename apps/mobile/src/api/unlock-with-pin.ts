import { Refusal, Unreachable } from '@naira/contract/client';
import { SECOND_MS } from '@naira/rules';
import { rememberPin, unlock } from '../state';
import { checkPinOffline } from '../state/offline-pin';
import { api } from './client';

/** On a bad connection, the phone's own check takes over after this long. */
const WAIT_FOR_SERVER_MS = 6 * SECOND_MS;

/** Asks the server, which keeps the one attempt counter. Without it, the phone's own check opens the app to view. */
export async function unlockWithPin(pin: string, isOnline: boolean): Promise<void> {
  if (isOnline && (await isAcceptedByServer(pin))) {
    rememberPin(pin);
    return unlock();
  }
  const verdict = checkPinOffline(pin);
  if (verdict.kind === 'right') return unlock();
  if (verdict.kind === 'unavailable') throw new Refusal('busy', "Can't sign in right now, retry");
  throw new Refusal('wrong_pin', 'Wrong PIN. Go online to unlock.', { attemptsLeft: verdict.attemptsLeft });
}

/** False when no answer came. A refusal is thrown. */
async function isAcceptedByServer(pin: string): Promise<boolean> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), WAIT_FOR_SERVER_MS);
  try {
    await api('POST /v1/pin/check', { body: { pin }, signal: controller.signal });
    return true;
  } catch (error) {
    if (error instanceof Unreachable) return false;
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
