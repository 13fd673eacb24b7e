import { createHash } from 'node:crypto';

export interface Random {
  /** Both ends included. */
  between(least: number, most: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
}

/** Each operation has a stream of its own, so that the order of replies cannot shift another's draws. */
export function randomFor(...seed: (string | number)[]): Random {
  let draws = 0;
  const next = (): number =>
    createHash('sha256')
      .update([...seed, draws++].join())
      .digest()
      .readUInt32BE() /
    2 ** 32;
  const between: Random['between'] = (least, most) =>
    least + Math.floor(next() * (most - least + 1));
  return {
    between,
    chance: (probability) => next() < probability,
    pick: (items) => items[between(0, items.length - 1)]!,
  };
}
