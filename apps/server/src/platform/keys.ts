import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import { HOUR_MS } from '@naira/rules';

/** Everything stored under a key is tagged with its scheme and the key's version, so keys can be rotated. */
export interface Keys {
  /** The current key's version, then those of the earlier keys. */
  versions: string[];
  signingKey: Uint8Array;
  /** The key of a signature's version, and the real time until which it is believed. */
  verifier(version: string | undefined): { key: Uint8Array; untilMs: number };
  /** A keyed hash, for a secret that is only ever compared. Put its purpose and any salt into `text`. */
  digest(text: string): string;
  /** The digest under every known key, for finding a row that an earlier key may have written. */
  allDigests(text: string): string[];
  matches(text: string, digest: string): boolean;
  seal(text: string): string;
  open(sealed: string): string;
  sealBytes(bytes: Buffer): Buffer;
  openBytes(sealed: Buffer): Buffer;
}

interface KeySet {
  version: string;
  signing: Buffer;
  hashing: Buffer;
  sealing: Buffer;
}

const SEAL_SCHEME = 'gcm';
const VERSION_LENGTH = 8;
const LABEL_BYTES = SEAL_SCHEME.length + VERSION_LENGTH;
const NONCE_BYTES = 12;
const AUTH_TAG_BYTES = 16;
/** Long enough to restart every node. After it, a replaced key can no longer sign anyone in. */
const SIGNING_GRACE_MS = HOUR_MS;

export function deriveKeys(
  [currentSecret, ...earlierSecrets]: [string, ...string[]],
  replacedAt = new Map<string, Date | null>(),
): Keys {
  const current = deriveKeySet(currentSecret);
  const sets = [current, ...earlierSecrets.map(deriveKeySet)];

  function setFor(version: string | undefined): KeySet {
    const set = sets.find((candidate) => candidate.version === version);
    if (!set)
      throw new Error(`Key version ${version} is in neither WALLET_SECRET nor WALLET_PREVIOUS_SECRETS`);
    return set;
  }

  function sealBytes(bytes: Buffer): Buffer {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', current.sealing, nonce);
    const label = Buffer.from(SEAL_SCHEME + current.version);
    return Buffer.concat([label, nonce, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
  }

  function openBytes(sealed: Buffer): Buffer {
    const { sealing } = setFor(sealed.toString('utf8', SEAL_SCHEME.length, LABEL_BYTES));
    const bodyStart = LABEL_BYTES + NONCE_BYTES;
    const decipher = createDecipheriv('aes-256-gcm', sealing, sealed.subarray(LABEL_BYTES, bodyStart));
    decipher.setAuthTag(sealed.subarray(-AUTH_TAG_BYTES));
    return Buffer.concat([decipher.update(sealed.subarray(bodyStart, -AUTH_TAG_BYTES)), decipher.final()]);
  }

  return {
    versions: sets.map((set) => set.version),
    signingKey: current.signing,
    verifier(version) {
      const set = setFor(version);
      return {
        key: set.signing,
        untilMs: (replacedAt.get(set.version)?.getTime() ?? Infinity) + SIGNING_GRACE_MS,
      };
    },
    digest: (text) => digestUnder(current, text),
    allDigests: (text) => sets.map((set) => digestUnder(set, text)),
    matches: (text, digest) =>
      timingSafeEqual(Buffer.from(digestUnder(setFor(digest.split('.')[1]), text)), Buffer.from(digest)),
    seal: (text) => sealBytes(Buffer.from(text)).toString('base64'),
    open: (sealed) => openBytes(Buffer.from(sealed, 'base64')).toString(),
    sealBytes,
    openBytes,
  };
}

/** Compares in constant time, whatever the two lengths. */
export function isSameSecret(given: unknown, expected: string): boolean {
  if (typeof given !== 'string') return false;
  return timingSafeEqual(hash('sha256', given, 'buffer'), hash('sha256', expected, 'buffer'));
}

function deriveKeySet(secret: string): KeySet {
  const derive = (purpose: string): Buffer =>
    Buffer.from(hkdfSync('sha256', secret, 'naira-wallet', purpose, 32));
  return {
    version: derive('version').toString('hex').slice(0, VERSION_LENGTH),
    signing: derive('signing'),
    hashing: derive('hashing'),
    sealing: derive('sealing'),
  };
}

function digestUnder(set: KeySet, text: string): string {
  return `hmac.${set.version}.${createHmac('sha256', set.hashing).update(text).digest('base64url')}`;
}
