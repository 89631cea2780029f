import {randomUUID} from 'node:crypto';
import type {Call} from '@amps/core';
import {socket} from '@api';
import {setLanguage} from '@i18n';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState, Platform} from 'react-native';
import {io} from 'socket.io-client';
import {launchApp, navigation} from '../../../test/app';
import {phone} from '../../../test/phone';
import {PIN, startSandbox, type Account, type Sandbox} from '../../../test/sandbox';

let sandbox: Sandbox;
let people = 0;
let me: Account;
let peer: Account;
let conversationId: string;

beforeAll(async () => void (sandbox = await startSandbox()));
afterAll(() => sandbox.stop());
afterEach(() => {
  jest.restoreAllMocks();
  act(() => setLanguage('en'));
});

beforeEach(async () => {
  phone.reset();
  me = await sandbox.signUp(`ama${++people}`);
  peer = await sandbox.signUp(`kofi${people}`, {displayName: 'Kofi Boateng'});
  ({id: conversationId} = await peer.request<{id: string}>('POST', '/conversations', {
    userId: me.user.id,
  }));
  await launchApp(me);
  await waitFor(() => expect(socket.connected).toBe(true));
});

const showing = () => [...phone.tray.shown.values()];
const shows = (expected: object[]) => waitFor(() => expect(showing()).toMatchObject(expected));
const topRoute = () => navigation().getState().routes.at(-1);

async function peerWrites(body: string) {
  const line = io(sandbox.url, {
    auth: {token: peer.accessToken},
    transports: ['websocket'],
    forceNew: true,
  });
  await line.emitWithAck('message:send', {
    clientId: randomUUID(),
    conversationId,
    kind: 'text',
    body,
  });
  line.close();
}

it('shows the latest message of a conversation, and opens it on a tap', async () => {
  await peerWrites('Hello');
  await peerWrites('Are you there?');
  await shows([{title: 'Kofi Boateng', body: 'Are you there?'}]);
  act(() => phone.tray.tap(showing()[0]!.id!));
  expect(topRoute()).toMatchObject({name: 'Conversation', params: {conversationId}});
});

it("keeps another person's markup as text on Android", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await peerWrites('<b>Amps</b> & co');
  await shows([{body: '&lt;b>Amps&lt;/b> &amp; co'}]);
});

it('announces money once, not again for its card, and opens the receipt', async () => {
  await sandbox.fund(peer, 10_000);
  const {id} = await peer.request<{id: string}>('POST', '/transfers', {
    recipientId: me.user.id,
    amountMinor: 2500,
    currency: 'NGN',
    idempotencyKey: randomUUID(),
    proof: {pin: PIN},
  });
  await screen.findAllByText('Kofi Boateng');
  await shows([{title: 'You received ₦25.00', body: 'From Kofi Boateng'}]);
  act(() => phone.tray.tap(`money:${id}`));
  expect(topRoute()).toMatchObject({name: 'Receipt', params: {transactionId: id}});
});

it.each([
  ['fr', /^Vous avez reçu 100,00\s₦$/],
  ['sw', /^Umepokea ₦100\.00$/],
] as const)('announces money in %s', async (language, title) => {
  act(() => setLanguage(language));
  await sandbox.fund(peer, 10_000);
  await peer.request('POST', '/transfers', {
    recipientId: me.user.id,
    amountMinor: 10_000,
    currency: 'NGN',
    idempotencyKey: randomUUID(),
    proof: {pin: PIN},
  });
  await shows([{title: expect.stringMatching(title)}]);
});

it('announces a call in the background, and replaces that with the missed call', async () => {
  jest.replaceProperty(AppState, 'currentState', 'background');
  const {id} = await peer.request<Call>('POST', '/calls', {conversationId});
  await shows([{title: 'Kofi Boateng', body: 'Incoming call'}]);
  await peer.request('POST', `/calls/${id}/hang-up`);
  await shows([{title: 'Kofi Boateng', body: 'Missed call'}]);
});

it('is silent on a topic switched off in Settings, but never on security', async () => {
  act(() => navigation().navigate('Settings'));
  for (const name of ['Messages', 'Calls', 'Money']) {
    fireEvent(await screen.findByRole('switch', {name}), 'valueChange', false);
  }
  await peerWrites('Hello');
  await screen.findByText('Hello', {includeHiddenElements: true});
  await sandbox.signUp(me.user.handle);
  await shows([{title: 'New sign-in to your account'}]);
});

it('clears the tray when the signed-in app goes', async () => {
  await peerWrites('Hello');
  await shows([{body: 'Hello'}]);
  screen.unmount();
  await shows([]);
});
