import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import {createAccount, type Account, type AccountOptions} from './accounts';
import {Secrets} from './secrets';
import {startServer, type Server} from './server';

export const SESSION_KEY = 'amps.secure.session';

export interface SignedInUser extends Account {
  page: Page;
  context: BrowserContext;
}

interface TestFixtures {
  secrets: Secrets;
  /** A browser of its own, showing the app. */
  newPage: (options?: BrowserContextOptions) => Promise<Page>;
  newAccount: (options?: AccountOptions) => Promise<Account>;
  newUser: (options?: AccountOptions & {browser?: BrowserContextOptions}) => Promise<SignedInUser>;
}

interface WorkerFixtures {
  /** Settings for the server. A file that sets them with `test.use` gets a server of its own. */
  serverEnv: Record<string, string>;
  server: Server;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverEnv: [{}, {scope: 'worker', option: true}],

  server: [
    async ({serverEnv}, use, {workerIndex}) => {
      const server = await startServer(`server-${workerIndex}`, serverEnv);
      await use(server);
      await server.stop();
    },
    {scope: 'worker', timeout: 120_000},
  ],

  secrets: [
    async ({server}, use) => {
      const secrets = new Secrets();
      const from = server.log().length;
      await use(secrets);
      // The line that announces a sandbox may name its code.
      const log = server
        .log()
        .slice(from)
        .replace(/^[^{].*sandbox.*$/gim, '');
      expect(secrets.leakedInto(log), "secrets in the server's log").toEqual([]);
    },
    {auto: true},
  ],

  newPage: async ({browser, server, secrets}, use) => {
    const contexts: BrowserContext[] = [];
    const crashes: string[] = [];
    await use(async options => {
      const context = await browser.newContext({baseURL: server.url, ...options});
      contexts.push(context);
      context.on('weberror', crash => crashes.push(crash.error().stack ?? crash.error().message));
      context.on('request', request => secrets.collect(request.postData()));
      const page = await context.newPage();
      await page.goto('/app/');
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },

  newAccount: async ({server, secrets}, use) => {
    await use(options => createAccount(server.url, secrets, options));
  },

  newUser: async ({server, newAccount, newPage}, use) => {
    await use(async (options = {}) => {
      const account = await newAccount(options);
      const {tokens, user} = account;
      const localStorage = [
        {name: SESSION_KEY, value: JSON.stringify({tokens, user})},
        {name: 'amps.language', value: user.language},
      ];
      const page = await newPage({
        storageState: {cookies: [], origins: [{origin: server.url, localStorage}]},
        ...options.browser,
      });
      await expect(page.getByRole('tab').first()).toBeVisible();
      return {...account, page, context: page.context()};
    });
  },
});
