import type {AppFeature} from '@navigation/routes';

export const chatFeature: AppFeature = {tab: {screen: () => null}};
