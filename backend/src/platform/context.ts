import type {Logger} from 'pino';
import type {Background} from './background';
import type {Clock} from './clock';
import type {Config} from './config';
import type {Db, Tx} from './database';
import type {Sockets} from './sockets';

/** What every feature is given. */
export interface Context {
  config: Config;
  db: Db;
  clock: Clock;
  log: Logger;
  sockets: Sockets;
  background: Background;
  /** Runs each feature's `eraseAccount`. */
  eraseAccount(tx: Tx, userId: string): Promise<void>;
}

/** One value for each running server, made on first use: a queue, a cache, a connector. */
export function perContext<Value>(create: (ctx: Context) => Value): (ctx: Context) => Value {
  const values = new WeakMap<Context, Value>();
  return ctx => {
    if (!values.has(ctx)) values.set(ctx, create(ctx));
    return values.get(ctx) as Value;
  };
}
