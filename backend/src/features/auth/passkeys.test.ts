import {describe, expect, it} from 'vitest';
import {PIN, randomPhone, useTestServer, type TestUser} from '../../../test';
import {softwarePasskey} from '../../../test/authenticator';
import {MINUTE} from '../../platform/clock';

const HOME = 'https://amps.example';
const CERTIFICATE = Array(32).fill('AB').join(':');
const ANDROID = `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString('base64url')}`;

const server = useTestServer({
  env: {
    AMPS_PUBLIC_URL: HOME,
    AMPS_ANDROID_CERTIFICATES: CERTIFICATE.toLowerCase(),
    AMPS_IOS_APP_IDS: 'TEAMID1234.com.example.amps',
  },
});

async function withPasskey(user?: TestUser) {
  user ??= await server.signUp();
  const passkey = softwarePasskey(HOME);
  await user.ok('POST', '/me/passkeys', {
    passkey: passkey.create(await user.ok('POST', '/me/passkeys/options', {pin: PIN})),
  });
  return {user, passkey, phone: user.profile.phone!};
}

const optionsFor = async (identifier: string) =>
  (await server.anonymous.ok('POST', '/auth/start', {identifier, method: 'passkey'}))
    .passkeyOptions;
const verify = (identifier: string, passkey: object) =>
  server.anonymous.post('/auth/verify', {identifier, passkey});

describe('signing in with a passkey', () => {
  it.each([HOME, ANDROID])('works from %s, once for each challenge', async origin => {
    const {user, passkey, phone} = await withPasskey();
    const assertion = passkey.get({...(await optionsFor(phone)), origin});

    expect((await verify(phone, assertion)).body.user.id).toBe(user.id);
    expect((await verify(phone, assertion)).body.code).toBe('bad_passkey');
    expect((await user.ok('GET', '/me/passkeys')).items).toMatchObject([
      {label: 'First phone', lastUsedAt: server.clock.now().toISOString()},
    ]);
  });

  it('offers the same options for any identifier', async () => {
    const {phone} = await withPasskey();
    expect(await optionsFor(phone)).toEqual({
      ...(await optionsFor(randomPhone())),
      challenge: expect.any(String),
    });
  });

  it("refuses another site, no user check, another's account or key, and a foreign or stale challenge", async () => {
    const {user, passkey, phone} = await withPasskey();
    const other = await withPasskey();
    const options = await optionsFor(phone);
    const refusals = [
      await verify(phone, passkey.get({...options, origin: 'https://amps.example.test'})),
      await verify(phone, passkey.get({...options, userVerified: false})),
      await verify(other.phone, passkey.get(await optionsFor(other.phone))),
      await verify(phone, {...other.passkey.get(options), id: passkey.get(options).id}),
      await verify(phone, passkey.get(await optionsFor(other.phone))),
      await verify(phone, passkey.get(await user.ok('POST', '/me/passkeys/options', {pin: PIN}))),
      await verify(phone, passkey.get({challenge: 'made-up'})),
    ];
    expect((await verify(phone, passkey.get(options))).status).toBe(200);

    const stale = await optionsFor(phone);
    server.clock.advance(5 * MINUTE);
    refusals.push(await verify(phone, passkey.get(stale)));
    expect(refusals.map(({body}) => body.code)).toEqual(Array(8).fill('bad_passkey'));
  });

  it.each(['removal', 'a PIN reset'])('stops after %s', async cause => {
    const {user, passkey, phone} = await withPasskey();
    const [{id}] = (await user.ok('GET', '/me/passkeys')).items;
    if (cause === 'removal') await user.ok('POST', `/me/passkeys/${id}/remove`, {pin: PIN});
    else await user.ok('POST', '/me/pin/reset', {recoveryCode: user.recoveryCode, pin: '739104'});
    expect((await verify(phone, passkey.get(await optionsFor(phone)))).body.code).toBe(
      'bad_passkey',
    );
  });
});

describe('adding a passkey', () => {
  it('needs the PIN where there is one, given by the same sign-in', async () => {
    const user = await server.signUp();
    const thief = await user.signInAgain();
    expect((await thief.post('/me/passkeys/options', {})).body.code).toBe('pin_required');
    expect((await thief.post('/me/passkeys/options', {pin: '135790'})).body.code).toBe('wrong_pin');

    for (const options of [
      await user.ok('POST', '/me/passkeys/options', {pin: PIN}),
      await optionsFor(user.profile.phone!),
    ]) {
      expect(
        (await thief.post('/me/passkeys', {passkey: softwarePasskey(HOME).create(options)})).body
          .code,
      ).toBe('bad_passkey');
    }
    expect(
      (await (await server.signUp({pin: false})).post('/me/passkeys/options', {})).status,
    ).toBe(200);
  });

  it('stops at ten', async () => {
    const user = await server.signUp();
    for (let added = 0; added < 10; added += 1) await withPasskey(user);
    expect((await user.post('/me/passkeys/options', {pin: PIN})).body.code).toBe('passkey_limit');
  });
});

it('tells Android and iOS which apps belong to the domain', async () => {
  expect(await server.anonymous.ok('GET', '/.well-known/assetlinks.json')).toMatchObject([
    {
      relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
      target: {sha256_cert_fingerprints: [CERTIFICATE]},
    },
  ]);
  expect(await server.anonymous.ok('GET', '/.well-known/apple-app-site-association')).toEqual({
    webcredentials: {apps: ['TEAMID1234.com.example.amps']},
  });
});
