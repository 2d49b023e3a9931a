import { cleanCrewName } from '@pace/core/sharing/crewMember';
import type { CrewMember } from '@pace/core/sharing/types';
import { atom, type Atom, type PrimitiveAtom } from 'jotai/vanilla';
import type { Follow, FollowingStore } from '../following/types';
import { newId } from '../ids';
import type { Loadable } from '../loadable';
import type { Platform } from '../platform/platform';
import type { Store } from '../store';
import type { CrewDesk } from './crewDesk';

const MEMBER_KEY = 'crew-member.v1';

export interface CrewStore {
  /** What followers see beside this device's times. It is empty until one is given. */
  nameAtom: Atom<string>;
  setName(name: string): Promise<void>;
  /** The same atom for the same secret. While it is watched, the desk hears the live feed. */
  deskAtom(secret: string): Atom<Loadable<CrewDesk>>;
  countUnsent(secret: string): Promise<number>;
  /** Takes the link off this device, with any times that were never sent. */
  leave(secret: string): Promise<void>;
  close(): Promise<void>;
}

export function createCrewStore(
  platform: Platform,
  store: Store,
  following: FollowingStore,
): CrewStore {
  const memberAtom = atom<CrewMember>({ key: newId(), name: '' });
  const desks = new Map<string, Promise<CrewDesk>>();
  const deskAtoms = new Map<string, PrimitiveAtom<Loadable<CrewDesk>>>();
  let isClosed = false;

  async function updateMember(change: Partial<CrewMember>): Promise<void> {
    const stored = JSON.parse((await platform.quickStore.get(MEMBER_KEY)) ?? '{}');
    const member: CrewMember = { ...store.get(memberAtom), ...stored, ...change };
    await platform.quickStore.set(MEMBER_KEY, JSON.stringify(member));
    store.set(memberAtom, member);
  }

  /** Loaded on demand, so that a read-only follower never downloads the outbox. */
  async function open(follow: Follow): Promise<CrewDesk> {
    const [{ openCrewDesk }] = await Promise.all([import('./crewDesk'), updateMember({})]);
    return openCrewDesk(platform, store, follow, () => store.get(memberAtom));
  }

  /** `null` for a link that the server has never accepted, which gets no database. */
  async function findDesk(secret: string): Promise<CrewDesk | null> {
    const follow = (await following.readFollows()).find(({ token }) => token === secret);
    if (!follow || isClosed) return null;
    const desk = desks.get(secret) ?? open(follow);
    desks.set(secret, desk);
    desk.catch(() => desks.delete(secret));
    return desk;
  }

  function createDeskAtom(secret: string): PrimitiveAtom<Loadable<CrewDesk>> {
    const deskAtom = atom<Loadable<CrewDesk>>({ state: 'loading' });
    const newsAtom = atom((get) => {
      const runner = get(following.runnerAtom({ kind: 'crew', token: secret }));
      if (runner.state === 'ready') return runner.value.view;
      return runner.state === 'missing' ? null : undefined;
    });

    async function passOnNews(): Promise<void> {
      const hadNews = Boolean(store.get(newsAtom));
      const desk = await findDesk(secret);
      const news = store.get(newsAtom);
      if (!desk && hadNews) throw new Error('Its storage is full or switched off.');
      if (!desk) return store.set(deskAtom, { state: 'missing' });
      if (store.get(deskAtom).state !== 'ready')
        store.set(deskAtom, { state: 'ready', value: desk });
      if (news !== undefined) desk.hear(news);
    }

    function onNews(): void {
      passOnNews().catch(({ message }: Error) => store.set(deskAtom, { state: 'failed', message }));
    }

    deskAtom.onMount = () => {
      onNews();
      return store.sub(newsAtom, onNews);
    };
    return deskAtom;
  }

  /** Times left from the last visit are sent without anybody opening their dashboard. */
  async function resumeSending(): Promise<void> {
    for (const { kind, token, status } of await following.readFollows()) {
      if (kind === 'crew' && status === 'following') await findDesk(token);
    }
  }
  // The dashboard reports the fault when it is opened.
  resumeSending().catch(() => {});

  return {
    nameAtom: atom((get) => get(memberAtom).name),
    setName: (name) => updateMember({ name: cleanCrewName(name) }),
    deskAtom(secret) {
      const deskAtom = deskAtoms.get(secret) ?? createDeskAtom(secret);
      deskAtoms.set(secret, deskAtom);
      return deskAtom;
    },
    countUnsent: async (secret) => (await findDesk(secret))?.sync.countUnsent() ?? 0,
    async leave(secret) {
      const desk = await findDesk(secret);
      await following.unfollow({ kind: 'crew', token: secret });
      desks.delete(secret);
      deskAtoms.delete(secret);
      await desk?.erase();
    },
    async close() {
      isClosed = true;
      for (const desk of desks.values()) await (await desk).close();
    },
  };
}
