import { randomBytes, randomInt } from 'node:crypto';
import { Id } from '@naira/contract';
import { type Day, addDays, startOfDay } from '@naira/rules';
import { Check } from 'typebox/value';
import { NIL, v7 } from 'uuid';

/** Crockford's base 32, which leaves out the letters that are misread: I, L, O and U. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const SEQUENCE_SIZE = 2 ** 31;
const UUID_BYTES = 16;
const POOL_BYTES = 16 * 1024;
let sequence = 0;
let pool = Buffer.alloc(0);
let poolOffset = 0;

/** Asking the system for a few bytes costs as much as asking for thousands, and a payment asks three times. */
function pooledRandomBytes(length: number): Buffer {
  if (poolOffset + length > pool.length) [pool, poolOffset] = [randomBytes(POOL_BYTES), 0];
  return pool.subarray(poolOffset, (poolOffset += length));
}

/** A UUID that sorts by `now` and then by order of making, so "newest first" is "by id, descending". */
export function newId(now: Date): string {
  sequence = (sequence + 1) % SEQUENCE_SIZE;
  return v7({ msecs: now.getTime(), seq: sequence, random: pooledRandomBytes(UUID_BYTES) });
}

/** Sorts before every id made at or after `moment`, which turns a range of dates into a range of ids. */
export function firstIdAt(moment: Date): string {
  const time = Math.max(0, moment.getTime()).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}${NIL.slice(13)}`;
}

export function firstIdOn(day: Day): string {
  return firstIdAt(startOfDay(day));
}

export function firstIdAfter(day: Day): string {
  return firstIdOn(addDays(day, 1));
}

/** Whether text may be compared with a `uuid` column, which would fail the query on anything else. */
export function isId(text: string): boolean {
  return Check(Id, text);
}

/** An unguessable code for people to read out and type. */
export function randomCode(length: number): string {
  return pooledRandomBytes(length).reduce(
    (code, byte) => code + CODE_ALPHABET.charAt(byte % CODE_ALPHABET.length),
    '',
  );
}

export function randomDigits(length: number): string {
  return Array.from({ length }, () => randomInt(10)).join('');
}
