import type {Device} from '@amps/core';
import type {Caller} from '../../platform/caller';
import {after, DAY} from '../../platform/clock';
import type {Context} from '../../platform/context';
import {afterCommit, inTransaction, type Tx} from '../../platform/database';
import {Problem} from '../../platform/problem';
import type {EndCause, Session} from './tables';

/** A sign-in that goes unused for this long is over. */
export const IDLE_LIFETIME = 180 * DAY;
const MAX_LISTED = 200;

export async function lockUser(tx: Tx, userId: string): Promise<void> {
  await tx.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
}

/**
 * Puts changes to one account's security in single file, with its payments. A request that was
 * already under way when its device was signed out stops here.
 */
export async function lockAccount(tx: Tx, {userId, sessionId}: Caller): Promise<Session> {
  await lockUser(tx, userId);
  return tx
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', sessionId)
    .where('endedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new Problem('unauthorized'));
}

/** Ends the tokens, sockets and biometric keys of a user's sign-ins: all, or those chosen by id. */
export async function endSessions(
  ctx: Context,
  tx: Tx,
  userId: string,
  chosen?: [comparison: '=' | '!=' | '>', sessionId: string],
  endCause: EndCause = 'removed',
): Promise<void> {
  const all = tx
    .updateTable('sessions')
    .set(eb => ({endedAt: eb.fn.coalesce('endedAt', eb.val(ctx.clock.now())), endCause}))
    .where('userId', '=', userId)
    // One that signed itself out is still a known device, until it is removed too.
    .where(eb => eb('endedAt', 'is', null).or('endCause', '=', 'signed_out'));
  const ended = await (chosen ? all.where('id', ...chosen) : all).returning('id').execute();
  const ids = ended.map(({id}) => id);
  if (ids.length === 0) return;
  await tx.deleteFrom('deviceKeys').where('sessionId', 'in', ids).execute();
  await tx.deleteFrom('securityNotices').where('sessionId', 'in', ids).execute();
  afterCommit(tx, () => ids.forEach(id => ctx.sockets.disconnectSession(id)));
}

/** Repeating it is harmless, so a phone that signed out offline can keep trying. */
export function signOut(ctx: Context, sessionId: string): Promise<void> {
  return inTransaction(ctx.db, async tx => {
    const session = await tx
      .selectFrom('sessions')
      .select('userId')
      .where('id', '=', sessionId)
      .executeTakeFirst();
    if (session) await endSessions(ctx, tx, session.userId, ['=', sessionId], 'signed_out');
  });
}

/** This device, then the others from the newest sign-in. */
export async function listDevices(ctx: Context, {userId, sessionId}: Caller): Promise<Device[]> {
  const rows = await ctx.db
    .selectFrom('sessions')
    .leftJoin('deviceKeys', 'deviceKeys.sessionId', 'sessions.id')
    .select(['id', 'deviceLabel', 'sessions.createdAt', 'refreshedAt', 'publicKey'])
    .where('userId', '=', userId)
    .where('endedAt', 'is', null)
    .where('refreshedAt', '>', after(ctx.clock.now(), -IDLE_LIFETIME))
    .orderBy(eb => eb('id', '=', sessionId), 'desc')
    .orderBy('id', 'desc')
    .limit(MAX_LISTED)
    .execute();
  return rows.map(row => ({
    id: row.id,
    label: row.deviceLabel,
    current: row.id === sessionId,
    hasDeviceKey: row.publicKey !== null,
    createdAt: row.createdAt.toISOString(),
    lastUsedAt: row.refreshedAt.toISOString(),
  }));
}
