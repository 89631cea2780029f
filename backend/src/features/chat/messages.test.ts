import {MESSAGES_PER_MINUTE, type Message} from '@amps/core';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {useTestServer} from '../../../test';
import {chattingPair, joinChat} from '../../../test/chatting';
import {MINUTE} from '../../platform/clock';

const server = useTestServer();
const bodiesOf = (messages: Message[]) => messages.map(({body}) => body);

test('a message reaches the other member and my other device, and its status only rises', async () => {
  const {id, ama, kofi} = await chattingPair(server);
  const tablet = await joinChat(await ama.user.signInAgain(), id);
  const hello = await ama.say('  hello ');
  expect(hello).toMatchObject({seq: 1, body: 'hello', status: 'sent', senderId: ama.user.id});
  await expect.poll(() => kofi.socket.received('message:new')).toEqual([hello]);
  await expect.poll(() => tablet.socket.received('message:new')).toEqual([hello]);

  const statuses = [];
  await ama.see('read', 1);
  for (const status of ['delivered', 'read', 'delivered']) {
    await kofi.see(status, 1);
    statuses.push((await ama.messages())[0]!.status);
  }
  expect(statuses).toEqual(['delivered', 'read', 'read']);
  const fromKofi = () =>
    ama.socket.received('message:status').filter(({userId}) => userId === kofi.user.id);
  await expect.poll(fromKofi).toMatchObject([
    {status: 'delivered', seq: 1},
    {status: 'read', seq: 1},
  ]);
});

test('unread counts follow reading, and a mark cannot run ahead of the messages', async () => {
  const {ama, kofi} = await chattingPair(server);
  for (const body of ['one', 'two', 'three']) await ama.say(body);
  await kofi.say('mine');
  expect([(await ama.view()).unreadCount, (await kofi.view()).unreadCount]).toEqual([1, 3]);
  await Promise.all([kofi.see('read', 2), ama.see('read', 999)]);
  expect([(await ama.view()).unreadCount, (await kofi.view()).unreadCount]).toEqual([0, 1]);
  await kofi.say('later');
  expect(await ama.view()).toMatchObject({unreadCount: 1, lastMessage: {status: 'sent'}});
});

test('120 messages in one millisecond reach someone who was offline in order, once', async () => {
  const {ama, kofi} = await chattingPair(server);
  kofi.socket.close();
  const bodies = Array.from({length: 120}, (_, index) => `m${index}`);
  await Promise.all(bodies.map(ama.say));

  async function readPages(query: (cursor: string) => string) {
    const all: Message[] = [];
    for (let cursor: string | null = ''; cursor !== null;) {
      const page = await kofi.user.ok('GET', `${kofi.path}/messages?limit=40${query(cursor)}`);
      all.push(...page.items);
      cursor = page.nextCursor;
    }
    return all;
  }
  const caughtUp = await readPages(cursor => `&after=${cursor || 0}`);
  expect(bodiesOf(caughtUp)).toEqual(bodies);
  expect(new Set(caughtUp.map(({createdAt}) => createdAt)).size).toBe(1);
  expect(await readPages(cursor => cursor && `&cursor=${cursor}`)).toEqual(caughtUp.toReversed());
  expect((await kofi.view()).unreadCount).toBe(120);
});

test('a repeat, at once or after a lost acknowledgement, gets the first message', async () => {
  const {ama, kofi} = await chattingPair(server);
  const request = {clientId: randomUUID(), body: 'once'};
  const [first, twin] = await Promise.all([ama.emit(request), ama.emit(request)]);
  expect(twin).toEqual(first);
  expect(await ama.emit(request)).toEqual(first);
  expect((await ama.emit({...request, body: 'other'})).error.code).toBe('client_id_reused');
  expect((await kofi.emit({...request, body: 'his own'})).message.seq).toBe(2);

  await ama.say('end');
  await expect.poll(() => bodiesOf(kofi.socket.received('message:new'))).toEqual(['once', 'end']);
  await kofi.user.ok('PUT', `${kofi.path}/block`, {blocked: true});
  expect(await ama.emit(request)).toEqual(first);
});

test('text is stored as it was typed', async () => {
  const {ama, kofi} = await chattingPair(server);
  const bodies = ['NULL', '{"a",\\b}', "Ọlá's ₦ 🙂\nمرحبا", 'x'.repeat(4000)];
  await Promise.all(bodies.map(ama.say));
  expect(bodiesOf(await kofi.messages())).toEqual(bodies);
});

test('bad messages are refused one by one, and the good one beside them is kept', async () => {
  const {ama, kofi} = await chattingPair(server);
  const bad = [
    {body: ' '},
    {body: 'x'.repeat(4001)},
    {body: 'a\u0000b'},
    {body: 7},
    {body: 'hi', clientId: 'nope'},
    {kind: 'image'},
    ...['payment', 'invoice', 'call'].map(kind => ({kind, body: 'paid', refId: randomUUID()})),
  ];
  const replies = await Promise.all(
    [
      ...bad,
      {body: 'good', payment: {amountMinor: 5}, details: {a: 1}, senderId: kofi.user.id},
    ].map(ama.emit),
  );
  expect(replies.map(reply => reply.error?.code)).toEqual([
    ...bad.map(() => 'invalid_request'),
    undefined,
  ]);
  expect(await kofi.messages()).toMatchObject([
    {kind: 'text', payment: null, details: null, senderId: ama.user.id},
  ]);
});

test('a third user can read, change and hear nothing', async () => {
  const {id, ama, kofi} = await chattingPair(server);
  const third = await joinChat(await server.signUp({pin: false}), id);
  await ama.say('private');
  const {user, path} = third;
  const replies = await Promise.all([
    user.get(path),
    user.get(`${path}/messages`),
    user.get(`${path}/messages?after=0`),
    user.delete(`${path}/messages/1`),
    user.put(`${path}/block`, {blocked: true}),
  ]);
  expect(replies.map(({status}) => status)).toEqual([404, 404, 404, 404, 404]);
  expect((await third.emit({body: 'me too'})).error.code).toBe('not_found');
  expect((await third.see('read', 1)).error.code).toBe('not_found');
  expect((await user.ok('GET', '/conversations')).items).toEqual([]);
  expect(third.socket.received('message:new')).toEqual([]);
  expect(await kofi.messages()).toMatchObject([{body: 'private', status: 'sent'}]);
});

test('a flood is refused until the minute is over', async () => {
  const {ama, kofi} = await chattingPair(server);
  for (let sent = 0; sent < MESSAGES_PER_MINUTE; sent += 200) {
    await Promise.all(Array.from({length: 200}, () => ama.say('again')));
  }
  expect((await ama.emit({body: 'more'})).error.code).toBe('rate_limited');
  expect((await kofi.say('stop')).seq).toBe(MESSAGES_PER_MINUTE + 1);
  await server.tick(MINUTE);
  expect((await ama.say('sorry')).seq).toBe(MESSAGES_PER_MINUTE + 2);
});
