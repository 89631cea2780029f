import {lockWallet} from '../../ledger';
import type {Caller} from '../../platform/caller';
import type {Context} from '../../platform/context';
import {Problem} from '../../platform/problem';
import {assertNotFrozenByOperator, assertPinUndisputed, withPin} from '../approval';
import {readUser} from '../people';

declare module '../../platform/database/tables' {
  interface Tables {
    closedAccounts: {
      userId: string;
      displayName: string;
      phone: string | null;
      email: string | null;
    };
  }
}

export function deleteAccount(
  ctx: Context,
  caller: Caller,
  pin: string | undefined,
): Promise<void> {
  const {userId} = caller;
  return withPin(ctx, caller, pin, async (tx, _session, current) => {
    assertPinUndisputed(ctx, current);
    await assertNotFrozenByOperator(tx, userId);
    const {funded, hasPending} = await lockWallet(tx, userId);
    if (hasPending) throw new Problem('payment_pending');
    if (funded[0]) {
      const {currency, availableMinor} = funded[0];
      throw new Problem('balance_not_zero', {currency, availableMinor});
    }
    const {displayName, phone, email} = await readUser(tx, userId);
    await tx.insertInto('closedAccounts').values({userId, displayName, phone, email}).execute();
    await ctx.eraseAccount(tx, userId);
  });
}
