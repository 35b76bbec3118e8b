import * as SecureStore from 'expo-secure-store';

export type SecretName = 'tokens' | 'storage-key' | 'pin-check' | 'device-key';

const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readSecret(name: SecretName): string | undefined {
  return SecureStore.getItem(name, THIS_DEVICE_ONLY) || undefined;
}

export function writeSecret(name: SecretName, value: string): void {
  SecureStore.setItem(name, value, THIS_DEVICE_ONLY);
}

/** Overwrites, because deleting is asynchronous and could land after the next write. */
export function eraseSecret(name: SecretName): void {
  writeSecret(name, '');
}
