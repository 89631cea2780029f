import {destinationLine, type Destination} from '@amps/core';
import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {useTestServer} from '../../../test';
import {fundingOf, phoneEnding} from '../../../test/funding';
import {inTransaction} from '../../platform/database';
import {eraseFunding} from './closing';
import {fundingSettings, railOf, requireCarrier} from './rails';

const server = useTestServer();
const {kenyan, topUp, withdraw, latest, wallet, atProvider} = fundingOf(server);
const bank = {
  kind: 'bank',
  bankName: 'Equity',
  accountNumber: '0123456789',
  accountName: 'Wanjiru Kamau',
} as const;

describe('a top-up', () => {
  it('is pending until the provider confirms, and then credited and announced', async () => {
    const user = await kenyan();
    const socket = await user.connect();
    const {body: topup} = await topUp(user, 50_000);
    await server.tick();
    expect(await latest(user, topup)).toMatchObject({type: 'topup', status: 'pending'});
    expect(await user.balance()).toBe(0);

    await server.tick(600);
    const providerRef = atProvider(topup.reference)[0]!.reference;
    expect(await latest(user, topup)).toMatchObject({status: 'completed', providerRef});
    await expect
      .poll(() => socket.received('wallet:update').at(-1)?.balance)
      .toEqual({currency: 'KES', availableMinor: 50_000});
  });

  it('credits nothing when declined, and says why', async () => {
    const user = await kenyan();
    const {body: topup} = await topUp(user, 50_000, '0001');
    await server.tick(2_000);
    expect(await latest(user, topup)).toMatchObject({status: 'failed', failureReason: 'declined'});
    expect(await user.balance()).toBe(0);
  });

  it('is made once for one key, however the number is written', async () => {
    const user = await kenyan();
    const idempotencyKey = randomUUID();
    const replies = await Promise.all(
      ['+254712345678', '0712 345 678', '\u200e+254 712-345678 '].map(phone =>
        topUp(user, 10_000, '', {idempotencyKey, phone}),
      ),
    );
    expect(new Set(replies.map(({body}) => body.id)).size).toBe(1);
    expect((await topUp(user, 10_000, '9999', {idempotencyKey})).body.code).toBe('key_reused');
    await server.tick(2_000);
    expect(atProvider(replies[0]!.body.reference)).toHaveLength(1);
    expect(await user.balance()).toBe(10_000);
  });

  it('sends 5000 francs as "5000"', async () => {
    const user = await server.signUp({country: 'SN'});
    const {body: topup} = await topUp(user, 5_000);
    await server.tick();
    expect(atProvider(topup.reference)).toMatchObject([{amount: '5000', currency: 'XOF'}]);
  });

  it('is refused for a cancelled key, a bad number or a locked PIN', async () => {
    const user = await kenyan(10_000);
    const idempotencyKey = randomUUID();
    await user.ok('POST', `/transactions/by-key/${idempotencyKey}/cancel`);
    expect((await topUp(user, 100, '5678', {idempotencyKey})).body.code).toBe('key_cancelled');
    expect((await topUp(user, 100, '', {phone: '12345'})).body.code).toBe('invalid_phone');
    for (let tries = 0; tries < 5; tries++)
      await withdraw(user, 100, '5678', {proof: {pin: '905172'}});
    expect((await topUp(user, 100)).body.code).toBe('pin_locked');
  });

  it('cannot be used to pester a phone', async () => {
    const user = await kenyan();
    for (let count = 0; count < 30; count++)
      expect((await topUp(user, 100, '0001')).status).toBe(200);
    expect((await topUp(user, 100)).body).toMatchObject({code: 'too_many_pending', final: true});
    await server.tick(3_600_000);
    expect((await topUp(user, 100)).status).toBe(200);
  });
});

describe('a withdrawal', () => {
  it('holds the money at once, and lets it go when the provider has paid', async () => {
    const user = await kenyan(50_000);
    const {body: withdrawal} = await withdraw(user, 20_000);
    expect(withdrawal).toMatchObject({status: 'pending', recipientName: '+254 •••• 5678'});
    expect(await wallet(user)).toMatchObject({availableMinor: 30_000, heldMinor: 20_000});
    await server.tick(2_000);
    expect((await latest(user, withdrawal)).status).toBe('completed');
    expect(await wallet(user)).toMatchObject({availableMinor: 30_000, heldMinor: 0});
  });

  it('of KES 100.50 is refused before any hold', async () => {
    const user = await kenyan(50_000);
    expect((await withdraw(user, 10_050)).body).toMatchObject({
      code: 'amount_step',
      limitMinor: 100,
      final: true,
    });
    expect(await wallet(user)).toMatchObject({availableMinor: 50_000, heldMinor: 0});
    expect(await user.ok('GET', '/rails/kes')).toMatchObject({enabled: true, stepMinor: 100});
  });

  it('cannot overdraw, even two at once', async () => {
    const user = await kenyan(10_000);
    const replies = await Promise.all([withdraw(user, 6_000), withdraw(user, 6_000)]);
    expect(replies.map(({body}) => body.code ?? body.status).sort()).toEqual([
      'insufficient_balance',
      'pending',
    ]);
  });

  it('has an hourly count of its own', async () => {
    const [user, friend] = [await kenyan(10_000), await kenyan()];
    for (let count = 0; count < 5; count++) expect((await withdraw(user, 100)).status).toBe(200);
    expect((await withdraw(user, 100)).body.code).toBe('hourly_limit');
    expect((await user.send(friend, 100)).status).toBe(200);
  });

  it('to a bank is approved by a signature over the whole account', async () => {
    const user = await kenyan(50_000);
    await user.enrolDeviceKey();
    const terms = {amountMinor: 10_000, currency: 'KES', idempotencyKey: randomUUID()};
    const proof = user.sign({
      ...terms,
      action: 'withdrawal',
      senderId: user.id,
      target: destinationLine(bank),
    });
    const to = (changes: object) =>
      user.post('/withdrawals', {...terms, proof, destination: {...bank, ...changes}});

    for (const changes of [
      {accountNumber: '9876543210'},
      {bankName: 'Other'},
      {bankCode: '68'},
      {accountName: 'Thief'},
    ]) {
      expect((await to(changes)).body.code).toBe('bad_signature');
    }
    const {body: withdrawal} = await to({accountNumber: '0123 456-789'});
    await server.tick(2_000);
    expect((await latest(user, withdrawal)).status).toBe('completed');
    expect(atProvider(withdrawal.reference)[0]!.creditParty).toContainEqual({
      key: 'bankaccountno',
      value: '0123456789',
    });
  });
});

describe('destinations', () => {
  it('are saved once money has moved, for their owner alone', async () => {
    const [user, other] = [await kenyan(50_000), await kenyan()];
    await withdraw(user, 100, '0001');
    await withdraw(user, 100, '', {destination: bank});
    await server.tick(2_000);
    await topUp(user, 100);
    await topUp(user, 100);
    await server.tick(2_000);
    const saved = async () => (await user.ok('GET', '/destinations')).items;
    const [latestUsed, earlier, ...rest] = await saved();
    expect([latestUsed.destination, earlier.destination, rest]).toEqual([
      {kind: 'mobile_money', phone: phoneEnding('5678')},
      bank,
      [],
    ]);

    expect((await other.delete(`/destinations/${earlier.id}`)).status).toBe(404);
    await user.ok('DELETE', `/destinations/${earlier.id}`);
    expect(await saved()).toEqual([latestUsed]);
    await inTransaction(server.ctx.db, tx => eraseFunding(server.ctx, tx, user.id));
    expect(await saved()).toEqual([]);
  });

  it("give their holder's name, 30 times an hour", async () => {
    const user = await kenyan();
    const ask = () =>
      user.post('/destinations/holder', {
        currency: 'KES',
        destination: {kind: 'mobile_money', phone: '0712345678'},
      });
    for (let count = 0; count < 30; count++)
      expect((await ask()).body).toEqual({status: 'found', name: 'Test Holder 5678'});
    expect((await ask()).body.code).toBe('rate_limited');
  });
});

it('switches off a live currency that has no provider, and keeps to the limits of one that has', () => {
  const rails = [{currency: 'GHS', minMinor: 100, maxMinor: 500_000}];
  const auth = {type: 'basic', username: 'u', password: 'p'};
  const provider = {name: 'live', url: 'https://provider.example/mm', accountId: '1', auth, rails};
  const env = {AMPS_MOBILE_MONEY: JSON.stringify([provider])};
  const ctx = {...server.ctx, config: {...server.ctx.config, sandbox: false, env}};
  const phone = {kind: 'mobile_money', phone: '+233241234567'} as const;
  const carry =
    (amountMinor: number, currency = 'GHS', party: Destination = phone) =>
    () =>
      requireCarrier(ctx, {amountMinor, currency}, party);

  expect(railOf(ctx, 'NGN')).toEqual({enabled: false, currency: 'NGN', reason: 'no_provider'});
  expect(carry(100, 'NGN')).toThrow('No provider');
  expect(carry(99)).toThrow('amount_below_minimum');
  expect(carry(500_001)).toThrow('amount_above_maximum');
  expect(carry(100, 'GHS', bank)).toThrow('bank_payouts_off');
  expect([carry(100)().name, carry(500_000)().name]).toEqual(['live', 'live']);
});

it('names a wrong provider setting without quoting it', () => {
  const {error} = fundingSettings(false).safeParse({AMPS_MOBILE_MONEY: '[{"password": hunter2'});
  expect(error?.issues).toMatchObject([{path: ['AMPS_MOBILE_MONEY'], message: 'must be JSON'}]);
});
