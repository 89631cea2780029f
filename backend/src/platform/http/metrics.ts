import {once} from 'node:events';
import {createServer} from 'node:http';
import {collectDefaultMetrics, Gauge, Histogram, Registry} from 'prom-client';
import type {Context} from '../context';
import type {Api} from './api';

/** Prometheus metrics, on a port of their own so that the public one never shows them. */
export function measureRoutes(api: Api, ctx: Context, port: number): void {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({register: registry});
  const durations = new Histogram({
    name: 'amps_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  new Gauge({
    name: 'amps_sockets',
    help: 'Open sockets',
    registers,
    collect() {
      this.set(ctx.sockets.io.engine.clientsCount);
    },
  });
  api.addHook('onResponse', async ({method, routeOptions}, reply) => {
    const labels = {method, route: routeOptions.url ?? 'unknown', status: reply.statusCode};
    durations.observe(labels, reply.elapsedTime / 1000);
  });

  const server = createServer((_request, response) => {
    response.setHeader('content-type', registry.contentType);
    void registry.metrics().then(text => response.end(text));
  });
  api.addHook('onListen', async () => {
    await once(server.listen(port, ctx.config.metricsHost), 'listening');
  });
  api.addHook('onClose', async () => void server.close().closeAllConnections());
}
