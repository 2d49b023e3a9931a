import type { PlanCourse, Units } from '@pace/core/plan/types';
import { distanceIn, formatCount, heightIn } from '@pace/core/units/units';
import { scaleLinear } from 'd3-scale';

export type ProfileCourse = Pick<PlanCourse, 'start' | 'stations' | 'distance_km'>;

interface Tick {
  at: number;
  label: string;
}

export interface ProfileLayout {
  left: number;
  right: number;
  bottom: number;
  x(km: number): number;
  /** The line's place above a point on the course. */
  y(km: number): number;
  /** The SVG path of the line from the start to a point on the course. */
  lineTo(km: number): string;
  distanceTicks: Tick[];
  heightTicks: Tick[];
}

const MARGIN = { top: 26, right: 8, bottom: 20, left: 8, heightAxis: 40 };
const POINTS_PER_DISTANCE_TICK = 64;
/** Keeps a flat course looking flat. */
const LEAST_HEIGHT_SPAN_M = 400;

/** The places whose height is known, or none when they are too few to draw. */
export function knownHeights({ start, stations }: ProfileCourse): { km: number; metres: number }[] {
  const known = [{ ...start, cum_km: 0 }, ...stations].flatMap(({ cum_km, elevation_m }) =>
    elevation_m === null ? [] : [{ km: cum_km, metres: elevation_m }],
  );
  return known.length > (stations.length + 1) / 2 ? known : [];
}

export function layOutProfile(
  course: ProfileCourse,
  units: Units,
  { width, height }: { width: number; height: number },
): ProfileLayout {
  const heights = knownHeights(course);
  const left = heights.length > 0 ? MARGIN.heightAxis : MARGIN.left;
  const right = width - MARGIN.right;
  const bottom = height - MARGIN.bottom;
  const x = scaleLinear([0, course.distance_km], [left, right]).clamp(true);
  const { y, heightTicks } = heightAxis(heights, units, bottom);

  const distances = scaleLinear([0, distanceIn(course.distance_km, units)], [left, right]);
  const distanceTicks = distances
    .ticks((right - left) / POINTS_PER_DISTANCE_TICK)
    .map((value) => ({ at: distances(value), label: value === 0 ? `0 ${units}` : String(value) }));

  function lineTo(toKm: number): string {
    const passedKms = course.stations.map(({ cum_km }) => cum_km).filter((km) => km < toKm);
    return `M${[0, ...passedKms, toKm].map((km) => `${x(km)},${y(km)}`).join('L')}`;
  }

  return { left, right, bottom, x, y, lineTo, distanceTicks, heightTicks };
}

function heightAxis(
  heights: ReturnType<typeof knownHeights>,
  units: Units,
  bottom: number,
): Pick<ProfileLayout, 'y' | 'heightTicks'> {
  if (heights.length === 0) return { y: () => (MARGIN.top + bottom) / 2, heightTicks: [] };

  const values = heights.map(({ metres }) => heightIn(metres, units));
  const lowest = Math.min(...values);
  const highest = Math.max(...values, lowest + heightIn(LEAST_HEIGHT_SPAN_M, units));
  const scale = scaleLinear([lowest - (highest - lowest) / 10, highest], [bottom, MARGIN.top]);
  const kms = heights.map(({ km }) => km);
  return {
    y: scaleLinear(kms, values.map(scale)).clamp(true),
    heightTicks: scale.ticks(3).map((value) => ({ at: scale(value), label: formatCount(value) })),
  };
}
