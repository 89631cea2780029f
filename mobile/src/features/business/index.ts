import type {AppFeature} from '@navigation/routes';

export const businessFeature: AppFeature = {tab: {screen: () => null}};
