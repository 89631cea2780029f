import {SANDBOX_CODE} from '@amps/core';
import {api, ApiError} from '@api';
import NetInfo from '@react-native-community/netinfo';
import {act, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {startSession, useSession} from '@store/session';
import {launchApp} from '../../../test/app';
import {phone} from '../../../test/phone';
import {startSandbox, type Sandbox} from '../../../test/sandbox';
import {App} from '../../App';
import {signOut} from './data/signOut';

let sandbox: Sandbox;
beforeAll(async () => {
  sandbox = await startSandbox();
});
afterAll(() => sandbox.stop());
beforeEach(() => phone.reset());

const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', {name}));

async function closeApp() {
  screen.unmount();
  // NetInfo leaves a probe running if it is configured again before it has wound down.
  await NetInfo.refresh();
  useSession.setState({tokens: null, user: null});
}

it('signs a new user up, with her country taken from her number', async () => {
  await launchApp();
  await type('Phone number or e-mail', '+233 24 123 4567');
  await press('Continue');
  await type('Code', SANDBOX_CODE);
  await type('Your name', 'Ama Mensah');
  await type('Handle', 'ama');
  await press('Save');
  await screen.findByText('No chats yet');
  expect(useSession.getState().user).toMatchObject({handle: 'ama', defaultCurrency: 'GHS'});
});

it('does not take a keystore that cannot be read for a sign-out', async () => {
  await launchApp(await sandbox.signUp('kofi'));
  await closeApp();

  phone.keystore.locked = true;
  render(<App />);
  await screen.findByText('Something went wrong');
  phone.keystore.locked = false;
  await press('Open Amps again');
  await screen.findByText('No chats yet');
});

describe('a sign-out made offline', () => {
  async function signOutOffline(handle: string) {
    const account = await sandbox.signUp(handle);
    const {accessToken, refreshToken, deviceToken, user} = account;
    await startSession({accessToken, refreshToken, deviceToken, user});
    await launchApp();
    act(() => phone.network.setConnected(false));
    await act(signOut);
    await screen.findByLabelText('Phone number or e-mail');
    expect(await account.request('GET', '/me')).toEqual(user);

    const kept = [...phone.keystore.items.values(), ...phone.storage.values()].join();
    for (const secret of [accessToken, refreshToken, account.identifier])
      expect(kept).not.toContain(secret);
    return account;
  }

  const untilEnded = ({request}: {request: (method: string, route: string) => Promise<unknown>}) =>
    waitFor(() => expect(request('GET', '/me')).rejects.toThrow('401'));

  it('reaches the server when the connection returns', async () => {
    const esi = await signOutOffline('esi');
    act(() => phone.network.setConnected(true));
    await untilEnded(esi);
  });

  it("reaches it after a restart, under the next user's sign-in", async () => {
    const yaw = await signOutOffline('yaw');
    await closeApp();
    phone.network.setConnected(true);
    const abena = await sandbox.signUp('abena');
    await launchApp(abena);
    await untilEnded(yaw);
    expect(await api.get('/me')).toEqual(abena.user);
  });
});

it('lets her enter a code that she has, when the server will send no more', async () => {
  await launchApp();
  // The sandbox sends no codes, so it never limits them.
  const limited = {type: 'x', title: 'x', status: 429, code: 'rate_limited'};
  const post = jest.spyOn(api, 'post').mockRejectedValueOnce(new ApiError(429, limited));
  await type('Phone number or e-mail', 'adwoa@example.com');
  await press('Continue');
  await press('I have a code');
  post.mockRestore();
  await type('Code', SANDBOX_CODE);
  await screen.findByLabelText('Your name');
});
