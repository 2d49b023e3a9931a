import { randomUUID } from 'node:crypto';
import type { Tokens } from '@pace/core/account/types';
import type { BundledCatalog } from '@pace/core/catalog/types';
import type { ServerContext } from '@pace/server/context';
import type { Database } from '@pace/server/database/database';
import { startServer, type RunningServer } from '@pace/server/server';
import { readSettings } from '@pace/server/settings';
import type { Website } from '@pace/server/website/website';
import { createScratchDatabase } from './database';
import { openInbox, type Inbox } from './inbox';

export const TEST_PASSWORD = 'granite switchback 42';
export const NEW_PASSWORD = 'river crossing at dusk';

/** Every test and benchmark comes from one address, so the limits for an address are lifted. */
const LIFTED_LIMITS = {
  LIMIT_REQUESTS_PER_MINUTE: '100000000',
  LIMIT_AUTH_ATTEMPTS_PER_HOUR: '100000000',
  LIMIT_SOCKETS_PER_ADDRESS: '100000',
};

export interface TestServerOptions {
  /** Without one the catalog is empty. */
  catalog?: BundledCatalog;
  /** Joins a database that something else made, and will drop. */
  databaseUrl?: string;
  website?: Website;
  /** Settings, by the names of their environment variables. */
  env?: Record<string, string>;
}

export interface TestReply {
  status: number;
  headers: Headers;
  body: ReturnType<typeof JSON.parse>;
}

export type Call = (
  method: string,
  path: string,
  body?: unknown,
  headers?: Record<string, string>,
) => Promise<TestReply>;

export interface TestUser {
  id: string;
  email: string;
  password: string;
  tokens: Tokens;
  /** A request with this user's access token. */
  call: Call;
}

export interface TestServer {
  url: string;
  databaseUrl: string;
  readonly app: RunningServer['app'];
  readonly context: ServerContext;
  readonly db: Database;
  inbox: Inbox;
  logLines: string[];
  /** A request with no session. */
  call: Call;
  signUp(details?: { email?: string; display_name?: string }): Promise<TestUser>;
  advanceClock(ms: number): void;
  expireAccessTokens(): Promise<void>;
  /** Comes back on the same port and database. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

export function createCall(serverUrl: string, fixedHeaders: Record<string, string> = {}): Call {
  return async (method, path, body, headers) => {
    const response = await fetch(serverUrl + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...fixedHeaders,
        ...headers,
      },
    });
    const text = await response.text();
    const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
    const { status } = response;
    return { status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  };
}

export async function signUpAt(
  serverUrl: string,
  details: { email?: string; display_name?: string } = {},
): Promise<TestUser> {
  const form = { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD, ...details };
  const { body } = await createCall(serverUrl)('POST', '/auth/sign-up', form);
  if (body.error) throw new Error(body.error.message);
  const { profile, access_token, refresh_token } = body;
  const call = createCall(serverUrl, { authorization: `Bearer ${access_token}` });
  const tokens = { access_token, refresh_token };
  return { id: profile.id, email: profile.email, password: form.password, tokens, call };
}

/** The real server on a free port, with a scratch database and a real SMTP inbox. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const database = options.databaseUrl
    ? { url: options.databaseUrl, drop: async () => {} }
    : await createScratchDatabase();
  const inbox = await openInbox();
  const settings = readSettings({
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '4',
    SMTP_URL: inbox.smtpUrl,
    PUBLIC_URL: 'http://127.0.0.1',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
    ...LIFTED_LIMITS,
    ...options.env,
  });
  const logLines: string[] = [];
  // Unless a test asks to read the log, the server's faults are shown.
  const logStream = options.env?.LOG_LEVEL
    ? { write: (line: string) => logLines.push(line) }
    : process.stderr;
  let clockOffsetMs = 0;
  const start = () =>
    startServer({
      settings,
      website: options.website ?? null,
      bundledCatalog: options.catalog ?? null,
      clock: { now: () => new Date(Date.now() + clockOffsetMs) },
      logStream,
    });
  const cleanUp = () => inbox.close().then(database.drop);

  let running = await start().catch((error) => cleanUp().then(() => Promise.reject(error)));
  const url = `http://127.0.0.1:${running.port}`;
  // The port is known only now.
  Object.assign(settings, { port: running.port, publicUrl: options.env?.PUBLIC_URL ?? url });

  return {
    url,
    databaseUrl: database.url,
    get app() {
      return running.app;
    },
    get context() {
      return running.context;
    },
    get db() {
      return running.context.db;
    },
    inbox,
    logLines,
    call: createCall(url),
    signUp: (details) => signUpAt(url, details),
    advanceClock: (ms) => void (clockOffsetMs += ms),
    async expireAccessTokens() {
      const expired = { access_expires_at: new Date(0) };
      await running.context.db.updateTable('session_tokens').set(expired).execute();
    },
    async restart() {
      await running.close();
      running = await start();
    },
    close: () => running.close().then(cleanUp),
  };
}
