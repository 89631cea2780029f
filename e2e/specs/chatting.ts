import type {Conversation, Message, Page as List} from '@amps/core';
import type {Locator, Page} from '@playwright/test';
import {expect, type Account, type SignedInUser} from '../harness';
import {button, shown} from './paying';

export function bubbles(page: Page, text?: string | RegExp): Locator {
  return shown(page, 'message').filter({hasText: text});
}

export function statusMark(within: Locator, status: string | RegExp): Locator {
  return within.getByRole('img', {name: status, exact: true});
}

export function composer(page: Page): Locator {
  return page.getByRole('textbox', {name: 'Message', exact: true});
}

export function chatRow(page: Page, other: Account): Locator {
  return shown(page, 'conversation').filter({hasText: other.name});
}

/** From the Chats tab, through its search field. */
export async function startChat({page}: SignedInUser, other: Account): Promise<void> {
  await page.getByRole('textbox', {name: 'Handle or phone number'}).fill(`@${other.handle}`);
  await page.getByRole('button', {name: `@${other.handle}`}).click();
  await expect(composer(page)).toBeVisible();
}

export async function write(page: Page, text: string): Promise<void> {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

/** What the server holds of the pair's conversation, oldest first. */
export async function storedMessages({api}: Account, other: Account): Promise<Message[]> {
  const {id} = await api.post<Conversation>('/conversations', {userId: other.id});
  return (await api.get<List<Message>>(`/conversations/${id}/messages?after=0&limit=200`)).items;
}
