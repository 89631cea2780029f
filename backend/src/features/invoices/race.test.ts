import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {randomPhone, useTestServer} from '../../../test';
import {letProviderSettle, openPaymentPage, openShop} from '../../../test/shop';
import {requireBusiness} from '../business';

const server = useTestServer();
const ROUNDS = 16;

test('a wallet payment, a link payment, mark-as-paid and void race, and exactly one wins', async () => {
  const {owner, sentTo, reread, incomeFrom} = await openShop(server);
  const payer = await server.signUp({balance: 100_000});
  await payer.enrolDeviceKey();
  const wins = {wallet: 0, link: 0, manual: 0, void: 0};

  for (let round = 0; round < ROUNDS; round += 1) {
    await server.tick(15 * 60_000);
    const invoice = await sentTo(payer);
    const attempt = await (await openPaymentPage(invoice)).submit(randomPhone());
    const payment = {amountMinor: 3300, currency: 'NGN', idempotencyKey: randomUUID()};
    const proof = payer.sign({
      ...payment,
      action: 'invoice_payment',
      senderId: payer.id,
      target: invoice.id,
    });
    const racers = [
      ['wallet', () => payer.post(`/invoices/${invoice.id}/pay`, {...payment, proof})],
      ['link', () => server.tick(2000)],
      ['manual', () => owner.post(`/invoices/${invoice.id}/mark-paid`)],
      ['void', () => owner.post(`/invoices/${invoice.id}/void`)],
    ] as const;
    // The two payments have further to go, so each racer in turn gets a start of a few queries.
    const replies = await Promise.all(
      racers.map(async ([name, run], index) => {
        const handicap = index === round % racers.length ? 0 : round * 3;
        for (let wait = 0; wait < handicap; wait += 1) await requireBusiness(server.ctx, owner.id);
        return [name, await run()] as const;
      }),
    );
    await letProviderSettle(server);

    const {status, paidVia} = await reread(invoice);
    const winner = paidVia ?? 'void';
    wins[winner] += 1;
    expect(status).toBe(paidVia ? 'paid' : 'void');
    expect(await incomeFrom(invoice)).toHaveLength(paidVia ? 1 : 0);
    for (const [name, reply] of replies)
      if (reply) expect(reply.status, name).toBe(name === winner ? 200 : 409);
    expect((await attempt.reload()).includes('Your money was refunded')).toBe(winner !== 'link');
  }

  expect(await payer.balance()).toBe(100_000 - wins.wallet * 3300);
  expect(await owner.balance()).toBe((wins.wallet + wins.link) * 3300);
  expect(await server.ledgerFaults()).toEqual([]);
}, 120_000);
