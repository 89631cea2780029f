import {queryClient} from '@api';
import type {AppNavigation} from '@navigation/routes';
import {startSession, useSession} from '@store/session';
import {render, screen} from '@testing-library/react-native';
import {App} from '../src/App';
import type {Account} from './sandbox';

/** Mounts the whole app: signed in on its first tab, or at Welcome without an account. */
export async function launchApp(account?: Account): Promise<void> {
  if (account) {
    const {accessToken, refreshToken, user} = account;
    await startSession({accessToken, refreshToken, user});
  }
  render(<App />);
  await screen.findAllByRole(account ? 'tab' : 'button');
}

/** The root stack's navigation, to open a screen without tapping through to it. */
export function navigation(): AppNavigation {
  return screen.UNSAFE_root.findAll(({props}) => props.route && props.navigation)[0]!.props
    .navigation;
}

afterEach(() => {
  useSession.setState({tokens: null, user: null});
  queryClient.clear();
});
