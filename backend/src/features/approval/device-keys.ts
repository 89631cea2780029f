import {textToSign, type PaymentTerms} from '@amps/core';
import {BatchQueue} from '../../platform/batch-queue';
import type {Caller} from '../../platform/caller';
import {perContext, type Context} from '../../platform/context';
import {prepare, type Tx} from '../../platform/database';
import {invalidFields, Problem} from '../../platform/problem';
import {assertNotLocked, withPin} from './check-pin';
import {isSignedBy, readRsaKey} from './rsa';

interface Standing {
  publicKey: string | null;
  lockedUntil: Date | null;
}

const findStandings = prepare<Standing>(`
  select (select public_key from device_keys where session_id = caller.session_id),
         (select locked_until from pins where user_id = caller.user_id)
  from unnest($1::uuid[], $2::uuid[]) with ordinality as caller (session_id, user_id, place) order by place`);

const standings = perContext(
  ctx =>
    new BatchQueue<Caller, Standing>(callers =>
      findStandings(
        ctx.db,
        callers.map(caller => caller.sessionId),
        callers.map(caller => caller.userId),
      ),
    ),
);

export async function checkNotLocked(ctx: Context, caller: Caller): Promise<void> {
  assertNotLocked(ctx, (await standings(ctx).add(caller)).lockedUntil);
}

export async function checkSignature(
  ctx: Context,
  caller: Caller,
  terms: PaymentTerms<string>,
  signature: string,
): Promise<void> {
  const {publicKey, lockedUntil} = await standings(ctx).add(caller);
  assertNotLocked(ctx, lockedUntil);
  if (!publicKey || !isSignedBy(publicKey, textToSign(terms as PaymentTerms), signature)) {
    throw new Problem('bad_signature');
  }
}

export async function enrolDeviceKey(
  ctx: Context,
  caller: Caller,
  spki: string,
  pin: string,
): Promise<void> {
  const publicKey = readRsaKey(spki);
  if (!publicKey) {
    throw invalidFields([
      {field: 'publicKey', message: 'must be an RSA key of 2048 bits or more, as base64 SPKI'},
    ]);
  }
  const key = {publicKey, createdAt: ctx.clock.now()};
  await withPin(ctx, caller, pin, tx =>
    tx
      .insertInto('deviceKeys')
      .values({sessionId: caller.sessionId, ...key})
      .onConflict(conflict => conflict.column('sessionId').doUpdateSet(key))
      .execute(),
  );
}

export async function removeDeviceKeys(tx: Tx, userId: string): Promise<void> {
  const sessions = tx.selectFrom('sessions').select('id').where('userId', '=', userId);
  await tx.deleteFrom('deviceKeys').where('sessionId', 'in', sessions).execute();
}
