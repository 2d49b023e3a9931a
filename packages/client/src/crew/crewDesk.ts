import type { Recorder } from '@pace/core/plan/types';
import { crewRecorder } from '@pace/core/sharing/crewMember';
import { CREW_SECRET_HEADER } from '@pace/core/sharing/protocol';
import type { CrewMember } from '@pace/core/sharing/types';
import type { Command } from '@pace/core/sync/commands';
import type { PushReply, TaggedPlan } from '@pace/core/sync/protocol';
import { refused } from '@pace/core/sync/verdicts';
import type { Follow } from '../following/types';
import { ServerError } from '../http/errors';
import { sendRequest } from '../http/request';
import { planMigration, type PlanTables } from '../plans/tables';
import type { PlanStore } from '../plans/types';
import type { Platform } from '../platform/platform';
import { openDeviceDatabase } from '../storage/deviceDatabase';
import type { Store } from '../store';
import { createPlanSync } from '../sync/planSync';
import type { Sync } from '../sync/types';
import { createCrewDownlink, type CrewDownlink } from './crewDownlink';

const LINK_REVOKED = {
  ...refused('plan_gone'),
  message: 'The crew link has stopped working, so the runner may not have this. Pass it on.',
};

/** One crew link's own database and outbox, run by the same rules as the runner's. */
export interface CrewDesk {
  recorder: Recorder;
  plans: PlanStore;
  sync: Sync;
  /** Takes the plan as the live feed last gave it, or `null` once the link is revoked. */
  hear(current: TaggedPlan | null): void;
  close(): Promise<void>;
  erase(): Promise<void>;
}

/** `member` is read afresh each time, since a name can be given after the first tap. */
export function openCrewDesk(
  platform: Platform,
  store: Store,
  { token, follow_id }: Pick<Follow, 'token' | 'follow_id'>,
  member: () => CrewMember,
): CrewDesk {
  // Named by the link alone, so that opening the link again always finds its unsent times.
  const name = `crew-${token.slice(0, 8)}`;
  const db = openDeviceDatabase<PlanTables>(platform.sql, name, [planMigration]);
  const recorder = {
    ...crewRecorder(member()),
    get name() {
      return crewRecorder(member()).name;
    },
  };
  let downlink: CrewDownlink | undefined;

  async function push(_planId: string, commands: Command[]): Promise<PushReply> {
    try {
      return await sendRequest(platform, {
        method: 'POST',
        path: '/crew-link/commands',
        headers: { [CREW_SECRET_HEADER]: token },
        body: { member: member(), commands },
      });
    } catch (error) {
      if (!(error instanceof ServerError && error.code === 'not_shared')) throw error;
      return { verdicts: commands.map(() => LINK_REVOKED), current: null };
    }
  }

  async function fetchPlan(): Promise<TaggedPlan | null> {
    const message = await platform.liveFeed.read({ kind: 'crew', token, followId: follow_id });
    return message.type === 'view' ? message.view : null;
  }

  const planSync = createPlanSync({
    platform,
    store,
    db,
    name,
    recorder,
    push,
    openDownlink: (replica, wake) => (downlink = createCrewDownlink(replica, wake, fetchPlan)),
  });

  async function close(): Promise<void> {
    await planSync.close();
    const opened = await db.catch(() => null);
    await opened?.destroy();
  }

  return {
    recorder,
    plans: planSync.plans,
    sync: planSync.sync,
    hear: (current) => downlink?.hear(current),
    close,
    erase: () => close().then(() => platform.sql.erase(name)),
  };
}
