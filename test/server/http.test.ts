import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { readSettings } from '@pace/server/settings';
import { staticWebsite } from '@pace/server/website/staticWebsite';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { catalogOf } from '../support/catalog';
import { startTestServer, type TestServer } from '../support/server';

const SENTRY_DSN = 'https://key@sentry.example.com/1';
const siteDir = mkdtempSync(join(tmpdir(), 'pace-site-'));
let server: TestServer;

beforeAll(async () => {
  mkdirSync(join(siteDir, 'assets'));
  writeFileSync(join(siteDir, 'index.html'), 'the page');
  writeFileSync(join(siteDir, 'sw.js'), 'the worker');
  writeFileSync(join(siteDir, 'assets/app-1.js'), 'the script');
  writeFileSync(join(siteDir, 'assets/app-1.js.br'), brotliCompressSync('the script'));
  server = await startTestServer({
    website: staticWebsite(siteDir),
    catalog: catalogOf('western-states-100'),
    env: {
      LOG_LEVEL: 'debug',
      SENTRY_DSN,
      TRUSTED_PROXIES: '127.0.0.1',
      LIMIT_AUTH_ATTEMPTS_PER_HOUR: '30',
      LIMIT_SOCKETS_PER_ADDRESS: '2',
      APPLE_APP_IDS: 'TEAM.com.example.pace',
      ANDROID_PACKAGE: 'com.example.pace',
      ANDROID_CERT_FINGERPRINTS: 'AA:BB, CC:DD',
    },
  });
});
afterAll(async () => {
  await server.close();
  rmSync(siteDir, { recursive: true });
});

const get = (path: string, headers = {}) => server.call('GET', path, undefined, headers);

describe('settings', () => {
  test('name all that is missing', () => {
    expect(() => readSettings({ SMTP_URL: ' ' })).toThrow(
      /DATABASE_URL is not set.*\nSMTP_URL is not set.*\nPUBLIC_URL is not set/,
    );
  });

  test.each([
    ['DATABASE_URL', 'mysql://pace:hunter2@db/pace'],
    ['PUBLIC_URL', 'runners.example.org'],
    ['PORT', 'eighty'],
    ['TRUSTED_PROXIES', 'true'],
  ])('refuse a malformed %s without repeating it', (name, value) => {
    const read = () => readSettings({ [name]: value });
    expect(read).toThrow(`${name} must`);
    expect(read).not.toThrow(value);
  });
});

describe('the website', () => {
  test.each(['/', '/plan/1/live', '/follow/ABCD2345', '/crew/x', '/sign-in/code?email=a@b.co'])(
    '%s is the page',
    async (path) => {
      const { body, headers } = await get(path);
      expect([body, headers.get('cache-control')]).toEqual(['the page', 'no-cache']);
    },
  );

  test('hashed files are precompressed and kept for good; others are checked each time', async () => {
    const script = await get('/assets/app-1.js', { 'accept-encoding': 'br' });
    expect([script.body, script.headers.get('content-encoding')]).toEqual(['the script', 'br']);
    expect(script.headers.get('cache-control')).toContain('immutable');
    const worker = await get('/sw.js');
    expect([worker.body, worker.headers.get('cache-control')]).toEqual(['the worker', 'no-cache']);
  });

  test.each(['/assets/app-0.js', '/auth/nothing', '/plans'])('%s is a real 404', async (path) => {
    const { status, body, headers } = await get(path);
    expect([status, body.error.code]).toEqual([404, 'no_such_route']);
    expect(headers.get('cache-control')).toBe('no-store');
  });

  test('sends no referrer, and talks only to us and to Sentry', async () => {
    const { headers } = await get('/follow/ABCD2345');
    expect(headers.get('referrer-policy')).toBe('no-referrer');
    expect(headers.get('content-security-policy')).toMatch(
      /connect-src 'self' ws:\S+ https:\/\/sentry\.example\.com;/,
    );
    expect((await get('/monitoring')).body).toEqual({ dsn: SENTRY_DSN });
  });

  test('vouches for both phone apps', async () => {
    const [apple] = (await get('/.well-known/apple-app-site-association')).body.applinks.details;
    expect(apple.appIDs).toEqual(['TEAM.com.example.pace']);
    expect(apple.components).toContainEqual({ '/': '/follow/*' });
    expect((await get('/.well-known/assetlinks.json')).body[0].target).toMatchObject({
      package_name: 'com.example.pace',
      sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
    });
  });
});

describe('the API', () => {
  test('compresses its replies', async () => {
    const reply = await get('/catalog/courses/western-states-100', { 'accept-encoding': 'gzip' });
    expect([reply.status, reply.headers.get('content-encoding')]).toEqual([200, 'gzip']);
  });

  test.each([
    ['cut short', '{"email":', 400, 'valid JSON'],
    ['a list', '[]', 400, 'JSON object'],
    ['missing a field', '{"email":"a@example.com"}', 400, 'Enter your password'],
    ['of a wrong type', '{"email":"a@example.com","password":["hunter2"]}', 400, 'type string.'],
    ['beyond yup', '{"email":{"toString":1},"password":"x"}', 400, 'type'],
    ['a mail header', '{"email":"a@b.co\\r\\nBcc: c@d.co","password":"x"}', 400, 'such as'],
    ['too deep', '['.repeat(5000) + ']'.repeat(5000), 400, 'at most 16 deep'],
    ['too large', JSON.stringify({ email: 'x'.repeat(70_000) }), 413, 'at most 64 kB'],
  ])('says what is wrong with a body that is %s', async (_name, body, status, advice) => {
    const headers = { 'content-type': 'application/json' };
    const response = await fetch(`${server.url}/auth/login`, { method: 'POST', headers, body });
    expect([response.status, response.headers.has('x-pace-server')]).toEqual([status, true]);
    expect((await response.json()).error.message).toContain(advice);
  });

  test('answers an unreadable address in its own shape', async () => {
    const { body, headers } = await get('/shares/%E0%A4%A');
    expect([body.error.code, headers.has('x-pace-server')]).toEqual(['invalid_request', true]);
  });

  test('logs each request, and no secret', async () => {
    const { email, password, tokens, call } = await server.signUp();
    const { link, code } = await server.inbox.next(email);
    await fetch(link);
    for (const path of ['follow', 'crew', 'shares', 'shares/x', 'shares/%zz']) {
      await call('GET', `/${path}/SECRET23?follow=SECRET23`);
    }
    await once(new WebSocket(`${server.url}/shares/SECRET23/stream`), 'close');
    await once(new WebSocket(`${server.url}/follow/SECRET23`), 'close');
    server.context.log.error({ err: new Error(`550 <${email}> is unknown`) }, 'A job failed');

    expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ method: 'POST', route: '/auth/sign-up', status: 201 }),
    );
    const secrets = [email.split('@')[0]!, password, tokens.access_token, code, 'SECRET23'];
    const leaks = server.logLines.filter((line) => secrets.some((secret) => line.includes(secret)));
    expect(leaks).toEqual([]);
  });
});

describe('limits', () => {
  test('count the visitor behind a trusted proxy, and an IPv6 network as one', async () => {
    const tryFrom = async (address: string) =>
      (await server.call('POST', '/auth/login', {}, { 'x-forwarded-for': address })).status;
    for (let n = 1; n <= 30; n++) await tryFrom(`2001:db8:0:1::${n}`);
    expect(await tryFrom('2001:db8:0:1::ffff')).toBe(429);
    expect(await tryFrom('2001:db8:0:2::1')).toBe(400);
  });

  test('believe no forwarded address unless a proxy is trusted', async () => {
    const env = { LIMIT_REQUESTS_PER_MINUTE: '1' };
    const exposed = await startTestServer({ databaseUrl: server.databaseUrl, env });
    onTestFinished(exposed.close);
    const visit = (address: string) =>
      exposed.call('GET', '/monitoring', undefined, { 'x-forwarded-for': address });
    expect((await visit('192.0.2.1')).status).toBe(200);
    const { status, headers } = await visit('192.0.2.2');
    expect([status, headers.has('retry-after')]).toEqual([429, true]);
  });

  test('refuse a socket too many, until another closes', async () => {
    async function open() {
      const socket = new WebSocket(`${server.url}/sync/stream`);
      await once(socket, 'open');
      return socket;
    }
    const [first, second] = [await open(), await open()];
    await expect(open()).rejects.toThrow('429');
    first.close();
    await expect.poll(async () => (await open()).readyState).toBe(WebSocket.OPEN);
    second.close();
  });
});
