import {asyncStorage as mockAsyncStorage} from '../fakes/asyncStorage';
import {biometricsModule as mockBiometrics} from '../fakes/biometrics';
import * as mockDevice from '../fakes/device';
import {fileSystem as mockFileSystem, PhoneFormData} from '../fakes/fileSystem';
import {keychain as mockKeychain} from '../fakes/keychain';
import {netInfoModule as mockNetInfo, network as mockNetwork} from '../fakes/network';
import {notifee as mockNotifee} from '../fakes/notifee';
import {removeWhatHermesLacks} from './hermes';

// The factories return objects made here once, so a phone's disk outlives `jest.resetModules()`.
jest.mock('@react-native-async-storage/async-storage', () => mockAsyncStorage);
jest.mock('react-native-keychain', () => mockKeychain);
jest.mock('@dr.pogodin/react-native-fs', () => mockFileSystem);
jest.mock('@notifee/react-native', () => mockNotifee);
jest.mock('react-native-config', () => ({SERVER_URL: mockNetwork.serverUrl()}));
jest.mock('react-native-device-info', () => mockDevice.deviceInfo);
jest.mock('react-native-permissions', () => mockDevice.permissions);
jest.mock('react-native-image-picker', () => mockDevice.imagePicker);
jest.mock('react-native-share', () => mockDevice.share);
jest.mock('react-native-passkey', () => mockDevice.passkey);
jest.mock('react-native-incall-manager', () => mockDevice.inCallManager);
jest.mock('@react-native-clipboard/clipboard', () => mockDevice.clipboard);
jest.mock('expo-print', () => mockDevice.print);

jest.mock('react-native-webview', () => require('../fakes/views').webView);
jest.mock('@react-native-community/datetimepicker', () => require('../fakes/views').datePicker);
jest.mock('react-native-safe-area-context', () => ({
  __esModule: true,
  ...require('react-native-safe-area-context/jest/mock').default,
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  ...require('../fakes/views').listMeasurements,
}));

jest.mock('react-native/Libraries/BatchedBridge/NativeModules', () => ({
  __esModule: true,
  default: {
    ...jest.requireActual('@react-native/jest-preset/jest/mocks/NativeModules').default,
    RNCNetInfo: mockNetInfo,
    ReactNativeBiometrics: mockBiometrics,
    RNGetRandomValues: mockDevice.randomValues,
  },
}));

module.exports = async () => {
  await mockNetwork.open();
  Object.assign(globalThis, {FormData: PhoneFormData, nativeCallSyncHook: () => {}});
  removeWhatHermesLacks();
};
