import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {PIN, useTestServer, type TestUser} from '../../../test';
import {MINUTE} from '../../platform/clock';

const server = useTestServer();
const WRONG = {proof: {pin: '135790'}};
const pair = () =>
  Promise.all([server.signUp({balance: 10_000}), server.signUp({balance: 10_000})]);

async function guess(user: TestUser, recipient: TestUser, times: number) {
  const replies = await Promise.all(
    Array.from({length: times}, () => user.send(recipient, 100, WRONG)),
  );
  return replies.map(({body}) => body);
}

describe('setting a PIN', () => {
  it('refuses weak ones, gives a recovery code, and never replaces one', async () => {
    const user = await server.signUp({pin: false});
    for (const pin of ['111111', '123456', '654321'])
      expect((await user.post('/me/pin', {pin})).body.code).toBe('weak_pin');

    const replies = await Promise.all([PIN, '739104'].map(pin => user.post('/me/pin', {pin})));
    expect(replies.map(({body}) => body.code ?? body.recoveryCode).sort()).toEqual([
      expect.stringMatching(/^(\w{4}-){3}\w{4}$/),
      'pin_already_set',
    ]);
  });

  it("stores only hashes, the PIN's with argon2id at OWASP's cost", async () => {
    const user = await server.signUp();
    const row = await server.ctx.db
      .selectFrom('pins')
      .selectAll()
      .where('userId', '=', user.id)
      .executeTakeFirstOrThrow();
    expect(row.pinHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    expect(row.recoveryHash).not.toContain(user.recoveryCode!.slice(0, 9));
    expect((await user.get('/me')).text + (await user.get('/me/security')).text).not.toContain(
      'argon2',
    );
  });

  it('changes it with the old one, and without a hold', async () => {
    const [ama, kofi] = await pair();
    expect((await ama.post('/me/pin/change', {pin: PIN, newPin: '222222'})).body.code).toBe(
      'weak_pin',
    );
    await ama.ok('POST', '/me/pin/change', {pin: PIN, newPin: '739104'});
    expect((await ama.send(kofi, 100)).body.code).toBe('wrong_pin');
    expect((await ama.send(kofi, 100, {proof: {pin: '739104'}})).body.status).toBe('completed');
  });
});

describe('wrong PINs', () => {
  it('get five tries among 20 in parallel', async () => {
    const [ama, kofi] = await pair();
    const refusals = await guess(ama, kofi, 20);
    const tried = refusals.filter(({code}) => code === 'wrong_pin');
    expect(tried.map(({triesLeft}) => triesLeft).sort()).toEqual([0, 1, 2, 3, 4]);
    expect(refusals.filter(({code}) => code === 'pin_locked')).toHaveLength(15);
    expect(tried[0].status).toBe(403);
  });

  it('lock every money action for 30 minutes, across a restart, while money still arrives', async () => {
    const [ama, kofi] = await pair();
    await guess(ama, kofi, 5);
    await server.restart();
    const topUp = {
      amountMinor: 10_000,
      currency: 'NGN',
      phone: ama.profile.phone,
      idempotencyKey: randomUUID(),
    };
    expect((await ama.post('/topups', topUp)).body.code).toBe('pin_locked');
    await kofi.send(ama, 500);
    expect(await ama.balance()).toBe(10_500);

    server.clock.advance(30 * MINUTE - 1);
    expect((await ama.send(kofi, 100)).body.code).toBe('pin_locked');
    server.clock.advance(1);
    expect(await ama.ok('GET', '/me/security')).toMatchObject({triesLeft: 5, lockedUntil: null});
    expect((await ama.send(kofi, 100)).body.status).toBe('completed');
  });

  it('count across routes and devices', async () => {
    const ama = await server.signUp();
    const tablet = await ama.signInAgain();
    const pin = '135790';
    const replies = [
      await ama.post('/me/unfreeze', {pin}),
      await tablet.post('/me/recovery-code', {pin}),
      await ama.post('/me/pin/change', {pin, newPin: '739104'}),
      await tablet.post('/me/passkeys/options', {pin}),
      await ama.post('/me/delete', {pin}),
    ];
    expect(replies.map(({body}) => body.triesLeft)).toEqual([4, 3, 2, 1, 0]);
  });

  it('count only in a row, and parallel right ones never strike', async () => {
    const [ama, kofi] = await pair();
    await guess(ama, kofi, 4);
    const replies = await Promise.all(
      Array.from({length: 10}, () => ama.post('/me/unfreeze', {pin: PIN})),
    );
    expect(replies.map(({status}) => status)).toEqual(Array(10).fill(200));
    expect(await guess(ama, kofi, 1)).toMatchObject([{triesLeft: 4}]);
  });
});

describe('a biometric signature', () => {
  async function enrolled() {
    const [ama, kofi] = await pair();
    await ama.enrolDeviceKey();
    const terms = {
      action: 'transfer',
      senderId: ama.id,
      target: kofi.id,
      amountMinor: 2500,
      currency: 'NGN',
      idempotencyKey: randomUUID(),
    } as const;
    const signed = {idempotencyKey: terms.idempotencyKey, proof: ama.sign(terms)};
    return {ama, kofi, terms, signed};
  }

  it('approves exactly its own payment, and a failure is no strike', async () => {
    const {ama, kofi, terms, signed} = await enrolled();
    const esi = await server.signUp({balance: 10_000});
    const tablet = await ama.signInAgain();
    const unenrolled = await ama.signInAgain();
    await Promise.all([esi.enrolDeviceKey(), tablet.enrolDeviceKey()]);

    const attempts = [
      await ama.send(kofi, 2600, signed),
      await ama.send(esi, 2500, signed),
      await ama.send(kofi, 2500, {...signed, currency: 'GHS'}),
      await ama.send(kofi, 2500, {...signed, idempotencyKey: randomUUID()}),
      await ama.send(kofi, 2500, {...signed, proof: ama.sign({...terms, action: 'return'})}),
      await ama.send(kofi, 2500, {...signed, proof: ama.sign({...terms, senderId: esi.id})}),
      await ama.send(kofi, 2500, {...signed, proof: tablet.sign(terms)}),
      await ama.send(kofi, 2500, {...signed, proof: {signature: ''}}),
      await esi.send(kofi, 2500, signed),
      await tablet.send(kofi, 2500, signed),
      await unenrolled.send(kofi, 2500, signed),
    ];
    expect(attempts.map(({body}) => body.code)).toEqual(Array(11).fill('bad_signature'));
    expect((await ama.ok('GET', '/me/security')).triesLeft).toBe(5);

    expect((await ama.send(kofi, 2500, signed)).body.status).toBe('completed');
    await ama.send(kofi, 2500, signed);
    expect(await ama.balance()).toBe(7500);
  });

  it('is refused during a lockout', async () => {
    const {ama, kofi, signed} = await enrolled();
    await guess(ama, kofi, 5);
    expect((await ama.send(kofi, 2500, signed)).body.code).toBe('pin_locked');
  });

  it('is refused once its device is signed out, also after signing in again', async () => {
    const {ama, kofi, signed} = await enrolled();
    await ama.ok('POST', '/auth/sign-out');
    expect((await ama.send(kofi, 2500, signed)).status).toBe(401);
    expect((await (await ama.signInAgain()).send(kofi, 2500, signed)).body.code).toBe(
      'bad_signature',
    );
  });

  it.each(['is switched off', 'falls to a PIN reset'])(
    'is refused once its key %s',
    async cause => {
      const {ama, kofi, signed} = await enrolled();
      if (cause === 'is switched off') await ama.ok('DELETE', '/me/device-key');
      else await ama.ok('POST', '/me/pin/reset', {recoveryCode: ama.recoveryCode, pin: '739104'});
      expect((await ama.send(kofi, 2500, signed)).body.code).toBe('bad_signature');
    },
  );

  it('needs the PIN and a sound key to enrol', async () => {
    const ama = await server.signUp();
    const key = (modulusLength: number) =>
      generateKeyPairSync('rsa', {modulusLength})
        .publicKey.export({type: 'spki', format: 'der'})
        .toString('base64');
    expect(
      (await ama.post('/me/device-key', {publicKey: key(2048), pin: '135790'})).body.code,
    ).toBe('wrong_pin');
    for (const publicKey of [key(1024), 'bm90IGEga2V5'])
      expect((await ama.post('/me/device-key', {publicKey, pin: PIN})).body.code).toBe(
        'invalid_request',
      );
    expect((await ama.ok('GET', '/me/security')).hasDeviceKey).toBe(false);
  });
});
