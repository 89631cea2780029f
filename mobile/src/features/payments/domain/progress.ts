import type {ProblemDocument, Transaction} from '@amps/core';

/** What the server has stored for a key. It never changes into another kind. */
export type Outcome =
  | {state: 'paid'; transaction: Transaction}
  | {state: 'refused'; problem: ProblemDocument}
  | {state: 'cancelled'};

export type Progress =
  | Outcome
  /** The first request is on its way. */
  | {state: 'sending'}
  /** No answer came. The money may or may not have moved. */
  | {state: 'unknown'}
  /** The server has not seen the key, but a slow request could still bring it. */
  | {state: 'unseen'};

export function isOutcome(progress: Progress): progress is Outcome {
  return ['paid', 'refused', 'cancelled'].includes(progress.state);
}

/** Only a refusal that the server stored for the key proves that the key will never move money. */
export function outcomeOfProblem(problem: ProblemDocument | null): Outcome | null {
  if (!problem?.final) return null;
  return problem.code === 'key_cancelled' ? {state: 'cancelled'} : {state: 'refused', problem};
}

/** Replies can cross: a late "not seen" says nothing of a request sent since, or of an outcome. */
export function advance(current: Progress, next: Progress): Progress {
  if (isOutcome(current)) return current;
  return next.state === 'unseen' && current.state !== 'unknown' ? current : next;
}

const STATUS_RANK = {pending: 0, completed: 1, failed: 1, reversed: 2} as const;

/** A reply can arrive after the event that overtook it, and a status never goes back. */
export function newerOf(known: Transaction | undefined, arrived: Transaction): Transaction {
  return known && STATUS_RANK[known.status] > STATUS_RANK[arrived.status] ? known : arrived;
}
