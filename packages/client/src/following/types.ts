import type { FollowerView, ShareLink } from '@pace/core/sharing/types';
import type { Instant } from '@pace/core/time/types';
import type { Atom } from 'jotai/vanilla';
import type { Loadable } from '../loadable';
import type { Connection } from './watchFeed';

export interface Follow extends ShareLink {
  follow_id: string;
  /** `left` lasts only until the server has been told. */
  status: 'following' | 'not_shared' | 'left';
  /** The server lists it among the runner's followers. */
  joined: boolean;
  /** The account that it joined as. */
  account_id: string | null;
  /** The account's own list has named it, so its absence there means it was left elsewhere. */
  seen_in_account: boolean;
  /** It was made with nobody signed in, so it stays after a sign-out. */
  of_device: boolean;
}

/** The last that this device knows of a runner. */
export interface Sighting {
  view: FollowerView;
  /** When the server last spoke, by its own clock. It says nothing of the runner's signal. */
  heard_at: Instant;
  /** Added to this device's clock, it gives the server's. */
  clock_offset_ms: number;
}

export interface FollowedRunner extends Sighting {
  connection: Connection;
}

export interface FollowingStore {
  /** The follows of this device and of the account, live races first. */
  followsAtom: Atom<Loadable<Follow[]>>;
  /**
   * The same atom for the same link. It is live while it is watched, and its first answer adds the
   * link to the follows. `missing` means no longer shared.
   */
  runnerAtom(link: ShareLink): Atom<Loadable<FollowedRunner>>;
  /** Rejects with a message for the user unless the server knows the link. */
  follow(link: ShareLink): Promise<void>;
  unfollow(link: ShareLink): Promise<void>;
  /** As stored, with no request to the server. */
  readFollows(): Promise<Follow[]>;
  close(): void;
}
