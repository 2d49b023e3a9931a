import { randomUUID } from 'node:crypto';
import { generatePlan } from '@pace/core/pacing/generate';
import { newPlanContent, toPlanCourse } from '@pace/core/plan/create';
import type { Plan, PlanContent, RaceOutcome } from '@pace/core/plan/types';
import type { PlanChange } from '@pace/core/sync/commands';
import type { PushReply } from '@pace/core/sync/protocol';
import { addMinutes, toInstant } from '@pace/core/time/instant';
import { bundledCourse } from './catalog';
import { makeCommand } from './commands';
import type { TestUser } from './server';

export const WESTERN_STATES = {
  slug: 'western-states-100',
  targetMin: 28 * 60,
  race_date: '2027-06-26',
};
export const UTMB = { slug: 'utmb', targetMin: 40 * 60, race_date: '2027-08-27' };

type PlanRecipe = typeof WESTERN_STATES & Partial<PlanContent>;

/** A time is stamped as if tapped at that moment, so that a test's next tap is never a bounce. */
function stamp(change: PlanChange, plan_id: string) {
  const issued_at = change.type === 'record.add' ? change.at : toInstant(Date.now());
  return makeCommand(change, { plan_id, issued_at });
}

/** Gives the server's reply, whatever it is. */
export function pushChanges(
  { call }: Pick<TestUser, 'call'>,
  planId: string,
  ...changes: PlanChange[]
) {
  const commands = changes.map((change) => stamp(change, planId));
  return call('POST', `/plans/${planId}/commands`, { commands });
}

/** Changes a plan on the server, as another of the user's devices would. */
export async function changePlan(
  user: TestUser,
  planId: string,
  ...changes: PlanChange[]
): Promise<Plan> {
  const { status, body } = await pushChanges(user, planId, ...changes);
  if (status !== 200 || (body as PushReply).verdicts.some(({ verdict }) => verdict !== 'applied')) {
    throw new Error(`The server refused a change: ${JSON.stringify(body.verdicts ?? body)}`);
  }
  return body.current?.plan;
}

/** Saves a generated plan on the server. Open it at `/plan/${plan.id}`. */
export async function savePlan(user: TestUser, recipe: PlanRecipe = WESTERN_STATES) {
  const { slug, targetMin, ...details } = recipe;
  const { course, rows } = await bundledCourse(slug);
  const generated = newPlanContent(course, {
    ...generatePlan(course, rows, { mode: 'time', value: targetMin }),
    race_date: details.race_date,
    start_time_local: course.start_time_local ?? '06:00',
  });
  const content = { ...generated, ...details };
  return changePlan(user, randomUUID(), {
    type: 'plan.create',
    course: toPlanCourse(course),
    content,
  });
}

interface RaceSoFar {
  stationCount: number;
  /** Actual time over planned time. */
  paceRatio?: number;
  minutesSinceLast?: number;
  outcome?: RaceOutcome;
}

/** Records a race up to a station, on the server, with a start as long ago as that takes. */
export function runRace(user: TestUser, plan: Plan, race: RaceSoFar) {
  const { stationCount, paceRatio = 1.02, minutesSinceLast = 30, outcome } = race;
  const reached = plan.splits.slice(0, stationCount);
  const lastMin = (reached.at(-1)?.planned_elapsed_min ?? 0) * paceRatio;
  const started_at = addMinutes(toInstant(Date.now()), -lastMin - minutesSinceLast);
  const arrivals = reached.map(({ station_id, planned_elapsed_min }): PlanChange => ({
    type: 'record.add',
    kind: 'arrival',
    station_id,
    at: addMinutes(started_at, planned_elapsed_min * paceRatio),
    source: 'tap',
    replaces_record_ids: [],
  }));
  const end: PlanChange[] = outcome ? [{ type: 'race.end', outcome }] : [];
  const start: PlanChange = { type: 'race.start', started_at, gun_at: started_at };
  return changePlan(user, plan.id, start, ...arrivals, ...end);
}

/** Makes both of a plan's links. */
export async function makeLinks(user: TestUser, plan: Plan) {
  await user.call('PUT', `/plans/${plan.id}/links/follow`);
  const { body } = await user.call('PUT', `/plans/${plan.id}/links/crew`);
  return body as { code: string; crew_secret: string };
}
