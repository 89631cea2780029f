import {
  invoiceTotals,
  MAX_AMOUNT_MINOR,
  unpaidStatus,
  type InvoiceEdit,
  type InvoiceFields,
  type InvoiceRequest,
  type InvoiceTotals,
} from '@amps/core';
import {isDeepStrictEqual} from 'node:util';
import {Problem} from '../../platform/problem';
import {newId} from '../../platform/random';
import {businessToday, customerNamed, findCustomer, fixCurrency, requireFresh} from '../business';
import {requireAllowed, updateInvoice, type Books} from './changes';
import {findInvoice, requireInvoice, type InvoiceRow} from './queries';

type Content = Pick<InvoiceRow, 'customerId' | 'items' | 'taxRatePct' | 'dueDate' | 'notes'> &
  InvoiceTotals;

async function contentOf({ctx, tx, business}: Books, fields: InvoiceFields): Promise<Content> {
  const {customerId = '', newCustomer, items, taxRatePct, dueDate, notes} = fields;
  const totals = invoiceTotals(items, taxRatePct);
  if (totals.totalMinor > MAX_AMOUNT_MINOR) throw new Problem('invoice_too_large');
  await fixCurrency(tx, business, fields.currency);
  const customer = newCustomer
    ? await customerNamed(ctx, tx, business, newCustomer)
    : await findCustomer(tx, business, {id: customerId});
  if (!customer) throw new Problem('customer_not_found');
  return {customerId: customer.id, items, taxRatePct, dueDate, notes, ...totals};
}

export async function createInvoice(books: Books, request: InvoiceRequest): Promise<InvoiceRow> {
  const {ctx, tx, business} = books;
  const {clientId, editId} = request;
  const existing = await findInvoice(tx, business, {clientId});
  if (existing) return existing;
  const content = await contentOf(books, request);
  const id = newId();
  await tx
    .insertInto('invoices')
    .values({
      ...content,
      id,
      businessId: business.id,
      clientId,
      editId,
      items: JSON.stringify(content.items),
      status: 'draft',
      createdAt: ctx.clock.now(),
    })
    .execute();
  return requireInvoice(tx, business, id);
}

export async function editInvoice(
  books: Books,
  stored: InvoiceRow,
  edit: InvoiceEdit,
): Promise<InvoiceRow> {
  const content = await contentOf(books, edit);
  // The same edit again, after a lost reply.
  if (isDeepStrictEqual({...stored, ...content}, {...stored})) return stored;
  requireAllowed(stored, 'edit');
  requireFresh(stored, edit);
  return updateInvoice(books, stored.id, {
    ...content,
    items: JSON.stringify(content.items),
    status: stored.status === 'draft' ? 'draft' : statusOfEditedSent(books, stored, content),
    version: stored.version + 1,
    editId: edit.editId ?? null,
  });
}

function statusOfEditedSent(
  {ctx, business}: Books,
  stored: InvoiceRow,
  content: Content,
): InvoiceRow['status'] {
  const today = businessToday(ctx, business);
  const overdue = stored.status === 'overdue' || unpaidStatus(stored.dueDate, today) === 'overdue';
  if (content.customerId !== stored.customerId) throw new Problem('invoice_customer_fixed');
  if (content.totalMinor === 0) throw new Problem('invoice_total_zero');
  if (overdue && content.dueDate !== stored.dueDate) throw new Problem('invoice_due_date_fixed');
  return overdue ? 'overdue' : unpaidStatus(content.dueDate, today);
}

export async function deleteDraft({tx}: Books, invoice: InvoiceRow): Promise<void> {
  requireAllowed(invoice, 'delete');
  await tx.deleteFrom('invoices').where('id', '=', invoice.id).execute();
}
