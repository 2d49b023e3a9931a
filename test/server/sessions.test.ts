import { sweepExpired } from '@pace/server/account/sweepExpired';
import { ACCESS_TOKEN_LIFE_MS, SESSION_LIFE_MS } from '@pace/server/auth/sessions';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { dumpDatabase } from '../support/dumpDatabase';
import { startTestServer, type TestReply, type TestServer } from '../support/server';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ env: { PUBLIC_URL: 'https://pace.example.com' } });
});
afterAll(() => server.close());

const refresh = ({ refresh_token }: { refresh_token: string }) =>
  server.call('POST', '/auth/refresh', { refresh_token });
const statusWith = async (headers: Record<string, string>) =>
  (await server.call('GET', '/account', undefined, headers)).status;

describe('on the website', () => {
  const cookiesOf = ({ headers }: TestReply) =>
    headers
      .getSetCookie()
      .map((line) => line.split(';')[0])
      .join('; ');

  async function signInByCookie() {
    const { id, email, password } = await server.signUp();
    const mode = { 'x-pace-tokens': 'cookie' };
    const reply = await server.call('POST', '/auth/login', { email, password }, mode);
    return { reply, headers: { ...mode, 'x-pace-account': id, cookie: cookiesOf(reply) } };
  }

  test('tokens travel only in cookies that scripts cannot read', async () => {
    const { reply, headers } = await signInByCookie();
    expect(JSON.stringify(reply.body)).not.toContain('token');
    expect(reply.headers.getSetCookie()).toEqual([
      expect.stringMatching(/^pace_access=.*Path=\/; HttpOnly; Secure; SameSite=Strict/),
      expect.stringMatching(/^pace_refresh=.*Path=\/auth; HttpOnly; Secure; SameSite=Strict/),
    ]);
    expect(await statusWith(headers)).toBe(200);
  });

  test('a script cannot trade the cookie for tokens that it can read', async () => {
    const { 'x-pace-tokens': _mode, ...headers } = (await signInByCookie()).headers;
    const { status, body } = await server.call('POST', '/auth/refresh', {}, headers);
    expect([status, body]).toEqual([200, {}]);
  });

  test('another site can use neither the cookie nor a form', async () => {
    const { cookie } = (await signInByCookie()).headers;
    expect((await server.call('DELETE', '/account', undefined, { cookie })).status).toBe(401);
    expect((await server.call('POST', '/auth/logout', undefined, { cookie })).status).toBe(401);
    const form = await server.call('POST', '/auth/login', {}, { 'content-type': 'text/plain' });
    expect(form.status).toBe(415);
  });

  test('a tab left open on one account cannot act on the next', async () => {
    const [first, second] = [await signInByCookie(), await signInByCookie()];
    const stale = { ...first.headers, cookie: second.headers.cookie };
    expect(await statusWith(stale)).toBe(401);
    expect((await server.call('POST', '/auth/refresh', {}, stale)).status).toBe(401);
    expect(cookiesOf(await server.call('POST', '/auth/logout', {}, stale))).toBe('');
    expect(await statusWith(second.headers)).toBe(200);
  });

  test.each([0, 1])('two tabs refresh at once, and reply %i is the one kept', async (kept) => {
    const { headers } = await signInByCookie();
    const renew = (cookie: string) =>
      server.call('POST', '/auth/refresh', {}, { ...headers, cookie });
    const replies = await Promise.all([renew(headers.cookie), renew(headers.cookie)]);
    const cookie = cookiesOf(replies[kept]!);
    expect(await statusWith({ ...headers, cookie })).toBe(200);
    expect((await renew(cookie)).status).toBe(200);
  });
});

describe('on a phone', () => {
  test('a refresh can be repeated after a lost reply, but not once its new token has been used', async () => {
    const { tokens } = await server.signUp();
    const lost = (await refresh(tokens)).body;
    const received = (await refresh(tokens)).body;
    expect((await refresh(received)).status).toBe(200);
    expect((await refresh(tokens)).status).toBe(401);
    expect((await refresh(lost)).status).toBe(401);
  });

  test('signing out ends that session alone', async () => {
    const { email, password, tokens, call } = await server.signUp();
    const other = (await server.call('POST', '/auth/login', { email, password })).body;
    expect((await server.call('POST', '/auth/logout', tokens)).status).toBe(204);
    expect((await call('GET', '/account')).status).toBe(401);
    expect((await refresh(tokens)).status).toBe(401);
    expect((await refresh(other)).status).toBe(200);
  });

  test('a session lasts while it is used, and is swept away once it is not', async () => {
    const user = await server.signUp();
    server.advanceClock(ACCESS_TOKEN_LIFE_MS);
    expect((await user.call('GET', '/account')).status).toBe(401);

    let { tokens } = user;
    for (let n = 0; n < 2; n++) {
      server.advanceClock(0.9 * SESSION_LIFE_MS);
      tokens = (await refresh(tokens)).body;
      expect(await statusWith({ authorization: `Bearer ${tokens.access_token}` })).toBe(200);
    }
    server.advanceClock(SESSION_LIFE_MS + 1);
    expect((await refresh(tokens)).status).toBe(401);
    await sweepExpired(server.context);
    const dump = await dumpDatabase(server.db);
    expect([dump['public.session_tokens'], dump['public.throttles']]).toEqual([[], []]);
  });
});
