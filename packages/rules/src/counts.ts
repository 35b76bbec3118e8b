import { groupThousands } from './format-money.ts';

export function formatCount(count: number): string {
  return groupThousands(String(count));
}

/** `1 row`, `2,500 rows` */
export function countOf(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}
