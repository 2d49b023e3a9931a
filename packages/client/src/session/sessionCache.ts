import type { Profile, ProfileChange } from '@pace/core/account/types';
import type { Units } from '@pace/core/plan/types';
import { Mutex } from 'async-mutex';
import { atom, type Atom } from 'jotai/vanilla';
import type { Platform } from '../platform/platform';
import type { Store } from '../store';

interface CachedAccount {
  /** As the server last gave it. */
  profile: Profile;
  expired: boolean;
}

/** What is still owed for an account that has signed out here. It outlives a restart. */
export interface Farewell {
  user_id: string;
  step: 'erase_copy' | 'end_session';
}

export interface CachedSession {
  account: CachedAccount | null;
  /** By user id, since changes that wait for a signal outlast signing out. */
  unsent: Record<string, ProfileChange>;
  /** For a follower with no account. */
  device_units: Units;
  farewells: Farewell[];
}

/** The session as it rests on the device, the same in every browser tab. */
export interface SessionCache {
  /** `null` until it has been read. */
  cachedAtom: Atom<CachedSession | null>;
  read(): Promise<CachedSession>;
  update(change: (cached: CachedSession) => Partial<CachedSession>): Promise<CachedSession>;
  /** Does nothing if that account is no longer the one signed in. */
  updateAccount(
    userId: string,
    change: (account: CachedAccount) => Partial<CachedAccount>,
  ): Promise<void>;
  close(): void;
}

const KEY = 'session.v1';
const NO_SESSION: CachedSession = { account: null, unsent: {}, device_units: 'mi', farewells: [] };

export function createSessionCache(
  { quickStore, siblings }: Pick<Platform, 'quickStore' | 'siblings'>,
  store: Store,
): SessionCache {
  // Kept as text, so that reading the same session again wakes nobody.
  const textAtom = atom<string | null>(null);
  const turns = new Mutex();

  const update: SessionCache['update'] = (change) =>
    turns.runExclusive(async () => {
      const textBefore = (await quickStore.get(KEY)) ?? JSON.stringify(NO_SESSION);
      const before: CachedSession = JSON.parse(textBefore);
      const after = { ...before, ...change(before) };
      const text = JSON.stringify(after);
      if (text !== textBefore) {
        await quickStore.set(KEY, text);
        siblings.announce(KEY, text);
      }
      store.set(textAtom, text);
      return after;
    });
  const read = () => update(() => ({}));

  // Where storage is barred, a follower can still watch; signing in then shows the fault.
  read().catch(() => store.set(textAtom, JSON.stringify(NO_SESSION)));

  return {
    cachedAtom: atom((get) => JSON.parse(get(textAtom) ?? 'null')),
    read,
    update,
    async updateAccount(userId, change) {
      await update(({ account }) =>
        account?.profile.id === userId ? { account: { ...account, ...change(account) } } : {},
      );
    },
    // The message carries the text, since it can arrive before the other tab's write shows here.
    close: siblings.listen(KEY, (text) => store.set(textAtom, text)),
  };
}
