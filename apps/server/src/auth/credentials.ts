import { fastifyCookie, type CookieSerializeOptions } from '@fastify/cookie';
import type { Tokens } from '@pace/core/account/types';
import { ACCOUNT_HEADER } from '@pace/core/http/protocol';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../settings';
import { SESSION_LIFE_MS, type Credential } from './sessions';

type Headers = FastifyRequest['headers'];

const ACCESS_COOKIE = 'pace_access';
const REFRESH_COOKIE = 'pace_refresh';

function cookieOptions(settings: Settings, path: string): CookieSerializeOptions {
  const secure = settings.publicUrl.startsWith('https:');
  return { path, secure, httpOnly: true, sameSite: 'strict', maxAge: SESSION_LIFE_MS / 1000 };
}

function readCredential(headers: Headers, cookieName: string, token?: string): Credential | null {
  const accountId = headers[ACCOUNT_HEADER]?.toString() ?? null;
  if (token) return { token, accountId, isCookie: false };
  // Browsers add cookies to other sites' requests too, but never this header.
  if (accountId === null) return null;
  return {
    token: fastifyCookie.parse(headers.cookie ?? '')[cookieName] ?? '',
    accountId,
    isCookie: true,
  };
}

export function readAccessCredential(headers: Headers): Credential | null {
  const bearerToken = headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  return readCredential(headers, ACCESS_COOKIE, bearerToken);
}

export function readRefreshCredential(headers: Headers, tokenInBody?: string): Credential | null {
  return readCredential(headers, REFRESH_COOKIE, tokenInBody);
}

export function setTokenCookies(reply: FastifyReply, settings: Settings, tokens: Tokens): void {
  reply.setCookie(ACCESS_COOKIE, tokens.access_token, cookieOptions(settings, '/'));
  reply.setCookie(REFRESH_COOKIE, tokens.refresh_token, cookieOptions(settings, '/auth'));
}

export function clearTokenCookies(reply: FastifyReply, settings: Settings): void {
  reply.clearCookie(ACCESS_COOKIE, cookieOptions(settings, '/'));
  reply.clearCookie(REFRESH_COOKIE, cookieOptions(settings, '/auth'));
}
