import type {FastifyReply} from 'fastify';
import {hasZodFastifySchemaValidationErrors} from 'fastify-type-provider-zod';
import {randomInt} from 'node:crypto';
import {SECOND} from '../clock';
import type {Context} from '../context';
import {invalidFields, toProblem, type Problem} from '../problem';

const MAX_BUSY_SECONDS = 5;

function problemOf(error: unknown): Problem {
  if (!hasZodFastifySchemaValidationErrors(error)) return toProblem(error);
  return invalidFields(
    error.validation.map(({instancePath, message = 'is invalid'}) => ({
      field: instancePath.slice(1).replaceAll('/', '.'),
      message,
    })),
  );
}

function secondsToWait(ctx: Context, {facts}: Problem): number {
  // Spread out, so that those who were refused together do not come back together.
  if (!facts.retryAt) return randomInt(1, MAX_BUSY_SECONDS + 1);
  return Math.max(1, Math.ceil((Date.parse(facts.retryAt) - ctx.clock.now().getTime()) / SECOND));
}

export function sendProblem(ctx: Context, reply: FastifyReply, error: unknown): FastifyReply {
  const problem = problemOf(error);
  const {code, status} = problem;
  if (code === 'server_error')
    ctx.log.error({err: error, route: reply.request.routeOptions.url}, 'request failed');
  if (status === 429 || status === 503) reply.header('retry-after', secondsToWait(ctx, problem));
  return reply
    .status(status)
    .removeHeader('content-disposition')
    .type('application/problem+json')
    .send(JSON.stringify(problem.toDocument()));
}
