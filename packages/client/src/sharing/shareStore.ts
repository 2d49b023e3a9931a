import type { LinkKind, PlanLinks } from '@pace/core/sharing/types';
import { atom, type Atom, type PrimitiveAtom } from 'jotai/vanilla';
import type { Api } from '../http/api';
import { OfflineError, ServerError } from '../http/errors';
import { keepFresh } from '../keepFresh';
import type { Loadable } from '../loadable';
import { perKey } from '../perKey';
import type { Platform } from '../platform/platform';
import type { AccountDatabase } from '../storage/accountDatabase';
import type { Store } from '../store';
import type { BackgroundTask } from '../sync/backgroundTask';
import type { Sync } from '../sync/types';

const NO_LINKS: PlanLinks = { code: null, crew_secret: null, followers: [] };
const SYNC_WAIT_MS = 15_000;
const FOLLOWERS_REFRESH_MS = 5_000;

/** The links that the signed-in runner has handed out. */
export interface ShareStore {
  /** Shows the device's copy at once, and keeps asking the server while it is watched. */
  linksAtom(planId: string): Atom<Loadable<PlanLinks>>;
  /** Like `revoke`, it needs a connection, and rejects with a message for the user. */
  create(planId: string, kind: LinkKind): Promise<void>;
  revoke(planId: string, kind: LinkKind): Promise<void>;
}

interface ShareStoreOptions {
  platform: Pick<Platform, 'clock' | 'network'>;
  store: Store;
  db: Promise<AccountDatabase>;
  api: Api;
  sync: Pick<Sync, 'statusAtom' | 'wake'>;
  /** Sends a display name that has only just been typed. */
  profileTask: BackgroundTask;
}

function isUnknownPlan(error: unknown): boolean {
  return error instanceof ServerError && error.code === 'no_such_plan';
}

/** Resolves once nothing of the plan waits in the outbox, or when the wait has been long enough. */
function waitForSync({ platform, store, sync }: ShareStoreOptions, planId: string): Promise<void> {
  const isSent = () => !store.get(sync.statusAtom).queues.some((queue) => queue.planId === planId);
  return new Promise((resolve) => {
    if (isSent()) return resolve();
    const cancelTimer = platform.clock.after(SYNC_WAIT_MS, finish);
    const stopWatching = store.sub(sync.statusAtom, () => isSent() && finish());
    function finish(): void {
      cancelTimer();
      stopWatching();
      resolve();
    }
  });
}

export function createShareStore(options: ShareStoreOptions): ShareStore {
  const { platform, store, db, api } = options;
  const linksAtom = perKey(createLinksAtom);
  let changeCount = 0;

  async function readCached(planId: string): Promise<PlanLinks | null> {
    const links = (await db).selectFrom('plan_links').select('links');
    const row = await links.where('plan_id', '=', planId).executeTakeFirst();
    return JSON.parse(row?.links ?? 'null');
  }

  async function keep(planId: string, links: PlanLinks): Promise<void> {
    store.set(linksAtom(planId), { state: 'ready', value: links });
    const row = { plan_id: planId, links: JSON.stringify(links) };
    await (await db).replaceInto('plan_links').values(row).execute();
  }

  function showUnlessReady(planId: string, loadable: Loadable<PlanLinks>): void {
    store.set(linksAtom(planId), (shown) => (shown.state === 'ready' ? shown : loadable));
  }

  async function refresh(planId: string): Promise<void> {
    const countBefore = changeCount;
    try {
      const cached = await readCached(planId);
      if (cached) showUnlessReady(planId, { state: 'ready', value: cached });
      const links = await api
        .request<PlanLinks>({ method: 'GET', path: `/plans/${planId}/links` })
        .catch((error: unknown) => (isUnknownPlan(error) ? NO_LINKS : Promise.reject(error)));
      // A slow answer must not bring back a link that was revoked meanwhile.
      if (changeCount === countBefore) await keep(planId, links);
    } catch (error) {
      const failure = { state: 'failed', message: (error as Error).message } as const;
      showUnlessReady(planId, error instanceof OfflineError ? { state: 'offline' } : failure);
    }
  }

  function createLinksAtom(planId: string): PrimitiveAtom<Loadable<PlanLinks>> {
    const created = atom<Loadable<PlanLinks>>({ state: 'loading' });
    created.onMount = () => keepFresh(platform, () => refresh(planId), FOLLOWERS_REFRESH_MS);
    return created;
  }

  async function change(method: 'PUT' | 'DELETE', planId: string, kind: LinkKind): Promise<void> {
    const links = await api.request<PlanLinks>({ method, path: `/plans/${planId}/links/${kind}` });
    changeCount += 1;
    await keep(planId, links);
  }

  return {
    linksAtom,
    async create(planId, kind) {
      await options.profileTask.run();
      options.sync.wake();
      try {
        await change('PUT', planId, kind);
      } catch (error) {
        if (!isUnknownPlan(error)) throw error;
        await waitForSync(options, planId);
        await change('PUT', planId, kind);
      }
    },
    revoke: (planId, kind) => change('DELETE', planId, kind),
  };
}
