import type {Message, Page, TransactionStatus} from '@amps/core';

/** The phone's copy of the latest part of a conversation. */
export interface Thread {
  /** Oldest first. */
  messages: Message[];
  /** Nothing is missing from the first message here up to this number. */
  syncedSeq: number;
  hasOlder: boolean;
  /** The conversation's `deletedCount` that this copy reflects. */
  deletedCount: number;
}

export const EMPTY_THREAD: Thread = {messages: [], syncedSeq: 0, hasOlder: false, deletedCount: 0};

/** Adds messages, which may come twice or out of order. */
export function withMessages(thread: Thread, added: Message[]): Thread {
  const bySeq = new Map([...added, ...thread.messages].map(message => [message.seq, message]));
  let {syncedSeq} = thread;
  while (bySeq.has(syncedSeq + 1)) syncedSeq += 1;
  const messages = [...bySeq.values()].sort((a, b) => a.seq - b.seq);
  // A return or a reversal has a card of its own, which tells a phone that was offline at the time.
  return added.reduce(
    (merged, {kind, payment}) =>
      kind === 'payment' && payment?.relatedId && ['return', 'reversal'].includes(payment.action)
        ? withPaymentStatus(merged, payment.relatedId, 'reversed')
        : merged,
    {...thread, messages, syncedSeq},
  );
}

/** Adds what the server holds up to `seq`. Numbers that it left out were deleted, not missed. */
export function caughtUpTo(thread: Thread, added: Message[], seq: number): Thread {
  return withMessages({...thread, syncedSeq: Math.max(thread.syncedSeq, seq)}, added);
}

export function withOlderPage(thread: Thread, page: Page<Message>): Thread {
  return {...withMessages(thread, page.items), hasOlder: page.nextCursor !== null};
}

export function withoutMessage(thread: Thread, seq: number, deletedCount: number): Thread {
  // A larger step means that another device has deleted something too, which a fetch must find.
  const upToDate = deletedCount === thread.deletedCount + 1;
  return {
    ...thread,
    messages: thread.messages.filter(message => message.seq !== seq),
    deletedCount: upToDate ? deletedCount : thread.deletedCount,
  };
}

export function withPaymentStatus(thread: Thread, id: string, status: TransactionStatus): Thread {
  const messages = thread.messages.map(message => {
    const {payment} = message;
    // Events can arrive out of order, and nothing follows a reversal.
    if (!payment || message.refId !== id || payment.status === 'reversed') return message;
    return {...message, payment: {...payment, status}};
  });
  return {...thread, messages};
}

/** Keeps only the last messages, so that the saved copy stays small. */
export function trimmed(thread: Thread, count: number): Thread {
  const kept = thread.messages.slice(-count);
  const first = kept[0];
  // Cutting beyond a gap would leave the gap unnoticed.
  if (!first || kept.length === thread.messages.length || first.seq > thread.syncedSeq)
    return thread;
  return {...thread, messages: kept, hasOlder: true};
}
