import {randomUUID} from 'node:crypto';
import type {SandboxPayment} from '../src/sandbox/provider';
import {PIN, type TestServer, type TestUser} from '.';

export const phoneEnding = (ending: string) => `+25471234${ending}`;

/** Top-ups and withdrawals on a test server, and the provider's side of them. */
export function fundingOf(server: TestServer) {
  const provider = () => server.app.sandbox!.provider!;
  const terms = (user: TestUser, amountMinor: number) => ({
    amountMinor,
    currency: user.profile.defaultCurrency,
    idempotencyKey: randomUUID(),
  });
  const atProvider = (reference: string) =>
    provider()
      .payments()
      .filter(({description}) => description?.endsWith(reference));

  return {
    provider,
    atProvider,
    kenyan: (balance?: number) => server.signUp({country: 'KE', balance}),
    topUp: (user: TestUser, amountMinor: number, ending = '5678', overrides: object = {}) =>
      user.post('/topups', {...terms(user, amountMinor), phone: phoneEnding(ending), ...overrides}),
    withdraw: (user: TestUser, amountMinor: number, ending = '5678', overrides: object = {}) =>
      user.post('/withdrawals', {
        ...terms(user, amountMinor),
        destination: {kind: 'mobile_money', phone: phoneEnding(ending)},
        proof: {pin: PIN},
        ...overrides,
      }),
    latest: (user: TestUser, {idempotencyKey}: {idempotencyKey: string}) =>
      user.ok('GET', `/transactions/by-key/${idempotencyKey}`),
    wallet: async (user: TestUser) => (await user.ok('GET', '/wallet')).balances[0],

    /** Makes the provider change its story about a payment. By default it then calls back. */
    async rewrite(reference: string, changes: Partial<SandboxPayment>) {
      await server.ctx.background.idle();
      await provider().save({...atProvider(reference).at(-1)!, callbacksOwed: 1, ...changes});
    },

    async reviewsOf(reference: string) {
      const reviews = (await server.operate('reviews')).report as {
        reference: string;
        cause: string;
      }[];
      return reviews.filter(review => review.reference === reference).map(({cause}) => cause);
    },

    async balanceOf(name: string) {
      const found = await server.ctx.db
        .selectFrom('accounts')
        .select('balanceMinor')
        .where('name', '=', name)
        .executeTakeFirst();
      return found?.balanceMinor ?? 0;
    },
  };
}
