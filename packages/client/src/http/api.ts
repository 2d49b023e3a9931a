import type { AuthClient } from '../session/authClient';
import { isUnauthorized, SessionExpiredError } from './errors';
import { sendRequest, type ApiRequest, type HttpLink } from './request';

/** Requests for one account. They are never sent under another's session. */
export interface Api {
  /** Throws as `sendRequest` does, and `SessionExpiredError` once the session cannot be renewed. */
  request<Reply>(request: ApiRequest): Promise<Reply>;
}

export function createApi(
  link: HttpLink,
  auth: Pick<AuthClient, 'credentialsFor' | 'refresh'>,
  userId: string,
): Api {
  let renewal: Promise<void> | null = null;
  let renewalCount = 0;

  async function send<Reply>(request: ApiRequest): Promise<Reply> {
    const credentials = await auth.credentialsFor(userId);
    return sendRequest(link, { ...request, headers: { ...request.headers, ...credentials } });
  }

  async function renew(): Promise<void> {
    try {
      await auth.refresh(userId);
      renewalCount++;
    } catch (error) {
      throw isUnauthorized(error) ? new SessionExpiredError() : error;
    } finally {
      renewal = null;
    }
  }

  return {
    async request<Reply>(request: ApiRequest) {
      const renewalsBefore = renewalCount;
      try {
        return await send<Reply>(request);
      } catch (error) {
        if (!isUnauthorized(error)) throw error;
        // Requests that were refused together share one renewal.
        if (renewalCount === renewalsBefore) await (renewal ??= renew());
        return send<Reply>(request);
      }
    },
  };
}
