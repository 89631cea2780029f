import {checkScreen, choose, expect, openTab, test} from '../harness';
import {button, field, openPlace, openShop} from './shop';

test('check 12: an empty tax ID shows as missing, and the checklist as incomplete', async ({
  newUser,
}) => {
  const {page} = await newUser({country: 'GH'});
  await openTab(page, 'Business');
  await expect(button(page, 'Create business')).toBeVisible();
  await checkScreen(page, 'business-none');
  await button(page, 'Create business').click();
  await field(page, 'Business name').fill('Mensah Provisions');
  await choose(page, 'Category', 'Shop or market stall');
  await checkScreen(page, 'business-create');
  await button(page, 'Create business').click();

  await button(page, /^Business profile/).click();
  await field(page, 'Contact phone').fill('024 123 4567');
  await field(page, 'Registration number').fill('BN-204518');
  await choose(page, 'Registration status', 'Registered');
  await button(page, 'Save').click();
  await button(page, /^Business profile.*1 step left/).click();
  await expect(page.getByTestId('checklist-taxId')).toHaveText('Tax IDMissing');
  await expect(page.getByTestId('checklist').getByText('Missing')).toHaveCount(1);
  await expect(page.getByTestId('checklist')).toContainText('Incomplete');
  await checkScreen(page, 'business-profile', {dark: true, largeText: true});

  await field(page, 'Tax ID').fill('P0012345678');
  await button(page, 'Save').click();
  await button(page, 'Business profile').click();
  await expect(page.getByTestId('checklist')).toContainText('Complete');
});

test('payout details are saved with the PIN and offered in Withdraw', async ({newUser}) => {
  const owner = await newUser({country: 'GH', pin: true, balanceMinor: 5000});
  const {page} = owner;
  await openShop(owner);
  await openPlace(page, /^Business profile/);
  await button(page, /^Payout details/).click();
  await page.getByRole('textbox', {name: /number/i}).fill('024 765 4321');
  await checkScreen(page, 'business-payout');
  await button(page, 'Save').click();
  for (const digit of owner.pin)
    await page.getByTestId('pin-pad').getByRole('button', {name: digit, exact: true}).click();
  await expect(button(page, /^Payout details.*4321/)).toBeVisible();

  await page.goto('/app/');
  await openTab(page, 'Wallet');
  await button(page, 'Withdraw').click();
  await button(page, /Withdraw to/).click();
  await expect(page.getByText(/765 4321/)).toBeVisible();
});

test('customers are added, linked, searched, and kept while they have invoices', async ({
  newUser,
  newAccount,
}) => {
  const owner = await newUser({country: 'GH'});
  const esi = await newAccount({name: 'Esi Boateng', country: 'GH'});
  const {page} = owner;
  await (await openShop(owner)).draft();
  await openPlace(page, 'Customers');
  await button(page, 'Add').click();
  await button(page, 'Link to an Amps user').click();
  await page.getByRole('dialog').getByRole('textbox').fill(esi.handle);
  await button(page, /Esi Boateng/).click();
  await expect(field(page, 'Name')).toHaveValue('Esi Boateng');
  await field(page, 'Phone (optional)').fill('soon');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a phone number, or leave this empty.')).toBeVisible();
  await checkScreen(page, 'customer-editor');
  await field(page, 'Phone (optional)').fill('024 555 0199');
  await button(page, 'Save').click();
  await expect(button(page, /Esi Boateng.*On Amps/)).toBeVisible();
  await checkScreen(page, 'customers', {largeText: true});

  await field(page, 'Search customers').fill('KOFI');
  await expect(button(page, /Esi Boateng/)).toBeHidden();
  await button(page, /Kofi Owusu/).click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
  await expect(page.getByText('This customer has invoices, so cannot be deleted.')).toBeVisible();
});
