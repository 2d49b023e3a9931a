import { median } from 'simple-statistics';
import type { Entry } from './entry';
import { InputError } from './inputError';
import { allowForClockChange, namesItsDay, sinceStartS, type RaceClock } from './raceClock';
import { DAY_S, formatSeconds, HOUR_S, LONGEST_SLIP_S, withinDay } from './seconds';
import { arrivalSlot, isDeparture } from './slots';

/** Elapsed seconds by slot. */
export type Times = (number | null)[];

export interface Field {
  /** By slot: when the middle of the field gets there. */
  typicalS: number[];
  cutoffS: number;
  /** By slot; `null` where times are elapsed. */
  clocks: (RaceClock | null)[];
  /** Where elapsed hours may have started again from 0 at 24. */
  wraps: 'nowhere' | 'inStrayCells' | 'throughout';
}

/** Winners and the last runners, as shares of the typical time. */
const FASTEST = 0.4;
const SLOWEST = 1.6;
const IMPOSSIBLY_FAST = 0.35;
const IMPOSSIBLY_SLOW = 2.2;
/** Further behind the runner's pace than this, a restored hour is more likely a typo. */
const LONGEST_DELAY_S = 6 * HOUR_S;
/** Timers list some finishers from after the cutoff. */
const LATEST_FINISH_OF_CUTOFF = 1.25;
/** Enough that a wrong arrival and departure at one station are outvoted. */
const RECENT_TIMES = 5;
/** A column with fewer of the runners than this may hold only mistakes. */
const WELL_TIMED_SHARE = 0.1;

function paceOf(seconds: number, typicalS: number): number {
  return Math.min(IMPOSSIBLY_SLOW, Math.max(IMPOSSIBLY_FAST, seconds / typicalS));
}

function onNearestDay(seconds: number, expectedS: number, { cutoffS }: Field): number {
  const lastDay = Math.floor((LATEST_FINISH_OF_CUTOFF * cutoffS - seconds) / DAY_S);
  const nearestDay = Math.round((expectedS - seconds) / DAY_S);
  return seconds + Math.max(0, Math.min(lastDay, nearestDay)) * DAY_S;
}

/** A runner's first time has no pace before it to say which day it fell on. */
function onOnlyPossibleDay(seconds: number, typicalS: number, field: Field, entry: Entry): number {
  const earliestS =
    seconds + Math.max(0, Math.ceil((FASTEST * typicalS - seconds) / DAY_S)) * DAY_S;
  const latestS = Math.min(field.cutoffS, SLOWEST * typicalS);
  if (earliestS > latestS) return onNearestDay(seconds, typicalS, field);
  if (earliestS + DAY_S > latestS) return earliestS;
  throw new InputError(
    `Row ${entry.rowNumber}: The first time could be ${formatSeconds(earliestS)} or ${formatSeconds(earliestS + DAY_S)} after the start, and nothing says which. Remove the row.`,
  );
}

function couldHaveWrapped(seconds: number, typicalS: number): boolean {
  return seconds >= 0 && seconds < DAY_S && seconds + DAY_S < IMPOSSIBLY_SLOW * typicalS;
}

/** The runner's time at their previous station, and the leg from there at their pace so far. */
function legTo(
  slot: number,
  times: Times,
  { typicalS }: Field,
): { previousS: number; expectedLegS: number } {
  const previous = times.slice(0, arrivalSlot(slot)).findLastIndex(Boolean);
  const previousS = times[previous] ?? 0;
  const typicalLegS = (typicalS[slot] ?? 0) - (typicalS[previous] ?? 0);
  const pace = previousS ? paceOf(previousS, typicalS[previous] ?? previousS) : 1;
  return { previousS, expectedLegS: pace * typicalLegS };
}

/** Too early as written, yet in order a day later. An unusual wrap must also fit the pace. */
function needsLaterDay(writtenS: number, times: Times, slot: number, field: Field): boolean {
  const { previousS, expectedLegS } = legTo(slot, times, field);
  const legS = (times[slot] ?? 0) - previousS;
  const isTooEarly = writtenS < previousS + IMPOSSIBLY_FAST * expectedLegS;
  const isUsualWrap = field.wraps === 'throughout' && previousS + legS < field.cutoffS;
  return isTooEarly && legS >= 0 && (isUsualWrap || legS <= expectedLegS + LONGEST_DELAY_S);
}

/** A runner who is timed out gets to their last station a little after the cutoff. */
function latestDropS({ cutoffS, wraps }: Field): number {
  return wraps === 'throughout' ? cutoffS + LONGEST_SLIP_S : cutoffS;
}

/** An elapsed time that is merely out of order has not wrapped, and stays as published. */
function undoFalseWraps(times: Times, { stamps }: Entry, field: Field): void {
  let limitS = LATEST_FINISH_OF_CUTOFF * field.cutoffS;
  for (let slot = times.length - 1; slot >= 0; slot--) {
    const timeS = times[slot] ?? 0;
    const writtenS = field.clocks[slot] ? timeS : (stamps[slot]?.seconds ?? 0);
    const stands =
      timeS === writtenS || (timeS < limitS && needsLaterDay(writtenS, times, slot, field));
    if (!stands) times[slot] = writtenS;
    if (stands && timeS > 0) limitS = timeS + (isDeparture(slot) ? LONGEST_SLIP_S : 1);
    else if (slot === times.length - 1) limitS = latestDropS(field);
  }
}

/** Puts each time that lacks a day on the day nearest to what the runner's recent pace predicts. */
export function toElapsed(entry: Entry, field: Field): Times {
  const paces: number[] = [];
  const times = entry.stamps.map((stamp, slot) => {
    if (!stamp) return null;
    const clock = field.clocks[slot];
    const typicalS = field.typicalS[slot] ?? 0;
    const expectedS = (): number =>
      typicalS * (paces.length > 0 ? median(paces.slice(-RECENT_TIMES)) : 1);

    let seconds = stamp.seconds;
    if (clock) {
      seconds = sinceStartS(stamp, entry, clock);
      if (!namesItsDay(stamp, clock)) {
        seconds =
          paces.length > 0
            ? onNearestDay(seconds, expectedS(), field)
            : onOnlyPossibleDay(seconds, typicalS, field, entry);
      }
      if (clock.change) seconds = allowForClockChange(seconds, expectedS(), clock);
    } else if (field.wraps !== 'nowhere' && couldHaveWrapped(seconds, typicalS)) {
      seconds = onNearestDay(seconds, expectedS(), field);
    }
    paces.push(paceOf(seconds, typicalS));
    return seconds;
  });
  undoFalseWraps(times, entry, field);
  return times;
}

/**
 * A rest of over half a day puts a time without a day on the day before, where its leg comes out
 * far too short. A mistyped cell looks the same, so this is for the maintainer to judge.
 */
export function mayBeADayEarly(times: Times, { stamps }: Entry, field: Field): boolean {
  return stamps.some((stamp, slot) => {
    const [timeS, clock] = [times[slot] ?? 0, field.clocks[slot]];
    if (!stamp || timeS + DAY_S > field.cutoffS) return false;
    if (clock ? namesItsDay(stamp, clock) : field.wraps !== 'throughout') return false;
    const { previousS, expectedLegS } = legTo(slot, times, field);
    const legS = timeS - previousS;
    return expectedLegS - legS > LONGEST_SLIP_S && legS * (legS + DAY_S) < expectedLegS ** 2;
  });
}

/** Adds up the field's median legs, which are known before any time's day is. */
export function findTypicalTimes(rows: Times[], effortKm: number[]): number[] {
  const typicalS: number[] = [];
  const wellTimed: number[] = [];
  effortKm.forEach((_, slot) => {
    if (isDeparture(slot) && wellTimed.at(-1) === slot - 1) return;
    const timed = rows.filter((times) => times[slot]);
    if (timed.length < WELL_TIMED_SHARE * rows.length) return;
    // A leg across missed stations can hide a whole day.
    const unbroken = timed.filter((times) => times[wellTimed.at(-1) ?? slot]);
    const arrivals = (unbroken.length > 0 ? unbroken : timed).map((times) => {
      const from = wellTimed.findLast((earlier) => times[earlier]) ?? -1;
      const legS = (times[slot] ?? 0) - (times[from] ?? 0);
      return (typicalS[from] ?? 0) + (legS < 0 ? withinDay(legS) : legS);
    });
    typicalS[slot] = median(arrivals);
    wellTimed.push(slot);
  });
  return effortKm.map((km, slot) => {
    const near = wellTimed.find((later) => later >= arrivalSlot(slot)) ?? wellTimed.at(-1) ?? slot;
    return Math.max(1, ((typicalS[near] ?? 0) * km) / (effortKm[near] ?? km));
  });
}
