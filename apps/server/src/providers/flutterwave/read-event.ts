import { at, textAt } from '../read-json.ts';
import { depositReference } from './deposits.ts';

/** All that is taken from a webhook: what to ask Flutterwave about. Some deliveries have no `data` around their fields. */
export function readFlutterwaveEvent(event: unknown): { payment?: string; deposit?: string } {
  const data = at(event, 'data') ?? event;
  const name = textAt(event, 'event') ?? textAt(event, 'event.type') ?? '';
  if (/^transfer/i.test(name)) return { payment: textAt(data, 'reference') };
  return /^(charge|bank_transfer)/i.test(name) ? { deposit: depositReference(data) } : {};
}
