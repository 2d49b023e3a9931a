import type { Plan } from '../plan/types';
import type { Verdict } from './verdicts';

/** A random whole number in decimal digits, new with every change to a plan. It has no order. */
export type PlanTag = string;

/** The sum of an account's tags: equal digests mean equal plans, however many there are. */
export type Digest = string;

export interface TaggedPlan {
  tag: PlanTag;
  plan: Plan;
}

/** `tag` is `null` for a plan that the speaker does not have. */
export interface PlanVersion {
  id: string;
  tag: PlanTag | null;
}

/** The answer to `POST /plans/:planId/commands`, whose body is `{ commands }`. */
export interface PushReply {
  /** One for each command, in order. */
  verdicts: Verdict[];
  /** The plan after them, or `null` if it is gone. */
  current: TaggedPlan | null;
}

/** The answer to `POST /sync/pull`, whose body is `{ plans: PlanVersion[] }`. */
export interface PullReply {
  /** Those of the named plans whose tags differ. */
  changes: { id: string; current: TaggedPlan | null }[];
  digest: Digest;
}

/** The answer to `GET /sync/tags`: the live plan first, then the most recently changed. */
export interface TagsReply {
  plans: PlanVersion[];
}

/** The answer to `POST /sync/tickets`: the first message to send on `/sync/stream`. */
export interface TicketReply {
  ticket: string;
}

/** What `/sync/stream` sends. A digest comes on connecting and with every heartbeat. */
export type SyncNotice = ({ type: 'plan' } & PlanVersion) | { type: 'digest'; digest: Digest };

/** Under the minute after which most proxies drop a quiet socket. */
export const SYNC_HEARTBEAT_MS = 50_000;
