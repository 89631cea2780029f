import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {checkScreen, expect, openTab, test} from '../harness';

const everyWay = {dark: true, largeText: true};
const shop = {name: 'Corner Shop', category: 'retail', invoicePrefix: 'INV'};
const requestBox = (page: Page) => page.getByRole('textbox', {name: 'Your request'});

async function ask(page: Page, text: string) {
  await requestBox(page).fill(text);
  await page.getByRole('button', {name: 'Ask', exact: true}).click();
}

test('a draft opens in the editor, and nothing is saved until Save', async ({newUser}) => {
  const {page, api} = await newUser({country: 'GH'});
  await api.post('/business', shop);
  await page.reload();
  await openTab(page, 'Assistant');
  await expect(page.getByText('Ask about your business')).toBeVisible();
  await checkScreen(page, 'assistant-empty', everyWay);

  await ask(page, 'draft an invoice for Ama, 3 bags at 2,000');

  const field = (name: RegExp) => page.getByRole('textbox', {name});
  await expect(field(/^Customer/)).toHaveValue('Ama');
  await expect(field(/^Description/)).toHaveValue('bags');
  await expect(field(/^Quantity/)).toHaveValue('3');
  await expect(page.getByTestId('invoice-total')).toContainText('GH₵6,000.00');

  await page.getByRole('button', {name: 'Back'}).click();
  await expect(page.getByRole('button', {name: 'Open in editor'})).toBeVisible();
  await checkScreen(page, 'assistant-draft', everyWay);
  expect((await api.get('/invoices')).items).toEqual([]);
  expect((await api.get('/customers')).items).toEqual([]);

  await page.getByRole('button', {name: 'Open in editor'}).click();
  await page.getByRole('button', {name: 'Save'}).click();
  await expect
    .poll(async () => (await api.get('/invoices')).items)
    .toMatchObject([{status: 'draft', totalMinor: 600_000, customer: {name: 'Ama'}}]);
});

test('the chat answers from the books, is kept, and is read-only offline', async ({newUser}) => {
  const {page, api, context} = await newUser({country: 'GH'});
  await api.post('/business', shop);
  const date = new Date().toISOString().slice(0, 10);
  await api.post('/records', {
    clientId: randomUUID(),
    kind: 'income',
    category: 'sales',
    amountMinor: 123_456,
    date,
  });
  await openTab(page, 'Assistant');

  await page.getByRole('button', {name: "Summarize this month's sales"}).click();
  await expect(page.getByText(/come to GH₵1,234\.56/)).toBeVisible();
  await ask(page, 'Send 50 to Kofi');
  const refusal = page.getByText(/can’t send or move money/);
  await expect(refusal).toBeInViewport({ratio: 1});
  await expect(requestBox(page)).toHaveValue('');
  await checkScreen(page, 'assistant', everyWay);

  await page.reload();
  await openTab(page, 'Assistant');
  await expect(refusal).toBeInViewport();
  await context.setOffline(true);
  await expect(page.getByText('The assistant needs a connection.')).toBeVisible();
  await requestBox(page).fill('Who owes me?');
  await expect(page.getByRole('button', {name: 'Ask', exact: true})).toBeDisabled();
  await expect(refusal).toBeVisible();
});

test('a lost reply costs one request, and the limit keeps what was typed', async ({newUser}) => {
  const {page, api} = await newUser();
  for (let count = 0; count < 29; count += 1) await api.post('/assistant', {text: 'profit'});
  await openTab(page, 'Assistant');

  await page.route('**/assistant', route => route.fetch().then(() => route.abort()), {times: 1});
  await ask(page, 'Draft an invoice');
  await page.getByRole('alert').getByRole('button').click();
  await expect(page.getByText(/^Who is it for/)).toBeInViewport();
  await expect(page.getByText('0 requests left today')).toBeVisible();

  await ask(page, 'Ama, 3 bags at 20');
  await expect(page.getByRole('alert')).toContainText('today’s 30 requests');
  await expect(requestBox(page)).toHaveValue('Ama, 3 bags at 20');
  await checkScreen(page, 'assistant-limit');
});
