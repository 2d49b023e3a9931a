import { toInstant } from '@pace/core/time/instant';
import { MAX_USAGE_BATCH, type UsageEvent, type UsageEventName } from '@pace/core/usage/events';
import { Mutex } from 'async-mutex';
import { newId } from '../ids';
import type { Platform } from '../platform/platform';
import type { SessionStore } from '../session/types';
import type { Store } from '../store';
import type { BackgroundTask } from '../sync/backgroundTask';

export interface Usage {
  /** Never waits, fails or starts a request: the event leaves behind the account's next sync. */
  track(name: UsageEventName): void;
  task(userId: string): BackgroundTask;
  erase(userId: string): Promise<void>;
}

export function createUsage(
  { quickStore, clock }: Pick<Platform, 'quickStore' | 'clock'>,
  store: Store,
  { sessionAtom, apiFor }: Pick<SessionStore, 'sessionAtom' | 'apiFor'>,
): Usage {
  const turns = new Mutex();
  const keyOf = (userId: string) => `usage.v1.${userId}`;

  async function readQueue(userId: string): Promise<UsageEvent[]> {
    return JSON.parse((await quickStore.get(keyOf(userId))) ?? '[]');
  }

  function changeQueue(userId: string, change: (queue: UsageEvent[]) => UsageEvent[]) {
    return turns.runExclusive(async () => {
      const queue = change(await readQueue(userId));
      if (queue.length > 0) await quickStore.set(keyOf(userId), JSON.stringify(queue));
      else await quickStore.remove(keyOf(userId));
    });
  }

  function consentingUserId(): string | null {
    const session = store.get(sessionAtom);
    return session.state === 'signedIn' && session.profile.share_usage ? session.profile.id : null;
  }

  const erase = (userId: string) => changeQueue(userId, () => []);

  async function send(userId: string): Promise<void> {
    const events = await turns.runExclusive(() => readQueue(userId));
    if (events.length === 0) return;
    if (consentingUserId() !== userId) return erase(userId);
    await apiFor(userId).request({ method: 'POST', path: '/usage', body: { events } });
    const sentIds = new Set(events.map(({ id }) => id));
    await changeQueue(userId, (queue) => queue.filter(({ id }) => !sentIds.has(id)));
  }

  return {
    track(name) {
      const userId = consentingUserId();
      if (!userId) return;
      const occurred_on = toInstant(clock.nowMs()).slice(0, 10);
      const add = (queue: UsageEvent[]) =>
        [...queue, { id: newId(), name, occurred_on }].slice(-MAX_USAGE_BATCH);
      // A count that cannot be stored is not worth troubling the runner with.
      changeQueue(userId, add).catch(() => {});
    },
    // These are not the user's work, so signing out does not warn of them.
    task: (userId) => ({ run: () => send(userId), countUnsent: async () => 0 }),
    erase,
  };
}
