import type {AppFeature} from '@navigation/routes';

export {NotificationSettings} from './presentation/NotificationSettings';

export const notificationsFeature: AppFeature = {};
