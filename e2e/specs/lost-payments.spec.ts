import type {Page} from '@playwright/test';
import {
  checkScreen,
  expect,
  openTab,
  PIN,
  signIn,
  test as base,
  type Account,
  type SignedInUser,
} from '../harness';
import {
  approve,
  booksOf,
  button,
  cutSocket,
  enterPin,
  expectReceipt,
  onNextTransfer,
  reviewTransfer,
  sheet,
  shown,
} from './paying';

const PAID_ONCE = {balance: 7_500, sent: [2_500]};
const UNTOUCHED = {balance: 10_000, sent: []};

/** Each test starts on the confirmation sheet, for 2,500 out of 10,000. */
const test = base.extend<{kofi: Account; ama: SignedInUser}>({
  kofi: async ({newAccount}, use) => use(await newAccount({name: 'Kofi Diallo'})),
  ama: async ({newUser, kofi}, use) => {
    const ama = await newUser({balanceMinor: 10_000, pin: true});
    await cutSocket(ama.page);
    await reviewTransfer(ama.page, kofi, '25');
    await use(ama);
  },
});

const savedPayments = (page: Page) =>
  page.evaluate(() => Object.entries(localStorage).filter(([key]) => key.startsWith('payment:')));

/** Returns the request that never arrived. */
async function loseRequest(page: Page): Promise<{idempotencyKey: string}> {
  await onNextTransfer(page, route => route.abort());
  const request = page.waitForRequest('**/transfers');
  await approve(page);
  await expect(sheet(page)).toContainText('Not received by Amps yet');
  return (await request).postDataJSON();
}

test('a reload between Confirm and the reply ends in one payment and its receipt', async ({
  ama,
}) => {
  const {page} = ama;
  await onNextTransfer(page, route => route.fetch());
  await approve(page);
  await expect.poll(() => booksOf(ama)).toEqual(PAID_ONCE);
  expect(await savedPayments(page)).toHaveLength(1);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(`"${PIN}`);

  await page.reload();
  await expectReceipt(page, 'Completed', '₦25.00', 'Kofi Diallo');
  await expect.poll(() => savedPayments(page)).toEqual([]);
  expect(await booksOf(ama)).toEqual(PAID_ONCE);
});

test('a gateway error after the payment is not taken for a refusal', async ({ama}) => {
  await onNextTransfer(ama.page, async route => {
    await route.fetch();
    await route.fulfill({status: 502, body: 'Bad gateway'});
  });
  await approve(ama.page);
  await expectReceipt(ama.page, 'Completed');
  expect(await booksOf(ama)).toEqual(PAID_ONCE);
});

test('a lost request is sent again with its key, and a wrong PIN does not end it', async ({
  ama,
}) => {
  const {page} = ama;
  const lost = await loseRequest(page);
  await checkScreen(page, 'payment-unseen', {dark: true, largeText: true});
  await button(page, 'Send again').click();
  await enterPin(page, '730158');
  await expect(sheet(page)).toContainText('Wrong PIN. 4 tries left');
  expect(await savedPayments(page)).toHaveLength(1);

  await enterPin(page);
  await expectReceipt(page, 'Completed');
  // The first request turns up after all.
  const late = await ama.api.post('/transfers', lost);
  await expect(shown(page, 'reference')).toHaveText(late.reference);
  await expect(ama.api.post('/transfers', {...lost, amountMinor: 2_600})).rejects.toThrow(
    'key_reused',
  );
  expect(await booksOf(ama)).toEqual(PAID_ONCE);
});

test('a cancelled request cannot land late, and the form keeps its amount', async ({ama}) => {
  const {page} = ama;
  const lost = await loseRequest(page);
  await button(page, 'Cancel payment').click();
  await expect(sheet(page)).toContainText('this payment can no longer go through');
  await expect(ama.api.post('/transfers', lost)).rejects.toThrow('key_cancelled');
  expect(await booksOf(ama)).toEqual(UNTOUCHED);

  await button(page, 'Done').click();
  await button(page, 'Continue').click();
  await approve(page);
  await expectReceipt(page, 'Completed', '₦25.00');
  expect(await booksOf(ama)).toEqual(PAID_ONCE);
});

test('a cancel that comes too late shows the receipt', async ({ama}) => {
  const lost = await loseRequest(ama.page);
  await ama.page.route('**/by-key/*', route => route.fulfill({status: 502}));
  await ama.api.post('/transfers', lost);
  await button(ama.page, 'Cancel payment').click();
  await expectReceipt(ama.page, 'Completed');
  expect(await booksOf(ama)).toEqual(PAID_ONCE);
});

test('typing an unconfirmed payment anew does not pay twice', async ({ama}) => {
  const {page} = ama;
  await page.route('**/by-key/*', route => route.fulfill({status: 502}));
  await onNextTransfer(page, route => route.fetch().then(() => route.abort()));
  await approve(page);
  await expect(sheet(page)).toContainText('Do not pay again');
  await checkScreen(page, 'payment-unknown');
  await button(page, 'Check later').click();

  await button(page, 'Continue').click();
  await expect(sheet(page)).toContainText('You already started this same payment');
  await expect(button(page, 'Confirm')).toHaveCount(0);
  await page.unroute('**/by-key/*');
  await button(page, 'See receipt').click();
  await expectReceipt(page, 'Completed');
  expect(await booksOf(ama)).toEqual(PAID_ONCE);
});

test('nothing is sent by itself when the connection comes back', async ({ama}) => {
  const {page, context} = ama;
  await onNextTransfer(page, route => context.setOffline(true).then(() => route.abort()));
  await approve(page);
  await expect(sheet(page)).toContainText('as soon as you have a connection');
  await button(page, 'Check later').click();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(shown(page, 'open-payment')).toContainText('Pending');
  await checkScreen(page, 'wallet-open-payment');

  await context.setOffline(false);
  await expect(shown(page, 'open-payment')).toContainText('Not received by Amps yet');
  expect(await booksOf(ama)).toEqual(UNTOUCHED);
  await shown(page, 'open-payment').click();
  await button(page, 'Send again').click();
  await enterPin(page);
  await expectReceipt(page, 'Completed');
  expect(await booksOf(ama)).toEqual(PAID_ONCE);
});

test('an unknown outcome waits for its own user’s next sign-in', async ({ama, kofi}) => {
  const {page} = ama;
  async function signOut(): Promise<void> {
    await button(page, 'Settings').click();
    await button(page, 'Sign out').click();
    await button(sheet(page), /^sign out/i).click();
  }
  await loseRequest(page);
  await page.reload();
  await button(sheet(page), 'Close').click();
  await signOut();

  await signIn(page, kofi.phone);
  await openTab(page, 'Wallet');
  await expect(page.getByText('No payments yet')).toBeVisible();
  await expect(shown(page, 'open-payment')).toHaveCount(0);
  await signOut();

  await signIn(page, ama.phone);
  await expect(sheet(page)).toContainText('₦25.00 to Kofi Diallo');
  await expect(button(page, 'Cancel payment')).toBeEnabled();
});

test('double taps send one request', async ({ama}) => {
  const {page} = ama;
  let requests = 0;
  page.on('request', request => void (requests += Number(request.url().endsWith('/transfers'))));
  // Both clicks land before the screen can disable anything.
  const tapTwice = (element: HTMLElement) => [element.click(), element.click()];
  await button(page, 'Confirm').evaluate(tapTwice);
  await enterPin(page, PIN.slice(0, -1));
  await button(shown(page, 'pin-pad'), PIN.slice(-1)).evaluate(tapTwice);
  await expectReceipt(page, 'Completed');
  expect(requests).toBe(1);
  expect(await booksOf(ama)).toEqual(PAID_ONCE);
});

test('nothing is sent if the intent cannot be saved', async ({ama}) => {
  await ama.page.evaluate(() => {
    const {setItem} = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key.startsWith('payment:')) throw new Error('The disk is full');
      setItem.call(this, key, value);
    };
  });
  await approve(ama.page);
  await expect(sheet(ama.page)).toContainText('could not save the payment, so nothing was sent');
  expect(await booksOf(ama)).toEqual(UNTOUCHED);
});
