import type { SecretName } from './secure-storage';

/** A browser has no keychain, so what could give the PIN away lasts only as long as the tab. */
function storageFor(name: SecretName): Storage {
  return name === 'pin-check' ? sessionStorage : localStorage;
}

export function readSecret(name: SecretName): string | undefined {
  return storageFor(name).getItem(`naira.${name}`) ?? undefined;
}

export function writeSecret(name: SecretName, value: string): void {
  storageFor(name).setItem(`naira.${name}`, value);
}

export function eraseSecret(name: SecretName): void {
  storageFor(name).removeItem(`naira.${name}`);
}
