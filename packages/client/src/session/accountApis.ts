import { createApi, type Api } from '../http/api';
import { SessionExpiredError } from '../http/errors';
import type { ApiRequest, HttpLink } from '../http/request';
import { perKey } from '../perKey';
import type { AuthClient } from './authClient';
import type { SessionCache } from './sessionCache';

/** Any success clears the mark, so a refusal that arrives late cannot leave it set for good. */
function markingExpiry(api: Api, mark: (expired: boolean) => Promise<void>): Api {
  return {
    async request<Reply>(request: ApiRequest) {
      try {
        const reply = await api.request<Reply>(request);
        await mark(false);
        return reply;
      } catch (error) {
        if (error instanceof SessionExpiredError) await mark(true);
        throw error;
      }
    },
  };
}

/** One `Api` for each account, so that all of its requests share one renewal. */
export function createAccountApis(
  link: HttpLink,
  auth: AuthClient,
  cache: SessionCache,
): (userId: string) => Api {
  return perKey((userId) => {
    const mark = (expired: boolean) => cache.updateAccount(userId, () => ({ expired }));
    return markingExpiry(createApi(link, auth, userId), mark);
  });
}
