import type { KeyValueStore } from '@pace/client/platform/device';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

/** Readable while the phone is locked, since a runner taps and pockets it before the request goes. */
const PROTECTION = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

export const keychain: KeyValueStore = {
  async get(service) {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async set(service, value) {
    await setGenericPassword(service, value, { service, ...PROTECTION });
  },
  async remove(service) {
    await resetGenericPassword({ service });
  },
};
