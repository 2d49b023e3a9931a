import type { RedeemForm } from '@pace/core/account/schemas';
import type { Profile, ProfileReply } from '@pace/core/account/types';
import { Mutex } from 'async-mutex';
import { SessionExpiredError } from '../http/errors';
import type { HttpLink } from '../http/request';
import type { Platform } from '../platform/platform';
import type { Store } from '../store';
import { createAccountApis } from './accountApis';
import type { SignInOutcome } from './authClient';
import { settleFarewells } from './farewells';
import { createProfileTask } from './profileTask';
import { createSessionAtoms } from './sessionAtoms';
import { createSessionCache } from './sessionCache';
import { afterProfileChange, afterSignIn, afterSignOut } from './transitions';
import type { SessionHooks, SessionStore } from './types';

type SessionPlatform = HttpLink & Pick<Platform, 'auth' | 'quickStore' | 'siblings' | 'network'>;

export function createSessionStore(
  platform: SessionPlatform,
  store: Store,
  hooks: SessionHooks,
): SessionStore {
  const { auth, clock, network } = platform;
  const cache = createSessionCache(platform, store);
  const atoms = createSessionAtoms(cache.cachedAtom);
  const apiFor = createAccountApis(platform, auth, cache);
  // What an earlier sign-out still owes must not undo a sign-in that is under way.
  const doorway = new Mutex();
  const stopSettling = network.onChance(() => doorway.isLocked() || settle());
  settle();

  function settle(): void {
    const steps = { erase_copy: hooks.eraseAccountData, end_session: auth.signOut };
    void doorway.runExclusive(() => settleFarewells(cache, steps));
  }

  function enter(signIn: () => Promise<SignInOutcome>): Promise<SignInOutcome> {
    return doorway.runExclusive(async () => {
      const outcome = await signIn();
      await cache.update((cached) => afterSignIn(cached, outcome.profile));
      hooks.wakeSender();
      settle();
      return outcome;
    });
  }

  async function leave(userId: string, eraseCopy: boolean): Promise<void> {
    await cache.update((cached) => afterSignOut(cached, userId, eraseCopy));
    settle();
  }

  /** The account that this tab shows, which is the one that the user means. */
  function shownUserId(): string {
    const session = store.get(atoms.sessionAtom);
    if (session.state !== 'signedIn') throw new SessionExpiredError();
    return session.profile.id;
  }

  async function postToAccount(path: string, body: object): Promise<Profile> {
    const api = apiFor(shownUserId());
    const { profile } = await api.request<ProfileReply>({ method: 'POST', path, body });
    await cache.updateAccount(profile.id, () => ({ profile }));
    return profile;
  }

  async function redeemCode({ email, code }: RedeemForm): Promise<SignInOutcome> {
    if ((await cache.read()).account?.profile.email === email) {
      try {
        const profile = await postToAccount('/account/confirm', { code });
        return { profile, needsNewPassword: false };
      } catch (error) {
        if (!(error instanceof SessionExpiredError)) throw error;
      }
    }
    return enter(() => auth.redeemCode({ email, code }));
  }

  return {
    ...atoms,
    apiFor,
    profileTask: (userId) => createProfileTask(cache, apiFor(userId), clock, userId),
    signUp: (form) => enter(() => auth.signUp({ units: store.get(atoms.unitsAtom), ...form })),
    signIn: (form) => enter(() => auth.signIn(form)),
    redeemCode,
    resetPassword: (form) => enter(() => auth.resetPassword(form)),
    signOut: async (options) => leave(shownUserId(), options?.eraseCopy ?? false),
    async changeProfile(change) {
      await cache.update((cached) => afterProfileChange(cached, change));
      hooks.wakeSender();
    },
    async sendConfirmation() {
      await apiFor(shownUserId()).request({ method: 'POST', path: '/account/confirmation-link' });
    },
    async changePassword(form) {
      await postToAccount('/account/password', form);
    },
    async deleteAccount() {
      const userId = shownUserId();
      await apiFor(userId).request({ method: 'DELETE', path: '/account' });
      await leave(userId, true);
    },
    close() {
      stopSettling();
      cache.close();
    },
  };
}
