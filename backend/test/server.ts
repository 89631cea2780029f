import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Socket} from 'socket.io-client';
import {createApp, features, type App} from '../src/app';
import {auditLedger} from '../src/ledger';
import type {Engine} from '../src/platform/database/engine';
import {openPgliteInMemory} from '../src/platform/database/pglite';
import {runOperatorCommand, type CommandInput} from '../src/platform/operator';
import {Client, signUp, type SignUpOptions} from './client';
import {TestClock} from './clock';
import {credit} from './credit';
import {emptyPgliteImage} from './pglite-image';
import {createPostgresDatabase, onPostgres} from './postgres';

export interface TestServerOptions {
  env?: Record<string, string>;
  sandbox?: boolean;
}

/** The real server on a free port, with a clock that stands still and no ticker. */
export class TestServer {
  readonly clock = new TestClock();
  readonly sockets = new Set<Socket>();
  readonly dataDir = mkdtempSync(join(tmpdir(), 'amps-test-'));
  readonly anonymous = new Client(this);
  url = '';
  app!: App;
  postgres?: Awaited<ReturnType<typeof createPostgresDatabase>>;
  memory?: Engine;

  constructor(private readonly options: TestServerOptions = {}) {}

  get ctx() {
    return this.app.ctx;
  }

  async start() {
    if (onPostgres) this.postgres ??= await createPostgresDatabase();
    else this.memory ??= await openPgliteInMemory(await emptyPgliteImage());
    this.app = await createApp({
      sandbox: this.options.sandbox ?? true,
      dataDir: this.dataDir,
      env: {DATABASE_URL: this.postgres?.url, AMPS_DATABASE_POOL: '8', ...this.options.env},
      clock: this.clock,
      engine: this.memory && {...this.memory, close: async () => undefined},
      manual: true,
    });
    this.url = await this.app.listen(0, '127.0.0.1');
    return this;
  }

  /** A new process on the same data, as far as the server can tell. The port changes. */
  async restart() {
    await this.app.close();
    await this.start();
  }

  async close() {
    for (const socket of this.sockets) socket.close();
    await this.app?.close();
    await this.memory?.close();
    await this.postgres?.drop();
    rmSync(this.dataDir, {recursive: true, force: true});
  }

  /** Moves the clock, delivers the provider's callbacks, and finishes all work that is due. */
  async tick(milliseconds = 0) {
    const {background} = this.ctx;
    await background.idle();
    this.clock.advance(milliseconds);
    await this.app.sandbox?.provider?.step();
    background.wakeAll();
    await background.idle();
  }

  async signUp({balance, ...options}: SignUpOptions & {balance?: number} = {}) {
    const user = await signUp(this, options);
    if (balance) await credit(this.ctx, user.id, balance, user.profile.defaultCurrency);
    return user;
  }

  operate(name: string, args: string[] = [], options: CommandInput['options'] = {}) {
    const command = features
      .flatMap(({commands = []}) => commands)
      .find(({usage}) => usage.split(' ')[0] === name);
    return runOperatorCommand(this.ctx, command!, {args, options, reason: 'A test'});
  }

  async ledgerFaults() {
    return (await auditLedger(this.ctx.db)).faults;
  }
}
