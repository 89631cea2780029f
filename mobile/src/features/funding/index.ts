import type {AppFeature} from '@navigation/routes';

export const fundingFeature: AppFeature = {};
