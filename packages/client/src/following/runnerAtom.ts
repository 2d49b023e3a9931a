import type { FeedMessage, FollowerView } from '@pace/core/sharing/types';
import { minutesBetween, toEpochMs } from '@pace/core/time/instant';
import type { Instant } from '@pace/core/time/types';
import { atom, type Atom } from 'jotai/vanilla';
import type { Loadable } from '../loadable';
import type { Unsubscribe } from '../platform/device';
import type { Store } from '../store';
import type { FeedAccess } from './liveFeed';
import type { FollowedRunner, Sighting } from './types';
import { watchFeed, type Connection, type FeedPlatform } from './watchFeed';

export const THROTTLED_MESSAGE =
  'Too many wrong codes were tried from this network. Try again in ten minutes.';

/** The device's memory of one link. */
export interface LinkMemory {
  recall(): Promise<{ access: FeedAccess; sighting: Sighting | null }>;
  /** The server has accepted the link. */
  admit(access: FeedAccess): void;
  keep(sighting: Sighting): void;
  markNotShared(): void;
}

export function createRunnerAtom(
  platform: FeedPlatform,
  store: Store,
  memory: LinkMemory,
): Atom<Loadable<FollowedRunner>> {
  const sightingAtom = atom<Loadable<Sighting>>({ state: 'loading' });
  const connectionAtom = atom<Connection>('connecting');

  function lastSighting(): Sighting | null {
    const known = store.get(sightingAtom);
    return known.state === 'ready' ? known.value : null;
  }

  function hear(view: FollowerView, serverTime: Instant): void {
    const before = lastSighting();
    const clock_offset_ms = toEpochMs(serverTime) - platform.clock.nowMs();
    const sighting = { view, heard_at: serverTime, clock_offset_ms };
    store.set(sightingAtom, { state: 'ready', value: sighting });
    const looksAlike = before?.view === view && minutesBetween(before.heard_at, serverTime) === 0;
    if (!looksAlike) memory.keep(sighting);
  }

  function onMessage(message: FeedMessage): void {
    const before = lastSighting();
    switch (message.type) {
      case 'view':
        return hear(message.view, message.server_time);
      case 'heartbeat':
        return before ? hear(before.view, message.server_time) : undefined;
      case 'throttled':
        if (!before) store.set(sightingAtom, { state: 'failed', message: THROTTLED_MESSAGE });
        return;
      case 'not_shared':
        store.set(sightingAtom, { state: 'missing' });
        memory.markNotShared();
    }
  }

  function watch(access: FeedAccess): Unsubscribe {
    let isAdmitted = false;
    return watchFeed(platform, access, {
      heldView: () => lastSighting()?.view ?? null,
      onConnection: (connection) => store.set(connectionAtom, connection),
      onMessage(message) {
        if (message.type === 'view' && !isAdmitted) memory.admit(access);
        isAdmitted ||= message.type === 'view';
        onMessage(message);
      },
    });
  }

  sightingAtom.onMount = () => {
    let isWatched = true;
    let stop: Unsubscribe | undefined;
    void memory.recall().then(({ access, sighting }) => {
      if (!isWatched) return;
      if (sighting && !lastSighting()) store.set(sightingAtom, { state: 'ready', value: sighting });
      const connect = (): void => void (stop = watch(access));
      // What the device remembers is drawn before a whole list of runners starts to connect.
      if (sighting) stop = platform.clock.after(0, connect);
      else connect();
    });
    return () => {
      isWatched = false;
      stop?.();
      store.set(connectionAtom, 'connecting');
    };
  };

  return atom((get): Loadable<FollowedRunner> => {
    const known = get(sightingAtom);
    const connection = get(connectionAtom);
    if (known.state === 'ready') return { state: 'ready', value: { ...known.value, connection } };
    return known.state === 'loading' && connection === 'offline' ? { state: 'offline' } : known;
  });
}
