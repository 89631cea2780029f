import {SANDBOX_CODE} from '@amps/core';
import {InvalidArgumentError, type Command} from 'commander';
import {once} from 'node:events';
import type {App} from '../app';
import {SECOND} from '../platform/clock';
import {StartError} from '../platform/settings';
import {usingApp, withCommonFlags, type CommonFlags} from './open';

const SHUTDOWN_GRACE = 25 * SECOND;

interface ServeFlags extends CommonFlags {
  port: number;
  host: string;
  demo?: boolean;
}

function readPort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65535)
    throw new InvalidArgumentError('Use 0 to 65535.');
  return Number(text);
}

async function serve(app: App, {port, host, demo}: ServeFlags): Promise<void> {
  const stopAsked = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const address = await app.listen(port, host).catch((error: Error) => {
    throw new StartError(`Cannot listen: ${error.message}. Choose another --port or --host.`);
  });

  // Scripts wait for the first line, so nothing is printed before the samples are in.
  const lines = [`Amps is at ${app.ctx.config.publicUrl}/app/`];
  if (app.sandbox)
    lines.push(`This is the sandbox: the money is play money and the code is ${SANDBOX_CODE}.`);
  if (demo) {
    const {addSamples, SAMPLE_SIGN_IN} = await import('../sandbox/demo');
    await addSamples(app.ctx, address);
    lines.push(
      `To see the samples, sign in as ${SAMPLE_SIGN_IN.phone}. The PIN is ${SAMPLE_SIGN_IN.pin}.`,
    );
  }
  if (app.sandbox?.provider) {
    lines.push(
      `Only for a second sandbox process: AMPS_SANDBOX_PROVIDER_URL=${app.sandbox.provider.url}`,
    );
  }
  console.log(lines.join('\n'));

  await stopAsked;
  // Requests in flight finish, but a client that never does must not hold the exit.
  setTimeout(() => app.api.server.closeAllConnections(), SHUTDOWN_GRACE).unref();
}

export function addServe(program: Command, webDir: string): void {
  withCommonFlags(program.command('serve'))
    .summary('Serve the API and the app')
    .option('--port <number>', 'the port to listen on; 0 picks a free one', readPort, 4000)
    .option('--host <address>', 'the address to listen on', '127.0.0.1')
    .option('--demo', 'add sample users, chats, payments and a business to the sandbox')
    .action((flags: ServeFlags) => {
      if (flags.demo && !flags.sandbox) {
        throw new StartError('--demo needs --sandbox: samples never go into a live database.');
      }
      return usingApp(flags, app => serve(app, flags), {webDir});
    });
}
