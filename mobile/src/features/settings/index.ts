import type {AppFeature} from '@navigation/routes';

export const settingsFeature: AppFeature = {};
