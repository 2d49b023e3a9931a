import type { SyncStatus } from '@pace/client/sync/types';
import type { Plan } from '@pace/core/plan/types';
import type { Command } from '@pace/core/sync/commands';
import { formatMoment } from '@pace/core/time/format';
import { countOf } from '../../wording';

export interface QueueWording {
  headline: string;
  detail: string;
  /** What the user can do about it. */
  remedy: 'retry' | 'signIn' | 'endRace';
}

/** Recorded times are what a runner counts, so other changes are named only when there are none. */
export function describeQueued(queues: SyncStatus['queues']): string | null {
  const timeCount = queues.reduce((total, queue) => total + queue.timeCount, 0);
  const commandCount = queues.reduce((total, queue) => total + queue.commandCount, 0);
  if (commandCount === 0) return null;
  return `${timeCount > 0 ? timeCount : countOf(commandCount, 'change')} queued`;
}

/** `null` when all is well. */
export function describeQueue({
  reach,
  queues,
}: Pick<SyncStatus, 'reach' | 'queues'>): QueueWording | null {
  const queued = describeQueued(queues);
  if (reach === 'session_expired') {
    const detail = 'Sign in again to sync. Nothing is lost.';
    return { headline: queued ?? 'Session ended', detail, remedy: 'signIn' };
  }
  if (reach === 'offline') {
    const detail = queued ? 'Offline. Saved on this device.' : 'Changes save on this device.';
    return { headline: queued ?? 'Offline', detail, remedy: 'retry' };
  }
  if (reach === 'failing') {
    const detail = 'Something went wrong. Trying again.';
    return { headline: queued ?? 'Not syncing', detail, remedy: 'retry' };
  }
  if (queued === null) return null;
  return queues.some(({ isHeld }) => isHeld)
    ? { headline: queued, detail: 'Waiting: another race is live.', remedy: 'endRace' }
    : { headline: queued, detail: 'Sending…', remedy: 'retry' };
}

export function describeCommand(command: Command, { course }: Plan): string {
  switch (command.type) {
    case 'plan.create':
      return 'Saving the new plan';
    case 'plan.edit':
      return 'An edit to the plan';
    case 'plan.delete':
      return 'Deleting the plan';
    case 'race.start':
    case 'race.correct_start':
      return `Started, ${formatMoment(command.started_at, course.zone)}`;
    case 'race.return_to_draft':
      return 'Returning the race to draft';
    case 'race.end':
      return command.outcome === 'dnf' ? 'Ending the race as a DNF' : 'Finishing the race';
    case 'race.reopen':
      return 'Reopening the race';
    case 'record.remove':
      return 'Clearing a recorded time';
    case 'record.add': {
      const station = course.stations.find(({ id }) => id === command.station_id);
      const verb = command.kind === 'arrival' ? 'Arrived at' : 'Left';
      return `${verb} ${station?.name ?? 'a station'}, ${formatMoment(command.at, course.zone)}`;
    }
  }
}
