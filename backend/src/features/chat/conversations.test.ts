import type {Conversation} from '@amps/core';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {onPostgres, TestServer, useTestServer} from '../../../test';
import {chattingPair, joinChat} from '../../../test/chatting';
import {uploadTestImage} from '../../../test/images';
import {SECOND} from '../../platform/clock';
import {requireContact} from './pairs';

const server = useTestServer();
const signUp = () => server.signUp({pin: false});

test('a pair has one conversation, whoever opens it', async () => {
  const [ama, kofi] = [await signUp(), await signUp()];
  const [hers, his] = await Promise.all([
    ama.ok('POST', '/conversations', {userId: kofi.id}),
    kofi.ok('POST', '/conversations', {userId: ama.id.toUpperCase()}),
  ]);
  expect(hers).toMatchObject({
    id: his.id,
    memberIds: [ama.id, kofi.id].sort(),
    peer: {id: kofi.id},
  });
  expect(JSON.stringify(hers)).not.toContain(kofi.profile.phone);
  expect((await kofi.ok('GET', '/conversations')).items).toEqual([]);
  expect((await ama.post('/conversations', {userId: ama.id})).body.code).toBe('self_chat');
  expect((await ama.post('/conversations', {userId: randomUUID()})).status).toBe(404);
});

test('the list runs from the last message, in pages that miss nothing', async () => {
  const earlier = [await signUp(), await signUp()];
  const ama = await signUp();
  const chats = [];
  for (const other of [...earlier, await signUp(), await signUp(), await signUp()]) {
    const chat = await joinChat(
      other,
      (await other.ok('POST', '/conversations', {userId: ama.id})).id,
    );
    await chat.say('hello');
    chats.push(chat);
  }
  await server.tick(SECOND);
  await chats[1]!.say('second\nline');

  const listed: Conversation[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page = await ama.ok('GET', `/conversations?limit=2&cursor=${cursor}`);
    listed.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(listed[0]).toMatchObject({
    peer: {id: earlier[1]!.id},
    lastMessagePreview: 'second line',
    unreadCount: 2,
  });
  expect(listed.map(({peer}) => peer.id).sort()).toEqual(chats.map(({user}) => user.id).sort());
  expect((await ama.get('/conversations?cursor=nonsense')).body.code).toBe('invalid_request');
  const yearZero = Buffer.from(JSON.stringify(['0000-01-01T00:00:00Z', ama.id])).toString(
    'base64url',
  );
  expect((await ama.get(`/conversations?cursor=${yearZero}`)).body.code).toBe('invalid_request');
});

test('deleting for me changes my view alone', async () => {
  const {id, ama, kofi} = await chattingPair(server);
  await ama.say('first');
  await ama.say('second');
  const view = await kofi.user.ok('DELETE', `${kofi.path}/messages/2`);
  expect(view).toMatchObject({lastMessagePreview: 'first', unreadCount: 1, deletedCount: 1});
  expect(await kofi.user.ok('DELETE', `${kofi.path}/messages/2`)).toEqual(view);
  expect((await kofi.user.delete(`${kofi.path}/messages/3`)).status).toBe(404);
  expect([(await ama.messages()).length, (await kofi.messages()).length]).toEqual([2, 1]);
  expect(await ama.view()).toMatchObject({lastMessagePreview: 'second', deletedCount: 0});
  await expect
    .poll(() => kofi.socket.received('conversation:changed'))
    .toContainEqual({conversationId: id});
});

test('a block stops both sides until the one who made it lifts it', async () => {
  const {ama, kofi} = await chattingPair(server);
  expect((await kofi.user.ok('PUT', `${kofi.path}/block`, {blocked: true})).blocked).toBe(true);
  await ama.user.ok('PUT', `${ama.path}/block`, {blocked: false});
  for (const member of [ama, kofi])
    expect((await member.emit({body: 'hi'})).error.code).toBe('chat_blocked');
  await expect(requireContact(server.ctx.db, ama.user.id, kofi.user.id)).rejects.toThrow(
    'chat_blocked',
  );

  await kofi.user.ok('PUT', `${kofi.path}/block`, {blocked: false});
  expect((await ama.say('hi')).seq).toBe(1);
});

test('a photo is served to the two members and to nobody else', async () => {
  const {ama, kofi} = await chattingPair(server);
  const image = await uploadTestImage(ama.user);
  expect((await kofi.user.get(image.url)).status).toBe(404);
  const [stolen, beside] = await Promise.all([
    kofi.emit({kind: 'image', mediaId: image.id}),
    kofi.say('beside it'),
  ]);
  expect([stolen.error.code, beside.seq]).toEqual(['image_unavailable', 1]);

  const {message} = await ama.emit({kind: 'image', mediaId: image.id});
  expect(message).toMatchObject({
    mediaUrl: image.url,
    details: {width: image.width, height: image.height},
  });
  expect((await kofi.messages())[1]).toEqual(message);
  expect((await kofi.user.get(image.url)).status).toBe(200);
  expect((await (await signUp()).get(image.url)).status).toBe(404);
});

test('a deleted account leaves its text but no photos, and the last to go leaves nothing', async () => {
  const {id, ama, kofi} = await chattingPair(server);
  await ama.say('goodbye');
  await ama.emit({kind: 'image', mediaId: (await uploadTestImage(ama.user)).id});
  await ama.user.ok('POST', '/me/delete', {});

  expect(await kofi.messages()).toMatchObject([{body: 'goodbye'}]);
  expect(await kofi.view()).toMatchObject({peer: {deleted: true}, unreadCount: 1, deletedCount: 1});
  expect((await kofi.emit({body: 'wait'})).error.code).toBe('chat_closed');

  await kofi.user.ok('POST', '/me/delete', {});
  const {db} = server.ctx;
  expect(
    await db.selectFrom('messages').selectAll().where('conversationId', '=', id).execute(),
  ).toEqual([]);
  expect(await db.selectFrom('conversations').selectAll().where('id', '=', id).execute()).toEqual(
    [],
  );
});

test.runIf(onPostgres)(
  'two processes number one conversation without gaps or doubles',
  async () => {
    const {id, ama, kofi} = await chattingPair(server, {balance: 10_000});
    const second = new TestServer();
    second.postgres = {...server.postgres!, drop: async () => undefined};
    try {
      await second.start();
      const elsewhere = await joinChat(await ama.user.signInAgain(second), id);
      const requests = Array.from({length: 60}, (_, index) => ({
        clientId: randomUUID(),
        body: `m${index}`,
      }));
      const [here, there] = await Promise.all([
        Promise.all(requests.map(ama.emit)),
        Promise.all(requests.toReversed().map(elsewhere.emit)),
        Promise.all(requests.map(({body}) => kofi.say(body))),
        Promise.all([elsewhere.user.send(kofi.user, 100), kofi.user.send(ama.user, 100)]),
      ]);
      expect(there.toReversed()).toEqual(here);
      await Promise.all([server.tick(), second.tick()]);
      expect((await kofi.messages()).map(({seq}) => seq)).toEqual(
        Array.from({length: 122}, (_, index) => index + 1),
      );
      expect((await kofi.view()).unreadCount).toBe(61);
      await expect
        .poll(
          () =>
            new Set(
              kofi.socket
                .received('message:new')
                .filter(({senderId}) => senderId === ama.user.id)
                .map(({seq}) => seq),
            ).size,
        )
        .toBe(61);
    } finally {
      await second.close();
    }
  },
);
