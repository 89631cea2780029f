import type {Page} from '@playwright/test';
import {expect, openTab, test, type Account} from '../../harness';
import {approve, booksOf, expectReceipt, reviewTransfer} from '../paying';
import {button} from './steps';

async function ring(caller: Account, callee: Account): Promise<void> {
  const {id} = await caller.api.post('/conversations', {userId: callee.id});
  await caller.api.post('/calls', {conversationId: id});
}

/** Gives a function that lets the reply through, and waits until the app has it. */
async function holdReply(page: Page, path: string): Promise<() => Promise<void>> {
  let release!: () => void;
  const released = new Promise<void>(resolve => (release = resolve));
  await page.route(`**${path}`, route => released.then(() => route.continue()), {times: 1});
  return async () => {
    const reply = page.waitForResponse(`**${path}`);
    release();
    await (await reply).finished();
  };
}

test('a call rings over a payment, which then goes on to its receipt', async ({
  newUser,
  newAccount,
}) => {
  const ama = await newUser({name: 'Ama Mensah', pin: true, balanceMinor: 100_000});
  const kofi = await newAccount({name: 'Kofi Boateng'});
  const {page} = ama;
  await reviewTransfer(page, kofi, '250');
  await expect(button(page, 'Confirm')).toBeVisible();
  await ring(kofi, ama);
  await button(page, 'Decline').click();

  const letThrough = await holdReply(page, '/transfers');
  await approve(page);
  await ring(kofi, ama);
  await expect(button(page, 'Answer')).toBeVisible();
  await letThrough();
  await expect.poll(() => booksOf(ama)).toEqual({balance: 75_000, sent: [25_000]});
  await button(page, 'Decline').click();
  await expectReceipt(page, 'Kofi Boateng', '250');
});

test('a screen that finishes beneath a ringing call does not hang it up', async ({
  newUser,
  newAccount,
}) => {
  const ama = await newUser({name: 'Ama Mensah'});
  const {page} = ama;
  await openTab(page, 'Feed');
  await button(page, 'New post').click();
  await page.getByRole('textbox', {name: 'What is happening?'}).fill('Fresh tomatoes today');
  const letThrough = await holdReply(page, '/posts');
  await button(page, 'Publish').click();
  await ring(await newAccount({name: 'Kofi Boateng'}), ama);
  await expect(button(page, 'Answer')).toBeVisible();
  await letThrough();
  await expect(page.getByTestId('post')).toHaveCount(1);
  await button(page, 'Decline').click();
  await expect(page.getByTestId('post')).toBeVisible();
});
