import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {credit, PIN, useTestServer, type Reply} from '../../../test';
import {HOUR, MINUTE} from '../../platform/clock';

const server = useTestServer({env: {AMPS_AMOUNT_LIMITS: 'GHS=1000'}});
const pair = (balance = 10_000) =>
  Promise.all([
    server.signUp({balance, displayName: 'Ada Obi'}),
    server.signUp({displayName: 'Kofi Mensah', pin: false}),
  ]);
const newKey = () => ({idempotencyKey: randomUUID()});
const byKey = ({idempotencyKey}: {idempotencyKey: string}) =>
  `/transactions/by-key/${idempotencyKey}`;
const outcomeOf = ({body}: Reply): string => body.code ?? body.status;
const wrongPin = {proof: {pin: '905172'}};

test('both parties get the same receipt and their own balance, at once', async () => {
  const [ada, kofi] = await pair();
  const stranger = await server.signUp({pin: false});
  const [adaSocket, kofiSocket] = await Promise.all([ada.connect(), kofi.connect()]);
  const {body: sent} = await ada.send(kofi, 2500, {note: ' Lunch '});
  const received = await kofi.ok('GET', `/transactions/${sent.id}`);

  const names = {senderName: 'Ada Obi', recipientName: 'Kofi Mensah'};
  const receipt = {...names, amountMinor: 2500, feeMinor: 0, note: 'Lunch', status: 'completed'};
  expect(sent).toMatchObject({...receipt, type: 'transfer_out', returnable: false});
  expect(received).toMatchObject({...receipt, type: 'transfer_in', reference: sent.reference});
  expect(received.idempotencyKey).not.toBe(sent.idempotencyKey);
  await expect
    .poll(() => adaSocket.received('wallet:update'))
    .toEqual([{transaction: sent, balance: {currency: 'NGN', availableMinor: 7500}}]);
  await expect
    .poll(() => kofiSocket.received('wallet:update'))
    .toEqual([{transaction: received, balance: {currency: 'NGN', availableMinor: 2500}}]);
  expect((await stranger.get(`/transactions/${sent.id}`)).status).toBe(404);
  expect((await kofi.get(byKey(sent))).status).toBe(404);
});

test('the recipient keeps the currency that was sent, apart from her own', async () => {
  const [ada, kofi] = await pair();
  await credit(server.ctx, ada.id, 5000, 'XOF');
  expect(outcomeOf(await ada.send(kofi, 5000, {currency: 'XAF'}))).toBe('insufficient_balance');
  await ada.send(kofi, 5000, {currency: 'xof'});
  expect((await kofi.ok('GET', '/wallet')).balances).toMatchObject([
    {currency: 'NGN', availableMinor: 0},
    {currency: 'XOF', availableMinor: 5000},
  ]);
});

test('the confirmation learns of a first-time recipient and of a repeat', async () => {
  const [ada, kofi] = await pair();
  const describeKofi = () => ada.ok('GET', `/wallet/recipients/${kofi.id}`);
  expect(await describeKofi()).toMatchObject({firstTime: true, recentTransfers: []});
  await ada.send(kofi, 100);
  expect(await describeKofi()).toMatchObject({recentTransfers: [{amountMinor: 100}]});
  await server.tick(10 * MINUTE);
  expect(await describeKofi()).toMatchObject({firstTime: false, recentTransfers: []});
  expect((await ada.ok('GET', '/wallet/recipients')).items).toMatchObject([{id: kofi.id}]);
});

describe('an idempotency key', () => {
  test('finds a payment whose reply was lost, after a restart', async () => {
    const [[ada, kofi], key] = [await pair(), newKey()];
    expect((await ada.get(byKey(key))).status).toBe(404);
    const {body} = await ada.send(kofi, 2500, key);
    await server.restart();
    const sameReceipt = {id: body.id, reference: body.reference, status: 'completed'};
    expect(await ada.ok('GET', byKey(key))).toMatchObject(sameReceipt);
    const shouted = {idempotencyKey: key.idempotencyKey.toUpperCase()};
    expect((await ada.send(kofi, 2500, shouted)).body).toMatchObject(sameReceipt);
    expect(await ada.balance()).toBe(7500);
  });

  test('is refused for any other payment, and belongs to one user', async () => {
    const [[ada, kofi], [other], key] = [await pair(), await pair(), newKey()];
    await ada.send(kofi, 2500, key);
    const reuses = [
      await ada.send(kofi, 2600, key),
      await ada.send(other, 2500, key),
      await ada.send(kofi, 2500, {...key, currency: 'XOF'}),
    ];
    expect(reuses.map(outcomeOf)).toEqual(['key_reused', 'key_reused', 'key_reused']);
    expect(outcomeOf(await other.send(kofi, 100, key))).toBe('completed');
    expect(await kofi.balance()).toBe(2600);
  });

  test('keeps a refusal even when the payment could now be made', async () => {
    const [[ada, kofi], key] = [await pair(100), newKey()];
    const refusal = {code: 'insufficient_balance', availableMinor: 100, final: true};
    expect((await ada.send(kofi, 500, key)).body).toMatchObject(refusal);
    await credit(server.ctx, ada.id, 1000, 'NGN');
    expect((await ada.send(kofi, 500, key)).body).toMatchObject(refusal);
    expect((await ada.get(byKey(key))).body).toMatchObject(refusal);
    expect((await ada.post(`${byKey(key)}/cancel`)).body).toMatchObject(refusal);
    expect((await kofi.ok('GET', '/transactions')).items).toEqual([]);
  });

  test('is not used up by a wrong PIN', async () => {
    const [[ada, kofi], key] = [await pair(), newKey()];
    const {body} = await ada.send(kofi, 500, {...key, ...wrongPin});
    expect([body.code, body.final]).toEqual(['wrong_pin', undefined]);
    expect(outcomeOf(await ada.send(kofi, 500, key))).toBe('completed');
  });

  test('once cancelled stops a late request, but a cancel cannot stop a payment', async () => {
    const [[ada, kofi], key] = [await pair(), newKey()];
    expect(await ada.ok('POST', `${byKey(key)}/cancel`)).toEqual({cancelled: true});
    const late = await ada.send(kofi, 500, key);
    expect(late.body).toMatchObject({code: 'key_cancelled', final: true});
    const {body: sent} = await ada.send(kofi, 700);
    expect(await ada.ok('POST', `${byKey(sent)}/cancel`)).toEqual(sent);
    expect(await kofi.balance()).toBe(700);
  });

  test('replays without spending a PIN try, and during a lockout', async () => {
    const [[ada, kofi], key] = [await pair(), newKey()];
    await ada.enrolDeviceKey();
    const terms = {senderId: ada.id, target: kofi.id, amountMinor: 500, currency: 'NGN', ...key};
    const signed = {...key, proof: ada.sign({action: 'transfer', ...terms})};
    const {body: sent} = await ada.send(kofi, 500, signed);
    expect((await ada.send(kofi, 500, {...key, ...wrongPin})).body).toEqual(sent);
    for (const triesLeft of [4, 3, 2, 1, 0]) {
      expect((await ada.send(kofi, 1, wrongPin)).body).toMatchObject({triesLeft});
    }
    expect(outcomeOf(await ada.send(kofi, 1))).toBe('pin_locked');
    expect((await ada.send(kofi, 500, key)).body).toEqual(sent);
    expect((await ada.send(kofi, 500, signed)).body).toEqual(sent);
    expect(await kofi.balance()).toBe(500);
  });
});

describe('requests at the same moment', () => {
  test('50 with one key make one debit', async () => {
    const [[ada, kofi], key] = [await pair(), newKey()];
    await ada.enrolDeviceKey();
    const terms = {senderId: ada.id, target: kofi.id, amountMinor: 2500, currency: 'NGN', ...key};
    const proofs = [{pin: PIN}, ...Array(9).fill(ada.sign({action: 'transfer', ...terms}))];
    const replies = await Promise.all(
      Array.from({length: 50}, (_, at) => ada.send(kofi, 2500, {...key, proof: proofs[at % 10]})),
    );
    expect(replies.map(outcomeOf)).toEqual(Array(50).fill('completed'));
    expect(new Set(replies.map(({body}) => body.id)).size).toBe(1);
    expect(await ada.balance()).toBe(7500);
  });

  test('20 keys make five transfers', async () => {
    const [ada, kofi] = await pair();
    const replies = await Promise.all(Array.from({length: 20}, () => ada.send(kofi, 100)));
    const expected = [...Array(5).fill('completed'), ...Array(15).fill('hourly_limit')];
    expect(replies.map(outcomeOf).sort()).toEqual(expected);
    expect(await kofi.balance()).toBe(500);
  });
});

describe('limits', () => {
  test('the amount limit is inclusive, and can be set for a currency', async () => {
    const [ada, kofi] = await pair(2_000_000);
    const refusal = {code: 'amount_limit', limitMinor: 500_000};
    expect((await ada.send(kofi, 500_001)).body).toMatchObject(refusal);
    expect(outcomeOf(await ada.send(kofi, 500_000))).toBe('completed');
    const cedis = await ada.send(kofi, 1001, {currency: 'GHS'});
    expect(cedis.body).toMatchObject({code: 'amount_limit', limitMinor: 1000});
  });

  test('the hour rolls, and counts only accepted transfers', async () => {
    const [ada, kofi] = await pair();
    const retryAt = new Date(server.clock.now().getTime() + HOUR).toISOString();
    await ada.send(kofi, 1);
    await server.tick(20 * MINUTE);
    expect(outcomeOf(await ada.send(kofi, 20_000))).toBe('insufficient_balance');
    for (let sent = 1; sent < 5; sent++) await ada.send(kofi, 1);
    const {transfers} = await ada.ok('GET', '/wallet');
    expect(transfers).toEqual({perHour: 5, left: 0, nextAt: retryAt});
    await server.tick(40 * MINUTE - 1);
    expect((await ada.send(kofi, 1)).body).toMatchObject({code: 'hourly_limit', retryAt});
    await server.tick(1);
    expect(outcomeOf(await ada.send(kofi, 1))).toBe('completed');
    expect(outcomeOf(await ada.send(kofi, 1))).toBe('hourly_limit');
    expect(await kofi.balance()).toBe(6);
  });
});

test('no money goes to oneself, nobody or a closed account, or leaves a frozen one', async () => {
  const [[ada, kofi], [, closed]] = [await pair(), await pair()];
  await closed.ok('POST', '/me/delete', {});
  expect(outcomeOf(await ada.send(ada, 1))).toBe('self_transfer');
  expect(outcomeOf(await ada.send({id: randomUUID()}, 1))).toBe('recipient_not_found');
  expect(outcomeOf(await ada.send(closed, 1))).toBe('recipient_not_found');
  await ada.ok('POST', '/me/freeze', {});
  expect((await ada.send(kofi, 1)).body).toMatchObject({code: 'frozen', final: true});
  expect(await ada.balance()).toBe(10_000);
});

test('a bad request names its field and changes nothing', async () => {
  const [[ada, kofi], key] = [await pair(), newKey()];
  const badValues = {
    amountMinor: [0, -100, 10.5, 2 ** 53, 1e21, 1e12, '100', null, [100], undefined],
    currency: ['USD', '', 566],
    recipientId: ['kofi', null],
    idempotencyKey: ['', 'key', undefined],
    note: ['x'.repeat(141), 'a\u0000b', '\ud800', {}],
    proof: [true, {}, {pin: 482913}, {biometric: true}, undefined],
  };
  for (const [field, values] of Object.entries(badValues)) {
    for (const value of values) {
      const {status, body} = await ada.send(kofi, 100, {...key, [field]: value});
      expect([status, body.code], `${field}: ${body.detail}`).toEqual([400, 'invalid_request']);
      expect(body.errors[0].field).toContain(field);
    }
  }
  for (const text of ['{"amountMinor":', '[]', 'null', '']) {
    expect(outcomeOf(await ada.post('/transfers', text))).toBe('invalid_request');
  }
  const oversized = await ada.send(kofi, 100, {...key, note: 'x'.repeat(140_000)});
  expect([oversized.status, oversized.body.code]).toEqual([413, 'too_large']);
  expect((await ada.get(byKey(key))).status).toBe(404);
  expect(await ada.balance()).toBe(10_000);
});
