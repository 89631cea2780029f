import {randomUUID} from 'node:crypto';
import {account, advancePayment, postPayment} from '../src/ledger';
import type {Context} from '../src/platform/context';
import {inTransaction} from '../src/platform/database';

/** A completed top-up, posted straight to the ledger from a provider of its own. */
export function credit(ctx: Context, userId: string, amountMinor: number, currency: string) {
  return inTransaction(ctx.db, async tx => {
    const terms = {
      senderId: userId,
      target: 'test',
      amountMinor,
      currency,
      idempotencyKey: randomUUID(),
    };
    const {payment} = await postPayment(ctx, tx, {action: 'topup', ...terms, outsideName: 'Test'});
    const movement = {
      from: account.clearing('test', currency),
      to: account.available(userId, currency),
      amountMinor,
    };
    return advancePayment(ctx, tx, payment, {status: 'completed', movements: [movement]});
  });
}
