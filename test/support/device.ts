import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Platform } from '@pace/client/platform/platform';
import { createNodeDevice, type NodeDevice } from '../../dev/standIns/nodeDevice';

export interface TestDevice extends NodeDevice {
  platform: Platform;
  /** Stops whatever still runs on it, and erases its files. */
  dispose(): void;
}

export function createTestDevice(serverUrl: string, { frozenClock = false } = {}): TestDevice {
  const folder = mkdtempSync(join(tmpdir(), 'pace-device-'));
  const device = createNodeDevice({ serverUrl, folder, frozenClock });
  return {
    ...device,
    platform: device.openPlatform(),
    dispose() {
      device.network.setConnected(false);
      device.clock.cancelTimers();
      device.sql.cutPower();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

interface SentRequest {
  path: string;
  body: string;
}

/** Gives the list that the device's requests are added to, as `answer` gets them. */
export function recordRequests(
  { network }: TestDevice,
  answer: typeof fetch = fetch,
): SentRequest[] {
  const requests: SentRequest[] = [];
  network.intercept((url, init) => {
    requests.push({ path: new URL(url).pathname, body: String(init.body) });
    return answer(url, init);
  });
  return requests;
}
