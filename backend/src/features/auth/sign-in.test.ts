import {describe, expect, it} from 'vitest';
import {Client, randomPhone, useTestServer} from '../../../test';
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

  it('end after 180 days unused', async () => {
    const user = await server.signUp({pin: false});
    server.clock.advance(179 * DAY);
    expect(await user.refresh()).toBe(true);
    server.clock.advance(180 * DAY);
    expect(await user.refresh()).toBe(false);
  });
});
