import pLimit, {type LimitFunction} from 'p-limit';
import {Problem} from '../../platform/problem';

const MAX_WAITING = 256;

const lines = new Map<string, {run: LimitFunction; length: number}>();

/**
 * One account's PIN work waits for its own earlier work, so no account can fill the hashing queue
 * that all share. This is for fairness alone: the row lock keeps the count right across processes.
 */
export async function inSingleFile<Result>(
  userId: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const line = lines.get(userId) ?? {run: pLimit(1), length: 0};
  if (line.length >= MAX_WAITING) throw new Problem('rate_limited');
  lines.set(userId, line);
  line.length += 1;
  try {
    return await line.run(work);
  } finally {
    line.length -= 1;
    if (line.length === 0) lines.delete(userId);
  }
}
