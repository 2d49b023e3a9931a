import { formatElapsed } from '../time/format';
import { accept, refuse, type Parsed } from '../time/parsed';
import { PLAN_LIMITS } from './limits';
import { elapsedMinAt, plannedFinishMin, segmentMinAt } from './splits';
import type { PlanContent } from './types';

/** The last station that a runner has reached, and their actual elapsed time there. */
interface Reached {
  index: number;
  elapsedMin: number;
}

const START: Reached = { index: -1, elapsedMin: 0 };
const { shortestSegmentMin } = PLAN_LIMITS;
const TOO_LONG = `A plan can last ${formatElapsed(PLAN_LIMITS.finishMin)} at most.`;

/** Gives one segment a new time. Every later arrival moves by the same amount. */
export function editSegment(
  content: PlanContent,
  index: number,
  segmentMin: number,
): Parsed<PlanContent> {
  if (segmentMin < shortestSegmentMin) return refuse('A segment takes at least 1 minute.');
  const shiftMin = segmentMin - segmentMinAt(content, index);
  if (plannedFinishMin(content) + shiftMin > PLAN_LIMITS.finishMin) return refuse(TOO_LONG);

  const splits = content.splits.map((split, at) => {
    if (at < index) return split;
    const moved = { ...split, planned_elapsed_min: split.planned_elapsed_min + shiftMin };
    if (at > index) return moved;
    const added_min = withinLimit(split.added_min + shiftMin);
    const carried_min = Math.min(split.carried_min, segmentMin - shortestSegmentMin);
    return { ...moved, added_min, carried_min, edited: added_min !== 0 };
  });
  return accept({ ...content, splits });
}

/**
 * Fits the plan to a new finish time and keeps its shape. Given `reached`, the stations up to it
 * stay as they are. If the runner got there late, the rest counts on from their real arrival, so
 * that the new times are ones they can still make.
 */
export function rescale(
  content: PlanContent,
  finishMin: number,
  reached: Reached = START,
): Parsed<PlanContent> {
  const behind = content.splits.slice(0, reached.index + 1);
  const ahead = content.splits.slice(behind.length);
  const plannedMin = elapsedMinAt(content, reached.index);
  const fromMin = Math.max(plannedMin, reached.elapsedMin);
  const earliestFinishMin = fromMin + ahead.length * shortestSegmentMin;
  if (ahead.length === 0) return refuse('No stations are left to rescale.');
  if (finishMin > PLAN_LIMITS.finishMin) return refuse(TOO_LONG);
  if (finishMin < earliestFinishMin) {
    return refuse(`Type a finish time of ${formatElapsed(earliestFinishMin)} or more.`);
  }

  const runMins = ahead.map(
    (split, at) => segmentMinAt(content, behind.length + at) - split.carried_min,
  );
  const factor = (finishMin - fromMin) / runMins.reduce((sum, minutes) => sum + minutes);
  let [exactMin, elapsedMin] = [fromMin, fromMin];
  const rescaled = ahead.map((split, at) => {
    exactMin += (runMins[at] ?? 0) * factor;
    const latestMin = finishMin - (ahead.length - 1 - at) * shortestSegmentMin;
    const earliestMin = elapsedMin + shortestSegmentMin;
    elapsedMin = Math.min(Math.max(Math.round(exactMin), earliestMin), latestMin);
    return {
      ...split,
      planned_elapsed_min: elapsedMin,
      added_min: withinLimit(Math.round(split.added_min * factor)),
      carried_min: at === 0 ? fromMin - plannedMin : 0,
    };
  });
  return accept({
    ...content,
    mode: 'time',
    target_finish_min: finishMin,
    target_percentile: null,
    splits: [...behind, ...rescaled],
  });
}

function withinLimit(addedMin: number): number {
  return Math.min(Math.max(addedMin, -PLAN_LIMITS.finishMin), PLAN_LIMITS.finishMin);
}
