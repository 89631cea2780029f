import type {AppFeature} from '@navigation/routes';

export const paymentsFeature: AppFeature = {};
