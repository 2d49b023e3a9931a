import { RUNNER } from '@pace/core/sync/records';
import type { Api } from '../http/api';
import type { Replica } from '../plans/replica';
import type { PlanDatabase } from '../plans/tables';
import type { ServerLink } from '../platform/platform';
import { accountDatabaseName, type AccountDatabase } from '../storage/accountDatabase';
import { createNoticeStream } from './noticeStream';
import { createPlanSync, type Downlink, type PlanSync, type PlanSyncOptions } from './planSync';
import { createPuller } from './pull';

interface AccountSyncOptions extends Pick<PlanSyncOptions, 'store' | 'tasks'> {
  platform: PlanSyncOptions['platform'] & ServerLink;
  userId: string;
  db: Promise<AccountDatabase>;
  api: Api;
}

function openDownlink(link: ServerLink, api: Api, replica: Replica, wake: () => void): Downlink {
  const puller = createPuller(replica, api);
  const stream = createNoticeStream(link, api, {
    onNotice(notice) {
      puller.hear(notice);
      wake();
    },
    onRested() {
      puller.doubt();
      wake();
    },
  });
  return {
    liveStep: { run: puller.pullLive },
    otherSteps: [{ run: puller.pullOthers }, { run: stream.open }],
    onChance() {
      stream.close();
      puller.doubt();
    },
    close: stream.close,
  };
}

/** Keeps a signed-in runner's plans alike on this device and on the server. */
export function createAccountSync({ userId, db, api, ...options }: AccountSyncOptions): PlanSync {
  return createPlanSync({
    ...options,
    // Kysely's type does not narrow to some of a database's tables by itself.
    db: db as Promise<unknown> as Promise<PlanDatabase>,
    name: accountDatabaseName(userId),
    recorder: RUNNER,
    push: (planId, commands) =>
      api.request({ method: 'POST', path: `/plans/${planId}/commands`, body: { commands } }),
    openDownlink: (replica, wake) => openDownlink(options.platform, api, replica, wake),
  });
}
