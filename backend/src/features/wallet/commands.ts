import {amountToText} from '@amps/core';
import type {Payment} from '../../ledger';
import type {Context} from '../../platform/context';
import type {OperatorCommand} from '../../platform/operator';
import {Problem} from '../../platform/problem';
import {newId} from '../../platform/random';
import {findByReference, readReference} from './receipts';
import {undoTransfer} from './undo';

async function requirePayment(ctx: Context, typed = ''): Promise<Payment> {
  const reference = readReference(typed);
  const payment = await findByReference(ctx.db, reference);
  if (!payment)
    throw new Problem('not_found', {detail: `No payment has the reference ${reference}`});
  return payment;
}

const lookUp: OperatorCommand = {
  usage: 'payment <reference>',
  summary: 'Look up a payment and its ledger entries',
  async run(ctx, {args}) {
    const {receiptSecret, senderSearch, recipientSearch, ...payment} = await requirePayment(
      ctx,
      args[0],
    );
    const entries = await ctx.db
      .selectFrom('entries')
      .innerJoin('accounts', 'accounts.id', 'accountId')
      .select(['step', 'name as account', 'amountMinor', 'createdAt'])
      .where('paymentId', '=', payment.id)
      .where('currency', '=', payment.currency)
      .orderBy('step')
      .orderBy('amountMinor')
      .execute();
    return {report: {...payment, entries}};
  },
};

const reverse: OperatorCommand = {
  usage: 'reverse <reference>',
  summary: 'Send a transfer back to its sender',
  options: [['--cover-shortfall', 'If the recipient has spent it, pay the rest as a loss']],
  async run(ctx, {args, options}) {
    const {id, userId, recipientId, amountMinor, currency, reference} = await requirePayment(
      ctx,
      args[0],
    );
    const reversal = await undoTransfer(ctx, {
      action: 'reversal',
      senderId: recipientId ?? userId,
      target: id,
      amountMinor,
      currency,
      idempotencyKey: newId(),
      coverShortfall: options.coverShortfall === true,
    }).catch((error: unknown) => {
      if (!(error instanceof Problem) || error.code !== 'insufficient_balance') throw error;
      const left = amountToText(error.facts.availableMinor ?? 0, currency, 'en');
      throw new Problem(error.code, {
        detail: `The recipient has only ${left}. --cover-shortfall pays the rest as a loss.`,
      });
    });
    return {report: `Reversed ${reference} by ${reversal.reference}.`};
  },
};

export const walletCommands = [lookUp, reverse];
