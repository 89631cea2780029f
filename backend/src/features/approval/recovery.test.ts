import {describe, expect, it} from 'vitest';
import {PIN, useTestServer, type TestUser} from '../../../test';
import {DAY, HOUR, MINUTE} from '../../platform/clock';

const server = useTestServer();
const NEW_PIN = '739104';
const BY_NEW_PIN = {proof: {pin: NEW_PIN}};

const codeOf = async (reply: ReturnType<TestUser['post']>) => (await reply).body.code;
const reset = (user: TestUser, recoveryCode = user.recoveryCode) =>
  user.post('/me/pin/reset', {recoveryCode, pin: NEW_PIN});
const status = (user: TestUser) => user.ok('GET', '/me/security');
const idOf = async (user: TestUser) => (await user.ok('GET', '/me/devices')).items[0].id;

async function guess(user: TestUser, times: number) {
  for (let tried = 0; tried < times; tried += 1)
    expect(await codeOf(user.post('/me/unfreeze', {pin: '135790'}))).toBe('wrong_pin');
}

describe('a forgotten PIN', () => {
  it('is reset during a lockout, which signs others out and holds money for 24 hours', async () => {
    const [ama, kofi] = await Promise.all([
      server.signUp({balance: 10_000}),
      server.signUp({balance: 10_000}),
    ]);
    const oldPhone = await ama.signInAgain();
    await guess(oldPhone, 5);

    const typed = ` ${ama.recoveryCode!.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l')} `;
    const {body} = await reset(ama, typed);
    expect(body.recoveryCode).not.toBe(ama.recoveryCode);
    expect(await status(ama)).toMatchObject({
      lockedUntil: null,
      recoveryCodeSaved: false,
      canCancelHold: false,
    });
    expect((await oldPhone.get('/me')).status).toBe(401);
    expect(await codeOf(reset(ama))).toBe('wrong_recovery_code');
    expect(await codeOf(ama.post('/me/hold/cancel'))).toBe('hold_not_cancellable');
    expect((await kofi.send(ama, 100)).status).toBe(200);

    server.clock.advance(DAY - 1);
    expect(await codeOf(ama.send(kofi, 100, BY_NEW_PIN))).toBe('security_hold');
    server.clock.advance(1);
    expect(await codeOf(ama.send(kofi, 100))).toBe('wrong_pin');
    expect((await ama.send(kofi, 100, BY_NEW_PIN)).body.status).toBe('completed');
  });

  it('is reset once by one code, however many race', async () => {
    const ama = await server.signUp();
    const devices = [ama, ama, await ama.signInAgain(), await ama.signInAgain()];
    const replies = await Promise.all(devices.map(device => reset(device)));
    expect(replies.filter(reply => reply.status === 200)).toHaveLength(1);
  });

  it("gets five wrong codes an hour from each sign-in, which leaves the owner's alone", async () => {
    const ama = await server.signUp();
    const thief = await ama.signInAgain();
    const codes = await Promise.all(Array.from({length: 12}, () => codeOf(reset(thief, '000000'))));
    expect(codes.filter(code => code === 'wrong_recovery_code')).toHaveLength(5);
    expect(await codeOf(reset(thief))).toBe('rate_limited');
    await ama.ok('POST', '/me/recovery-code/check', {recoveryCode: ama.recoveryCode});

    server.clock.advance(HOUR);
    expect(await codeOf(reset(thief, '000000'))).toBe('wrong_recovery_code');
  });

  it('takes only the newest code, and reminds until that is saved', async () => {
    const ama = await server.signUp();
    await ama.ok('POST', '/me/recovery-code/saved');
    expect((await status(ama)).recoveryCodeSaved).toBe(true);
    const {recoveryCode} = await ama.ok('POST', '/me/recovery-code', {pin: PIN});
    expect((await status(ama)).recoveryCodeSaved).toBe(false);
    expect(await codeOf(reset(ama))).toBe('wrong_recovery_code');
    expect((await reset(ama, recoveryCode)).status).toBe(200);
  });
});

describe('ten wrong PINs from sign-ins that never gave the right one', () => {
  it('stop all such sign-ins from guessing and freezing, until each gives the recovery code', async () => {
    const ama = await server.signUp();
    for (let round = 0; round < 2; round += 1) {
      const thief = await ama.signInAgain();
      await guess(thief, 5);
      await thief.ok('POST', '/auth/sign-out');
      server.clock.advance(30 * MINUTE);
    }
    const [thief, newPhone] = [await ama.signInAgain(), await ama.signInAgain()];
    for (const device of [thief, newPhone]) {
      expect((await status(device)).recoveryRequired).toBe(true);
      expect(await codeOf(device.post('/me/unfreeze', {pin: PIN}))).toBe('recovery_required');
      expect(await codeOf(device.post('/me/freeze'))).toBe('recovery_required');
    }
    await ama.ok('POST', '/me/unfreeze', {pin: PIN});

    await newPhone.ok('POST', '/me/recovery-code/check', {recoveryCode: ama.recoveryCode});
    await newPhone.ok('POST', '/me/unfreeze', {pin: PIN});
    expect(await status(newPhone)).toMatchObject({recoveryRequired: false, holdUntil: null});
    expect(await codeOf(thief.post('/me/freeze'))).toBe('recovery_required');
  });

  it("are ten in all, in parallel too, though the owner's right PIN breaks each run", async () => {
    const ama = await server.signUp();
    const thief = await ama.signInAgain();
    for (let round = 0; round < 2; round += 1) {
      await guess(thief, 4);
      await ama.ok('POST', '/me/unfreeze', {pin: PIN});
    }
    const codes = await Promise.all(
      Array.from({length: 8}, () => codeOf(thief.post('/me/unfreeze', {pin: '135790'}))),
    );
    expect(codes.sort()).toEqual([...Array(6).fill('recovery_required'), 'wrong_pin', 'wrong_pin']);
  });

  it("leave out the owner's own slips on phones where she then got it right", async () => {
    const ama = await server.signUp();
    for (let phones = 0; phones < 3; phones += 1) {
      const phone = await ama.signInAgain();
      await guess(phone, 4);
      await phone.ok('POST', '/me/unfreeze', {pin: PIN});
    }
    expect((await status(await ama.signInAgain())).recoveryRequired).toBe(false);
  });
});

describe('a first PIN', () => {
  async function claimedByThief() {
    const ama = await server.signUp({pin: false, balance: 10_000});
    const [spare, thief] = [await ama.signInAgain(), await ama.signInAgain(server, 'Stolen SIM')];
    thief.recoveryCode = (await thief.ok('POST', '/me/pin', {pin: PIN})).recoveryCode;
    return {ama, spare, thief};
  }

  it('starts no hold from the sign-in that made the account, or on an empty wallet', async () => {
    const empty = await (await server.signUp({pin: false})).signInAgain();
    const founder = await server.signUp({pin: false, balance: 10_000});
    for (const user of [empty, founder]) {
      await user.ok('POST', '/me/pin', {pin: PIN});
      expect((await status(user)).holdUntil).toBeNull();
    }
  });

  it('from a later sign-in holds the money for 24 hours, and meanwhile shuts nobody out', async () => {
    const {ama, spare, thief} = await claimedByThief();
    const kofi = await server.signUp({pin: false});
    const signOutAma = `/me/devices/${await idOf(ama)}/sign-out`;
    expect(await codeOf(thief.send(kofi, 100))).toBe('security_hold');
    for (const device of [thief, spare, await ama.signInAgain()]) {
      expect(await codeOf(device.post(signOutAma, {pin: PIN}))).toBe('first_pin_hold');
      expect(await codeOf(reset(device, thief.recoveryCode))).toBe('first_pin_hold');
      expect(await codeOf(device.post('/me/delete', {pin: PIN}))).toBe('first_pin_hold');
    }
    expect(await codeOf(thief.post('/me/hold/cancel'))).toBe('hold_not_cancellable');

    server.clock.advance(DAY);
    expect(await codeOf(ama.post('/me/hold/cancel'))).toBe('hold_not_cancellable');
    expect((await thief.send(kofi, 100)).body.status).toBe('completed');
    await thief.ok('POST', signOutAma, {pin: PIN});
  });

  it('is announced to older devices, which can undo it even during a lockout', async () => {
    const {ama, spare, thief} = await claimedByThief();
    await guess(thief, 5);
    expect((await ama.ok('GET', '/me/notices')).items[0]).toMatchObject({
      kind: 'first_pin_hold',
      deviceLabel: 'Stolen SIM',
    });
    expect((await status(ama)).canCancelHold).toBe(true);

    await ama.ok('POST', '/me/hold/cancel');
    for (const device of [thief, spare]) expect((await device.get('/me')).status).toBe(401);
    await ama.ok('POST', '/me/pin', {pin: NEW_PIN});
    expect((await ama.send(await server.signUp({pin: false}), 100, BY_NEW_PIN)).body.status).toBe(
      'completed',
    );
  });

  it('cannot be prepared for by signing the older devices out', async () => {
    const ama = await server.signUp({pin: false, balance: 10_000});
    const thief = await ama.signInAgain();
    expect(await codeOf(thief.post(`/me/devices/${await idOf(ama)}/sign-out`, {}))).toBe(
      'older_device_protected',
    );
    await ama.ok('POST', `/me/devices/${await idOf(thief)}/sign-out`, {});
    expect((await thief.get('/me')).status).toBe(401);
  });
});
