import type { Haptics } from '@pace/client/platform/device';
import { trigger } from 'react-native-haptic-feedback';

export const phoneHaptics: Haptics = {
  tick: () => trigger('notificationSuccess', { enableVibrateFallback: true }),
};
