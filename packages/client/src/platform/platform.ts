import type { BundledCatalog } from '@pace/core/catalog/types';
import type { LiveFeed } from '../following/liveFeed';
import type { AuthClient } from '../session/authClient';
import type {
  Clock,
  Haptics,
  KeyValueStore,
  NetworkState,
  OpenSocket,
  Sharing,
  Siblings,
  Unsubscribe,
} from './device';
import type { Monitoring } from './monitoring';
import type { SqlStorage } from './sql';

/** What it takes to reach our server. */
export interface ServerLink {
  /** The origin of the API and of the website, with no trailing slash. */
  serverUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  openSocket: OpenSocket;
  clock: Clock;
}

/** Every adapter that an entry point builds and hands in. */
export interface Platform extends ServerLink {
  sql: SqlStorage;
  /** For what must show before the website's SQLite has opened: the session and followed runners. */
  quickStore: KeyValueStore;
  network: NetworkState;
  siblings: Siblings;
  auth: AuthClient;
  liveFeed: LiveFeed;
  bundledCatalog: BundledCatalog;
  sharing: Sharing;
  haptics: Haptics;
  monitoring: Monitoring;
  /** Has the browser ask before the tab closes, until cancelled. A phone has nothing to ask. */
  askBeforeClosing(): Unsubscribe;
}
