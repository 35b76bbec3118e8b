const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

/** Removes what keyboards and chat apps add unseen: direction marks, odd spaces, wide digits, long dashes. */
export function plainText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(DASHES, '-')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

/** The digits of a number typed with spaces, dots or dashes; undefined if anything else is in it. */
export function parseDigits(text: string): string | undefined {
  const digits = plainText(text).replace(/[\s.-]/g, '');
  return /^\d+$/.test(digits) ? digits : undefined;
}

/** False for NUL, other control characters and half an emoji, none of which a database or SMS can carry. */
export function isStorableText(text: string): boolean {
  return !/[^\P{Cc}\t\n\r]|\p{Cs}/u.test(text);
}

const HOOKED_LETTERS: Record<string, string> = { ɓ: 'b', ɗ: 'd', ƙ: 'k', ƴ: 'y' };

/** Lower case without tone marks, dots, hooks or apostrophes: for comparing and searching, never for showing. */
export function foldText(text: string): string {
  return plainText(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{M}'’ʼ‘`]/gu, '')
    .replace(/[ɓɗƙƴ]/g, (letter) => HOOKED_LETTERS[letter] ?? letter);
}
