import { plainText } from './typed-text.ts';

/** One of our codes as people copy it out: in any case or grouping, and with O, I or L for the digits they resemble. */
export function parseTypedCode(text: string): string {
  return plainText(text).toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
}

/** `K7QM-2XHD-9P4T` */
export function formatCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
