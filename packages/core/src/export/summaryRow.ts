import type { RaceProgress, RaceRow } from '../race/progress';

/** The whole race as though it were one segment, so that it prints like any station. */
export function summaryRow({ rows, summary }: RaceProgress): RaceRow {
  const finish = rows.at(-1);
  if (!finish) throw new Error('The plan has no stations.');
  return {
    ...finish,
    station: {
      ...finish.station,
      name: 'Total',
      cum_km: summary.distanceKm,
      seg_gain_m: summary.gainM,
    },
    segmentMin: summary.finishMin,
    paceMinPerKm: summary.paceMinPerKm,
    cutoff: null,
    leaveBy: null,
  };
}
