import { createHash } from 'node:crypto';

export interface Dice {
  /** From 0 up to, but not including, `limit`. */
  below(limit: number): number;
  pick<Item>(items: Item[]): Item;
  pickWeighted<Name extends string>(weights: Partial<Record<Name, number>>): Name;
}

export function createDice(seed: number): Dice {
  let rollCount = 0;
  const below = (limit: number) =>
    createHash('sha256').update(`${seed}:${rollCount++}`).digest().readUInt32BE() % limit;
  const pick: Dice['pick'] = (items) => items[below(items.length)];
  return {
    below,
    pick,
    pickWeighted: (weights) =>
      pick(Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name))),
  };
}
