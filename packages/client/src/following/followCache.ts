import { Mutex } from 'async-mutex';
import type { Platform } from '../platform/platform';
import type { Follow, Sighting } from './types';

const LIST_KEY = 'follows.v1';

/** What a follower's device remembers. It needs no SQLite, so a dashboard never waits for that. */
export interface FollowCache {
  read(): Promise<Follow[]>;
  /** Also drops the sighting of every link that is no longer followed. */
  update(change: (follows: Follow[]) => Follow[]): Promise<Follow[]>;
  patch(token: string, fields: Partial<Follow>): Promise<unknown>;
  readSighting(token: string): Promise<Sighting | null>;
  /** Does nothing unless the link is followed, so a late save cannot bring a copy back. */
  keepSighting(token: string, sighting: Sighting): Promise<void>;
  close(): void;
}

function sightingKey(token: string): string {
  return `sighting.v1.${token}`;
}

function isFollowed(follows: Follow[], token: string): boolean {
  return follows.some((follow) => follow.token === token && follow.status === 'following');
}

export function createFollowCache(
  { quickStore, siblings }: Pick<Platform, 'quickStore' | 'siblings'>,
  onChange: (follows: Follow[]) => void,
): FollowCache {
  const turns = new Mutex();
  const readList = async (): Promise<Follow[]> =>
    JSON.parse((await quickStore.get(LIST_KEY)) ?? '[]');

  const update: FollowCache['update'] = (change) =>
    turns.runExclusive(async () => {
      const before = await readList();
      const after = change(before);
      const text = JSON.stringify(after);
      if (text !== JSON.stringify(before)) {
        for (const { token } of before) {
          if (!isFollowed(after, token)) await quickStore.remove(sightingKey(token));
        }
        await quickStore.set(LIST_KEY, text);
        siblings.announce(LIST_KEY, text);
      }
      onChange(after);
      return after;
    });

  return {
    update,
    read: () => update((follows) => follows),
    patch: (token, fields) =>
      update((follows) =>
        follows.map((old) => (old.token === token ? { ...old, ...fields } : old)),
      ),
    readSighting: (token) =>
      turns.runExclusive(async () =>
        JSON.parse((await quickStore.get(sightingKey(token))) ?? 'null'),
      ),
    keepSighting: (token, sighting) =>
      turns.runExclusive(async () => {
        if (!isFollowed(await readList(), token)) return;
        await quickStore.set(sightingKey(token), JSON.stringify(sighting));
      }),
    close: siblings.listen(LIST_KEY, (text) => onChange(JSON.parse(text))),
  };
}
