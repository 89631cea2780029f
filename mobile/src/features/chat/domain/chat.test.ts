import type {Conversation, Message, PaymentCard, Person} from '@amps/core';
import {afterMessage, afterStatus, mergeConversation, mergeIntoList} from './conversation';
import {LINK_PATTERN, linkAddress} from './links';
import {
  caughtUpTo,
  EMPTY_THREAD,
  trimmed,
  withMessages,
  withoutMessage,
  withPaymentStatus,
} from './thread';
import {statusOf, timelineOf} from './timeline';

const NOTHING = {deliveredSeq: 0, readSeq: 0};
const chat: Conversation = {
  id: 'chat',
  memberIds: ['ama', 'kofi'],
  peer: {id: 'kofi'} as Person,
  lastSeq: 0,
  lastMessage: null,
  lastMessageAt: null,
  lastMessagePreview: '',
  unreadCount: 0,
  deletedCount: 0,
  progress: NOTHING,
  peerProgress: NOTHING,
  blocked: false,
};

function message(seq: number, more: Partial<Message> = {}): Message {
  return {
    id: `id${seq}`,
    conversationId: 'chat',
    seq,
    senderId: 'kofi',
    kind: 'text',
    body: `text ${seq}`,
    mediaUrl: null,
    refId: null,
    payment: null,
    details: null,
    silent: false,
    status: 'sent',
    clientId: `client${seq}`,
    createdAt: new Date(Date.UTC(2027, 0, 6, 12, 0, seq)).toISOString(),
    ...more,
  };
}

function card(seq: number, refId: string, more: Partial<PaymentCard> = {}): Message {
  const facts = {amountMinor: 2500, currency: 'GHS', note: null, relatedId: null};
  return message(seq, {
    kind: 'payment',
    refId,
    payment: {...facts, action: 'transfer', status: 'completed', ...more},
  });
}

const threadOf = (...seqs: number[]) =>
  withMessages(
    EMPTY_THREAD,
    seqs.map(seq => message(seq)),
  );

describe('the saved messages', () => {
  it('are in order and single, however they arrive', () => {
    const thread = withMessages(threadOf(3, 1, 1), [message(2), message(3)]);
    expect(thread.messages.map(({seq}) => seq)).toEqual([1, 2, 3]);
    expect(thread.syncedSeq).toBe(3);
  });

  it('count as whole only up to a gap, until the server says what the gap held', () => {
    const thread = threadOf(1, 4, 5);
    expect(thread.syncedSeq).toBe(1);
    expect(caughtUpTo(thread, [message(3)], 3).syncedSeq).toBe(5);
  });

  it('are trimmed to the last few, but never past a gap', () => {
    expect(trimmed(threadOf(1, 2, 3), 2)).toMatchObject({
      messages: [{seq: 2}, {seq: 3}],
      hasOlder: true,
    });
    expect(trimmed(threadOf(1, 4, 5), 2).messages).toHaveLength(3);
  });

  it('stay marked out of date when another device has deleted one too', () => {
    expect(withoutMessage(threadOf(1, 2), 1, 1)).toMatchObject({
      messages: [{seq: 2}],
      deletedCount: 1,
    });
    expect(withoutMessage(threadOf(1, 2), 1, 2).deletedCount).toBe(0);
  });

  it("show a payment as reversed once its return's card arrives, whatever event follows", () => {
    const paid = withMessages(EMPTY_THREAD, [card(1, 'first'), card(2, 'second')]);
    const returned = withMessages(paid, [card(3, 'back', {action: 'return', relatedId: 'first'})]);
    const {messages} = withPaymentStatus(returned, 'first', 'completed');
    expect(messages.map(({payment}) => payment?.status)).toEqual([
      'reversed',
      'completed',
      'completed',
    ]);
  });
});

describe('a conversation', () => {
  it("counts each of the other's messages as unread once", () => {
    const arrivals = [
      message(1),
      message(1),
      message(2, {senderId: 'ama'}),
      message(3, {silent: true}),
      message(4),
    ];
    const after = arrivals.reduce(afterMessage, chat);
    expect(after).toMatchObject({unreadCount: 2, lastMessagePreview: 'text 4'});
    expect(afterStatus(after, {userId: 'ama', status: 'read', seq: 4}).unreadCount).toBe(0);
  });

  it('never lowers a status', () => {
    const read = afterStatus(chat, {userId: 'kofi', status: 'read', seq: 2});
    const late = afterStatus(read, {userId: 'kofi', status: 'delivered', seq: 3});
    const statuses = [2, 3, 4].map(seq => statusOf(message(seq), mergeConversation(chat, late)));
    expect(statuses).toEqual(['read', 'delivered', 'sent']);
  });

  it('is not set back by a reply that an event overtook', () => {
    const slowReply = afterMessage(chat, message(1));
    const live = afterMessage(slowReply, message(3));
    const other = afterMessage({...chat, id: 'other'}, message(2));
    const list = mergeIntoList([live], [other, slowReply, {...chat, id: 'empty'}]);
    expect(list.map(({id, lastSeq}) => [id, lastSeq])).toEqual([
      ['chat', 3],
      ['other', 2],
    ]);
  });

  it('shows one bubble for a message that is both stored and still in the outbox', () => {
    const unsent = (clientId: string, conversationId = 'chat') => ({
      id: clientId,
      lane: '',
      createdAt: message(9).createdAt,
      state: 'pending' as const,
      problem: null,
      payload: {clientId, conversationId, body: clientId},
    });
    const entries = timelineOf(
      chat,
      [message(1, {senderId: 'ama'}), message(2)],
      [unsent('client1'), unsent('client2'), unsent('elsewhere', 'other')],
    );
    expect(entries.map(({body, status}) => `${body} ${status}`)).toEqual([
      'text 1 sent',
      'text 2 sent',
      'client2 pending',
    ]);
  });
});

test.each([
  ['See https://example.com/a?b=1.', 'https://example.com/a?b=1'],
  ['(www.example.com)', 'https://www.example.com'],
  ['Https://example.com/Menu, please', 'https://example.com/Menu'],
  ['tel:123 or file:///etc or 2.50', undefined],
])('the link in %p is %p', (text, address) => {
  const [found] = LINK_PATTERN.exec(text) ?? [];
  expect(found && linkAddress(found)).toBe(address);
});
