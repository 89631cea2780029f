import {after, DAY, HOUR, MINUTE, SECOND} from '../../platform/clock';
import type {RequestRow} from './tables';

// Close together while someone is typing a PIN on her phone, then ever further apart.
const WAITS = [1, 2, 3, 5, 8, 13, 20, 30, 60, 120, 300, 900].map(seconds => seconds * SECOND);
const LONGEST_WAIT = 30 * MINUTE;
const WAIT_IN_REVIEW = 6 * HOUR;
const SECOND_LOOKS = [10 * MINUTE, DAY];
const GIVE_UP_AFTER = 7 * DAY;

export function stuckAt(request: Pick<RequestRow, 'createdAt'>): Date {
  return after(request.createdAt, DAY);
}

/** When to ask about a request that has no outcome yet. */
export function nextPollAt(request: Pick<RequestRow, 'createdAt' | 'polls'>, now: Date): Date {
  const deadline = stuckAt(request);
  if (now >= deadline) return after(now, WAIT_IN_REVIEW);
  const next = after(now, WAITS[request.polls - 1] ?? LONGEST_WAIT);
  return next < deadline ? next : deadline;
}

/** A provider can pay after it has reported failure and not tell us, so a failure is asked about again. */
export function secondLookAt(failedAt: Date, now: Date): Date | null {
  return SECOND_LOOKS.map(wait => after(failedAt, wait)).find(time => time > now) ?? null;
}

/** When to repeat a question about a finished request that the provider has not decided. */
export function retryLookAt(finishedAt: Date, now: Date): Date | null {
  return now < after(finishedAt, GIVE_UP_AFTER) ? after(now, HOUR) : null;
}
