import type {AppFeature} from '@navigation/routes';

export const invoicesFeature: AppFeature = {};
