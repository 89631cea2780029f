import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {setTimeout as pause} from 'node:timers/promises';
import type {SignIn, Transaction, User} from '@amps/core';
import {network} from './fakes/network';

const ROOT = path.join(__dirname, '../..');

export const PIN = '482913';

type Request = <Reply>(method: string, route: string, body?: object) => Promise<Reply>;

export interface Account extends SignIn {
  user: User;
  identifier: string;
  /** Calls the API as this user from another phone. Throws on a refusal. */
  request: Request;
}

export interface Sandbox {
  /** The server's own address, which no fault of `phone.network` touches. */
  url: string;
  signUp(handle: string, profile?: {displayName?: string; country?: string}): Promise<Account>;
  /** Sets `PIN`, and adds money by a real top-up. For a Nigerian account. */
  fund(account: Account, amountMinor: number): Promise<Transaction>;
  stop(): Promise<void>;
}

function client(url: string, token?: string): Request {
  return async (method, route, body) => {
    const reply = await fetch(url + route, {
      method,
      headers: {
        ...(body && {'content-type': 'application/json'}),
        ...(token && {authorization: `Bearer ${token}`}),
      },
      body: body && JSON.stringify(body),
    });
    const text = await reply.text();
    if (!reply.ok) throw new Error(`${method} ${route} answered ${reply.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  };
}

async function signUp(url: string, handle: string, profile = {}): Promise<Account> {
  const identifier = `${handle}@example.com`;
  await client(url)('POST', '/auth/start', {identifier});
  const proof = {identifier, code: '000000', deviceLabel: 'Test phone'};
  const tokens = await client(url)<SignIn>('POST', '/auth/verify', proof);
  const request = client(url, tokens.accessToken);
  const details = {displayName: handle, handle, country: 'NG', ...profile};
  return {...tokens, identifier, request, user: await request<User>('PUT', '/me', details)};
}

async function fund({request}: Account, amountMinor: number): Promise<Transaction> {
  await request('POST', '/me/pin', {pin: PIN});
  const idempotencyKey = randomUUID();
  const order = {amountMinor, currency: 'NGN', phone: '+2348031234567', idempotencyKey};
  let topUp = await request<Transaction>('POST', '/topups', order);
  while (topUp.status === 'pending') {
    await pause(200);
    topUp = await request<Transaction>('GET', `/transactions/by-key/${idempotencyKey}`);
  }
  return topUp;
}

/** Starts the real backend on an empty folder, and points the app's server address at it. */
export async function startSandbox(): Promise<Sandbox> {
  const data = mkdtempSync(path.join(tmpdir(), 'amps-jest-'));
  const serve = ['backend/src/cli/main.ts', 'serve', '--sandbox', '--port', '0', '--data', data];
  const {DATABASE_URL, NODE_ENV, ...env} = process.env;
  const server = spawn(process.execPath, ['--import', 'tsx', ...serve], {
    cwd: ROOT,
    env: env as NodeJS.ProcessEnv,
  });
  const exited = once(server, 'exit');

  const port = await new Promise<number>((resolve, reject) => {
    let output = '';
    const read = (chunk: Buffer) => {
      output = (output + chunk.toString()).slice(-10_000);
      const ready = /Amps is at http:\/\/127\.0\.0\.1:(\d+)\//.exec(output);
      if (ready) resolve(Number(ready[1]));
    };
    server.stdout.on('data', read);
    server.stderr.on('data', read);
    void exited.then(() => reject(new Error(`The sandbox stopped:\n${output}`)));
  });

  const url = `http://127.0.0.1:${port}`;
  network.routeTo(port);
  return {
    url,
    signUp: (handle, profile) => signUp(url, handle, profile),
    fund,
    async stop() {
      network.routeTo(null);
      server.kill('SIGKILL');
      await exited;
      rmSync(data, {recursive: true, force: true});
    },
  };
}
