import type { Station } from '@pace/core/catalog/types';
import { v5 as uuidV5 } from 'uuid';

/** Ids come from names, so every server and the bundled catalog agree on them. Never change this. */
const NAMESPACE = '7c0f5b0e-3d52-4a8e-9a44-6f1d2c9b7e31';

/** A station this near to one that vanished is taken to be the same one, renamed. */
const SAME_PLACE_KM = 0.3;

type NamedPlace = Pick<Station, 'name' | 'cum_km'>;
export type KnownStation = NamedPlace & Pick<Station, 'id'>;

export function raceId(raceName: string): string {
  return uuidV5(`race/${raceName}`, NAMESPACE);
}

export function courseId(slug: string): string {
  return uuidV5(`course/${slug}`, NAMESPACE);
}

/** A course's finishers share a prefix, which keeps them together and in order in the indexes. */
export function finisherId(ofCourseId: string, row: number): string {
  return ofCourseId.slice(0, -8) + row.toString(16).padStart(8, '0');
}

function gapKm(a: NamedPlace, b: NamedPlace): number {
  return Math.abs(a.cum_km - b.cum_km);
}

/** Pairs by name first and then by place, the nearest first, so each "Twin Lakes" finds its own. */
function matchKnown(stations: NamedPlace[], known: KnownStation[]): Map<NamedPlace, string> {
  const pairs = stations
    .flatMap((station) => known.map((old) => ({ station, old, gapKm: gapKm(station, old) })))
    .sort((a, b) => a.gapKm - b.gapKm);
  const matches = new Map<NamedPlace, string>();
  const unmatched = new Set(known);
  for (const { station, old } of [
    ...pairs.filter((pair) => pair.station.name === pair.old.name),
    ...pairs.filter((pair) => pair.gapKm <= SAME_PLACE_KM),
  ]) {
    if (!matches.has(station) && unmatched.delete(old)) matches.set(station, old.id);
  }
  return matches;
}

/** A station keeps its id when it is renamed or moved, and when others are added or removed. */
export function stationIds(slug: string, stations: NamedPlace[], known: KnownStation[]): string[] {
  const matches = matchKnown(stations, known);
  const taken = new Set(known.map(({ id }) => id));
  const freshId = (name: string, visit = 1): string => {
    const id = uuidV5(`station/${slug}/${name}/${visit}`, NAMESPACE);
    if (taken.has(id)) return freshId(name, visit + 1);
    taken.add(id);
    return id;
  };
  return stations.map((station) => matches.get(station) ?? freshId(station.name));
}
