import {amountToText, invoiceHtml} from '@amps/core';
import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {PIN, randomPhone, useTestServer} from '../../../test';
import {
  BAGS,
  letProviderSettle,
  openPaymentPage,
  openShop,
  payFromWallet,
} from '../../../test/shop';
import {MINUTE} from '../../platform/clock';
import {APPROVAL_WAIT} from './link-payment';

const server = useTestServer();
const DECLINES = '+2348031230001';
const STAYS_PENDING = '+2348031230006';

describe('from the wallet', () => {
  test('the money, the status and the income entry arrive together, and a replay adds nothing', async () => {
    const {owner, sentTo, reread, incomeFrom} = await openShop(server);
    const payer = await server.signUp({balance: 10_000});
    const invoice = await sentTo(payer);
    const key = {idempotencyKey: randomUUID()};
    const [first, twin] = await Promise.all([
      payFromWallet(payer, invoice, key),
      payFromWallet(payer, invoice, key),
    ]);
    expect(first.body).toMatchObject({
      type: 'invoice_payment',
      status: 'completed',
      recipientName: 'Corner Shop',
      note: 'INV-00001',
      relatedId: invoice.id,
    });
    expect(twin.body).toEqual(first.body);
    expect((await payFromWallet(payer, invoice)).body).toMatchObject({
      code: 'invoice_paid',
      final: true,
    });
    expect([await payer.balance(), await owner.balance()]).toEqual([6700, 3300]);
    expect(await reread(invoice)).toMatchObject({
      status: 'paid',
      paidVia: 'wallet',
      transactionId: first.body.id,
    });
    expect(await incomeFrom(invoice)).toMatchObject([{amountMinor: 3300}]);
    expect((await owner.post(`/invoices/${invoice.id}/mark-paid`)).body.code).toBe('invoice_paid');
    const back = await owner.post(`/transactions/${first.body.id}/return`, {
      idempotencyKey: randomUUID(),
      proof: {pin: PIN},
    });
    expect(back.body.code).toBe('not_returnable');
  });

  test('if the income entry cannot be written, no money moves and the key is still good', async () => {
    const {owner, sentTo, reread} = await openShop(server);
    const payer = await server.signUp({balance: 10_000});
    const invoice = await sentTo(payer);
    const key = {idempotencyKey: randomUUID()};
    const records = server.ctx.db.schema.alterTable('records');
    await records.addCheckConstraint('broken', sql`invoice_id <> ${sql.lit(invoice.id)}`).execute();
    expect((await payFromWallet(payer, invoice, key)).status).toBe(500);
    expect([await payer.balance(), await owner.balance(), (await reread(invoice)).status]).toEqual([
      10_000,
      0,
      'sent',
    ]);
    await records.dropConstraint('broken').execute();
    expect((await payFromWallet(payer, invoice, key)).body.status).toBe('completed');
  });

  test("a device key's signature approves this invoice and no other", async () => {
    const {sentTo} = await openShop(server);
    const payer = await server.signUp({balance: 10_000});
    await payer.enrolDeviceKey();
    const [invoice, other] = [await sentTo(payer), await sentTo(payer)];
    const idempotencyKey = randomUUID();
    const proof = payer.sign({
      action: 'invoice_payment',
      senderId: payer.id,
      target: invoice.id,
      amountMinor: 3300,
      currency: 'NGN',
      idempotencyKey,
    });
    expect((await payFromWallet(payer, other, {idempotencyKey, proof})).body.code).toBe(
      'bad_signature',
    );
    expect((await payFromWallet(payer, invoice, {idempotencyKey, proof})).body.status).toBe(
      'completed',
    );
  });

  test('every refusal leaves the invoice unpaid', async () => {
    const {owner, sentTo, edit, reread, incomeFrom} = await openShop(server);
    const payer = await server.signUp({balance: 3100});
    const invoice = await sentTo(payer);
    expect((await payFromWallet(payer, invoice, {proof: {pin: '739104'}})).body.code).toBe(
      'wrong_pin',
    );
    expect((await payFromWallet(payer, invoice)).body).toMatchObject({
      code: 'insufficient_balance',
      final: true,
    });
    expect((await payFromWallet(payer, invoice, {currency: 'GHS'})).body.code).toBe(
      'invoice_changed',
    );
    expect((await payFromWallet(owner, invoice)).body.code).toBe('self_transfer');
    await edit(invoice, {taxRatePct: '0'});
    const idempotencyKey = randomUUID();
    expect((await payFromWallet(payer, invoice, {idempotencyKey})).body.code).toBe(
      'invoice_changed',
    );
    expect((await payer.get(`/transactions/by-key/${idempotencyKey}`)).body).toMatchObject({
      code: 'invoice_changed',
      final: true,
    });
    expect([
      await payer.balance(),
      (await reread(invoice)).status,
      await incomeFrom(invoice),
    ]).toEqual([3100, 'sent', []]);
  });

  test('it keeps to the amount limit and counts among the five transfers', async () => {
    const {owner, sentTo} = await openShop(server);
    const payer = await server.signUp({balance: 1_000_000});
    const large = await sentTo(payer, {items: [{...BAGS[0], unitPriceMinor: 250_000}]});
    expect((await payFromWallet(payer, large)).body.code).toBe('amount_limit');
    for (let sent = 0; sent < 4; sent += 1) await payer.send(owner, 1);
    expect((await payFromWallet(payer, await sentTo(payer))).status).toBe(200);
    expect((await payFromWallet(payer, await sentTo(payer))).body.code).toBe('hourly_limit');
  });
});

describe('on the payment page', () => {
  test('double taps and reloads make one payment, which ends in a receipt', async () => {
    const {owner, sent, edit, reread, incomeFrom} = await openShop(server);
    const invoice = await sent();
    const [form, reloaded] = [await openPaymentPage(invoice), await openPaymentPage(invoice)];
    const tries = await Promise.all([
      form.submit('0803 123 4567'),
      form.submit('+2348031234567'),
      reloaded.submit('08031234567'),
    ]);
    expect(new Set(tries.map(each => each.url)).size).toBe(1);
    expect(tries[0].text).toContain('Approve the payment on your phone');
    expect((await edit(invoice, {notes: 'Meanwhile'})).body.code).toBe('invoice_payment_pending');

    await letProviderSettle(server);
    const paid = await reread(invoice);
    expect(paid).toMatchObject({status: 'paid', paidVia: 'link', paymentPending: false});
    const receipt = await tries[0].reload();
    expect(receipt).toContain(
      (await owner.ok('GET', `/transactions/${paid.transactionId}`)).reference,
    );
    expect(receipt).not.toContain('8031234567');
    expect(Buffer.byteLength(receipt)).toBeLessThan(30_000);
    expect((await form.submit('0803 123 4567')).text).toBe(receipt);
    expect(await reloaded.submit(randomPhone())).toMatchObject({
      status: 409,
      text: expect.stringContaining('This invoice is paid'),
    });
    expect([await owner.balance(), (await incomeFrom(invoice)).length]).toEqual([3300, 1]);
  });

  test.each([
    ['been paid', '0803 765 4321', MINUTE, 'The money has arrived'],
    ['been declined', DECLINES, MINUTE, 'did not go through'],
    ['waited too long', STAYS_PENDING, APPROVAL_WAIT, 'We are checking this payment'],
  ])(
    'a form that was shown a waiting payment leads to it again once it has %s',
    async (_end, phone, wait, words) => {
      const invoice = await (await openShop(server)).sent();
      const [form, reloaded] = [await openPaymentPage(invoice), await openPaymentPage(invoice)];
      const {url} = await form.submit(phone);
      expect((await reloaded.submit(phone)).url).toBe(url);

      await letProviderSettle(server);
      await server.tick(wait);
      for (const {submit} of [form, reloaded])
        expect(await submit(phone)).toMatchObject({url, text: expect.stringContaining(words)});
    },
  );

  test('a payment remembers its own form and the last twenty that were shown it', async () => {
    const invoice = await (await openShop(server)).sent();
    const phone = randomPhone();
    const forms = await Promise.all(Array.from({length: 22}, () => openPaymentPage(invoice)));
    const statusesOfAll = async () => {
      const statuses = [];
      for (const {submit} of forms) statuses.push((await submit(phone)).status);
      return statuses;
    };
    expect(await statusesOfAll()).toEqual(Array(22).fill(200));
    await letProviderSettle(server);
    expect(await statusesOfAll()).toEqual([200, 409, ...Array(20).fill(200)]);
  });

  test('a mistyped number and a changed total are explained, and charge nothing', async () => {
    const {sent, edit, reread} = await openShop(server);
    const invoice = await sent();
    const {submit} = await openPaymentPage(invoice);
    const mistyped = await submit('0803"><b>');
    expect(mistyped.status).toBe(400);
    expect(mistyped.text).toContain('value="0803&quot;&gt;&lt;b&gt;"');
    await edit(invoice, {taxRatePct: '0'});
    const changed = await submit(randomPhone());
    expect(changed.text).toContain('has changed this invoice');
    expect(changed.text).toContain('Pay ₦30.00');
    expect((await reread(invoice)).paymentPending).toBe(false);
  });

  test('a declined payment frees the invoice, and a number cannot be pestered', async () => {
    const {sent, reread} = await openShop(server);
    const invoice = await sent();
    for (let tries = 0; tries < 5; tries += 1) {
      const attempt = await (await openPaymentPage(invoice)).submit(DECLINES);
      await letProviderSettle(server);
      expect(await attempt.reload()).toContain('did not go through');
    }
    expect(await reread(invoice)).toMatchObject({status: 'sent', paymentPending: false});
    expect((await (await openPaymentPage(invoice)).submit(DECLINES)).status).toBe(429);
  });

  test.each([
    ['failed', 'did not go through'],
    ['completed', 'was refunded'],
  ] as const)(
    'an attempt that ends %s after another has paid leaves the invoice paid once',
    async (result, words) => {
      const {owner, sent, reread, incomeFrom} = await openShop(server);
      const invoice = await sent();
      const slow = await (await openPaymentPage(invoice)).submit(STAYS_PENDING);
      await letProviderSettle(server);
      const second = await openPaymentPage(invoice);
      expect(second.page).toContain('waiting for approval');
      await second.submit(randomPhone());
      await letProviderSettle(server);
      const paid = await reread(invoice);

      const provider = server.app.sandbox!.provider!;
      provider.save({
        ...provider.payments().findLast(payment => payment.result === 'pending')!,
        result,
      });
      await server.tick(300_000);
      await letProviderSettle(server);
      expect(await slow.reload()).toContain(words);
      expect(await reread(invoice)).toEqual({...paid, status: 'paid', paymentPending: false});
      expect([await owner.balance(), (await incomeFrom(invoice)).length]).toEqual([3300, 1]);
    },
  );

  test.each(['void', 'mark-paid'])('money that arrives after %s is refunded', async action => {
    const {owner, sent} = await openShop(server);
    const invoice = await sent();
    const attempt = await (await openPaymentPage(invoice)).submit(randomPhone());
    await owner.ok('POST', `/invoices/${invoice.id}/${action}`);
    await letProviderSettle(server);
    expect(await attempt.reload()).toContain('Your money was refunded');
    expect(await owner.balance()).toBe(0);
  });

  test('a whole-shilling rail collects the total rounded up, all of it for the owner', async () => {
    const {owner, sent, incomeFrom} = await openShop(server, 'KE');
    const invoice = await sent({taxRatePct: '0.5'});
    const {page, submit} = await openPaymentPage(invoice);
    expect(page).toContain(`Pay ${amountToText(3100, 'KES', 'en-KE')}`);
    await submit('0712 345 678');
    await letProviderSettle(server);
    expect(await owner.balance()).toBe(3100);
    expect(await incomeFrom(invoice)).toMatchObject([{amountMinor: 3015}]);
  });

  test("it speaks the payer's language, and forgives a link copied with a full stop", async () => {
    const link = (await (await openShop(server)).sent()).paymentLinkUrl!;
    const french = {'accept-language': 'pt, fr-CI;q=0.9, en;q=0.5'};
    expect((await server.anonymous.get(link, french)).text).toContain('Votre numéro mobile money');
    expect((await server.anonymous.get(`${link}?lang=sw`, french)).text).toContain(
      'Namba yako ya pesa kwa simu',
    );
    expect((await server.anonymous.get(`${link.toLowerCase()}.`)).status).toBe(200);
    for (const wrong of [link.slice(0, -1), `${link}/${randomUUID()}`, `${link}/x`]) {
      expect(await server.anonymous.get(wrong)).toMatchObject({
        status: 404,
        text: expect.stringContaining('No such invoice'),
      });
    }
  });

  test.each(['<script>', '"', 'ሀ', 'a'])(
    'with every field full of %s it has no script and is under 30 KB',
    async text => {
      const {owner, profile, customer, sent} = await openShop(server, 'SN');
      const fill = (length: number) => text.repeat(length).slice(0, length);
      await owner.ok('PUT', '/business', {...profile, name: fill(80)});
      await owner.ok('PUT', `/customers/${customer.id}`, {name: fill(80)});
      const items = Array(50).fill({
        description: fill(120),
        quantity: '1234.567',
        unitPriceMinor: 12_345_678,
      });
      const {page} = await openPaymentPage(await sent({items, notes: fill(500)}));
      expect(page).not.toContain('<script');
      expect(Buffer.byteLength(page)).toBeLessThan(30_000);
    },
  );
});

test.each([
  [[['2', 1500]], '10', 3300],
  [[['1.15', 50]], '0', 58],
  [[['1', 1500]], '2.3', 1535],
  [[['1', 180]], '17.5', 212],
  [[['1', 818000]], '9.975', 899596],
  [[['1', 13866]], '19', 16501],
  [
    [
      ['0.5', 1],
      ['0.5', 1],
    ],
    '100',
    4,
  ],
])(
  '%j at %s%% is %i on the server, the PDF, the page, the wallet and the records',
  async (lines, taxRatePct, totalMinor) => {
    const {owner, sent, incomeFrom} = await openShop(server);
    const items = lines.map(([quantity, unitPriceMinor]) => ({
      description: 'Item',
      quantity,
      unitPriceMinor,
    }));
    const invoice = await sent({items, taxRatePct});
    const total = amountToText(totalMinor, 'NGN', 'en-NG');
    expect(invoice.totalMinor).toBe(totalMinor);
    expect(
      /Total<\/th>\s*<td>(.*?)</.exec(
        invoiceHtml({invoice, language: 'en', locale: 'en-NG'}, null),
      )?.[1],
    ).toBe(total);
    const {page, submit} = await openPaymentPage(invoice);
    expect(page).toContain(`Pay ${total}<`);
    await submit(randomPhone());
    await letProviderSettle(server);
    expect(await owner.balance()).toBe(totalMinor);
    expect(await incomeFrom(invoice)).toMatchObject([{amountMinor: totalMinor}]);
  },
);

test('deleting the account voids open invoices, and their links say so', async () => {
  const {owner, business, draft, sent, sentTo} = await openShop(server);
  const payer = await server.signUp({balance: 10_000});
  const [open, overdue] = [await sentTo(payer), await sent({dueDate: '2020-01-01'})];
  const paid = await owner.ok('POST', `/invoices/${(await sent()).id}/mark-paid`);
  await draft();
  const {submit} = await openPaymentPage(open);
  await owner.ok('POST', '/me/delete', {pin: PIN});

  for (const invoice of [open, overdue])
    expect((await openPaymentPage(invoice)).page).toContain(
      'void, because the business closed its account',
    );
  expect((await submit(randomPhone())).status).toBe(409);
  expect((await payFromWallet(payer, open)).body.code).toBe('invoice_void');
  const {page} = await openPaymentPage(paid);
  expect(page).toContain('This invoice is paid');
  expect(page).not.toContain('Kofi');
  expect(
    await server.ctx.db
      .selectFrom('records')
      .select('id')
      .where('businessId', '=', business.id)
      .execute(),
  ).toEqual([]);
});
