import { parsePhone } from '../phone.ts';

export interface FoundNumber {
  kind: 'account' | 'phone';
  /** Ten digits. For a phone, its last ten. */
  digits: string;
  start: number;
  end: number;
}

interface DigitGroup {
  text: string;
  start: number;
  end: number;
}

/** Digits that are not part of a word, an amount, a date or a time. */
const GROUP = /(?<![\d₦#]|\d[,/:])\d+(?!\d|[,/:]\d{1,3}\b|\.\d{1,2}\b|[km]\b)/g;
const WITHIN_A_NUMBER = /^[ ().-]{1,3}$/;
const MOST_GROUPS_IN_A_NUMBER = 10;

/** The account and phone numbers in a lower-case message, however they are spaced. */
export function findNumbers(text: string): FoundNumber[] {
  const runs: DigitGroup[][] = [];
  for (const match of text.matchAll(GROUP)) {
    const group = { text: match[0], start: match.index, end: match.index + match[0].length };
    const previous = runs.at(-1)?.at(-1);
    if (previous && WITHIN_A_NUMBER.test(text.slice(previous.end, group.start))) runs.at(-1)?.push(group);
    else runs.push([group]);
  }
  return runs.flatMap(readRun);
}

/** A run may hold an amount beside the number (`5000 000 001 4579`), so every stretch of it is tried. */
function readRun(run: DigitGroup[]): FoundNumber[] {
  const whole = readGroups(run);
  if (whole.length > 0) return whole;

  const unspaced = run.flatMap((group) => readGroups([group]));
  if (unspaced.length > 0) return unspaced;

  const stretches = run.flatMap((_, from) =>
    run
      .slice(from, from + MOST_GROUPS_IN_A_NUMBER)
      .flatMap((_, extra) => readGroups(run.slice(from, from + extra + 1))),
  );
  const phones = stretches.filter(({ kind }) => kind === 'phone');
  return phones.length > 0 ? phones : stretches;
}

function readGroups(groups: DigitGroup[]): FoundNumber[] {
  const digits = groups.map((group) => group.text).join('');
  const place = { start: groups[0]?.start ?? 0, end: groups.at(-1)?.end ?? 0 };
  if (digits.length === 10) return [{ kind: 'account', digits, ...place }];
  return parsePhone(digits) ? [{ kind: 'phone', digits: digits.slice(-10), ...place }] : [];
}
