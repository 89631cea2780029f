import {InvalidArgumentError, type Command} from 'commander';
import {once} from 'node:events';
import {SECOND} from '../platform/clock';
import {StartError} from '../platform/settings';
import {usingApp, withCommonFlags, type CommonFlags} from './open';

const SHUTDOWN_GRACE = 25 * SECOND;

function readPort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65535) throw new InvalidArgumentError('Use 0 to 65535.');
  return Number(text);
}

export function addServe(program: Command, webDir: string): void {
  withCommonFlags(program.command('serve'))
    .summary('Serve the API and the app')
    .option('--port <number>', 'the port to listen on; 0 picks a free one', readPort, 4000)
    .option('--host <address>', 'the address to listen on', '127.0.0.1')
    .action((flags: CommonFlags & {port: number; host: string}) =>
      usingApp(flags, async app => {
        const stopAsked = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
        await app.listen(flags.port, flags.host).catch((error: Error) => {
          throw new StartError(`Cannot listen: ${error.message}. Choose another --port or --host.`);
        });
        console.log(`Amps is at ${app.ctx.config.publicUrl}/app/`);
        if (flags.sandbox) console.log('This is the sandbox: the money is play money and the code is 000000.');
        await stopAsked;
        // Requests in flight finish, but a client that never does must not hold the exit.
        setTimeout(() => app.api.server.closeAllConnections(), SHUTDOWN_GRACE).unref();
      }, {webDir}),
    );
}
