import { hash } from 'node:crypto';

export interface Random {
  /** Both ends included. */
  between(least: number, most: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item | undefined;
  weighted<Item>(choices: readonly (readonly [weight: number, item: Item])[]): Item;
}

/** The same labels give the same stream, so that concurrent actors never draw from each other's. */
export function randomFor(...labels: unknown[]): Random {
  let block = hash('sha256', labels.join(' '), 'buffer');
  let offset = 0;
  function fraction(): number {
    if (offset === block.length) [block, offset] = [hash('sha256', block, 'buffer'), 0];
    offset += 4;
    return block.readUInt32BE(offset - 4) / 2 ** 32;
  }
  const between = (least: number, most: number): number =>
    least + Math.floor(fraction() * (most - least + 1));

  return {
    between,
    chance: (probability) => fraction() < probability,
    pick: (items) => items[between(0, items.length - 1)],
    weighted(choices) {
      let left = fraction() * choices.reduce((total, [weight]) => total + weight, 0);
      for (const [weight, item] of choices) if ((left -= weight) < 0) return item;
      throw new Error('There is nothing to choose from');
    },
  };
}
