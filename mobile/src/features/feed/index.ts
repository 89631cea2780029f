import type {AppFeature} from '@navigation/routes';
import {AccountsScreen} from './presentation/screens/AccountsScreen';
import {ComposeScreen} from './presentation/screens/ComposeScreen';
import {FeedScreen} from './presentation/screens/FeedScreen';

declare module '@navigation/routes' {
  interface RouteParams {
    FeedAccounts: undefined;
  }
}

export const feedFeature: AppFeature = {
  tab: {screen: FeedScreen},
  screens: {Compose: ComposeScreen, FeedAccounts: AccountsScreen},
};
