import { Refusal, Unreachable } from '@naira/contract/client';

/** For a sign-in request's `catch`. */
export function explainOutage(error: unknown): never {
  throw error instanceof Unreachable ? new Refusal('busy', "Can't sign in right now, retry") : error;
}
