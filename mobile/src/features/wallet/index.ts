import type {AppFeature} from '@navigation/routes';

export const walletFeature: AppFeature = {tab: {screen: () => null}};
