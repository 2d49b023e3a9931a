import { formAt, uncertainty, WEIGHT_UNITS, type Form } from './form';
import { stationHistory, THOUSANDTH } from './historyFormat';
import { fillTimes, interpolate, lastKnownIndex } from './interpolate';
import type { CourseHistory, Expectation, StationModel, StoredReach } from './types';

type Reach = Omit<Expectation, 'elapsedMin'>;

/** With no history. Across the catalog this holds about 80% of arrivals around the ratio rule. */
const PLAIN_REACH: Reach = { earlyFactor: 0.86, lateFactor: 1.17 };

/** A window reaches this much further to or from a station where nobody was timed. */
const UNTIMED_WIDENING = 1.5;

/** Stations that history says nothing about are placed by the plan, and borrow a neighbour's reach. */
function fillByPlan(known: (Expectation | undefined)[], planMin: readonly number[]): Expectation[] {
  const elapsedMin = fillTimes(
    known.map((expectation) => expectation?.elapsedMin ?? null),
    planMin,
  );
  return elapsedMin.map((timeMin, index) => {
    const { earlyFactor, lateFactor } =
      known.find((each, at) => each && at >= index) ?? PLAIN_REACH;
    return { elapsedMin: timeMin, earlyFactor, lateFactor };
  });
}

/** The plan's own times, with the spread of its reference finishers. */
export function expectFromStart(
  history: CourseHistory,
  stationIds: readonly string[],
  planMin: readonly number[],
): Expectation[] {
  const atTarget = (byLevel: number[]): number =>
    Math.max(0, interpolate(history.levels_min, byLevel, planMin[planMin.length - 1]!)) *
    THOUSANDTH;
  const known = stationIds.map((id, index) => {
    const spread = stationHistory(history, id)?.spread;
    if (!spread) return undefined;
    const [earlyFactor, lateFactor] = [1 - atTarget(spread.early), 1 + atTarget(spread.late)];
    return { elapsedMin: planMin[index]!, earlyFactor, lateFactor };
  });
  return fillByPlan(known, planMin);
}

function reachFor(form: Form, [frontEarly, frontLate, backEarly, backLate]: StoredReach): Reach {
  const between = (front: number, back: number): number =>
    (front + (back - front) * form.place) * THOUSANDTH * uncertainty(form);
  return {
    earlyFactor: Math.exp(-between(frontEarly, backEarly)),
    lateFactor: Math.exp(between(frontLate, backLate)),
  };
}

function applyModel(
  model: StationModel,
  from: number,
  knownMin: readonly (number | null)[],
  { stations }: CourseHistory,
): Map<string, Expectation> {
  const typicalMin = stations.map(({ typical_min }) => typical_min);
  const elapsedMin = fillTimes(knownMin, typicalMin);
  const form = formAt(from, elapsedMin, typicalMin, model.knots_min);
  const fromMin = elapsedMin[from]!;
  const byId = new Map([[stations[from]!.id, { elapsedMin: fromMin, ...PLAIN_REACH }]]);
  model.steps.forEach((step, index) => {
    const correction = model.weights[index]!.reduce(
      (total, weight, at) => total + weight * WEIGHT_UNITS[at]! * form.features[at]!,
      0,
    );
    const byRatioMin = (typicalMin[from + step]! - typicalMin[from]!) * form.slowness;
    byId.set(stations[from + step]!.id, {
      elapsedMin: fromMin + byRatioMin * Math.exp(correction),
      ...reachFor(form, model.reaches[index]!),
    });
  });
  return byId;
}

function widen({ elapsedMin, earlyFactor, lateFactor }: Expectation): Expectation {
  return {
    elapsedMin,
    earlyFactor: earlyFactor ** UNTIMED_WIDENING,
    lateFactor: lateFactor ** UNTIMED_WIDENING,
  };
}

/** What the model expects of a runner with these times, from the last station passed that has one. */
export function expectFromTimes(
  history: CourseHistory,
  stationIds: readonly string[],
  planMin: readonly number[],
  timesMin: readonly (number | null)[],
): Expectation[] {
  const { stations } = history;
  const knownMin = stations.map(({ id }) => timesMin[stationIds.indexOf(id)] ?? null);
  const models = stations.slice(0, lastKnownIndex(knownMin) + 1).map(({ model }) => model ?? null);
  const from = lastKnownIndex(models);
  const model = models[from];
  if (!model) return planMin.map((elapsedMin) => ({ elapsedMin, ...PLAIN_REACH }));

  const byId = applyModel(model, from, knownMin, history);
  const isTimed = (index: number): boolean =>
    index === stationIds.length - 1 || Boolean(stationHistory(history, stationIds[index]!)?.model);
  const isFromTimed = isTimed(lastKnownIndex(timesMin));
  const known = stationIds.map((id) => byId.get(id));
  return fillByPlan(known, planMin).map((expectation, index) =>
    isFromTimed && isTimed(index) ? expectation : widen(expectation),
  );
}
