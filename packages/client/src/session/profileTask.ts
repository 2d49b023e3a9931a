import type { ProfileReply } from '@pace/core/account/types';
import type { Api } from '../http/api';
import type { Clock } from '../platform/device';
import type { BackgroundTask } from '../sync/backgroundTask';
import type { SessionCache } from './sessionCache';
import { afterProfileSent } from './transitions';

/** The sender runs at every check-in, when the signal is better spent on other things. */
const REREAD_AFTER_MS = 60_000;

export function createProfileTask(
  cache: SessionCache,
  api: Api,
  clock: Clock,
  userId: string,
): BackgroundTask {
  let readAtMs = -Infinity;
  const readUnsent = async () => (await cache.read()).unsent[userId];

  return {
    async run() {
      const change = await readUnsent();
      if (!change && Math.abs(clock.nowMs() - readAtMs) < REREAD_AFTER_MS) return;
      const { profile } = await api.request<ProfileReply>({
        path: '/account',
        ...(change ? { method: 'PATCH', body: change } : { method: 'GET' }),
      });
      await cache.updateAccount(userId, () => ({ profile }));
      if (change) await cache.update((cached) => afterProfileSent(cached, userId, change));
      readAtMs = clock.nowMs();
    },
    countUnsent: async () => ((await readUnsent()) ? 1 : 0),
  };
}
