import {z} from 'zod';
import {idSchema, instantSchema, pageQuerySchema, textSchema} from './common';
import {personSchema} from './people';
import {transactionSchema} from './wallet';

export const chatProblems = {
  self_chat: 422,
  chat_blocked: 403,
  chat_closed: 403,
  client_id_reused: 409,
} as const;

export const MESSAGE_MAX_LENGTH = 4000;
export const MESSAGES_PER_MINUTE = 600;

export const messageKindSchema = z.enum(['text', 'image', 'payment', 'invoice', 'call']);
export type MessageKind = z.infer<typeof messageKindSchema>;

/** From lowest to highest. `failed` and `pending` exist only on the sender's phone. */
const MESSAGE_STATUSES = ['failed', 'pending', 'sent', 'delivered', 'read'] as const;
export type MessageStatus = (typeof MESSAGE_STATUSES)[number];

/** Reports arrive late, twice and out of order, so the higher one always stands. */
export function higherStatus(first: MessageStatus, second: MessageStatus): MessageStatus {
  return MESSAGE_STATUSES.indexOf(second) > MESSAGE_STATUSES.indexOf(first) ? second : first;
}

const progressSchema = z.object({
  deliveredSeq: z.int().describe('Every message up to this one has reached the member'),
  readSeq: z.int().describe('The member has seen every message up to this one'),
});
export type Progress = z.infer<typeof progressSchema>;

/** The status of a stored message, given how far its recipient has got. */
export function statusAt(seq: number, recipient: Progress): MessageStatus {
  if (seq <= recipient.readSeq) return 'read';
  return seq <= recipient.deliveredSeq ? 'delivered' : 'sent';
}

export function furthestProgress(first: Progress, second: Progress): Progress {
  const readSeq = Math.max(first.readSeq, second.readSeq);
  return {readSeq, deliveredSeq: Math.max(first.deliveredSeq, second.deliveredSeq, readSeq)};
}

const paymentCardSchema = transactionSchema.pick({
  action: true,
  amountMinor: true,
  currency: true,
  note: true,
  status: true,
  relatedId: true,
});
export type PaymentCard = z.infer<typeof paymentCardSchema>;

const messageDetailsSchema = z.record(
  z.string(),
  z.union([z.string(), z.number(), z.boolean(), z.null()]),
);
export type MessageDetails = z.infer<typeof messageDetailsSchema>;

export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  seq: z.int().describe('Counts from 1 within the conversation, without gaps'),
  senderId: z.string(),
  kind: messageKindSchema,
  body: z.string().nullable(),
  mediaUrl: z.string().nullable(),
  refId: z.string().nullable().describe('The transaction, invoice or call that it is about'),
  payment: paymentCardSchema.nullable().describe('On a payment card, and on a text about one'),
  details: messageDetailsSchema.nullable().describe('Facts of an image, an invoice or a call'),
  silent: z.boolean().describe('It does not count as unread, like the entry of an answered call'),
  status: z.enum(MESSAGE_STATUSES),
  clientId: z.string(),
  createdAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** One member's view of a conversation. */
export const conversationSchema = z.object({
  id: z.string(),
  memberIds: z.array(z.string()),
  peer: personSchema,
  lastSeq: z.int(),
  lastMessage: messageSchema.nullable().describe('The last that this member has not deleted'),
  lastMessageAt: instantSchema.nullable(),
  lastMessagePreview: z.string(),
  unreadCount: z.int(),
  deletedCount: z.int().describe('When this rises, a saved copy of the messages is out of date'),
  progress: progressSchema,
  peerProgress: progressSchema,
  blocked: z.boolean().describe('This member has blocked the other'),
});
export type Conversation = z.infer<typeof conversationSchema>;

export function previewOf(message: Message | null): string {
  return Array.from(message?.body?.replace(/\s+/g, ' ') ?? '')
    .slice(0, 100)
    .join('');
}

export const openConversationSchema = z.object({userId: idSchema});

const seqSchema = z.coerce.number().int().min(0).max(2_147_483_647);

export const messagesQuerySchema = pageQuerySchema.extend({
  cursor: seqSchema.optional().describe("The last page's `nextCursor`: a message's number"),
  after: seqSchema
    .optional()
    .describe('Catch up: messages after this number, oldest first. Otherwise newest first.'),
});
export type MessagesQuery = z.infer<typeof messagesQuerySchema>;

export const blockRequestSchema = z.object({blocked: z.boolean()});

export const messageParamsSchema = z.object({id: idSchema, seq: seqSchema});

const addressSchema = z.object({clientId: idSchema, conversationId: idSchema});

/** What `message:send` takes. Cards and call entries are absent: only the server makes them. */
export const sendMessageSchema = z.discriminatedUnion('kind', [
  addressSchema.extend({
    kind: z.literal('text'),
    body: textSchema(MESSAGE_MAX_LENGTH).min(1),
    refId: idSchema.nullish().describe('A transfer to the other member, to ask for it back'),
  }),
  addressSchema.extend({
    kind: z.literal('image'),
    mediaId: idSchema,
    body: textSchema(MESSAGE_MAX_LENGTH).nullish(),
  }),
]);
export type SendMessageRequest = z.infer<typeof sendMessageSchema>;

/** What `message:seen` takes: the messages up to `seq` have reached this member, or were read. */
export const messageSeenSchema = z.object({
  conversationId: idSchema,
  status: z.enum(['delivered', 'read']),
  seq: seqSchema,
});
export type MessageSeen = z.infer<typeof messageSeenSchema>;

export interface MessageStatusEvent extends MessageSeen {
  /** The member whom the messages have reached. */
  userId: string;
}

export interface ChatEvents {
  'message:new': Message;
  'message:status': MessageStatusEvent;
  /** The user deleted a message, or blocked or unblocked, perhaps on another device. */
  'conversation:changed': {conversationId: string};
}
