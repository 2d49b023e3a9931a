import type { Client } from '@pace/client/client';
import { Provider as StoreProvider, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountContext, ClientContext, useClient } from './hooks/useClient';
import { CrashBoundary } from './navigation/CrashBoundary';
import { Navigator } from './navigation/Navigator';
import { PaletteContext } from './theme/theme';
import { darkPalette, lightPalette } from './theme/tokens';

export function App({ client }: { client: Client }): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <ClientContext value={client}>
      <StoreProvider store={client.store}>
        <PaletteContext value={isDark ? darkPalette : lightPalette}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <CrashBoundary
              onCrash={(error) => client.platform.monitoring.report(error, { kind: 'crash' })}
            >
              <WithSession />
            </CrashBoundary>
          </SafeAreaProvider>
        </PaletteContext>
      </StoreProvider>
    </ClientContext>
  );
}

function WithSession(): ReactElement | null {
  const client = useClient();
  const session = useAtomValue(client.session.sessionAtom);
  const account = useAtomValue(client.accountAtom);
  if (session.state === 'loading') return null;
  return (
    <AccountContext value={account}>
      <Navigator isSignedIn={account !== null} />
    </AccountContext>
  );
}
