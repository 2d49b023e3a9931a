import { expect, jest, test } from '@jest/globals';
import { AppState, DeviceEventEmitter } from 'react-native';
import { eventually } from '../acceptance/eventually';
import { provideNativeModule } from './support/nativeModules';

const CELLULAR = { type: 'cellular', isConnected: true };

test('the app tries again when the signal or the user returns, and pings nobody', async () => {
  const requests = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network'));
  provideNativeModule('RNCNetInfo', { configure() {}, getCurrentState: async () => CELLULAR });
  const { createPhoneNetwork } = await import('../../apps/mobile/src/adapters/network');
  const network = createPhoneNetwork();
  const chances: boolean[] = [];
  network.onChance(() => chances.push(network.isConnected()));
  const announce = (state: object) =>
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await eventually(async () => expect(chances).toEqual([true]));

  announce({ ...CELLULAR, details: { cellularGeneration: '3g' } });
  announce({ type: 'none', isConnected: false });
  expect(chances).toEqual([true, false]);

  // The signal came back while the app was suspended.
  const [, onAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  onAppState('active');
  await eventually(async () => expect(chances.at(-1)).toBe(true));
  expect(requests).not.toHaveBeenCalled();
});
