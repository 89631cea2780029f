import type {Message} from '@amps/core';
import {queryClient, useSocketConnect, useSocketEvent} from '@api';
import {useOutboxSender} from '@services/outbox';
import {changeConversation, CHATS_KEY} from '../data/cache';
import {syncChat} from '../data/chats';
import {followPayment, isBeingRead, receiveMessage} from '../data/incoming';
import {syncList} from '../data/list';
import {deliverMessage, outgoingMessage} from '../data/sending';
import {afterStatus} from '../domain/conversation';
import {nameOf, previewText} from './previews';

interface IncomingMessage {
  conversationId: string;
  title: string;
  preview: string;
  message: Message;
}

const listeners = new Set<(incoming: IncomingMessage) => unknown>();

/** Tells of each message from someone else that the user is not looking at. */
export function onIncomingMessage(listener: (incoming: IncomingMessage) => unknown): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

async function onMessage(message: Message): Promise<void> {
  const conversation = await receiveMessage(message);
  if (!conversation || conversation.blocked || message.silent) return;
  const {id: conversationId, peer} = conversation;
  if (message.senderId !== peer.id || isBeingRead(conversationId)) return;
  const preview = previewText(message, false);
  listeners.forEach(listener => listener({conversationId, title: nameOf(peer), preview, message}));
}

async function catchUp(): Promise<void> {
  // A fetch from before the connect may miss a message that no event will bring, so it
  // is waited for and then repeated.
  const running = queryClient
    .getQueryCache()
    .findAll({queryKey: ['chat'], fetchStatus: 'fetching'});
  await Promise.allSettled(running.flatMap(query => query.promise ?? []));
  await Promise.all([
    syncList(),
    queryClient.refetchQueries({queryKey: CHATS_KEY, type: 'active'}),
  ]);
}

/** Keeps the saved conversations current, and sends what the outbox holds for them. */
export function ChatSync(): null {
  useOutboxSender(outgoingMessage, deliverMessage);
  useSocketConnect(catchUp);
  useSocketEvent('message:new', onMessage);
  useSocketEvent('message:status', event =>
    changeConversation(event.conversationId, saved => afterStatus(saved, event)),
  );
  useSocketEvent('conversation:changed', ({conversationId}) => syncChat(conversationId));
  useSocketEvent('wallet:update', followPayment);
  return null;
}
