import { median } from 'simple-statistics';
import type { RunnerResult, Station, YearResults } from '../catalog/types';
import { faultBetween, longestPossibleChain, type OrderFault, type Sighting } from './timeChain';

/** How far a finisher's share of their finish time may lie from the field's median share. */
const MAX_SHARE_GAP = 0.2;

/** Bounds the times that nothing later can contradict: a finish, and a dropped runner's last. */
export const MAX_MEDIAN_FINISHES = 4;

export type SetAsideReason = OrderFault | 'far_from_field' | 'too_slow';

export interface SetAsideTime {
  year: number;
  /** Counts that year's runners from 1. */
  row: number;
  stationIndex: number;
  kind: 'arrival' | 'departure' | 'finish';
  elapsedMin: number;
  reason: SetAsideReason;
}

interface BelievableResults {
  years: YearResults[];
  setAside: SetAsideTime[];
}

interface Field {
  stationKm: number[];
  distanceKm: number;
  medianShares: number[];
  slowestPossibleMin: number;
}

interface StationSighting extends Sighting {
  stationIndex: number;
}

type Fault = Omit<SetAsideTime, 'year' | 'row'>;

const START: Sighting = { km: 0, elapsedMin: 0 };

function describeField(stations: Pick<Station, 'cum_km'>[], years: YearResults[]): Field {
  const runners = years.flatMap((year) => year.runners);
  const finishesMin = runners.flatMap(({ finish_min }) => finish_min ?? []);
  const stationKm = stations.slice(0, -1).map(({ cum_km }) => cum_km);
  const distanceKm = stations[stations.length - 1]?.cum_km ?? 0;
  const medianShares = stationKm.map((km, stationIndex) => {
    const shares = runners.flatMap(({ finish_min, arrival_min }) => {
      const arrivalMin = arrival_min[stationIndex];
      return finish_min && arrivalMin && arrivalMin < finish_min ? arrivalMin / finish_min : [];
    });
    return shares.length > 0 ? median(shares) : km / distanceKm;
  });
  const slowestPossibleMin =
    finishesMin.length > 0 ? median(finishesMin) * MAX_MEDIAN_FINISHES : Infinity;
  return { stationKm, distanceKm, medianShares, slowestPossibleMin };
}

function sightingsOf(timesMin: (number | null)[], field: Field): StationSighting[] {
  return field.stationKm.flatMap((km, stationIndex) => {
    const elapsedMin = timesMin[stationIndex] ?? null;
    return elapsedMin === null ? [] : { stationIndex, km, elapsedMin };
  });
}

function faultFromStart(sighting: Sighting, field: Field): SetAsideReason | null {
  if (sighting.elapsedMin > field.slowestPossibleMin) return 'too_slow';
  return faultBetween(START, sighting);
}

function shareGap(sighting: StationSighting, finishMin: number, field: Field): number {
  return Math.abs(sighting.elapsedMin / finishMin - field.medianShares[sighting.stationIndex]!);
}

/** What is wrong with a time whatever the runner's other splits say. */
function faultAlone(
  sighting: StationSighting,
  finish: Sighting | null,
  field: Field,
): SetAsideReason | null {
  if (!finish) return faultFromStart(sighting, field);
  const isFar = shareGap(sighting, finish.elapsedMin, field) > MAX_SHARE_GAP;
  const orderFault = faultBetween(START, sighting) ?? faultBetween(sighting, finish);
  return orderFault ?? (isFar ? 'far_from_field' : null);
}

function faultAmong(sighting: StationSighting, trusted: StationSighting[]): OrderFault | null {
  for (const other of trusted) {
    const fault =
      other.stationIndex <= sighting.stationIndex
        ? faultBetween(other, sighting)
        : faultBetween(sighting, other);
    if (fault) return fault;
  }
  return null;
}

function trustedArrivals(
  arrivals: StationSighting[],
  finish: Sighting | null,
  field: Field,
): StationSighting[] {
  const candidates = arrivals.filter((arrival) => !faultAlone(arrival, finish, field));
  if (candidates.length === 0) return [];
  const finishMin =
    finish?.elapsedMin ??
    median(candidates.map((each) => each.elapsedMin / field.medianShares[each.stationIndex]!));
  return longestPossibleChain(candidates, (arrival) => shareGap(arrival, finishMin, field));
}

function checkRunner(
  runner: RunnerResult,
  field: Field,
): { kept: RunnerResult | null; faults: Fault[] } {
  const finish =
    runner.finish_min === null ? null : { km: field.distanceKm, elapsedMin: runner.finish_min };
  const finishFault = finish && faultFromStart(finish, field);
  if (finishFault) {
    const place = { stationIndex: field.stationKm.length, elapsedMin: finish.elapsedMin };
    return { kept: null, faults: [{ ...place, kind: 'finish', reason: finishFault }] };
  }

  const trusted = trustedArrivals(sightingsOf(runner.arrival_min, field), finish, field);
  const faults: Fault[] = [];
  const keep = (kind: Fault['kind'], timesMin: (number | null)[]): (number | null)[] => {
    const keptMin = field.stationKm.map((): number | null => null);
    for (const sighting of sightingsOf(timesMin, field)) {
      const { stationIndex, elapsedMin } = sighting;
      const reason = faultAlone(sighting, finish, field) ?? faultAmong(sighting, trusted);
      if (reason) faults.push({ stationIndex, elapsedMin, kind, reason });
      else keptMin[stationIndex] = elapsedMin;
    }
    return keptMin;
  };
  const arrival_min = keep('arrival', runner.arrival_min);
  const departure_min = keep('departure', runner.departure_min);
  return { kept: { finish_min: runner.finish_min, arrival_min, departure_min }, faults };
}

/**
 * Blanks each impossible time and reports it. `stations` includes the finish. A runner is left
 * out only when the finish time itself is impossible: they can neither be ranked nor called a drop.
 */
export function keepBelievableTimes(
  stations: Pick<Station, 'cum_km'>[],
  years: YearResults[],
): BelievableResults {
  const field = describeField(stations, years);
  const setAside: SetAsideTime[] = [];
  const keptYears = years.map((results) => ({
    ...results,
    runners: results.runners.flatMap((runner, index) => {
      const { kept, faults } = checkRunner(runner, field);
      setAside.push(...faults.map((fault) => ({ year: results.year, row: index + 1, ...fault })));
      return kept ?? [];
    }),
  }));
  return { years: keptYears, setAside };
}
