import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {credit, PIN, useTestServer, type TestUser} from '../../../test';

const server = useTestServer();

async function paid() {
  const [sender, recipient] = await Promise.all([
    server.signUp({balance: 10_000}),
    server.signUp(),
  ]);
  const {body: transfer} = await sender.send(recipient, 2500);
  const balances = async () => [await sender.balance(), await recipient.balance()];
  return {sender, recipient, transfer, balances};
}

const giveBack = (user: TestUser, {id}: {id: string}, overrides: object = {}) =>
  user.post(`/transactions/${id}/return`, {
    idempotencyKey: randomUUID(),
    proof: {pin: PIN},
    ...overrides,
  });

describe('a return', () => {
  test('moves the money back once, and the original reads reversed for both', async () => {
    const {sender, recipient, transfer, balances} = await paid();
    const socket = await sender.connect();
    const {body: back} = await giveBack(recipient, transfer);
    expect(back).toMatchObject({action: 'return', amountMinor: 2500, relatedId: transfer.id});
    for (const party of [sender, recipient]) {
      const original = await party.ok('GET', `/transactions/${transfer.id}`);
      expect(original).toMatchObject({status: 'reversed', returnable: false});
    }
    await expect
      .poll(() => socket.received('wallet:update').map(({transaction}) => transaction.status))
      .toEqual(['completed', 'reversed']);

    const replay = await giveBack(recipient, transfer, {idempotencyKey: back.idempotencyKey});
    expect(replay.body).toEqual(back);
    const second = await giveBack(recipient, transfer);
    expect(second.body).toMatchObject({code: 'not_returnable', final: true});
    expect((await giveBack(sender, back)).body.code).toBe('not_returnable');
    expect(await balances()).toEqual([10_000, 0]);
    expect((await recipient.ok('GET', '/wallet')).transfers.left).toBe(5);
  });

  test("needs the recipient's own approval, and a transfer", async () => {
    const {sender, recipient, transfer, balances} = await paid();
    expect((await giveBack(sender, transfer)).body.code).toBe('not_returnable');
    expect((await giveBack(await server.signUp(), transfer)).status).toBe(404);
    const guessed = await giveBack(recipient, transfer, {proof: {pin: '905172'}});
    expect(guessed.body.code).toBe('wrong_pin');
    const topUp = await credit(server.ctx, recipient.id, 100, 'NGN');
    expect((await giveBack(recipient, topUp)).body.code).toBe('not_returnable');
    expect(await balances()).toEqual([7500, 2600]);
  });

  test('is in full or not at all', async () => {
    const {sender, recipient, transfer} = await paid();
    await recipient.send(sender, 1);
    const {body} = await giveBack(recipient, transfer);
    expect(body).toMatchObject({code: 'insufficient_balance', availableMinor: 2499, final: true});
    expect((await recipient.ok('GET', `/transactions/${transfer.id}`)).returnable).toBe(true);
  });

  test('tapped twice gives one receipt', async () => {
    const {recipient, transfer, balances} = await paid();
    const key = {idempotencyKey: randomUUID()};
    const [first, second] = await Promise.all([1, 2].map(() => giveBack(recipient, transfer, key)));
    expect(first!.body.status).toBe('completed');
    expect(second!.body).toEqual(first!.body);
    expect(await balances()).toEqual([10_000, 0]);
  });

  test('and reversals at the same moment pay back once', async () => {
    const {recipient, transfer, balances} = await paid();
    // With money to spare, only the rule itself can stop a second undoing.
    await credit(server.ctx, recipient.id, 50_000, 'NGN');
    await recipient.enrolDeviceKey();
    const terms = {senderId: recipient.id, target: transfer.id, amountMinor: 2500, currency: 'NGN'};
    const returns = [randomUUID(), randomUUID(), randomUUID()].map(async idempotencyKey => {
      const proof = recipient.sign({action: 'return', ...terms, idempotencyKey});
      return (await giveBack(recipient, transfer, {idempotencyKey, proof})).body.code ?? 'done';
    });
    const reversals = [1, 2, 3].map(() =>
      server.operate('reverse', [transfer.reference]).then(
        () => 'done',
        (error: {code: string}) => error.code,
      ),
    );
    const outcomes = await Promise.all([...returns, ...reversals]);
    expect(outcomes.sort()).toEqual(['done', ...Array(5).fill('not_returnable')]);
    expect(await balances()).toEqual([10_000, 50_000]);
  });
});

describe('the operator', () => {
  test('reverses through a freeze, after which the recipient cannot return', async () => {
    const {recipient, transfer, balances} = await paid();
    await recipient.ok('POST', '/me/freeze', {});
    await server.operate('reverse', [transfer.reference.toLowerCase().replaceAll('-', ' ')]);
    expect((await giveBack(recipient, transfer)).body.code).toBe('not_returnable');
    expect(await balances()).toEqual([10_000, 0]);
  });

  test('covers a shortfall only when told to, and both tries are logged', async () => {
    const {recipient, transfer, balances} = await paid();
    await recipient.send(await server.signUp({pin: false}), 2000);
    const reverse = (options = {}) => server.operate('reverse', [transfer.reference], options);
    await expect(reverse()).rejects.toThrow('--cover-shortfall');
    expect(await balances()).toEqual([7500, 500]);
    const {report} = await reverse({coverShortfall: true});
    expect(await balances()).toEqual([10_000, 0]);

    const reversal = /by (\S+)\.$/.exec(report as string)![1]!;
    expect((await server.operate('payment', [reversal])).report).toMatchObject({
      action: 'reversal',
      entries: [
        {account: 'operator/NGN/losses', amountMinor: -2000},
        {account: `${recipient.id}/NGN/available`, amountMinor: -500},
        {amountMinor: 2500},
      ],
    });
    const log = await server.ctx.db.selectFrom('operatorLog').selectAll().orderBy('id').execute();
    expect(log.slice(-3)).toMatchObject([
      {command: 'reverse', reason: 'A test', outcome: expect.stringMatching(/^failed/)},
      {command: 'reverse', reason: 'A test', outcome: 'done'},
      {command: 'payment', outcome: 'done'},
    ]);
  });

  test("sees no receipt's secret, and is told what is wrong with a reference", async () => {
    const {sender, transfer} = await paid();
    const {report} = await server.operate('payment', [transfer.reference]);
    expect(report).toMatchObject({id: transfer.id});
    expect(JSON.stringify(report)).not.toContain(transfer.receiptUrl.split('/').at(-2));
    await expect(server.operate('payment', ['0000-0000-0000'])).rejects.toThrow('No payment');
    await expect(server.operate('reverse', ['oops'])).rejects.toThrow('12 letters and digits');
    const topUp = await credit(server.ctx, sender.id, 100, 'NGN');
    await expect(server.operate('reverse', [topUp.reference])).rejects.toThrow('Only a transfer');
  });
});
