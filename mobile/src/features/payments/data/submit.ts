import type {Proof, Transaction} from '@amps/core';
import {api, ApiError, isProblem, isRefusal} from '@api';
import {currentUser} from '@store/session';
import type {Intent} from '../domain/order';
import {outcomeOfProblem} from '../domain/progress';
import {findOpenPayment, forgetIntent, recordProgress, saveIntent} from './intents';
import {refreshWalletSoon, rememberTransaction} from './wallet';

type Reply = Transaction | {cancelled: true};

/** Records the outcome if the reply holds one, and throws any error that settles nothing. */
async function settleWith(intent: Intent, request: Promise<Reply>): Promise<void> {
  const {idempotencyKey} = intent;
  try {
    const reply = await request;
    if ('cancelled' in reply) return recordProgress(idempotencyKey, {state: 'cancelled'});
    if (currentUser()?.id === intent.userId) rememberTransaction(reply);
    recordProgress(idempotencyKey, {state: 'paid', transaction: reply});
  } catch (error) {
    const outcome = outcomeOfProblem(error instanceof ApiError ? (error.problem ?? null) : null);
    if (!outcome) throw error;
    recordProgress(idempotencyKey, outcome);
    refreshWalletSoon();
  }
}

/**
 * Saves the intent, then sends it; its progress tells the rest. This throws only when the request
 * certainly moved nothing and left the key unused, as after a wrong PIN.
 */
export async function submitPayment(intent: Intent, proof?: Proof): Promise<void> {
  const {order, idempotencyKey} = intent;
  const sentBefore = findOpenPayment(idempotencyKey) !== undefined;
  if (sentBefore) recordProgress(idempotencyKey, {state: 'sending'});
  else await saveIntent(intent);

  try {
    await settleWith(intent, api.post<Reply>(order.path, {...order.body, idempotencyKey, proof}));
  } catch (error) {
    // A refusal of this request says nothing of an earlier one that may still be on its way.
    if (isRefusal(error) && !sentBefore) await forgetIntent(intent);
    else recordProgress(idempotencyKey, {state: 'unknown'});
    if (isRefusal(error)) throw error;
  }
}

export async function lookUpPayment(intent: Intent): Promise<void> {
  try {
    await settleWith(intent, api.get<Reply>(`/transactions/by-key/${intent.idempotencyKey}`));
  } catch (error) {
    if (!isProblem(error, 'not_found')) throw error;
    recordProgress(intent.idempotencyKey, {state: 'unseen'});
  }
}

/** Closes the key on the server. If the payment got there first, its outcome stands instead. */
export function cancelPayment(intent: Intent): Promise<void> {
  const path = `/transactions/by-key/${intent.idempotencyKey}/cancel`;
  return settleWith(intent, api.post<Reply>(path));
}
