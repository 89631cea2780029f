import type {SignIn} from '@amps/core';
import {beforeEach, expect, it} from 'vitest';
import {Client, PIN, randomPhone, useTestServer} from '../../../test';
import {useLiveSettings} from '../../../test/live';
import {DAY, HOUR, MINUTE} from '../../platform/clock';

const {centre, secrets, senders} = await useLiveSettings();
const server = useTestServer({
  sandbox: false,
  env: {...secrets, ...senders, AMPS_SMS_PER_DAY: '30'},
});
beforeEach(() => server.clock.advance(DAY));

type Device = {deviceTokens?: string[]};
const start = (identifier: string, device: Device = {}) =>
  server.anonymous.post('/auth/start', {identifier, ...device});
const verify = (identifier: string, code: string, device: Device = {}) =>
  server.anonymous.post('/auth/verify', {identifier, code, ...device});
const lastCode = (phone: string) =>
  /\d{6}/.exec(centre.messages.findLast(({to}) => to === phone)!.text)![0];

async function signIn(phone: string) {
  server.clock.advance(MINUTE);
  await start(phone);
  const tokens: SignIn = (await verify(phone, lastCode(phone))).body;
  const client = new Client(server, tokens);
  const handle = `u${phone.slice(1)}`;
  await client.ok('PUT', '/me', {displayName: 'Ama', handle, country: 'NG'});
  return {client, device: {deviceTokens: [tokens.deviceToken!]}};
}

async function signInAndOut(phone = randomPhone()) {
  const {client, device} = await signIn(phone);
  await client.ok('POST', '/auth/sign-out');
  return {phone, device};
}

/** Asks until refused for the hour, and spoils each code with wrong guesses. */
async function pester(phone: string, device?: Device) {
  for (let ask = 0; ask < 5; ask += 1) {
    server.clock.advance(MINUTE);
    await start(phone, device);
    await Promise.all([1, 2, 3, 4, 5].map(() => verify(phone, '000000', device)));
  }
  server.clock.advance(MINUTE);
  expect((await start(phone, device)).body.code).toBe('rate_limited');
}

it("lets a known device in after a stranger has used up the number's codes and tries", async () => {
  const {phone, device} = await signInAndOut();
  await pester(phone);
  expect((await verify(phone, lastCode(phone), device)).body.code).toBe('wrong_code');

  const mixed = {deviceTokens: ['from another server', ...device.deviceTokens]};
  expect((await start(phone, mixed)).status).toBe(200);
  const code = lastCode(phone);
  for (let guess = 0; guess < 6; guess += 1)
    expect((await verify(phone, code)).body.code).toBe('wrong_code');
  expect((await verify(phone, code, mixed)).body.user.phone).toBe(phone);
});

it('accepts, on a known device, a code that a stranger had sent', async () => {
  const {phone, device} = await signInAndOut();
  server.clock.advance(MINUTE);
  await start(phone);
  expect((await verify(phone, lastCode(phone), device)).status).toBe(200);
});

it("gives all of an account's known devices one allowance, with five tries a code", async () => {
  const {phone, device} = await signInAndOut();
  const second = await signInAndOut(phone);
  await pester(phone, device);
  expect((await start(phone, second.device)).body.code).toBe('rate_limited');
  expect((await verify(phone, lastCode(phone), second.device)).body.code).toBe('wrong_code');
});

it("keeps the day's last texts for known devices, within the ceiling", async () => {
  const owners = [];
  for (let count = 0; count < 7; count += 1) owners.push(await signInAndOut());
  server.clock.advance(DAY);
  centre.messages.length = 0;

  await Promise.all(Array.from({length: 40}, (_, index) => start(`+2348035${100 + index}123`)));
  expect(centre.messages).toHaveLength(24);
  const statuses = [];
  for (const {phone, device} of owners) statuses.push((await start(phone, device)).status);
  expect(statuses).toEqual([200, 200, 200, 200, 200, 200, 429]);
});

it("spends none of a number's codes on requests that a shared limit refused", async () => {
  await Promise.all(Array.from({length: 24}, (_, index) => start(`+2348036${100 + index}123`)));
  server.clock.advance(DAY - 10 * MINUTE);
  const phone = randomPhone();
  for (let ask = 0; ask < 10; ask += 1) {
    expect((await start(phone)).status).toBe(429);
    server.clock.advance(MINUTE);
  }
  expect((await start(phone)).status).toBe(200);
});

type Account = Awaited<ReturnType<typeof signIn>> & {phone: string};

it.each<[string, (account: Account) => Promise<Device>]>([
  ["another account's", async () => (await signInAndOut()).device],
  ['an access token', async ({client}) => ({deviceTokens: [client.tokens!.accessToken]})],
  [
    'one that the owner removed, and that then signed itself out',
    async ({client, phone}) => {
      const {device} = await signIn(phone);
      const {items} = await client.ok('GET', '/me/devices');
      await client.ok('POST', `/me/devices/${items[1].id}/sign-out`, {});
      await server.anonymous.ok('POST', '/auth/revoke', {deviceToken: device.deviceTokens[0]});
      return device;
    },
  ],
  [
    'one that signed out before a PIN reset',
    async ({client, phone}) => {
      const {recoveryCode} = await client.ok('POST', '/me/pin', {pin: PIN});
      const {device} = await signInAndOut(phone);
      await client.ok('POST', '/me/pin/reset', {recoveryCode, pin: PIN});
      return device;
    },
  ],
  [
    'one unused for 180 days',
    async ({device}) => {
      server.clock.advance(180 * DAY);
      return device;
    },
  ],
])('takes a device for a stranger if its token is %s', async (_what, deviceOf) => {
  const phone = randomPhone();
  const device = await deviceOf({phone, ...(await signIn(phone))});
  server.clock.advance(HOUR);
  expect((await start(phone)).status).toBe(200);
  expect((await start(phone, device)).body.code).toBe('rate_limited');
});
