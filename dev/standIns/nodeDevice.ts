import { createSocketLiveFeed } from '@pace/client/following/socketLiveFeed';
import type { Platform, ServerLink } from '@pace/client/platform/platform';
import { createHttpAuthClient } from '@pace/client/session/httpAuthClient';
import { tokensInSecrets } from '@pace/client/session/tokenKeepers';
import { bundledCatalog } from '../../catalog/index';
import { createMemoryStore, type MemoryStore } from './memoryStore';
import { createRecorders, type Recorded } from './recorders';
import { createSettableClock, type SettableClock } from './settableClock';
import { createSiblingHub } from './siblingHub';
import { createSqlFiles, type SqlFiles } from './sqlFiles';
import { createSwitchableNetwork, type SwitchableNetwork } from './switchableNetwork';

interface NodeDeviceOptions {
  serverUrl: string;
  /** Where its SQLite files go. */
  folder: string;
  frozenClock?: boolean;
}

/** A phone or browser for the real client to run on under Node, with its switches exposed. */
export interface NodeDevice {
  clock: SettableClock;
  network: SwitchableNetwork;
  sql: SqlFiles;
  quickStore: MemoryStore;
  secrets: MemoryStore;
  recorded: Recorded;
  /** For one run of the app, or one tab. All of them share the device's storage. */
  openPlatform(): Platform;
}

export function createNodeDevice({
  serverUrl,
  folder,
  frozenClock,
}: NodeDeviceOptions): NodeDevice {
  const parts = {
    clock: createSettableClock({ frozen: frozenClock }),
    network: createSwitchableNetwork(),
    sql: createSqlFiles(folder),
    quickStore: createMemoryStore(),
    secrets: createMemoryStore(),
  };
  const { fetch, openSocket } = parts.network;
  const link: ServerLink = { serverUrl, fetch, openSocket, clock: parts.clock };
  const { recorded, ...recorders } = createRecorders();
  const siblingHub = createSiblingHub();

  return {
    ...parts,
    recorded,
    openPlatform: () => ({
      ...parts,
      ...link,
      ...recorders,
      siblings: siblingHub.join(),
      auth: createHttpAuthClient(link, tokensInSecrets(parts.secrets)),
      liveFeed: createSocketLiveFeed(link),
      bundledCatalog,
      askBeforeClosing: () => () => {},
    }),
  };
}
