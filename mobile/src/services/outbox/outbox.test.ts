import type {ProblemDocument} from '@amps/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {z} from 'zod';
import {Outbox} from './outbox';
import {MAX_ITEMS} from './queue';
import type {OutboxKind, OutboxSender} from './types';

const release = jest.fn();
const note: OutboxKind<string> = {name: 'note', schema: z.string(), release};

const answer = (status: number) => ({problem: {status, code: 'chat_blocked'} as ProblemDocument});
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** Starts the app for a user. Calling it again is a restart: only the disk carries over. */
async function start({
  user = 'ama',
  online = true,
  send = (async () => {}) as OutboxSender<string>,
}) {
  const network = {reachable: true};
  const outbox = new Outbox({
    problemOf: error => (error as {problem?: ProblemDocument}).problem ?? null,
    checkOnline: async () => network.reachable,
  });
  const attempts: string[] = [];
  outbox.handle(note, (payload, steps) => {
    attempts.push(payload);
    return send(payload, steps);
  });
  outbox.setOnline(online);
  await outbox.open(user);
  await pass();
  return {
    outbox,
    attempts,
    network,
    shown: () => outbox.itemsOf(note).map(item => `${item.payload} ${item.state}`),
    add: async (payload: string, {lane = 'chat', id = payload} = {}) => {
      await outbox.add(note, {id, lane, payload});
      await pass();
    },
  };
}

function gate() {
  let open!: () => void;
  const opened = new Promise<void>(resolve => (open = resolve));
  return {open, opened};
}

const failing =
  (only: string, error: unknown = new Error('timeout')) =>
  async (payload: string) => {
    if (payload === only) throw error;
  };

beforeEach(async () => {
  await AsyncStorage.clear();
  release.mockClear();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('an item is shown only once it is on disk, and not at all if it cannot be saved', async () => {
  const {add, shown, attempts} = await start({});
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await expect(add('a')).rejects.toThrow('disk full');
  expect([shown(), attempts]).toEqual([[], []]);
  await add('b');
  expect(attempts).toEqual(['b']);
});

test('items written offline take a row each, survive a restart and go in order', async () => {
  const offline = await start({online: false});
  const texts = Array.from({length: 12}, (_, index) => `m${12 - index}`);
  await Promise.all(texts.map(text => offline.add(text)));
  expect(offline.attempts).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toHaveLength(12);

  const restarted = await start({online: false});
  expect(restarted.shown()).toEqual(texts.map(text => `${text} pending`));
  restarted.outbox.setOnline(true);
  await pass();
  expect(restarted.attempts).toEqual(texts);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(release).toHaveBeenCalledTimes(12);
});

test('a slow item holds up its own lane and no other', async () => {
  const {open, opened} = gate();
  const {add, attempts} = await start({send: async text => (text === 'a1' ? opened : undefined)});
  await add('a1', {lane: 'a'});
  await add('a2', {lane: 'a'});
  await add('b1', {lane: 'b'});
  expect(attempts).toEqual(['a1', 'b1']);
  open();
  await pass();
  expect(attempts).toEqual(['a1', 'b1', 'a2']);
});

test.each([
  ['no answer', new Error('timeout')],
  ['a server error', answer(503)],
])('after %s an item fails on its third retry, and its lane moves on', async (_, error) => {
  const {outbox, add, attempts, shown} = await start({send: failing('a', error)});
  await add('a');
  await add('b');
  await pass(12_999);
  expect(shown()).toEqual(['a pending', 'b pending']);
  await pass(600_000);
  expect(attempts).toEqual(['a', 'a', 'a', 'a', 'b']);
  expect(shown()).toEqual(['a failed']);

  await outbox.retry('a');
  await pass(600_000);
  expect(attempts.slice(5)).toEqual(['a', 'a', 'a', 'a']);
});

test('a failed item waits for Retry, also after a restart', async () => {
  const first = await start({send: failing('a')});
  await first.add('a');
  await pass(60_000);
  const {outbox, attempts, shown} = await start({});
  expect([attempts, shown()]).toEqual([[], ['a failed']]);
  await outbox.retry('a');
  await pass();
  expect([attempts, shown()]).toEqual([['a'], []]);
});

test('attempts made before a lost connection is noticed use no retries', async () => {
  const {outbox, network, add, attempts, shown} = await start({send: failing('a')});
  network.reachable = false;
  await add('a');
  await pass(30_000);
  outbox.setOnline(false);
  await pass(3_600_000);
  expect([attempts.length, shown()]).toEqual([11, ['a pending']]);

  network.reachable = true;
  outbox.setOnline(true);
  await pass(60_000);
  expect([attempts.length, shown()]).toEqual([15, ['a failed']]);
});

test('attempts cut short by a passing outage use no retries', async () => {
  const app = await start({
    send: async () => {
      app.outbox.setOnline(false);
      app.outbox.setOnline(true);
      throw new Error('connection lost');
    },
  });
  await app.add('a');
  await pass(30_000);
  expect([app.attempts.length, app.shown()]).toEqual([11, ['a pending']]);
});

test('a rate limit is waited out', async () => {
  const {add, attempts, shown} = await start({send: failing('a', answer(429))});
  await add('a');
  await pass(150_000);
  expect([attempts.length, shown()]).toEqual([11, ['a pending']]);
});

test('a refusal is kept with its reason, is not retried and blocks nothing', async () => {
  const first = await start({send: failing('a', answer(409))});
  await first.add('a');
  await first.add('b');
  await pass(60_000);
  expect(first.attempts).toEqual(['a', 'b']);

  const {outbox} = await start({});
  expect(outbox.itemsOf(note)).toMatchObject([{id: 'a', state: 'refused', ...answer(409)}]);
  await outbox.discard('a');
  expect(release).toHaveBeenLastCalledWith('a');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('corrupt rows and unknown kinds block nothing', async () => {
  const {add} = await start({online: false});
  for (const text of ['torn', 'wrong', 'unknown', 'good']) await add(text);
  const row = JSON.parse((await AsyncStorage.getItem('outbox:ama:wrong'))!);
  await AsyncStorage.setItem('outbox:ama:torn', '{"id":"to');
  await AsyncStorage.setItem('outbox:ama:wrong', JSON.stringify({...row, payload: 7}));
  await AsyncStorage.setItem('outbox:ama:unknown', JSON.stringify({...row, id: 'x', kind: 'old'}));
  expect((await start({})).attempts).toEqual(['good']);
});

test('an edit made while its item is in flight is sent after it', async () => {
  const {open, opened} = gate();
  const {add, attempts, shown} = await start({send: () => opened});
  await add('first', {id: 'record'});
  await add('edited', {id: 'record'});
  expect(shown()).toEqual(['edited pending']);
  open();
  await pass();
  expect([attempts, shown()]).toEqual([['first', 'edited'], []]);
});

test('a retry starts from the last checkpoint', async () => {
  const first = await start({
    send: async (_, {checkpoint}) => {
      await checkpoint('uploaded');
      throw new Error('timeout');
    },
  });
  await first.add('photo');
  first.outbox.close();
  expect((await start({})).attempts).toEqual(['uploaded']);
});

test("after a forced sign-out items wait for their user, and never go out as another's", async () => {
  const {open, opened} = gate();
  const secondStep = jest.fn();
  const {outbox, add, shown} = await start({
    send: async (text, {checkpoint}) => {
      await opened;
      await checkpoint(text);
      secondStep(text);
    },
  });
  await add('a');
  await add('b');
  await outbox.open('kofi');
  open();
  await pass(60_000);
  expect(shown()).toEqual([]);
  expect(secondStep).not.toHaveBeenCalled();

  await outbox.open('ama');
  await pass();
  expect(secondStep.mock.calls).toEqual([['a'], ['b']]);
});

test("a chosen sign-out clears that user's items and no other's", async () => {
  await (await start({user: 'kofi', online: false})).add('his');
  const {outbox, add} = await start({online: false});
  await add('hers');
  await outbox.clear();
  expect(await AsyncStorage.getAllKeys()).toEqual(['outbox:kofi:his']);
  expect(release.mock.calls).toEqual([['hers']]);
});

test('a full outbox refuses new items and keeps the old', async () => {
  const {outbox, add} = await start({online: false});
  for (let id = 0; id < MAX_ITEMS; id++)
    await outbox.add(note, {id: `${id}`, lane: '', payload: ''});
  await expect(add('one more')).rejects.toThrow('full');
  expect(outbox.itemsOf(note)).toHaveLength(MAX_ITEMS);
});
