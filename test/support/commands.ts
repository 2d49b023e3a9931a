import { randomUUID } from 'node:crypto';
import { contentOf } from '@pace/core/plan/create';
import type { Plan, PlanContent } from '@pace/core/plan/types';
import type { Command, CommandStamp, PlanChange, SeenRace } from '@pace/core/sync/commands';
import { addMinutes } from '@pace/core/time/instant';
import { makeContent, makeCourse, testId } from './plans';

type ChangeOf<Type> = Extract<PlanChange, { type: Type }>;

/** So many minutes after the scheduled start of `makePlan`. */
export const raceTime = (elapsedMin: number): string =>
  addMinutes('2027-06-26T12:00:00.000Z', elapsedMin);

/** Stations count from 1; the sixth is the finish. */
export const stationId = (seq: number): string => testId(100 + seq);

export const create = (content: Partial<PlanContent> = {}): ChangeOf<'plan.create'> => ({
  type: 'plan.create',
  course: makeCourse(),
  content: makeContent(content),
});

export const edit = (plan: Plan, content: Partial<PlanContent>): ChangeOf<'plan.edit'> => ({
  type: 'plan.edit',
  base_edit_id: plan.edit_id,
  content: { ...contentOf(plan), ...content },
});

export const start = (delayMin = 0): ChangeOf<'race.start'> => ({
  type: 'race.start',
  started_at: raceTime(delayMin),
  gun_at: raceTime(0),
});

export const arrive = (
  seq: number,
  elapsedMin: number,
  ...replaced: string[]
): ChangeOf<'record.add'> => ({
  type: 'record.add',
  kind: 'arrival',
  station_id: stationId(seq),
  at: raceTime(elapsedMin),
  source: 'tap',
  replaces_record_ids: replaced,
});

export const remove = (...record_ids: string[]): PlanChange => ({
  type: 'record.remove',
  record_ids,
});

export const FINISH: PlanChange = { type: 'race.end', outcome: 'finished' };
export const DNF: PlanChange = { type: 'race.end', outcome: 'dnf' };
export const DELETE_DRAFT: PlanChange = { type: 'plan.delete', seen_status: 'draft' };

/** One change of each type. The compiler asks for any type that is added. */
export function everyChange(plan: Plan): { [Type in PlanChange['type']]: ChangeOf<Type> } {
  const record_ids = plan.check_ins.map(({ id }) => id);
  return {
    'plan.create': { type: 'plan.create', course: plan.course, content: contentOf(plan) },
    'plan.edit': edit(plan, { name: 'Renamed' }),
    'plan.delete': { type: 'plan.delete', seen_status: plan.status },
    'race.start': start(1),
    'race.correct_start': { ...start(2), type: 'race.correct_start' },
    'race.return_to_draft': { type: 'race.return_to_draft', seen_record_ids: record_ids },
    'race.end': { type: 'race.end', outcome: 'dnf' },
    'race.reopen': { type: 'race.reopen' },
    'record.add': arrive(2, 470),
    'record.remove': { type: 'record.remove', record_ids },
  };
}

/** For the plan that `makePlan` gives, unless the stamp names another. */
export function makeCommand(
  change: PlanChange & SeenRace,
  stamp: Partial<CommandStamp> = {},
): Command {
  const issue = { issued_at: raceTime(0), issued_offline: false };
  return { ...change, id: randomUUID(), plan_id: testId(1), ...issue, ...stamp };
}
