import type {Message} from '@amps/core';
import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {PIN, useTestServer, type TestUser} from '../../../test';
import {chattingPair, joinChat} from '../../../test/chatting';
import {writePaymentCards} from './cards';
import {conversationIdOf} from './pairs';

const server = useTestServer({env: {AMPS_LOG_LEVEL: 'silent'}});
const funded = {balance: 10_000};

async function cardsBetween(user: TestUser, other: TestUser): Promise<Message[]> {
  const {items} = await user.ok(
    'GET',
    `/conversations/${conversationIdOf(user.id, other.id)}/messages?after=0`,
  );
  return items.filter(({kind}: Message) => kind === 'payment');
}

/** Makes every write of a card fail halfway, as a crash would, while `work` runs. */
async function withCardsFailing<Result>(work: () => Promise<Result>) {
  await sql`alter table messages add constraint no_cards check (kind <> 'payment') not valid`.execute(
    server.ctx.db,
  );
  const result = await work();
  await server.tick();
  await server.restart();
  await sql`alter table messages drop constraint no_cards`.execute(server.ctx.db);
  return result;
}

test('a transfer opens the conversation with one card, and a replay or a refusal adds none', async () => {
  const [ama, kofi] = [await server.signUp(funded), await server.signUp()];
  const socket = await kofi.connect();
  const terms = {idempotencyKey: randomUUID(), note: 'Cloth'};
  const {body: paid} = await ama.send(kofi, 2500, terms);
  await expect.poll(() => socket.received('message:new')).toHaveLength(1);
  await ama.send(kofi, 2500, terms);
  expect((await ama.send(kofi, 9000)).body.code).toBe('insufficient_balance');
  await server.tick();

  const payment = {
    action: 'transfer',
    amountMinor: 2500,
    currency: 'NGN',
    note: 'Cloth',
    status: 'completed',
    relatedId: null,
  };
  const cards = await cardsBetween(kofi, ama);
  expect(cards).toMatchObject([{senderId: ama.id, refId: paid.id, payment}]);
  expect(socket.received('message:new')).toEqual(cards);
  expect((await kofi.ok('GET', '/conversations')).items).toMatchObject([
    {unreadCount: 1, lastMessage: {payment}},
  ]);
});

test('cards that a crash left unwritten are written once, by however many workers', async () => {
  const merchant = await server.signUp();
  const payers = [await server.signUp(funded), await server.signUp(funded)];
  await withCardsFailing(async () => {
    for (const amount of [100, 200, 300])
      await Promise.all(payers.map(payer => payer.send(merchant, amount)));
  });
  expect(await merchant.balance()).toBe(1200);
  expect((await merchant.ok('GET', '/conversations')).items).toEqual([]);

  await Promise.all([1, 2, 3].map(() => writePaymentCards(server.ctx, server.clock.now())));
  await server.tick();
  for (const payer of payers) {
    const cards = await cardsBetween(merchant, payer);
    expect(cards.map(({seq}) => seq)).toEqual([1, 2, 3]);
    expect(cards.map(({payment}) => payment!.amountMinor).sort()).toEqual([100, 200, 300]);
  }
});

test("a message that takes a payment's id first does not stop its card", async () => {
  const {id, ama, kofi} = await chattingPair(server, funded);
  const {body: paid} = await withCardsFailing(() => ama.user.send(kofi.user, 100));
  const {message} = await (await joinChat(ama.user, id)).emit({clientId: paid.id, body: 'mine'});
  expect(message.seq).toBe(1);
  await server.tick();
  expect(await cardsBetween(kofi.user, ama.user)).toMatchObject([{seq: 2, refId: paid.id}]);
});

test('asking back points to the payment, and after the return both read reversed', async () => {
  const {ama, kofi} = await chattingPair(server, funded);
  const {body: paid} = await ama.user.send(kofi.user, 2500);
  await server.tick();
  const {message} = await ama.emit({body: 'Wrong person', refId: paid.id});
  expect(message).toMatchObject({kind: 'text', payment: {amountMinor: 2500, status: 'completed'}});
  expect(await ama.user.balance()).toBe(7500);

  await kofi.user.ok('POST', `/transactions/${paid.id}/return`, {
    idempotencyKey: randomUUID(),
    proof: {pin: PIN},
  });
  await server.tick();
  for (const member of [ama, kofi]) {
    expect(await member.messages()).toMatchObject([
      {kind: 'payment', payment: {status: 'reversed'}},
      {kind: 'text', payment: {status: 'reversed'}},
      {kind: 'payment', senderId: kofi.user.id, payment: {action: 'return', relatedId: paid.id}},
    ]);
  }
});

test('a message can point only to its own transfer to this person', async () => {
  const {ama, kofi} = await chattingPair(server, funded);
  const stranger = await server.signUp(funded);
  const others = [
    await kofi.user.send(ama.user, 100),
    await ama.user.send(stranger, 100),
    await stranger.send(kofi.user, 100),
  ];
  for (const refId of [...others.map(({body}) => body.id), randomUUID()]) {
    expect((await ama.emit({body: 'Look', refId})).error.code).toBe('not_found');
  }
});

test('money from someone who is blocked still gets its card', async () => {
  const {ama, kofi} = await chattingPair(server, funded);
  await kofi.user.ok('PUT', `${kofi.path}/block`, {blocked: true});
  await ama.user.send(kofi.user, 100);
  await server.tick();
  expect(await cardsBetween(kofi.user, ama.user)).toHaveLength(1);
});
