import type { Leg, RaceProgress } from './progress';

const SHOWN_COUNT = 3;

export interface Swing extends Leg {
  toName: string;
}

/** The legs on which the most time was won, and lost, against the plan. Largest first. */
export function biggestSwings({ rows }: RaceProgress): { won: Swing[]; lost: Swing[] } {
  const swings = rows
    .flatMap(({ leg, station }) => (leg ? { ...leg, toName: station.name } : []))
    .sort((a, b) => Math.abs(b.deltaMin) - Math.abs(a.deltaMin));
  return {
    won: swings.filter(({ deltaMin }) => deltaMin < 0).slice(0, SHOWN_COUNT),
    lost: swings.filter(({ deltaMin }) => deltaMin > 0).slice(0, SHOWN_COUNT),
  };
}
