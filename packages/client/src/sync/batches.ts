import type { Command } from '@pace/core/sync/commands';
import { SYNC_LIMITS } from '@pace/core/sync/limits';
import type { PlanState } from '../plans/localPlans';

/** Even with a browser's headers, a request during a race stays under 2 kB. */
const LIVE_BATCH_CHARS = 1100;
const USUAL_BATCH_CHARS = 16_000;
const MOST_BYTES_PER_CHAR = 3;

/** An edit needs its plan, and unlocked splits, so it never changes places with these. */
const KEPT_IN_ORDER: Command['type'][] = ['plan.create', 'plan.delete', 'race.end'];

function fitting(commands: Command[], limitChars: number): Command[] {
  let roomChars = limitChars;
  return commands.slice(0, SYNC_LIMITS.commandsPerRequest).filter((command, index) => {
    roomChars -= JSON.stringify(command).length;
    return index === 0 || roomChars >= 0;
  });
}

/** An edit can be too large for a weak signal, so the start and the times go ahead of it. */
function passingEdits(queued: Command[]): Command[] {
  const end = queued.findIndex(({ type }) => KEPT_IN_ORDER.includes(type));
  const movable = end === -1 ? queued : queued.slice(0, end);
  const others = movable.filter(({ type }) => type !== 'plan.edit');
  return others.length < movable.length ? others : [];
}

/** Edits and race commands each leave oldest first, so that not even a late request is out of order. */
export function nextBatch({ plan, queued, heldReason }: PlanState): Command[] {
  // A held race is let in only when the server sees its start and its end together.
  if (heldReason && plan?.status !== 'live') {
    return fitting(queued, SYNC_LIMITS.requestBytes / MOST_BYTES_PER_CHAR);
  }
  const passing = heldReason ? [] : passingEdits(queued);
  if (passing.length > 0) return fitting(passing, LIVE_BATCH_CHARS);
  const isRacing = plan?.status === 'live' || queued.some(({ type }) => type === 'record.add');
  return fitting(queued, isRacing ? LIVE_BATCH_CHARS : USUAL_BATCH_CHARS);
}
