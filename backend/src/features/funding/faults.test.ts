import {afterEach, describe, expect, it, onTestFinished, vi} from 'vitest';
import {onPostgres, useTestServer} from '../../../test';
import {fundingOf} from '../../../test/funding';
import {createApp} from '../../app';
import {DAY, HOUR, MINUTE} from '../../platform/clock';
import {recordOutcome} from './outcomes';
import {providersOf} from './rails';

const server = useTestServer({env: {AMPS_LOG_LEVEL: 'error'}});
const {kenyan, topUp, withdraw, latest, wallet, provider, atProvider, rewrite, reviewsOf} =
  fundingOf(server);
const requestOf = (reference: string) =>
  server.ctx.db
    .selectFrom('providerRequests')
    .selectAll()
    .where('reference', '=', reference)
    .executeTakeFirstOrThrow();

afterEach(() => {
  provider().faults = {};
});

describe('a provider that misbehaves', () => {
  it('credits once when success arrives three times at once', async () => {
    const user = await kenyan();
    const {body: topup} = await topUp(user, 10_000, '0004');
    await server.tick(2_000);
    await rewrite(topup.reference, {callbacksOwed: 3});
    await server.tick(2_000);
    expect(await user.balance()).toBe(10_000);
    expect(await reviewsOf(topup.reference)).toEqual([]);
  });

  it('releases once when a poll and a callback report failure together', async () => {
    const user = await kenyan(50_000);
    await withdraw(user, 20_000, '0006');
    const {body: withdrawal} = await withdraw(user, 20_000, '0001');
    await server.tick();
    const request = await requestOf(withdrawal.reference);
    const failure = {
      state: 'failed',
      reason: 'declined',
      providerRef: null,
      atTheDoor: false,
    } as const;
    await Promise.all([
      server.tick(2_000),
      ...[1, 2, 3].map(() => recordOutcome(server.ctx, request, failure)),
    ]);
    expect((await latest(user, withdrawal)).status).toBe('failed');
    expect(await wallet(user)).toMatchObject({availableMinor: 30_000, heldMinor: 20_000});
  });

  it('completes, and never refunds, a withdrawal that was paid before the provider hung', async () => {
    const user = await kenyan(50_000);
    provider().faults.callback = () => 0;
    const {body: withdrawal} = await withdraw(user, 20_000, '0003');
    await server.tick();
    expect((await latest(user, withdrawal)).status).toBe('pending');
    expect(await wallet(user)).toMatchObject({availableMinor: 30_000, heldMinor: 20_000});
    await server.tick(2_000);
    expect((await latest(user, withdrawal)).status).toBe('completed');
    expect(await wallet(user)).toMatchObject({availableMinor: 30_000, heldMinor: 0});
    expect(atProvider(withdrawal.reference)).toHaveLength(1);
  });

  it('resumes polling after a restart when no callback comes', async () => {
    const user = await kenyan();
    const {body: topup} = await topUp(user, 10_000, '0002');
    await server.restart();
    expect((await latest(user, topup)).status).toBe('pending');
    await server.tick(2_000);
    await server.tick(MINUTE);
    expect(await user.balance()).toBe(10_000);
  });

  it.each([
    ['with a callback', 1, 0],
    ['in silence', 0, 10 * MINUTE],
  ])(
    'queues for review a payment reported failed and then paid, %s',
    async (_how, callbacksOwed, wait) => {
      const user = await kenyan();
      const {body: topup} = await topUp(user, 10_000, '0001');
      await server.tick(2_000);
      await rewrite(topup.reference, {result: 'completed', callbacksOwed});
      await server.tick(wait);
      expect(await reviewsOf(topup.reference)).toEqual(['contradiction']);
      expect(await user.balance()).toBe(0);
    },
  );

  it.each([
    ['UGX 3,800', {amount: '3800'}],
    ['another currency', {currency: 'RWF'}],
    ['a fraction more', {amount: '380000.5'}],
  ])('credits nothing when UGX 380,000 is confirmed as %s', async (_what, changes) => {
    const user = await server.signUp({country: 'UG'});
    const {body: topup} = await topUp(user, 380_000);
    await rewrite(topup.reference, changes);
    await server.tick(2_000);
    expect((await latest(user, topup)).status).toBe('pending');
    expect(await user.balance()).toBe(0);
    expect(await reviewsOf(topup.reference)).toEqual(['mismatch']);
  });

  it.each(['down', 'lose_request', 'lose_reply'] as const)(
    'pays once after the fault "%s"',
    async fault => {
      const user = await kenyan(50_000);
      provider().faults = {call: () => fault, callback: () => 0};
      const {body: withdrawal} = await withdraw(user, 20_000);
      await server.tick(MINUTE);
      expect(await wallet(user)).toMatchObject({availableMinor: 30_000, heldMinor: 20_000});
      provider().faults = {};
      await server.tick(MINUTE);
      await server.tick(MINUTE);
      expect((await latest(user, withdrawal)).status).toBe('completed');
      expect(atProvider(withdrawal.reference)).toHaveLength(1);
    },
  );

  it('does not take the refusal of a repeat for the failure of the first attempt', async () => {
    const user = await kenyan(50_000);
    provider().faults.call = () => 'down';
    const {body: withdrawal} = await withdraw(user, 20_000, '0006');
    await server.tick();
    provider().faults = {};
    await server.tick(MINUTE);
    const refusal = {
      state: 'failed',
      reason: 'provider_limit',
      providerRef: null,
      atTheDoor: true,
    } as const;
    await recordOutcome(server.ctx, await requestOf(withdrawal.reference), refusal);
    expect(await wallet(user)).toMatchObject({heldMinor: 20_000});
    expect(await reviewsOf(withdrawal.reference)).toEqual(['resend_refused']);
  });

  it.each([
    ['over a limit', {errorCategory: 'businessRule', errorCode: 'dailyValueLimitExceeded'}],
    ['with no reason', undefined],
  ])('keeps holding a paid withdrawal whose repeat is taken and fails %s', async (_, error) => {
    const user = await kenyan(50_000);
    const {client} = providersOf(server.ctx).get('KES');
    const get = client.get.bind(client);
    const stateOfRepeat = status => ({
      status: 200,
      body: {serverCorrelationId: 'repeat', status, error},
    });
    onTestFinished(() => void vi.restoreAllMocks());
    provider().faults = {call: () => 'lose_reply', callback: () => 0};
    const {body: withdrawal} = await withdraw(user, 20_000);
    await server.tick();
    provider().faults = {callback: () => 0};

    let isFirstOnRecord = false;
    vi.spyOn(client, 'post').mockResolvedValue(stateOfRepeat('pending'));
    vi.spyOn(client, 'get').mockImplementation(async (path, signal) => {
      if (path === 'requeststates/repeat') return stateOfRepeat('failed');
      return isFirstOnRecord ? get(path, signal) : {status: 404};
    });
    await server.tick(MINUTE);
    await server.tick(MINUTE);
    expect(await wallet(user)).toMatchObject({availableMinor: 30_000, heldMinor: 20_000});
    expect(await reviewsOf(withdrawal.reference)).toEqual(['resend_refused']);

    isFirstOnRecord = true;
    await server.tick(MINUTE);
    expect(await wallet(user)).toMatchObject({availableMinor: 30_000, heldMinor: 0});
    expect(await reviewsOf(withdrawal.reference)).toEqual([]);
  });

  it('keeps asking about a payment that the operator gave up on while it was pending', async () => {
    const user = await kenyan();
    const {body: topup} = await topUp(user, 10_000, '0006');
    await server.tick(DAY);
    await server.operate('settle', [topup.reference, 'failed']);
    for (const wait of [10 * MINUTE, DAY, DAY]) await server.tick(wait);
    await rewrite(topup.reference, {result: 'completed', callbacksOwed: 0});
    await server.tick(HOUR);
    expect(await reviewsOf(topup.reference)).toEqual(['contradiction']);
  });

  it('backs off, queues a stuck payment after 24 hours, and still accepts a late answer', async () => {
    const user = await kenyan(50_000);
    const {body: withdrawal} = await withdraw(user, 20_000, '0006');
    for (let seconds = 0; seconds < 30; seconds++) await server.tick(1_000);
    expect((await requestOf(withdrawal.reference)).polls).toBe(6);
    await server.tick(DAY - 31_000);
    expect(await reviewsOf(withdrawal.reference)).toEqual([]);
    await server.tick(1_000);
    expect(await reviewsOf(withdrawal.reference)).toEqual(['stuck']);
    expect(await wallet(user)).toMatchObject({availableMinor: 30_000, heldMinor: 20_000});

    await rewrite(withdrawal.reference, {result: 'completed', callbacksOwed: 0});
    await server.tick(6 * HOUR);
    expect((await latest(user, withdrawal)).status).toBe('completed');
    expect(await reviewsOf(withdrawal.reference)).toEqual([]);
  });

  it('never repeats a request to a provider that might pay it twice', async () => {
    const user = await kenyan(50_000);
    const connector = providersOf(server.ctx).get('KES')!;
    Object.assign(connector, {resendIsSafe: false});
    onTestFinished(() => void Object.assign(connector, {resendIsSafe: true}));
    provider().faults.call = () => 'lose_request';
    const {body: withdrawal} = await withdraw(user, 20_000);
    await server.tick();
    provider().faults = {};
    await server.tick(MINUTE);
    await server.tick(DAY);
    expect(atProvider(withdrawal.reference)).toEqual([]);
    expect(await wallet(user)).toMatchObject({heldMinor: 20_000});
    expect(await reviewsOf(withdrawal.reference)).toEqual(['stuck']);
  });

  it('keeps transfers going while more calls hang than there are database connections', async () => {
    const [user, friend] = [await kenyan(50_000), await kenyan()];
    // The calls are held here, where no timeout can end them before the transfer is through.
    let release = () => {};
    const released = new Promise<void>(resolve => (release = resolve));
    const send = vi
      .spyOn(providersOf(server.ctx).get('KES')!, 'send')
      .mockImplementation(async () => {
        await released;
        return {state: 'unknown', detail: 'Timed out'};
      });
    onTestFinished(() => {
      release();
      send.mockRestore();
    });
    const topups = await Promise.all(Array.from({length: 12}, () => topUp(user, 100)));
    expect(topups.map(({body}) => body.status)).toEqual(Array(12).fill('pending'));
    await expect.poll(() => send.mock.calls.length).toBe(12);

    expect((await user.send(friend, 2_500)).body.status).toBe('completed');
    expect(await friend.balance()).toBe(2_500);
  });
});

it.runIf(onPostgres)(
  'shares the polling between two processes, and pays each top-up once',
  async () => {
    const env = {
      DATABASE_URL: server.postgres!.url,
      AMPS_SANDBOX_PROVIDER_URL: provider().url,
      AMPS_DATABASE_POOL: '4',
    };
    const second = await createApp({
      sandbox: true,
      dataDir: server.dataDir,
      env,
      clock: server.clock,
      manual: true,
    });
    onTestFinished(() => second.close());
    await second.listen(0, '127.0.0.1');
    const user = await kenyan();
    await Promise.all(
      Array.from({length: 24}, (_, index) => topUp(user, 100, index % 2 ? '0002' : '0004')),
    );
    await server.tick();
    server.clock.advance(2_000);
    second.ctx.background.wakeAll();
    await Promise.all([server.tick(), second.ctx.background.idle()]);
    expect(await user.balance()).toBe(2_400);
  },
);

describe('a callback', () => {
  it('credits nothing when it is forged', async () => {
    const user = await kenyan();
    const {body: topup} = await topUp(user, 10_000, '0006');
    await server.tick(2_000);
    const {callbackUrl, reference} = atProvider(topup.reference)[0]!;
    const forged = {
      transactionReference: reference,
      transactionStatus: 'completed',
      amount: '100.00',
      currency: 'KES',
    };
    for (const address of [callbackUrl!, `/provider-callbacks/${topup.id.replaceAll('-', '')}`]) {
      expect((await server.anonymous.put(address, forged)).status).toBe(204);
      expect((await server.anonymous.put(address, '{not json')).status).toBe(204);
    }
    await server.tick();
    expect((await latest(user, topup)).status).toBe('pending');
    expect(await user.balance()).toBe(0);
  });

  it('credits nothing when it is replayed', async () => {
    const user = await kenyan();
    const {body: topup} = await topUp(user, 10_000);
    await server.tick(2_000);
    await Promise.all(
      [1, 2, 3].map(() => server.anonymous.put(atProvider(topup.reference)[0]!.callbackUrl!, {})),
    );
    await server.tick(2_000);
    expect(await user.balance()).toBe(10_000);
  });

  it('is not lost when it comes before an older answer is recorded', async () => {
    const user = await kenyan();
    const {body: topup} = await topUp(user, 10_000, '0002');
    await server.tick();
    const beforeCallback = await requestOf(topup.reference);
    await server.ctx.db
      .updateTable('providerRequests')
      .set({nextPollAt: server.clock.now()})
      .where('id', '=', beforeCallback.id)
      .execute();
    await recordOutcome(server.ctx, beforeCallback, {state: 'pending', handle: null});
    await server.tick(600);
    expect(await user.balance()).toBe(10_000);
  });
});
