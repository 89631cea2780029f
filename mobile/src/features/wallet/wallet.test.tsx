import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {launchApp, navigation} from '../../../test/app';
import {phone} from '../../../test/phone';
import {startSandbox, type Sandbox} from '../../../test/sandbox';

let sandbox: Sandbox;
beforeAll(async () => void (sandbox = await startSandbox()));
afterAll(() => sandbox.stop());

beforeEach(() => phone.reset());

it('gives the amount keys’ place to the phone’s keyboard while a note is typed', async () => {
  const [ama, kofi] = [await sandbox.signUp('ama'), await sandbox.signUp('kofi')];
  await sandbox.fund(ama, 10_000);
  await launchApp(ama);
  act(() => navigation().navigate('Send', {recipientId: kofi.user.id}));
  await screen.findByTestId('amount-pad');

  const keyboard = {endCoordinates: {screenY: 400, height: 240}};
  act(() => DeviceEventEmitter.emit('keyboardDidShow', keyboard));
  expect(screen.queryByTestId('amount-pad')).toBeNull();
  expect(screen.getByRole('button', {name: 'Continue'})).toBeTruthy();
  act(() => DeviceEventEmitter.emit('keyboardDidHide', keyboard));
  expect(screen.getByTestId('amount-pad')).toBeTruthy();
});

it('offers a number that topped the wallet up, but does not preselect it for a withdrawal', async () => {
  const esi = await sandbox.signUp('esi');
  await sandbox.fund(esi, 10_000);
  await launchApp(esi);
  act(() => navigation().navigate('Withdraw'));
  const account = await screen.findByTestId('funding-account');
  fireEvent.press(account);
  await screen.findByText('Used before');
  expect(
    within(account).getByText('Choose an account', {includeHiddenElements: true}),
  ).toBeTruthy();
});
