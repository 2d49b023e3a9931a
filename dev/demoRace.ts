import { randomUUID } from 'node:crypto';
import type { CourseData, FinisherRows } from '@pace/core/catalog/types';
import { generatePlan } from '@pace/core/pacing/generate';
import { newPlanContent, toPlanCourse } from '@pace/core/plan/create';
import { scheduledStartAt } from '@pace/core/plan/schedule';
import type { Plan, PlanSplit, Recorder } from '@pace/core/plan/types';
import type { FollowerView } from '@pace/core/sharing/types';
import type { PlanChange } from '@pace/core/sync/commands';
import { UNSTARTED_RACE } from '@pace/core/sync/raceCommands';
import { RUNNER } from '@pace/core/sync/records';
import { suggestRaceDate } from '@pace/core/time/calendar';
import { addMinutes } from '@pace/core/time/instant';
import type { Instant } from '@pace/core/time/types';
import { localDateAt } from '@pace/core/time/zone';

const TARGET_MIN = 26 * 60;
/** A little off the plan, so that the deltas have something to say. */
const REPLAYED_FINISH_MIN = TARGET_MIN + 25;
const DEMO_CREW: Recorder = { role: 'crew', id: randomUUID(), name: 'Demo crew' };

export interface DemoRace {
  beforeStart: FollowerView;
  startAt: Instant;
  finishMin: number;
  /** In the order in which they happen. */
  events: { elapsedMin: number; change: PlanChange; recorder: Recorder }[];
}

function withCrewDetails(split: PlanSplit): PlanSplit {
  return split.crew ? { ...split, note: 'Demo note: ice and fresh bottles', drive_min: 40 } : split;
}

function demoPlan({ course, rows }: CourseData, now: Instant): Plan {
  const today = localDateAt(now, course.zone);
  const content = newPlanContent(course, {
    ...generatePlan(course, rows, { mode: 'time', value: TARGET_MIN }),
    race_date: suggestRaceDate(course.last_known_date, today) ?? today,
    start_time_local: course.start_time_local ?? '05:00',
  });
  return {
    ...content,
    ...UNSTARTED_RACE,
    splits: content.splits.map(withCrewDetails),
    id: randomUUID(),
    course: {
      ...toPlanCourse(course),
      race_name: `Composite finishers of ${course.race_name}, replayed fast`,
    },
    version: 1,
    edit_id: randomUUID(),
    updated_at: now,
  };
}

/** The bundled catalog's rows are each a blend of several finishers, and so nobody's own result. */
function compositeArrivalsMin({ finish_min, elapsed_min }: FinisherRows): (number | null)[] {
  const row = finish_min.findIndex((finishMin) => finishMin >= REPLAYED_FINISH_MIN);
  return [...elapsed_min, finish_min].map((column) => column[row] ?? null);
}

export function demoRace(data: CourseData, now: Instant): DemoRace {
  const plan = demoPlan(data, now);
  const startAt = scheduledStartAt(plan);
  const arrivalsMin = compositeArrivalsMin(data.rows);
  const checkIns = plan.course.stations.flatMap(({ id, crew }, index): DemoRace['events'] => {
    const elapsedMin = Math.round(arrivalsMin[index] ?? 0);
    if (elapsedMin === 0) return [];
    const change: PlanChange = {
      type: 'record.add',
      kind: 'arrival',
      station_id: id,
      at: addMinutes(startAt, elapsedMin),
      source: 'tap',
      replaces_record_ids: [],
    };
    return [{ elapsedMin, change, recorder: crew ? DEMO_CREW : RUNNER }];
  });
  const finishMin = checkIns.at(-1)?.elapsedMin ?? 0;
  const start: PlanChange = { type: 'race.start', started_at: startAt, gun_at: startAt };
  return {
    beforeStart: {
      runner_name: 'Demo runner',
      plan,
      tag: '0',
      history: data.course.history,
      history_tag: data.course.revision,
    },
    startAt,
    finishMin,
    events: [
      { elapsedMin: 0, change: start, recorder: RUNNER },
      ...checkIns,
      {
        elapsedMin: finishMin,
        change: { type: 'race.end', outcome: 'finished' },
        recorder: RUNNER,
      },
    ],
  };
}
