import {
  customerSearchTerm,
  customerSearchText,
  foldText,
  idSchema,
  type Business,
  type Customer,
  type CustomerFields,
  type CustomerListing,
  type CustomerRequest,
  type Page,
} from '@amps/core';
import {sql} from 'kysely';
import {z} from 'zod';
import type {Context} from '../../platform/context';
import type {Db, Tx} from '../../platform/database';
import {pageOf, readCursor} from '../../platform/paging';
import {notFound, Problem} from '../../platform/problem';
import {newId} from '../../platform/random';
import {readContactPhone} from './phones';
import type {CustomerRow} from './tables';

// Short enough for any name to fit in a cursor.
const SORT_NAME_LENGTH = 20;
const positionSchema = z.tuple([z.string(), idSchema]);

function customerOf({sortName, searchText, createdAt, ...row}: CustomerRow): Customer {
  return {...row, createdAt: createdAt.toISOString()};
}

function sortNameOf(name: string): string {
  return [...foldText(name)].slice(0, SORT_NAME_LENGTH).join('');
}

async function columnsFor(
  tx: Tx,
  business: Business,
  fields: CustomerFields,
): Promise<CustomerFields & Pick<CustomerRow, 'sortName' | 'searchText'>> {
  const {name, email, userId} = fields;
  if (userId) {
    const user = await tx
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .where('handle', 'is not', null)
      .where('deletedAt', 'is', null)
      .executeTakeFirst();
    if (!user) throw new Problem('recipient_not_found');
  }
  const phone = readContactPhone('phone', fields.phone, business.country);
  return {
    name,
    phone,
    email,
    userId,
    sortName: sortNameOf(name),
    searchText: customerSearchText({name, phone, email}),
  };
}

export async function findCustomer(
  db: Db,
  business: Business,
  by: {id: string} | {clientId: string},
): Promise<Customer | undefined> {
  const row = await db
    .selectFrom('customers')
    .selectAll()
    .where(where => where.and({...by, businessId: business.id}))
    .executeTakeFirst();
  return row && customerOf(row);
}

export async function createCustomer(
  ctx: Context,
  tx: Tx,
  business: Business,
  {clientId, ...fields}: CustomerRequest,
): Promise<Customer> {
  const existing = await findCustomer(tx, business, {clientId});
  if (existing) return existing;
  const row = {
    ...(await columnsFor(tx, business, fields)),
    id: newId(),
    businessId: business.id,
    clientId,
    createdAt: ctx.clock.now(),
  };
  await tx.insertInto('customers').values(row).execute();
  return customerOf(row);
}

/**
 * The customer that an invoice brings with it. A bare name means the one customer of that name,
 * if there is one, so that two invoices written offline for one new customer add her once.
 */
export async function customerNamed(
  ctx: Context,
  tx: Tx,
  business: Business,
  request: CustomerRequest,
): Promise<Customer> {
  const {name, phone, email, userId} = request;
  if (!phone && !email && !userId) {
    const alike = await tx
      .selectFrom('customers')
      .selectAll()
      .where('businessId', '=', business.id)
      .where('sortName', '=', sortNameOf(name))
      .execute();
    const [only, another] = alike.filter(row => foldText(row.name) === foldText(name));
    if (only && !another) return customerOf(only);
  }
  return createCustomer(ctx, tx, business, request);
}

export async function editCustomer(
  tx: Tx,
  business: Business,
  id: string,
  fields: CustomerFields,
): Promise<Customer> {
  const row = await tx
    .updateTable('customers')
    .set(await columnsFor(tx, business, fields))
    .where('businessId', '=', business.id)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
  return customerOf(row);
}

export async function deleteCustomer(tx: Tx, business: Business, id: string): Promise<void> {
  try {
    await tx
      .deleteFrom('customers')
      .where('businessId', '=', business.id)
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
  } catch (error) {
    const invoiced = (error as {constraint?: string}).constraint === 'invoices_keep_customer';
    throw invoiced ? new Problem('customer_has_invoices') : error;
  }
}

export async function listCustomers(
  ctx: Context,
  business: Business,
  {q, cursor, limit}: CustomerListing,
): Promise<Page<Customer>> {
  const last = readCursor(cursor, positionSchema);
  let query = ctx.db.selectFrom('customers').selectAll().where('businessId', '=', business.id);
  if (q) query = query.where(sql<boolean>`strpos(search_text, ${customerSearchTerm(q)}) > 0`);
  if (last) query = query.where(sql<boolean>`(sort_name, id) > (${last[0]}, ${last[1]})`);
  const rows = await query
    .orderBy('sortName')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return pageOf(rows, limit, row => [row.sortName, row.id], customerOf);
}
