import {countryNameOf, SANDBOX_CODE} from '@amps/core';
import {expect, type Page} from '@playwright/test';
import {newHandle, newPhone} from './accounts';

const TABS = ['Chats', 'Feed', 'Wallet', 'Business', 'Assistant'] as const;

/** Goes by position, so that it works in every language. */
export async function openTab(page: Page, name: (typeof TABS)[number]): Promise<void> {
  await page.getByRole('tab').nth(TABS.indexOf(name)).click();
}

/** Opens the select with this label, and picks an option. */
export async function choose(page: Page, label: string, option: string | RegExp): Promise<void> {
  await page.getByRole('button', {name: new RegExp(`^${label}: `)}).click();
  await page.getByRole('dialog').last().getByRole('button', {name: option, exact: true}).click();
}

export async function chooseCountry(page: Page, country: string): Promise<void> {
  const name = countryNameOf(country, 'en');
  await page.getByRole('button', {name: /^Country: /}).click();
  await page.getByRole('textbox', {name: 'Search'}).fill(name);
  await page.getByRole('button', {name: new RegExp(`^${name} \\(`)}).click();
}

/** From Welcome, with an international number or an e-mail address. */
export async function signIn(page: Page, identifier: string): Promise<void> {
  await page.getByRole('textbox', {name: 'Phone number or e-mail'}).fill(identifier);
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('textbox', {name: 'Code'}).fill(SANDBOX_CODE);
}

export async function signUp(
  page: Page,
  options: {name?: string; handle?: string; country?: string} = {},
): Promise<{name: string; handle: string; phone: string}> {
  const {name = 'Ama Mensah', handle = newHandle(name), country = 'NG'} = options;
  const phone = newPhone(country);
  await signIn(page, phone);
  await page.getByRole('textbox', {name: 'Your name'}).fill(name);
  await page.getByRole('textbox', {name: 'Handle'}).fill(handle);
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(page.getByRole('tab', {name: 'Chats'})).toBeVisible();
  return {name, handle, phone};
}
