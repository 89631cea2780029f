import type {Api} from './api';

const SWEEP_MS = 100;

/** A connection that is busy when the server closes would otherwise stay open for its next request. */
export function drainOnClose(api: Api): void {
  let sweeper: NodeJS.Timeout | undefined;
  api.addHook('preClose', async () => {
    // For replies whose headers have already gone out.
    sweeper = setInterval(() => api.server.closeIdleConnections(), SWEEP_MS);
  });
  api.addHook('onSend', (_request, reply, _payload, done) => {
    if (sweeper) reply.header('connection', 'close');
    done();
  });
  api.addHook('onClose', async () => clearInterval(sweeper));
}
