import type {AppFeature} from '@navigation/routes';
import {Notifier} from './presentation/Notifier';

export {NotificationSettings} from './presentation/NotificationSettings';

export const notificationsFeature: AppFeature = {background: [Notifier]};
