import { foldText, plainText } from './typed-text.ts';

export const LONGEST_NAME = 60;
const NAME = /^['’]?\p{L}[\p{L}\p{M}'’ʼ‘. -]*$/u;

/** A person's name as typed, tone marks and all; undefined if it holds digits or symbols. */
export function parseName(text: string): string | undefined {
  const name = plainText(text);
  return name.length <= LONGEST_NAME && NAME.test(name) ? name : undefined;
}

export function fullName(person: { firstName: string; lastName: string }): string {
  return `${person.firstName} ${person.lastName}`;
}

/**
 * Compares without case, marks or order. Either may have a middle name that the other lacks,
 * but one shared word is never enough.
 */
export function namesMatch(first: string, second: string): boolean {
  const [one, other] = [nameWords(first), nameWords(second)];
  const shared = [...one].filter((word) => other.has(word)).length;
  return shared >= 2 && shared === Math.min(one.size, other.size);
}

/** Stricter than `namesMatch`: the same words and numbers, in any case or order. */
export function isSameName(first: string, second: string): boolean {
  const words = (name: string): string => (foldText(name).match(/[\p{L}\d]+/gu) ?? []).sort().join(' ');
  return words(first) === words(second);
}

function nameWords(name: string): Set<string> {
  return new Set(foldText(name).match(/\p{L}+/gu));
}
