import { number } from 'yup';
import { PLAN_LIMITS } from '../plan/limits';
import { formatPlanClock } from '../plan/table';
import type { RecordKind } from '../plan/types';
import { addMinutes, MIN_PER_DAY, toEpochMs, toInstant } from '../time/instant';
import { parseClockTime } from '../time/parseClockTime';
import { accept, refuse, type Parsed } from '../time/parsed';
import type { Instant, RaceZone } from '../time/types';
import { instantsWithin } from '../time/zone';
import { isReached, type RaceProgress, type RaceRow } from './progress';

/** No leg lasts longer, and it keeps the list of days short when a result is corrected later. */
const DAYS_OFFERED_MIN = 4 * MIN_PER_DAY;
const HALF_DAY_MIN = MIN_PER_DAY / 2;
const START_AHEAD_MIN = 180;

/** Where a typed time may fall. Both ends are allowed. */
export interface TimeSpan {
  from: Instant;
  to: Instant;
  /** Days past this are offered but not assumed, since the race was over by then. */
  likelyBy: Instant;
  zone: RaceZone;
  /** What to tell someone who types a time outside it. */
  rule: string;
  /** A time typed in the first minute means `from` itself, whose seconds cannot be typed. */
  sharesFirstMinute?: boolean;
}

/** The moments that a typed time can mean, earliest first, and the one to assume. */
interface TimeChoices {
  moments: Instant[];
  assumed: Instant;
}

/** A typed time takes the latest day on which it is valid. */
export function readTypedTime(text: string, span: TimeSpan): Parsed<TimeChoices> {
  const time = parseClockTime(text);
  if (!time.ok) return time;
  const epochMsInSpan = number().min(toEpochMs(span.from)).max(toEpochMs(span.to));
  const moments = instantsWithin(time.value, span, span.zone)
    .map((at) => (span.sharesFirstMinute ? latest(at, span.from) : at))
    .filter((at) => epochMsInSpan.isValidSync(toEpochMs(at)));
  const assumed = moments.findLast((at) => toEpochMs(at) <= toEpochMs(span.likelyBy)) ?? moments[0];
  return assumed === undefined ? refuse(span.rule) : accept({ moments, assumed });
}

/** A station's time lies between its neighbours, and not in the future. */
export function recordSpan(
  progress: RaceProgress,
  row: RaceRow,
  kind: RecordKind,
  now: Instant,
): TimeSpan {
  const before = neighbourBefore(progress, row, kind);
  const after = neighbourAfter(progress, row, kind);
  const name = ({ at, what }: Neighbour): string => `${formatPlanClock(at, progress)} (${what})`;
  const upperLimit = after ? `before ${name(after)}` : 'not in the future';
  const ends = [now, addMinutes(before.at, DAYS_OFFERED_MIN)];
  if (after) ends.push(after.isSameStation ? after.at : shiftMs(after.at, -1));
  return {
    from: before.isSameStation ? before.at : shiftMs(before.at, 1),
    to: earliest(...ends),
    likelyBy: addMinutes(row.arrival?.at ?? expectedEnd(progress), HALF_DAY_MIN),
    zone: progress.zone,
    rule: `Type a time after ${name(before)} and ${upperLimit}.`,
    sharesFirstMinute: before.isSameStation,
  };
}

/** A start may lie a little ahead, for a runner who goes live at the line. */
export function startSpan(progress: RaceProgress, now: Instant): TimeSpan {
  const { zone } = progress;
  const first = progress.rows.find(isReached);
  if (!first) {
    const to = addMinutes(now, START_AHEAD_MIN);
    const rule = 'Type a time within the last four days.';
    return { from: addMinutes(to, -DAYS_OFFERED_MIN), to, likelyBy: to, zone, rule };
  }
  // A start typed too late must be refused, not slip to the day before.
  const from = addMinutes(first.arrival.at, -first.elapsedMin - HALF_DAY_MIN);
  const to = shiftMs(first.arrival.at, -1);
  const rule = `Type a time before ${formatPlanClock(first.arrival.at, progress)} (${first.station.name}).`;
  return { from, to, likelyBy: to, zone, rule };
}

export function gunSpan(progress: RaceProgress): TimeSpan {
  const { startAt, zone } = progress;
  const start = formatPlanClock(startAt, progress);
  const rule = `The gun goes at your start (${start}), or up to two hours before it.`;
  return {
    from: addMinutes(startAt, -PLAN_LIMITS.waveDelayMin),
    to: startAt,
    likelyBy: startAt,
    zone,
    rule,
  };
}

interface Neighbour {
  at: Instant;
  what: string;
  isSameStation?: boolean;
}

function neighbourBefore(
  { rows, startAt }: RaceProgress,
  row: RaceRow,
  kind: RecordKind,
): Neighbour {
  if (kind === 'departure' && row.arrival) {
    return { at: row.arrival.at, what: 'the arrival here', isSameStation: true };
  }
  const previous = rows.slice(0, row.index).findLast(isReached);
  if (!previous) return { at: startAt, what: 'the start' };
  const { arrival, departure, station } = previous;
  return { at: latest(arrival.at, departure?.at ?? arrival.at), what: station.name };
}

function neighbourAfter({ rows }: RaceProgress, row: RaceRow, kind: RecordKind): Neighbour | null {
  if (kind === 'arrival' && row.departure) {
    return { at: row.departure.at, what: 'the departure here', isSameStation: true };
  }
  const following = rows.slice(row.index + 1).find(isReached);
  return following ? { at: following.arrival.at, what: following.station.name } : null;
}

function expectedEnd({ plan, startAt, summary, last }: RaceProgress): Instant {
  const slowestMin = Math.max(summary.finishMin, ...plan.course.finish_percentiles_min);
  const slowestAt = latest(addMinutes(startAt, slowestMin), last?.arrival.at ?? startAt);
  return earliest(slowestAt, plan.finished_at ?? slowestAt);
}

function shiftMs(at: Instant, byMs: number): Instant {
  return toInstant(toEpochMs(at) + byMs);
}

function earliest(...moments: Instant[]): Instant {
  return toInstant(Math.min(...moments.map(toEpochMs)));
}

function latest(...moments: Instant[]): Instant {
  return toInstant(Math.max(...moments.map(toEpochMs)));
}
