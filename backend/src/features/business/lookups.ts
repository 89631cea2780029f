import {mediaUrlOf, type Business, type PublicBusiness} from '@amps/core';
import {dateInZone} from '../../platform/calendar';
import type {Context} from '../../platform/context';
import type {Db} from '../../platform/database';
import {Problem} from '../../platform/problem';
import type {BusinessRow} from './tables';

export function toBusiness({logoId, closedAt, createdAt, ...row}: BusinessRow): Business {
  return {...row, logoUrl: logoId && mediaUrlOf(logoId)};
}

export async function findBusiness({db}: {db: Db}, ownerId: string): Promise<Business | null> {
  const row = await db
    .selectFrom('businesses')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('closedAt', 'is', null)
    .executeTakeFirst();
  return row ? toBusiness(row) : null;
}

export async function requireBusiness(ctx: Context, ownerId: string): Promise<Business> {
  const business = await findBusiness(ctx, ownerId);
  if (!business) throw new Problem('business_required');
  return business;
}

export function businessToday(ctx: Context, business: Business): string {
  return dateInZone(ctx.clock.now(), business.timeZone);
}

function toPublic(row: BusinessRow): PublicBusiness {
  const {id, ownerId, name, category, logoUrl} = toBusiness(row);
  return {id, ownerId, name, category, logoUrl};
}

export async function publicBusinesses(
  ctx: Context,
  ids: string[],
): Promise<Map<string, PublicBusiness>> {
  if (ids.length === 0) return new Map();
  const rows = await ctx.db
    .selectFrom('businesses')
    .selectAll()
    .where('id', 'in', ids)
    .where('closedAt', 'is', null)
    .execute();
  return new Map(rows.map(row => [row.id, toPublic(row)]));
}

export async function newestBusinesses(ctx: Context, limit: number): Promise<PublicBusiness[]> {
  const rows = await ctx.db
    .selectFrom('businesses')
    .selectAll()
    .where('closedAt', 'is', null)
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  return rows.map(toPublic);
}
