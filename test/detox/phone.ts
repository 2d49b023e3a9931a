import { setTimeout as pause } from 'node:timers/promises';
import { device } from 'detox';
import type { Device } from '../acceptance/driver';
import { eventually } from '../acceptance/eventually';
import type { TcpProxy } from '../support/tcpProxy';
import { gestures } from './gestures';
import { system } from './system';

/** A fresh install of the release's code, whose only way to the server is the relay. */
export async function installPhone(relay: TcpProxy): Promise<Device> {
  await system().setAirplaneMode(false);
  await device.reverseTcpPort(relay.port);
  // The app's timers and sockets never rest, so the gestures wait for elements instead of for idleness.
  await device.launchApp({ delete: true, launchArgs: { detoxEnableSynchronization: 0 } });

  return {
    ...gestures,
    async setConnected(isConnected) {
      await (isConnected ? relay.restore() : relay.cut());
      await system().setAirplaneMode(!isConnected);
      // As after a visit to the system's settings, which has the app look at the network again.
      await device.sendToHome();
      await device.launchApp({ newInstance: false });
    },
    nowMs: () => system().nowMs(),
    passTime: (durationMs) => pause(durationMs),
    async catchFile(action) {
      await action();
      return eventually(() => system().readSharedCsv());
    },
  };
}
