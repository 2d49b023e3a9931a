import type { Haptics } from '@pace/client/platform/device';

const TICK_MS = 30;

export const browserHaptics: Haptics = {
  tick() {
    // Safari and Firefox cannot vibrate.
    if ('vibrate' in navigator) navigator.vibrate(TICK_MS);
  },
};
