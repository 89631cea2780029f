import type {AppFeature} from '@navigation/routes';

export const callsFeature: AppFeature = {};
