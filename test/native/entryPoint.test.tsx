import { afterAll, afterEach, beforeAll, expect, jest, test } from '@jest/globals';
import { cleanupAsync, render, screen } from '@testing-library/react-native/pure';
import { App } from '@pace/ui/App';
import { rmSync } from 'node:fs';
import { AppRegistry, View } from 'react-native';
import { WebSocket } from 'ws';
import { forkServer, type ForkedServer } from '../acceptance/forkServer';
import type { Device } from '../acceptance/driver';
import { eventually } from '../acceptance/eventually';
import { signUp } from '../acceptance/screens/account';
import { goLiveNow } from '../acceptance/screens/liveRace';
import { buildPlan } from '../acceptance/screens/planning';
import { gesturesIn } from './support/gestures';
import { provideNativeModule } from './support/nativeModules';
import { createNativeSqlite } from './support/nativeSqlite';
import { prepareToRender, PREPARING_TIMEOUT_MS } from './support/prepareToRender';

const mockSqlite = createNativeSqlite();
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockSqlite },
}));
// With no DSN, nothing of Sentry may be called.
jest.mock('../../apps/mobile/node_modules/@sentry/react-native', () => ({}));

const passwords = new Map<string, { password: string }>();
const keychain = provideNativeModule('RNKeychainManager', {
  getGenericPasswordForOptions: async ({ service }: { service: string }) =>
    passwords.get(service) ?? false,
  setGenericPasswordForOptions: jest.fn(
    async ({ service }: { service: string }, _name: string, password: string) =>
      passwords.set(service, { password }),
  ),
});
const haptics = provideNativeModule('RNHapticFeedback', { trigger: jest.fn() });
provideNativeModule('RNCNetInfo', {
  configure() {},
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
});
provideNativeModule('RNShare', {});
provideNativeModule('HtmlToPdf', {});

let server: ForkedServer;
beforeAll(async () => {
  [server] = await Promise.all([forkServer(), prepareToRender()]);
}, PREPARING_TIMEOUT_MS);

afterEach(async () => {
  const { client } = screen.UNSAFE_getByType(App).props;
  await cleanupAsync();
  await client.close();
});

afterAll(async () => {
  await server.close();
  rmSync(mockSqlite.folder, { recursive: true });
});

test('the phone’s own entry point takes a check-in to the server', async () => {
  Object.assign(globalThis, { WebSocket });
  Object.assign(process.env, { SERVER_URL: server.url, SENTRY_DSN: '' });
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../apps/mobile/index');
  const Root = register.mock.lastCall![1]();
  render(
    <View testID="phone">
      <Root />
    </View>,
  );

  const phone = gesturesIn('phone') as Device;
  await signUp(phone);
  await buildPlan(phone);
  await goLiveNow(phone);
  await phone.tap('live.arrived');

  await eventually(async () =>
    expect(await server.query('SELECT id FROM check_ins', [])).toHaveLength(1),
  );
  expect(haptics.trigger).toHaveBeenCalledTimes(1);
  expect(keychain.setGenericPasswordForOptions.mock.lastCall![0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});
