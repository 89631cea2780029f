import {PIN_TRIES} from '@amps/core';
import type {Caller} from '../../platform/caller';
import {after, MINUTE} from '../../platform/clock';
import type {Context} from '../../platform/context';
import {inTransaction, prepare, type Db, type Tx} from '../../platform/database';
import {Problem} from '../../platform/problem';
import {lockAccount, type Session} from '../auth';
import {assertMayGuess, markProven} from './guesses';
import {pinMatches} from './pin-hash';
import {inSingleFile} from './single-file';
import type {PinRow} from './tables';

const LOCKOUT = 30 * MINUTE;

const pinChanged = (): Problem => new Problem('busy', {detail: 'The PIN has just changed'});

const findGuessed = prepare<{pinHash: string | null; lockedUntil: Date | null; proven: boolean}>(`
  select pin_hash, locked_until, proven from sessions
  left join lateral (select * from pins where user_id = sessions.user_id limit 1) as pin on true
  where id = $1 and ended_at is null`);

const lockPin = prepare<Pick<PinRow, 'pinHash' | 'lockedUntil' | 'strikes'>>(`
  select pin_hash, locked_until, strikes from pins where user_id = $1 for update`);

export function readPin(db: Db, userId: string): Promise<PinRow | undefined> {
  return db.selectFrom('pins').selectAll().where('userId', '=', userId).executeTakeFirst();
}

export function assertNotLocked(ctx: Context, lockedUntil: Date | null): void {
  if (lockedUntil && lockedUntil > ctx.clock.now()) {
    throw new Problem('pin_locked', {lockedUntil: lockedUntil.toISOString()});
  }
}

async function strike(
  ctx: Context,
  tx: Tx,
  {userId, sessionId}: Caller,
  earlierStrikes: number,
): Promise<Problem> {
  const strikes = earlierStrikes + 1;
  const lockedUntil = strikes >= PIN_TRIES ? after(ctx.clock.now(), LOCKOUT) : null;
  await tx
    .updateTable('pins')
    .set({strikes: lockedUntil ? 0 : strikes, lockedUntil})
    .where('userId', '=', userId)
    .execute();
  await tx
    .updateTable('sessions')
    .set(eb => ({wrongPins: eb('wrongPins', '+', 1)}))
    .where('id', '=', sessionId)
    .execute();
  return new Problem('wrong_pin', {
    triesLeft: PIN_TRIES - strikes,
    lockedUntil: lockedUntil?.toISOString(),
  });
}

/** Waits for the verdicts ahead of this one, and reads what they left. */
async function awaitTurn(
  db: Db,
  userId: string,
  pinHash: string,
): Promise<Pick<PinRow, 'lockedUntil' | 'strikes'>> {
  const [row] = await lockPin(db, userId);
  if (row?.pinHash !== pinHash) throw pinChanged();
  return row;
}

/**
 * The hash is computed outside any lock. Its verdict, right or wrong, then waits for the same row
 * lock and counts only if the account is still unlocked, so parallel guesses get five tries.
 * Returns the hash that the PIN matched.
 */
async function matchPin(ctx: Context, caller: Caller, pin: string): Promise<string> {
  const {userId, sessionId} = caller;
  const [guessed] = await findGuessed(ctx.db, sessionId);
  // A body can arrive minutes after its token was checked.
  if (!guessed) throw new Problem('unauthorized');
  const {pinHash, lockedUntil, proven} = guessed;
  if (!pinHash) throw new Problem('pin_not_set');
  await assertMayGuess(ctx.db, {userId, proven});
  assertNotLocked(ctx, lockedUntil);
  const isRight = await pinMatches(ctx, pinHash, pin);

  // Most right PINs change nothing, and so need no transaction.
  if (isRight && proven) {
    const row = await awaitTurn(ctx.db, userId, pinHash);
    assertNotLocked(ctx, row.lockedUntil);
    if (row.strikes === 0) return pinHash;
  }
  const refusal = await inTransaction(ctx.db, async tx => {
    const row = await awaitTurn(tx, userId, pinHash);
    await assertMayGuess(tx, {userId, proven});
    assertNotLocked(ctx, row.lockedUntil);
    if (!isRight) return strike(ctx, tx, caller, row.strikes);
    if (row.strikes > 0)
      await tx.updateTable('pins').set({strikes: 0}).where('userId', '=', userId).execute();
    if (!proven) await markProven(tx, sessionId);
    return undefined;
  });
  if (refusal) throw refusal;
  return pinHash;
}

export async function checkPin(ctx: Context, caller: Caller, pin: string): Promise<void> {
  await inSingleFile(caller.userId, () => matchPin(ctx, caller, pin));
}

/**
 * Makes a change that needs the PIN, where the account has one. It runs under the account's lock,
 * and only if the PIN is still the one that was checked.
 */
export async function withPin<Result>(
  ctx: Context,
  caller: Caller,
  pin: string | undefined,
  change: (tx: Tx, session: Session, current: PinRow | undefined) => Promise<Result>,
): Promise<Result> {
  const matched =
    pin === undefined
      ? undefined
      : await inSingleFile(caller.userId, () => matchPin(ctx, caller, pin));
  return inTransaction(ctx.db, async tx => {
    const session = await lockAccount(tx, caller);
    const current = await readPin(tx, caller.userId);
    if (current?.pinHash !== matched) throw matched ? pinChanged() : new Problem('pin_required');
    return change(tx, session, current);
  });
}
