import type { RefusedWrite } from '@pace/core/sync/retry';
import type { Atom } from 'jotai/vanilla';
import type { PlanQueue } from '../plans/backlog';
import type { Decisions } from './decisions';
import type { Reach } from './sender';

export interface SyncStatus {
  reach: Reach;
  queues: PlanQueue[];
  /** Commands that the server has yet to take, held ones too. */
  queuedCount: number;
  /** Refused writes and held races: what the user has to decide on. */
  attentionCount: number;
}

export interface Sync extends Decisions {
  statusAtom: Atom<SyncStatus>;
  refusedAtom: Atom<RefusedWrite[]>;
  /** Sends at once whatever is waiting, background tasks included. */
  wake(): void;
  /** Every write of the user's that is only on this device, refused ones too. */
  countUnsent(): Promise<number>;
}
