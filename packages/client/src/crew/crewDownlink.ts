import type { TaggedPlan } from '@pace/core/sync/protocol';
import {
  readConfirmed,
  readTags,
  storeConfirmed,
  storeUnlessOvertaken,
} from '../plans/confirmedPlans';
import type { Replica } from '../plans/replica';
import type { Downlink } from '../sync/planSync';

export interface CrewDownlink extends Downlink {
  hear(current: TaggedPlan | null): void;
}

/**
 * The live feed and the replies to the outbox travel apart, so news can be older than the stored
 * plan, and storing it would hide a time just sent. What looks older is settled by asking again.
 */
export function createCrewDownlink(
  replica: Replica,
  wake: () => void,
  fetchPlan: () => Promise<TaggedPlan | null>,
): CrewDownlink {
  let doubtCount = 0;
  let settledCount = 0;

  function storeIfNewer(current: TaggedPlan): Promise<void> {
    const { id, updated_at } = current.plan;
    return replica.write(async (trx, touch) => {
      if ((await readTags(trx)).get(id) === current.tag) return;
      const [stored] = await readConfirmed(trx, [id]);
      if (stored && stored.updated_at >= updated_at) {
        doubtCount += 1;
        return;
      }
      await storeConfirmed(trx, id, current);
      touch(id);
    });
  }

  function dropPlan(): Promise<void> {
    return replica.write(async (trx, touch) => {
      for (const id of (await readTags(trx)).keys()) {
        await storeConfirmed(trx, id, null);
        touch(id);
      }
    });
  }

  async function settleDoubt(): Promise<void> {
    const askedAtCount = doubtCount;
    if (askedAtCount === settledCount) return;
    const tags = await replica.read(readTags);
    const current = await fetchPlan();
    if (current) {
      const { id } = current.plan;
      await replica.write(async (trx, touch) => {
        if (await storeUnlessOvertaken(trx, { id, tag: tags.get(id) ?? null }, current)) touch(id);
      });
    } else await dropPlan();
    settledCount = askedAtCount;
  }

  return {
    liveStep: { run: settleDoubt },
    otherSteps: [],
    onChance() {},
    close() {},
    hear(current) {
      // News proves that there is signal, so it is also the moment to send.
      void (current ? storeIfNewer(current) : dropPlan()).catch(() => (doubtCount += 1)).then(wake);
    },
  };
}
