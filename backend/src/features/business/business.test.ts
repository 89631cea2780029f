import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {PIN, useTestServer} from '../../../test';
import {uploadTestImage} from '../../../test/images';
import {openShop} from '../../../test/shop';

const server = useTestServer();

describe('the profile', () => {
  test('an owner has one business, which starts from her country', async () => {
    const owner = await server.signUp({country: 'KE'});
    expect((await owner.get('/business')).body.code).toBe('business_required');
    const profile = {name: ' Duka  Letu ', category: 'retail', invoicePrefix: 'dl-'};
    const replies = await Promise.all([
      owner.post('/business', profile),
      owner.post('/business', profile),
    ]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
    expect(await owner.ok('GET', '/business')).toMatchObject({
      name: 'Duka Letu',
      invoicePrefix: 'DL',
      currency: 'KES',
      timeZone: 'Africa/Nairobi',
      nextInvoiceNumber: 1,
      taxId: null,
      registrationStatus: 'unregistered',
    });
  });

  test('takes a mobile or a landline as its phone, and nothing else', async () => {
    const {owner, profile} = await openShop(server, 'KE');
    const save = async (contactPhone: string) =>
      (await owner.put('/business', {...profile, contactPhone})).body;
    expect((await save('0712 345 678')).contactPhone).toBe('+254712345678');
    expect((await save('020 222 1234')).contactPhone).toBe('020 222 1234');
    expect((await save(' ')).contactPhone).toBeNull();
    expect((await save('call me')).errors).toEqual([
      {field: 'contactPhone', message: 'is not a phone number'},
    ]);
  });

  test.each(['invoice', 'record'])('the first %s fixes the currency', async first => {
    const {owner, profile, draft} = await openShop(server);
    await owner.ok('PUT', '/business', {...profile, currency: 'GHS'});
    const record = {
      clientId: randomUUID(),
      kind: 'income',
      category: 'sales',
      amountMinor: 5,
      date: '2027-01-01',
    };
    expect((await owner.post('/records', {...record, currency: 'NGN'})).body.code).toBe(
      'currency_changed',
    );
    const saved = await (first === 'invoice' ? draft() : owner.ok('POST', '/records', record));
    expect(saved.currency).toBe('GHS');
    expect((await owner.put('/business', {...profile, currency: 'NGN'})).body.code).toBe(
      'currency_fixed',
    );
  });

  test('payout details change only with the PIN', async () => {
    const {owner, profile} = await openShop(server);
    const payoutAccount = {kind: 'mobile_money', phone: '0803 123 4567'};
    expect((await owner.put('/business/payout', {payoutAccount, pin: '739104'})).body.code).toBe(
      'wrong_pin',
    );
    expect(
      (await owner.ok('PUT', '/business', {...profile, payoutAccount})).payoutAccount,
    ).toBeNull();
    const saved = await owner.ok('PUT', '/business/payout', {payoutAccount, pin: PIN});
    expect(saved.payoutAccount).toEqual({kind: 'mobile_money', phone: '+2348031234567'});
    expect(
      (await owner.ok('PUT', '/business/payout', {payoutAccount: null, pin: PIN})).payoutAccount,
    ).toBeNull();
  });

  test("the logo is seen by others, and cannot be another's image", async () => {
    const {owner} = await openShop(server);
    const other = await server.signUp();
    const theirs = await uploadTestImage(other);
    expect((await owner.put('/business/logo', {mediaId: theirs.id})).body.code).toBe(
      'image_unavailable',
    );
    const {logoUrl} = await owner.ok('PUT', '/business/logo', {
      mediaId: (await uploadTestImage(owner)).id,
    });
    expect((await other.get(logoUrl)).status).toBe(200);
  });
});

describe('customers', () => {
  test('are added once, listed by name across pages, and found however they are typed', async () => {
    const {owner} = await openShop(server);
    const ola = {
      clientId: randomUUID(),
      name: 'Ọlá Adé',
      phone: '0803 123 4567',
      email: 'Ola@Example.com',
    };
    await Promise.all([owner.ok('POST', '/customers', ola), owner.ok('POST', '/customers', ola)]);
    for (const name of ['ሀ'.repeat(80), 'ama', '100% Juice'])
      await owner.ok('POST', '/customers', {clientId: randomUUID(), name});

    const names = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await owner.ok('GET', `/customers?limit=1&cursor=${cursor}`);
      names.push(page.items[0].name);
      cursor = page.nextCursor;
    }
    expect(names).toEqual(['100% Juice', 'ama', 'Kofi', 'Ọlá Adé', 'ሀ'.repeat(80)]);

    const search = async (q: string) =>
      (await owner.ok('GET', `/customers?q=${encodeURIComponent(q)}`)).items.map(
        (each: {name: string}) => each.name,
      );
    for (const q of ['OLA a', '0803 123', '+234 803', 'example.com'])
      expect(await search(q)).toEqual(['Ọlá Adé']);
    expect(await search('%')).toEqual(['100% Juice']);
  });

  test('cannot be deleted while they have an invoice', async () => {
    const {owner, customer, draft} = await openShop(server);
    const {id} = await draft();
    expect((await owner.delete(`/customers/${customer.id}`)).body.code).toBe(
      'customer_has_invoices',
    );
    await owner.ok('DELETE', `/invoices/${id}`);
    await owner.ok('DELETE', `/customers/${customer.id}`);
    expect((await owner.get(`/customers/${customer.id}`)).status).toBe(404);
  });

  test('link only to a real user', async () => {
    const {owner} = await openShop(server);
    const reply = await owner.post('/customers', {
      clientId: randomUUID(),
      name: 'Nobody',
      userId: randomUUID(),
    });
    expect(reply.body.code).toBe('recipient_not_found');
  });
});

test("another business's ids answer 404 on every route", async () => {
  const [theirs, mine] = [await openShop(server), await openShop(server)];
  const invoice = `/invoices/${(await theirs.sent()).id}`;
  const entry = {
    clientId: randomUUID(),
    kind: 'income',
    category: 'sales',
    amountMinor: 5,
    date: '2027-01-01',
    version: 1,
  };
  const record = `/records/${(await theirs.owner.ok('POST', '/records', entry)).id}`;
  const customer = `/customers/${theirs.customer.id}`;
  const requests: [string, string, object?][] = [
    ['GET', invoice],
    ['GET', invoice.replace('invoices', 'bills')],
    ['PUT', invoice, {...mine.fields, version: 1}],
    ['DELETE', invoice],
    ['POST', `${invoice}/send`],
    ['POST', `${invoice}/void`],
    ['POST', `${invoice}/mark-paid`],
    ['POST', `${invoice}/chat`, {clientId: randomUUID()}],
    [
      'POST',
      `${invoice}/pay`,
      {amountMinor: 3300, currency: 'NGN', idempotencyKey: randomUUID(), proof: {pin: PIN}},
    ],
    ['POST', '/invoices', {...theirs.fields, clientId: randomUUID()}],
    ['GET', record],
    ['PUT', record, entry],
    ['DELETE', record],
    ['GET', customer],
    ['PUT', customer, {name: 'Taken'}],
    ['DELETE', customer],
  ];
  for (const [method, path, body] of requests) {
    expect((await mine.owner.request(method, path, body)).status, `${method} ${path}`).toBe(404);
  }
  expect((await mine.owner.ok('GET', `/invoices?customerId=${theirs.customer.id}`)).items).toEqual(
    [],
  );
});
