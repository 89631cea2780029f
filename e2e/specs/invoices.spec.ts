import type {Page} from '@playwright/test';
import {checkScreen, expect, newPhone, openTab, test} from '../harness';
import {button, field, openPlace, openShop} from './shop';

const statusOf = (page: Page) => page.getByTestId('invoice-status');

async function openInvoice(page: Page): Promise<void> {
  await openPlace(page, 'Invoices');
  await page.getByTestId('invoice-row').first().click();
}

async function writeInvoice(page: Page, customer: string, price: string): Promise<void> {
  await field(page, 'Customer').fill(customer);
  await field(page, 'Description').fill('Bag of rice');
  await field(page, 'Quantity').fill('2');
  await field(page, 'Unit price').fill(price);
  await field(page, 'Tax rate (%)').fill('10');
}

async function expectIncomeInRecords(page: Page): Promise<void> {
  await openPlace(page, 'Records');
  await expect(button(page, /INV-00001/)).toContainText('33.00');
}

test('check 8: 2 × 1,500 plus 10% is 3,300, and sending numbers it INV-00001', async ({
  newUser,
}) => {
  const owner = await newUser({country: 'SN'});
  const {page} = owner;
  await openShop(owner);
  await openPlace(page, 'New invoice');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await writeInvoice(page, 'Awa Diop', '1500');
  await expect(page.getByTestId('invoice-total')).toHaveText(/3[,\s]300/);
  await checkScreen(page, 'invoice-editor', {dark: true, largeText: true});
  await button(page, 'Save').click();
  await expect(statusOf(page)).toHaveText('Draft');
  await checkScreen(page, 'invoice-draft');

  await button(page, 'Send and get link').click();
  await expect(page.getByRole('heading', {name: 'INV-00001'})).toBeVisible();
  await expect(statusOf(page)).toHaveText('Sent');
  await expect(page.getByTestId('invoice-amount')).toHaveText(/3[,\s]300/);
  await checkScreen(page, 'invoice-sent', {dark: true, largeText: true});
  await button(page, 'QR code').click();
  await expect(page.getByRole('img', {name: 'QR code'})).toBeVisible();
  await checkScreen(page, 'invoice-qr');
});

test('check 9, in the app: paying the card in chat pays the invoice and records the income', async ({
  newUser,
}) => {
  const owner = await newUser({country: 'GH'});
  const payer = await newUser({name: 'Kofi Owusu', country: 'GH', pin: true, balanceMinor: 10_000});
  await (await openShop(owner, payer.id)).draft();
  await openInvoice(owner.page);
  await button(owner.page, 'Send by chat').click();

  const {page} = payer;
  await button(page, /Ama Mensah.*INV-00001/).click();
  await expect(page.getByTestId('invoice-card')).toContainText('33.00');
  await checkScreen(page, 'invoice-card');
  await button(page, 'Review and pay').click();
  await expect(button(page, /^Pay .*33\.00/)).toBeEnabled();
  await checkScreen(page, 'invoice-pay', {largeText: true});
  await button(page, /^Pay .*33\.00/).click();
  await button(page, 'Confirm').click();
  for (const digit of payer.pin)
    await page.getByTestId('pin-pad').getByRole('button', {name: digit, exact: true}).click();
  await expect(page.getByTestId('receipt')).toContainText('Mensah Provisions');
  await button(page, 'Back').click();
  await expect(page.getByTestId('invoice-card')).toContainText('Paid');

  await expect(statusOf(owner.page)).toHaveText('Paid');
  await expectIncomeInRecords(owner.page);
  expect((await payer.api.get('/wallet')).balances[0].availableMinor).toBe(6700);
});

test('check 9, as an outsider: the link is paid without JavaScript and ends in a receipt', async ({
  newUser,
  newPage,
}) => {
  const owner = await newUser({country: 'GH'});
  await (await openShop(owner)).sent();
  await openInvoice(owner.page);
  const link = await owner.page.getByTestId('payment-link').innerText();

  const inspected = await newPage();
  await inspected.goto(link);
  await checkScreen(inspected, 'payment-page');

  const page = await newPage({javaScriptEnabled: false});
  await page.goto(link);
  await page.getByLabel('Your mobile money number').fill(newPhone('GH'));
  await button(page, /^Pay .*33\.00/).click();
  await expect(page.getByText('Completed', {exact: true})).toBeVisible();
  await inspected.goto(page.url());
  await checkScreen(inspected, 'payment-page-receipt');

  await expect(statusOf(owner.page)).toHaveText('Paid');
  await expectIncomeInRecords(owner.page);
  expect((await owner.api.get('/wallet')).balances[0].availableMinor).toBe(3300);
});

test('the payment page opens inside the app', async ({newUser}) => {
  const owner = await newUser({country: 'GH'});
  const {page} = owner;
  await (await openShop(owner)).sent();
  await openInvoice(page);
  await button(page, 'Open').click();
  const frame = page.getByTitle('Payment page').contentFrame();
  await frame.getByLabel('Your mobile money number').fill('024 123 0006');
  await frame.getByRole('button', {name: /^Pay/}).click();
  await expect(frame.getByRole('heading')).toHaveText('Approve the payment on your phone');
  await button(page, 'Back').click();
  await expect(page.getByText(/^Someone is paying this/)).toBeVisible();
  await expect(button(page, 'Edit')).toBeHidden();
});

test('a draft can be voided', async ({newUser}) => {
  const owner = await newUser({country: 'GH'});
  const {page} = owner;
  await (await openShop(owner)).draft();
  await openInvoice(page);
  await button(page, 'Void invoice').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Void invoice'}).click();
  await expect(statusOf(page)).toHaveText('Void');
  await expect(button(page, 'Edit')).toBeHidden();
  await checkScreen(page, 'invoice-void-draft');
});

test('check 10: a paid invoice cannot be voided or edited', async ({newUser}) => {
  const owner = await newUser({country: 'GH'});
  const {page} = owner;
  const {draft, sent} = await openShop(owner);
  await draft();
  await sent({dueDate: '2020-01-31'});
  await sent();
  await openInvoice(page);
  await expect(button(page, 'Void invoice')).toBeEnabled();
  await button(page, 'Mark as paid').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Mark as paid'}).click();
  await expect(statusOf(page)).toHaveText('Paid');
  await expect(button(page, 'Void invoice')).toBeHidden();
  await expect(button(page, 'Edit')).toBeHidden();

  await button(page, 'Back').click();
  await expect(page.getByTestId('invoice-row')).toHaveText([/Paid$/, /Overdue$/, /Draft$/]);
  await checkScreen(page, 'invoices', {dark: true, largeText: true});
  await page.getByRole('radio', {name: 'Overdue'}).click();
  await expect(page.getByTestId('invoice-row')).toHaveText([/INV-00001/]);
  await button(page, 'Back').click();
  await expect(button(page, /^Paid this month/)).toContainText('33.00');
  await expect(page.getByTestId('outstanding')).toContainText('33.00');
  await checkScreen(page, 'business-home', {dark: true, largeText: true});
});

test('the PDF is A4 and shows the total', async ({newUser, newPage}, testInfo) => {
  const owner = await newUser({country: 'GH'});
  await (await openShop(owner)).sent({notes: 'Deliver to the side gate.'});
  await openInvoice(owner.page);
  await button(owner.page, 'Share PDF').click();
  const paper = await newPage();
  await paper.goto('about:blank');
  await paper.setContent((await owner.page.locator('#print-frame').getAttribute('srcdoc'))!);
  await expect(paper.getByRole('row', {name: /^Total/})).toContainText('33.00');
  const pdf = await paper.pdf({preferCSSPageSize: true, path: testInfo.outputPath('invoice.pdf')});
  expect(
    pdf.toString('latin1').match(/\/MediaBox \[0 0 59[45][\d.]* 84[12][\d.]*\]/g),
  ).toHaveLength(1);
});

for (const timezoneId of ['Atlantic/Cape_Verde', 'Africa/Nairobi']) {
  test(`a due date of 31 January stays 31 January in ${timezoneId}`, async ({newUser}) => {
    const owner = await newUser({country: 'KE', browser: {timezoneId}});
    const {page} = owner;
    await openShop(owner);
    await page.clock.setSystemTime('2027-01-30T21:30:00Z');
    await openPlace(page, 'New invoice');
    await writeInvoice(page, 'Kofi Owusu', '15');
    await page.getByLabel('Due date').fill('2027-01-31');
    await button(page, 'Save').click();
    await expect(statusOf(page)).toHaveText('Draft');
    await expect(page.getByText(/31 Jan/)).toBeVisible();
    expect((await owner.api.get('/invoices')).items[0].dueDate).toBe('2027-01-31');
  });
}

test('an invoice sent offline survives a restart and a lost reply, and arrives once', async ({
  newUser,
}) => {
  const owner = await newUser({country: 'GH'});
  const {page, context} = owner;
  await openShop(owner);
  await openPlace(page, 'New invoice');
  await expect(button(page, /Kofi Owusu/)).toBeVisible();
  await context.setOffline(true);
  await writeInvoice(page, 'Esi Boateng', '15');
  await button(page, 'Save').click();
  await button(page, 'Send and get link').click();
  await expect(page.getByText(/It gets its number and link when/)).toBeVisible();
  await expect(statusOf(page)).toHaveText('Queued');
  await checkScreen(page, 'invoice-queued');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('Mensah Provisions');

  // A phone has the app installed. Here its files must load while the server stays out of reach.
  await context.route(
    url => !url.pathname.startsWith('/app/'),
    route => route.abort(),
  );
  await page.goto('about:blank');
  await context.setOffline(false);
  await openPlace(page, 'Invoices');
  await expect(page.getByTestId('invoice-row')).toHaveText([/Esi Boateng.*Queued/]);
  expect((await owner.api.get('/invoices')).items).toEqual([]);

  await page.route('**/invoices/*/send', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await context.unrouteAll();
  await openPlace(page, 'Invoices');
  await expect(page.getByTestId('invoice-row')).toHaveText([/Esi Boateng.*INV-00001[^]*Sent$/]);
  expect((await owner.api.get('/invoices')).items).toMatchObject([
    {number: 'INV-00001', totalMinor: 3300},
  ]);
  expect((await owner.api.get('/customers')).items).toHaveLength(2);
});

for (const [choice, totalMinor] of [
  ['Keep my version', 4950],
  ['Keep the other version', 3000],
] as const) {
  test(`a conflicting offline edit shows both versions: ${choice}`, async ({newUser}) => {
    const owner = await newUser({country: 'GH'});
    const {page, context, api} = owner;
    const {fields, sent} = await openShop(owner);
    const {id} = await sent();
    await openInvoice(page);
    await button(page, 'Edit').click();
    await context.setOffline(true);
    await field(page, 'Quantity').fill('3');
    await button(page, 'Save').click();
    await expect(statusOf(page)).toHaveText('Queued');
    await expect(button(page, 'Mark as paid')).toBeDisabled();
    await api.put(`/invoices/${id}`, {
      ...fields,
      taxRatePct: '0',
      notes: 'No tax after all',
      version: 1,
    });

    await context.setOffline(false);
    await expect(page.getByText(/also changed on another device/)).toBeVisible();
    await expect(page.getByText('No tax after all')).toBeVisible();
    await expect(page.getByTestId('invoice-amount')).toContainText('49.50');
    expect((await api.get(`/invoices/${id}`)).totalMinor).toBe(3000);
    await checkScreen(page, 'invoice-conflict');
    await button(page, choice).click();
    await expect(statusOf(page)).toHaveText('Sent');
    expect((await api.get(`/invoices/${id}`)).totalMinor).toBe(totalMinor);
  });
}

test('the dashboard and the editor fit in French', async ({newUser}) => {
  const owner = await newUser({country: 'SN', language: 'fr'});
  const {page} = owner;
  await (
    await openShop(owner)
  ).sent({items: [{description: 'Ciment', quantity: '250', unitPriceMinor: 487_500}]});
  await page.reload();
  await openTab(page, 'Business');
  await expect(page.getByTestId('outstanding')).toHaveText(/134\s062\s500/);
  await checkScreen(page, 'business-home-fr');
  await button(page, 'Nouvelle facture').click();
  await expect(button(page, /Kofi Owusu/)).toBeVisible();
  await checkScreen(page, 'invoice-editor-fr');
});
