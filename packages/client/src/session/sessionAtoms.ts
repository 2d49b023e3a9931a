import { atom, type Atom } from 'jotai/vanilla';
import type { CachedSession } from './sessionCache';
import type { Session, SessionStore } from './types';

function toSession(cached: CachedSession | null): Session {
  if (!cached) return { state: 'loading' };
  if (!cached.account) return { state: 'signedOut' };
  const { profile, expired } = cached.account;
  return { state: 'signedIn', profile: { ...profile, ...cached.unsent[profile.id] }, expired };
}

export function createSessionAtoms(
  cachedAtom: Atom<CachedSession | null>,
): Pick<SessionStore, 'sessionAtom' | 'unitsAtom'> {
  const sessionAtom = atom((get) => toSession(get(cachedAtom)));
  const unitsAtom = atom((get) => {
    const session = get(sessionAtom);
    if (session.state === 'signedIn') return session.profile.units;
    return get(cachedAtom)?.device_units ?? 'mi';
  });
  return { sessionAtom, unitsAtom };
}
