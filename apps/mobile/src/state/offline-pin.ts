import { PIN_ATTEMPTS } from '@naira/rules';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { eraseSecret, readSecret, writeSecret } from '../device/secure-storage';

interface PinCheck {
  salt: string;
  digest: string;
  attemptsLeft: number;
}

export type OfflineVerdict =
  { kind: 'right' } | { kind: 'wrong'; attemptsLeft: number } | { kind: 'unavailable' };

// No hash is slow enough for 10,000 guesses: the keychain and the attempt limit are the protection.
function digestOf(pin: string, salt: string): string {
  return bytesToHex(hmac(sha256, utf8ToBytes(salt), utf8ToBytes(pin)));
}

/** Call with a PIN that the server has just accepted or set, so that it unlocks the app offline too. */
export function rememberPin(pin: string): void {
  const salt = bytesToHex(randomBytes(16));
  const check: PinCheck = { salt, digest: digestOf(pin, salt), attemptsLeft: PIN_ATTEMPTS };
  writeSecret('pin-check', JSON.stringify(check));
}

export function forgetPin(): void {
  eraseSecret('pin-check');
}

/** The last wrong attempt erases the check, so only the server can unlock after it. */
export function checkPinOffline(pin: string): OfflineVerdict {
  const stored = readSecret('pin-check');
  if (!stored) return { kind: 'unavailable' };
  const check = JSON.parse(stored) as PinCheck;
  if (digestOf(pin, check.salt) === check.digest) {
    rememberPin(pin);
    return { kind: 'right' };
  }
  const attemptsLeft = check.attemptsLeft - 1;
  if (attemptsLeft === 0) forgetPin();
  else writeSecret('pin-check', JSON.stringify({ ...check, attemptsLeft }));
  return { kind: 'wrong', attemptsLeft };
}
