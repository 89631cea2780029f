import type {ProblemDocument} from '@amps/core';
import type {ZodType} from 'zod';

/** One sort of write that can wait for a connection. Its payload must be plain JSON. */
export interface OutboxKind<Payload> {
  name: string;
  schema: ZodType<Payload>;
  /** Frees what the payload holds, such as a photo, once its item has left the outbox. */
  release?(payload: Payload): Promise<void> | void;
}

/** Sends one item, or throws. It may run twice for one item, so it must be idempotent. */
export type OutboxSender<Payload> = (
  payload: Payload,
  steps: {
    /** Saves progress, such as a finished upload, so that a retry starts from there. */
    checkpoint(payload: Payload): Promise<void>;
  },
) => Promise<void>;

export interface OutboxItem<Payload> {
  id: string;
  /** Items of one lane are sent in order. Lanes do not wait for each other. */
  lane: string;
  payload: Payload;
  createdAt: string;
  /** `failed` ran out of retries; `refused` was turned down. Both wait for the user. */
  state: 'pending' | 'failed' | 'refused';
  problem: ProblemDocument | null;
}
