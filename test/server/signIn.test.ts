import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { tablesHolding } from '../support/dumpDatabase';
import {
  createCall,
  NEW_PASSWORD,
  startTestServer,
  TEST_PASSWORD,
  type TestServer,
} from '../support/server';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const post = (path: string, body: unknown) => server.call('POST', path, body);
const signIn = (email: string, password: string) => post('/auth/login', { email, password });
const callWith = ({ access_token }: { access_token: string }) =>
  createCall(server.url, { authorization: `Bearer ${access_token}` });

async function askForCode(path: string, email: string) {
  expect((await post(path, { email })).status).toBe(204);
  return server.inbox.next(email);
}

async function confirmedUser() {
  const user = await server.signUp();
  const { code } = await server.inbox.next(user.email);
  const { body } = await user.call('POST', '/account/confirm', { code });
  expect(body.profile.email_confirmed).toBe(true);
  return user;
}

describe('passwords', () => {
  test('an address is one account however it is typed', async () => {
    const { email } = await server.signUp({ email: ' Ann.Lee@Example.COM ' });
    expect(email).toBe('ann.lee@example.com');
    expect((await signIn('ANN.LEE@example.com', TEST_PASSWORD)).status).toBe(200);
    const again = await post('/auth/sign-up', { email, password: NEW_PASSWORD });
    expect([again.status, again.body.error.code]).toEqual([409, 'email_taken']);
  });

  test.each([
    ['short', 'at least 8'],
    ['trail '.repeat(22), 'at most 128'],
    ['Password1', 'too common'],
    ['12345678', 'too common'],
    ['zzzzzzzzzz', 'too common'],
    ['hgfedcba', 'too common'],
    ['weak@example.com', 'too common'],
  ])('refuses %s', async (password, reason) => {
    const { status, body } = await post('/auth/sign-up', { email: 'weak@example.com', password });
    expect(status).toBe(400);
    expect(body.error.message).toContain(reason);
  });

  test('an accent matches however the keyboard encodes it', async () => {
    await post('/auth/sign-up', { email: 'eve@example.com', password: 'col de l’\u00e9pée' });
    expect((await signIn('eve@example.com', 'col de l’e\u0301pée')).status).toBe(200);
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { email } = await server.signUp();
    const wrong = await signIn(email, NEW_PASSWORD);
    expect(wrong.status).toBe(401);
    expect((await signIn('nobody@example.com', NEW_PASSWORD)).body).toEqual(wrong.body);
  });

  test('guessing stops at ten, even in parallel, and a reset lets the owner back in', async () => {
    const { email } = await confirmedUser();
    const guesses = await Promise.all(Array.from({ length: 14 }, () => signIn(email, 'a guess')));
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    const locked = await signIn(email, TEST_PASSWORD);
    expect(locked.body.error.message).toBe('Too many tries. Try again in 15 minutes.');

    const { code } = await askForCode('/auth/reset-link', email);
    await post('/auth/reset', { email, code, password: NEW_PASSWORD });
    expect((await signIn(email, NEW_PASSWORD)).status).toBe(200);
  });

  test('a change needs the current password and ends the other sessions', async () => {
    const user = await server.signUp();
    const elsewhere = callWith((await signIn(user.email, user.password)).body);
    const change = (current_password?: string) =>
      user.call('POST', '/account/password', { current_password, password: NEW_PASSWORD });

    expect((await change()).status).toBe(403);
    expect((await change(user.password)).status).toBe(200);
    expect((await user.call('GET', '/account')).status).toBe(200);
    expect((await elsewhere('GET', '/account')).status).toBe(401);
    expect((await signIn(user.email, user.password)).status).toBe(401);
  });

  test('a reset ends every session, and a refused password keeps the code', async () => {
    const { email, call } = await confirmedUser();
    const { code, link } = await askForCode('/auth/reset-link', email);
    expect(new URL(link).pathname).toBe('/reset-password');
    expect((await post('/auth/code', { email, code })).status).toBe(400);
    expect((await post('/auth/reset', { email, code, password: 'password' })).status).toBe(400);

    const { body } = await post('/auth/reset', { email, code, password: NEW_PASSWORD });
    expect((await callWith(body)('GET', '/account')).status).toBe(200);
    expect((await call('GET', '/account')).status).toBe(401);
  });

  test('a reset for an unknown address looks the same and keeps nothing', async () => {
    expect((await post('/auth/reset-link', { email: 'ghost@example.com' })).status).toBe(204);
    expect(await tablesHolding(server.db, 'ghost@')).toEqual([]);
  });
});

describe('mailed codes', () => {
  test('a magic link makes an account once, by POST only, and can be typed', async () => {
    const email = 'new+crew@example.com';
    const { code, link } = await askForCode('/auth/magic-link', email);
    expect(link).toBe(`${server.url}/sign-in/code?email=new%2Bcrew%40example.com&code=${code}`);
    await fetch(link);

    const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `;
    const replies = await Promise.all([1, 2].map(() => post('/auth/code', { email, code: typed })));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
    expect(replies.find(({ status }) => status === 200)?.body).toMatchObject({
      needs_new_password: false,
      profile: { email, email_confirmed: true, has_password: false },
    });
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries the right code gets %i', async (wrongCount, status) => {
    const email = `tries${wrongCount}@example.com`;
    const { code } = await askForCode('/auth/magic-link', email);
    const wrong = code === '00000000' ? '11111111' : '00000000';
    for (let n = 0; n < wrongCount; n++) await post('/auth/code', { email, code: wrong });
    expect((await post('/auth/code', { email, code })).status).toBe(status);
  });

  test.each([
    [9, 200],
    [10, 400],
  ])('after %i minutes the code gets %i', async (minutes, status) => {
    const email = `late${minutes}@example.com`;
    const { code } = await askForCode('/auth/magic-link', email);
    server.advanceClock(minutes * 60_000);
    expect((await post('/auth/code', { email, code })).status).toBe(status);
  });

  test('a code opens only its own address, and a newer one replaces it', async () => {
    const email = 'twice@example.com';
    const first = await askForCode('/auth/magic-link', email);
    const { code } = await askForCode('/auth/magic-link', email);
    expect((await post('/auth/code', { email, code: first.code })).status).toBe(400);
    expect((await post('/auth/code', { email: 'other@example.com', code })).status).toBe(400);
    expect((await post('/auth/code', { email, code })).status).toBe(200);
  });

  test('an address gets at most ten an hour', async () => {
    const ask = () => post('/auth/magic-link', { email: 'flooded@example.com' });
    const replies = await Promise.all(Array.from({ length: 12 }, ask));
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(2);
  });

  test('no password, token or code is stored as it was given', async () => {
    const { email, password, tokens } = await server.signUp();
    const { code } = await server.inbox.next(email);
    const secrets = [password, tokens.access_token, tokens.refresh_token, code];
    expect(await tablesHolding(server.db, ...secrets)).toEqual([]);
    const hashed = await tablesHolding(server.db, '$argon2id$');
    expect(hashed.sort()).toEqual(['mailed_codes', 'profiles']);
  });
});

describe('an address that a stranger registered first', () => {
  test('passes to its owner, and the stranger’s password and sessions end', async () => {
    const stranger = await server.signUp();
    const { email } = stranger;
    await server.inbox.next(email);
    const { code } = await askForCode('/auth/magic-link', email);
    const { body } = await post('/auth/code', { email, code });

    expect(body.needs_new_password).toBe(true);
    expect((await stranger.call('GET', '/account')).status).toBe(401);
    expect((await post('/auth/refresh', stranger.tokens)).status).toBe(401);
    expect((await signIn(email, stranger.password)).status).toBe(401);
    await callWith(body)('POST', '/account/password', { password: NEW_PASSWORD });
    expect((await signIn(email, NEW_PASSWORD)).status).toBe(200);
  });

  test('leaves no session to a stranger who signs in at the same moment', async () => {
    const { email, password } = await server.signUp();
    const { code } = await server.inbox.next(email);
    const proving = post('/auth/code', { email, code });
    const racing = await Promise.all(Array.from({ length: 6 }, () => signIn(email, password)));
    expect((await proving).status).toBe(200);
    for (const { body } of racing) {
      expect((await callWith(body)('GET', '/account')).status).toBe(401);
    }
  });

  test('is not suspected once the session that signed up has confirmed it', async () => {
    const { email, password, call } = await confirmedUser();
    const { code } = await askForCode('/auth/magic-link', email);
    expect((await post('/auth/code', { email, code })).body.needs_new_password).toBe(false);
    expect((await call('GET', '/account')).status).toBe(200);
    expect((await signIn(email, password)).status).toBe(200);
  });
});
