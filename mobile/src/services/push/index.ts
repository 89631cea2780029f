import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {announceOpened, onMessage} from './listeners';
import {PUSH_TOPICS, type PushMessage, type PushService} from './types';

export type {PushMessage, PushTopic} from './types';

async function onEvent({type, detail}: Event): Promise<void> {
  const data = detail.notification?.data as PushMessage['data'] | undefined;
  if (type === EventType.PRESS && data) announceOpened(data);
}

// A tap while the app is in the background goes only to a handler that was set at start-up.
notifee.onBackgroundEvent(onEvent);
notifee.onForegroundEvent(onEvent);

const isAllowed = ({authorizationStatus}: NotificationSettings): boolean =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

// Android reads a notification's text as HTML, and other people write ours.
const asPlainText = (text: string): string =>
  Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;

export const push: PushService = {
  async register(topicNames) {
    await notifee.createChannels(
      PUSH_TOPICS.map(id => ({id, name: topicNames[id], importance: AndroidImportance.HIGH})),
    );
    return isAllowed(await notifee.requestPermission());
  },
  onMessage,
  allowed: async () => isAllowed(await notifee.getNotificationSettings()),
  async show({id, topic, title, body, data}) {
    await notifee.displayNotification({
      id,
      title: asPlainText(title),
      body: asPlainText(body),
      data,
      android: {
        channelId: topic,
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
        visibility: AndroidVisibility.PRIVATE,
      },
      ios: {sound: 'default', threadId: topic},
    });
  },
  dismiss: id => notifee.cancelNotification(id),
  dismissAll: () => notifee.cancelAllNotifications(),
};
