import type { NetworkState } from '@pace/client/platform/device';

/** Installs the service worker, or fetches its next version. Either can fail on a weak signal. */
export function keepSiteOffline(network: NetworkState): void {
  if (!('serviceWorker' in navigator)) return;

  function install(): void {
    if (!network.isConnected()) return;
    navigator.serviceWorker
      .register('/sw.js')
      .then((registration) => registration.active && registration.update())
      .catch(() => {});
  }

  install();
  network.onChance(install);
}
