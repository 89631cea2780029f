import {randomUUID} from 'node:crypto';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Socket} from 'socket.io-client';
import {expect, vi} from 'vitest';
import {signUp, TestUser} from '../client';
import {runAmps, serveAmps} from '../process';

export const OPENING_BALANCE = 400_000;

type Server = Awaited<ReturnType<typeof serveAmps>> & {sockets: Set<Socket>};

/** Two processes with one database, one data folder, and the first one's provider. */
export class ServerPair {
  first!: Server;
  second!: Server;
  dataDir = '';
  private settings: Record<string, string> = {};
  private readonly started: Server[] = [];
  private readonly sockets = new Set<Socket>();

  async start(settings: Record<string, string>) {
    this.settings = {AMPS_DATABASE_POOL: '6', ...settings};
    this.dataDir = mkdtempSync(join(tmpdir(), 'amps-servers-'));
    this.first = await this.serve();
    await this.startSecond();
  }

  async startSecond(settings: Record<string, string> = {}) {
    const provider = readFileSync(join(this.dataDir, 'sandbox/provider-url'), 'utf8');
    this.second = await this.serve({AMPS_SANDBOX_PROVIDER_URL: provider, ...settings});
  }

  async serve(settings: Record<string, string> = {}) {
    const process = await serveAmps(this.dataDir, {...this.settings, ...settings});
    const server = {...process, sockets: this.sockets};
    this.started.push(server);
    return server;
  }

  operate(args: string[], settings: Record<string, string> = {}) {
    return runAmps([...args, '--sandbox', '--data', this.dataDir], {...this.settings, ...settings});
  }

  async fundedUser() {
    const user = await signUp(this.first);
    await user.ok('POST', '/topups', topUpOf(user));
    await vi.waitFor(async () => expect(await user.balance()).toBe(OPENING_BALANCE), 30_000);
    return user;
  }

  async close() {
    for (const socket of this.sockets) socket.close();
    await Promise.all(this.started.map(server => server.stop('SIGKILL')));
    rmSync(this.dataDir, {recursive: true, force: true});
  }
}

export function topUpOf({profile}: TestUser, phone = profile.phone) {
  return {amountMinor: OPENING_BALANCE, currency: 'NGN', phone, idempotencyKey: randomUUID()};
}

/** The same sign-in, routed to another server. */
export function via(server: Server, {tokens, profile}: TestUser) {
  return Object.assign(new TestUser(server, tokens), {profile});
}
