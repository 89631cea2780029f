import {
  idSchema,
  type Business,
  type Buyer,
  type Invoice,
  type InvoiceQuery,
  type Page,
  type Seller,
} from '@amps/core';
import {sql, type Selectable, type SelectQueryBuilder} from 'kysely';
import type {Context} from '../../platform/context';
import type {Db, Tables} from '../../platform/database';
import {pageOf, readCursor} from '../../platform/paging';
import {notFound} from '../../platform/problem';
import type {InvoicesTable} from './tables';

export interface InvoiceRow extends Selectable<InvoicesTable> {
  /** The customer as she is now; `buyer` is as she was. */
  customer: Buyer & {userId: string | null};
  paymentPending: boolean;
}

function invoicesOf(
  db: Db,
  business: Business,
): SelectQueryBuilder<Tables, 'invoices', InvoiceRow> {
  return db
    .selectFrom('invoices')
    .selectAll()
    .select([
      sql<InvoiceRow['customer']>`(
        select json_build_object('name', name, 'phone', phone, 'email', email, 'userId', user_id)
        from customers where customers.id = invoices.customer_id)`.as('customer'),
      sql<boolean>`coalesce((
        select true from invoice_attempts where invoice_id = invoices.id and pending limit 1), false)`.as(
        'paymentPending',
      ),
    ])
    .where('businessId', '=', business.id);
}

export function findInvoice(
  db: Db,
  business: Business,
  by: {id: string} | {clientId: string},
): Promise<InvoiceRow | undefined> {
  return invoicesOf(db, business)
    .where(where => where.and(by))
    .executeTakeFirst();
}

export async function requireInvoice(db: Db, business: Business, id: string): Promise<InvoiceRow> {
  const row = await findInvoice(db, business, {id});
  if (!row) throw notFound();
  return row;
}

export function sellerOf({
  name,
  addressText,
  contactPhone,
  taxId,
  registrationNumber,
}: Business): Seller {
  return {name, addressText, contactPhone, taxId, registrationNumber};
}

function paymentLinkOf(ctx: Context, linkToken: string): string {
  return `${ctx.config.publicUrl}/pay/${linkToken}`;
}

export function toInvoice(ctx: Context, business: Business, row: InvoiceRow): Invoice {
  const {editId, linkToken, payerId, buyer, seller, customer, paidAt, createdAt, ...rest} = row;
  const {userId, ...presentBuyer} = customer;
  return {
    ...rest,
    seller: seller ?? sellerOf(business),
    customer: buyer ?? presentBuyer,
    customerUserId: userId,
    currency: business.currency,
    paymentLinkUrl: linkToken && paymentLinkOf(ctx, linkToken),
    paidAt: paidAt?.toISOString() ?? null,
    sandbox: ctx.config.sandbox,
    createdAt: createdAt.toISOString(),
  };
}

export async function listInvoices(
  ctx: Context,
  business: Business,
  {status, customerId, cursor, limit}: InvoiceQuery,
): Promise<Page<Invoice>> {
  const lastId = readCursor(cursor, idSchema);
  let query = invoicesOf(ctx.db, business);
  if (status) query = query.where('status', '=', status);
  if (customerId) query = query.where('customerId', '=', customerId);
  if (lastId) query = query.where('id', '<', lastId);
  const rows = await query
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return pageOf(
    rows,
    limit,
    row => row.id,
    row => toInvoice(ctx, business, row),
  );
}
