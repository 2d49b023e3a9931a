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
