import type {PaymentAction, TransactionStatus} from '@amps/core';
import type {Generated} from 'kysely';

export type AccountKind = 'available' | 'held' | 'clearing' | 'suspense' | 'losses';

/** What a user asked for under one idempotency key, once it was accepted. */
export interface Payment {
  id: string;
  /** Whose key it is. */
  userId: string;
  idempotencyKey: string;
  action: PaymentAction;
  target: string;
  amountMinor: number;
  currency: string;
  status: TransactionStatus;
  /** Null for a party outside Amps. A payment is in the history of the users named here. */
  senderId: string | null;
  recipientId: string | null;
  senderName: string;
  recipientName: string;
  senderSearch: string;
  recipientSearch: string;
  note: string | null;
  reference: string;
  receiptSecret: string;
  relatedId: string | null;
  providerRef: string | null;
  failureReason: string | null;
  lastStep: number;
  createdAt: Date;
}

/** A key that will never move money. A cancelled key has no terms. */
export interface ClosedKey
  extends
    Pick<Payment, 'id' | 'userId' | 'idempotencyKey' | 'createdAt'>,
    Partial<Pick<Payment, 'action' | 'target' | 'amountMinor' | 'currency'>> {
  status: 'refused';
  /** The problem's code and facts, as JSON. */
  refusal: string;
}

export type KeyRecord = Payment | ClosedKey;

export interface Entry {
  accountId: number;
  position: number;
  paymentId: string;
  step: number;
  amountMinor: number;
  balanceAfterMinor: number;
}

declare module '../platform/database/tables' {
  interface Tables {
    accounts: {
      id: Generated<number>;
      name: string;
      kind: AccountKind;
      userId: string | null;
      currency: string;
      balanceMinor: Generated<number>;
      entryCount: Generated<number>;
    };
    /** Closed keys are in this table too. They have no sender, recipient or reference. */
    payments: Payment;
    entries: Entry & {createdAt: Date};
    paymentFollowUps: {paymentId: string};
  }
}
