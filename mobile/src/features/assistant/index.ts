import type {AppFeature} from '@navigation/routes';

export const assistantFeature: AppFeature = {tab: {screen: () => null}};
