import type {FastifyReply} from 'fastify';
import {hasZodFastifySchemaValidationErrors} from 'fastify-type-provider-zod';
import {SECOND} from '../clock';
import type {Context} from '../context';
import {invalidFields, toProblem, type Problem} from '../problem';

function problemOf(error: unknown): Problem {
  if (!hasZodFastifySchemaValidationErrors(error)) return toProblem(error);
  return invalidFields(
    error.validation.map(({instancePath, message = 'is invalid'}) => ({
      field: instancePath.slice(1).replaceAll('/', '.'),
      message,
    })),
  );
}

export function sendProblem(ctx: Context, reply: FastifyReply, error: unknown): FastifyReply {
  const problem = problemOf(error);
  const {code, status, facts} = problem;
  if (code === 'server_error')
    ctx.log.error({err: error, route: reply.request.routeOptions.url}, 'request failed');
  if (status === 429 || status === 503) {
    const wait = facts.retryAt ? Date.parse(facts.retryAt) - ctx.clock.now().getTime() : 0;
    reply.header('retry-after', Math.max(1, Math.ceil(wait / SECOND)));
  }
  return reply
    .status(status)
    .removeHeader('content-disposition')
    .type('application/problem+json')
    .send(JSON.stringify(problem.toDocument()));
}
