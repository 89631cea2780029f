import NativeBiometrics from 'react-native-biometrics';
import type {Biometrics} from './types';

export type {BiometricSensor} from './types';

// Whoever saw the screen-lock code over a shoulder must not be able to pay with it.
const keystore = new NativeBiometrics({allowDeviceCredentials: false});

const SENSORS = {FaceID: 'face', TouchID: 'fingerprint', Biometrics: 'other'} as const;

export const biometrics: Biometrics = {
  async sensor() {
    const {available, biometryType} = await keystore.isSensorAvailable();
    return available && biometryType ? SENSORS[biometryType] : null;
  },
  hasKey: async () => (await keystore.biometricKeysExist()).keysExist,
  // Android's encoder may wrap base64 in lines.
  createKey: async () => (await keystore.createKeys()).publicKey.replace(/\s/g, ''),
  async sign(payload, prompt) {
    try {
      const {success, signature} = await keystore.createSignature({
        payload,
        promptMessage: prompt.title,
        cancelButtonText: prompt.cancel,
      });
      return success && signature ? {status: 'signed', signature} : {status: 'cancelled'};
    } catch {
      return {status: 'dead'};
    }
  },
  async deleteKey() {
    await keystore.deleteKeys();
  },
};
