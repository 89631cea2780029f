import {checkScreen, expect, openTab, PIN, test} from '../harness';
import {
  approve,
  booksOf,
  button,
  enterPin,
  expectReceipt,
  openSend,
  reviewTransfer,
  sheet,
  shown,
  transfer,
  typeAmount,
} from './paying';

const EVERY_LOOK = {dark: true, largeText: true};

for (const [currency, country, keys, sent, left] of [
  ['NGN', 'NG', '25', '₦25.00', '₦75.00'],
  ['XOF', 'SN', '2500', 'F CFA 2,500', 'F CFA 7,500'],
  ['TND', 'TN', '2.5', 'DT 2.500', 'DT 7.500'],
] as const) {
  test(`a transfer in ${currency} reaches both wallets at once, with one receipt`, async ({
    newUser,
  }) => {
    const ama = await newUser({name: 'Ama Mensah', country, balanceMinor: 10_000, pin: true});
    const kofi = await newUser({name: 'Kofi Diallo', country});
    await openTab(kofi.page, 'Wallet');
    await expect(kofi.page.getByText('No payments yet')).toBeVisible();

    await reviewTransfer(ama.page, kofi, keys, 'Tomatoes');
    for (const text of ['Kofi Diallo', `@${kofi.handle}`, '•••', sent, left, 'None']) {
      await expect(sheet(ama.page)).toContainText(text);
    }
    await approve(ama.page);
    await expectReceipt(ama.page, 'Completed', sent, 'Tomatoes', 'play money');

    await expect(shown(kofi.page, `balance-${currency}`)).toHaveText(sent);
    await shown(kofi.page, 'transaction').filter({hasText: 'Ama Mensah'}).click();
    await expectReceipt(kofi.page, 'Completed', sent);
    for (const part of ['reference', 'receipt-rows']) {
      await expect(shown(kofi.page, part)).toHaveText((await shown(ama.page, part).textContent())!);
    }

    await button(ama.page, 'Done').click();
    await expect(shown(ama.page, `balance-${currency}`)).toHaveText(left);
    await expect(shown(ama.page, 'transaction').filter({hasText: 'Kofi'})).toContainText(
      'Completed',
    );
    expect(await booksOf(ama)).toEqual({balance: 7_500, sent: [2_500]});
    expect((await booksOf(kofi)).balance).toBe(2_500);
  });
}

for (const [country, keys, minor] of [
  ['SN', '5000', 5_000],
  ['TN', '75', 75_000],
  ['ZA', '12,50', 1_250],
  ['KE', '19.99', 1_999],
] as const) {
  test(`typing ${keys} in ${country} sends ${minor} minor units`, async ({newUser, newAccount}) => {
    const ama = await newUser({country, balanceMinor: 100_000, pin: true});
    await reviewTransfer(ama.page, await newAccount({name: 'Kofi', country}), keys);
    await approve(ama.page);
    await expectReceipt(ama.page, 'Completed');
    expect((await booksOf(ama)).sent).toEqual([minor]);
  });
}

test('more than the balance is refused, and nothing changes', async ({newUser, newAccount}) => {
  const ama = await newUser({balanceMinor: 1_000, pin: true});
  await openSend(ama.page, await newAccount({name: 'Kofi'}));
  await typeAmount(ama.page, '20');
  await expect(ama.page.getByText('Insufficient balance: you have ₦10.00')).toBeVisible();
  await expect(button(ama.page, 'Continue')).toBeDisabled();
  await checkScreen(ama.page, 'send-insufficient');
  expect(await booksOf(ama)).toEqual({balance: 1_000, sent: []});
});

test('a refusal by the server says why and keeps what was typed', async ({newUser, newAccount}) => {
  const ama = await newUser({balanceMinor: 3_000, pin: true});
  const kofi = await newAccount({name: 'Kofi'});
  await reviewTransfer(ama.page, kofi, '20', 'Rent');
  await transfer(ama, kofi, 2_000);
  await approve(ama.page);
  await expect(sheet(ama.page)).toContainText('Insufficient balance: you have ₦10.00');
  await expect(sheet(ama.page)).toContainText('No money moved.');
  await checkScreen(ama.page, 'send-refused');

  await button(ama.page, 'Go back').click();
  await expect(shown(ama.page, 'amount-figure')).toHaveText('₦20');
  await expect(ama.page.getByRole('textbox', {name: 'Note'})).toHaveValue('Rent');
  await ama.page.getByRole('textbox', {name: 'Amount'}).fill('5');
  await button(ama.page, 'Continue').click();
  await approve(ama.page);
  await expectReceipt(ama.page, '₦5.00', 'Rent');
  expect(await booksOf(ama)).toEqual({balance: 500, sent: [500, 2_000]});
});

test('pasted amounts and both limits are explained before they bite', async ({
  newUser,
  newAccount,
}) => {
  const ama = await newUser({
    balanceMinor: 900_000,
    pin: true,
    browser: {permissions: ['clipboard-read', 'clipboard-write']},
  });
  const {page} = ama;
  const kofi = await newAccount({name: 'Kofi'});
  await openSend(page, kofi);
  await expect(page.getByText('Available ₦9,000.00 · Limit ₦5,000.00')).toBeVisible();

  await page.evaluate(() => navigator.clipboard.writeText('₦ 1,500'));
  await button(page, 'Paste').click();
  await expect(shown(page, 'amount-figure')).toHaveText('₦1,500.00');
  for (const [text, message] of [
    ['1.500', 'can be read two ways'],
    ['$20', 'Enter an amount in NGN'],
    ['5000.01', 'The limit for one payment is ₦5,000.00'],
  ] as const) {
    await page.getByRole('textbox', {name: 'Amount'}).fill(text);
    await expect(page.getByText(message)).toBeVisible();
    await expect(button(page, 'Continue')).toBeDisabled();
  }

  await page.getByRole('textbox', {name: 'Amount'}).fill('1');
  for (let count = 0; count < 4; count++) await transfer(ama, kofi, 100);
  await expect(page.getByText('1 more this hour')).toBeVisible();
  await transfer(ama, kofi, 100);
  await expect(
    page.getByText(/most payments allowed in an hour. Try again at .*\d\d:\d\d/),
  ).toBeVisible();
});

test('five wrong PINs lock money actions for 30 minutes', async ({newUser, newAccount}) => {
  const ama = await newUser({balanceMinor: 10_000, pin: true});
  const {page} = ama;
  const kofi = await newAccount({name: 'Kofi'});
  await reviewTransfer(page, kofi, '25');
  await button(page, 'Confirm').click();
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enterPin(page, '730158');
    await expect(sheet(page)).toContainText(`Wrong PIN. ${left} left`);
  }
  await checkScreen(page, 'pin-wrong', EVERY_LOOK);
  await enterPin(page, '730158');
  await expect(sheet(page)).toContainText(/Try again in (30:00|29:\d\d)/);
  await expect(shown(page, 'pin-pad')).toHaveCount(0);
  await checkScreen(page, 'pin-locked');
  await expect(transfer(ama, kofi, 2_500)).rejects.toThrow('pin_locked');

  await page.reload();
  await openTab(page, 'Wallet');
  await expect(page.getByText('Payments are locked')).toBeVisible();
  await reviewTransfer(page, kofi, '25');
  await expect(button(page, 'Confirm')).toBeDisabled();
  await button(sheet(page), 'Forgot PIN?').click();
  await expect(page.getByRole('textbox', {name: /recovery code/i})).toBeVisible();
  expect(await booksOf(ama)).toEqual({balance: 10_000, sent: []});
});

test('the first payment sets the PIN and shows its recovery code', async ({
  newUser,
  newAccount,
}) => {
  const ama = await newUser({balanceMinor: 10_000});
  const {page} = ama;
  await openTab(page, 'Wallet');
  await expect(page.getByText('Protect your money with a PIN')).toBeVisible();
  await checkScreen(page, 'wallet-pin-invitation');
  await reviewTransfer(page, await newAccount({name: 'Kofi'}), '25');
  await approve(page, '123456');
  await expect(sheet(page)).toContainText('too easy to guess');
  await checkScreen(page, 'pin-choose');
  await enterPin(page, PIN + '730158');
  await expect(sheet(page)).toContainText('The two PINs were different');
  await enterPin(page, PIN + PIN);
  await expect(shown(page, 'recovery-code')).toHaveText(/[\w-]{16,}/);
  await checkScreen(page, 'recovery-code', EVERY_LOOK);
  const firstCode = await shown(page, 'recovery-code').textContent();
  await button(page, 'Remind me later').click();
  await enterPin(page);
  await expectReceipt(page, 'Completed');

  await button(page, 'Done').click();
  await button(page, 'Get a new code').click();
  await enterPin(page);
  await expect(shown(page, 'recovery-code')).not.toHaveText(firstCode!);
  await button(page, 'I have saved it').click();
  await expect(page.getByText('Your recovery code is not saved yet')).toBeHidden();
  expect(await ama.api.get('/me/security')).toMatchObject({hasPin: true, recoveryCodeSaved: true});
});

test('the sheet warns of a stranger, another currency and a repeat', async ({
  newUser,
  newAccount,
}) => {
  const ama = await newUser({balanceMinor: 10_000, pin: true});
  const {page} = ama;
  await reviewTransfer(page, await newAccount({name: 'Kofi', country: 'GH'}), '25');
  await expect(sheet(page)).toContainText('You have not paid Kofi before');
  await expect(sheet(page)).toContainText('Kofi uses GHS, and will get NGN');
  await checkScreen(page, 'send-warnings', EVERY_LOOK);
  await approve(page);

  await button(page, 'Send again').click();
  await button(page, 'Continue').click();
  await expect(sheet(page)).toContainText('You already sent ₦25.00 to Kofi');
  await expect(sheet(page)).not.toContainText('You have not paid');
});

test('a frozen wallet says so before any PIN is typed', async ({newUser, newAccount}) => {
  const ama = await newUser({balanceMinor: 10_000, pin: true});
  await ama.api.post('/me/freeze');
  await reviewTransfer(ama.page, await newAccount({name: 'Kofi'}), '25');
  await expect(sheet(ama.page)).toContainText('Your wallet is frozen');
  await expect(button(ama.page, 'Confirm')).toBeDisabled();
});
