import { KOBO_PER_NAIRA, MINUTE_MS, groupThousands, inLagos } from '@naira/rules';
import type { Credit } from './credits';

/** An older credit may not be from the customer who is at the counter now. */
const FRESH_MS = MINUTE_MS;

export function isFresh({ createdAt }: Credit, now: Date): boolean {
  return now.getTime() - Date.parse(createdAt) < FRESH_MS;
}

/** Without the sender's name: a cheat could pay ₦100 under the name "Fifty Thousand Naira". */
export function announcement(credit: Credit, now: Date): string {
  const [naira, kobo] = [Math.floor(credit.amountKobo / KOBO_PER_NAIRA), credit.amountKobo % KOBO_PER_NAIRA];
  const amount = [naira > 0 && `${groupThousands(String(naira))} naira`, kobo > 0 && `${kobo} kobo`]
    .filter(Boolean)
    .join(' ');
  if (isFresh(credit, now)) return `Received ${amount}.`;
  const then = inLagos(credit.createdAt);
  const day = then.hasSame(inLagos(now), 'day') ? '' : ` on ${then.toFormat('d LLLL')}`;
  return `Earlier, at ${then.toFormat('h:mm a')}${day}, received ${amount}.`;
}
