import type { SignInReply, Tokens } from '@pace/core/account/types';
import { ACCOUNT_HEADER } from '@pace/core/http/protocol';
import { Mutex } from 'async-mutex';
import { sendRequest, type HttpLink } from '../http/request';
import type { AuthClient, SignInOutcome } from './authClient';
import type { TokenKeeper } from './tokenKeepers';

export function createHttpAuthClient(link: HttpLink, keeper: TokenKeeper): AuthClient {
  // One change of tokens at a time, so that a slow reply cannot undo a later sign-in.
  const tokenChanges = new Mutex();

  function post<Reply>(path: string, body: object, userId?: string): Promise<Reply> {
    const headers = { ...keeper.headers, ...(userId && { [ACCOUNT_HEADER]: userId }) };
    return sendRequest(link, { method: 'POST', path, body, headers });
  }

  function enter(path: string, form: object): Promise<SignInOutcome> {
    return tokenChanges.runExclusive(async () => {
      const { profile, needs_new_password, ...tokens } = await post<SignInReply>(path, form);
      await keeper.write(profile.id, tokens);
      return { profile, needsNewPassword: needs_new_password };
    });
  }

  async function postRefreshToken<Reply>(path: string, userId: string): Promise<Reply> {
    const { refresh_token } = await keeper.read(userId);
    return post(path, { refresh_token }, userId);
  }

  return {
    signUp: (form) => enter('/auth/sign-up', form),
    signIn: (form) => enter('/auth/login', form),
    sendMagicLink: (email) => post('/auth/magic-link', { email }),
    redeemCode: (form) => enter('/auth/code', form),
    sendResetLink: (email) => post('/auth/reset-link', { email }),
    resetPassword: (form) => enter('/auth/reset', form),
    async credentialsFor(userId) {
      const { access_token } = await keeper.read(userId);
      return {
        [ACCOUNT_HEADER]: userId,
        ...(access_token && { authorization: `Bearer ${access_token}` }),
      };
    },
    refresh: (userId) =>
      tokenChanges.runExclusive(async () => {
        const tokens = await postRefreshToken<Partial<Tokens>>('/auth/refresh', userId);
        await keeper.write(userId, tokens);
      }),
    signOut: (userId) =>
      tokenChanges.runExclusive(async () => {
        await postRefreshToken('/auth/logout', userId);
        await keeper.remove(userId);
      }),
  };
}
