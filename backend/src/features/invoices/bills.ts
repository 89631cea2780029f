import type {Bill, Business} from '@amps/core';
import type {Context} from '../../platform/context';
import type {Db, Tx} from '../../platform/database';
import {notFound} from '../../platform/problem';
import {lockBooks, toBusiness} from '../business';
import type {Books} from './changes';
import {requireInvoice, toInvoice, type InvoiceRow} from './queries';

/** A sent invoice, reached by someone other than its owner. */
export interface Issued {
  business: Business;
  closed: boolean;
  invoice: InvoiceRow;
}

export async function findIssued(
  db: Db,
  by: {id: string} | {linkToken: string},
): Promise<Issued | undefined> {
  const found = await db
    .selectFrom('invoices')
    .innerJoin('businesses', 'businesses.id', 'invoices.businessId')
    .selectAll('businesses')
    .select('invoices.id as invoiceId')
    .where(where =>
      'id' in by ? where('invoices.id', '=', by.id) : where('linkToken', '=', by.linkToken),
    )
    .where('number', 'is not', null)
    .executeTakeFirst();
  if (!found) return undefined;
  const {invoiceId, ...row} = found;
  const business = toBusiness(row);
  return {
    business,
    closed: row.closedAt !== null,
    invoice: await requireInvoice(db, business, invoiceId),
  };
}

/** Takes the books' lock, then reads the invoice afresh. */
export async function lockIssued(
  ctx: Context,
  tx: Tx,
  {business: {ownerId}, invoice: {id}}: Issued,
): Promise<Books & {invoice: InvoiceRow}> {
  const business = await lockBooks(tx, ownerId);
  if (!business) throw notFound();
  return {ctx, tx, business, invoice: await requireInvoice(tx, business, id)};
}

/** Only the owner, the linked customer and those who got it in a chat may see an invoice. */
export async function findAddressed(
  db: Db,
  id: string,
  userId: string,
): Promise<Issued | undefined> {
  const issued = await findIssued(db, {id});
  if (!issued) return undefined;
  const {business, invoice} = issued;
  if ([business.ownerId, invoice.customer.userId, invoice.payerId].includes(userId)) return issued;
  const delivery = await db
    .selectFrom('invoiceDeliveries')
    .select('userId')
    .where(where => where.and({invoiceId: id, userId}))
    .executeTakeFirst();
  return delivery && issued;
}

export async function billFor(ctx: Context, id: string, userId: string): Promise<Bill> {
  const issued = await findAddressed(ctx.db, id, userId);
  if (!issued) throw notFound();
  const {business, invoice} = issued;
  const {clientId, version, customer, customerId, customerUserId, ...shared} = toInvoice(
    ctx,
    business,
    invoice,
  );
  const isParty = [business.ownerId, invoice.payerId].includes(userId);
  return {
    ...shared,
    ownerId: business.ownerId,
    customerName: customer.name,
    transactionId: isParty ? invoice.transactionId : null,
  };
}
