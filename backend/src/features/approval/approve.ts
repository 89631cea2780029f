import type {Proof, Transaction} from '@amps/core';
import {
  findKey,
  outcomeOf,
  paymentOrThrow,
  refusePayment,
  transactionSeenBy,
  type Payment,
  type PaymentOrder,
  type Terms,
} from '../../ledger';
import type {Caller} from '../../platform/caller';
import type {Context} from '../../platform/context';
import {Problem} from '../../platform/problem';
import {checkPin} from './check-pin';
import {checkNotLocked, checkSignature} from './device-keys';

type Pay = (approved: PaymentOrder) => Promise<Payment>;

async function earlierPayment(ctx: Context, terms: Terms): Promise<Payment | undefined> {
  const record = await findKey(ctx.db, terms.senderId, terms.idempotencyKey);
  return record && paymentOrThrow(outcomeOf(record, terms));
}

function checkProof(
  ctx: Context,
  caller: Caller,
  terms: Terms,
  proof: Proof | null,
): Promise<void> {
  if (!proof) return checkNotLocked(ctx, caller);
  return 'pin' in proof
    ? checkPin(ctx, caller, proof.pin)
    : checkSignature(ctx, caller, terms, proof.signature);
}

function shouldCloseKey(error: unknown): error is Problem {
  if (!(error instanceof Problem) || error.facts.final) return false;
  return error.status < 500 && error.status !== 401 && error.status !== 429;
}

async function approveAndPay(
  ctx: Context,
  caller: Caller,
  terms: Terms,
  proof: Proof | null,
  pay: Pay,
): Promise<Payment> {
  // A replay must not spend a PIN try. Other proofs cost nothing, so the ledger's look-up will do.
  const replayed = proof && 'pin' in proof && (await earlierPayment(ctx, terms));
  if (replayed) return replayed;
  try {
    await checkProof(ctx, caller, terms, proof);
  } catch (error) {
    const earlier = await earlierPayment(ctx, terms);
    if (earlier) return earlier;
    throw error;
  }
  try {
    return await pay({...terms, sessionId: caller.sessionId});
  } catch (error) {
    if (shouldCloseKey(error)) return refusePayment(ctx, terms, error);
    throw error;
  }
}

/**
 * The way of every money route. A used key answers with its first outcome. Otherwise the proof is
 * checked and `pay` posts the approved order. Any refusal that it throws becomes final for the
 * key. A top-up has no proof, but a lockout stops it too.
 */
export async function withApproval(
  ctx: Context,
  caller: Caller,
  terms: Terms,
  proof: Proof | null,
  pay: Pay,
): Promise<Transaction> {
  return transactionSeenBy(ctx, await approveAndPay(ctx, caller, terms, proof, pay), caller.userId);
}
