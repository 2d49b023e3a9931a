import { createClient } from '@pace/client/client';
import { App } from '@pace/ui/App';
import { AppRegistry } from 'react-native';
import { createPhonePlatform } from './platform';

/** Babel writes these in, from the build's settings. */
declare const process: { env: { SERVER_URL: string; SENTRY_DSN: string } };

// Android may rebuild the screens many times in one process, and they all share this client.
const client = createClient(
  createPhonePlatform({ serverUrl: process.env.SERVER_URL, sentryDsn: process.env.SENTRY_DSN }),
);

AppRegistry.registerComponent('PacePlanner', () => () => <App client={client} />);
