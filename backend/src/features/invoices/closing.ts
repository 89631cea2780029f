import {sql} from 'kysely';
import {dateInZone} from '../../platform/calendar';
import type {Context} from '../../platform/context';
import type {Tx} from '../../platform/database';
import {lockBooks} from '../business';
import {recordInvoiceIncome} from '../records';
import {announce, requireAllowed, updateInvoice, type Books} from './changes';
import type {InvoiceRow} from './queries';

type Payment = Pick<InvoiceRow, 'paidVia'> & Partial<Pick<InvoiceRow, 'transactionId' | 'payerId'>>;

/** The one way that an invoice becomes paid, so each has exactly one income entry. */
export async function settleInvoice(
  books: Books,
  invoice: InvoiceRow,
  payment: Payment,
): Promise<InvoiceRow> {
  const {ctx, tx, business} = books;
  requireAllowed(invoice, 'pay');
  const paidAt = ctx.clock.now();
  const paidDate = dateInZone(paidAt, business.timeZone);
  await recordInvoiceIncome(ctx, tx, business, {
    invoiceId: invoice.id,
    amountMinor: invoice.totalMinor,
    date: paidDate,
    note: `${invoice.number} · ${invoice.buyer?.name}`,
  });
  return updateInvoice(books, invoice.id, {...payment, status: 'paid', paidAt, paidDate});
}

/** Repeating it is harmless. But an owner who was just paid in the wallet must be told so. */
export async function markPaid(books: Books, invoice: InvoiceRow): Promise<InvoiceRow> {
  return invoice.paidVia === 'manual'
    ? invoice
    : settleInvoice(books, invoice, {paidVia: 'manual'});
}

export async function voidInvoice(books: Books, invoice: InvoiceRow): Promise<InvoiceRow> {
  if (invoice.status === 'void') return invoice;
  requireAllowed(invoice, 'void');
  return updateInvoice(books, invoice.id, {status: 'void'});
}

/** Sent invoices stay, for those who were sent them, with no contact details. */
export async function eraseInvoices(ctx: Context, tx: Tx, userId: string): Promise<void> {
  const business = await lockBooks(tx, userId);
  if (!business) return;
  await tx
    .deleteFrom('invoices')
    .where('businessId', '=', business.id)
    .where('number', 'is', null)
    .execute();
  const voided = await tx
    .updateTable('invoices')
    .set({status: 'void'})
    .where('businessId', '=', business.id)
    .where('status', 'in', ['sent', 'overdue'])
    .returning(['id', 'status'])
    .execute();
  await tx
    .updateTable('invoices')
    .set({
      seller: sql`jsonb_build_object('name', seller->'name', 'addressText', null, 'contactPhone', null, 'taxId', null, 'registrationNumber', null)`,
      buyer: null,
      notes: null,
    })
    .where('businessId', '=', business.id)
    .execute();
  await announce({ctx, tx, business}, voided);
}
