import { Refusal } from '@naira/contract';

/** For `executeTakeFirstOrThrow(notFound('plan'))`. Someone else's row gets the same answer as a missing one. */
export function notFound(what: string): () => Refusal {
  return () => new Refusal('not_found', `We can't find that ${what}.`);
}
