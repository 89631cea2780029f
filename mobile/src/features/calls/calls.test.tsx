import type {Call, CallSync, RoomOrders, RoomReport} from '@amps/core';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {launchApp} from '../../../test/app';
import {injectedScripts} from '../../../test/fakes/views';
import {phone} from '../../../test/phone';
import {startSandbox, type Account, type Sandbox} from '../../../test/sandbox';

const listenForBack = jest.spyOn(BackHandler, 'addEventListener');
let sandbox: Sandbox;
let people = 0;
let me: Account;
let peer: Account;
let call: Call;

beforeAll(async () => void (sandbox = await startSandbox()));
afterAll(() => sandbox.stop());

beforeEach(async () => {
  phone.reset();
  me = await sandbox.signUp(`ama${++people}`);
  peer = await sandbox.signUp(`kofi${people}`);
  const {id} = await peer.request<{id: string}>('POST', '/conversations', {userId: me.user.id});
  call = await peer.request<Call>('POST', '/calls', {conversationId: id});
  await launchApp(me);
  await screen.findByRole('button', {name: 'Answer'});
});

const press = (name: string, role = 'button') => fireEvent.press(screen.getByRole(role, {name}));
const peerSees = () => peer.request<CallSync>('POST', `/calls/${call.id}/sync`, {});
const becomes = (state: string) =>
  waitFor(async () => expect((await peerSees()).call.state).toBe(state));
const room = () => screen.findByTestId('native-web-view', {includeHiddenElements: true});

async function pageReports(report: RoomReport) {
  const {props} = await room();
  act(() => props.onMessage({nativeEvent: {url: props.source.uri, data: JSON.stringify(report)}}));
}

/** Runs the last injected script as the web view would. */
function lastOrders(): RoomOrders {
  const postMessage = jest.fn();
  new Function('window', 'location', injectedScripts.at(-1)!)({postMessage}, {});
  return JSON.parse(postMessage.mock.calls[0][0]);
}

it('rings for a call that began before launch, and drives the room page without a token', async () => {
  expect(phone.device.audio.ringing).toBe(true);
  press('Answer');
  await pageReports({type: 'ready'});
  await pageReports({type: 'connected'});
  expect(screen.getByText('Connected')).toBeTruthy();

  press('Speaker', 'switch');
  press('Mute', 'switch');
  expect(phone.device.audio).toMatchObject({ringing: false, inCall: true, speaker: true});
  expect(lastOrders()).toMatchObject({offers: false, muted: true, camera: false});
  expect(JSON.stringify([(await room()).props.source, injectedScripts])).not.toContain(
    me.accessToken,
  );

  press('Hang up');
  await becomes('ended');
  expect(phone.device.audio.inCall).toBe(false);
});

it('sends a signal again when the network lost it', async () => {
  press('Answer');
  await room();
  const signal = {revision: 1, attempt: 1, sdp: 'v=0', candidates: [], camera: false};
  phone.network.loseNextRequest(/\/sync$/);
  await pageReports({type: 'signal', signal});
  await waitFor(async () => expect((await peerSees()).peerSignal).toEqual(signal), {interval: 500});
});

it('explains a denied microphone, links to Settings, and does not answer', async () => {
  phone.device.denied.add('microphone');
  press('Answer');
  await screen.findByText('Amps needs the microphone');
  press('Open Settings');
  expect(phone.device.settingsOpened).toBe(1);
  expect((await peerSees()).call.state).toBe('ringing');
});

it('keeps the call going when the camera is denied', async () => {
  phone.device.denied.add('camera');
  press('Answer');
  await pageReports({type: 'ready'});
  press('Camera', 'switch');
  await screen.findByText('Amps needs the camera for video');
  expect(lastOrders().camera).toBe(false);
  expect((await peerSees()).call.state).toBe('active');
});

it("declines at the phone's Back button", async () => {
  const newestFirst = [...listenForBack.mock.calls].reverse();
  act(() => void newestFirst.some(([, handles]) => handles({} as never)));
  await becomes('declined');
  expect(phone.device.audio.ringing).toBe(false);
});

it('stops ringing when another of her devices answers, and leaves that call alone', async () => {
  const tablet = await sandbox.signUp(me.user.handle);
  await tablet.request('POST', `/calls/${call.id}/answer`);
  await waitFor(() => expect(screen.queryByRole('button', {name: /Answer|Hang up/})).toBeNull());
  expect(phone.device.audio).toMatchObject({ringing: false, inCall: false});
  expect((await peerSees()).call.state).toBe('active');
});

it('says so, and hangs up, when the link cannot be made', async () => {
  press('Answer');
  await pageReports({type: 'failed'});
  await screen.findByText(/could not connect/);
  await becomes('ended');
});
