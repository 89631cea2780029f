import {expect, openTab, test} from '../harness';
import {button, enterPin, reviewTransfer, sheet, shown, transfer} from './paying';

test('the eye hides the balance and the history’s amounts, also after a restart', async ({
  newUser,
  newAccount,
}) => {
  const ama = await newUser({balanceMinor: 10_000, pin: true});
  const kofi = await newAccount({name: 'Kofi Boateng'});
  const {page} = ama;
  await transfer(ama, kofi, 2_500);
  await openTab(page, 'Wallet');
  await button(page, 'Hide balance').click();
  await page.reload();
  await openTab(page, 'Wallet');
  await expect(shown(page, 'transaction')).toHaveCount(2);
  await expect(shown(page, 'screen-Wallet')).not.toContainText('₦');
  await button(page, 'Search and filter history').click();
  await expect(shown(page, 'screen-History')).toContainText('Kofi Boateng');
  await expect(shown(page, 'screen-History')).not.toContainText('₦');
  await button(page, 'Back').click();

  await reviewTransfer(page, kofi, '10');
  await expect(shown(page, 'screen-Send')).toContainText('Available ••••••');
  await expect(sheet(page)).toContainText(/₦10\.00.*Balance after••••••/);

  await page.reload();
  await openTab(page, 'Wallet');
  await button(page, 'Show balance').click();
  await expect(shown(page, 'transaction')).toHaveText([/−₦25\.00/, /\+₦100\.00/]);
});

test('a wrong PIN shakes the dots, and pulling the sheet down closes it', async ({
  newUser,
  newAccount,
}) => {
  const {page} = await newUser({balanceMinor: 10_000, pin: true});
  await reviewTransfer(page, await newAccount(), '25');
  await button(page, 'Confirm').click();
  const offsets = await page.evaluateHandle(() => {
    const seen: number[] = [];
    new MutationObserver(() => {
      const dots = document.querySelector<HTMLElement>('[data-testid="pin-dots"]');
      if (dots) seen.push(new DOMMatrix(dots.style.transform).e);
    }).observe(document.body, {subtree: true, attributeFilter: ['style']});
    return seen;
  });
  await enterPin(page, '730158');
  await expect
    .poll(() => offsets.evaluate(seen => ({moved: seen.some(Boolean), now: seen.at(-1)})))
    .toEqual({moved: true, now: 0});

  async function pull(distance: number): Promise<void> {
    const title = sheet(page).getByRole('heading', {name: 'Send money'});
    await title.hover();
    const {x, y, width, height} = (await title.boundingBox())!;
    await page.mouse.down();
    await page.mouse.move(x + width / 2, y + height / 2 + distance, {steps: 8});
    await page.mouse.up();
  }
  await pull(20);
  await enterPin(page, '730158');
  await expect(sheet(page)).toContainText('3 tries left');
  await pull(120);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
