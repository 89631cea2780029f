import type {PaymentCard} from '@amps/core';
import {setTimeout as pause} from 'node:timers/promises';
import type {Context} from '../../platform/context';
import {inBatch, prepare} from '../../platform/database';
import {announceMessages, appendMessages, type Draft} from './append';
import {conversationIdOf} from './pairs';

const MAX_CARDS_AT_ONCE = 1000;
const GATHER_MS = 25;

interface ClaimedPayment extends PaymentCard {
  id: string;
  senderId: string;
  recipientId: string;
}

const claimPayments = prepare<ClaimedPayment>(`
  with claimed as (
    delete from payment_follow_ups where payment_id = any(array(
      select payment_id from payment_follow_ups
      order by payment_id limit ${MAX_CARDS_AT_ONCE} for update skip locked))
    returning payment_id)
  select id, sender_id, recipient_id, action, amount_minor, currency, note, status, related_id
  from payments where id = any(array(select payment_id from claimed))
  order by id`);

function cardOf(payment: ClaimedPayment): Draft {
  const {id, senderId, recipientId} = payment;
  return {
    id,
    clientId: id,
    refId: id,
    kind: 'payment',
    payment,
    senderId,
    recipientId,
    conversationId: conversationIdOf(senderId, recipientId),
    body: null,
    mediaId: null,
    details: null,
    silent: false,
  };
}

/**
 * Writes the cards that the ledger has asked for. A follow-up row goes in the transaction that
 * writes its card, so a crash leaves either the one or the other. Returns true if more is waiting.
 */
export async function writePaymentCards(ctx: Context, now: Date): Promise<boolean> {
  const posted = await inBatch(ctx.db, async tx =>
    appendMessages(tx, now, (await claimPayments(tx)).map(cardOf)),
  );
  announceMessages(ctx, posted);
  if (posted.length === MAX_CARDS_AT_ONCE) return true;
  // On a busy server the next cards then share a transaction. On a quiet one none is held up.
  if (posted.length > 0) await pause(GATHER_MS);
  return false;
}
