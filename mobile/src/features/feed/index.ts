import type {AppFeature} from '@navigation/routes';

export const feedFeature: AppFeature = {tab: {screen: () => null}};
