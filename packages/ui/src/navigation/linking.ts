import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { RouteName, Routes } from './routes';
import { accountScreens, allScreens } from './screens';

const APP_SCHEME = 'paceplanner://';

const config = { screens: Object.fromEntries(allScreens.map(({ name, path }) => [name, path])) };

export function routeAt(path: string): { name: RouteName; params?: object } {
  const route = getStateFromPath(path, config)?.routes[0];
  if (!route) return { name: 'NotFound' };
  // A mangled query gives nulls and lists, and screens take only text.
  const texts = Object.entries(route.params ?? {}).filter(([, value]) => typeof value === 'string');
  const params = texts.length > 0 ? Object.fromEntries(texts) : undefined;
  return { ...route, name: route.name as RouteName, params };
}

export function isOpen(routeName: string, isSignedIn: boolean): boolean {
  return isSignedIn || !accountScreens.some(({ name }) => name === routeName);
}

export function linkingFor(serverUrl: string, isSignedIn: boolean): LinkingOptions<Routes> {
  return {
    prefixes: [serverUrl, APP_SCHEME],
    config,
    // The default gives up after 150 ms, so a slow phone would lose the link that started the app.
    getInitialURL: () => Linking.getInitialURL(),
    getStateFromPath(path) {
      const route = routeAt(path);
      const params = route.name === 'MyPlans' ? undefined : { next: path };
      return { routes: [isOpen(route.name, isSignedIn) ? route : { name: 'SignIn', params }] };
    },
  };
}
