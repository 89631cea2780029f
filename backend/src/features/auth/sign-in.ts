import {
  countryOf,
  type AuthVerifyRequest,
  type PasskeyVerifyRequest,
  type SignIn,
} from '@amps/core';
import type {Context} from '../../platform/context';
import {inTransaction} from '../../platform/database';
import {newId} from '../../platform/random';
import {toUser} from '../people';
import {redeemCode} from './codes';
import {readIdentifier} from './identifier';
import {notifyOtherDevices, takeWaitingNotices} from './notices';
import {redeemPasskey} from './passkeys';
import {issueTokens} from './tokens';

export async function signIn(
  ctx: Context,
  request: AuthVerifyRequest | PasskeyVerifyRequest,
): Promise<SignIn> {
  const identifier = readIdentifier(request.identifier, request.country);
  if ('code' in request) await redeemCode(ctx, identifier, request);
  else await redeemPasskey(ctx, identifier, request.passkey);

  // Profile setup replaces this country before anything reads it.
  const {country = 'NG', language, deviceLabel} = request;
  const known = {[identifier.kind]: identifier.value};
  const now = ctx.clock.now();
  return inTransaction(ctx.db, async tx => {
    const user = await tx
      .insertInto('users')
      .values({
        id: newId(),
        ...known,
        country,
        defaultCurrency: countryOf(country).currency,
        language,
        createdAt: now,
      })
      .onConflict(conflict => conflict.column(identifier.kind).doUpdateSet(known))
      .returningAll()
      .executeTakeFirstOrThrow();
    const session = await tx
      .insertInto('sessions')
      .values({
        id: newId(),
        userId: user.id,
        deviceLabel,
        createdAccount: user.handle === null,
        createdAt: now,
        refreshedAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    if (!session.createdAccount) await notifyOtherDevices(ctx, tx, session, 'new_device');
    await takeWaitingNotices(tx, session);
    return {...issueTokens(ctx, session.id, 0), user: toUser(user)};
  });
}
