import type {Caller} from '../../platform/caller';
import type {Context} from '../../platform/context';
import {inTransaction, type Db, type Tx} from '../../platform/database';
import {Problem} from '../../platform/problem';
import {lockAccount, notifyOtherDevices} from '../auth';
import {withPin} from './check-pin';
import {assertMayGuess} from './guesses';

/** Says whether the wallet was open until now. */
async function markFrozen(ctx: Context, tx: Tx, userId: string): Promise<boolean> {
  const changed = await tx
    .updateTable('users')
    .set({frozenAt: ctx.clock.now()})
    .where('id', '=', userId)
    .where('frozenAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  return changed !== undefined;
}

export async function isFrozenByOperator(db: Db, userId: string): Promise<boolean> {
  return (
    (await db.selectFrom('operatorFreezes').select('userId').where('userId', '=', userId).execute())
      .length > 0
  );
}

export async function assertNotFrozenByOperator(db: Db, userId: string): Promise<void> {
  if (await isFrozenByOperator(db, userId)) throw new Problem('frozen_by_operator');
}

export function freeze(ctx: Context, caller: Caller): Promise<void> {
  return inTransaction(ctx.db, async tx => {
    const session = await lockAccount(tx, caller);
    await assertMayGuess(tx, session);
    if (await markFrozen(ctx, tx, caller.userId))
      await notifyOtherDevices(ctx, tx, session, 'frozen');
  });
}

export function unfreeze(ctx: Context, caller: Caller, pin: string | undefined): Promise<void> {
  return withPin(ctx, caller, pin, async tx => {
    await assertNotFrozenByOperator(tx, caller.userId);
    await liftFreezes(tx, caller.userId);
  });
}

/** No PIN lifts this one, since the thief may know the PIN. */
export async function freezeAsOperator(ctx: Context, tx: Tx, userId: string): Promise<void> {
  await markFrozen(ctx, tx, userId);
  await tx
    .insertInto('operatorFreezes')
    .values({userId})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function liftFreezes(tx: Tx, userId: string): Promise<void> {
  await tx.updateTable('users').set({frozenAt: null}).where('id', '=', userId).execute();
  await tx.deleteFrom('operatorFreezes').where('userId', '=', userId).execute();
}
