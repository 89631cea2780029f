import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {Client, PIN, randomPhone, useTestServer, type TestUser} from '../../../test';
import {DAY, HOUR, MINUTE} from '../../platform/clock';

const server = useTestServer();
const pair = () =>
  Promise.all([
    server.signUp({balance: 10_000, displayName: 'Ama Mensah'}),
    server.signUp({balance: 10_000}),
  ]);
const codeOf = async (reply: ReturnType<TestUser['post']>) => (await reply).body.code;
const verify = (identifier: string) =>
  server.anonymous.ok('POST', '/auth/verify', {identifier, code: '000000'});

describe('devices', () => {
  it('are listed with their labels and last use, this one first', async () => {
    const ama = await server.signUp();
    const signedInAt = server.clock.now().toISOString();
    await ama.signInAgain(server, 'Tecno Spark');
    server.clock.advance(HOUR);
    expect((await ama.ok('GET', '/me/devices')).items).toMatchObject([
      {label: 'First phone', current: true, lastUsedAt: server.clock.now().toISOString()},
      {label: 'Tecno Spark', current: false, lastUsedAt: signedInAt},
    ]);
  });

  it('lose their tokens, sockets and key at once when signed out, which needs the PIN', async () => {
    const stolen = await server.signUp();
    await stolen.enrolDeviceKey();
    const ama = await stolen.signInAgain();
    const [stolenSocket, ownSocket] = [await stolen.connect(), await ama.connect()];
    const {id, hasDeviceKey} = (await ama.ok('GET', '/me/devices')).items[1];
    expect(hasDeviceKey).toBe(true);
    expect(await codeOf(ama.post(`/me/devices/${id}/sign-out`, {}))).toBe('pin_required');

    await ama.ok('POST', `/me/devices/${id}/sign-out`, {pin: PIN});
    expect((await stolen.requestOnce('GET', '/wallet')).status).toBe(401);
    expect(await stolen.refresh()).toBe(false);
    await expect(stolen.connect()).rejects.toThrow('unauthorized');
    await expect.poll(() => stolenSocket.connected).toBe(false);
    expect(ownSocket.connected).toBe(true);
    expect(
      await server.ctx.db
        .selectFrom('deviceKeys')
        .selectAll()
        .where('sessionId', '=', id)
        .execute(),
    ).toEqual([]);
  });

  it('hear of a new sign-in at once or when they next ask, and none can dismiss it for another', async () => {
    const switchedOff = await server.signUp();
    const online = await switchedOff.signInAgain();
    const socket = await online.connect();
    const thief = await online.signInAgain(server, 'Unknown phone');

    await expect
      .poll(() => socket.received('security:notice'))
      .toMatchObject([{kind: 'new_device', deviceLabel: 'Unknown phone'}]);
    const [notice] = socket.received('security:notice');
    expect((await thief.ok('GET', '/me/notices')).items).toEqual([]);
    for (const device of [thief, online])
      await device.ok('POST', '/me/notices/seen', {ids: [notice.id]});
    expect((await online.ok('GET', '/me/notices')).items).toEqual([]);
    expect((await switchedOff.ok('GET', '/me/notices')).items[0]).toEqual(notice);
  });
});

describe('a freeze', () => {
  it('stops money leaving but not arriving, and only the PIN lifts it', async () => {
    const [ama, kofi] = await pair();
    await (await ama.signInAgain()).ok('POST', '/me/freeze');
    expect(await codeOf(ama.send(kofi, 100))).toBe('frozen');
    expect((await kofi.send(ama, 100)).status).toBe(200);
    expect(await codeOf(ama.post('/me/unfreeze', {}))).toBe('pin_required');
    await ama.ok('POST', '/me/unfreeze', {pin: PIN});
    expect((await ama.send(kofi, 100)).status).toBe(200);
  });
});

describe('the operator', () => {
  it('freezes beyond the reach of the PIN, and each command is logged', async () => {
    const [ama, kofi] = await pair();
    await server.operate('freeze', [`@${ama.profile.handle.toUpperCase()}`]);
    expect(await codeOf(ama.send(kofi, 100))).toBe('frozen');
    for (const path of ['/me/unfreeze', '/me/delete'])
      expect(await codeOf(ama.post(path, {pin: PIN}))).toBe('frozen_by_operator');
    await server.operate('unfreeze', [ama.profile.phone!]);
    expect((await ama.send(kofi, 100)).status).toBe(200);

    await expect(server.operate('freeze', ['nobody'])).rejects.toThrow(
      'No account has the handle nobody',
    );
    expect(
      await server.ctx.db.selectFrom('operatorLog').selectAll().orderBy('id').execute(),
    ).toMatchObject([
      {command: 'freeze', reason: 'A test', outcome: 'done'},
      {command: 'unfreeze', outcome: 'done'},
      {command: 'freeze', outcome: expect.stringContaining('failed')},
    ]);
  });

  it("allows a reset by a code that lasts a day and overrides a thief's first PIN", async () => {
    const lost = await server.signUp({pin: false, balance: 10_000});
    const allow = async () =>
      /(\w{4}-){3}\w{4}/.exec(
        String((await server.operate('allow-pin-reset', [lost.id])).report),
      )![0];
    const thief = await lost.signInAgain();
    await thief.ok('POST', '/me/pin', {pin: PIN});
    const ama = await lost.signInAgain();
    const reset = (recoveryCode: string) =>
      ama.post('/me/pin/reset', {recoveryCode, pin: '739104'});

    const recoveryCode = await allow();
    await thief.ok('POST', '/me/recovery-code', {pin: PIN});
    expect((await reset(recoveryCode)).status).toBe(200);
    expect((await thief.get('/me')).status).toBe(401);
    expect(await codeOf(reset(recoveryCode))).toBe('wrong_recovery_code');

    const late = await allow();
    server.clock.advance(DAY);
    expect(await codeOf(reset(late))).toBe('wrong_recovery_code');
    expect(
      JSON.stringify(await server.ctx.db.selectFrom('operatorLog').selectAll().execute()),
    ).not.toContain(late);
  });

  it('moves an account to a new number, away from the thief and his guesses', async () => {
    const [ama, kofi] = await pair();
    const thief = await ama.signInAgain();
    for (let tried = 1; tried <= 10; tried += 1) {
      await thief.post('/me/unfreeze', {pin: '135790'});
      server.clock.advance(30 * MINUTE);
    }
    const newNumber = randomPhone();
    await verify(newNumber);
    await expect(server.operate('move-number', [ama.id, kofi.profile.phone!])).rejects.toThrow(
      `belongs to @${kofi.profile.handle}`,
    );
    await server.operate('move-number', [ama.id, newNumber.replace('+234', '0')]);

    expect((await thief.get('/me')).status).toBe(401);
    expect((await verify(ama.profile.phone!)).user).toBeNull();
    const moved = await verify(newNumber);
    expect(moved.user.id).toBe(ama.id);
    await new Client(server, moved).ok('POST', '/me/unfreeze', {pin: PIN});
  });
});

describe('deleting an account', () => {
  const remove = (user: TestUser) => user.post('/me/delete', {pin: PIN});

  it('needs the PIN, an empty wallet and nothing pending', async () => {
    const funded = await server.signUp({balance: 1});
    expect(await codeOf(funded.post('/me/delete', {}))).toBe('pin_required');
    expect(await codeOf(remove(funded))).toBe('balance_not_zero');

    const waiting = await server.signUp();
    await waiting.ok('POST', '/topups', {
      amountMinor: 10_000,
      currency: 'NGN',
      phone: '+2348031230006',
      idempotencyKey: randomUUID(),
    });
    expect(await codeOf(remove(waiting))).toBe('payment_pending');
    expect((await (await server.signUp({pin: false})).post('/me/delete', {})).status).toBe(200);
  });

  it("removes the person, and keeps the other party's receipt and the operator's record", async () => {
    const [ama, kofi] = await pair();
    const {phone, handle} = ama.profile;
    const tablet = await ama.signInAgain();
    const {body: paid} = await ama.send(kofi, 10_000);
    expect((await remove(ama)).status).toBe(200);

    for (const device of [ama, tablet]) expect((await device.get('/me')).status).toBe(401);
    expect((await kofi.get(`/users/${ama.id}`)).body).toMatchObject({
      deleted: true,
      maskedPhone: null,
      displayName: `@${handle}`,
    });
    expect((await kofi.ok('GET', `/users/search?q=${handle}`)).items).toEqual([]);
    expect(await codeOf(kofi.send(ama, 100))).toBe('recipient_not_found');
    expect(await codeOf(kofi.put('/me', {displayName: 'Ama', handle, country: 'NG'}))).toBe(
      'handle_taken',
    );
    expect((await verify(phone!)).user).toBeNull();

    const receipt = await kofi.ok('GET', `/transactions/${paid.id}`);
    expect(receipt).toMatchObject({
      reference: paid.reference,
      senderName: 'Ama Mensah',
      status: 'completed',
    });
    expect((await server.anonymous.get(receipt.receiptUrl)).status).toBe(200);
    expect((await server.operate('account', [handle])).report).toMatchObject({
      displayName: 'Ama Mensah',
      phone,
    });
  });

  it('never strands money that arrives at the same moment', async () => {
    for (let round = 0; round < 6; round += 1) {
      const [ama, kofi] = await Promise.all([server.signUp(), server.signUp({balance: 100})]);
      const replies = await Promise.all([remove(ama), kofi.send(ama, 100)]);
      expect([
        [undefined, 'recipient_not_found'],
        ['balance_not_zero', undefined],
      ]).toContainEqual(replies.map(({body}) => body.code));
    }
  });
});
