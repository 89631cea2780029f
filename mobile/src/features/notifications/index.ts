import type {AppFeature} from '@navigation/routes';

export const notificationsFeature: AppFeature = {};
