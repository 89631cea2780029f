import {generateKeyPairSync, sign, type KeyObject} from 'node:crypto';

interface Sensor {
  present: boolean;
  /** What happens at the next prompts. */
  answer: 'touch' | 'cancel' | 'lockout';
  /** As after enrolling another finger: the key exists, and can no longer sign. */
  keyInvalidated: boolean;
  key: KeyObject | null;
  prompts: number;
}

export const freshSensor = (): Sensor => ({
  present: true,
  answer: 'touch',
  keyInvalidated: false,
  key: null,
  prompts: 0,
});

export const sensor = freshSensor();

export const biometricsModule = {
  isSensorAvailable: async () =>
    sensor.present ? {available: true, biometryType: 'Biometrics'} : {available: false},
  biometricKeysExist: async () => ({keysExist: sensor.key !== null}),
  async createKeys() {
    const {publicKey, privateKey} = generateKeyPairSync('rsa', {modulusLength: 2048});
    Object.assign(sensor, {key: privateKey, keyInvalidated: false});
    return {publicKey: publicKey.export({type: 'spki', format: 'der'}).toString('base64')};
  },
  async deleteKeys() {
    const keysDeleted = sensor.key !== null;
    sensor.key = null;
    return {keysDeleted};
  },
  async createSignature({payload}: {payload: string}) {
    if (!sensor.key || sensor.keyInvalidated) throw new Error('Key permanently invalidated');
    sensor.prompts += 1;
    if (sensor.answer === 'lockout') throw new Error('Too many attempts. Try again later.');
    if (sensor.answer === 'cancel') return {success: false, error: 'User cancellation'};
    const signature = sign('sha256', Buffer.from(payload), sensor.key).toString('base64');
    return {success: true, signature};
  },
};
