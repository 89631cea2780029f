import type {Page as List, RecordEntry} from '@amps/core';
import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {
  checkScreen,
  choose,
  expect,
  openTab,
  test as base,
  type Account,
  type SignedInUser,
} from '../harness';
import {button, sheet, shown} from './paying';

const BOTH = {dark: true, largeText: true};

const test = base.extend<{owner: SignedInUser}>({
  owner: async ({newUser}, use) => {
    const owner = await newUser({country: 'GH'});
    await owner.api.post('/business', {
      name: 'Ama’s Provisions',
      category: 'retail',
      invoicePrefix: 'INV',
    });
    await use(owner);
  },
});

const rows = (page: Page) => shown(page, 'record');
const field = (page: Page, name: string) => page.getByRole('textbox', {name});
const stored = async ({api}: Account) => (await api.get<List<RecordEntry>>('/records')).items;

function record({api}: Account, fields: Partial<RecordEntry> = {}) {
  const entry = {
    kind: 'expense',
    category: 'rent',
    amountMinor: 40_000,
    date: '2026-03-01',
    ...fields,
  };
  return api.post<RecordEntry>('/records', {clientId: randomUUID(), ...entry});
}

async function openRecords(page: Page) {
  await page.reload();
  await openTab(page, 'Business');
  await button(page, /^Records/).click();
}

async function fillExpense(page: Page, amount: string) {
  await button(page, 'Add entry').click();
  await field(page, 'Amount').fill(amount);
  await choose(page, 'Category', 'Transport');
}

async function attachPhoto(page: Page) {
  const buffer = await page.screenshot({type: 'jpeg'});
  const chooser = page.waitForEvent('filechooser');
  await button(page, /Add photo/).click();
  await button(page, 'Choose from gallery').click();
  await (await chooser).setFiles({name: 'receipt.jpg', mimeType: 'image/jpeg', buffer});
  await expect(button(page, /Remove photo/)).toBeVisible();
}

async function changeAmount(page: Page, amount: string) {
  await rows(page).click();
  await field(page, 'Amount').fill(amount);
  await button(page, 'Save').click();
}

/** No server, but the browser can still load the app, as an installed one would. */
async function loseServer({context}: SignedInUser) {
  const server = (url: URL) => !url.pathname.startsWith('/app/');
  await context.route(server, route => route.abort());
  return () => context.unroute(server);
}

test('entries are added, totalled, filtered, exported, edited and deleted', async ({owner}) => {
  const {page} = owner;
  await openRecords(page);
  await expect(page.getByText('No records yet')).toBeVisible();
  await checkScreen(page, 'records-empty');
  await record(owner, {
    kind: 'income',
    category: 'sales',
    amountMinor: 125_000,
    date: '2026-02-10',
  });
  await record(owner);

  await fillExpense(page, '12.505');
  await button(page, 'Save').click();
  await expect(field(page, 'Amount')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Amount').fill('12.50');
  await field(page, 'Note').fill('=1+1 trotro to Makola');
  await checkScreen(page, 'record-editor', BOTH);
  await button(page, 'Save').click();
  await expect(rows(page)).toHaveCount(3);
  await expect(shown(page, 'records-net')).toContainText('837.50');
  await checkScreen(page, 'records', BOTH);

  await page.getByRole('radio', {name: 'Expenses'}).click();
  await expect(rows(page)).toHaveCount(2);
  await button(page, 'Filter').click();
  await sheet(page).getByLabel('From').fill('2026-03-02');
  await checkScreen(page, 'records-filter', BOTH);
  await sheet(page).getByRole('radio', {name: 'Transport'}).click();
  await button(page, 'Done').click();
  await expect(rows(page)).toHaveCount(1);
  await expect(shown(page, 'records-expenses')).toContainText('12.50');

  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.trim().split('\n')).toEqual([
    expect.any(String),
    expect.stringContaining("'=1+1 trotro"),
  ]);

  await changeAmount(page, '20');
  await expect(shown(page, 'records-expenses')).toContainText('20.00');
  await rows(page).click();
  await button(page, 'Delete').click();
  await button(sheet(page), 'Delete').click();
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await expect.poll(async () => (await stored(owner)).length).toBe(2);
});

test('an entry made offline, with a photo, survives a restart and arrives once', async ({
  owner,
}) => {
  const {page, context} = owner;
  await record(owner);
  await openRecords(page);
  await expect(rows(page)).toHaveCount(1);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('2026-03-01');

  await context.setOffline(true);
  await fillExpense(page, '15');
  await attachPhoto(page);
  await button(page, 'Save').click();
  const transport = rows(page).filter({hasText: 'Transport'});
  await expect(transport).toContainText('Queued');
  await checkScreen(page, 'records-offline');

  const regainServer = await loseServer(owner);
  await context.setOffline(false);
  await openRecords(page);
  await expect(transport).toHaveText(/15\.00.*Queued/);
  await expect(rows(page)).toHaveCount(2);
  expect(await stored(owner)).toHaveLength(1);

  // The first reply is lost too.
  await page.route(
    '**/records',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await regainServer();
  await expect(transport).toContainText('Photo', {timeout: 60_000});
  expect(await stored(owner)).toMatchObject([
    {amountMinor: 1_500, receiptUrl: expect.any(String)},
    {category: 'rent'},
  ]);
});

test('an edit of an entry whose reply was lost is not dropped', async ({owner}) => {
  const {page, context} = owner;
  await openRecords(page);
  await fillExpense(page, '15');
  await page.route(
    '**/records',
    async route => {
      await route.fetch();
      await context.setOffline(true);
      await route.abort();
    },
    {times: 1},
  );
  await button(page, 'Save').click();
  await expect.poll(() => page.evaluate(() => navigator.onLine)).toBe(false);
  await changeAmount(page, '16');
  await expect(rows(page)).toContainText('16.00');
  await context.setOffline(false);
  await expect.poll(() => stored(owner)).toMatchObject([{amountMinor: 1_600}]);
});

async function editOfflineWhile(
  owner: SignedInUser,
  elsewhere: (entry: RecordEntry) => Promise<unknown>,
) {
  const entry = await record(owner);
  await openRecords(owner.page);
  await expect(rows(owner.page)).toHaveCount(1);
  await owner.context.setOffline(true);
  await changeAmount(owner.page, '450');
  await expect(rows(owner.page)).toContainText('Queued');
  await elsewhere(entry);
  await owner.context.setOffline(false);
}

for (const [choice, amountMinor] of [
  ['Keep mine', 45_000],
  ['Keep the other', 50_000],
] as const) {
  test(`a conflicting edit shows both versions: ${choice}`, async ({owner}) => {
    const {page, api} = owner;
    await editOfflineWhile(owner, entry =>
      api.put(`/records/${entry.id}`, {...entry, amountMinor: 50_000}),
    );
    await rows(page).filter({hasText: 'Conflict'}).click();
    await expect(sheet(page)).toContainText(/On this phone.*450\.00.*On the other device.*500\.00/);
    expect(await stored(owner)).toMatchObject([{amountMinor: 50_000}]);
    await checkScreen(page, 'record-conflict');
    await button(page, choice).click();
    await expect(rows(page)).toContainText(`${amountMinor / 100}.00`);
    await expect(rows(page)).not.toContainText(/Conflict|Queued/);
    expect(await stored(owner)).toMatchObject([{amountMinor}]);
  });
}

test('an edit of an entry that was deleted elsewhere can be added again', async ({owner}) => {
  const {page, api} = owner;
  await editOfflineWhile(owner, entry => api.delete(`/records/${entry.id}`));
  await rows(page).filter({hasText: 'Not sent'}).click();
  await button(page, 'Add it again').click();
  await expect(rows(page)).toContainText('450.00');
  await expect(rows(page)).not.toContainText(/Not sent|Queued/);
  expect(await stored(owner)).toMatchObject([{amountMinor: 45_000}]);
});

test("an invoice's income entry warns before it changes, and the invoice stays paid", async ({
  owner,
}) => {
  const {page, api} = owner;
  const customer = await api.post<{id: string}>('/customers', {
    clientId: randomUUID(),
    name: 'Kofi',
  });
  const items = [{description: 'Rice', quantity: '2', unitPriceMinor: 1_500}];
  const {id} = await api.post<{id: string}>('/invoices', {
    clientId: randomUUID(),
    customerId: customer.id,
    items,
    taxRatePct: '10',
    dueDate: '2099-01-31',
  });
  await api.post(`/invoices/${id}/send`);
  await api.post(`/invoices/${id}/mark-paid`);

  await openRecords(page);
  await expect(rows(page)).toHaveText(/Sales.*33\.00.*Invoice/);
  await changeAmount(page, '30');
  await expect(sheet(page)).toContainText('The invoice stays paid');
  await button(sheet(page), 'Save').click();
  await expect.poll(() => stored(owner)).toMatchObject([{amountMinor: 3_000, invoiceId: id}]);
  expect(await api.get(`/invoices/${id}`)).toMatchObject({status: 'paid', totalMinor: 3_300});
});
