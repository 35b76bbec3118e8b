import { plainText } from './typed-text.ts';

const NIGERIAN_MOBILE = /^(?:(?:\+|00)?234)?0?((?:70|8[01]|9[01])\d{8})$/;

/** Reads a Nigerian mobile number however it is spaced or prefixed, as `+234…`. */
export function parsePhone(text: string): string | undefined {
  const compact = plainText(text)
    .replace(/^tel:/i, '')
    .replace(/[ ().-]/g, '');
  const national = NIGERIAN_MOBILE.exec(compact)?.[1];
  return national && `+234${national}`;
}

/** `+2348031234567` as `0803 123 4567`. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+234(\d{3})(\d{3})(\d{4})$/, '0$1 $2 $3');
}

/** `+2348031234567` as `08031234567`. Any other text is left as it is. */
export function nationalPhone(phone: string): string {
  return phone.replace(/^\+234/, '0');
}
