import type {PushMessage, PushService} from './types';

const listeners = new Set<(data: PushMessage['data']) => void>();

export const onMessage: PushService['onMessage'] = listener => {
  listeners.add(listener);
  return () => void listeners.delete(listener);
};

export function announceOpened(data: PushMessage['data']): void {
  listeners.forEach(listener => listener(data));
}
