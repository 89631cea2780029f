import type {
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import type {Logger} from 'pino';
import type {Caller} from '../caller';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** By default a route needs a token and a finished profile. */
    access?: 'public' | 'before-profile';
  }
  interface FastifyRequest {
    /** Absent on public routes. */
    caller: Caller;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  Logger,
  ZodTypeProvider
>;
