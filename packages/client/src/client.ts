import { atom, createStore, type Atom } from 'jotai/vanilla';
import { createCatalogStore, type CatalogStore } from './catalog/catalogStore';
import { createCrewStore, type CrewStore } from './crew/crewStore';
import { createFollowingStore } from './following/followingStore';
import type { FollowingStore } from './following/types';
import { createRaceMemory, raceMemoryKey } from './plans/raceMemory';
import type { PlanStore } from './plans/types';
import type { Platform } from './platform/platform';
import { createRequestStore, type RequestStore } from './requests/requestStore';
import { createSessionStore } from './session/sessionStore';
import type { SessionStore } from './session/types';
import { createShareStore, type ShareStore } from './sharing/shareStore';
import { accountDatabaseName, openAccountDatabase } from './storage/accountDatabase';
import type { Store } from './store';
import { createAccountSync } from './sync/accountSync';
import type { Sync } from './sync/types';
import { createUsage, type Usage } from './usage/usage';

/** The stores that belong to one signed-in runner. */
export interface AccountClient {
  userId: string;
  plans: PlanStore;
  /** Whether a race was live when the app was last open; `null` until that has been read. */
  wasRacingAtom: Atom<boolean | null>;
  sync: Sync;
  shares: ShareStore;
  requests: RequestStore;
  close(): Promise<void>;
}

/** Everything that the screens use. */
export interface Client {
  platform: Platform;
  store: Store;
  session: SessionStore;
  catalog: CatalogStore;
  following: FollowingStore;
  crew: CrewStore;
  usage: Usage;
  /** Changes in step with the session. */
  accountAtom: Atom<AccountClient | null>;
  close(): Promise<void>;
}

export function createClient(platform: Platform): Client {
  const store = createStore();
  const accountAtom = atom<AccountClient | null>(null);
  let lastClosing: Promise<unknown> = Promise.resolve();

  const session = createSessionStore(platform, store, {
    wakeSender: () => store.get(accountAtom)?.sync.wake(),
    async eraseAccountData(userId) {
      await lastClosing;
      await platform.sql.erase(accountDatabaseName(userId));
      await platform.quickStore.remove(raceMemoryKey(userId));
      await usage.erase(userId);
    },
  });
  const usage = createUsage(platform, store, session);
  const catalog = createCatalogStore(platform, store);
  const following = createFollowingStore(platform, store, session);
  const crew = createCrewStore(platform, store, following);

  function openAccount(userId: string): AccountClient {
    const db = lastClosing.then(() => openAccountDatabase(platform.sql, userId));
    const api = session.apiFor(userId);
    const wakeSender = (): void => planSync.sync.wake();
    const requests = createRequestStore({ platform, store, db, api, wakeSender });
    const profileTask = session.profileTask(userId);
    const tasks = [requests.task, profileTask, usage.task(userId)];
    const planSync = createAccountSync({ platform, store, userId, db, api, tasks });
    const { plans } = planSync;
    const raceMemory = createRaceMemory(platform.quickStore, store, { userId, plans });
    return {
      userId,
      plans,
      wasRacingAtom: raceMemory.wasRacingAtom,
      sync: planSync.sync,
      shares: createShareStore({ platform, store, db, api, sync: planSync.sync, profileTask }),
      requests,
      async close() {
        raceMemory.close();
        await planSync.close();
        await (await db).destroy();
      },
    };
  }

  function switchAccount(userId: string | null): void {
    const open = store.get(accountAtom);
    if ((open?.userId ?? null) === userId) return;
    // A database that never opened has nothing to close, and the screens have already said why.
    if (open) lastClosing = Promise.allSettled([open.close()]);
    store.set(accountAtom, userId === null ? null : openAccount(userId));
  }

  const stopFollowingSession = store.sub(session.sessionAtom, () => {
    const current = store.get(session.sessionAtom);
    switchAccount(current.state === 'signedIn' ? current.profile.id : null);
  });

  return {
    platform,
    store,
    session,
    catalog,
    following,
    crew,
    usage,
    accountAtom,
    async close() {
      stopFollowingSession();
      switchAccount(null);
      following.close();
      session.close();
      await Promise.all([lastClosing, catalog.close(), crew.close()]);
    },
  };
}
