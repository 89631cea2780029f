import type {SecureStorage} from './types';

// A browser has no keystore; the origin's own storage is the nearest thing.
const slot = (key: string): string => `amps.secure.${key}`;

export const secureStorage: SecureStorage = {
  get: async key => localStorage.getItem(slot(key)),
  set: async (key, value) => localStorage.setItem(slot(key), value),
  remove: async key => localStorage.removeItem(slot(key)),
};
