import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import {
  bytesToHex,
  bytesToUtf8,
  hexToBytes,
  managedNonce,
  randomBytes,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';
import { type Folder, eraseFiles, readFile, writeFile } from '../device/files';
import { eraseSecret, readSecret, writeSecret } from '../device/secure-storage';

const KEY_BYTES = 32;
const cipherFor = managedNonce(xchacha20poly1305);

function storageKey(): Uint8Array {
  const stored = readSecret('storage-key');
  if (stored) return hexToBytes(stored);
  const key = randomBytes(KEY_BYTES);
  writeSecret('storage-key', bytesToHex(key));
  return key;
}

/** Undefined for a file that is missing, half written, or was restored onto a phone without its key. */
export function readEncrypted(folder: Folder, name: string): unknown {
  const sealed = readFile(folder, name);
  if (!sealed) return undefined;
  try {
    return JSON.parse(bytesToUtf8(cipherFor(storageKey()).decrypt(hexToBytes(sealed))));
  } catch {
    return undefined;
  }
}

export function writeEncrypted(folder: Folder, name: string, value: unknown): void {
  writeFile(folder, name, bytesToHex(cipherFor(storageKey()).encrypt(utf8ToBytes(JSON.stringify(value)))));
}

export function eraseEncrypted(): void {
  eraseSecret('storage-key');
  eraseFiles();
}
