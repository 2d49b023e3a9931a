import { isWellFormed } from '@pace/core/sharing/links';
import type { ShareLink } from '@pace/core/sharing/types';
import { atom, type Atom, type Getter } from 'jotai/vanilla';
import { selectAtom } from 'jotai/vanilla/utils';
import { sendRequest, type HttpLink } from '../http/request';
import { keepFresh } from '../keepFresh';
import { newId } from '../ids';
import type { Loadable } from '../loadable';
import type { Platform } from '../platform/platform';
import type { SessionStore } from '../session/types';
import type { Store } from '../store';
import { createFollowCache } from './followCache';
import type { FeedAccess } from './liveFeed';
import { createMembership, withoutOtherAccounts, type Caller } from './membership';
import { createRunnerAtom, THROTTLED_MESSAGE, type LinkMemory } from './runnerAtom';
import type { Follow, FollowedRunner, FollowingStore } from './types';
import type { FeedPlatform } from './watchFeed';

type FollowingPlatform = FeedPlatform & HttpLink & Pick<Platform, 'quickStore' | 'siblings'>;

const LIST_ORDER = ['live', 'draft', 'completed', 'unknown'];
const UNKNOWN_LINK_MESSAGE =
  'No plan is shared under this code. Check it, or ask the runner for a new one.';

/** Where storage is full or barred, a follower can still watch. */
function ifStorageWorks<Value>(work: Promise<Value>): Promise<Value | null> {
  return work.catch(() => null);
}

/** Most news of a runner leaves the list as it was. */
function isSameList(a: Loadable<Follow[]>, b: Loadable<Follow[]>): boolean {
  if (a.state !== 'ready' || b.state !== 'ready') return a === b;
  return a.value.length === b.value.length && a.value.every((one, index) => one === b.value[index]);
}

export function createFollowingStore(
  platform: FollowingPlatform,
  store: Store,
  { sessionAtom, apiFor }: Pick<SessionStore, 'sessionAtom' | 'apiFor'>,
): FollowingStore {
  const followsAtom = atom<Loadable<Follow[]>>({ state: 'loading' });
  const runnerAtoms = new Map<string, Atom<Loadable<FollowedRunner>>>();
  const malformedAtom = atom<Loadable<FollowedRunner>>({ state: 'missing' });
  const cache = createFollowCache(platform, showFollows);
  const membership = createMembership(cache, currentCaller);

  function showFollows(follows: Follow[]): void {
    const value = follows.filter(({ status }) => status !== 'left');
    const shown = store.get(followsAtom);
    // News of one runner has the list read, which must not draw all the others again.
    if (shown.state === 'ready' && JSON.stringify(shown.value) === JSON.stringify(value)) return;
    store.set(followsAtom, { state: 'ready', value });
  }

  function currentCaller(): Caller {
    const session = store.get(sessionAtom);
    if (session.state === 'signedIn') {
      return { ...apiFor(session.profile.id), userId: session.profile.id };
    }
    return { request: (request) => sendRequest(platform, request), userId: null };
  }

  async function accessTo({ kind, token }: ShareLink): Promise<FeedAccess> {
    const shown = store.get(followsAtom);
    const findIn = (follows: Follow[] | null) => follows?.find((follow) => follow.token === token);
    const known =
      findIn(shown.state === 'ready' ? shown.value : null) ??
      findIn(await ifStorageWorks(cache.read()));
    return { kind, token, followId: known?.follow_id ?? newId() };
  }

  async function admit({ kind, token, followId }: FeedAccess): Promise<void> {
    // A crew link can hold unsent times, so it never leaves with an account.
    const account_id = kind === 'crew' ? null : currentCaller().userId;
    const owner = { account_id, seen_in_account: false, of_device: account_id === null };
    const added: Follow = {
      kind,
      token,
      follow_id: followId,
      status: 'following',
      joined: false,
      ...owner,
    };
    await cache.update((follows) =>
      follows.some((follow) => follow.token === token && follow.status === 'following')
        ? follows
        : [added, ...follows.filter((follow) => follow.token !== token)],
    );
    void membership.push();
  }

  function memoryOf(link: ShareLink): LinkMemory {
    return {
      recall: async () => ({
        access: await accessTo(link),
        sighting: await ifStorageWorks(cache.readSighting(link.token)),
      }),
      admit: (access) => void ifStorageWorks(admit(access)),
      keep(sighting) {
        void ifStorageWorks(cache.keepSighting(link.token, sighting)).then(membership.push);
      },
      markNotShared: () => void ifStorageWorks(cache.patch(link.token, { status: 'not_shared' })),
    };
  }

  function runnerAtom(link: ShareLink): Atom<Loadable<FollowedRunner>> {
    if (!isWellFormed(link)) return malformedAtom;
    const found = runnerAtoms.get(link.token) ?? createRunnerAtom(platform, store, memoryOf(link));
    runnerAtoms.set(link.token, found);
    return found;
  }

  function inOrderOfInterest(get: Getter): Loadable<Follow[]> {
    const follows = get(followsAtom);
    if (follows.state !== 'ready') return follows;
    const rank = (follow: Follow): number => {
      const runner = follow.status === 'following' ? get(runnerAtom(follow)) : null;
      return LIST_ORDER.indexOf(
        runner?.state === 'ready' ? runner.value.view.plan.status : 'unknown',
      );
    };
    const ranked = follows.value.map((follow) => ({ follow, rank: rank(follow) }));
    return {
      ...follows,
      value: ranked.sort((a, b) => a.rank - b.rank).map(({ follow }) => follow),
    };
  }

  async function followSession(): Promise<void> {
    if (store.get(sessionAtom).state === 'loading') return;
    await cache.update((follows) => withoutOtherAccounts(follows, currentCaller().userId));
    await membership.push();
  }
  const onSession = () => void followSession().catch(() => showFollows([]));
  const stopFollowingSession = store.sub(sessionAtom, onSession);
  onSession();

  followsAtom.onMount = () => keepFresh(platform, membership.pushAndPull);

  return {
    followsAtom: selectAtom(atom(inOrderOfInterest), (follows) => follows, isSameList),
    readFollows: cache.read,
    runnerAtom,
    async follow(link) {
      const access = await accessTo(link);
      const { type } = await platform.liveFeed.read(access);
      if (type !== 'view') {
        throw new Error(type === 'throttled' ? THROTTLED_MESSAGE : UNKNOWN_LINK_MESSAGE);
      }
      await ifStorageWorks(admit(access));
    },
    async unfollow({ kind, token }) {
      if (kind === 'crew') await cache.update((all) => all.filter((one) => one.token !== token));
      else await cache.patch(token, { status: 'left' });
      void membership.push();
    },
    close() {
      stopFollowingSession();
      cache.close();
    },
  };
}
