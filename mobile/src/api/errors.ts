import {problemSchema, type ProblemCode, type ProblemDocument} from '@amps/core';
import {z} from 'zod';

// A newer server may send a code that this build has never heard of. It is still a refusal.
const replySchema = problemSchema.extend({code: z.string()});

export class ApiError extends Error {
  override readonly name = 'ApiError';
  /**
   * `refused`: our server said no to this request. `unknown`: it may or may not have acted, as after
   * a timeout, a 5xx or an answer from something in between, such as a captive portal.
   */
  readonly outcome: 'refused' | 'unknown';
  readonly status: number | undefined;
  readonly problem: ProblemDocument | undefined;
  readonly code: ProblemCode | undefined;

  constructor(status?: number, body?: unknown) {
    const problem = replySchema.safeParse(body).data as ProblemDocument | undefined;
    super(problem?.code ?? (status ? `HTTP ${status}` : 'No reply'));
    this.outcome = problem && status && status >= 400 && status < 500 ? 'refused' : 'unknown';
    this.status = status;
    this.problem = problem;
    this.code = problem?.code;
  }
}

export function isRefusal(
  error: unknown,
): error is ApiError & {outcome: 'refused'; problem: ProblemDocument; code: ProblemCode} {
  return error instanceof ApiError && error.outcome === 'refused';
}

export function isProblem<Code extends ProblemCode>(
  error: unknown,
  ...codes: Code[]
): error is ApiError & {problem: ProblemDocument; code: Code} {
  return error instanceof ApiError && codes.some(code => code === error.code);
}
