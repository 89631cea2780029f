import type {AccountHolder, Destination, FundingFailure, RailLimits} from '@amps/core';

/** One instruction to a provider. It is saved before it is sent, and a resend is identical. */
export interface ProviderRequest {
  /** Our UUID for it, by which the provider recognises a repeat. */
  id: string;
  kind: 'collection' | 'payout' | 'refund';
  amountMinor: number;
  currency: string;
  /** Who pays a collection, or receives a payout or refund. */
  party: Destination;
  /** The reference on the user's receipt. */
  reference: string;
  callbackUrl: string;
  /** The provider's reference of the collection to give back. A refund without one is paid out. */
  refundOf: string | null;
}

/** An amount as the provider reports it. `amountMinor` is null if it is no whole minor unit. */
export interface ReportedAmount {
  amountMinor: number | null;
  currency: string;
}

export type Outcome =
  /** `handle` is whatever the adapter needs to ask again. It is stored and passed to `check`. */
  | {state: 'pending'; handle: string | null}
  | ({state: 'completed'; providerRef: string} & ReportedAmount)
  /** `atTheDoor`: this attempt made no transaction, which says nothing about an earlier one. */
  | {state: 'failed'; reason: FundingFailure; providerRef: string | null; atTheDoor: boolean}
  /** A timeout, a 5xx or a reply that we cannot read. The money may or may not have moved. */
  | {state: 'unknown'; detail: string};

/** `unseen`: the provider has no record yet. That allows a resend, and never a refund. */
export type CheckOutcome = Outcome | {state: 'unseen'};

/** A completed movement on our account at the provider. */
export interface StatementEntry extends ReportedAmount {
  providerRef: string;
  direction: 'in' | 'out';
  description: string;
  at: Date | null;
}

/** One currency at one provider. Only `statement` may reject. */
export interface MobileMoneyProvider {
  /** Names the clearing account in the ledger, so it must never change. */
  readonly name: string;
  readonly limits: RailLimits;
  /** Whether the provider is sure to carry out a repeated request only once. */
  readonly resendIsSafe: boolean;
  /** The longest that one `send` or `check` can take. */
  readonly timeoutMs: number;
  send(request: ProviderRequest): Promise<Outcome>;
  check(request: ProviderRequest, handle: string | null): Promise<CheckOutcome>;
  holderOf(account: Destination): Promise<AccountHolder>;
  statement(from: Date, to: Date): AsyncIterable<StatementEntry>;
}

/** The provider of each currency that has one. */
export type MobileMoney = ReadonlyMap<string, MobileMoneyProvider>;
