import type { CommandStamp } from '@pace/core/sync/commands';
import { toInstant } from '@pace/core/time/instant';
import { atom } from 'jotai/vanilla';
import { newId } from '../ids';
import { readBacklog, type Backlog } from '../plans/backlog';
import { createPlanStore } from '../plans/planStore';
import { createReplica, type Replica, type ReplicaOptions } from '../plans/replica';
import type { PlanStore } from '../plans/types';
import type { Platform } from '../platform/platform';
import type { BackgroundTask } from './backgroundTask';
import { createDecisions } from './decisions';
import { listPushSteps, type PushCommands } from './push';
import { createSender, type Reach, type Step } from './sender';
import { createTimer } from './timing';
import type { Sync, SyncStatus } from './types';

/** The tab that made a change sends it. The others step in, in case that tab was closed. */
const SIBLING_GRACE_MS = 3000;

/** Fetches what other devices have changed. */
export interface Downlink {
  /** Runs straight after the live plan's commands, ahead of any other plan's. */
  liveStep: Step;
  otherSteps: Step[];
  /** The network changed or the app came to the foreground. */
  onChance(): void;
  close(): void;
}

export interface PlanSyncOptions extends Omit<ReplicaOptions, 'siblings' | 'onSiblingChange'> {
  platform: Pick<Platform, 'clock' | 'network' | 'siblings' | 'monitoring'>;
  push: PushCommands;
  openDownlink(replica: Replica, wake: () => void): Downlink;
  tasks?: BackgroundTask[];
}

export interface PlanSync {
  plans: PlanStore;
  sync: Sync;
  /** Stops sending. The database stays open, for its owner to close. */
  close(): Promise<void>;
}

const sum = (counts: number[]) => counts.reduce((total, count) => total + count, 0);

function describeStatus(reach: Reach, { queues, refused }: Backlog): SyncStatus {
  const queuedCount = sum(queues.map(({ commandCount }) => commandCount));
  const attentionCount = refused.length + queues.filter(({ isHeld }) => isHeld).length;
  return { reach, queues, queuedCount, attentionCount };
}

async function countUnsent(replica: Replica, tasks: BackgroundTask[]): Promise<number> {
  const { queues, refused } = await replica.read(readBacklog);
  return sum([
    ...queues.map(({ commandCount }) => commandCount),
    ...refused.map(({ commands }) => commands.length),
    ...(await Promise.all(tasks.map((task) => task.countUnsent()))),
  ]);
}

/** An outbox and its one sender, for an account or for a crew link. */
export function createPlanSync(options: PlanSyncOptions): PlanSync {
  const { platform, store, push, tasks = [] } = options;
  const { clock, network, siblings, monitoring } = platform;
  const reachAtom = atom<Reach>(network.isConnected() ? 'online' : 'offline');
  const hasCaughtUpAtom = atom(false);
  const absenceAtom = atom((get) => {
    if (get(hasCaughtUpAtom)) return 'missing';
    return get(reachAtom) === 'online' ? 'loading' : 'offline';
  });

  const { nudge, wake, stop } = createSender({
    platform,
    listSteps,
    onReach: (reach) => store.set(reachAtom, reach),
  });
  const siblingTimer = createTimer(clock, nudge);
  const onSiblingChange = () => siblingTimer.set(SIBLING_GRACE_MS);
  const replica = createReplica({ ...options, siblings, onSiblingChange });
  const downlink = options.openDownlink(replica, nudge);

  async function noteCaughtUp(): Promise<void> {
    if (store.get(hasCaughtUpAtom)) return;
    // Another tab may have stored the plans a moment ago, and its word may still be on the way.
    if (!store.get(replica.summariesAtom)?.size) await replica.rereadLists();
    store.set(hasCaughtUpAtom, true);
  }

  async function listSteps(): Promise<Step[]> {
    const { live, others } = await listPushSteps(replica, push, monitoring);
    const rest = [downlink.liveStep, ...others, ...downlink.otherSteps];
    const background = tasks.map((task) => ({ run: () => task.run(), isBackground: true }));
    return [...live, ...rest, { run: noteCaughtUp }, ...background];
  }

  const stamp = (planId: string): CommandStamp => ({
    id: newId(),
    plan_id: planId,
    issued_at: toInstant(clock.nowMs()),
    issued_offline: !network.isConnected() || store.get(reachAtom) === 'offline',
  });

  const stopWaitingForChances = network.onChance(() => {
    downlink.onChance();
    wake();
  });
  wake();

  return {
    plans: createPlanStore({ replica, absenceAtom, stamp, onQueued: wake }),
    sync: {
      ...createDecisions(replica, stamp, wake),
      statusAtom: atom((get) => describeStatus(get(reachAtom), get(replica.backlogAtom))),
      refusedAtom: atom((get) => get(replica.backlogAtom).refused),
      wake,
      countUnsent: () => countUnsent(replica, tasks),
    },
    close() {
      stop();
      stopWaitingForChances();
      siblingTimer.clear();
      downlink.close();
      return replica.close();
    },
  };
}
