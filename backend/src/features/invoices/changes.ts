import {invoiceRefusal, type Business, type InvoiceAction, type InvoiceStatus} from '@amps/core';
import type {Updateable} from 'kysely';
import type {Context} from '../../platform/context';
import {afterCommit, type Tx} from '../../platform/database';
import {Problem} from '../../platform/problem';
import {requireInvoice, type InvoiceRow} from './queries';
import type {InvoicesTable} from './tables';

/** A transaction that holds the lock on a business's books. */
export interface Books {
  ctx: Context;
  tx: Tx;
  business: Business;
}

export function requireAllowed(invoice: InvoiceRow, action: InvoiceAction): void {
  const refusal = invoiceRefusal(invoice, action);
  if (refusal) throw new Problem(refusal);
}

/** Once committed, tells the owner and everyone who has the invoice in a chat. */
export async function announce(
  {ctx, tx, business}: Books,
  invoices: {id: string; status: InvoiceStatus}[],
): Promise<void> {
  const deliveries = await tx
    .selectFrom('invoiceDeliveries')
    .select(['invoiceId', 'userId'])
    .distinct()
    .where(where => where('invoiceId', '=', where.fn.any(where.val(invoices.map(({id}) => id)))))
    .execute();
  afterCommit(tx, () => {
    for (const {id: invoiceId, status} of invoices) {
      const readers = deliveries
        .filter(each => each.invoiceId === invoiceId)
        .map(each => each.userId);
      for (const userId of [business.ownerId, ...readers])
        ctx.sockets.send(userId, 'invoice:update', {invoiceId, status});
    }
  });
}

export async function updateInvoice(
  books: Books,
  id: string,
  changes: Updateable<InvoicesTable>,
): Promise<InvoiceRow> {
  await books.tx.updateTable('invoices').set(changes).where('id', '=', id).execute();
  const updated = await requireInvoice(books.tx, books.business, id);
  await announce(books, [updated]);
  return updated;
}
