import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {request} from 'node:http';
import {json} from 'node:stream/consumers';
import {afterEach, describe, expect, it, vi} from 'vitest';
import {PIN, useTestServer, type Reply, type TestUser} from '../../../test';
import {fundingOf} from '../../../test/funding';
import {openShop, payFromWallet} from '../../../test/shop';
import * as pins from './check-pin';
import * as deviceKeys from './device-keys';

const server = useTestServer();
const {kenyan, topUp, withdraw} = fundingOf(server);

afterEach(() => void vi.restoreAllMocks());

/** Runs `event` between the next proof's check and its posting. */
function afterNextProof(event: () => Promise<unknown>) {
  const checks = [
    [pins, 'checkPin'],
    [deviceKeys, 'checkSignature'],
    [deviceKeys, 'checkNotLocked'],
  ];
  for (const [module, name] of checks) {
    const check = module[name];
    vi.spyOn(module, name).mockImplementationOnce((...args) => check(...args).then(event));
  }
}

describe('a device that is signed out after its proof is accepted', () => {
  type Prepare = (user: TestUser) => Promise<(key: object) => Promise<Reply>>;
  const actions: Record<string, Prepare> = {
    async transfer(user) {
      const friend = await kenyan();
      return key => user.send(friend, 2500, key);
    },
    async return(user) {
      const {body} = await (await kenyan(2500)).send(user, 2500);
      return key => user.post(`/transactions/${body.id}/return`, {...key, proof: {pin: PIN}});
    },
    async 'invoice payment'(user) {
      const invoice = await (await openShop(server, 'KE')).sentTo(user);
      return key => payFromWallet(user, invoice, key);
    },
    withdrawal: async user => key => withdraw(user, 2500, '5678', key),
    'top-up': async user => key => topUp(user, 2500, '5678', key),
  };

  it.each(Object.entries(actions))('makes no %s, and leaves its key unused', async (_, prepare) => {
    const stolen = await kenyan(10_000);
    const owner = await stolen.signInAgain();
    const pay = await prepare(stolen);
    const before = await owner.balance();
    const idempotencyKey = randomUUID();

    afterNextProof(() => stolen.ok('POST', '/auth/sign-out'));
    expect((await pay({idempotencyKey})).body).toMatchObject({code: 'unauthorized'});
    expect(await owner.balance()).toBe(before);
    expect((await owner.get(`/transactions/by-key/${idempotencyKey}`)).status).toBe(404);
  });

  it("cannot slip through the hold that the owner lifts by removing a thief's PIN", async () => {
    const owner = await server.signUp({pin: false, balance: 10_000});
    const [thief, accomplice] = [await owner.signInAgain(), await server.signUp()];
    await thief.ok('POST', '/me/pin', {pin: PIN});
    await thief.enrolDeviceKey();
    const sum = {amountMinor: 10_000, currency: 'NGN', idempotencyKey: randomUUID()};
    const parties = {senderId: owner.id, target: accomplice.id};
    const proof = thief.sign({action: 'transfer', ...parties, ...sum});

    afterNextProof(() => owner.ok('POST', '/me/hold/cancel'));
    expect((await thief.send(accomplice, 10_000, {...sum, proof})).status).toBe(401);
    expect([await owner.balance(), await accomplice.balance()]).toEqual([10_000, 0]);
  });
});

it('counts no guess whose request began before its device was signed out', async () => {
  const owner = await server.signUp();
  const thief = await owner.signInAgain();
  const headers = {
    authorization: `Bearer ${thief.tokens!.accessToken}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const begun = Array.from({length: 5}, () =>
    request(`${server.url}/me/unfreeze`, {method: 'POST', headers, agent: false}),
  );
  await Promise.all(begun.map(each => once(each, 'continue')));
  // Tokens are checked in order, so by this reply the five have passed.
  await thief.ok('GET', '/me');
  await owner.ok('POST', '/me/pin/reset', {recoveryCode: owner.recoveryCode, pin: '739104'});

  for (const each of begun) {
    const [reply] = await once(each.end(JSON.stringify({pin: PIN})), 'response');
    expect(await json(reply)).toMatchObject({code: 'unauthorized'});
  }
  expect((await owner.ok('GET', '/me/security')).lockedUntil).toBeNull();
});
