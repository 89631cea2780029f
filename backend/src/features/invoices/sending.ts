import {invoiceNumber, unpaidStatus, type InvoiceChatRequest} from '@amps/core';
import {afterCommit} from '../../platform/database';
import {Problem} from '../../platform/problem';
import {randomCode} from '../../platform/random';
import {businessToday} from '../business';
import {announceMessages, postServerMessage, requireContact} from '../chat';
import {requireAllowed, updateInvoice, type Books} from './changes';
import {sellerOf, type InvoiceRow} from './queries';

// 130 random bits.
const LINK_TOKEN_LENGTH = 26;

/** The counter moves in the invoice's own transaction, so a refused send leaves no gap. */
export async function sendInvoice(books: Books, invoice: InvoiceRow): Promise<InvoiceRow> {
  const {ctx, tx, business} = books;
  if (invoice.number !== null && invoice.status !== 'void') return invoice;
  requireAllowed(invoice, 'send');
  if (invoice.totalMinor === 0) throw new Problem('invoice_total_zero');
  await tx
    .updateTable('businesses')
    .set({nextInvoiceNumber: business.nextInvoiceNumber + 1})
    .where('id', '=', business.id)
    .execute();
  const today = businessToday(ctx, business);
  const {userId, ...buyer} = invoice.customer;
  return updateInvoice(books, invoice.id, {
    status: unpaidStatus(invoice.dueDate, today),
    number: invoiceNumber(business.invoicePrefix, business.nextInvoiceNumber),
    issueDate: today,
    seller: JSON.stringify(sellerOf(business)),
    buyer: JSON.stringify(buyer),
    linkToken: randomCode(LINK_TOKEN_LENGTH),
  });
}

export async function sendByChat(
  books: Books,
  invoice: InvoiceRow,
  {clientId, userId}: InvoiceChatRequest,
): Promise<InvoiceRow> {
  const {ctx, tx, business} = books;
  const invoiceId = invoice.id;
  const delivered = await tx
    .selectFrom('invoiceDeliveries')
    .select('userId')
    .where(where => where.and({invoiceId, clientId}))
    .executeTakeFirst();
  if (delivered) return invoice;
  const recipientId = userId ?? invoice.customer.userId;
  if (!recipientId) throw new Problem('invoice_needs_recipient');
  await requireContact(tx, business.ownerId, recipientId);
  const sent = await sendInvoice(books, invoice);
  await tx
    .insertInto('invoiceDeliveries')
    .values({invoiceId, clientId, userId: recipientId})
    .execute();
  const posted = await postServerMessage(ctx, tx, {
    senderId: business.ownerId,
    recipientId,
    kind: 'invoice',
    refId: invoiceId,
    body: sent.number ?? undefined,
  });
  afterCommit(tx, () => announceMessages(ctx, [posted]));
  return sent;
}
