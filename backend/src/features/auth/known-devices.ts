import {after} from '../../platform/clock';
import type {Context} from '../../platform/context';
import {IDLE_LIFETIME} from './devices';
import type {Identifier} from './identifier';
import {claimsOf} from './tokens';

/** Whether one of these tokens is from a recent sign-in to this account that nobody removed. */
export async function isKnownDevice(
  ctx: Context,
  {kind, value}: Identifier,
  deviceTokens: string[] = [],
): Promise<boolean> {
  const ids = deviceTokens.flatMap(token => claimsOf(ctx, 'device', token)?.sid ?? []);
  if (ids.length === 0) return false;
  const found = await ctx.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .select('sessions.id')
    .where('sessions.id', 'in', ids)
    .where(kind, '=', value)
    .where(eb => eb('endedAt', 'is', null).or('endCause', '=', 'signed_out'))
    .where('refreshedAt', '>', after(ctx.clock.now(), -IDLE_LIFETIME))
    .executeTakeFirst();
  return found !== undefined;
}
