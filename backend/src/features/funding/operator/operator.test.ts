import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {PIN, useTestServer} from '../../../../test';
import {fundingOf, phoneEnding} from '../../../../test/funding';
import {openPaymentPage, openShop} from '../../../../test/shop';
import {account} from '../../../ledger';
import {DAY} from '../../../platform/clock';

describe('the review queue', () => {
  const server = useTestServer({env: {AMPS_LOG_LEVEL: 'error'}});
  const {kenyan, topUp, withdraw, latest, wallet, atProvider, rewrite, reviewsOf, balanceOf} =
    fundingOf(server);
  const settle = ({reference}: {reference: string}, decision: string) =>
    server.operate('settle', [reference.toLowerCase(), decision]);
  const losses = () => balanceOf(account.losses('KES').name);
  const suspense = () => balanceOf(account.suspense('KES').name);

  it('credits a top-up that was paid after all, once, and logs why', async () => {
    const user = await kenyan();
    const {body: topup} = await topUp(user, 10_000, '0001');
    await server.tick(2_000);
    await rewrite(topup.reference, {result: 'completed'});
    await server.tick();
    const attempts = await Promise.allSettled([
      settle(topup, 'completed'),
      settle(topup, 'completed'),
    ]);
    expect(attempts.map(({status}) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await latest(user, topup)).toMatchObject({status: 'completed', failureReason: null});
    expect(await user.balance()).toBe(10_000);
    const log = await server.ctx.db
      .selectFrom('operatorLog')
      .select(['command', 'reason', 'outcome'])
      .execute();
    expect(log).toContainEqual({command: 'settle', reason: 'A test', outcome: 'done'});
  });

  it('refunds a wrong amount through suspense, and tries again if the refund fails', async () => {
    const user = await kenyan();
    const {body: topup} = await topUp(user, 10_000, '0005');
    await server.tick(2_000);
    await expect(settle(topup, 'dismiss')).rejects.toThrow('still pending');
    await settle(topup, 'refund');
    await rewrite(topup.reference, {result: 'failed'});
    await server.tick(2_000);
    expect(await reviewsOf(topup.reference)).toEqual(['refund_failed']);
    expect(await suspense()).toBe(10_100);
    await expect(settle(topup, 'dismiss')).rejects.toThrow('suspense');

    await settle(topup, 'refund');
    await server.tick(2_000);
    expect(atProvider(topup.reference).at(-1)).toMatchObject({
      type: 'reversal',
      amount: '101.00',
      result: 'completed',
    });
    expect([await suspense(), await user.balance(), await reviewsOf(topup.reference)]).toEqual([
      0,
      0,
      [],
    ]);
    expect(await latest(user, topup)).toMatchObject({status: 'failed', failureReason: 'refunded'});
  });

  it.each([{amount: '1.00'}, {amount: '101.00'}, {currency: 'UGX'}])(
    'credits a top-up that is confirmed with %j only once the provider has put that right',
    async changes => {
      const user = await kenyan();
      const {body: topup} = await topUp(user, 10_000);
      await rewrite(topup.reference, changes);
      await server.tick(2_000);
      await expect(settle(topup, 'completed')).rejects.toThrow('another amount');
      expect([await user.balance(), await reviewsOf(topup.reference)]).toEqual([0, ['mismatch']]);

      await rewrite(topup.reference, {amount: '100.00', currency: 'KES'});
      await server.tick();
      await settle(topup, 'completed');
      expect([await user.balance(), await reviewsOf(topup.reference)]).toEqual([10_000, []]);
    },
  );

  it('pays back a collection whose reference the provider never gave', async () => {
    const {owner, sent} = await openShop(server, 'KE');
    const invoice = await sent();
    await (await openPaymentPage(invoice)).submit(phoneEnding('0006'));
    await owner.ok('POST', `/invoices/${invoice.id}/mark-paid`);
    await server.tick(DAY);
    const [collection] = (await server.operate('reviews')).report as [{reference: string}];
    await settle(collection, 'completed');
    expect(await suspense()).toBe(3_300);

    await rewrite(collection.reference, {result: 'completed'});
    await server.tick(2_000);
    expect(atProvider(collection.reference).at(-1)).toMatchObject({
      type: 'disbursement',
      amount: '33.00',
      creditParty: [{value: phoneEnding('0006')}],
    });
    expect([await suspense(), await owner.balance()]).toEqual([0, 0]);
  });

  it('keeps an account open while a payment is in review or a refund is on its way', async () => {
    const user = await kenyan(10_000);
    const remove = async () => (await user.post('/me/delete', {pin: PIN})).body.code;
    const {body: withdrawal} = await withdraw(user, 10_000);
    await server.tick(2_000);
    await rewrite(withdrawal.reference, {result: 'failed'});
    await server.tick();
    expect(await remove()).toBe('payment_pending');
    await settle(withdrawal, 'dismiss');

    const {body: topup} = await topUp(user, 10_000, '0005');
    await server.tick(2_000);
    await settle(topup, 'refund');
    expect(await remove()).toBe('payment_pending');
    await server.tick(2_000);
    await user.ok('POST', '/me/delete', {pin: PIN});
  });

  it('tells the operator to pay out what comes back to a deleted account', async () => {
    const user = await kenyan(10_000);
    const {body: withdrawal} = await withdraw(user, 10_000);
    await server.tick(2_000);
    await user.ok('POST', '/me/delete', {pin: PIN});
    await rewrite(withdrawal.reference, {result: 'failed'});
    await server.tick();
    expect((await settle(withdrawal, 'failed')).report).toContain(`payout ${user.id} KES`);
    await server.operate('payout', [user.id, 'KES'], {phone: phoneEnding('5678')});
    expect(await balanceOf(account.held(user.id, 'KES').name)).toBe(10_000);
  });

  it('releases a stuck withdrawal, and takes it back if it is then paid, as a loss if spent', async () => {
    const [user, friend] = [await kenyan(20_000), await kenyan()];
    const {body: withdrawal} = await withdraw(user, 20_000, '0006');
    await server.tick(DAY);
    await expect(settle(withdrawal, 'refund')).rejects.toThrow('Only a collection');
    await settle(withdrawal, 'failed');
    expect(await wallet(user)).toMatchObject({availableMinor: 20_000, heldMinor: 0});

    await user.send(friend, 15_000);
    await rewrite(withdrawal.reference, {result: 'completed'});
    await server.tick();
    const before = await losses();
    await settle(withdrawal, 'completed');
    expect([await user.balance(), (await losses()) - before]).toEqual([0, -15_000]);
  });

  it.each([
    ['failed', 'reversed', 0],
    ['dismiss', 'completed', 10_000],
  ])('settles as %s a top-up reported paid and then failed', async (decision, status, balance) => {
    const user = await kenyan();
    const {body: topup} = await topUp(user, 10_000);
    await server.tick(2_000);
    await rewrite(topup.reference, {result: 'failed'});
    await server.tick();
    await settle(topup, decision);
    await rewrite(topup.reference, {});
    await server.tick();
    expect((await latest(user, topup)).status).toBe(status);
    expect([await user.balance(), await reviewsOf(topup.reference)]).toEqual([balance, []]);
  });

  it('pays out a frozen wallet past its limit, down to the last cent', async () => {
    const user = await kenyan(900_050);
    await server.ctx.db
      .updateTable('users')
      .set({frozenAt: server.clock.now()})
      .where('id', '=', user.id)
      .execute();
    const payOut = (options = {}) =>
      server.operate('payout', [`@${user.profile.handle}`, 'kes'], {
        phone: phoneEnding('5678'),
        ...options,
      });
    await payOut();
    await expect(payOut()).rejects.toThrow('--round-up');
    const before = await losses();
    await payOut({roundUp: true});
    await server.tick(2_000);
    expect(await wallet(user)).toMatchObject({availableMinor: 0, heldMinor: 0});
    expect((await losses()) - before).toBe(-50);
  });
});

describe('reconciliation', () => {
  const server = useTestServer({env: {AMPS_LOG_LEVEL: 'error'}});
  const {kenyan, topUp, withdraw, provider, atProvider, rewrite, reviewsOf} = fundingOf(server);

  it('finds nothing on a clean run, and then each planted fault', async () => {
    const user = await kenyan();
    const [missing, wrong] = [(await topUp(user, 10_000)).body, (await topUp(user, 20_000)).body];
    await topUp(user, 30_000, '0001');
    await topUp(user, 40_000, '0006');
    await server.tick(2_000);
    await withdraw(user, 5_000);
    await server.tick(2_000);
    // Paid at the provider, which has not told us yet.
    await topUp(user, 7_000, '0002');
    await server.tick(600);
    expect(await server.operate('reconcile')).toMatchObject({
      foundFaults: false,
      report: {checked: 4, findings: []},
    });

    await rewrite(missing.reference, {result: 'failed', callbacksOwed: 0});
    await rewrite(wrong.reference, {amount: '20.00', callbacksOwed: 0});
    await provider().save({
      ...atProvider(wrong.reference)[0]!,
      id: randomUUID(),
      reference: 'PLANTED',
      description: 'Unknown',
    });
    expect(await server.operate('reconcile', ['KES'])).toMatchObject({
      foundFaults: true,
      report: {
        findings: [
          {
            kind: 'wrong_amount',
            reference: wrong.reference,
            ours: 'KES 200.00 in, completed',
            theirs: 'KES 20.00 in',
          },
          {kind: 'extra', reference: null, providerRef: 'PLANTED'},
          {kind: 'missing', reference: missing.reference},
        ],
      },
    });
    await server.tick();
    // Once from the statement, and once from the provider's record of the payment.
    expect([await reviewsOf(wrong.reference), await reviewsOf(missing.reference)]).toEqual([
      ['mismatch', 'mismatch'],
      ['contradiction', 'contradiction'],
    ]);

    const dayBefore = await server.operate('reconcile', ['KES'], {
      from: '2027-01-14',
      to: '2027-01-14',
    });
    expect(dayBefore).toMatchObject({foundFaults: false, report: {checked: 0}});
  });

  it.each([
    ['a wrong amount booked as failed', '0005', 'failed', 'refund', 0],
    ['a late payment that was dismissed', '0001', 'dismiss', 'completed', 10_000],
  ])('lets the operator put right %s', async (_what, ending, mistake, remedy, balance) => {
    await server.tick(3 * DAY);
    const user = await kenyan();
    const {reference} = (await topUp(user, 10_000, ending)).body;
    await server.tick(2_000);
    await rewrite(reference, {result: 'completed'});
    await server.tick();
    await server.operate('settle', [reference, mistake]);

    for (let run = 0; run < 2; run += 1) {
      expect((await server.operate('reconcile', ['KES'])).foundFaults).toBe(true);
      await server.tick(1_000);
    }
    expect(await reviewsOf(reference)).toEqual(['contradiction']);
    await server.operate('settle', [reference, remedy]);
    await server.tick(2_000);
    expect(await user.balance()).toBe(balance);
    expect((await server.operate('reconcile', ['KES'])).report).toMatchObject({findings: []});
  });

  it('fails, and does not pass, when the statement cannot be read', async () => {
    provider().faults.call = () => 'down';
    await expect(server.operate('reconcile', ['KES'])).rejects.toThrow('503');
  });
});
