import type {Invoice} from '@amps/core';
import {randomUUID} from 'node:crypto';
import {PIN, type TestUser} from './client';
import type {TestServer} from './server';

export const BAGS = [{description: 'Bag of rice', quantity: '2', unitPriceMinor: 1500}];

/** An owner with a business and one customer. Its usual invoice comes to 3,300. */
export async function openShop(server: TestServer, country = 'NG') {
  const owner = await server.signUp({country});
  const profile = {name: 'Corner Shop', category: 'retail', invoicePrefix: 'INV'};
  const business = await owner.ok('POST', '/business', profile);
  const customer = await owner.ok('POST', '/customers', {clientId: randomUUID(), name: 'Kofi'});
  const fields = {customerId: customer.id, items: BAGS, taxRatePct: '10', dueDate: '2027-01-31'};
  const draft = (changes: object = {}): Promise<Invoice> =>
    owner.ok('POST', '/invoices', {clientId: randomUUID(), ...fields, ...changes});
  const sent = async (changes?: object): Promise<Invoice> =>
    owner.ok('POST', `/invoices/${(await draft(changes)).id}/send`);
  return {
    owner,
    profile,
    business,
    customer,
    fields,
    draft,
    sent,
    sentTo: async (payer: TestUser, changes?: object): Promise<Invoice> =>
      owner.ok('POST', `/invoices/${(await draft(changes)).id}/chat`, {
        clientId: randomUUID(),
        userId: payer.id,
      }),
    reread: ({id}: Invoice): Promise<Invoice> => owner.ok('GET', `/invoices/${id}`),
    edit: ({id, version}: Invoice, changes: object) =>
      owner.put(`/invoices/${id}`, {...fields, version, ...changes}),
    incomeFrom: async ({id}: Invoice) =>
      (await owner.ok('GET', '/records?limit=200')).items.filter(
        (entry: {invoiceId: string}) => entry.invoiceId === id,
      ),
  };
}

export function payFromWallet(
  payer: TestUser,
  {id, totalMinor, currency}: Invoice,
  changes: object = {},
) {
  return payer.post(`/invoices/${id}/pay`, {
    amountMinor: totalMinor,
    currency,
    idempotencyKey: randomUUID(),
    proof: {pin: PIN},
    ...changes,
  });
}

/** Loads the payment page as an outsider's browser does, and returns a way to submit its form. */
export async function openPaymentPage({paymentLinkUrl}: Invoice) {
  const page = await (await fetch(paymentLinkUrl!)).text();
  const hidden = [...page.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)].map(
    ([, name, value]) => [name!, value!],
  );
  async function submit(phone: string) {
    const reply = await fetch(paymentLinkUrl!, {
      method: 'POST',
      body: new URLSearchParams([...hidden, ['phone', phone]]),
    });
    return {
      status: reply.status,
      url: reply.url,
      text: await reply.text(),
      reload: async () => (await fetch(reply.url)).text(),
    };
  }
  return {page, submit};
}

/** Long enough for the sandbox's provider to confirm a payment, and then to refund it. */
export async function letProviderSettle(server: TestServer) {
  for (let step = 0; step < 4; step += 1) await server.tick(2000);
}
