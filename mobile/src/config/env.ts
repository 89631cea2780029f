import Config from 'react-native-config';
import type {Env} from './types';

function readServerUrl(): string {
  const address = Config.SERVER_URL?.trim().replace(/\/+$/, '') ?? '';
  if (!/^https?:\/\/[^/\s]+$/.test(address)) {
    throw new Error('Set SERVER_URL in mobile/.env to an origin, such as https://amps.example');
  }
  return address;
}

export const env: Env = {serverUrl: readServerUrl()};
