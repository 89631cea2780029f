import {LANGUAGES} from '@amps/core';
import {beforeEach, describe, expect, it} from 'vitest';
import {Client, randomPhone, useTestServer} from '../../../test';
import {useLiveSettings} from '../../../test/live';
import {DAY, HOUR, MINUTE, SECOND} from '../../platform/clock';

const {centre, mail, secrets, senders} = await useLiveSettings();

describe('live sign-in', () => {
  const server = useTestServer({
    sandbox: false,
    env: {
      ...secrets,
      ...senders,
      AMPS_SMS_COUNTRIES: 'NG, gh',
      AMPS_SMS_PER_BLOCK_HOUR: '6',
      AMPS_SMS_PER_COUNTRY_HOUR: '12',
      AMPS_SMS_PER_DAY: '15',
      AMPS_CODES_PER_ADDRESS_HOUR: '25',
      AMPS_TRUSTED_PROXIES: '127.0.0.1',
    },
  });
  beforeEach(() => {
    server.clock.advance(DAY);
    centre.mood = 'accept';
    centre.messages.length = 0;
  });

  const start = (identifier: string, more = {}) =>
    server.anonymous.post('/auth/start', {identifier, ...more});
  const verify = (identifier: string, code: string) =>
    server.anonymous.post('/auth/verify', {identifier, code});
  const accepted = (replies: {status: number}[]) =>
    replies.filter(({status}) => status === 200).length;

  async function codeFor(phone: string) {
    expect((await start(phone)).status).toBe(200);
    return /\d{6}/.exec(centre.messages.findLast(({to}) => to === phone)!.text)![0];
  }

  it('signs in with the code from an SMS, once, and never with 000000', async () => {
    const phone = randomPhone();
    expect((await verify(phone, '000000')).body.code).toBe('wrong_code');
    const code = await codeFor(phone);
    expect((await verify(phone, '000000')).body.code).toBe('wrong_code');
    expect((await verify(randomPhone(), code)).body.code).toBe('wrong_code');

    const pasted = `${code.slice(0, 3)} ${code.slice(3)}`;
    expect(accepted(await Promise.all([1, 2, 3].map(() => verify(phone, pasted))))).toBe(1);
    expect((await verify(phone, code)).body.code).toBe('wrong_code');
  });

  it('signs in with the code from an e-mail', async () => {
    await start('Ama@Example.com');
    const {to, raw} = mail.messages.at(-1)!;
    expect(to).toEqual(['ama@example.com']);
    expect(
      (await verify('ama@example.com', /^(\d{6}) is your Amps code/m.exec(raw)![1]!)).status,
    ).toBe(200);
  });

  it('writes each language in one SMS of the cheap alphabet', async () => {
    for (const language of LANGUAGES) await start(randomPhone(), {language});
    expect(new Set(centre.messages.map(({text}) => text.slice(6))).size).toBe(3);
    expect(centre.messages.map(({pdu}) => pdu.data_coding)).toEqual([0, 0, 0]);
  });

  it('lets a code last five minutes, even if another is sent, or until one is used', async () => {
    const [ama, kofi] = [randomPhone(), randomPhone()];
    const [amas, kofis] = [await codeFor(ama), await codeFor(kofi)];
    server.clock.advance(5 * MINUTE - 1);
    expect((await verify(ama, amas)).status).toBe(200);
    server.clock.advance(1);
    expect((await verify(kofi, kofis)).body.code).toBe('wrong_code');

    const earlier = await codeFor(kofi);
    server.clock.advance(30 * SECOND);
    const latest = await codeFor(kofi);
    expect((await verify(kofi, earlier)).status).toBe(200);
    expect((await verify(kofi, latest)).body.code).toBe('wrong_code');
  });

  it('counts a guess against every live code, and gives a new code its own five tries', async () => {
    const phone = randomPhone();
    const guess = (times: number) =>
      Promise.all(Array.from({length: times}, () => verify(phone, '000000')));
    const first = await codeFor(phone);
    await guess(3);
    server.clock.advance(30 * SECOND);
    const second = await codeFor(phone);
    await guess(2);
    expect((await verify(phone, first)).body.code).toBe('wrong_code');
    await guess(1);
    expect((await verify(phone, second)).status).toBe(200);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i parallel wrong tries answers the right code with %i', async (tries, status) => {
    const phone = randomPhone();
    const code = await codeFor(phone);
    await Promise.all(Array.from({length: tries}, () => verify(phone, '000000')));
    expect((await verify(phone, code)).status).toBe(status);
  });

  it('stores neither the code nor the number', async () => {
    const phone = randomPhone();
    const code = await codeFor(phone);
    const rows = await server.ctx.db.selectFrom('signInCodes').selectAll().execute();
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${phone.slice(1)}`));
  });

  it('answers alike whether or not the account exists', async () => {
    const known = randomPhone();
    const {body: tokens} = await verify(known, await codeFor(known));
    await new Client(server, tokens).ok('PUT', '/me', {
      displayName: 'Ama',
      handle: 'ama',
      country: 'NG',
    });
    server.clock.advance(DAY);

    const story = async (phone: string) =>
      [await start(phone), await start(phone), await verify(phone, '000000')].map(({text}) => text);
    expect(await story(known)).toEqual(await story(randomPhone()));
  });

  it('says so when the SMS centre refuses, and works again afterwards', async () => {
    centre.mood = 'throttle';
    expect(await start(randomPhone())).toMatchObject({status: 503, body: {code: 'code_not_sent'}});
    centre.mood = 'accept';
    expect((await start(randomPhone())).status).toBe(200);
  });

  it('sends one number a code each 30 seconds, five an hour and ten a day', async () => {
    const phone = randomPhone();
    await Promise.all(Array.from({length: 20}, () => start(phone)));
    expect(centre.messages).toHaveLength(1);
    expect((await start(phone)).headers.get('retry-after')).toBe('30');

    for (const total of [5, 10, 10]) {
      for (let ask = 0; ask < 7; ask += 1) {
        server.clock.advance(MINUTE);
        await start(phone);
      }
      expect(centre.messages).toHaveLength(total);
      server.clock.advance(HOUR);
    }
  });

  it('caps the bill by block of numbers, by country and by day, with a fifth in reserve', async () => {
    const burst = async (count: number, phone: (index: number) => string) =>
      accepted(await Promise.all(Array.from({length: count}, (_, index) => start(phone(index)))));

    expect(await burst(8, index => `+234803555000${index}`)).toBe(5);
    expect(await burst(8, index => `+23480360${index}1234`)).toBe(5);
    expect(await burst(8, index => `+2332412${index}4567`)).toBe(2);
    expect(centre.messages).toHaveLength(12);
  });

  it("counts each client's own address behind the proxy", async () => {
    const from = (address: string, index: number) =>
      server.anonymous.request(
        'POST',
        '/auth/start',
        {identifier: `user${index}@example.com`},
        {'x-forwarded-for': `192.0.2.${index}, ${address}`},
      );
    expect(
      accepted(
        await Promise.all(Array.from({length: 27}, (_, index) => from('198.51.100.1', index))),
      ),
    ).toBe(20);
    expect((await from('198.51.100.2', 99)).status).toBe(200);
  });

  it('sends nothing to a country that is not served, or for a passkey', async () => {
    for (const phone of ['+254712345678', '+447400123456'])
      expect((await start(phone)).status).toBeGreaterThanOrEqual(400);
    expect((await start('+254712345678')).body.code).toBe('channel_unavailable');
    expect((await start(randomPhone(), {method: 'passkey'})).body.passkeyOptions.rpId).toBe(
      'amps.example',
    );
    expect(centre.messages).toEqual([]);
  });

  it('is ready, says that it is live, and sets security headers', async () => {
    const {body, headers} = await server.anonymous.get('/health');
    expect(body).toEqual({status: 'ready', sandbox: false});
    expect(server.app.sandbox).toBeUndefined();
    expect(headers.get('strict-transport-security')).toContain('max-age=');
    expect(headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('cache-control')).toBe('no-store');
  });
});
