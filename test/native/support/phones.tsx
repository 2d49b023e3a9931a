import assert from 'node:assert/strict';
import { afterAll, afterEach, beforeAll, beforeEach, expect, jest } from '@jest/globals';
import { createClient, type Client } from '@pace/client/client';
import { App } from '@pace/ui/App';
import { cleanupAsync, render, screen } from '@testing-library/react-native/pure';
import { View } from 'react-native';
import { eventually } from '../../acceptance/eventually';
import { forkServer, type ForkedServer } from '../../acceptance/forkServer';
import { createTestDevice, type TestDevice } from '../../support/device';
import { assertNoBareText, gesturesIn } from './gestures';
import { prepareToRender, PREPARING_TIMEOUT_MS } from './prepareToRender';

/** React Navigation's complaint at two apps in one process. */
const TWO_APPS = /configured linking in multiple places/;

function drive(frameId: string, { network, clock, recorded }: TestDevice) {
  return {
    ...gesturesIn(frameId),
    setConnected: async (isConnected: boolean) => network.setConnected(isConnected),
    nowMs: async () => clock.nowMs(),
    passTime: async (durationMs: number) => clock.advance(durationMs),
    async catchFile(action: () => Promise<void>) {
      await action();
      return eventually(async () => recorded.csvFiles.pop() ?? assert.fail('No file was shared'));
    },
  };
}

/**
 * Gives a test file the real server, and phones that run the real app on the Node stand-ins. A
 * test fails on a reported crash, an error in the console, or text outside a `Text`.
 */
export function setUpPhones() {
  const consoleErrors = jest.spyOn(console, 'error').mockImplementation(() => {});
  const phones: { frameId: string; device: TestDevice; client: Client }[] = [];
  let server: ForkedServer;

  beforeAll(async () => {
    [server] = await Promise.all([forkServer(), prepareToRender()]);
  }, PREPARING_TIMEOUT_MS);
  afterAll(() => server.close());

  beforeEach(() => void render(<View />));
  afterEach(() => assertNoBareText());
  afterEach(async () => {
    await cleanupAsync();
    const closing = phones.splice(0);
    for (const { client, device } of closing) await client.close().finally(device.dispose);
    const logged = consoleErrors.mock.calls.splice(0).filter(([text]) => !TWO_APPS.test(text));
    expect([...closing.flatMap(({ device }) => device.recorded.failures), ...logged]).toEqual([]);
  });

  function install() {
    const device = createTestDevice(server.url);
    const frameId = `phone.${phones.length}`;
    phones.push({ frameId, device, client: createClient(device.platform) });
    // Testing Library drives one tree, so the phones lie side by side in it.
    screen.rerender(
      <View>
        {phones.map((phone) => (
          <View key={phone.frameId} testID={phone.frameId}>
            <App client={phone.client} />
          </View>
        ))}
      </View>,
    );
    return drive(frameId, device);
  }

  return { install, server: () => server };
}
