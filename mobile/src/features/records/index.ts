import type {AppFeature} from '@navigation/routes';

export const recordsFeature: AppFeature = {};
