import { join } from 'node:path';

/** Real results belong to their publishers, so they are read from outside the project. */
const raceDataDir = process.env.RACE_DATA_DIR;

export const hasRaceData = Boolean(raceDataDir);

export function raceDataPath(...parts: string[]): string {
  if (!raceDataDir) throw new Error('Set RACE_DATA_DIR to a folder with catalog/ and samples/.');
  return join(raceDataDir, ...parts);
}
