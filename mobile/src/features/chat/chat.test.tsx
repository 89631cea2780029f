import type {Message} from '@amps/core';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {launchApp} from '../../../test/app';
import {phone} from '../../../test/phone';
import {startSandbox, type Sandbox} from '../../../test/sandbox';

let sandbox: Sandbox;
beforeAll(async () => {
  sandbox = await startSandbox();
});
afterAll(() => sandbox.stop());

test('on the phone, a message written in airplane mode is kept, then sent once', async () => {
  const [ama, kofi] = [await sandbox.signUp('ama'), await sandbox.signUp('kofi')];
  await launchApp(ama);
  fireEvent.press(await screen.findByRole('button', {name: 'Find people'}));
  fireEvent.changeText(await screen.findByLabelText('Handle or phone number'), '@kofi');
  fireEvent.press(await screen.findByText('@kofi'));
  const composer = await screen.findByLabelText('Message');

  act(() => phone.network.setConnected(false));
  fireEvent.changeText(composer, 'See www.example.com');
  fireEvent.press(screen.getByRole('button', {name: 'Send'}));
  await screen.findByLabelText('Pending');
  expect(screen.getByRole('link', {name: 'www.example.com'})).toBeTruthy();
  const rows = () => [...phone.storage.keys()].filter(key => key.startsWith('outbox:'));
  expect(rows()).toHaveLength(1);

  act(() => phone.network.setConnected(true));
  await screen.findByLabelText('Sent');
  await waitFor(() => expect(rows()).toEqual([]));
  const {items} = await kofi.request<{items: {lastMessage: Message}[]}>('GET', '/conversations');
  expect(items).toMatchObject([{lastMessage: {seq: 1, body: 'See www.example.com'}}]);
});
