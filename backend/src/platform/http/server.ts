import {healthSchema} from '@amps/core';
import Fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import {sql} from 'kysely';
import type {Authenticate} from '../caller';
import {MINUTE} from '../clock';
import type {Context} from '../context';
import {notFound} from '../problem';
import type {Api} from './api';
import {compressReplies} from './compression';
import {drainOnClose} from './drain';
import {sendProblem} from './errors';
import {guardRoutes} from './guard';
import {measureRoutes} from './metrics';
import {describeRoutes} from './openapi';
import {setSecurityHeaders} from './security-headers';

const MAX_BODY_BYTES = 128 * 1024;

function readJsonBodies(api: Api): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  // Many clients name JSON as the type even when they send no body.
  api.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) => {
      if (body === '') done(null, undefined);
      else void parse(request, body, done);
    },
  );
}

function logRequests(api: Api, ctx: Context): void {
  // Only the route's pattern: addresses hold phone numbers and secret links.
  api.addHook('onResponse', (request, reply, done) => {
    const {method, routeOptions, ip, caller} = request;
    const ms = Math.round(reply.elapsedTime);
    ctx.log.info(
      {method, route: routeOptions.url, status: reply.statusCode, ms, ip, userId: caller?.userId},
      'request',
    );
    done();
  });
}

export async function createApi(ctx: Context, authenticate: Authenticate): Promise<Api> {
  const {sandbox, trustedProxies, metricsPort, maxSockets, maxRequestsInFlight} = ctx.config;
  const api = Fastify({
    // Fastify's own lines quote the address.
    loggerInstance: ctx.log.child({}, {level: 'error'}),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    // Long enough for a photo on 3G.
    requestTimeout: 5 * MINUTE,
    // A client that has stopped reading or writing gives up its place.
    connectionTimeout: 2 * MINUTE,
    // Fastify's own refusal is no problem document, so a request that slips in is served.
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply) => void sendProblem(ctx, reply, error),
  }).withTypeProvider<ZodTypeProvider>();

  // Leaves room for idle connections, and for those that are being refused.
  api.server.maxConnections = maxSockets + Math.max(10_000, 5 * maxRequestsInFlight);
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler((error, _request, reply) => sendProblem(ctx, reply, error));
  api.setNotFoundHandler((_request, reply) => sendProblem(ctx, reply, notFound()));
  readJsonBodies(api);
  drainOnClose(api);

  setSecurityHeaders(api, sandbox);
  guardRoutes(api, ctx, authenticate);
  if (ctx.log.isLevelEnabled('info')) logRequests(api, ctx);
  if (metricsPort) measureRoutes(api, ctx, metricsPort);
  await compressReplies(api);
  await describeRoutes(api);

  api.get(
    '/health',
    {
      config: {access: 'public'},
      schema: {summary: 'Ready to serve', response: {200: healthSchema}},
    },
    async () => {
      await sql`select`.execute(ctx.db);
      return {status: 'ready' as const, sandbox};
    },
  );
  return api;
}
