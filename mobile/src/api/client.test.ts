import type {User} from '@amps/core';
import {watchConnectivity} from '@services/connectivity';
import {secureStorage} from '@services/secureStorage';
import {endSession, restoreSession, startSession, useSession} from '@store/session';
import {onSignOut} from '@store/signOutHooks';
import {waitFor} from '@testing-library/react-native';
import {api, ApiError, keepSocketConnected, socket} from '.';
import {phone} from '../../test/phone';
import {startSandbox, type Account, type Sandbox} from '../../test/sandbox';
import {renewAccess} from './refresh';
import * as transport from './transport';

let sandbox: Sandbox;
let ama: Account;
let stopWatching: () => void;
let people = 0;
const requests = jest.spyOn(transport, 'transmit');

const refreshes = () =>
  requests.mock.calls.filter(([request]) => request.url === '/auth/refresh').length;
const expireAccess = (refreshToken = ama.refreshToken) =>
  startSession({accessToken: 'expired', refreshToken, user: ama.user});
const fiveReads = () => Promise.allSettled(Array.from({length: 5}, () => api.get<User>('/me')));

beforeAll(async () => {
  sandbox = await startSandbox();
  stopWatching = watchConnectivity();
});
afterAll(() => {
  stopWatching();
  return sandbox.stop();
});

beforeEach(async () => {
  ama = await sandbox.signUp(`ama${++people}`);
  await startSession({
    accessToken: ama.accessToken,
    refreshToken: ama.refreshToken,
    user: ama.user,
  });
  requests.mockClear();
});

it('shares one refresh among five requests that get 401 together', async () => {
  await expireAccess();
  expect(await fiveReads()).toEqual(Array(5).fill({status: 'fulfilled', value: ama.user}));
  expect(refreshes()).toBe(1);
});

it('stays signed in when the reply to a refresh is lost, and recovers with the same token', async () => {
  await expireAccess();
  phone.network.loseNextReply(/^POST \/auth\/refresh/);
  await expect(api.get('/me')).rejects.toMatchObject({outcome: 'unknown'});
  expect(useSession.getState().user).toEqual(ama.user);

  expect(await fiveReads()).toEqual(Array(5).fill({status: 'fulfilled', value: ama.user}));
  expect(refreshes()).toBe(2);
});

it('keeps the rotated tokens in the keystore, and none in plain storage', async () => {
  await expireAccess();
  await api.get('/me');
  const {tokens} = useSession.getState();
  useSession.setState({tokens: null});
  await restoreSession();
  expect(useSession.getState().tokens).toEqual(tokens);
  expect(tokens?.refreshToken).not.toBe(ama.refreshToken);
  expect([...phone.storage.values()].join()).not.toContain(tokens?.refreshToken);
});

it('never gets ahead of the stored refresh token, so a failed save survives a restart', async () => {
  await expireAccess();
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const save = jest.spyOn(secureStorage, 'set').mockRejectedValue(new Error('The disk is full'));
  for (let renewal = 0; renewal < 3; renewal += 1)
    await renewAccess(useSession.getState().tokens!.accessToken);
  save.mockRestore();
  warn.mockRestore();

  await restoreSession();
  expect(useSession.getState().tokens?.accessToken).toBe('expired');
  expect(await api.get('/me')).toEqual(ama.user);
});

it('erases what it kept for an account that was deleted on another device', async () => {
  const run = jest.fn();
  const stop = onSignOut({run});
  await ama.request('POST', '/me/delete', {});
  await fiveReads();
  await waitFor(() => expect(useSession.getState().tokens).toBeNull());
  expect(run.mock.calls).toEqual([[{userId: ama.user.id, reason: 'deleted'}]]);
  stop();
});

it('signs out once when the refresh is refused, even if a hook fails', async () => {
  const run = jest.fn().mockRejectedValue(new Error('disk full'));
  const stop = onSignOut({run});
  await expireAccess('revoked');
  await fiveReads();
  await waitFor(() =>
    expect(useSession.getState()).toMatchObject({tokens: null, endedBy: 'forced'}),
  );
  expect(run.mock.calls).toEqual([[{userId: ama.user.id, reason: 'forced'}]]);
  stop();
});

it("never repeats one user's request as the next user", async () => {
  const kofi = await sandbox.signUp('kofi');
  await expireAccess();
  const late = api
    .put('/me', {displayName: 'Ama', handle: 'ama_renamed', country: 'GH'})
    .catch(error => error);
  await endSession('chosen');
  await startSession({
    accessToken: kofi.accessToken,
    refreshToken: kofi.refreshToken,
    user: kofi.user,
  });
  expect(await late).toMatchObject({code: 'unauthorized'});
  expect(await api.get('/me')).toEqual(kofi.user);
});

it('connects the socket after renewing a token that its handshake refused', async () => {
  await expireAccess();
  const stop = keepSocketConnected();
  await new Promise<void>(resolve => socket.once('connect', resolve));
  stop();
  expect(refreshes()).toBe(1);
  expect(socket.active).toBe(false);
});

it.each([
  [422, {type: 'x', title: 'x', status: 422, code: 'insufficient_balance'}, 'refused'],
  [422, {type: 'x', title: 'x', status: 422, code: 'from_a_newer_server'}, 'refused'],
  [503, {type: 'x', title: 'x', status: 503, code: 'busy'}, 'unknown'],
  [403, '<html>Buy a data bundle</html>', 'unknown'],
  [undefined, undefined, 'unknown'],
])('reads status %s with %j as %s', (status, body, outcome) => {
  expect(new ApiError(status, body).outcome).toBe(outcome);
});
