import type { FeedMessage, FollowerView, ShareLink } from '@pace/core/sharing/types';
import type { Unsubscribe } from '../platform/device';

export interface FeedAccess extends ShareLink {
  /** Shows that this follower has joined before, so a neighbour's wrong codes cannot lock them out. */
  followId: string;
}

export interface FeedEvents {
  onMessage(message: FeedMessage): void;
  /** The stream ended or never opened. Nothing follows it. */
  onDown(): void;
}

/**
 * One shared plan, as the server tells it. Retrying and polling are the caller's business. Views
 * are always whole; `held` is one that the caller has, whose parts need not travel again.
 */
export interface LiveFeed {
  /** Rejects when our server gave no answer. */
  read(access: FeedAccess, held?: FollowerView | null): Promise<FeedMessage>;
  listen(access: FeedAccess, events: FeedEvents, held?: FollowerView | null): Unsubscribe;
}
