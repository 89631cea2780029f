import {
  destinationLine,
  type Destination,
  type TopupRequest,
  type Transaction,
  type WithdrawalRequest,
} from '@amps/core';
import type {Terms} from '../../ledger';
import type {Caller} from '../../platform/caller';
import {after, HOUR} from '../../platform/clock';
import type {Context} from '../../platform/context';
import {inTransaction, type Tx} from '../../platform/database';
import {Problem} from '../../platform/problem';
import {withApproval} from '../approval';
import {readDestination, readPhone} from './destinations';
import {openPayment} from './requests';

// Each top-up makes a phone ring with a prompt, and that phone may be a stranger's.
const UNPAID_TOPUPS_PER_HOUR = 30;

async function limitUnpaidTopups(ctx: Context, tx: Tx, userId: string): Promise<void> {
  const {count} = await tx
    .selectFrom('payments')
    .select(({fn}) => fn.countAll<number>().as('count'))
    .where('recipientId', '=', userId)
    .where('createdAt', '>', after(ctx.clock.now(), -HOUR))
    .where('action', '=', 'topup')
    .where('status', 'in', ['pending', 'failed'])
    .executeTakeFirstOrThrow();
  if (count > UNPAID_TOPUPS_PER_HOUR) throw new Problem('too_many_pending');
}

export async function topUp(
  ctx: Context,
  caller: Caller,
  request: TopupRequest,
): Promise<Transaction> {
  const {phone: typed, ...fields} = request;
  const phone = await readPhone(ctx, caller.userId, typed);
  const party: Destination = {kind: 'mobile_money', phone};
  const terms: Terms = {...fields, action: 'topup', senderId: caller.userId, target: phone};
  return withApproval(ctx, caller, terms, null, approved =>
    inTransaction(ctx.db, async tx => {
      const payment = await openPayment(ctx, tx, approved, party);
      await limitUnpaidTopups(ctx, tx, caller.userId);
      return payment;
    }),
  );
}

export async function withdraw(
  ctx: Context,
  caller: Caller,
  request: WithdrawalRequest,
): Promise<Transaction> {
  const {destination: typed, proof, ...fields} = request;
  const party = await readDestination(ctx, caller.userId, typed);
  const terms: Terms = {
    ...fields,
    action: 'withdrawal',
    senderId: caller.userId,
    target: destinationLine(party),
  };
  return withApproval(ctx, caller, terms, proof, approved =>
    inTransaction(ctx.db, tx => openPayment(ctx, tx, approved, party)),
  );
}
