import type {Notification} from '@notifee/react-native';

type Listener = (event: {type: number; detail: {notification: Notification}}) => void;

const EventType = {DISMISSED: 0, PRESS: 1};
const listeners = new Set<Listener>();
const channels = new Set<string>();

export const tray = {
  allowed: true,
  shown: new Map<string, Notification>(),
  tap(id: string): void {
    const notification = tray.shown.get(id);
    if (!notification) throw new Error(`No notification ${id} is showing`);
    tray.shown.delete(id);
    listeners.forEach(listener => listener({type: EventType.PRESS, detail: {notification}}));
  },
};

const settings = async () => ({authorizationStatus: tray.allowed ? 1 : 0});

export const notifee = {
  __esModule: true,
  EventType,
  AuthorizationStatus: {NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1},
  AndroidImportance: {DEFAULT: 3, HIGH: 4},
  AndroidVisibility: {PRIVATE: 0},
  default: {
    requestPermission: settings,
    getNotificationSettings: settings,
    createChannels: async (made: {id: string}[]) => made.forEach(({id}) => channels.add(id)),
    // Android drops a notification on an unknown channel, and ignores taps without a press action.
    async displayNotification(notification: Notification) {
      const {channelId = '', pressAction} = notification.android ?? {};
      if (!channels.has(channelId) || !pressAction) throw new Error('Android would not show this');
      if (tray.allowed) tray.shown.set(notification.id!, notification);
    },
    cancelNotification: async (id: string) => void tray.shown.delete(id),
    cancelAllNotifications: async () => tray.shown.clear(),
    onForegroundEvent(listener: Listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    onBackgroundEvent: () => {},
  },
};
