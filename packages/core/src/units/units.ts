import type { Units } from '../plan/types';

const KM_PER_MILE = 1.609344;
const METRES_PER_FOOT = 0.3048;
export const UNKNOWN = 'unknown';
/** Stands for an unknown figure in a table's narrow cell. */
export const NO_FIGURE = '–';

export function distanceIn(km: number, units: Units): number {
  return units === 'mi' ? km / KM_PER_MILE : km;
}

export function heightIn(metres: number, units: Units): number {
  return units === 'mi' ? metres / METRES_PER_FOOT : metres;
}

export function heightUnit(units: Units): 'ft' | 'm' {
  return units === 'mi' ? 'ft' : 'm';
}

/** `1,554` */
export function formatCount(count: number): string {
  return String(Math.round(count)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `62.0`. A "figure" leaves out its unit, for a column whose heading gives it. */
export function distanceFigure(km: number, units: Units): string {
  return distanceIn(km, units).toFixed(1);
}

/** `2,933` */
export function heightFigure(metres: number | null, units: Units): string {
  return metres === null ? NO_FIGURE : formatCount(heightIn(metres, units));
}

/** `16:48` */
export function paceFigure(minPerKm: number | null, units: Units): string {
  if (minPerKm === null) return NO_FIGURE;
  const seconds = Math.round((minPerKm / distanceIn(1, units)) * 60);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** `62.0 mi` */
export function formatDistance(km: number, units: Units): string {
  return `${distanceFigure(km, units)} ${units}`;
}

/** `2,933 ft` */
export function formatHeight(metres: number | null, units: Units): string {
  return metres === null ? UNKNOWN : `${heightFigure(metres, units)} ${heightUnit(units)}`;
}

/** `16:48/mi` */
export function formatPace(minPerKm: number | null, units: Units): string {
  return minPerKm === null ? UNKNOWN : `${paceFigure(minPerKm, units)}/${units}`;
}

/** Unknown over no distance, as between two stations at one spot. */
export function paceMinPerKm(minutes: number, km: number): number | null {
  return km > 0 ? minutes / km : null;
}
