import {execFileSync} from 'node:child_process';
import {readFile} from 'node:fs/promises';
import {checkScreen, expect, openTab, test} from '../harness';
import {approve, booksOf, button, expectReceipt, shown, transfer} from './paying';

const CLIPBOARD = {permissions: ['clipboard-read', 'clipboard-write']};

test('the recipient returns a payment once, and both receipts read reversed', async ({newUser}) => {
  const ama = await newUser({balanceMinor: 10_000, pin: true});
  const kofi = await newUser({name: 'Kofi Diallo', pin: true});
  await transfer(ama, kofi, 2_500);
  for (const [{page}, other] of [
    [ama, 'Kofi'],
    [kofi, 'Ama'],
  ] as const) {
    await openTab(page, 'Wallet');
    await shown(page, 'transaction').filter({hasText: other}).click();
    await expectReceipt(page, 'Completed');
  }
  await expect(button(ama.page, 'Return this payment')).toHaveCount(0);

  await button(kofi.page, 'Return this payment').click();
  await checkScreen(kofi.page, 'return-confirm');
  await approve(kofi.page);
  await expectReceipt(kofi.page, 'Completed', 'Returned payment', '₦25.00');
  await expectReceipt(ama.page, 'Reversed');
  await checkScreen(ama.page, 'receipt-reversed');
  await button(kofi.page, 'See the original payment').click();
  await expectReceipt(kofi.page, 'Reversed');
  await expect(button(kofi.page, 'Return this payment')).toHaveCount(0);
  expect([(await booksOf(ama)).balance, (await booksOf(kofi)).balance]).toEqual([10_000, 0]);
});

test('a seller tells a real receipt from one that paid somebody else', async ({
  newUser,
  newAccount,
}) => {
  const ama = await newUser({balanceMinor: 10_000, pin: true, browser: CLIPBOARD});
  const kofi = await newUser({name: 'Kofi Diallo'});
  const other = await transfer(ama, await newAccount({name: 'Yaw'}), 1_000);
  const real = await transfer(ama, kofi, 2_500);
  await openTab(ama.page, 'Wallet');
  await shown(ama.page, 'transaction').filter({hasText: 'Kofi'}).click();
  await button(ama.page, 'Share').click();
  await expect(ama.page.getByText('Copied')).toBeVisible();
  const sharedText = await ama.page.evaluate(() => navigator.clipboard.readText());
  expect(sharedText).toContain(real.receiptUrl);

  const {page} = kofi;
  await openTab(page, 'Wallet');
  await button(page, 'Check a receipt').click();
  const typed = real.reference
    .toLowerCase()
    .replaceAll('-', ' ')
    .replaceAll('0', 'o')
    .replaceAll('1', 'l');
  for (const [text, verdict] of [
    ['12345', 'Enter one reference of 12 letters and digits'],
    [sharedText, 'This money reached you'],
    [other.reference, 'No such payment reached you'],
    [typed, 'This money reached you'],
  ] as const) {
    await page.getByRole('textbox', {name: 'Reference'}).fill(text);
    await button(page, 'Check').click();
    await expect(page.getByText(verdict)).toBeVisible();
  }
  await expect(shown(page, 'transaction')).toContainText('+₦25.00');
  await checkScreen(page, 'check-receipt', {dark: true, largeText: true});

  await page.goto(real.receiptUrl);
  await expect(page.getByText('Kofi D.')).toBeVisible();
  await checkScreen(page, 'receipt-public');
});

for (const [country, amount] of [
  ['NG', '₦1,234.56'],
  ['GH', 'GH₵1,234.56'],
] as const) {
  test(`the PDF shows ${amount}, accents and a hostile note as text`, async ({
    newUser,
    newAccount,
  }, info) => {
    const note = '<script>alert(1)</script> =1+1';
    const ola = await newUser({name: 'Ọlá Adébáyọ̀', country, balanceMinor: 200_000, pin: true});
    const {reference} = await transfer(
      ola,
      await newAccount({name: 'Kofi', country}),
      123_456,
      note,
    );
    await openTab(ola.page, 'Wallet');
    await shown(ola.page, 'transaction').filter({hasText: 'Kofi'}).click();
    await button(ola.page, 'Share as PDF').click();

    const printer = await ola.context.newPage();
    await printer.setContent((await ola.page.locator('#print-frame').getAttribute('srcdoc'))!);
    await expect(printer.locator('script')).toHaveCount(0);
    const path = info.outputPath('receipt.pdf');
    await printer.pdf({path, preferCSSPageSize: true});
    const text = execFileSync('pdftotext', [path, '-'], {encoding: 'utf8'}).normalize();
    for (const part of [amount, 'Ọlá', note, reference, 'play money']) expect(text).toContain(part);
    expect(text.match(/\f/g), 'pages').toHaveLength(1);
  });
}

test('offline, the wallet shows its age and receipts still open', async ({newUser, newAccount}) => {
  const ama = await newUser({balanceMinor: 10_000, pin: true});
  const {page} = ama;
  const {reference} = await transfer(ama, await newAccount({name: 'Kofi'}), 2_500);
  await openTab(page, 'Wallet');
  await expect(shown(page, 'transaction')).toHaveCount(2);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(reference);

  // The app starts again with no server to ask.
  await page.route(
    url => !url.pathname.startsWith('/app/'),
    route => route.abort(),
  );
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.reload();
  await openTab(page, 'Wallet');
  await expect(page.getByText(/Last updated .* ago/)).toBeVisible();
  await expect(shown(page, 'balance-NGN')).toHaveText('₦75.00');
  for (const action of ['Send', 'Add money', 'Withdraw'])
    await expect(button(page, action)).toBeDisabled();
  await checkScreen(page, 'wallet-offline');
  await shown(page, 'transaction').filter({hasText: 'Kofi'}).click();
  await expectReceipt(page, 'Completed', reference);
  await expect(page.getByText('the copy saved on your phone')).toBeVisible();
});

test('a hidden balance stays hidden after a restart', async ({newUser}) => {
  const {page} = await newUser({balanceMinor: 10_000});
  await openTab(page, 'Wallet');
  await button(page, 'Hide balance').click();
  await page.reload();
  await openTab(page, 'Wallet');
  await expect(shown(page, 'balance-NGN')).toHaveText('••••••');
  await button(page, 'Show balance').click();
  await expect(shown(page, 'balance-NGN')).toHaveText('₦100.00');
});

test('history is searched, filtered and exported', async ({newUser, newAccount}) => {
  const ama = await newUser({balanceMinor: 10_000, pin: true});
  const {page} = ama;
  const kofi = await newAccount({
    name: 'Kofi Diallo',
    country: 'GH',
    balanceMinor: 5_000,
    pin: true,
  });
  const {reference} = await transfer(ama, await newAccount({name: 'Ọlá Bello'}), 2_500, '=1+1');
  await transfer(kofi, ama, 700);
  await openTab(page, 'Wallet');
  await expect(shown(page, 'balance-GHS')).toHaveText('GH₵7.00');
  await button(page, 'Search and filter history').click();
  const rows = shown(page, 'transaction');
  await expect(rows).toHaveCount(3);
  await checkScreen(page, 'history', {largeText: true});

  const search = page.getByRole('textbox', {name: 'Name or reference'});
  for (const [text, name] of [
    ['ola', 'Ọlá'],
    ['diallo', 'Kofi'],
    [reference.toLowerCase(), 'Ọlá'],
  ] as const) {
    await search.fill(text);
    await expect(rows).toHaveText([new RegExp(name)]);
  }
  await search.fill('');

  await button(page, 'Filters').click();
  await page.getByRole('radio', {name: 'GHS'}).click();
  await expect(rows).toHaveText([/Kofi/]);
  await checkScreen(page, 'history-filters', {dark: true, largeText: true});
  await page.getByRole('radio', {name: 'Top-ups'}).click();
  await button(page, 'Show results').click();
  await button(page, 'Clear filters').click();
  await expect(rows).toHaveCount(3);
  await button(page, 'Filters').click();
  await page.getByLabel('To', {exact: true}).fill('2020-01-31');
  await button(page, 'Show results').click();
  await button(page, 'Clear filters').click();

  await button(page, 'Statement').click();
  await checkScreen(page, 'statement');
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(new RegExp(`${reference}.*'=1\\+1.*75\\.00`));
  expect(csv).not.toContain('Kofi');
});
