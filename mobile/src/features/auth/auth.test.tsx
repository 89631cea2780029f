import {SANDBOX_CODE} from '@amps/core';
import NetInfo from '@react-native-community/netinfo';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {useSession} from '@store/session';
import {launchApp} from '../../../test/app';
import {phone} from '../../../test/phone';
import {startSandbox, type Sandbox} from '../../../test/sandbox';
import {App} from '../../App';

let sandbox: Sandbox;
beforeAll(async () => {
  sandbox = await startSandbox();
});
afterAll(() => sandbox.stop());
beforeEach(() => phone.reset());

const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', {name}));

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
  screen.unmount();
  // NetInfo leaves a probe running if it is configured again before it has wound down.
  await NetInfo.refresh();
  useSession.setState({tokens: null, user: null});

  phone.keystore.locked = true;
  render(<App />);
  await screen.findByText('Something went wrong');
  phone.keystore.locked = false;
  await press('Open Amps again');
  await screen.findByText('No chats yet');
});
