import {foldText, REFERENCE_LENGTH, referenceToText} from '@amps/core';
import {Problem} from '../platform/problem';
import {newId, randomCode} from '../platform/random';
import type {Books} from './books';
import {changeOf, type PaymentChange} from './events';
import {outcomeOf} from './keys';
import type {HourlyUse, Limits} from './limits';
import {ACTIONS, movementOf, type LedgerRequest, type PaymentOrder, type Terms} from './orders';
import {refusalOf, type Payee, type Payer, type Situation} from './refusals';
import type {ClosedKey, KeyRecord, Payment} from './tables';

const RECEIPT_SECRET_LENGTH = 20;

export interface GroupState {
  now: Date;
  limits: Limits;
  books: Books;
  payers: Map<string, Payer>;
  payees: Map<string, Payee>;
  endedSessions: Set<string>;
  hourlyUse: Map<string, HourlyUse>;
  usedKeys: KeyRecord[];
}

export interface Decision {
  outcome: Payment | Problem;
  /** False if nothing was written, as when the key had been used before. */
  isNew: boolean;
}

export interface GroupResult {
  decisions: Decision[];
  records: KeyRecord[];
  changes: PaymentChange[];
}

function closedKey(key: LedgerRequest['key'], {code, facts}: Problem, now: Date): ClosedKey {
  const {senderId: userId, idempotencyKey, action, target, amountMinor, currency} = key as Terms;
  const terms = {action, target, amountMinor, currency};
  const refusal = JSON.stringify({code, facts});
  return {
    id: newId(),
    userId,
    idempotencyKey,
    ...terms,
    status: 'refused',
    refusal,
    createdAt: now,
  };
}

function newPayment(order: PaymentOrder, {payer, payee, now}: Situation): Payment {
  const {flow} = ACTIONS[order.action];
  const outsideName = order.outsideName ?? '';
  const senderName = flow === 'in' ? outsideName : payer.displayName;
  const recipientName =
    order.recipientName ??
    (flow === 'in' ? payer.displayName : (payee?.displayName ?? outsideName));
  return {
    id: newId(),
    userId: payer.id,
    idempotencyKey: order.idempotencyKey,
    action: order.action,
    target: order.target,
    amountMinor: order.amountMinor,
    currency: order.currency,
    status: flow === 'across' ? 'completed' : 'pending',
    senderId: flow === 'in' ? null : payer.id,
    // An outsider's attempt enters the owner's history only once it has paid her.
    recipientId: order.action === 'topup' ? payer.id : (payee?.id ?? null),
    senderName,
    recipientName,
    senderSearch: foldText(senderName),
    recipientSearch: foldText(recipientName),
    note: order.note || null,
    reference: referenceToText(randomCode(REFERENCE_LENGTH)),
    receiptSecret: randomCode(RECEIPT_SECRET_LENGTH),
    relatedId: order.relatedId ?? null,
    providerRef: null,
    failureReason: null,
    lastStep: 0,
    createdAt: now,
  };
}

function decideOrder(order: PaymentOrder, state: GroupState): KeyRecord {
  const {now, limits, books} = state;
  const payer = state.payers.get(order.senderId);
  const use = state.hourlyUse.get(order.senderId);
  if (!payer || !use) throw new Error(`There is no user ${order.senderId}`);
  const situation = {
    now,
    limits,
    books,
    payer,
    use,
    payee: state.payees.get(order.recipientId ?? ''),
  };
  const movement = movementOf(order);
  const refusal = refusalOf(order, movement, situation);
  if (refusal) return closedKey(order, refusal, now);

  const payment = newPayment(order, situation);
  if (movement) books.move(payment, movement);
  const {counter} = ACTIONS[order.action];
  if (counter) use[counter] += 1;
  return payment;
}

/** Decides each request in turn, so that each sees the balances and keys that the last one left. */
export function decideGroup(requests: LedgerRequest[], state: GroupState): GroupResult {
  const keys = new Map(
    state.usedKeys.map(record => [record.userId + record.idempotencyKey, record]),
  );
  const records: KeyRecord[] = [];
  const changes: PaymentChange[] = [];

  const decisions = requests.map(request => {
    const key = request.key.senderId + request.key.idempotencyKey;
    const terms = request.kind === 'cancel' ? undefined : request.key;
    const earlier = keys.get(key);
    if (earlier) return {outcome: outcomeOf(earlier, terms), isNew: false};
    if (request.kind === 'pay' && state.endedSessions.has(request.key.sessionId ?? '')) {
      return {outcome: new Problem('unauthorized'), isNew: false};
    }

    const record =
      request.kind === 'pay'
        ? decideOrder(request.key, state)
        : closedKey(
            request.key,
            request.kind === 'refuse' ? request.problem : new Problem('key_cancelled'),
            state.now,
          );
    keys.set(key, record);
    records.push(record);
    if (record.status !== 'refused') changes.push(changeOf(record, state.books));
    return {outcome: outcomeOf(record), isNew: true};
  });
  return {decisions, records, changes};
}
