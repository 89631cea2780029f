import type {ProblemCode, ProblemFacts, Wallet} from '@amps/core';

export type Counter = 'transfers' | 'withdrawals';

/** What the server would refuse, going by its last figures. It has the last word. */
export function spendingRefusal(
  wallet: Wallet,
  counter: Counter,
  {currency, amountMinor}: {currency: string; amountMinor: number},
): (ProblemFacts & {code: ProblemCode}) | null {
  const {left, nextAt} = wallet[counter];
  if (left === 0 && nextAt) return {code: 'hourly_limit', retryAt: nextAt};

  const balance = wallet.balances.find(candidate => candidate.currency === currency);
  const availableMinor = balance?.availableMinor ?? 0;
  if (amountMinor > availableMinor) return {code: 'insufficient_balance', currency, availableMinor};
  if (balance && amountMinor > balance.limitMinor) {
    return {code: 'amount_limit', currency, limitMinor: balance.limitMinor};
  }
  return null;
}
