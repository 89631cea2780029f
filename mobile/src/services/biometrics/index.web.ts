import type {Biometrics} from './types';

// A browser holds no key that only a finger or face unlocks, so it approves with the PIN.
export const biometrics: Biometrics = {
  sensor: async () => null,
  hasKey: async () => false,
  createKey: () => Promise.reject(new Error('A browser has no biometric key')),
  sign: async () => ({status: 'dead'}),
  deleteKey: async () => {},
};
