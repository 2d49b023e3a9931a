import type { PlanTag } from '../sync/protocol';
import type { Instant } from '../time/types';
import { applyPatch, type PlanPatch } from './planPatch';
import type { FeedMessage, FollowerView } from './types';

/** Two views with the same stamp are the same. */
export type Stamp = Omit<FollowerView, 'plan' | 'history'>;

/** Names the large parts of a view that a follower has already. */
export type HeldTags = Partial<Pick<FollowerView, 'tag' | 'history_tag'>>;

export type TrimmedView = Stamp & Partial<FollowerView>;

/** A `FeedMessage` as it travels: without what its receiver holds. */
export type WireMessage =
  | Extract<FeedMessage, { type: 'not_shared' | 'throttled' }>
  /** The stamp is of the view that the server takes its receiver to hold. */
  | { type: 'heartbeat'; server_time: Instant; stamp?: Partial<Stamp> }
  | { type: 'view'; server_time: Instant; view: TrimmedView }
  | { type: 'patch'; server_time: Instant; tag: PlanTag; patch: PlanPatch };

export function trimView({ plan, history, ...rest }: TrimmedView, held: HeldTags): TrimmedView {
  return {
    ...rest,
    ...(held.tag !== rest.tag && { plan }),
    ...(held.history_tag !== rest.history_tag && { history }),
  };
}

function completeView(view: TrimmedView, held: FollowerView | null): FollowerView | null {
  const {
    plan = held?.tag === view.tag ? held.plan : undefined,
    history = held?.history_tag === view.history_tag ? held.history : undefined,
  } = view;
  return plan === undefined || history === undefined ? null : { ...view, plan, history };
}

function hasStamp(view: FollowerView | null, stamp: Partial<Stamp> = {}): boolean {
  return Object.entries(stamp).every(([key, value]) => view?.[key as keyof Stamp] === value);
}

/** `null` if the message builds on something other than `held`, as it would after a lost one. */
export function completeMessage(
  message: WireMessage,
  held: FollowerView | null,
): FeedMessage | null {
  switch (message.type) {
    case 'view': {
      const view = completeView(message.view, held);
      return view && { ...message, view };
    }
    case 'patch': {
      const { server_time, tag, patch } = message;
      if (held?.tag !== patch.from_tag) return null;
      const plan = applyPatch(held.plan, patch);
      return { type: 'view', server_time, view: { ...held, tag, plan } };
    }
    case 'heartbeat':
      return hasStamp(held, message.stamp) ? message : null;
    default:
      return message;
  }
}
