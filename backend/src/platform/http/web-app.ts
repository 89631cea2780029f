import fastifyStatic from '@fastify/static';
import {existsSync} from 'node:fs';
import type {Api} from './api';

const POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "connect-src 'self' data: blob:",
  "font-src 'self' data:",
  "frame-src 'self' blob:",
  "frame-ancestors 'none'",
  "base-uri 'none'",
].join('; ');

/** Serves the app's browser build, if it has been built. */
export async function serveWebApp(api: Api, folder: string): Promise<void> {
  if (!existsSync(folder)) return;
  await api.register(async scope => {
    scope.addHook('onRoute', route => {
      route.config = {...route.config, access: 'public'};
      route.schema = {hide: true};
    });
    scope.addHook('onRequest', async (request, reply) => {
      const named = request.url.startsWith('/app/assets/');
      reply.header('cache-control', named ? 'public, max-age=31536000, immutable' : 'no-cache');
      reply.header('content-security-policy', POLICY);
    });
    await scope.register(fastifyStatic, {
      root: folder,
      prefix: '/app',
      redirect: true,
      preCompressed: true,
      cacheControl: false,
    });
    scope.get('/', (_request, reply) => reply.redirect('/app/'));
  });
}
