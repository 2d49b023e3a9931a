import { createSocketLiveFeed } from '@pace/client/following/socketLiveFeed';
import type { Platform } from '@pace/client/platform/platform';
import { createServerLink } from '@pace/client/platform/serverLink';
import { createHttpAuthClient } from '@pace/client/session/httpAuthClient';
import { tokensInSecrets } from '@pace/client/session/tokenKeepers';
import { bundledCatalog } from '../../../catalog/index';
import { phoneHaptics } from './adapters/haptics';
import { keychain } from './adapters/keychain';
import { createPhoneMonitoring } from './adapters/monitoring';
import { createPhoneNetwork } from './adapters/network';
import { createQuickStore } from './adapters/quickStore';
import { createPhoneSharing } from './adapters/sharing';
import { createPhoneSql } from './adapters/sql';

interface PhoneSettings {
  serverUrl: string;
  /** Empty for no monitoring. */
  sentryDsn: string;
}

export function createPhonePlatform({ serverUrl, sentryDsn }: PhoneSettings): Platform {
  const monitoring = createPhoneMonitoring(sentryDsn);
  const link = createServerLink(serverUrl);
  const sql = createPhoneSql();
  return {
    ...link,
    sql,
    quickStore: createQuickStore(sql),
    network: createPhoneNetwork(),
    auth: createHttpAuthClient(link, tokensInSecrets(keychain)),
    liveFeed: createSocketLiveFeed(link),
    bundledCatalog,
    sharing: createPhoneSharing(link.clock),
    haptics: phoneHaptics,
    monitoring,
    // A phone has no other tabs, and no tab to close.
    siblings: { announce() {}, listen: () => () => {} },
    askBeforeClosing: () => () => {},
  };
}
