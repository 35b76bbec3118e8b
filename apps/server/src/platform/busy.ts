import { Refusal } from '@naira/contract';

/** Only for a request that has written nothing, since the app then forgets the payment. */
export function busy(): Refusal {
  return new Refusal('busy', 'We are too busy to do that right now. Nothing was changed, so try again.');
}
