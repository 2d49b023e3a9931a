import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import pg from 'pg';
import { CONNECT_TIMEOUT_MS, type Database } from './database';

export interface ChannelListener {
  onMessage(payload: string): void;
  /** The connection was down for a while, so messages may have been missed. */
  onReconnect(): void;
}

export interface Notifications {
  /** Resolves once messages are being heard. It lasts until the server closes. */
  listen(channel: string, listener: ChannelListener): Promise<void>;
  close(): Promise<void>;
}

/** How the listening connection shows in `pg_stat_activity`. */
export const LISTENER_NAME = 'pace-listener';
const RECONNECT_DELAY_MS = 500;

/** Wakes every server process. Inside a transaction, that happens on commit. */
export async function notify(db: Database, channel: string, payload: string): Promise<void> {
  await sql`SELECT pg_notify(${channel}, ${payload})`.execute(db);
}

export async function openNotifications(
  databaseUrl: string,
  log: FastifyBaseLogger,
): Promise<Notifications> {
  const listeners = new Map<string, ChannelListener[]>();
  let connection: pg.Client | null = null;
  let retryTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: LISTENER_NAME,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    client.on('error', (err) => log.warn({ err }, 'The listening connection dropped'));
    client.on('notification', ({ channel, payload = '' }) => {
      for (const listener of listeners.get(channel) ?? []) listener.onMessage(payload);
    });
    try {
      await client.connect();
      for (const channel of listeners.keys()) await subscribe(client, channel);
    } catch (error) {
      await client.end();
      throw error;
    }
    if (isClosed) return client.end();
    connection = client.once('end', reconnectSoon);
  }

  function reconnectSoon(): void {
    connection = null;
    if (isClosed) return;
    retryTimer = setTimeout(() => connect().then(tellOfGap, reconnectSoon), RECONNECT_DELAY_MS);
  }

  function tellOfGap(): void {
    if (isClosed) return;
    for (const listener of [...listeners.values()].flat()) listener.onReconnect();
  }

  await connect();
  return {
    async listen(channel, listener) {
      listeners.set(channel, [...(listeners.get(channel) ?? []), listener]);
      if (connection) await subscribe(connection, channel);
    },
    async close() {
      isClosed = true;
      clearTimeout(retryTimer);
      await connection?.end();
    },
  };
}

async function subscribe(client: pg.Client, channel: string): Promise<void> {
  await client.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
}
