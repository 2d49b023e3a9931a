import type { Plan } from '../plan/types';

const MESSAGES = {
  edited_elsewhere: 'This plan was changed elsewhere in the meantime.',
  another_live: 'Another race is live. End it, or return it to draft, first.',
  plan_gone: 'This plan has been deleted.',
  not_started: 'This race is not under way. It has not started, or was returned to draft.',
  already_started: 'This race was already started, with another start time.',
  race_ended: 'This race has already ended.',
  splits_locked: 'This race is over, so its planned splits are locked.',
  plan_is_live: 'A live plan cannot be deleted. End the race first.',
  unseen_race: 'This race changed on another device. Look at it before you erase anything.',
  no_finish_time: 'There is no check-in at the finish yet.',
  not_allowed: 'A crew link can start the race, record times and correct only its own entries.',
  too_many_records: 'This race holds too many recorded times. Clear some first.',
  malformed: 'This change is not valid.',
};

export type RefusalReason = keyof typeof MESSAGES;

/** A conflict and a rejection are final. A held command is sent again. */
export interface Refusal {
  verdict: 'conflict' | 'rejected' | 'held';
  reason: RefusalReason;
  message: string;
}

export type Verdict = { verdict: 'applied' } | Refusal;

/** `plan` is `null` after a delete. */
export type Outcome = { verdict: 'applied'; plan: Plan | null } | Refusal;

export function applied(plan: Plan | null): Outcome {
  return { verdict: 'applied', plan };
}

export function refused(reason: RefusalReason, detail?: string): Refusal {
  const message = detail ? `${MESSAGES[reason]} ${detail}` : MESSAGES[reason];
  if (reason === 'edited_elsewhere') return { verdict: 'conflict', reason, message };
  return { verdict: reason === 'another_live' ? 'held' : 'rejected', reason, message };
}
