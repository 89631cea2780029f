import type {Call, CallSignal, Message} from '@amps/core';
import {createHmac} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {onPostgres, PIN, TestServer, useTestServer, type TestUser} from '../../../test';
import {checkSettings} from '../../platform/settings';
import {relaySettings} from './relay';

const TURN = {AMPS_TURN_URLS: 'turn:127.0.0.1:3478', AMPS_TURN_SECRET: 's'.repeat(32)};
const server = useTestServer({env: TURN});

const person = (displayName = 'Test User') => server.signUp({displayName, pin: false});

async function dial(caller: TestUser, callee: TestUser) {
  const {id} = await caller.ok('POST', '/conversations', {userId: callee.id});
  return caller.post('/calls', {conversationId: id});
}

async function ringing() {
  const [ama, kofi] = [await person('Ama'), await person('Kofi')];
  return {ama, kofi, call: (await dial(ama, kofi)).body as Call};
}

async function active() {
  const parties = await ringing();
  await act(parties.kofi, parties.call, 'answer');
  return parties;
}

const act = (user: TestUser, call: Call, action: string): Promise<Call> =>
  user.ok('POST', `/calls/${call.id}/${action}`);
const sync = (user: TestUser, call: Call, body = {}) =>
  user.ok('POST', `/calls/${call.id}/sync`, body);

/** Read from the conversation, so that it cannot itself make an overdue call end. */
async function entries(user: TestUser, call: Call) {
  const {items} = await user.ok('GET', `/conversations/${call.conversationId}/messages`);
  return (items as Message[]).filter(({refId}) => refId === call.id).map(({details}) => details);
}

const signal = (revision: number): CallSignal => ({
  revision,
  attempt: 1,
  sdp: 'v=0\r\n',
  candidates: [],
  camera: false,
});

describe('ringing', () => {
  test('rings the callee, and an answered call leaves one entry with its length', async () => {
    const [ama, kofi] = [await person('Ama'), await person('Kofi')];
    const [amaSocket, kofiSocket] = [await ama.connect(), await kofi.connect()];
    const call: Call = (await dial(ama, kofi)).body;
    await expect
      .poll(() => kofiSocket.received('call:ring'))
      .toMatchObject([{id: call.id, peer: {displayName: 'Ama'}}]);

    await act(kofi, call, 'answer');
    await server.tick(31_000);
    await Promise.all([act(ama, call, 'hang-up'), act(kofi, call, 'hang-up')]);

    const states = () => amaSocket.received('call:state').map(({state}) => state);
    await expect.poll(states).toEqual(['ringing', 'active', 'ended']);
    expect(await entries(kofi, call)).toEqual([{state: 'ended', busy: false, seconds: 31}]);
    expect((await kofi.ok('GET', '/conversations')).items[0].unreadCount).toBe(0);
  });

  test('is missed at 45 s and not before, across a restart, and both see it', async () => {
    const {ama, kofi, call} = await ringing();
    await server.tick(44_999);
    expect(await entries(ama, call)).toEqual([]);
    await server.restart();
    expect((await kofi.ok('GET', '/calls/current')).call.id).toBe(call.id);
    await server.tick(1);

    for (const user of [ama, kofi]) {
      expect(await entries(user, call)).toEqual([{state: 'missed', busy: false, seconds: 0}]);
      expect((await user.ok('GET', '/calls/current')).call).toBeNull();
    }
    expect((await kofi.ok('GET', '/conversations')).items[0].unreadCount).toBe(1);
  });

  test('cannot be answered after 45 s, even before the ticker comes round', async () => {
    const {kofi, call} = await ringing();
    server.clock.advance(45_000);
    expect((await act(kofi, call, 'answer')).state).toBe('missed');
  });

  test('is declined by the callee, missed if the caller gives up, and not hers to answer', async () => {
    const {ama, kofi, call} = await ringing();
    expect((await act(ama, call, 'answer')).state).toBe('ringing');
    expect((await act(kofi, call, 'hang-up')).state).toBe('declined');
    expect((await act(kofi, call, 'answer')).state).toBe('declined');
    expect((await act(ama, (await dial(ama, kofi)).body, 'hang-up')).state).toBe('missed');
  });

  test('a repeated request gets the same call', async () => {
    const {ama, kofi, call} = await ringing();
    expect((await dial(ama, kofi)).body.id).toBe(call.id);
  });

  test('a blocked person cannot ring', async () => {
    const [ama, kofi] = [await person(), await person()];
    const {id} = await kofi.ok('POST', '/conversations', {userId: ama.id});
    await kofi.ok('PUT', `/conversations/${id}/block`, {blocked: true});
    expect((await ama.post('/calls', {conversationId: id})).body.code).toBe('chat_blocked');
    expect((await kofi.ok('GET', '/calls/current')).call).toBeNull();
  });

  test('nobody can ring without end', async () => {
    const [ama, kofi] = [await person(), await person()];
    for (let count = 0; count < 30; count += 1)
      await act(ama, (await dial(ama, kofi)).body, 'hang-up');
    expect((await dial(ama, kofi)).body.code).toBe('rate_limited');
  });
});

describe('one call at a time', () => {
  test('a second caller hears busy, and the first call goes on', async () => {
    const {ama, kofi, call} = await active();
    const esi = await person();
    const second: Call = (await dial(esi, kofi)).body;
    expect(second).toMatchObject({state: 'missed', busy: true});
    expect(await entries(kofi, second)).toMatchObject([{state: 'missed', busy: true}]);
    expect((await dial(ama, esi)).body.code).toBe('already_in_call');
    expect((await sync(kofi, call)).ice).not.toBeNull();
    expect((await esi.ok('GET', '/calls/current')).call).toBeNull();
  });

  test('two people who call each other at once get one call', async () => {
    const [ama, kofi] = [await person(), await person()];
    const replies = await Promise.all([dial(ama, kofi), dial(kofi, ama)]);
    expect(replies.map(({body}) => body.state ?? body.code).sort()).toEqual([
      'already_in_call',
      'ringing',
    ]);
  });

  test("the callee's other device can neither join an answered call nor end it", async () => {
    const {ama, kofi, call} = await active();
    await sync(ama, call, {signal: signal(1)});
    const tablet = await kofi.signInAgain();
    await act(tablet, call, 'answer');
    expect(await sync(tablet, call, {signal: signal(9)})).toMatchObject({
      ice: null,
      peerSignal: null,
    });
    expect((await act(tablet, call, 'hang-up')).state).toBe('active');
    expect((await tablet.ok('GET', '/calls/current')).call).toBeNull();
    expect((await sync(ama, call)).peerSignal).toBeNull();
  });

  test('a call ends when one side has been silent for a minute, and frees both', async () => {
    const {ama, kofi, call} = await active();
    for (const present of [[ama, kofi], [ama, kofi], [ama]]) {
      await server.tick(40_000);
      for (const user of present) expect((await sync(user, call)).call.state).toBe('active');
    }
    await server.tick(20_000);
    expect(await entries(ama, call)).toEqual([{state: 'ended', busy: false, seconds: 80}]);
    expect((await dial(kofi, ama)).body.state).toBe('ringing');
  });

  test('deleting an account ends its call', async () => {
    const [ama, kofi] = [await server.signUp(), await person()];
    const call: Call = (await dial(ama, kofi)).body;
    await ama.ok('POST', '/me/delete', {pin: PIN});
    expect((await sync(kofi, call)).call.state).toBe('ended');
  });
});

describe('the room', () => {
  test('a third user can read, join and end nothing', async () => {
    const {ama, call} = await active();
    const stranger = await person();
    const socket = await stranger.connect();
    await sync(ama, call, {signal: signal(1)});
    for (const action of ['answer', 'hang-up', 'sync']) {
      expect((await stranger.post(`/calls/${call.id}/${action}`, {})).status).toBe(404);
    }
    expect((await stranger.post('/calls', {conversationId: call.conversationId})).status).toBe(404);
    for (const guess of [call.id, 'closed', 'A'.repeat(26)]) {
      expect((await stranger.get(`/calls/room/${guess}`)).status).toBe(404);
    }
    expect(socket.received('call:signal')).toEqual([]);
    expect((await sync(ama, call)).call.state).toBe('active');
  });

  test('each party has her own address, which holds no secret and dies with the call', async () => {
    const {ama, kofi, call} = await active();
    const {call: kofis, ice} = await sync(kofi, call);
    expect(kofis.roomUrl).not.toBe(call.roomUrl);
    const page = await server.anonymous.get(kofis.roomUrl);
    expect(page.text).toContain('RTCPeerConnection');
    for (const secret of [kofi.tokens!.accessToken, ice.iceServers[0].credential]) {
      expect(kofis.roomUrl + page.text).not.toContain(secret);
    }
    await act(ama, call, 'hang-up');
    expect((await server.anonymous.get(kofis.roomUrl)).status).toBe(404);
  });

  test('passes on only the latest signal, by event and again on asking', async () => {
    const {ama, kofi, call} = await active();
    const socket = await kofi.connect();
    for (const revision of [2, 1, 2, 3]) await sync(ama, call, {signal: signal(revision)});
    await expect
      .poll(() => socket.received('call:signal').map(event => event.signal.revision))
      .toEqual([2, 3]);
    expect((await sync(kofi, call)).peerSignal).toEqual(signal(3));
    expect((await sync(kofi, call, {knownRevision: 3})).peerSignal).toBeNull();
  });

  test.each([
    {sdp: 'v'.repeat(20_001)},
    {sdp: '\u0000'},
    {revision: 1.5},
    {candidates: Array(41).fill('c')},
  ])('refuses bad signal %#', async fault => {
    const {ama, call} = await active();
    const reply = await ama.post(`/calls/${call.id}/sync`, {signal: {...signal(1), ...fault}});
    expect(reply.body.code).toBe('invalid_request');
  });

  test('gives relay credentials only once answered, good for ten minutes', async () => {
    const {ama, kofi, call} = await ringing();
    expect((await sync(ama, call)).ice).toBeNull();
    await act(kofi, call, 'answer');
    const [{username, credential}] = (await sync(ama, call)).ice.iceServers;
    expect(username).toBe(`${Math.floor(server.clock.now().getTime() / 1000) + 600}:${call.id}`);
    expect(credential).toBe(
      createHmac('sha1', TURN.AMPS_TURN_SECRET).update(username).digest('base64'),
    );
  });

  test.each([
    [{AMPS_TURN_URLS: TURN.AMPS_TURN_URLS}, 'AMPS_TURN_SECRET'],
    [{...TURN, AMPS_TURN_URLS: 'turn.amps.example'}, 'must be like'],
    [{AMPS_TURN_RELAY_ONLY: 'true'}, 'AMPS_TURN_URLS'],
  ])('will not start with %j', (env, named) => {
    expect(() => checkSettings([relaySettings], false, env)).toThrow(named);
  });
});

test.runIf(onPostgres)('two processes ring across, and mark a call missed once', async () => {
  const other = new TestServer({env: TURN});
  other.postgres = {...server.postgres!, drop: async () => undefined};
  other.clock.set(server.clock.now().toISOString());
  await other.start();
  try {
    const [ama, kofi] = [await person(), await person()];
    const socket = await (await kofi.signInAgain(other)).connect();
    const call: Call = (await dial(ama, kofi)).body;
    await expect.poll(() => socket.received('call:ring')).toHaveLength(1);
    await Promise.all([server.tick(45_000), other.tick(45_000)]);
    expect(await entries(kofi, call)).toMatchObject([{state: 'missed'}]);
    await expect.poll(() => socket.received('call:state')).toMatchObject([{state: 'missed'}]);
  } finally {
    await other.close();
  }
});
