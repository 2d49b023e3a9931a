import { createClient } from '@pace/client/client';
import type { Loadable } from '@pace/client/loadable';
import type { Platform } from '@pace/client/platform/platform';
import type { Atom } from 'jotai/vanilla';
import { onTestFinished } from 'vitest';
import { createTestDevice, type TestDevice } from './device';

/** A device with a frozen clock, erased when the test ends. */
export function createFollowerDevice(serverUrl: string): TestDevice {
  const device = createTestDevice(serverUrl, { frozenClock: true });
  onTestFinished(device.dispose);
  return device;
}

/** One run of the real client, with nobody signed in. */
export function openFollowerApp(platform: Platform) {
  const client = createClient(platform);
  const stops: (() => void)[] = [];
  let closing: Promise<void> | undefined;

  /** Keeps an atom watched, as its screen would. */
  function show<Value>(atom: Atom<Loadable<Value>>) {
    stops.push(client.store.sub(atom, () => {}));
    return {
      state: () => client.store.get(atom).state,
      value() {
        const shown = client.store.get(atom);
        return shown.state === 'ready' ? shown.value : undefined;
      },
    };
  }

  function close() {
    for (const stop of stops.splice(0)) stop();
    return (closing ??= client.close());
  }
  onTestFinished(close);

  return {
    client,
    show,
    close,
    showDashboard: (token: string) => show(client.following.runnerAtom({ kind: 'follow', token })),
    showList() {
      const list = show(client.following.followsAtom);
      return () => list.value()?.map(({ token }) => token);
    },
  };
}
