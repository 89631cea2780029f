import {
  SANDBOX_CODE,
  type Language,
  type SignIn,
  type Tokens,
  type Transaction,
  type User,
} from '@amps/core';
import {expect} from '@playwright/test';
import {getExampleNumber, type CountryCode} from 'libphonenumber-js/mobile';
import examples from 'libphonenumber-js/mobile/examples';
import {randomUUID} from 'node:crypto';
import type {Secrets} from './secrets';

export const PIN = '482913';

// A test names the reply's type where that helps, and otherwise just reads it.
// eslint-disable-next-line @typescript-eslint/no-explicit-any
type Call = <Reply = any>(path: string, body?: unknown) => Promise<Reply>;
type Api = Record<'get' | 'post' | 'put' | 'delete', Call>;

export interface AccountOptions {
  name?: string;
  handle?: string;
  country?: string;
  language?: Language;
  /** Added by a real top-up, in the country's currency. */
  balanceMinor?: number;
  /** `true` sets the usual PIN. */
  pin?: boolean | string;
}

export interface Account {
  id: string;
  name: string;
  handle: string;
  phone: string;
  user: User;
  tokens: Tokens;
  pin: string;
  recoveryCode: string;
  api: Api;
}

// Above the endings that make the sandbox's provider misbehave.
let serial = 1000;

export function newPhone(country = 'NG'): string {
  return getExampleNumber(country as CountryCode, examples)!.number.slice(0, -4) + ++serial;
}

export function newHandle(name: string): string {
  return `${name.normalize('NFD').split(' ')[0]!.replace(/\W/g, '').slice(0, 12).toLowerCase()}${++serial}`;
}

function apiFor(url: string, secrets: Secrets, token?: string): Api {
  const call =
    (method: string): Call =>
    async (path, data) => {
      const body = method === 'GET' ? null : JSON.stringify(data ?? {});
      const response = await fetch(url + path, {
        method,
        body,
        headers: {
          'content-type': 'application/json',
          ...(token && {authorization: `Bearer ${token}`}),
        },
      });
      const text = await response.text();
      secrets.collect(body + text);
      if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
      return JSON.parse(text || '{}');
    };
  return {get: call('GET'), post: call('POST'), put: call('PUT'), delete: call('DELETE')};
}

async function topUp({api, user, phone}: Account, amountMinor: number): Promise<void> {
  const idempotencyKey = randomUUID();
  await api.post('/topups', {amountMinor, currency: user.defaultCurrency, phone, idempotencyKey});
  const status = async () =>
    (await api.get<Transaction>(`/transactions/by-key/${idempotencyKey}`)).status;
  await expect.poll(status, {intervals: [200]}).toBe('completed');
}

export async function createAccount(
  url: string,
  secrets: Secrets,
  options: AccountOptions = {},
): Promise<Account> {
  const {name = 'Ama Mensah', handle = newHandle(name), country = 'NG', language = 'en'} = options;
  const phone = newPhone(country);
  const visitor = apiFor(url, secrets);
  await visitor.post('/auth/start', {identifier: phone});
  const {accessToken, refreshToken} = await visitor.post<SignIn>('/auth/verify', {
    identifier: phone,
    code: SANDBOX_CODE,
    deviceLabel: 'Chromium',
  });
  const api = apiFor(url, secrets, accessToken);
  const user = await api.put<User>('/me', {displayName: name, handle, country, language});
  const pin = typeof options.pin === 'string' ? options.pin : PIN;
  const {recoveryCode = ''} = options.pin ? await api.post('/me/pin', {pin}) : {};
  const account = {
    id: user.id,
    name,
    handle,
    phone,
    user,
    tokens: {accessToken, refreshToken},
    pin,
    recoveryCode,
    api,
  };
  if (options.balanceMinor) await topUp(account, options.balanceMinor);
  return account;
}
