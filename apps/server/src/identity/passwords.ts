import { hash, verify } from '@node-rs/argon2';

/** Argon2id, at the library's defaults. Normalised, so that two keyboards' spellings of one letter agree. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes as long when there is no hash to match, so that timing does not show who has an account. */
export function passwordMatches(storedHash: string | null | undefined, password: string): Promise<boolean> {
  return storedHash
    ? verify(storedHash, password.normalize('NFKC'))
    : hashPassword(password).then(() => false);
}
