import type {Business} from '@amps/core';
import type {Context} from '../../platform/context';
import {inTransaction, type Tx} from '../../platform/database';
import {Problem} from '../../platform/problem';
import {toBusiness} from './lookups';

/**
 * The one lock for a business's invoices, customers, records and totals. Take it before the
 * ledger's locks, and read in later statements, which see what the last holder wrote.
 */
export async function lockBooks(
  tx: Tx,
  ownerId: string,
): Promise<(Business & {closed: boolean}) | null> {
  const row = await tx
    .selectFrom('businesses')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return row ? {...toBusiness(row), closed: row.closedAt !== null} : null;
}

export function changeBooks<Result>(
  ctx: Context,
  ownerId: string,
  change: (tx: Tx, business: Business) => Promise<Result>,
): Promise<Result> {
  return inTransaction(ctx.db, async tx => {
    const business = await lockBooks(tx, ownerId);
    if (!business || business.closed) throw new Problem('business_required');
    return change(tx, business);
  });
}

/** Called before amounts are written. `typedIn` is the currency that the writer had in mind. */
export async function fixCurrency(
  tx: Tx,
  business: Business,
  typedIn = business.currency,
): Promise<void> {
  if (typedIn !== business.currency)
    throw new Problem('currency_changed', {currency: business.currency});
  if (business.currencyFixed) return;
  await tx
    .updateTable('businesses')
    .set({currencyFixed: true})
    .where('id', '=', business.id)
    .execute();
}

/** Refuses an edit made to an older version, unless the newer one is the same writer's. */
export function requireFresh(
  stored: {version: number; editId: string | null},
  edit: {version: number; editId?: string},
): void {
  if (edit.version !== stored.version && edit.editId !== stored.editId)
    throw new Problem('version_conflict');
}
