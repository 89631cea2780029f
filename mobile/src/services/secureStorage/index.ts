import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import type {SecureStorage} from './types';

const INSTALL_MARKER = 'amps.installed';
const SERVICE_PREFIX = 'amps.';

// iOS keeps keychain items after an uninstall, and they must not sign the next owner in.
async function wipeEarlierInstall(): Promise<void> {
  if (await AsyncStorage.getItem(INSTALL_MARKER)) return;
  for (const service of await Keychain.getAllGenericPasswordServices()) {
    if (service.startsWith(SERVICE_PREFIX)) await Keychain.resetGenericPassword({service});
  }
  await AsyncStorage.setItem(INSTALL_MARKER, 'yes');
}

let wiped: Promise<void> | undefined;

async function serviceFor(key: string): Promise<string> {
  wiped ??= wipeEarlierInstall().catch((error: unknown) => {
    wiped = undefined;
    throw error;
  });
  await wiped;
  return SERVICE_PREFIX + key;
}

export const secureStorage: SecureStorage = {
  async get(key) {
    const item = await Keychain.getGenericPassword({service: await serviceFor(key)});
    return item ? item.password : null;
  },
  async set(key, value) {
    const saved = await Keychain.setGenericPassword(key, value, {
      service: await serviceFor(key),
      // A token refreshed during a call must be storable while the screen is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!saved) throw new Error(`The keystore refused to save ${key}`);
  },
  async remove(key) {
    await Keychain.resetGenericPassword({service: await serviceFor(key)});
  },
};
