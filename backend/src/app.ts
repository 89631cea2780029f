import {join} from 'node:path';
import {account} from './features/account';
import {approval} from './features/approval';
import {assistant} from './features/assistant';
import {auth, authenticate} from './features/auth';
import {business} from './features/business';
import {calls} from './features/calls';
import {chat} from './features/chat';
import {feed} from './features/feed';
import {funding} from './features/funding';
import {invoices} from './features/invoices';
import {media} from './features/media';
import {people} from './features/people';
import {records} from './features/records';
import {support} from './features/support';
import {wallet} from './features/wallet';
import {Background} from './platform/background';
import type {Authenticate} from './platform/caller';
import {SECOND, systemClock, type Clock} from './platform/clock';
import {loadConfig, platformSettings} from './platform/config';
import type {Context} from './platform/context';
import type {Engine} from './platform/database/engine';
import {openDatabase} from './platform/database/open';
import type {Feature} from './platform/feature';
import type {Api} from './platform/http';
import {createApi} from './platform/http/server';
import {serveWebApp} from './platform/http/web-app';
import {createLog} from './platform/log';
import {checkSettings, type Environment} from './platform/settings';
import {Sockets} from './platform/sockets';
import {Peers} from './platform/sockets/peers';
import {createUpkeep} from './platform/upkeep';
import type {Sandbox} from './sandbox';

/** Each builds on those before it. An account is erased in the opposite order. */
export const features: Feature[] = [
  people,
  auth,
  approval,
  account,
  support,
  wallet,
  funding,
  media,
  chat,
  calls,
  business,
  records,
  invoices,
  feed,
  assistant,
];

// A connection that finds the system's queue full waits a second or more to be refused.
const BACKLOG = 4096;

export interface AppOptions {
  sandbox: boolean;
  dataDir: string;
  env: Environment;
  /** The app's browser build. */
  webDir?: string;
  clock?: Clock;
  /** Replaces the database that the settings name. */
  engine?: Engine;
  /** Refuses a database that has never been served. */
  mustExist?: boolean;
  /** Nothing runs by itself: the caller wakes the jobs and steps the sandbox. */
  manual?: boolean;
  /** A short command, which may run while a server uses the same data. */
  besideServer?: boolean;
}

export interface App {
  ctx: Context;
  api: Api;
  sandbox: Sandbox | undefined;
  /** Starts serving and doing due work. Returns the address. */
  listen(port: number, host: string): Promise<string>;
  close(): Promise<void>;
}

export async function createApp(options: AppOptions): Promise<App> {
  const {clock = systemClock, manual = false, besideServer = false} = options;
  const env = Object.fromEntries(Object.entries(options.env).filter(([, value]) => value));
  checkSettings(
    [platformSettings, ...features.flatMap(({settings}) => settings ?? [])],
    options.sandbox,
    env,
  );
  const config = loadConfig(options.sandbox, options.dataDir, env);
  const log = createLog(config.logLevel);
  const {db, pool} = await openDatabase(config, log, options);

  let sandbox: Sandbox | undefined;
  if (config.sandbox) {
    const {startSandbox} = await import('./sandbox');
    const dataDir = join(config.dataDir, 'sandbox');
    sandbox = await startSandbox({clock, manual, besideServer, env, dataDir}).catch(
      async (error: unknown) => {
        await db.destroy();
        throw error;
      },
    );
  }
  config.env = {...env, ...sandbox?.settings};

  const background = new Background(log);
  const peers = pool && new Peers(pool, log, config.databaseTimeoutMs / 2);
  const sockets = new Sockets(clock, config.maxSockets, peers);
  const ctx: Context = {
    config,
    db,
    clock,
    log,
    sockets,
    background,
    async eraseAccount(tx, userId) {
      for (const feature of features.toReversed()) await feature.eraseAccount?.(ctx, tx, userId);
    },
  };

  const identify: Authenticate = token => authenticate(ctx, token);
  const api = await createApi(ctx, identify);
  for (const feature of features)
    await api.register(async scope => feature.routes?.(scope as unknown as Api, ctx));
  if (options.webDir) await serveWebApp(api, options.webDir);
  sockets.attach(api.server, identify, socket =>
    features.forEach(feature => feature.onSocket?.(socket, ctx)),
  );
  api.addHook('preClose', async () => sockets.dropAll());
  await api.ready();

  return {
    ctx,
    api,
    sandbox,
    async listen(port, host) {
      const address = await api.listen({port, host, backlog: BACKLOG});
      config.publicUrl ||= address;
      for (const {name, runDue} of features)
        if (runDue) background.addJob(name, () => runDue(ctx, clock.now()));
      background.addJob('upkeep', createUpkeep(ctx, !pool));
      if (!manual) background.startTicker(SECOND / 2);
      return address;
    },
    async close() {
      await api.close();
      await background.stop();
      for (const feature of features) await feature.close?.(ctx);
      await sandbox?.close();
      await sockets.close();
      await db.destroy();
    },
  };
}
