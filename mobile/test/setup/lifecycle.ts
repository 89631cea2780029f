import {configure} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {network} from '../fakes/network';

Object.assign(AppState, {currentState: 'active'});

// As with the test timeout, this bounds only a hang.
configure({asyncUtilTimeout: 30_000});

afterAll(() => network.close());

// A real server answers when it likes, so its updates cannot be wrapped in `act`.
const report = console.error;
console.error = (message: unknown, ...rest: unknown[]) => {
  if (!String(message).includes('not wrapped in act')) report(message, ...rest);
};
