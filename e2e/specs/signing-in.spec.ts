import sharp from 'sharp';
import {
  checkScreen,
  chooseCountry,
  expect,
  newPhone,
  openTab,
  signIn,
  signUp,
  test,
} from '../harness';

const everyWay = {dark: true, largeText: true};

test('acceptance 1: a new user sets up a profile and finds no chats yet', async ({newPage}) => {
  const page = await newPage();
  await expect(page.getByText('Sandbox: play money only')).toBeVisible();
  await checkScreen(page, 'welcome', everyWay);
  await chooseCountry(page, 'NG');
  await page
    .getByRole('textbox', {name: 'Phone number or e-mail'})
    .fill(newPhone('NG').replace('+234', '0'));
  await page.getByRole('button', {name: 'Continue'}).click();

  const code = page.getByRole('textbox', {name: 'Code'});
  await code.fill('135790');
  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await checkScreen(page, 'code', everyWay);
  await code.fill('Your code is 000 000');

  await expect(page.getByRole('heading', {name: 'Set up your profile'})).toBeVisible();
  await expect(page.getByText('Your wallet will use NGN.')).toBeVisible();
  await page.getByRole('textbox', {name: 'Your name'}).fill('Ọlá Adéṣínà');
  await page.getByRole('textbox', {name: 'Handle'}).fill('@Ola_First');
  await checkScreen(page, 'profile-setup', everyWay);
  await page.getByRole('button', {name: 'Save'}).click();

  await expect(page.getByText('No chats yet')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([
    'Chats',
    'Feed',
    'Wallet',
    'Business',
    'Assistant',
  ]);
  await page.reload();
  await expect(page.getByText('No chats yet')).toBeVisible();
});

test('Welcome and Profile setup say what is wrong, and keep what was typed', async ({
  newPage,
  newAccount,
}) => {
  const {handle} = await newAccount();
  const page = await newPage();
  const identifier = page.getByRole('textbox', {name: 'Phone number or e-mail'});
  const next = page.getByRole('button', {name: 'Continue'});
  await next.click();
  await expect(page.getByRole('alert')).toHaveText('Enter your phone number or e-mail.');
  await identifier.fill('97 12 34 56');
  await next.click();
  await expect(page.getByRole('alert')).toHaveText('Choose the country of your number.');
  await chooseCountry(page, 'BJ');
  await expect(page.getByRole('alert')).toContainText('Did you mean +229 01 97 12 34 56?');

  await signIn(page, 'Awa@Example.com');
  const save = page.getByRole('button', {name: 'Save'});
  await save.click();
  await expect(page.getByRole('alert')).toHaveText(['Fill this in.', /Use 3 to 20 letters/]);
  await page.getByRole('textbox', {name: 'Your name'}).fill('Awa');
  await page.getByRole('textbox', {name: 'Handle'}).fill(handle.toUpperCase());
  await save.click();
  await expect(page.getByRole('alert')).toContainText('Someone already has this handle');
  await expect(page.getByRole('textbox', {name: 'Your name'})).toHaveValue('Awa');
});

test('a server that does not answer shows a retry, which carries on', async ({newPage}) => {
  const page = await newPage();
  await page.route('**/auth/start', route => route.abort(), {times: 1});
  await page.getByRole('textbox', {name: 'Phone number or e-mail'}).fill(newPhone());
  await page.getByRole('button', {name: 'Continue'}).click();
  await expect(page.getByRole('alert')).toContainText('Amps did not answer');
  await page.getByRole('button', {name: 'Try again'}).click();
  await expect(page.getByRole('heading', {name: 'Enter your code'})).toBeVisible();
});

test('a returning user goes straight to Chats', async ({newPage}) => {
  const {phone} = await signUp(await newPage(), {country: 'KE'});
  const page = await newPage();
  await signIn(page, phone);
  await expect(page.getByText('No chats yet')).toBeVisible();
  await openTab(page, 'Wallet');
  await expect(page.getByText(/KSh\s0\.00/).first()).toBeVisible();
});

test("the phone's language and time zone set the defaults, and a choice is remembered", async ({
  newPage,
}) => {
  const page = await newPage({locale: 'fr-FR', timezoneId: 'Africa/Dakar'});
  await expect(page.getByRole('button', {name: 'Pays: Sénégal (+221)'})).toBeVisible();
  await checkScreen(page, 'welcome-fr', {largeText: true});
  await page.getByRole('radio', {name: 'Kiswahili'}).click();
  await page.reload();
  await expect(page.getByRole('button', {name: 'Endelea'})).toBeVisible();
});

test('a photo chosen in Profile setup is saved with the profile', async ({newPage}) => {
  const page = await newPage();
  await signIn(page, newPhone());
  await page.getByRole('textbox', {name: 'Your name'}).fill('Ama');
  await page.getByRole('textbox', {name: 'Handle'}).fill('ama_pictured');
  await page.getByRole('button', {name: 'Add photo'}).click();
  const buffer = await sharp({create: {width: 300, height: 300, channels: 3, background: 'teal'}})
    .png()
    .toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose from gallery'}).click();
  await (await chooser).setFiles({name: 'me.png', mimeType: 'image/png', buffer});
  await expect(page.getByRole('button', {name: 'Change photo'})).toBeVisible();
  await page.getByRole('button', {name: 'Save'}).click();
  await page.getByRole('button', {name: 'Settings'}).click();
  await expect(page.locator('img[src^="data:image/jpeg"]')).toHaveCount(1);
});
