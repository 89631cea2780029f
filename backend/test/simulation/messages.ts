import type {PaymentAction} from '@amps/core';

export interface Bill {
  ownerId: string;
  payerId: string;
  totalMinor: number;
  currency: string;
}

/** What the provider does with an order. It `overstates` by confirming another amount. */
export type Verdict = 'completes' | 'declines' | 'overstates' | 'stalls';

export interface Order {
  action: PaymentAction;
  key: string;
  /** Who asks. For the hosted page, the shop's owner, and for the operator, the wallet's. */
  userId: string;
  payeeId?: string;
  /** A payout names none: it takes what is there. */
  amountMinor: number;
  currency: string;
  original?: Order;
  bill?: Bill;
  phone?: string;
  verdict?: Verdict;
  /** The operator pays a reversal's shortfall, or rounds a payout up. */
  atOperatorsCost?: boolean;
}

export type Proof = 'signature' | 'bad_signature' | 'pin' | 'wrong_pin';
export type Decision = 'completed' | 'failed' | 'refund' | 'dismiss';
export type Safeguard =
  'freeze' | 'unfreeze' | 'operator_freeze' | 'operator_unfreeze' | 'reset_pin';

export type OrderMessage =
  {kind: 'submit'; order: Order; proof: Proof} | {kind: 'cancel' | 'lookUp'; order: Order};

/** One request to the server, or one command of the operator's. */
export type Message =
  | OrderMessage
  | {kind: 'decide'; order: Order; decision: Decision}
  | {kind: Safeguard; userId: string};

export function submit(order: Order, proof: Proof = 'signature'): OrderMessage {
  return {kind: 'submit', order, proof};
}

export function isOperators({action}: Order) {
  return action === 'reversal' || action === 'payout';
}

/** Whether the order's key can be looked up and cancelled. */
export function hasKey(order: Order) {
  return !isOperators(order) && order.action !== 'hosted_payment';
}

export function peopleIn(message: Message) {
  if (!('order' in message)) return [message.userId];
  const {userId, payeeId = userId} = message.order;
  return [userId, payeeId];
}

export function nameOf(message: Message) {
  return message.kind === 'submit' ? message.order.action : message.kind;
}

export function textOf(message: Message) {
  return `${nameOf(message)} ${'order' in message ? message.order.key : message.userId}`;
}
