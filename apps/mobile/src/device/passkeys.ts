import type { NewPasskey, PasskeyCreation, PasskeyProof, PasskeyRequest } from '@naira/contract';
import { Refusal } from '@naira/contract/client';
import { create, get, isSupported } from 'react-native-passkeys';

/** The library's own types lean on a package that it does not install. */
type Answer<Parts> = { id: string; response: Omit<Parts, 'id'> } | null;

export function hasPasskeys(): boolean {
  return isSupported();
}

/** Undefined if the customer closed the system's prompt. */
export async function makePasskey(options: PasskeyCreation): Promise<NewPasskey | undefined> {
  const made: Answer<NewPasskey> = await create(options).catch(unlessCancelled);
  if (!made) return undefined;
  const { clientDataJSON, attestationObject } = made.response;
  return { id: made.id, clientDataJSON, attestationObject };
}

export async function provePasskey(options: PasskeyRequest): Promise<PasskeyProof | undefined> {
  const proof: Answer<PasskeyProof> = await get(options).catch(unlessCancelled);
  if (!proof) return undefined;
  const { clientDataJSON, authenticatorData, signature } = proof.response;
  return { id: proof.id, clientDataJSON, authenticatorData, signature };
}

/** Browsers say `NotAllowedError`; iOS and Android say "cancelled" in the message. */
function unlessCancelled(error: Error): null {
  if (error.name === 'NotAllowedError' || /cancel/i.test(error.message)) return null;
  const message =
    error.name === 'InvalidStateError'
      ? 'This device already holds a passkey for your account.'
      : "A passkey didn't work on this device. Use a password instead.";
  throw new Refusal('wrong_credentials', message);
}
