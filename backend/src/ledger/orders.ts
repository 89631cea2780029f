import type {PaymentAction, PaymentTerms} from '@amps/core';
import type {Problem} from '../platform/problem';
import {account} from './accounts';
import type {Movement} from './books';

/** `senderId` is the user who asks, and whose key it is, even if the money comes to her. */
export type Terms = PaymentTerms<PaymentAction>;

export interface PaymentOrder extends Terms {
  /** The sign-in that approved it. The operator's orders and an outsider's have none. */
  sessionId?: string;
  /** For the actions that pay another user. */
  recipientId?: string;
  /** How receipts name a party that is outside Amps. */
  outsideName?: string;
  /** Replaces the recipient's own name on receipts, as a business's name does. */
  recipientName?: string;
  note?: string | null;
  relatedId?: string;
  coverShortfall?: boolean;
}

export type LedgerRequest =
  | {kind: 'pay'; key: PaymentOrder}
  | {kind: 'refuse'; key: Terms; problem: Problem}
  | {kind: 'cancel'; key: Pick<Terms, 'senderId' | 'idempotencyKey'>};

export type Counter = 'transfers' | 'withdrawals';

interface ActionRules {
  /** `across` completes at once. `out` holds the money and `in` awaits it, both pending. */
  flow: 'across' | 'out' | 'in';
  /** The operator's actions go through a freeze, a hold and a closed account. */
  byOperator?: true;
  /** Which hourly count it uses. Counted actions keep to the amount limit too. */
  counter?: Counter;
}

export const ACTIONS: Record<PaymentAction, ActionRules> = {
  transfer: {flow: 'across', counter: 'transfers'},
  invoice_payment: {flow: 'across', counter: 'transfers'},
  return: {flow: 'across'},
  reversal: {flow: 'across', byOperator: true},
  withdrawal: {flow: 'out', counter: 'withdrawals'},
  payout: {flow: 'out', byOperator: true},
  topup: {flow: 'in'},
  hosted_payment: {flow: 'in'},
};

export function movementOf(order: PaymentOrder): Movement | undefined {
  const {senderId, recipientId, currency, amountMinor, coverShortfall} = order;
  const {flow} = ACTIONS[order.action];
  if (flow === 'in') return undefined;
  const from = account.available(senderId, currency);
  if (flow === 'out') return {from, to: account.held(senderId, currency), amountMinor};
  if (!recipientId) throw new Error(`A ${order.action} needs a recipient`);
  return {from, to: account.available(recipientId, currency), amountMinor, coverShortfall};
}
