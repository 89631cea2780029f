import {
  destinationLine,
  phoneFromText,
  type AccountHolder,
  type Destination,
  type HolderRequest,
  type SavedDestination,
} from '@amps/core';
import {HOUR} from '../../platform/clock';
import type {Context} from '../../platform/context';
import type {Db, Tx} from '../../platform/database';
import {notFound, Problem} from '../../platform/problem';
import {newId} from '../../platform/random';
import {spendRateLimit} from '../../platform/rate-limit';
import {readUser} from '../people';
import {requireProvider} from './rails';

const SAVED_PER_USER = 10;
// Without a limit this would be a directory of everybody's name.
const NAME_CHECKS = {name: 'holder-name', max: 30, windowMs: HOUR};

/** A number as the user typed it, in E.164. */
export async function readPhone(ctx: Context, userId: string, typed: string): Promise<string> {
  const phone = phoneFromText(typed, (await readUser(ctx.db, userId)).country);
  if (!phone) throw new Problem('invalid_phone', {detail: 'That is not a mobile number'});
  return phone;
}

export async function readDestination(
  ctx: Context,
  userId: string,
  typed: Destination,
): Promise<Destination> {
  return typed.kind === 'bank'
    ? typed
    : {...typed, phone: await readPhone(ctx, userId, typed.phone)};
}

export async function holderOf(
  ctx: Context,
  userId: string,
  request: HolderRequest,
): Promise<AccountHolder> {
  const provider = requireProvider(ctx, request.currency);
  const destination = await readDestination(ctx, userId, request.destination);
  await spendRateLimit(ctx, NAME_CHECKS, userId);
  return provider.holderOf(destination);
}

export function listDestinations(db: Db, userId: string): Promise<SavedDestination[]> {
  return db
    .selectFrom('savedDestinations')
    .select(['id', 'destination'])
    .where('userId', '=', userId)
    .orderBy('usedAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
}

/** Called once money has really moved, so a mistyped number that failed is never offered again. */
export async function rememberDestination(
  tx: Tx,
  userId: string,
  destination: Destination,
  usedAt: Date,
): Promise<void> {
  await tx
    .insertInto('savedDestinations')
    .values({
      id: newId(),
      userId,
      line: destinationLine(destination),
      destination: JSON.stringify(destination),
      usedAt,
    })
    .onConflict(conflict => conflict.columns(['userId', 'line']).doUpdateSet({usedAt}))
    .execute();
  const surplus = (await listDestinations(tx, userId)).slice(SAVED_PER_USER).map(({id}) => id);
  if (surplus.length > 0)
    await tx.deleteFrom('savedDestinations').where('id', 'in', surplus).execute();
}

export async function forgetDestination(db: Db, userId: string, id: string): Promise<void> {
  await db
    .deleteFrom('savedDestinations')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}
