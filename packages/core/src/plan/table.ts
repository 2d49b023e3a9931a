import type { Station } from '../catalog/types';
import { formatClock, formatDuration } from '../time/format';
import { addMinutes, minutesBetween } from '../time/instant';
import type { Instant, RaceZone } from '../time/types';
import { localDateAt } from '../time/zone';
import { paceMinPerKm } from '../units/units';
import { isDarkAtStation, planDarkness, type Darkness } from './darkness';
import { scheduledGunAt, scheduledStartAt } from './schedule';
import { plannedFinishMin, segmentMinAt } from './splits';
import type { Plan, PlanSplit } from './types';

export interface Cutoff {
  at: Instant;
  /** From the planned arrival to the cutoff: negative when the plan is over it. */
  marginMin: number;
}

export interface PlanRow {
  index: number;
  station: Station;
  split: PlanSplit;
  arrivesAt: Instant;
  elapsedMin: number;
  segmentKm: number;
  segmentMin: number;
  paceMinPerKm: number | null;
  cutoff: Cutoff | null;
  /** `null` unless a stop is planned. */
  leaveBy: Instant | null;
  /** `null` on a course with no position. */
  isDark: boolean | null;
}

export interface PlanTotals {
  distanceKm: number;
  gainM: number | null;
  finishMin: number;
  finishAt: Instant;
  paceMinPerKm: number | null;
}

export interface PlanTable {
  zone: RaceZone;
  /** Both are the actual moments once the race has started, and the scheduled ones before. */
  gunAt: Instant;
  startAt: Instant;
  /** The plan, or the race as it was run, crosses midnight. */
  needsWeekday: boolean;
  rows: PlanRow[];
  summary: PlanTotals;
  darkness: Darkness | null;
}

/** Every figure that follows from a plan, in whole minutes. */
export function planTable(plan: Plan): PlanTable {
  const { zone, distance_km: distanceKm, gain_m: gainM } = plan.course;
  const gunAt = plan.gun_at ?? scheduledGunAt(plan);
  const startAt = plan.started_at ?? scheduledStartAt(plan);
  const finishMin = plannedFinishMin(plan);
  const finishAt = addMinutes(startAt, finishMin);
  const darkness = planDarkness(plan, startAt, finishAt);
  const actualMins = plan.check_ins.map((checkIn) => minutesBetween(startAt, checkIn.arrived_at));
  const lastAt = addMinutes(startAt, Math.max(finishMin, ...actualMins));
  return {
    zone,
    gunAt,
    startAt,
    needsWeekday: localDateAt(lastAt, zone) !== localDateAt(startAt, zone),
    rows: planRows(plan, { gunAt, startAt, darkness }),
    summary: {
      distanceKm,
      gainM,
      finishMin,
      finishAt,
      paceMinPerKm: paceMinPerKm(finishMin, distanceKm),
    },
    darkness,
  };
}

/** Carries the weekday when the plan crosses midnight, and for any moment on another day. */
export function formatPlanClock(
  at: Instant,
  { zone, startAt, needsWeekday }: Pick<PlanTable, 'zone' | 'startAt' | 'needsWeekday'>,
): string {
  const withWeekday = needsWeekday || localDateAt(at, zone) !== localDateAt(startAt, zone);
  return formatClock(at, zone, withWeekday);
}

/** `1 h 20 min in hand`, `12 min over cutoff` */
export function formatCutoffMargin(marginMin: number): string {
  return `${formatDuration(marginMin)} ${marginMin < 0 ? 'over cutoff' : 'in hand'}`;
}

/** The station with the least time in hand, if any has a cutoff. */
export function tightestCutoff(rows: PlanRow[]): (Cutoff & { station: Station }) | null {
  const cutoffs = rows.flatMap(({ cutoff, station }) => (cutoff ? [{ ...cutoff, station }] : []));
  return cutoffs.sort((a, b) => a.marginMin - b.marginMin)[0] ?? null;
}

function planRows(
  plan: Plan,
  { gunAt, startAt, darkness }: Pick<PlanTable, 'gunAt' | 'startAt' | 'darkness'>,
): PlanRow[] {
  const { stations } = plan.course;
  return stations.map((station, index) => {
    const split = plan.splits[index];
    if (!split) throw new Error(`The plan has no split for station ${station.seq}.`);
    const arrivesAt = addMinutes(startAt, split.planned_elapsed_min);
    const segmentKm = station.cum_km - (stations[index - 1]?.cum_km ?? 0);
    const segmentMin = segmentMinAt(plan, index);
    return {
      index,
      station,
      split,
      arrivesAt,
      elapsedMin: split.planned_elapsed_min,
      segmentKm,
      segmentMin,
      paceMinPerKm: paceMinPerKm(segmentMin - split.carried_min, segmentKm),
      cutoff: cutoffOf(station, gunAt, arrivesAt),
      leaveBy: split.stop_min === null ? null : addMinutes(arrivesAt, split.stop_min),
      isDark: darkness && isDarkAtStation(darkness, index),
    };
  });
}

function cutoffOf(station: Station, gunAt: Instant, arrivesAt: Instant): Cutoff | null {
  if (station.cutoff_elapsed_min === null) return null;
  const at = addMinutes(gunAt, station.cutoff_elapsed_min);
  return { at, marginMin: minutesBetween(arrivesAt, at) };
}
