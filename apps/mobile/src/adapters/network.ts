import type { NetworkState } from '@pace/client/platform/device';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function createPhoneNetwork(): NetworkState {
  const listeners = new Set<() => void>();
  const offerChance = (): void => listeners.forEach((listener) => listener());
  let current: NetInfoState | undefined;

  // Left on, NetInfo asks a Google server every minute whether the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((next) => {
    // Android also reports each change in the signal's strength.
    const hasChanged = next.isConnected !== current?.isConnected || next.type !== current.type;
    current = next;
    if (hasChanged) offerChance();
  });
  AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    // iOS tells a suspended app nothing of the network.
    void NetInfo.refresh();
    offerChance();
  });

  return {
    isConnected: () => current?.isConnected !== false,
    onChance(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
