import { cumulativeEffortKm } from '@pace/core/pacing/arrivals';
import { decideBasis, decideFinishBasis } from './basis';
import type { HeaderHints } from './columns';
import { findTypicalTimes, type Field } from './days';
import type { Entry } from './entry';
import { InputError } from './inputError';
import { findRaceClock, sinceStartS, type RaceClock } from './raceClock';
import { DAY_S, formatSeconds, HOUR_S } from './seconds';
import type { CourseDefinition, CourseStation } from './types';

const ROWS_STUDIED = 1000;
const SLOWEST_FIELD_S_PER_KM = 2 * HOUR_S;

function effortBySlot(stations: CourseStation[]): number[] {
  return cumulativeEffortKm(stations)
    .flatMap((effortKm) => [effortKm, effortKm])
    .slice(0, -1);
}

function findWraps(entries: Entry[], { isCatalogFormat }: HeaderHints): Field['wraps'] {
  const pass24 = (stamps: Entry['stamps']): boolean =>
    stamps.some((stamp) => stamp && stamp.seconds >= DAY_S);
  if (isCatalogFormat && entries.some(({ stamps }) => pass24(stamps))) return 'nowhere';
  return entries.some(({ stamps }) => pass24(stamps.slice(0, -1))) ? 'inStrayCells' : 'throughout';
}

function requireKnownStart(
  clock: RaceClock | null,
  { facts }: CourseDefinition,
  year?: number,
): RaceClock {
  if (!clock) {
    throw new InputError('These are clock times, so course.json needs a "start_time_local".');
  }
  const startsVary = facts.years.some(
    ({ start_time_local: start }) => start !== null && start !== facts.start_time_local,
  );
  if (year === undefined && startsVary) {
    throw new InputError(
      "These are clock times, and the start differs from year to year. Put the year in the file's name.",
    );
  }
  return clock;
}

/** Catches minutes and seconds read as hours and minutes, and decimal hours read as days. */
function requireBelievablePace(typicalS: number[], effortKm: number[], entries: Entry[]): void {
  effortKm.forEach((km, slot) => {
    const limitS = SLOWEST_FIELD_S_PER_KM * km;
    const writtenS = ({ stamps }: Entry): number => stamps[slot]?.seconds ?? 0;
    const entry = (typicalS[slot] ?? 0) > limitS && entries.find((row) => writtenS(row) > limitS);
    if (!entry) return;
    throw new InputError(
      `Row ${entry.rowNumber}: A time reads as ${formatSeconds(writtenS(entry))}, far too slow for its station, like most of its column. Write the times as h:mm:ss.`,
    );
  });
}

/** What the file as a whole says about its times. Each of `timedEntries` has a station's time. */
export function studyField(
  timedEntries: Entry[],
  course: CourseDefinition,
  hints: HeaderHints,
  year?: number,
): Field {
  const step = Math.ceil(timedEntries.length / ROWS_STUDIED);
  const entries = timedEntries.filter((_, index) => index % step === 0);
  const yearFacts = course.facts.years.find((facts) => facts.year === year);
  const clock = findRaceClock(entries, course.facts, yearFacts);
  const effortKm = effortBySlot(course.stations);
  const evidence = { entries, effortKm, clock, ...hints };

  const isClock = (yearFacts?.times ?? decideBasis(evidence)) === 'clock';
  const splitClock = isClock ? requireKnownStart(clock, course, year) : null;
  const finishClock =
    splitClock && decideFinishBasis(evidence, splitClock) === 'clock' ? splitClock : null;
  const clocks = [...effortKm.slice(1).map(() => splitClock), finishClock];
  const dayless = entries.map((entry) =>
    entry.stamps.map((stamp, slot) => {
      const slotClock = clocks[slot];
      return stamp && (slotClock ? sinceStartS(stamp, entry, slotClock) : stamp.seconds);
    }),
  );
  const typicalS = findTypicalTimes(dayless, effortKm);
  requireBelievablePace(typicalS, effortKm, entries);
  return {
    typicalS,
    wraps: findWraps(timedEntries, hints),
    cutoffS: (course.facts.cutoff_minutes ?? Infinity) * 60,
    clocks,
  };
}
