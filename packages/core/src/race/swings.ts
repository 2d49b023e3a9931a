import { formatDuration } from '../time/format';
import type { Leg, RaceProgress } from './progress';

const SHOWN_COUNT = 3;

interface Swing extends Leg {
  toName: string;
}

/** The legs on which the most time was won against the plan, then those on which most was lost. */
export function biggestSwings({ rows }: RaceProgress): Swing[] {
  const swings = rows
    .flatMap(({ leg, station }) => (leg ? { ...leg, toName: station.name } : []))
    .sort((a, b) => Math.abs(b.deltaMin) - Math.abs(a.deltaMin));
  return [
    ...swings.filter(({ deltaMin }) => deltaMin < 0).slice(0, SHOWN_COUNT),
    ...swings.filter(({ deltaMin }) => deltaMin > 0).slice(0, SHOWN_COUNT),
  ];
}

/** One leg's delta: `won 12 min`, `lost 1 h 5 min`, `as planned`. */
export function formatSwing(deltaMin: number): string {
  if (deltaMin === 0) return 'as planned';
  return `${deltaMin < 0 ? 'won' : 'lost'} ${formatDuration(deltaMin)}`;
}
