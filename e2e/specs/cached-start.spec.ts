import {expect, openTab, test} from '../harness';
import {chatRow} from './chatting';
import {shown, transfer} from './paying';

test('the cached Chats and Wallet show before any reply arrives', async ({newUser, newAccount}) => {
  const ama = await newUser({balanceMinor: 10_000, pin: true});
  const kofi = await newAccount({name: 'Kofi Boateng'});
  const {page} = ama;
  async function expectChatsAndWallet(): Promise<void> {
    await expect(chatRow(page, kofi)).toContainText('₦25.00');
    await openTab(page, 'Wallet');
    await expect(shown(page, 'balance-NGN')).toHaveText('₦75.00');
    await expect(shown(page, 'transaction')).toHaveText([/Kofi Boateng.*25\.00/, /100\.00/]);
  }
  await transfer(ama, kofi, 2_500, 'Bread');
  await expectChatsAndWallet();
  await expect
    .poll(() => page.evaluate(() => Object.values<string>(localStorage).join()))
    .toMatch(/^(?=.*"availableMinor":7500)(?=.*"transfer_out")(?=.*"peer")/);

  // Every request hangs, and the socket opens onto silence.
  const unanswered: string[] = [];
  await page.routeWebSocket(/socket\.io/, () => undefined);
  await page.route(
    url => !url.pathname.startsWith('/app/'),
    route => void unanswered.push(new URL(route.request().url()).pathname),
  );
  await page.reload();
  await expectChatsAndWallet();
  await expect(page.getByText('Sandbox: play money only')).toBeVisible();
  await expect.poll(() => unanswered).toContain('/wallet');
});
