import type {OnWake} from './types';

// Where `navigator.connection` exists, NetInfo does not listen to these two events.
export const onWake: OnWake = listener => {
  const listening = new AbortController();
  window.addEventListener('online', listener, {signal: listening.signal});
  window.addEventListener('offline', listener, {signal: listening.signal});
  return () => listening.abort();
};
