import { createSocketLiveFeed } from '@pace/client/following/socketLiveFeed';
import type { Platform } from '@pace/client/platform/platform';
import { createServerLink } from '@pace/client/platform/serverLink';
import { createHttpAuthClient } from '@pace/client/session/httpAuthClient';
import { tokensInCookies } from '@pace/client/session/tokenKeepers';
import { bundledCatalog } from '../../../catalog/index';
import { askBeforeClosing } from './adapters/askBeforeClosing';
import { browserHaptics } from './adapters/haptics';
import { createLocalStore } from './adapters/localStore';
import { browserNetwork } from './adapters/network';
import { browserSharing } from './adapters/sharing';
import { createTabSiblings } from './adapters/siblings';
import { createBrowserMonitoring } from './monitoring/monitoring';
import { createBrowserSql } from './sqlite/storage';

export function createBrowserPlatform(settled: Promise<void>): Platform {
  const link = createServerLink(location.origin);
  return {
    ...link,
    sql: createBrowserSql(),
    quickStore: createLocalStore('pace.quick.'),
    network: browserNetwork,
    siblings: createTabSiblings(),
    auth: createHttpAuthClient(link, tokensInCookies),
    liveFeed: createSocketLiveFeed(link),
    bundledCatalog,
    sharing: browserSharing,
    haptics: browserHaptics,
    askBeforeClosing,
    monitoring: createBrowserMonitoring(link, settled),
  };
}
