import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationAction,
  type NavigationState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useClient } from '../hooks/useClient';
import { useColors } from '../theme/theme';
import { darkPalette, type Palette } from '../theme/tokens';
import { BehindLiveRace } from './BehindLiveRace';
import { isOpen, linkingFor } from './linking';
import { LiveRaceWatcher } from './LiveRaceWatcher';
import type { Routes } from './routes';
import { ScreenGuard } from './ScreenGuard';
import { ScreenPreloader } from './ScreenPreloader';
import { allScreens, publicScreens } from './screens';
import { isSection } from './SectionBars';

const APP_NAME = 'Pace Planner';

const Stack = createNativeStackNavigator<Routes>();

function themeOf(colors: Palette): Theme {
  const dark = colors === darkPalette;
  return { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.ground } };
}

const Screens = memo(function Screens({
  isSignedIn,
  isOpening,
}: Record<'isSignedIn' | 'isOpening', boolean>): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={isSignedIn ? 'MyPlans' : 'SignIn'}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <ScreenGuard>
          {route.name === 'MyPlans' ? (
            <BehindLiveRace isOpening={isOpening}>{children}</BehindLiveRace>
          ) : (
            children
          )}
        </ScreenGuard>
      )}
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
  );
});

export function Navigator({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const { serverUrl, monitoring } = useClient().platform;
  const colors = useColors();
  const container = useNavigationContainerRef<Routes>();
  const [isReady, setIsReady] = useState(false);
  const [isOpening, setIsOpening] = useState(true);
  // Signing in opens the app afresh.
  if (!isSignedIn && !isOpening) setIsOpening(true);
  const linking = useMemo(() => linkingFor(serverUrl, isSignedIn), [serverUrl, isSignedIn]);
  const theme = useMemo(() => themeOf(colors), [colors]);

  const wasSignedIn = useRef(isSignedIn);
  useEffect(() => {
    const hasLeft = wasSignedIn.current && !isSignedIn;
    wasSignedIn.current = isSignedIn;
    if (hasLeft && container.isReady()) container.reset({ routes: [{ name: 'SignIn' }] });
  }, [container, isSignedIn]);

  /** The browser's history holds stacks from before a sign-in or a sign-out, which no longer fit. */
  function openFromHistory({ type, payload }: NavigationAction): void {
    const route = type === 'RESET' ? (payload as NavigationState).routes.at(-1) : undefined;
    if (!route) return monitoring.report(new Error(`Unhandled ${type}`), { kind: 'crash' });
    const { name, params } = route;
    container.reset({ routes: [isOpen(name, isSignedIn) ? { name, params } : { name: 'SignIn' }] });
  }

  function noteReady(): void {
    setIsReady(true);
    // A link to another screen is the user's own choice, and so is going home from there.
    if (isSignedIn && container.getCurrentRoute()?.name !== 'MyPlans') setIsOpening(false);
  }

  function reopenRace(planId: string | null): void {
    setIsOpening(false);
    // A tap while the plans were loading is left to stand.
    const [first, second] = container.getRootState()?.routes ?? [];
    const isUntouched = first?.name === 'MyPlans' && !first.params && !second;
    if (planId && isOpening && isUntouched) container.navigate('LiveRace', { planId });
  }

  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      theme={theme}
      documentTitle={{
        formatter: (options) => (options?.title ? `${options.title} · ${APP_NAME}` : APP_NAME),
      }}
      onUnhandledAction={openFromHistory}
      onReady={noteReady}
    >
      <Screens isSignedIn={isSignedIn} isOpening={isOpening} />
      {isSignedIn && isReady && (
        <>
          <LiveRaceWatcher onOpened={reopenRace} />
          <ScreenPreloader screens={allScreens} />
        </>
      )}
    </NavigationContainer>
  );
}
