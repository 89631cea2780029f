import type {Invoice} from '@amps/core';
import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {openTab, type Account} from '../harness';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});
export const field = (page: Page, name: string) => page.getByRole('textbox', {name, exact: true});

/** A business with one customer, made through the API. Its usual invoice is for 3,300. */
export async function openShop({api}: Account, customerUserId?: string) {
  await api.post('/business', {
    name: 'Mensah Provisions',
    category: 'retail',
    invoicePrefix: 'INV',
    addressText: '14 Market Road\nAccra',
    contactPhone: '+233241234567',
    taxId: 'P0012345678',
  });
  const customer = await api.post('/customers', {
    clientId: randomUUID(),
    name: 'Kofi Owusu',
    userId: customerUserId,
  });
  const fields = {
    customerId: customer.id,
    items: [{description: 'Bag of rice', quantity: '2', unitPriceMinor: 1500}],
    taxRatePct: '10',
    dueDate: '2099-01-31',
  };
  const draft = (changes: object = {}) =>
    api.post<Invoice>('/invoices', {clientId: randomUUID(), ...fields, ...changes});
  const sent = async (changes?: object) =>
    api.post<Invoice>(`/invoices/${(await draft(changes)).id}/send`);
  return {fields, draft, sent};
}

/** Starts the app afresh, and opens a row of the Business tab. */
export async function openPlace(page: Page, name: string | RegExp): Promise<void> {
  await page.goto('/app/');
  await openTab(page, 'Business');
  await button(page, name).click();
}
