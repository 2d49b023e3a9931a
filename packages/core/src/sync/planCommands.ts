import { contentOf } from '../plan/create';
import { splitsMatchCourse } from '../plan/schemas';
import type { Plan, PlanContent } from '../plan/types';
import type { CommandOf } from './commands';
import { hasUnseenRace, UNSTARTED_RACE } from './raceCommands';
import { applied, refused, type Outcome } from './verdicts';

const WRONG_STATIONS = 'Its splits do not match the stations of the course.';

export function createPlan(plan: Plan | null, command: CommandOf<'plan.create'>): Outcome {
  if (plan) return refused('malformed', 'The plan exists already.');
  if (!splitsMatchCourse(command.content, command.course)) {
    return refused('malformed', WRONG_STATIONS);
  }
  return applied({
    ...contentOf(command.content),
    ...UNSTARTED_RACE,
    id: command.plan_id,
    course: command.course,
    version: 1,
    edit_id: command.id,
    updated_at: command.issued_at,
  });
}

export function editPlan(plan: Plan, command: CommandOf<'plan.edit'>): Outcome {
  if (!splitsMatchCourse(command.content, plan.course)) return refused('malformed', WRONG_STATIONS);
  if (command.id === plan.edit_id) return applied(plan);
  const content = contentOf(command.content);
  if (command.base_edit_id !== plan.edit_id && !isSameContent(content, plan)) {
    return refused('edited_elsewhere');
  }
  if (plan.status === 'completed' && movesArrivals(content, plan)) return refused('splits_locked');
  return applied({ ...plan, ...content, version: plan.version + 1, edit_id: command.id });
}

export function deletePlan(plan: Plan | null, command: CommandOf<'plan.delete'>): Outcome {
  if (!plan) return applied(null);
  if (plan.status === 'live') return refused('plan_is_live');
  const isStale = plan.status !== command.seen_status || hasUnseenRace(plan, command);
  return isStale ? refused('unseen_race') : applied(null);
}

function movesArrivals(content: PlanContent, plan: Plan): boolean {
  return content.splits.some(
    (split, index) => split.planned_elapsed_min !== plan.splits[index]?.planned_elapsed_min,
  );
}

/** The same edit made on two devices leaves nothing to choose between. */
function isSameContent({ splits, ...fields }: PlanContent, plan: Plan): boolean {
  return (
    hasFields(plan, fields) && splits.every((split, index) => hasFields(plan.splits[index], split))
  );
}

function hasFields<Fields extends object>(holder: Fields | undefined, fields: Fields): boolean {
  return (Object.keys(fields) as (keyof Fields)[]).every((key) => holder?.[key] === fields[key]);
}
