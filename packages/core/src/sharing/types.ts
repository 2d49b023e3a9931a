import type { CourseHistory } from '../forecast/types';
import type { TaggedPlan } from '../sync/protocol';
import type { Instant } from '../time/types';

/** A `follow` link only reads. A `crew` link may also start the race and record times. */
export type LinkKind = 'follow' | 'crew';

export interface ShareLink {
  kind: LinkKind;
  /** The share code, or the crew link's secret. */
  token: string;
}

/** Everything that a link's holder is told. */
export interface FollowerView extends TaggedPlan {
  runner_name: string;
  /** Lets the forecast run on a device that has no catalog. */
  history: CourseHistory | null;
  /** Changes whenever `history` does. */
  history_tag: string;
}

/** Heard on connecting, with every change, and from a poll. */
export interface ViewMessage {
  type: 'view';
  server_time: Instant;
  view: FollowerView;
}

export type FeedMessage =
  | ViewMessage
  | { type: 'heartbeat'; server_time: Instant }
  /** Unknown and revoked links get the same answer. */
  | { type: 'not_shared' }
  /** Too many wrong codes came from this address, and the caller has not joined before. */
  | { type: 'throttled' };

export interface Follower {
  /** `null` for somebody with no account or no display name. */
  display_name: string | null;
  joined_at: Instant;
}

/** A plan's standing links, for its owner alone. */
export interface PlanLinks {
  code: string | null;
  crew_secret: string | null;
  followers: Follower[];
}

export interface AccountFollow {
  id: string;
  code: string;
  revoked: boolean;
}

export interface CrewMember {
  /** A random UUID that only this member's device and the server see. */
  key: string;
  name: string;
}
