import type {Message} from '@amps/core';
import {randomUUID} from 'node:crypto';
import {setTimeout as pause} from 'node:timers/promises';
import {expect, onTestFinished} from 'vitest';
import {signUp, type TestSocket, type TestUser} from '../client';
import {via, type ServerPair} from './pair';

const CONVERSATIONS = 2;
// Keeps each writer under her limit of messages a minute.
const BETWEEN_MESSAGES_MS = 110;

/** People who write without a break, and repeat an unanswered message on the other server. */
export async function startChatLoad(pair: ServerPair) {
  const acknowledged: Message[] = [];
  let stopping = false;
  let abandoned = false;
  onTestFinished(() => void (abandoned = stopping = true));

  async function keepWriting(writer: TestUser, conversationId: string, side: number) {
    let socket: TestSocket | undefined;
    async function deliver(request: object): Promise<Message | undefined> {
      if (!socket?.connected)
        socket = await via(side % 2 ? pair.second : pair.first, writer).connect();
      return (await socket.emitWithAck('message:send', request)).message;
    }
    while (!stopping) {
      const clientId = randomUUID();
      let message: Message | undefined;
      while (!message && !abandoned) {
        await pause(BETWEEN_MESSAGES_MS);
        const request = {clientId, conversationId, kind: 'text', body: clientId};
        message = await deliver(request).catch(() => undefined);
        if (message) acknowledged.push(message);
        else [side, socket] = [side + 1, void socket?.close()];
      }
    }
    socket?.close();
  }

  const conversations = await Promise.all(
    Array.from({length: CONVERSATIONS}, async () => {
      const members = [
        await signUp(pair.first, {pin: false}),
        await signUp(pair.first, {pin: false}),
      ];
      const {id} = await members[0]!.ok('POST', '/conversations', {userId: members[1]!.id});
      return {id: id as string, members};
    }),
  );
  const writers = conversations.flatMap(({id, members}) =>
    members.map((member, side) => keepWriting(member, id, side)),
  );

  async function readAll(reader: TestUser, id: string) {
    const stored: Message[] = [];
    for (;;) {
      const after = stored.at(-1)?.seq ?? 0;
      const {items} = await reader.ok('GET', `/conversations/${id}/messages?after=${after}`);
      if (items.length === 0) return stored;
      stored.push(...items);
    }
  }

  return {
    async progress() {
      const goal = acknowledged.length + 12;
      await expect.poll(() => acknowledged.length, {timeout: 60_000}).toBeGreaterThan(goal);
    },
    /** Each conversation holds what was acknowledged, once, as it was numbered and with no gap. */
    async stopAndCheck() {
      stopping = true;
      await Promise.all(writers);
      for (const {id, members} of conversations) {
        const expected = acknowledged
          .filter(({conversationId}) => conversationId === id)
          .toSorted((a, b) => a.seq - b.seq)
          .map(({id, clientId}, index) => ({id, body: clientId, seq: index + 1}));
        expect(await readAll(members[0]!, id)).toMatchObject(expected);
      }
    },
  };
}
