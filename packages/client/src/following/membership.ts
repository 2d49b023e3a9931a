import type { AccountFollow } from '@pace/core/sharing/types';
import { Mutex } from 'async-mutex';
import type { Api } from '../http/api';
import { ServerError } from '../http/errors';
import type { FollowCache } from './followCache';
import type { Follow } from './types';

/** Who is asking, and how their requests are sent. */
export interface Caller extends Api {
  userId: string | null;
}

/** Keeps the device's follows and the server's alike. A failure is left for the next call. */
export interface Membership {
  /** Tells the server of follows made and left. With none, it sends nothing. */
  push(): Promise<void>;
  /** As `push`, then fetches what the account follows on its other devices. */
  pushAndPull(): Promise<void>;
}

/** An account's follows leave the device with it, and come back when it signs in again. */
export function withoutOtherAccounts(follows: Follow[], userId: string | null): Follow[] {
  return follows.flatMap((follow) => {
    if (follow.account_id === null || follow.account_id === userId) return follow;
    return follow.of_device ? { ...follow, account_id: null, joined: false } : [];
  });
}

function withAccountFollows(follows: Follow[], listed: AccountFollow[], userId: string): Follow[] {
  const added = listed
    .filter(({ code, revoked }) => !revoked && !follows.some(({ token }) => token === code))
    .map(({ id, code }): Follow => ({
      kind: 'follow',
      token: code,
      follow_id: id,
      status: 'following',
      joined: true,
      account_id: userId,
      seen_in_account: true,
      of_device: false,
    }));
  const kept = follows.flatMap((follow) => {
    if (listed.some(({ code }) => code === follow.token))
      return { ...follow, seen_in_account: true };
    return follow.seen_in_account && !follow.of_device && follow.status === 'following'
      ? []
      : follow;
  });
  return [...added, ...kept];
}

export function createMembership(cache: FollowCache, currentCaller: () => Caller): Membership {
  const turns = new Mutex();

  /** An answer that comes after a sign-out is no longer this device's business. */
  async function updateFor({ userId }: Caller, change: (follows: Follow[]) => Follow[]) {
    await cache.update((follows) =>
      currentCaller().userId === userId ? change(follows) : follows,
    );
  }

  async function send(caller: Caller, follow: Follow): Promise<void> {
    const { token, follow_id, status } = follow;
    if (status === 'left') {
      await caller.request({ method: 'DELETE', path: `/follows/${follow_id}` });
      await cache.update((all) =>
        all.filter((one) => one.token !== token || one.status !== 'left'),
      );
    } else if (status === 'following' && !(follow.joined && follow.account_id === caller.userId)) {
      await caller.request({ method: 'PUT', path: `/shares/${token}/follows/${follow_id}` });
      const joined = { joined: true, account_id: caller.userId };
      await updateFor(caller, (all) =>
        all.map((one) => (one.token === token ? { ...one, ...joined } : one)),
      );
    }
  }

  async function push(caller: Caller): Promise<void> {
    for (const follow of (await cache.read()).filter(({ kind }) => kind === 'follow')) {
      await send(caller, follow).catch((error: unknown) => {
        // One refusal must not hold up the rest.
        if (!(error instanceof ServerError)) throw error;
      });
    }
  }

  async function pull(caller: Caller): Promise<void> {
    const { userId } = caller;
    if (userId === null) return;
    const reply = await caller.request<{ follows: AccountFollow[] }>({
      method: 'GET',
      path: '/follows',
    });
    await updateFor(caller, (follows) => withAccountFollows(follows, reply.follows, userId));
  }

  function attempt(...steps: ((caller: Caller) => Promise<void>)[]): Promise<void> {
    return turns
      .runExclusive(async () => {
        for (const step of steps) await step(currentCaller());
      })
      .catch(() => {});
  }

  return { push: () => attempt(push), pushAndPull: () => attempt(push, pull) };
}
