import type {AppFeature} from '@navigation/routes';
import {CallWatcher} from './presentation/components/CallWatcher';
import {CallScreen} from './presentation/screens/CallScreen';
import {DialScreen} from './presentation/screens/DialScreen';

declare module '@navigation/routes' {
  interface RouteParams {
    Dial: {conversationId: string};
  }
}

export const callsFeature: AppFeature = {
  screens: {Dial: DialScreen, Call: CallScreen},
  background: [CallWatcher],
};
