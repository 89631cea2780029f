import type {Page as List, Transaction, Wallet} from '@amps/core';
import type {Locator, Page, Route} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {expect, openTab, PIN, type Account} from '../harness';

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', {name, exact: true});
}

/** Screens that are covered stay in the page. */
export function shown(page: Page, testId: string): Locator {
  return page.getByTestId(testId).filter({visible: true});
}

export function sheet(page: Page): Locator {
  return page.getByRole('dialog').last();
}

export async function enterPin(page: Page, pin = PIN): Promise<void> {
  for (const digit of pin) await button(shown(page, 'pin-pad'), digit).click();
}

/** From an open confirmation sheet. */
export async function approve(page: Page, pin = PIN): Promise<void> {
  await button(page, 'Confirm').click();
  await enterPin(page, pin);
}

export async function typeAmount(page: Page, keys: string): Promise<void> {
  for (const key of keys) await shown(page, 'amount-pad').getByText(key, {exact: true}).click();
}

export async function openSend(page: Page, to: Account): Promise<void> {
  await openTab(page, 'Wallet');
  await button(page, 'Send').click();
  await page.getByRole('textbox', {name: 'Handle or phone number'}).fill(`@${to.handle}`);
  await page.getByRole('button', {name: `@${to.handle}`}).click();
}

/** Leaves the confirmation sheet open. */
export async function reviewTransfer(
  page: Page,
  to: Account,
  keys: string,
  note?: string,
): Promise<void> {
  await openSend(page, to);
  await typeAmount(page, keys);
  if (note) await page.getByRole('textbox', {name: 'Note'}).fill(note);
  await button(page, 'Continue').click();
}

export async function expectReceipt(page: Page, ...texts: (string | RegExp)[]): Promise<void> {
  for (const text of texts) await expect(shown(page, 'receipt')).toContainText(text);
}

export function transfer(
  from: Account,
  to: Account,
  amountMinor: number,
  note?: string,
): Promise<Transaction> {
  return from.api.post('/transfers', {
    recipientId: to.id,
    amountMinor,
    currency: from.user.defaultCurrency,
    note,
    idempotencyKey: randomUUID(),
    proof: {pin: from.pin},
  });
}

/** What the server holds: the balance in the account's own currency, and each amount sent. */
export async function booksOf({api}: Account): Promise<{balance: number; sent: number[]}> {
  const {balances} = await api.get<Wallet>('/wallet');
  const {items} = await api.get<List<Transaction>>('/transactions?type=transfer_out');
  return {balance: balances[0]!.availableMinor, sent: items.map(item => item.amountMinor)};
}

/** The socket would tell the app of a payment whose reply a test means to lose. */
export async function cutSocket(page: Page): Promise<void> {
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.reload();
}

export async function onNextTransfer(page: Page, handle: (route: Route) => unknown): Promise<void> {
  await page.route('**/transfers', handle, {times: 1});
}
