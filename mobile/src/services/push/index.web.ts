import {announceOpened, onMessage} from './listeners';
import type {PushService} from './types';

const showing = new Map<string, Notification>();

// Safari on iOS has no notifications outside an installed web app.
const supported = 'Notification' in window;
const allowed = async (): Promise<boolean> => supported && Notification.permission === 'granted';

export const push: PushService = {
  register: async () => supported && (await Notification.requestPermission()) === 'granted',
  onMessage,
  allowed,
  async show({id, title, body, data}) {
    if (!(await allowed())) return;
    const notification = new Notification(title, {body, tag: id});
    notification.onclick = () => {
      window.focus();
      notification.close();
      announceOpened(data);
    };
    showing.set(id, notification);
  },
  async dismiss(id) {
    showing.get(id)?.close();
    showing.delete(id);
  },
  async dismissAll() {
    showing.forEach(notification => notification.close());
    showing.clear();
  },
};
