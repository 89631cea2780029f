import type {Context} from '../platform/context';
import {afterCommit, type Tx} from '../platform/database';
import {lockOpenAccounts, openAndLockAccounts} from './accounts';
import {accountsOf, Books, type Movement} from './books';
import {announce, changeOf} from './events';
import {refuseMovement} from './refusals';
import type {Payment} from './tables';
import {writeBooks} from './write';

/** Lock a payment before reading the status that decides its next step. */
export function lockPayment(tx: Tx, paymentId: string): Promise<Payment | undefined> {
  return tx
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', paymentId)
    .where('reference', 'is not', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

interface PaymentStep extends Partial<
  Pick<Payment, 'status' | 'providerRef' | 'failureReason' | 'recipientId'>
> {
  movements?: Movement[];
}

/** Takes a payment one step on, with a new posting. It fails if `payment` is not the latest. */
export async function advancePayment(
  ctx: Context,
  tx: Tx,
  payment: Payment,
  {movements = [], ...changes}: PaymentStep,
): Promise<Payment> {
  const advanced = await tx
    .updateTable('payments')
    .set({...changes, lastStep: payment.lastStep + 1})
    .where('id', '=', payment.id)
    .where('lastStep', '=', payment.lastStep)
    .returningAll()
    .executeTakeFirstOrThrow(() => new Error(`Payment ${payment.id} changed since it was read`));

  const refs = movements.flatMap(accountsOf);
  const books = new Books(
    (await lockOpenAccounts(tx, refs)) ?? (await openAndLockAccounts(tx, refs)),
  );
  for (const movement of movements) {
    const refusal = refuseMovement(books, movement);
    if (refusal) throw refusal;
    books.move(advanced, movement);
  }
  await writeBooks(tx, ctx.clock.now(), books, []);
  afterCommit(tx, () => announce(ctx, [changeOf(advanced, books)]));
  return advanced;
}
