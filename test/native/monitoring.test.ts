/**
 * Under React Native's environment, Jest would first have to compile all of Sentry.
 * @jest-environment node
 */
import { expect, jest, test } from '@jest/globals';
import { eventually } from '../acceptance/eventually';
import { provideNativeModule } from './support/nativeModules';

const PRIVATE = ['zoe@example.com', 'Marchand', 'ABCD2345'];

const sentry = provideNativeModule('RNSentry', {
  initNativeSdk: jest.fn(async (_options: object) => true),
  captureEnvelope: jest.fn(async (_base64: string) => true),
  fetchNativeRelease: async () => ({ id: 'app.paceplanner', version: '1.0.0', build: '1' }),
  fetchNativeDeviceContexts: async () => ({
    contexts: { device: { name: 'Zoë Marchand’s phone', model: 'iPhone18,3' } },
  }),
  fetchNativeSdkInfo: async () => null,
  fetchModules: async () => null,
  disableNativeFramesTracking() {},
  setTag() {},
  setContext() {},
  addBreadcrumb() {},
});

const sent = () =>
  sentry.captureEnvelope.mock.calls.map(([base64]) => Buffer.from(base64, 'base64').toString());

async function startMonitoring(dsn: string) {
  return (await import('../../apps/mobile/src/adapters/monitoring')).createPhoneMonitoring(dsn);
}

test('with no DSN, Sentry never starts', async () => {
  (await startMonitoring('')).report(new Error('Failed'), { kind: 'crash' });
  expect(sentry.initNativeSdk).not.toHaveBeenCalled();
});

test('what reaches the native queue has the plan’s status and nothing personal', async () => {
  const monitoring = await startMonitoring('http://key@127.0.0.1/1');
  monitoring.setPlanStatus('live');
  monitoring.report(new Error(`The server answered 500 for ${PRIVATE.join(' ')}`), {
    kind: 'sync',
  });

  await eventually(async () => expect(sent()).toHaveLength(1));
  const [envelope] = sent();
  expect(JSON.parse(envelope!.split('\n')[2]!)).toMatchObject({
    tags: { kind: 'sync', plan_status: 'live' },
    exception: { values: [{ value: 'The server answered 500 for …' }] },
    contexts: { device: { model: 'iPhone18,3' } },
  });
  expect(PRIVATE.filter((text) => envelope!.includes(text))).toEqual([]);
  expect(sentry.initNativeSdk.mock.calls.flat()).toMatchObject([
    { maxBreadcrumbs: 0, sendDefaultPii: false },
  ]);
});
