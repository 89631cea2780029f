import type {Wallet} from '@amps/core';
import {amountLimitOf, readAllowances, readBalances} from '../../ledger';
import type {Context} from '../../platform/context';
import {readUser} from '../people';

export async function readWallet(ctx: Context, userId: string): Promise<Wallet> {
  const [{defaultCurrency}, balances, allowances] = await Promise.all([
    readUser(ctx.db, userId),
    readBalances(ctx.db, userId),
    readAllowances(ctx, userId),
  ]);
  const empty = {currency: defaultCurrency, availableMinor: 0, heldMinor: 0};
  const main = balances.find(({currency}) => currency === defaultCurrency) ?? empty;
  return {
    balances: [main, ...balances.filter(balance => balance !== main)].map(balance => ({
      ...balance,
      userId,
      limitMinor: amountLimitOf(ctx.config, balance.currency),
    })),
    ...allowances,
  };
}
