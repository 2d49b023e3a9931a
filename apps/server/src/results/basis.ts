import { median, quantile } from 'simple-statistics';
import type { HeaderHints } from './columns';
import type { TimeBasis } from './courseFacts';
import type { Entry } from './entry';
import { InputError } from './inputError';
import { sinceStartS, type RaceClock } from './raceClock';
import { DAY_S, formatSeconds, LONGEST_SLIP_S, withinDay } from './seconds';
import type { Stamp } from './timeCell';

interface Evidence extends HeaderHints {
  /** Rows from all over the file. */
  entries: Entry[];
  /** By slot: the distance from the start, with the climb counted in. */
  effortKm: number[];
  clock: RaceClock | null;
}

interface Opening {
  fits: boolean;
  isPossible: boolean;
}

interface Split {
  stamp: Stamp;
  effortKm: number;
}

/**
 * A field's pace to its first timed station, over its pace just after. The wrong basis adds or
 * takes away hours on that first leg alone, which throws the ratio far outside this range.
 */
const BELIEVABLE_OPENING = { least: 0.4, most: 1.5 };
/** The same for the last leg's pace, over the pace until then. */
const BELIEVABLE_ENDING = { least: 0.5, most: 2.2 };

/** Seconds a kilometre of effort. An uneven first leg passes if only elapsed is in this range. */
const BELIEVABLE_PACE = { least: 120, most: 1200 };

const MORE_THAN_TYPOS = 0.05;

function isMedianWithin(ratios: number[], { least, most }: typeof BELIEVABLE_OPENING): boolean {
  return ratios.length === 0 || (median(ratios) >= least && median(ratios) <= most);
}

function splitsOf({ stamps }: Entry, effortKm: number[]): Split[] {
  return stamps.flatMap((stamp, slot) => (stamp ? [{ stamp, effortKm: effortKm[slot] ?? 0 }] : []));
}

/** A time far behind the one before it has passed midnight; one just behind it is a slip. */
function legS(fromS: number, toS: number): number {
  return toS - fromS < -LONGEST_SLIP_S ? withinDay(toS - fromS) : toS - fromS;
}

/** The first leg, counted on `clock` or, without one, as elapsed. */
function judgeOpening({ entries, effortKm }: Evidence, clock: RaceClock | null): Opening {
  const paces: number[] = [];
  const legs: { km: number; ratio: number }[] = [];
  for (const entry of entries) {
    const [first, ...rest] = splitsOf(entry, effortKm);
    if (!first) continue;
    const paceS =
      (clock ? sinceStartS(first.stamp, entry, clock) : first.stamp.seconds) / first.effortKm;
    paces.push(paceS);
    const later = rest.find((split) => split.effortKm > 1.5 * first.effortKm) ?? rest.at(-1);
    const nextS = later ? legS(first.stamp.seconds, later.stamp.seconds) : 0;
    const nextKm = later ? later.effortKm - first.effortKm : 0;
    if (nextS > 0 && nextKm > 0) legs.push({ km: nextKm, ratio: paceS / (nextS / nextKm) });
  }
  const isPossible = isMedianWithin(paces, BELIEVABLE_PACE);
  if (legs.length === 0) return { isPossible, fits: false };
  // Only the shortest legs count, because a long one can hide a whole day.
  const shortKm = quantile(
    legs.map(({ km }) => km),
    0.1,
  );
  const ratios = legs.filter(({ km }) => km <= shortKm).map(({ ratio }) => ratio);
  return { isPossible, fits: isMedianWithin(ratios, BELIEVABLE_OPENING) };
}

/** A file of leg times has about as many steps back as forward. */
function requireRisingTimes({ entries, effortKm }: Evidence): void {
  const steps = entries.flatMap((entry) =>
    splitsOf(entry, effortKm).flatMap(({ stamp, effortKm: km }, index, splits) => {
      const next = splits[index + 1];
      if (!next || next.effortKm === km) return [];
      return [{ entry, goesBack: legS(stamp.seconds, next.stamp.seconds) < 0 }];
    }),
  );
  const backward = steps.filter((step) => step.goesBack);
  if (backward.length < 3 || backward.length < steps.length / 4) return;
  throw new InputError(
    `Row ${backward[0]?.entry.rowNumber}: The times don't rise along the course, here and in many other rows. They must count from the start, and stations.csv must be in this year's order.`,
  );
}

function endsBelievably(
  { entries, effortKm }: Evidence,
  clock: RaceClock,
  basis: TimeBasis,
): boolean {
  const ratios = entries.flatMap((entry) => {
    const splits = splitsOf(entry, effortKm);
    const finish = splits.pop();
    const last = splits.at(-1);
    if (!entry.stamps.at(-1) || !finish || !last) return [];
    const lastS = splits.reduce(
      (sumS, { stamp }) =>
        sumS + legS(withinDay(sumS), withinDay(sinceStartS(stamp, entry, clock))),
      0,
    );
    const finishS =
      basis === 'clock' ? sinceStartS(finish.stamp, entry, clock) : finish.stamp.seconds;
    return [
      withinDay(finishS - lastS) /
        (finish.effortKm - last.effortKm) /
        ((lastS || 1) / last.effortKm),
    ];
  });
  return isMedianWithin(ratios, BELIEVABLE_ENDING);
}

function shareOfRows(entries: Entry[], holds: (stamp: Stamp) => boolean): number {
  const rows = entries.filter(({ stamps }) =>
    stamps.slice(0, -1).some((stamp) => stamp && holds(stamp)),
  );
  return rows.length / entries.length;
}

function refusal({ entries: [entry] }: Evidence, cause: string): InputError {
  const time = formatSeconds(entry?.stamps.find(Boolean)?.seconds ?? 0);
  return new InputError(
    `Row ${entry?.rowNumber}: ${time} and the other times ${cause}. Put the year in the file's name, and give that year in course.json its "start_time_local" and "times": "elapsed" or "clock".`,
  );
}

/** Whether the stations' times are elapsed or on the clock. */
export function decideBasis(evidence: Evidence): TimeBasis {
  const { entries, clock, isCatalogFormat } = evidence;
  requireRisingTimes(evidence);
  if (shareOfRows(entries, ({ seconds }) => seconds > DAY_S) > MORE_THAN_TYPOS) return 'elapsed';
  const elapsed = judgeOpening(evidence, null);
  const onClock = clock && judgeOpening(evidence, clock);
  const fitsElapsed = elapsed.fits || (elapsed.isPossible && onClock?.isPossible === false);
  const fitsClock = onClock?.fits ?? false;
  const looksLikeClock = shareOfRows(entries, (stamp) => stamp.looksLikeClock) > 0.5;

  if (fitsClock && (looksLikeClock || !fitsElapsed)) return 'clock';
  if (looksLikeClock && !(clock && fitsElapsed)) {
    throw refusal(evidence, 'are clock times that fit no known start');
  }
  if (isCatalogFormat || (fitsElapsed && (!fitsClock || clock?.startS === 0))) return 'elapsed';
  throw refusal(
    evidence,
    fitsElapsed
      ? 'could be elapsed times or clock times'
      : 'fit neither as elapsed from the start nor as clock times',
  );
}

/** Beside clock times the finish can be either. Its heading decides, unless the last leg objects. */
export function decideFinishBasis(evidence: Evidence, clock: RaceClock): TimeBasis {
  const finishes = evidence.entries.flatMap(({ stamps }) => stamps.at(-1) ?? []);
  const overADay = finishes.filter(({ seconds }) => seconds > DAY_S);
  if (overADay.length > MORE_THAN_TYPOS * finishes.length) return 'elapsed';
  const [likely, other] = evidence.finishIsTotal
    ? (['elapsed', 'clock'] as const)
    : (['clock', 'elapsed'] as const);
  return [likely, other].find((basis) => endsBelievably(evidence, clock, basis)) ?? likely;
}
