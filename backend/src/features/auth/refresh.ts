import type {Tokens} from '@amps/core';
import {sql} from 'kysely';
import {after, MINUTE} from '../../platform/clock';
import type {Context} from '../../platform/context';
import {afterCommit, inTransaction} from '../../platform/database';
import {Problem} from '../../platform/problem';
import {endSessions, IDLE_LIFETIME, lockUser} from './devices';
import {notifyNextSignIn, notifyOtherDevices} from './notices';
import {issueTokens, readToken} from './tokens';

/** Longer than a request that the app has given up on can linger in a network or a proxy. */
const LATE_DUPLICATE = 5 * MINUTE;
/** More than a phone makes in that time, even while its socket keeps being turned away. */
const ROTATIONS_KEPT = 32;

/** Two parties hold this sign-in, and nothing says which is the owner, so it ends for both. */
function endIfReused(ctx: Context, userId: string, sessionId: string, gen: number): Promise<void> {
  return inTransaction(ctx.db, async tx => {
    await lockUser(tx, userId);
    const session = await tx
      .selectFrom('sessions')
      .selectAll()
      .where('id', '=', sessionId)
      .executeTakeFirstOrThrow();
    const rotationsSinceRetired = session.generation - (gen + 2);
    if (session.endedAt || rotationsSinceRetired < 0) return;
    const retiredAt = session.rotations[rotationsSinceRetired];
    if (retiredAt && after(retiredAt, LATE_DUPLICATE) > ctx.clock.now()) return;

    await endSessions(ctx, tx, userId, ['=', sessionId], 'token_reused');
    await notifyOtherDevices(ctx, tx, session, 'token_reused');
    await notifyNextSignIn(ctx, tx, session, 'token_reused');
    afterCommit(tx, () => ctx.log.warn({userId}, 'a retired refresh token ended its sign-in'));
  });
}

/** A refresh token stays good until its successor is used, since the reply may have been lost. */
export async function refreshSession(ctx: Context, refreshToken: string): Promise<Tokens> {
  const {sid, gen} = readToken(ctx, 'refresh', refreshToken);
  const now = ctx.clock.now();
  const rotations = sql<Date[]>`case when generation > ${gen} then rotations
    else (${now}::timestamptz || rotations)[1:${sql.lit(ROTATIONS_KEPT)}] end`;
  const rotated = await ctx.db
    .updateTable('sessions')
    .set({generation: gen + 1, rotations, refreshedAt: now})
    .where('id', '=', sid)
    .where(sql<boolean>`generation between ${gen} and ${gen + 1}`)
    .where('endedAt', 'is', null)
    .where('refreshedAt', '>', after(now, -IDLE_LIFETIME))
    .returning('generation')
    .executeTakeFirst();
  if (rotated) return issueTokens(ctx, sid, rotated.generation);

  const owner = await ctx.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'deletedAt'])
    .where('sessions.id', '=', sid)
    .executeTakeFirst();
  if (owner) await endIfReused(ctx, owner.userId, sid, gen);
  throw new Problem('unauthorized', owner?.deletedAt ? {accountDeleted: true} : {});
}
