import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { createScratchDatabase } from '../support/database';
import { openInbox } from '../support/inbox';
import { createCall, signUpAt } from '../support/server';
import { expect, siteFolder, test } from './support/fixtures';

const run = promisify(execFile);

/** Text from the stand-ins that would survive minifying. */
const STAND_IN_MARKS = [
  'TRYPACER',
  'sendHeartbeat',
  'cutPower',
  'cancelTimers',
  'returnToForeground',
  'openPlatform',
  'disabledCommands',
];

function readCode(folder: string) {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.[jt]s$/.test(path))
    .map((path) => readFileSync(join(folder, path), 'utf8'))
    .join('\n');
}

test.describe('the production build, in a folder outside the checkout', () => {
  test.describe.configure({ mode: 'default' });
  let dist: string;

  test.beforeAll(async () => {
    dist = mkdtempSync(join(tmpdir(), 'pace-dist-'));
    cpSync(siteFolder(), join(dist, 'web'), { recursive: true });
    await run(process.execPath, ['apps/server/build.js', dist]);
  });
  test.afterAll(() => rmSync(dist, { recursive: true }));

  test('holds no stand-in', () => {
    const marksIn = (code: string) => STAND_IN_MARKS.filter((mark) => code.includes(mark));
    expect(marksIn(readCode('dev'))).toEqual(STAND_IN_MARKS);
    expect(marksIn(readCode(join(dist, 'web')))).toEqual([]);

    // esbuild heads each module with its path.
    const modules = readCode(join(dist, 'server')).match(/(?<=^\/\/ )\S+\.\w+$/gm) ?? [];
    const tooling = /^(dev|test|bench)\/|node_modules\/(smtp-server|vite|tsx)\//;
    expect(modules).toContain('apps/server/src/main.ts');
    expect(modules.filter((path) => tooling.test(path))).toEqual([]);
  });

  test('names the setting that is missing', async () => {
    const env = { DATABASE_URL: 'postgres:///pace', PUBLIC_URL: 'https://pace.example.com' };
    await expect(
      run(process.execPath, ['server/main.js'], { cwd: dist, env }),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^SMTP_URL is not set.*\n$/),
    });
  });

  test('serves the site, the catalog and mail, and stops cleanly', async () => {
    const [database, inbox] = [await createScratchDatabase(), await openInbox()];
    const env = {
      ...process.env,
      DATABASE_URL: database.url,
      SMTP_URL: inbox.smtpUrl,
      PUBLIC_URL: 'https://pace.example.com/',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
    };
    const server = spawn(process.execPath, ['server/main.js'], { cwd: dist, env });
    server.stderr.pipe(process.stderr);
    const messages: string[] = [];
    createInterface(server.stdout).on('line', (line) => messages.push(JSON.parse(line).msg));
    const findUrl = () => messages.join(' ').match(/listening at (\S+)/)?.[1] ?? '';
    try {
      await expect.poll(findUrl, { timeout: 90_000, intervals: [50] }).not.toBe('');
      const call = createCall(findUrl());
      expect((await call('GET', '/health')).body).toEqual({ status: 'ok' });
      expect((await call('GET', '/settings')).body).toContain('<script type="module"');
      expect(JSON.stringify((await call('GET', '/catalog')).body)).toContain('western-states-100');
      const { link } = await inbox.next((await signUpAt(findUrl())).email);
      expect(link).toContain('https://pace.example.com/sign-in/code?');

      server.kill('SIGTERM');
      expect(await once(server, 'exit')).toEqual([0, null]);
    } finally {
      server.kill('SIGKILL');
      await Promise.all([inbox.close(), database.drop()]);
    }
  });
});
