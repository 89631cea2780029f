import {AppState} from 'react-native';
import type {OnWake} from './types';

// iOS reports no network changes to an app in the background.
export const onWake: OnWake = listener => {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
};
