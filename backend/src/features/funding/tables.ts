import type {Destination} from '@amps/core';
import type {Generated, JSONColumnType, Selectable} from 'kysely';
import type {ProviderRequest} from '../../connectors/mobile-money';

interface ProviderRequestsTable extends Omit<ProviderRequest, 'party' | 'callbackUrl'> {
  paymentId: string;
  provider: string;
  party: JSONColumnType<Destination>;
  callbackSecret: string;
  /** The outcome that we have acted on. `mismatched` has moved nothing and awaits the operator. */
  state: Generated<'open' | 'completed' | 'failed' | 'mismatched'>;
  handle: string | null;
  providerRef: string | null;
  /** What the provider says that it moved, if that is an amount in our currency. */
  reportedMinor: number | null;
  /** Counted before each send, so a crash can never hide one. */
  sends: Generated<number>;
  polls: Generated<number>;
  nextPollAt: Date | null;
  createdAt: Date;
  finishedAt: Date | null;
}
export type RequestRow = Selectable<ProviderRequestsTable>;

export type ReviewCause =
  'mismatch' | 'contradiction' | 'stuck' | 'resend_refused' | 'refund_failed';

declare module '../../platform/database/tables' {
  interface Tables {
    providerRequests: ProviderRequestsTable;
    providerReviews: {
      requestId: string;
      cause: ReviewCause;
      detail: string;
      openedAt: Date;
      closedAt: Date | null;
      resolution: string | null;
    };
    savedDestinations: {
      id: string;
      userId: string;
      line: string;
      destination: JSONColumnType<Destination>;
      usedAt: Date;
    };
  }
}
