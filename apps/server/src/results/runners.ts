import { mayBeADayEarly, toElapsed, type Field, type Times } from './days';
import type { Entry } from './entry';
import { InputError } from './inputError';
import { remarkOnRows } from './remarks';
import { formatSeconds } from './seconds';
import { isDeparture } from './slots';
import type { ResultsFile, Runner } from './types';

function looksLikeClock({ stamps }: Entry): boolean {
  return stamps.some((stamp) => stamp?.looksLikeClock);
}

/** A spreadsheet can put am and pm on every elapsed time, but not on just a few. */
function requireOneBasis(entries: Entry[], field: Field): void {
  const marked = field.clocks[0] ? undefined : entries.find(looksLikeClock);
  if (!marked) return;
  const stamps = entries.flatMap((entry) => entry.stamps.filter((stamp) => stamp !== null));
  if (2 * stamps.filter((stamp) => stamp.looksLikeClock).length > stamps.length) return;
  throw new InputError(
    `Row ${marked.rowNumber} has a clock time among elapsed times. Write it as elapsed h:mm:ss.`,
  );
}

/** The official time, which is always elapsed, outranks the time taken at the finish line. */
function withOfficialTime(entry: Entry): Entry {
  if (!hasOfficialTime(entry)) return entry;
  return { ...entry, stamps: [...entry.stamps.slice(0, -1), entry.total] };
}

function hasOfficialTime({ total }: Entry): boolean {
  return total !== null && total.seconds > 0 && !total.looksLikeClock;
}

/** `unofficialLimitS` is the latest finish that counts with neither a status nor an official time. */
function toRunner(entry: Entry, times: Times, unofficialLimitS: number): Runner {
  const finishS = times.at(-1) ?? 0;
  const counts = entry.status
    ? entry.status === 'finished'
    : Boolean(entry.total?.seconds) || finishS <= unofficialLimitS;
  const minutes = times.slice(0, -1).map((seconds) => (seconds === null ? null : seconds / 60));
  return {
    gender: entry.gender,
    finish_min: counts && finishS > 0 ? finishS / 60 : null,
    arrival_min: minutes.filter((_, slot) => !isDeparture(slot)),
    departure_min: minutes.filter((_, slot) => isDeparture(slot)),
  };
}

export function toRunners(writtenEntries: Entry[], field: Field): ResultsFile {
  const entries = writtenEntries.map(withOfficialTime);
  requireOneBasis(entries, field);
  const officialField = { ...field, clocks: [...field.clocks.slice(0, -1), null] };
  const unofficialLimitS = entries.some(hasOfficialTime) ? field.cutoffS : Infinity;
  const [clock] = field.clocks;
  const unwrapped: Entry[] = [];
  const doubtful: Entry[] = [];
  const withoutFinish: Entry[] = [];
  const runners = entries.map((entry) => {
    const times = toElapsed(entry, hasOfficialTime(entry) ? officialField : field);
    const runner = toRunner(entry, times, unofficialLimitS);
    if (!clock && entry.stamps.some((stamp, slot) => stamp && stamp.seconds !== times[slot])) {
      unwrapped.push(entry);
    }
    if (mayBeADayEarly(times, entry, field)) doubtful.push(entry);
    if (runner.finish_min === null && (entry.status === 'finished' || times.at(-1))) {
      withoutFinish.push(entry);
    }
    return runner;
  });
  const remarks = [
    ...(clock ? [`Read as clock times, with the start at ${formatSeconds(clock.startS)}.`] : []),
    ...remarkOnRows('Hours that wrapped at 24 were restored', unwrapped),
    ...remarkOnRows('A time is far too early, and may be a day later. Check', doubtful),
    ...remarkOnRows('No official finish time, so counted as dropped', withoutFinish),
  ];
  return { runners, remarks };
}
