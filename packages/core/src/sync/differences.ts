import { plannedFinishMin, segmentMinAt } from '../plan/splits';
import type { PlanContent, PlanCourse, PlanSplit } from '../plan/types';
import { formatDate, formatDuration, formatElapsed } from '../time/format';

interface Difference {
  /** `null` for what belongs to the whole plan. */
  stationName: string | null;
  field: string;
  mine: string;
  theirs: string;
}

const NONE = 'None';
const showMinutes = (minutes: number | null) => (minutes === null ? NONE : formatDuration(minutes));
const showMark = (mark: boolean | null) => (mark === null ? 'Not known' : mark ? 'Yes' : 'No');

const PLAN_FIELDS: Record<string, (content: PlanContent) => string> = {
  Name: ({ name }) => name,
  'Finish time': (content) => formatElapsed(plannedFinishMin(content)),
  Target: ({ target_finish_min }) => formatElapsed(target_finish_min),
  'Race date': ({ race_date }) => formatDate(race_date),
  'Start time': ({ start_time_local }) => start_time_local,
  'Wave delay': ({ wave_delay_min }) => showMinutes(wave_delay_min),
};

const SPLIT_FIELDS: Record<string, (split: PlanSplit, segmentMin: number) => string> = {
  'Segment time': (_, segmentMin) => formatElapsed(segmentMin),
  Note: ({ note }) => note || NONE,
  'Planned stop': ({ stop_min }) => showMinutes(stop_min),
  'Crew’s drive': ({ drive_min }) => showMinutes(drive_min),
  Crew: ({ crew }) => showMark(crew),
  Pacer: ({ pacer }) => showMark(pacer),
  'Drop bag': ({ drop_bag }) => showMark(drop_bag),
};

function describe(content: PlanContent, { stations }: PlanCourse) {
  const ofPlan = Object.entries(PLAN_FIELDS).map(([field, show]) => ({
    stationName: null,
    field,
    text: show(content),
  }));
  const ofStations = content.splits.flatMap((split, index) =>
    Object.entries(SPLIT_FIELDS).map(([field, show]) => ({
      stationName: stations[index]?.name ?? null,
      field,
      text: show(split, segmentMinAt(content, index)),
    })),
  );
  return [...ofPlan, ...ofStations];
}

/** Compares segments rather than arrivals, so that one longer segment is one difference. */
export function listDifferences(
  mine: PlanContent,
  theirs: PlanContent,
  course: PlanCourse,
): Difference[] {
  const theirFields = describe(theirs, course);
  return describe(mine, course)
    .map(({ text, ...place }, at) => ({
      ...place,
      mine: text,
      theirs: theirFields[at]?.text ?? NONE,
    }))
    .filter((difference) => difference.mine !== difference.theirs);
}
