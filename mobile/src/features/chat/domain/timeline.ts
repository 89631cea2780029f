import {
  higherStatus,
  statusAt,
  type Conversation,
  type Message,
  type MessageStatus,
} from '@amps/core';
import type {OutboxItem} from '@services/outbox';
import {dayOf} from '@utils/dates';
import type {Outgoing} from './outgoing';

interface EntryBase {
  /** Stays the same when an unsent message becomes a stored one, so its bubble does too. */
  key: string;
  mine: boolean;
  createdAt: string;
  status: MessageStatus;
  body: string | null;
  startsDay: boolean;
  /** The user's last message says its status in words. */
  lastOfMine: boolean;
}

export type Entry = EntryBase &
  ({message: Message; unsent?: never} | {unsent: OutboxItem<Outgoing>; message?: never});

export function statusOf(message: Message, conversation: Conversation): MessageStatus {
  return higherStatus(message.status, statusAt(message.seq, conversation.peerProgress));
}

export function statusOfUnsent({state}: OutboxItem<Outgoing>): MessageStatus {
  return state === 'pending' ? 'pending' : 'failed';
}

/** What a conversation shows: the stored messages, then those that are still in the outbox. */
export function timelineOf(
  conversation: Conversation,
  messages: Message[],
  outboxItems: OutboxItem<Outgoing>[],
): Entry[] {
  const place = {startsDay: false, lastOfMine: false};
  const entries = messages.map((message): Entry => {
    const mine = message.senderId !== conversation.peer.id;
    const {createdAt, body, clientId} = message;
    const key = `${mine ? 'mine' : 'theirs'}:${clientId}`;
    return {...place, key, mine, createdAt, body, message, status: statusOf(message, conversation)};
  });

  // A message whose acknowledgement was lost is in both places for a while.
  const stored = new Set(entries.map(entry => entry.key));
  for (const unsent of outboxItems) {
    const {clientId, conversationId, body = null} = unsent.payload;
    const key = `mine:${clientId}`;
    if (conversationId !== conversation.id || stored.has(key)) continue;
    const {createdAt} = unsent;
    entries.push({
      ...place,
      key,
      mine: true,
      createdAt,
      body,
      unsent,
      status: statusOfUnsent(unsent),
    });
  }

  const lastOfMine = entries.map(entry => entry.mine).lastIndexOf(true);
  const days = entries.map(entry => dayOf(entry.createdAt));
  return entries.map((entry, index) => ({
    ...entry,
    startsDay: days[index] !== days[index - 1],
    lastOfMine: index === lastOfMine,
  }));
}
