import {
  countryOf,
  phoneFromText,
  type Business,
  type BusinessRequest,
  type Destination,
} from '@amps/core';
import type {Updateable} from 'kysely';
import type {Context} from '../../platform/context';
import type {Tables, Tx} from '../../platform/database';
import {Problem} from '../../platform/problem';
import {newId} from '../../platform/random';
import {setAttachments} from '../media';
import {changeBooks, lockBooks} from './books';
import {toBusiness} from './lookups';
import {readContactPhone} from './phones';

export async function openBusiness(
  ctx: Context,
  ownerId: string,
  request: BusinessRequest,
): Promise<Business> {
  const {country, defaultCurrency} = await ctx.db
    .selectFrom('users')
    .select(['country', 'defaultCurrency'])
    .where('id', '=', ownerId)
    .executeTakeFirstOrThrow();
  const row = await ctx.db
    .insertInto('businesses')
    .values({
      ...request,
      id: newId(),
      ownerId,
      country,
      contactPhone: readContactPhone('contactPhone', request.contactPhone, country),
      currency: request.currency ?? defaultCurrency,
      timeZone: request.timeZone ?? countryOf(country).timeZone,
      createdAt: ctx.clock.now(),
    })
    .onConflict(conflict => conflict.column('ownerId').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) throw new Problem('business_exists');
  return toBusiness(row);
}

async function update(
  tx: Tx,
  {id}: Business,
  changes: Updateable<Tables['businesses']>,
): Promise<Business> {
  return toBusiness(
    await tx
      .updateTable('businesses')
      .set(changes)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}

export function editBusiness(
  ctx: Context,
  ownerId: string,
  request: BusinessRequest,
): Promise<Business> {
  return changeBooks(ctx, ownerId, (tx, business) => {
    const {currency = business.currency} = request;
    if (business.currencyFixed && currency !== business.currency)
      throw new Problem('currency_fixed');
    const contactPhone = readContactPhone('contactPhone', request.contactPhone, business.country);
    return update(tx, business, {...request, contactPhone});
  });
}

export function setLogo(ctx: Context, ownerId: string, logoId: string | null): Promise<Business> {
  return changeBooks(ctx, ownerId, async (tx, business) => {
    await setAttachments(tx, {
      ownerId,
      subject: `logo:${business.id}`,
      mediaIds: logoId ? [logoId] : [],
      audience: 'everyone',
      now: ctx.clock.now(),
    });
    return update(tx, business, {logoId});
  });
}

export function readPayoutAccount(
  typed: Destination | null,
  {country}: Business,
): Destination | null {
  if (typed?.kind !== 'mobile_money') return typed;
  const phone = phoneFromText(typed.phone, country);
  if (!phone) throw new Problem('invalid_phone');
  return {...typed, phone};
}

export function setPayoutAccount(
  ctx: Context,
  ownerId: string,
  account: Destination | null,
): Promise<Business> {
  return changeBooks(ctx, ownerId, (tx, business) =>
    update(tx, business, {payoutAccount: account && JSON.stringify(account)}),
  );
}

/** The row stays, without its details, since sent invoices and their links refer to it. */
export async function closeBusiness(ctx: Context, tx: Tx, userId: string): Promise<void> {
  await tx.updateTable('customers').set({userId: null}).where('userId', '=', userId).execute();
  const business = await lockBooks(tx, userId);
  if (!business) return;
  await tx
    .updateTable('customers')
    .set({name: '', phone: null, email: null, userId: null, sortName: '', searchText: ''})
    .where('businessId', '=', business.id)
    .execute();
  await update(tx, business, {
    name: '',
    category: '',
    logoId: null,
    addressText: null,
    contactPhone: null,
    taxId: null,
    registrationNumber: null,
    payoutAccount: null,
    closedAt: ctx.clock.now(),
  });
}
