import {describe, expect, it} from 'vitest';
import {Client, randomPhone, useTestServer, type TestUser} from '../../../test';
import {DAY, MINUTE} from '../../platform/clock';

const server = useTestServer();
const verify = (identifier: string, more = {}) =>
  server.anonymous.post('/auth/verify', {identifier, code: '000000', ...more});
const refresh = (refreshToken: string) => server.anonymous.post('/auth/refresh', {refreshToken});

describe('signing in to the sandbox', () => {
  it('gives a new number no user until Profile setup, and nothing else to call', async () => {
    const {body} = await verify(randomPhone());
    expect(body.user).toBeNull();
    expect((await new Client(server, body).get('/wallet')).body.code).toBe('profile_required');
  });

  it.each([
    ['+2348031234567', ['0803 123 4567', '002348031234567', '\u202a+234 (803) 123-4567\u202c']],
    ['ama@example.com', [' Ama@Example.COM ']],
  ])('finds %s however it is typed', async (identifier, spellings) => {
    const user = await server.signUp({identifier, pin: false});
    for (const typed of spellings)
      expect((await verify(typed, {country: 'NG'})).body.user.id).toBe(user.id);
  });

  it('makes one account from parallel first sign-ins', async () => {
    const phone = randomPhone();
    const replies = await Promise.all(Array.from({length: 8}, () => verify(phone)));
    expect(replies.map(({status}) => status)).toEqual(Array(8).fill(200));
    expect(
      await server.ctx.db.selectFrom('users').select('id').where('phone', '=', phone).execute(),
    ).toHaveLength(1);
  });

  it('refuses a wrong code and an unreadable identifier, each by name', async () => {
    expect(await verify(randomPhone(), {code: '000001'})).toMatchObject({
      status: 400,
      body: {code: 'wrong_code'},
    });
    for (const identifier of ['12345', 'ama@', '08031234567']) {
      expect((await server.anonymous.post('/auth/start', {identifier})).body.code).toBe(
        'invalid_identifier',
      );
    }
  });
});

describe('tokens', () => {
  it('expire after 15 minutes, and one kind never serves as the other', async () => {
    const user = await server.signUp({pin: false});
    const {accessToken, refreshToken} = user.tokens!;
    expect((await refresh(accessToken)).status).toBe(401);
    expect(
      (
        await new Client(server, {accessToken: refreshToken, refreshToken}).requestOnce(
          'GET',
          '/me',
        )
      ).status,
    ).toBe(401);

    server.clock.advance(15 * MINUTE - 1000);
    expect((await user.requestOnce('GET', '/me')).status).toBe(200);
    server.clock.advance(1000);
    expect((await user.requestOnce('GET', '/me')).status).toBe(401);
  });

  it('rotate, survive a lost reply, and retire once their successor is used', async () => {
    const first = (await server.signUp({pin: false})).tokens!.refreshToken;
    const lost = await refresh(first);
    const repeats = await Promise.all([refresh(first), refresh(first), refresh(first)]);
    expect(lost.body.refreshToken).not.toBe(first);
    for (const {body} of repeats) expect(body.refreshToken).toBe(lost.body.refreshToken);

    const third = await refresh(lost.body.refreshToken);
    expect((await refresh(first)).status).toBe(401);
    expect((await refresh(third.body.refreshToken)).status).toBe(200);
  });

  it('end at sign-out, for that device alone', async () => {
    const user = await server.signUp({pin: false});
    const other = await user.signInAgain();
    await user.ok('POST', '/auth/sign-out');
    expect((await user.get('/me')).status).toBe(401);
    expect((await other.get('/me')).status).toBe(200);
  });

  it('end by the device token, which can do nothing else, and can be repeated', async () => {
    const user = await server.signUp();
    const other = await user.signInAgain();
    await user.enrolDeviceKey();
    const {accessToken, deviceToken = ''} = user.tokens!;
    const revoke = async (token: string) =>
      (await server.anonymous.post('/auth/revoke', {deviceToken: token})).status;
    const holder = new Client(server, {accessToken: deviceToken, refreshToken: deviceToken});
    expect([(await holder.get('/me')).status, await revoke(accessToken)]).toEqual([401, 401]);
    expect((await user.get('/me')).status).toBe(200);

    expect([await revoke(deviceToken), await revoke(deviceToken)]).toEqual([200, 200]);
    expect((await user.get('/me')).status).toBe(401);
    expect((await other.ok('GET', '/me/devices')).items).toMatchObject([{current: true}]);
    expect(await server.ctx.db.selectFrom('deviceKeys').selectAll().execute()).toEqual([]);
  });

  it('say so when the account has been deleted', async () => {
    const user = await server.signUp({pin: false});
    await user.ok('POST', '/me/delete', {});
    expect((await refresh(user.tokens!.refreshToken)).body).toMatchObject({
      code: 'unauthorized',
      accountDeleted: true,
    });
  });

  it('end after 180 days unused', async () => {
    const user = await server.signUp({pin: false});
    server.clock.advance(179 * DAY);
    expect(await user.refresh()).toBe(true);
    server.clock.advance(180 * DAY);
    expect(await user.refresh()).toBe(false);
  });
});

describe('a retired refresh token', () => {
  const noticesOf = async (user: TestUser) => (await user.ok('GET', '/me/notices')).items;
  const REUSED = [{kind: 'token_reused', deviceLabel: 'First phone'}];

  async function rotate(client: Client, times: number) {
    for (let count = 0; count < times; count += 1) expect(await client.refresh()).toBe(true);
  }

  it('ends the sign-in for its thief too, and tells the other devices and the next one', async () => {
    const user = await server.signUp();
    const tablet = await user.signInAgain();
    const thief = new Client(server, user.tokens);
    await rotate(thief, 2);
    const socket = await thief.connect();
    const dropped = new Promise(resolve => socket.once('disconnect', resolve));
    server.clock.advance(5 * MINUTE);
    // Rotating again must not renew the older token's grace.
    await rotate(thief, 1);

    expect(await Promise.all([user.refresh(), user.refresh()])).toEqual([false, false]);
    await dropped;
    expect((await thief.get('/me')).status).toBe(401);
    expect(await noticesOf(tablet)).toMatchObject(REUSED);
    expect(await noticesOf(await user.signInAgain())).toMatchObject(REUSED);
    expect(await noticesOf(await user.signInAgain())).toEqual([]);
  });

  it('ends the sign-in if rapid rotations have pushed it out of the record', async () => {
    const user = await server.signUp({pin: false});
    const thief = new Client(server, user.tokens);
    await rotate(thief, 34);
    expect(await user.refresh()).toBe(false);
    expect((await thief.get('/me')).status).toBe(401);
  });

  it('is only refused as a late duplicate, however often the phone has rotated since', async () => {
    const user = await server.signUp({pin: false});
    const {refreshToken} = user.tokens!;
    await rotate(user, 1);
    server.clock.advance(DAY);
    await rotate(user, 10);
    server.clock.advance(5 * MINUTE - 1);
    expect((await refresh(refreshToken)).status).toBe(401);
    await rotate(user, 1);
    expect(await noticesOf(await user.signInAgain())).toEqual([]);
  });

  it('is not one whose reply was lost, however long ago', async () => {
    const user = await server.signUp({pin: false});
    await refresh(user.tokens!.refreshToken);
    server.clock.advance(30 * DAY);
    await rotate(user, 2);
  });
});
