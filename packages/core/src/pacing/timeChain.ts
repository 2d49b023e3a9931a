import { fastestPossibleMin } from './speedLimit';

/** A runner's time at a place on the course. */
export interface Sighting {
  km: number;
  elapsedMin: number;
}

export type OrderFault = 'out_of_order' | 'too_fast';

export function faultBetween(earlier: Sighting, later: Sighting): OrderFault | null {
  const tookMin = later.elapsedMin - earlier.elapsedMin;
  if (tookMin < 0) return 'out_of_order';
  return tookMin < fastestPossibleMin(later.km - earlier.km) ? 'too_fast' : null;
}

interface Chain<Item> {
  last: Item;
  rest: Chain<Item> | null;
  length: number;
  oddness: number;
}

function better<Item>(best: Chain<Item> | null, other: Chain<Item>): Chain<Item> {
  if (!best || other.length > best.length) return other;
  return other.length === best.length && other.oddness < best.oddness ? other : best;
}

/**
 * The most sightings that can all be true, and of equally many the least odd. Checking each
 * against the one before would let a single late time push out every good one after it.
 */
export function longestPossibleChain<Item extends Sighting>(
  sightings: Item[],
  oddnessOf: (sighting: Item) => number,
): Item[] {
  const chains: Chain<Item>[] = [];
  for (const last of sightings) {
    const rest = chains
      .filter((chain) => faultBetween(chain.last, last) === null)
      .reduce<Chain<Item> | null>(better, null);
    const oddness = (rest?.oddness ?? 0) + oddnessOf(last);
    chains.push({ last, rest, length: (rest?.length ?? 0) + 1, oddness });
  }

  const kept: Item[] = [];
  for (let link = chains.reduce<Chain<Item> | null>(better, null); link; link = link.rest) {
    kept.unshift(link.last);
  }
  return kept;
}
