import { daylightBetween, type Place, type SunEvent } from '../sun/daylight';
import { minutesBetween } from '../time/instant';
import type { Instant } from '../time/types';
import type { Plan, PlanCourse } from './types';

export interface CourseSunEvent extends SunEvent {
  /** Where the plan has the runner at that moment. */
  km: number;
  /** The first station reached at or after it. The one before is the last before dark, or dawn. */
  nextIndex: number;
}

export interface NightStretch {
  fromKm: number;
  toKm: number;
}

export interface Darkness {
  startsDark: boolean;
  events: CourseSunEvent[];
  nights: NightStretch[];
}

/** Where on the course the plan meets sunset and sunrise; `null` if the course has no position. */
export function planDarkness(plan: Plan, startAt: Instant, finishAt: Instant): Darkness | null {
  const place = placeOf(plan.course);
  if (place === null) return null;

  const { startsDark, events: sunEvents } = daylightBetween(place, startAt, finishAt);
  const events = sunEvents.map((event) => ({
    ...event,
    ...whereAfter(minutesBetween(startAt, event.at), plan),
  }));
  const finishKm = plan.course.distance_km;
  const nights = events.flatMap(({ kind, km }, index) =>
    kind === 'sunset' ? [{ fromKm: km, toKm: events[index + 1]?.km ?? finishKm }] : [],
  );
  if (startsDark) nights.unshift({ fromKm: 0, toKm: events[0]?.km ?? finishKm });
  return { startsDark, events, nights };
}

export function isDarkAtStation({ startsDark, events }: Darkness, index: number): boolean {
  const latest = events.findLast((event) => event.nextIndex <= index);
  return latest ? latest.kind === 'sunset' : startsDark;
}

function placeOf({ start, stations }: PlanCourse): Place | null {
  for (const { lat, lon } of [start, ...stations]) {
    if (lat !== null && lon !== null) return { lat, lon };
  }
  return null;
}

function whereAfter(elapsedMin: number, plan: Plan): Pick<CourseSunEvent, 'km' | 'nextIndex'> {
  const kmAt = (index: number): number => plan.course.stations[index]?.cum_km ?? 0;
  const minAt = (index: number): number => plan.splits[index]?.planned_elapsed_min ?? 0;
  const next = plan.splits.findIndex((split) => split.planned_elapsed_min >= elapsedMin);
  const share = (elapsedMin - minAt(next - 1)) / (minAt(next) - minAt(next - 1));
  return { km: kmAt(next - 1) + share * (kmAt(next) - kmAt(next - 1)), nextIndex: next };
}
