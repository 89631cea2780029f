import type {Page as List, Transaction, Wallet} from '@amps/core';
import type {Page} from '@playwright/test';
import {checkScreen, expect, openTab, test, type Account} from '../harness';
import {
  approve,
  button,
  cutSocket,
  enterPin,
  expectReceipt,
  sheet,
  shown,
  typeAmount,
} from './paying';

const BOTH = {dark: true, largeText: true};

async function start(page: Page, action: 'Add money' | 'Withdraw', amount: string) {
  await openTab(page, 'Wallet');
  await button(page, action).first().click();
  await typeAmount(page, amount);
}

async function useNumber(page: Page, number: string) {
  await shown(page, 'funding-account').click();
  await page.getByRole('textbox', {name: 'Mobile-money number'}).fill(number);
  await button(page, 'Use this account').click();
}

async function booksOf({api}: Account, type: 'topup' | 'withdrawal') {
  const {availableMinor, heldMinor} = (await api.get<Wallet>('/wallet')).balances[0]!;
  const {items} = await api.get<List<Transaction>>(`/transactions?type=${type}`);
  return {availableMinor, heldMinor, statuses: items.map(({status}) => status)};
}

test('a top-up names the holder, turns from pending to completed, and its number is offered again', async ({
  newUser,
}) => {
  const wanjiru = await newUser({name: 'Wanjiru Kamau', country: 'KE'});
  const {page} = wanjiru;
  await start(page, 'Add money', '250');
  await checkScreen(page, 'add-money', BOTH);

  await useNumber(page, '0712');
  await expect(sheet(page)).toContainText('Enter a mobile number');
  await checkScreen(page, 'add-money-account', BOTH);
  await page.getByRole('textbox', {name: 'Mobile-money number'}).fill('0712 345 678');
  await button(page, 'Use this account').click();
  await button(page, 'Continue').click();
  await expect(sheet(page)).toContainText('Test Holder 5678');
  await checkScreen(page, 'add-money-confirm');
  await button(page, 'Confirm').click();
  await expectReceipt(page, 'Completed', /KSh\s250\.00/);
  expect(await booksOf(wanjiru, 'topup')).toEqual({
    availableMinor: 25_000,
    heldMinor: 0,
    statuses: ['completed'],
  });

  await page.reload();
  await start(page, 'Add money', '1');
  await shown(page, 'funding-account').click();
  await expect(sheet(page)).toContainText('Used before');
  await button(page, /^Remove \+254 712/).click();
  await expect(sheet(page)).not.toContainText('Used before');
});

test('a declined top-up says why and credits nothing', async ({newUser}) => {
  const wanjiru = await newUser({country: 'KE'});
  const {page} = wanjiru;
  await start(page, 'Add money', '250');
  await useNumber(page, '0712340001');
  await button(page, 'Continue').click();
  await button(page, 'Confirm').click();
  await expect(page.getByText('The request was declined.')).toBeVisible();
  await checkScreen(page, 'add-money-declined');
  expect(await booksOf(wanjiru, 'topup')).toEqual({
    availableMinor: 0,
    heldMinor: 0,
    statuses: ['failed'],
  });
});

test('a top-up whose reply is lost is found by its key, and credited once', async ({newUser}) => {
  const wanjiru = await newUser({country: 'KE'});
  const {page} = wanjiru;
  await cutSocket(page);
  await page.route('**/topups', async route => {
    await route.fetch();
    await route.abort();
  });
  await start(page, 'Add money', '250');
  await button(page, 'Continue').click();
  await button(page, 'Confirm').click();
  await expectReceipt(page, 'Completed');
  expect(await booksOf(wanjiru, 'topup')).toEqual({
    availableMinor: 25_000,
    heldMinor: 0,
    statuses: ['completed'],
  });
});

test('a withdrawal refuses cents on a whole-shilling rail, and goes to a bank with the PIN', async ({
  newUser,
}) => {
  const wanjiru = await newUser({country: 'KE', balanceMinor: 50_000, pin: true});
  const {page} = wanjiru;
  await start(page, 'Withdraw', '100.50');
  await button(page, 'Continue').click();
  await expect(page.getByText(/only takes multiples of KSh\s1\.00/)).toBeVisible();
  await checkScreen(page, 'withdraw', BOTH);

  await page.getByRole('textbox', {name: 'Amount'}).fill('100');
  await shown(page, 'funding-account').click();
  await page.getByRole('radio', {name: 'Bank account'}).click();
  await page.getByRole('textbox', {name: 'Bank', exact: true}).fill('Equity Bank');
  await page.getByRole('textbox', {name: 'Account number'}).fill('0123 456 789');
  await page.getByRole('textbox', {name: 'Name on the account'}).fill('Wanjiru Kamau');
  await checkScreen(page, 'withdraw-bank');
  await button(page, 'Use this account').click();
  await button(page, 'Continue').click();
  await expect(sheet(page)).toContainText('Equity Bank · 0123456789');
  await checkScreen(page, 'withdraw-confirm');
  await approve(page);
  await expectReceipt(page, 'Completed', 'Equity Bank •••• 6789');
  expect(await booksOf(wanjiru, 'withdrawal')).toEqual({
    availableMinor: 40_000,
    heldMinor: 0,
    statuses: ['completed'],
  });
});

for (const [ending, status, availableMinor, heldMinor] of [
  ['0001', 'Failed', 50_000, 0],
  ['0006', 'Pending', 40_000, 10_000],
] as const) {
  test(`a withdrawal to a number ending in ${ending} reads ${status}`, async ({newUser}) => {
    const wanjiru = await newUser({country: 'KE', balanceMinor: 50_000, pin: true});
    const {page} = wanjiru;
    await start(page, 'Withdraw', '100');
    await useNumber(page, `071234${ending}`);
    await button(page, 'Continue').click();
    await approve(page);
    await expectReceipt(page, status);
    await checkScreen(page, `withdraw-${status.toLowerCase()}`);
    expect(await booksOf(wanjiru, 'withdrawal')).toEqual({
      availableMinor,
      heldMinor,
      statuses: [status.toLowerCase()],
    });
  });
}

test('a withdrawal that never arrived is sent again under its key, and paid once', async ({
  newUser,
}) => {
  const wanjiru = await newUser({country: 'KE', balanceMinor: 50_000, pin: true});
  const {page} = wanjiru;
  const keys: string[] = [];
  await page.route('**/withdrawals', route => {
    keys.push(route.request().postDataJSON().idempotencyKey);
    return keys.length === 1 ? route.abort() : route.continue();
  });
  await start(page, 'Withdraw', '100');
  await button(page, 'Continue').click();
  await approve(page);
  await expect(sheet(page)).toContainText('Not received by Amps yet');
  await button(page, 'Send again').click();
  await enterPin(page);
  await expectReceipt(page, 'Completed');
  expect(keys).toEqual([keys[0], keys[0]]);
  expect(await booksOf(wanjiru, 'withdrawal')).toEqual({
    availableMinor: 40_000,
    heldMinor: 0,
    statuses: ['completed'],
  });
});

test('a currency without a provider is switched off, with the reason', async ({newUser}) => {
  const {page} = await newUser({country: 'KE'});
  // The sandbox carries every currency, so this is a live server's answer.
  await page.route('**/rails/KES', route =>
    route.fulfill({json: {enabled: false, currency: 'KES', reason: 'no_provider'}}),
  );
  await openTab(page, 'Wallet');
  await button(page, 'Add money').first().click();
  await expect(page.getByText('no mobile-money provider is connected')).toBeVisible();
  await expect(button(page, 'Continue')).toHaveCount(0);
});
