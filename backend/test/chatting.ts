import type {Message} from '@amps/core';
import {randomUUID} from 'node:crypto';
import type {SignUpOptions, TestUser} from './client';
import type {TestServer} from './server';

/** A connected user's hand in one conversation. */
export async function joinChat(user: TestUser, conversationId: string) {
  const socket = await user.connect();
  const path = `/conversations/${conversationId}`;
  const emit = (fields: object) =>
    socket.emitWithAck('message:send', {
      clientId: randomUUID(),
      conversationId,
      kind: 'text',
      ...fields,
    });
  return {
    user,
    socket,
    path,
    emit,
    say: async (body: string): Promise<Message> => (await emit({body})).message,
    see: (status: string, seq: number) =>
      socket.emitWithAck('message:seen', {conversationId, status, seq}),
    view: () => user.ok('GET', path),
    /** Oldest first. */
    messages: async (): Promise<Message[]> =>
      (await user.ok('GET', `${path}/messages?after=0&limit=200`)).items,
  };
}

/** Two new users, both connected, and their conversation. */
export async function chattingPair(
  server: TestServer,
  options: SignUpOptions & {balance?: number} = {pin: false},
) {
  const [first, second] = [await server.signUp(options), await server.signUp(options)];
  const {id} = await first.ok('POST', '/conversations', {userId: second.id});
  return {id: id as string, ama: await joinChat(first, id), kofi: await joinChat(second, id)};
}
