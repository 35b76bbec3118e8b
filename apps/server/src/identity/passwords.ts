import { hash } from '@node-rs/argon2';

/** Argon2id, at the library's defaults. Normalised, so that two keyboards' spellings of one letter agree. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}
