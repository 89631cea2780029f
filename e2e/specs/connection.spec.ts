import type {Page, Route} from '@playwright/test';
import {checkScreen, expect, openTab, SESSION_KEY, test} from '../harness';

const isData = (url: URL) => !url.pathname.startsWith('/app/') && url.pathname !== '/health';
const storedText = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

/** Takes effect at the next load. Done any sooner, the running app could save over it. */
function spoilTokens(page: Page, tokens: object) {
  return page.addInitScript(
    ([key, change]) => {
      const session = JSON.parse(localStorage.getItem(key)!);
      localStorage.setItem(
        key,
        JSON.stringify({...session, tokens: {...session.tokens, ...change}}),
      );
    },
    [SESSION_KEY, tokens] as const,
  );
}

function countRefreshes(page: Page) {
  let count = 0;
  page.on('request', request => (count += Number(request.url().endsWith('/auth/refresh'))));
  return () => count;
}

async function expectBalance(page: Page) {
  await openTab(page, 'Wallet');
  await expect(page.getByText('₦100.00', {exact: true}).first()).toBeVisible();
}

test('an expired token is renewed once for all the requests of a start', async ({newUser}) => {
  const {page} = await newUser({balanceMinor: 10_000});
  await spoilTokens(page, {accessToken: 'expired'});
  const refreshes = countRefreshes(page);
  await page.reload();
  await expect.poll(() => storedText(page)).not.toContain('expired');
  await expectBalance(page);
  expect(refreshes()).toBe(1);
});

test('a lost refresh reply does not sign the user out', async ({newUser}) => {
  const {page} = await newUser();
  await spoilTokens(page, {accessToken: 'expired'});
  const refreshes = countRefreshes(page);
  await page.route('**/auth/refresh', route => route.fetch().then(() => route.abort()), {times: 1});
  await page.reload();
  await expect.poll(refreshes).toBe(2);
  await expect.poll(() => storedText(page)).not.toContain('expired');
  await expect(page.getByText('No chats yet')).toBeVisible();
  expect(refreshes()).toBe(2);
});

test('a refused refresh leads to Welcome, and leaves no cache behind', async ({newUser}) => {
  const {page} = await newUser({balanceMinor: 10_000});
  await expectBalance(page);
  await expect.poll(() => storedText(page)).toContain('availableMinor');
  await spoilTokens(page, {accessToken: 'expired', refreshToken: 'revoked'});
  await page.reload();
  await expect(page.getByText('You were signed out.')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toMatch(/availableMinor|refreshToken/);
});

test('the offline banner comes and goes with the connection', async ({newUser}) => {
  const {page, context} = await newUser();
  const banner = page.getByTestId('connection-banner');
  await expect(page.getByText('No chats yet')).toBeVisible();
  await context.setOffline(true);
  await expect(banner).toContainText("You're offline");
  await checkScreen(page, 'offline', {dark: true, largeText: true});
  await context.setOffline(false);
  await expect(banner).toBeHidden();
});

test('a failing server shows the retry banner until it answers', async ({newUser}) => {
  const {page} = await newUser();
  const banner = page.getByTestId('connection-banner');
  await page.route(isData, route => route.fulfill({status: 502, body: 'Bad gateway'}));
  await openTab(page, 'Feed');
  await expect(page.getByRole('heading', {name: 'This did not load'})).toBeVisible();
  await expect(banner).toContainText('Amps is slow to answer');
  await checkScreen(page, 'unreachable');
  await page.unrouteAll();
  await banner.getByRole('button').click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await expect(banner).toBeHidden();
});

test('signing out ends the sign-in on the server too, even with an expired token', async ({
  newUser,
}) => {
  const {page, api} = await newUser();
  await page.route(
    '**/auth/sign-out',
    route =>
      route.continue({headers: {...route.request().headers(), authorization: 'Bearer expired'}}),
    {times: 1},
  );
  await page.getByRole('button', {name: 'Settings'}).click();
  await page.getByRole('button', {name: 'Sign out'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();
  await expect(page.getByRole('button', {name: 'Continue'})).toBeVisible();
  await expect(page.getByText('You were signed out.')).toBeHidden();
  await expect(api.get('/me')).rejects.toThrow('401');
});

test('two tabs share one sign-in, however far one has fallen behind', async ({newUser}) => {
  const {page, context, api} = await newUser();
  const other = await context.newPage();
  await other.goto('/app/');
  await expect(other.getByText('No chats yet')).toBeVisible();

  /** The tab's next look at its devices finds its access token expired. */
  async function renew(tab: Page) {
    await tab.route(
      '**/me/devices*',
      route =>
        route.continue({headers: {...route.request().headers(), authorization: 'Bearer expired'}}),
      {times: 1},
    );
    const answered = tab.waitForResponse(
      reply => reply.url().includes('/me/devices') && reply.ok(),
    );
    await tab.getByRole('button', {name: 'Devices'}).click();
    await answered;
    await tab.getByRole('button', {name: 'Back'}).click();
  }

  for (const tab of [page, other]) await tab.getByRole('button', {name: 'Settings'}).click();
  for (const tab of [page, page, page, other]) await renew(tab);

  // One tab's refresh crawls along while the other rotates past it.
  const held = new Promise<Route>(
    resolve => void other.route('**/auth/refresh', resolve, {times: 1}),
  );
  const slow = renew(other);
  const request = await held;
  for (const tab of [page, page]) await renew(tab);
  await request.continue();
  await slow;

  await Promise.all([renew(page), renew(other)]);
  expect((await api.get('/me/devices')).items).toHaveLength(1);
});
