import {mediaUrlOf, type Message, type MessageStatus, type PaymentCard} from '@amps/core';
import type {Db} from '../../platform/database';
import type {MessageRow} from './tables';

export interface CardedPayment extends PaymentCard {
  id: string;
  senderId: string | null;
  recipientId: string | null;
}

function toCard({
  action,
  amountMinor,
  currency,
  note,
  status,
  relatedId,
}: PaymentCard): PaymentCard {
  return {action, amountMinor, currency, note, status, relatedId};
}

/** A card is never stored: it is read from the ledger each time, so its status is the true one. */
export async function readPayments(
  db: Db,
  ids: (string | null | undefined)[],
): Promise<Map<string | null, CardedPayment>> {
  const wanted = ids.filter(id => typeof id === 'string');
  if (wanted.length === 0) return new Map();
  const rows = await db
    .selectFrom('payments')
    .select([
      'id',
      'senderId',
      'recipientId',
      'action',
      'amountMinor',
      'currency',
      'note',
      'status',
      'relatedId',
    ])
    .where('id', 'in', wanted)
    .execute();
  return new Map(rows.map(row => [row.id, row]));
}

export function paymentIdOf({kind, refId}: Pick<MessageRow, 'kind' | 'refId'>): string | null {
  return kind === 'payment' || kind === 'text' ? refId : null;
}

export function toMessage(row: MessageRow, status: MessageStatus, payment?: PaymentCard): Message {
  const {id, conversationId, seq, senderId, kind, body, refId, details, silent, clientId} = row;
  return {
    id,
    conversationId,
    seq,
    senderId,
    kind,
    body,
    mediaUrl: row.mediaId && mediaUrlOf(row.mediaId),
    refId,
    payment: payment ? toCard(payment) : null,
    details,
    silent,
    status,
    clientId,
    createdAt: row.createdAt.toISOString(),
  };
}
