import {
  amountToText,
  currencySchema,
  destinationLine,
  destinationSchema,
  maskedDestination,
  type RailLimits,
} from '@amps/core';
import {account, advancePayment, lockWallet, postPayment} from '../../../ledger';
import type {Context} from '../../../platform/context';
import {inTransaction, type Tx} from '../../../platform/database';
import type {OperatorCommand} from '../../../platform/operator';
import {Problem} from '../../../platform/problem';
import {newId} from '../../../platform/random';
import {findAccount} from '../../people';
import {readDestination} from '../destinations';
import {requireProvider} from '../rails';
import {openPayment} from '../requests';

/** The amount nearest to a balance that the rail can carry. Zero if there is none below it. */
function carriable(
  {stepMinor, minMinor, maxMinor}: RailLimits,
  balance: number,
  roundUp: boolean,
): number {
  const down = (amount: number): number => amount - (amount % stepMinor);
  const amount = Math.min(
    down(maxMinor),
    down(roundUp ? Math.max(balance, minMinor) + stepMinor - 1 : balance),
  );
  return amount < minMinor ? 0 : amount;
}

/** A payment of its own, so that the user's statement shows where the difference came from. */
async function giveDifference(
  ctx: Context,
  tx: Tx,
  userId: string,
  amountMinor: number,
  currency: string,
): Promise<void> {
  const terms = {
    senderId: userId,
    target: 'rounding',
    amountMinor,
    currency,
    idempotencyKey: newId(),
  };
  const {payment} = await postPayment(ctx, tx, {...terms, action: 'topup', outsideName: 'Amps'});
  const movement = {
    from: account.losses(currency),
    to: account.available(userId, currency),
    amountMinor,
  };
  await advancePayment(ctx, tx, payment, {status: 'completed', movements: [movement]});
}

export const payoutCommand: OperatorCommand = {
  usage: 'payout <user> <currency>',
  summary: "Pay out what is left in a user's wallet, past her limits and any freeze",
  options: [
    ['--phone <number>', 'to this mobile-money number'],
    ['--bank-name <name>', 'or to this bank'],
    ['--bank-code <code>', "the bank's sort, branch or SWIFT code"],
    ['--account-number <number>', 'the bank account'],
    ['--account-name <name>', 'the name on the bank account'],
    ['--round-up', 'If the provider cannot carry it all, add the difference as a loss'],
  ],
  async run(ctx, {args: [user = '', code], options}) {
    const currency = currencySchema.parse(code);
    const {id: userId} = await findAccount(ctx.db, user);
    if (Boolean(options.phone) === Boolean(options.bankName)) {
      throw new Problem('invalid_request', {
        detail: 'Give either --phone, or --bank-name with its account',
      });
    }
    const typed = destinationSchema.parse({
      ...options,
      kind: options.phone ? 'mobile_money' : 'bank',
    });
    const party = await readDestination(ctx, userId, typed);
    const {limits} = requireProvider(ctx, currency);
    const money = (minor: number): string => amountToText(minor, currency, 'en');

    const report = await inTransaction(ctx.db, async tx => {
      const {funded} = await lockWallet(tx, userId);
      const balance = funded.find(each => each.currency === currency)?.availableMinor ?? 0;
      if (balance === 0)
        throw new Problem('insufficient_balance', {detail: `The wallet has no ${currency}`});
      const amountMinor = carriable(limits, balance, options.roundUp === true);
      if (amountMinor === 0) {
        throw new Problem('amount_below_minimum', {
          detail: `The provider cannot carry ${money(balance)}. --round-up adds the difference as a loss.`,
        });
      }
      if (amountMinor > balance)
        await giveDifference(ctx, tx, userId, amountMinor - balance, currency);
      const terms = {
        senderId: userId,
        target: destinationLine(party),
        amountMinor,
        currency,
        idempotencyKey: newId(),
      };
      const {reference} = await openPayment(ctx, tx, {...terms, action: 'payout'}, party);
      const left = money(Math.max(0, balance - amountMinor));
      return `Holding ${money(amountMinor)} for ${maskedDestination(party)} as ${reference}; the server will send it. ${left} is left.`;
    });
    return {report};
  },
};
