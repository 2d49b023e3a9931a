import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { createTestDevice, type TestDevice } from './device';
import { openRunnerApp, type RunnerApp } from './runnerApp';
import { startTestServer, type TestServer, type TestUser } from './server';

type RunnerDevice = TestDevice & RunnerApp;

/** A server for the file, and for each test an account to open devices on. Their clocks are frozen. */
export function useSyncFixture() {
  const devices: RunnerDevice[] = [];
  const fixture = {
    server: {} as TestServer,
    user: {} as TestUser,
    async openDevice(): Promise<RunnerDevice> {
      const device = createTestDevice(fixture.server.url, { frozenClock: true });
      const { openSocket } = device.platform;
      const isListening = new Promise<void>((resolve) => {
        device.platform.openSocket = (url, events) =>
          openSocket(url, {
            ...events,
            onMessage(text) {
              events.onMessage(text);
              setImmediate(resolve);
            },
          });
      });
      devices.push({ ...device, ...(await openRunnerApp(device.platform, fixture.user)) });
      await isListening;
      return devices.at(-1)!;
    },
  };
  beforeAll(async () => void (fixture.server = await startTestServer()));
  beforeEach(async () => void (fixture.user = await fixture.server.signUp()));
  afterEach(async () => {
    for (const device of devices.splice(0)) {
      await device.client.close();
      device.dispose();
    }
  });
  afterAll(() => fixture.server.close());
  return fixture;
}
