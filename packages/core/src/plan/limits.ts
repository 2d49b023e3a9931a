import { MIN_SEGMENT_MIN } from '../pacing/arrivals';

export const PLAN_LIMITS = {
  nameLength: 80,
  noteLength: 500,
  stations: 100,
  shortestSegmentMin: MIN_SEGMENT_MIN,
  /** 99:59, the most that four digits on a number pad can say. */
  finishMin: 5999,
  stopMin: 720,
  driveMin: 720,
  /** Any later, and Go Live takes the start for a delayed gun rather than a wave. */
  waveDelayMin: 120,
} as const;
