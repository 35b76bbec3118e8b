import { randomInt, randomUUID } from 'node:crypto';
import { NIL, parse, v7 } from 'uuid';

/** Crockford's base 32, which leaves out the letters that are misread: I, L, O and U. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const SEQUENCE_SIZE = 2 ** 31;
let sequence = 0;

/** A UUID that sorts by `now` and then by order of making, so "newest first" is "by id, descending". */
export function newId(now: Date): string {
  sequence = (sequence + 1) % SEQUENCE_SIZE;
  // Node buffers the entropy behind randomUUID, which makes it far cheaper than the library's own source.
  return v7({ msecs: now.getTime(), seq: sequence, random: parse(randomUUID()) });
}

/** Sorts before every id made at or after `moment`, which turns a range of dates into a range of ids. */
export function firstIdAt(moment: Date): string {
  const time = Math.max(0, moment.getTime()).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}${NIL.slice(13)}`;
}

/** An unguessable code for people to read out and type. */
export function randomCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export function randomDigits(length: number): string {
  return Array.from({ length }, () => randomInt(10)).join('');
}
