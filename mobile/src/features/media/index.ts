import type {AppFeature} from '@navigation/routes';

export const mediaFeature: AppFeature = {};
