import { SYNC_LIMITS } from '@pace/core/sync/limits';
import type {
  Digest,
  PlanTag,
  PlanVersion,
  PullReply,
  SyncNotice,
  TagsReply,
} from '@pace/core/sync/protocol';
import type { Api } from '../http/api';
import {
  readDigest,
  readLiveVersions,
  readTags,
  readVersions,
  storeUnlessOvertaken,
} from '../plans/confirmedPlans';
import type { Replica } from '../plans/replica';

/** Each pull gives `true` after a request, and makes none unless there is reason to. */
interface Puller {
  hear(notice: SyncNotice): void;
  /** Notices may have been missed. */
  doubt(): void;
  pullLive(): Promise<boolean>;
  pullOthers(): Promise<boolean>;
}

export function createPuller(replica: Replica, api: Api): Puller {
  /** The server's tags, as heard or listed, of plans that may have changed. */
  const heardTags = new Map<string, PlanTag | null>();
  /** A reason to compare with the server. With no digest in it, the server has to be asked. */
  let doubt: { digest?: Digest } | null = {};
  let isBehind = false;
  let pageSize: number = SYNC_LIMITS.plansPerPull;

  async function fetchPlans(plans: PlanVersion[]): Promise<void> {
    const heardBefore = plans.map(({ id }) => heardTags.get(id));
    const { changes, digest } = await api.request<PullReply>({
      method: 'POST',
      path: '/sync/pull',
      body: { plans },
    });
    if (changes.length > 0) {
      await replica.write(async (trx, touch) => {
        for (const asked of plans) {
          const change = changes.find(({ id }) => id === asked.id);
          if (change && (await storeUnlessOvertaken(trx, asked, change.current))) touch(asked.id);
        }
      });
    }
    isBehind = digest !== (await replica.read(readDigest));
    for (const [index, { id }] of plans.entries()) {
      if (heardTags.get(id) === heardBefore[index]) heardTags.delete(id);
    }
  }

  /** The only request that grows with the account, so it is the last resort. */
  async function listDifferences(): Promise<void> {
    const { plans } = await api.request<TagsReply>({ method: 'GET', path: '/sync/tags' });
    const unlisted = await replica.read(readTags);
    for (const { id, tag } of plans) {
      if (unlisted.get(id) !== tag) heardTags.set(id, tag);
      unlisted.delete(id);
    }
    for (const id of unlisted.keys()) heardTags.set(id, null);
    isBehind = false;
  }

  function isOutdated({ id, tag }: PlanVersion): boolean {
    // Most notices are the echo of this device's own commands.
    if (heardTags.get(id) === tag) heardTags.delete(id);
    return heardTags.has(id);
  }

  async function nextOutdated(): Promise<PlanVersion[]> {
    while (heardTags.size > 0) {
      const planIds = [...heardTags.keys()].slice(0, pageSize);
      const outdated = (await replica.read((db) => readVersions(db, planIds))).filter(isOutdated);
      if (outdated.length > 0) return outdated;
    }
    return [];
  }

  return {
    hear(notice) {
      if (notice.type === 'plan') heardTags.set(notice.id, notice.tag);
      else doubt = { digest: notice.digest };
    },

    doubt() {
      doubt = {};
    },

    async pullLive() {
      const raised = doubt;
      if (!raised && heardTags.size === 0) return false;
      const live = await replica.read(readLiveVersions);
      const mustAsk =
        live.some(isOutdated) ||
        (raised !== null && raised.digest !== (await replica.read(readDigest)));
      if (mustAsk) await fetchPlans(live);
      if (doubt === raised) doubt = null;
      return mustAsk;
    },

    async pullOthers() {
      const outdated = await nextOutdated();
      if (outdated.length > 0) {
        // After a failure the pages start small again, so that a weak signal still gets somewhere.
        const nextPageSize = Math.min(2 * pageSize, SYNC_LIMITS.plansPerPull);
        pageSize = 1;
        await fetchPlans(outdated);
        pageSize = nextPageSize;
        return true;
      }
      if (!isBehind) return false;
      await listDifferences();
      return true;
    },
  };
}
