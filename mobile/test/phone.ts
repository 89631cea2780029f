import {storedRows} from './fakes/asyncStorage';
import {freshSensor, sensor} from './fakes/biometrics';
import {device, freshDevice} from './fakes/device';
import {storedFiles} from './fakes/fileSystem';
import {keystore} from './fakes/keychain';
import {network} from './fakes/network';
import {tray} from './fakes/notifee';

/** The hardware under the app: what a test can set up, break and inspect. */
export const phone = {
  storage: storedRows,
  files: storedFiles,
  keystore,
  sensor,
  device,
  network,
  tray,
  /** Makes it a new phone. */
  reset(): void {
    for (const store of [storedRows, storedFiles, keystore.items, tray.shown]) store.clear();
    keystore.locked = false;
    tray.allowed = true;
    Object.assign(sensor, freshSensor());
    Object.assign(device, freshDevice());
    network.reset();
  },
};
