import {z} from 'zod';
import {approvalProblems} from './approval';
import {assistantProblems} from './assistant';
import {authProblems} from './auth';
import {businessProblems} from './business';
import {callsProblems} from './calls';
import {chatProblems} from './chat';
import {feedProblems} from './feed';
import {fundingProblems} from './funding';
import {invoicesProblems} from './invoices';
import {mediaProblems} from './media';
import {peopleProblems} from './people';
import {walletProblems} from './wallet';

export const commonProblems = {
  invalid_request: 400,
  unauthorized: 401,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  server_error: 500,
  busy: 503,
} as const;

/** Every error code, with its HTTP status. */
export const PROBLEM_STATUS = {
  ...commonProblems,
  ...approvalProblems,
  ...assistantProblems,
  ...authProblems,
  ...businessProblems,
  ...callsProblems,
  ...chatProblems,
  ...feedProblems,
  ...fundingProblems,
  ...invoicesProblems,
  ...mediaProblems,
  ...peopleProblems,
  ...walletProblems,
} as const;
export type ProblemCode = keyof typeof PROBLEM_STATUS;

const problemFactsSchema = z.looseObject({
  detail: z.string().optional(),
  final: z
    .boolean()
    .optional()
    .describe('The refusal is stored for its idempotency key: that key will never move money'),
  accountDeleted: z.boolean().optional(),
  triesLeft: z.int().optional(),
  lockedUntil: z.string().optional(),
  retryAt: z.string().optional(),
  currency: z.string().optional(),
  limitMinor: z.int().optional(),
  availableMinor: z.int().optional(),
  errors: z.array(z.object({field: z.string(), message: z.string()})).optional(),
});
export type ProblemFacts = z.infer<typeof problemFactsSchema>;

/** An RFC 9457 problem document. */
export const problemSchema = problemFactsSchema.extend({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  code: z.enum(Object.keys(PROBLEM_STATUS) as ProblemCode[]),
});
export type ProblemDocument = z.infer<typeof problemSchema>;
