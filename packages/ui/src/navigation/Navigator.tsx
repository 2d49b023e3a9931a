import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { useClient } from '../hooks/useClient';
import { useColors } from '../theme/theme';
import { darkPalette, type Palette } from '../theme/tokens';
import { LiveRaceWatcher } from './LiveRaceWatcher';
import type { Routes } from './routes';
import { ScreenGuard } from './ScreenGuard';
import { ScreenPreloader } from './ScreenPreloader';
import { accountScreens, publicScreens } from './screens';
import { isSection } from './SectionBars';

const APP_NAME = 'Pace Planner';
const APP_SCHEME = 'paceplanner://';

const Stack = createNativeStackNavigator<Routes>();
const allScreens = [...accountScreens, ...publicScreens];

function linkingFor(serverUrl: string): LinkingOptions<Routes> {
  const screens = Object.fromEntries(allScreens.map(({ name, path }) => [name, path]));
  return {
    prefixes: [serverUrl, APP_SCHEME],
    config: { screens },
    // The default gives up after 150 ms, so a slow phone would lose the link that started the app.
    getInitialURL: () => Linking.getInitialURL(),
  };
}

function themeOf(colors: Palette): Theme {
  const dark = colors === darkPalette;
  return { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.ground } };
}

export function Navigator({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const { serverUrl } = useClient().platform;
  const colors = useColors();
  const container = useNavigationContainerRef<Routes>();
  const [isReady, setIsReady] = useState(false);
  const linking = useMemo(() => linkingFor(serverUrl), [serverUrl]);
  const theme = useMemo(() => themeOf(colors), [colors]);

  function reopenRace(planId: string): void {
    // A link to another screen is the user's own choice.
    if (container.getCurrentRoute()?.name === 'MyPlans') container.navigate('LiveRace', { planId });
  }

  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      theme={theme}
      documentTitle={{
        formatter: (options) => (options?.title ? `${options.title} · ${APP_NAME}` : APP_NAME),
      }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        initialRouteName={isSignedIn ? 'MyPlans' : 'SignIn'}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenGuard>{children}</ScreenGuard>}
      >
        {(isSignedIn ? allScreens : publicScreens).map(({ name, title, component }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ title, animation: isSection(name) ? 'none' : 'default' }}
          />
        ))}
      </Stack.Navigator>
      {isSignedIn && isReady && (
        <>
          <LiveRaceWatcher onOpenedLive={reopenRace} />
          <ScreenPreloader screens={allScreens} />
        </>
      )}
    </NavigationContainer>
  );
}
