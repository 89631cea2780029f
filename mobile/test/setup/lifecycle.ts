import {AppState} from 'react-native';
import {network} from '../fakes/network';

Object.assign(AppState, {currentState: 'active'});

afterAll(() => network.close());

// A real server answers when it likes, so its updates cannot be wrapped in `act`.
const report = console.error;
console.error = (message: unknown, ...rest: unknown[]) => {
  if (!String(message).includes('not wrapped in act')) report(message, ...rest);
};
