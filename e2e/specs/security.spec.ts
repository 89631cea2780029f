import type {Page} from '@playwright/test';
import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {checkScreen, expect, openTab, PIN, signIn, test} from '../harness';
import {
  approve,
  booksOf,
  button,
  enterPin,
  expectReceipt,
  reviewTransfer,
  sheet,
  shown,
  transfer,
} from './paying';

const EVERY_LOOK = {dark: true, largeText: true};
const WRONG_PIN = '135790';
const NEW_PIN = '739104';
const PHONE = {userAgent: 'Mozilla/5.0 (Linux; Android 12) Chrome/130.0 Mobile Safari/537.36'};

test.use({
  serverEnv: {
    AMPS_SUPPORT_PHONE: '+234 700 123 4567',
    AMPS_SUPPORT_EMAIL: 'help@amps.example',
    AMPS_SUPPORT_URL: 'https://amps.example/help',
  },
});

const tap = (page: Page, name: string) => page.getByRole('button', {name}).first().click();
const expectWelcome = (page: Page) =>
  expect(page.getByRole('textbox', {name: 'Phone number or e-mail'})).toBeVisible();

async function openSettings(page: Page, row?: string) {
  await button(page, 'Settings').click();
  if (row) await tap(page, row);
}

async function restart(page: Page) {
  await page.reload();
  await expect(page.getByRole('tab').first()).toBeVisible();
}

async function choosePin(page: Page, pin: string) {
  await expect(page.getByText('Choose a 6-digit PIN')).toBeVisible();
  await enterPin(page, pin);
  await expect(page.getByText('Enter it once more')).toBeVisible();
  await enterPin(page, pin);
}

async function giveRecoveryCode(page: Page, code: string) {
  await page.getByRole('textbox', {name: 'Recovery code'}).fill(code);
  await button(page, 'Continue').click();
}

test('Settings changes the profile, the PIN and the language, and signs out', async ({newUser}) => {
  const {page, api} = await newUser({pin: true});
  await openSettings(page);
  await expect(page.getByText('Not saved yet')).toBeVisible();
  await checkScreen(page, 'settings', EVERY_LOOK);

  await tap(page, 'Edit profile');
  await page.getByRole('textbox', {name: 'Your name'}).fill('Ama Owusu');
  await checkScreen(page, 'settings-profile');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit profile')).toContainText('Ama Owusu');

  await tap(page, 'Change PIN');
  await checkScreen(page, 'settings-change-pin');
  await choosePin(page, NEW_PIN);
  await expect(sheet(page)).toContainText('Enter your current PIN');
  await enterPin(page);
  await expect(page.getByText('PIN changed')).toBeVisible();
  await api.post('/me/unfreeze', {pin: NEW_PIN});

  await page.getByText('Français').click();
  await expect.poll(async () => (await api.get('/me')).language).toBe('fr');
  await button(page, 'Supprimer le compte').scrollIntoViewIfNeeded();
  await checkScreen(page, 'settings-end-fr', EVERY_LOOK);
  await page.getByText('English').click();
  await tap(page, 'Sign out');
  await button(sheet(page), 'Sign out').click();
  await expectWelcome(page);
  await expect(api.get('/me')).rejects.toThrow('401');
});

test('a passkey is added in Settings, and signs in without a code', async ({
  newAccount,
  newPage,
  server,
}) => {
  const ama = await newAccount({pin: true});
  // WebAuthn needs a host name.
  const page = await newPage({...PHONE, baseURL: server.url.replace('127.0.0.1', 'localhost')});
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  async function signOutAndUsePasskey() {
    await button(page, 'Back').click();
    await tap(page, 'Sign out');
    await button(sheet(page), 'Sign out').click();
    await page.getByRole('textbox', {name: 'Phone number or e-mail'}).fill(ama.phone);
    await button(page, 'Sign in with a passkey').click();
  }

  await signIn(page, ama.phone);
  await openSettings(page, 'Passkeys');
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await checkScreen(page, 'passkeys-empty');
  await button(page, 'Add a passkey').click();
  await enterPin(page);
  await expect(shown(page, 'passkey')).toContainText('Chrome, Android');
  await button(page, 'Add a passkey').click();
  await enterPin(page);
  await expect(page.getByText('already has a passkey')).toBeVisible();
  await checkScreen(page, 'passkeys', EVERY_LOOK);

  await signOutAndUsePasskey();
  await openSettings(page, 'Passkeys');
  await tap(page, 'Remove the passkey');
  await enterPin(page);
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await signOutAndUsePasskey();
  await expect(page.getByText('The passkey did not work')).toBeVisible();
});

test('at the address that the sandbox prints, passkeys point to the one where they work', async ({
  newAccount,
  newPage,
  server,
}) => {
  const {phone} = await newAccount();
  const named = `${server.url.replace('127.0.0.1', 'localhost')}/app/`;
  const page = await newPage();
  await page.getByRole('textbox', {name: 'Phone number or e-mail'}).fill(phone);
  await button(page, 'Sign in with a passkey').click();
  await expect(page.getByText(`Open ${named} and sign in there`)).toBeVisible();

  await signIn(page, phone);
  await openSettings(page, 'Passkeys');
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await expect(button(page, 'Add a passkey')).toHaveCount(0);
  await checkScreen(page, 'passkeys-address');
  const opened = page.context().waitForEvent('page');
  await button(page, 'Open that address').click();
  await expect(await opened).toHaveURL(named);
});

test('a copied sign-in ends when its owner comes back, and she is told', async ({
  newAccount,
  newPage,
  server,
}) => {
  const {phone} = await newAccount();
  const page = await newPage(PHONE);
  const signedIn = page.waitForResponse('**/auth/verify');
  await signIn(page, phone);
  let copy = await (await signedIn).json();
  await openSettings(page);
  const refreshCopy = () =>
    page.request.post(`${server.url}/auth/refresh`, {data: {refreshToken: copy.refreshToken}});
  // More rotations than the server would put down to a late duplicate.
  for (let count = 0; count < 40; count += 1) copy = await (await refreshCopy()).json();

  await page.route('**/me/devices*', route =>
    route.continue({headers: {...route.request().headers(), authorization: 'Bearer expired'}}),
  );
  await tap(page, 'Devices');
  await expect(page.getByText('You were signed out.')).toBeVisible();
  expect((await refreshCopy()).status()).toBe(401);

  const asked = page.waitForRequest('**/auth/start');
  await signIn(page, phone);
  expect((await asked).postDataJSON().deviceTokens).toEqual([copy.deviceToken]);
  await expect(sheet(page)).toContainText('Chrome, Android was being used from two places');
  await checkScreen(page, 'notice-token-reused');
});

test("the operator's contacts are shown where a user is sent to support", async ({newUser}) => {
  const {page} = await newUser({pin: true});
  await openSettings(page, 'Forgot PIN');
  const contacts = shown(page, 'support').getByRole('button');
  await expect(contacts).toHaveText(['+234 700 123 4567', 'help@amps.example', 'amps.example']);
  await checkScreen(page, 'support', EVERY_LOOK);
});

test('a thief with the SIM gets no money, and the owner removes him', async ({
  newAccount,
  newPage,
  server,
}) => {
  const ama = await newAccount({balanceMinor: 10_000, pin: true});
  const kofi = await newAccount({name: 'Kofi Diallo'});
  const thief = await newPage(PHONE);
  const signedIn = thief.waitForResponse('**/auth/verify');
  await signIn(thief, ama.phone);
  const {accessToken} = await (await signedIn).json();

  await reviewTransfer(thief, kofi, '25');
  await approve(thief, WRONG_PIN);
  await expect(sheet(thief)).toContainText('4 tries left');
  await button(thief, 'Forgot PIN?').click();
  await giveRecoveryCode(thief, '000000');
  await expect(thief.getByText('That is not your recovery code')).toBeVisible();
  await checkScreen(thief, 'reset-pin-code', EVERY_LOOK);

  // The app would not offer these, so he asks the server himself.
  const ask = async (path: string, data: object) => {
    const reply = await thief.request.post(server.url + path, {
      data,
      headers: {authorization: `Bearer ${accessToken}`},
    });
    return (await reply.json()).code;
  };
  const withdrawal = {
    amountMinor: 5000,
    currency: 'NGN',
    destination: {kind: 'mobile_money', phone: kofi.phone},
    idempotencyKey: randomUUID(),
  };
  const publicKey = generateKeyPairSync('rsa', {modulusLength: 2048})
    .publicKey.export({type: 'spki', format: 'der'})
    .toString('base64');
  expect(await ask('/withdrawals', {...withdrawal, proof: {signature: 'AAAA'}})).toBe(
    'bad_signature',
  );
  expect(await ask('/withdrawals', {...withdrawal, proof: {pin: WRONG_PIN}})).toBe('wrong_pin');
  expect(await ask('/me/device-key', {publicKey, pin: WRONG_PIN})).toBe('wrong_pin');
  expect(await ask('/me/pin', {pin: NEW_PIN})).toBe('pin_already_set');

  const owner = await newPage();
  await signIn(owner, ama.phone);
  await openSettings(owner, 'Devices');
  await tap(owner, 'Freeze outgoing money');
  await button(owner, 'Freeze').click();
  await expect(button(owner, 'Unfreeze')).toBeVisible();
  await checkScreen(owner, 'devices', EVERY_LOOK);
  expect(await ask('/me/unfreeze', {})).toBe('pin_required');
  expect(await ask('/me/delete', {})).toBe('pin_required');

  await button(shown(owner, 'device').filter({hasText: 'Chrome, Android'}), 'Sign out').click();
  await enterPin(owner);
  await expectWelcome(thief);
  await expect(shown(owner, 'device')).toHaveCount(2);
  await button(owner, 'Unfreeze').click();
  await enterPin(owner);
  await expect(owner.getByText('Wallet unfrozen')).toBeVisible();

  await restart(owner);
  await reviewTransfer(owner, kofi, '10');
  await approve(owner);
  await expectReceipt(owner, 'Completed');
  expect(await booksOf(ama)).toEqual({balance: 9000, sent: [1000]});
});

test('when the thief keeps guessing, her recovery code gets her back in', async ({
  newAccount,
  newPage,
}) => {
  const ama = await newAccount({balanceMinor: 10_000, pin: true});
  const thief = await newPage(PHONE);
  await signIn(thief, ama.phone);
  await openSettings(thief, 'Recovery code');
  // Her right PIN breaks each run, so his ten guesses need no half-hour waits.
  for (const run of [4, 4, 2]) {
    await ama.api.post('/me/unfreeze', {pin: PIN});
    for (let guess = 0; guess < run; guess += 1) {
      const refused = thief.waitForResponse('**/me/recovery-code');
      await enterPin(thief, WRONG_PIN);
      expect((await (await refused).json()).code).toBe('wrong_pin');
    }
  }
  await expect(sheet(thief)).toContainText('Your recovery code is needed');

  const owner = await newPage();
  await signIn(owner, ama.phone);
  await openSettings(owner, 'Enter recovery code');
  await giveRecoveryCode(owner, ama.recoveryCode.toLowerCase());
  await expect(owner.getByText('Recovery code accepted')).toBeVisible();
  await checkScreen(owner, 'reset-pin-choice', EVERY_LOOK);
  await button(owner, 'Keep my PIN').click();
  await tap(owner, 'Devices');
  await button(shown(owner, 'device').filter({hasText: 'Chrome, Android'}), 'Sign out').click();
  await enterPin(owner);
  await expectWelcome(thief);
});

test('a forgotten PIN is replaced, with a new recovery code and a hold', async ({
  newUser,
  newAccount,
}) => {
  const ama = await newUser({balanceMinor: 10_000, pin: true});
  await openSettings(ama.page, 'Forgot PIN');
  await giveRecoveryCode(ama.page, ama.recoveryCode);
  await button(ama.page, 'Choose a new PIN').click();
  await choosePin(ama.page, NEW_PIN);
  await expect(button(ama.page, 'I have saved it')).toBeVisible();
  await checkScreen(ama.page, 'reset-pin-done');
  await button(ama.page, 'I have saved it').click();

  await expect(ama.page.getByText('You cannot send or withdraw until')).toBeVisible();
  await expect(transfer({...ama, pin: NEW_PIN}, await newAccount(), 100)).rejects.toThrow(
    'security_hold',
  );
});

test('a notice waits until the payment on screen is done', async ({
  newUser,
  newAccount,
  newPage,
}) => {
  const {page, phone} = await newUser({pin: true, balanceMinor: 10_000});
  await reviewTransfer(page, await newAccount({name: 'Kofi Boateng'}), '25');
  const told = page.waitForResponse('**/me/notices*');
  await signIn(await newPage(PHONE), phone);
  await told;
  await approve(page);
  await expect(sheet(page)).toContainText('Chrome, Android signed in to your account');
  await expectReceipt(page, 'Kofi Boateng');
});

test("an older phone is told of a thief's first PIN, and undoes it", async ({newUser, newPage}) => {
  const ama = await newUser({balanceMinor: 10_000});
  const thief = await newPage(PHONE);
  await signIn(thief, ama.phone);
  await expect(sheet(ama.page)).toContainText('Chrome, Android signed in to your account');
  await openSettings(thief, 'Set a PIN');
  await choosePin(thief, NEW_PIN);
  await expect(sheet(ama.page)).toContainText('set the first PIN on your wallet');
  await checkScreen(ama.page, 'security-notice', EVERY_LOOK);

  await ama.page.reload();
  await button(ama.page, 'No, secure my account').click();
  await expect(button(ama.page, 'That was not me')).toBeVisible();
  await checkScreen(ama.page, 'devices-hold');
  await button(ama.page, 'That was not me').click();
  await button(ama.page, 'Remove PIN').click();
  await expectWelcome(thief);
  expect(await ama.api.get('/me/security')).toMatchObject({hasPin: false, holdUntil: null});
});

test("an account is deleted once empty, and the other party's receipt still opens", async ({
  newUser,
}) => {
  const ama = await newUser({name: 'Ama Mensah', balanceMinor: 10_000, pin: true});
  const kofi = await newUser({name: 'Kofi Diallo'});
  await openSettings(ama.page, 'Delete account');
  await expect(ama.page.getByText('You still have ₦100.00')).toBeVisible();
  await expect(button(ama.page, 'Delete my account')).toBeDisabled();
  await checkScreen(ama.page, 'delete-account', EVERY_LOOK);

  const {reference} = await transfer(ama, kofi, 10_000);
  await button(ama.page, 'Delete my account').click();
  await enterPin(ama.page);
  await expectWelcome(ama.page);

  await restart(kofi.page);
  await openTab(kofi.page, 'Wallet');
  await shown(kofi.page, 'transaction').filter({hasText: 'Ama Mensah'}).click();
  await expectReceipt(kofi.page, 'Completed', 'Ama Mensah', reference);

  await signIn(ama.page, ama.phone);
  await expect(ama.page.getByRole('textbox', {name: 'Your name'})).toBeEmpty();
});
