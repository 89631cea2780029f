import type {ProblemDocument} from '@amps/core';
import type {Row} from './rows';

const RETRY_DELAYS_MS = [1000, 3000, 9000];
const OUTAGE_DELAY_MS = 3000;
const RATE_LIMIT_DELAY_MS = 15_000;

interface Setback {
  change: Partial<Row>;
  waitMs: number;
}

/** Decides what a failed attempt does to its item. `problem` is null if no answer came. */
export function setbackOf(row: Row, problem: ProblemDocument | null, wasOnline: boolean): Setback {
  if (problem?.status === 429) return {change: {}, waitMs: RATE_LIMIT_DELAY_MS};
  if (problem && problem.status < 500 && problem.status !== 401) {
    return {change: {state: 'refused', problem}, waitMs: 0};
  }
  if (!wasOnline) return {change: {}, waitMs: OUTAGE_DELAY_MS};

  const waitMs = RETRY_DELAYS_MS[row.failures];
  if (waitMs === undefined) return {change: {state: 'failed', problem}, waitMs: 0};
  return {change: {failures: row.failures + 1}, waitMs};
}
