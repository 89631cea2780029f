import {randomUUID} from 'node:crypto';
import {createServer, type IncomingMessage} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {describe, expect, it, onTestFinished} from 'vitest';
import {connectMobileMoney, mobileMoneySettingsSchema, type ProviderRequest} from '..';

type Answer = [status: number, body: unknown, headers?: Record<string, string>] | 'hang';

async function scripted(answer: (call: IncomingMessage) => Answer, settings = (_: string) => ({})) {
  const calls: {url: string; headers: IncomingMessage['headers']; body: string}[] = [];
  const server = createServer(async (request, response) => {
    calls.push({url: request.url!, headers: request.headers, body: await text(request)});
    const reply = answer(request);
    if (reply !== 'hang') response.writeHead(reply[0], reply[2]).end(JSON.stringify(reply[1]));
  });
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => void server.close().closeAllConnections());
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const clock = {ms: 0, now: () => new Date(clock.ms)};
  const providers = connectMobileMoney(
    mobileMoneySettingsSchema.parse([
      {
        name: 'test',
        url: `${origin}/v1.2/mm`,
        accountId: 'ours',
        auth: {type: 'basic', username: 'u', password: 'p'},
        apiKey: 'key',
        rails: [{currency: 'XOF'}, {currency: 'TND'}, {currency: 'GHS'}],
        ...settings(origin),
      },
    ]),
    clock,
  );
  return {calls, clock, origin, providers, provider: providers.get('GHS')!};
}

const request: ProviderRequest = {
  id: randomUUID(),
  kind: 'payout',
  amountMinor: 1250,
  currency: 'GHS',
  party: {kind: 'mobile_money', phone: '+233241234567'},
  reference: 'REF',
  callbackUrl: 'https://amps.example/callback',
  refundOf: null,
};
const paid = {
  transactionReference: 'T1',
  transactionStatus: 'Completed',
  amount: '12.5000',
  currency: 'GHS',
};
const completed = {state: 'completed', providerRef: 'T1', amountMinor: 1250, currency: 'GHS'};
const problem = (errorCategory: string, errorCode: string) => ({errorCategory, errorCode});

describe('sending', () => {
  it.each([
    ['XOF', 5000, '5000'],
    ['TND', 75000, '75.000'],
    ['GHS', 1999, '19.99'],
  ])('writes %s %i in major units', async (currency, amountMinor, amount) => {
    const {providers, calls} = await scripted(() => [201, paid]);
    await providers.get(currency)!.send({...request, currency, amountMinor});
    expect(JSON.parse(calls[0]!.body)).toMatchObject({amount, currency});
    expect(calls[0]!.headers).toMatchObject({
      authorization: `Basic ${btoa('u:p')}`,
      'x-api-key': 'key',
      'x-correlationid': request.id,
    });
  });

  it.each<[string, Answer, object]>([
    ['a finished transaction', [201, paid], completed],
    ['a new status', [201, {...paid, transactionStatus: 'on hold'}], {state: 'pending'}],
    ['a fraction of a minor unit', [201, {...paid, amount: '12.505'}], {amountMinor: null}],
    ['a foreign currency', [201, {...paid, currency: 'USD'}], {amountMinor: null}],
    [
      "somebody else's payment",
      [201, {...paid, requestingOrganisationTransactionReference: 'other'}],
      {state: 'unknown'},
    ],
    [
      'a refusal',
      [400, problem('BusinessRule', 'InsufficientFunds')],
      {state: 'failed', reason: 'insufficient_funds', atTheDoor: true},
    ],
    [
      "a failure in the spelling of the standard's prose",
      [
        202,
        {
          serverCorrelationId: 's',
          status: 'failed',
          errorReference: problem('businessRule', 'dailyValueLimitExceeded'),
        },
      ],
      {state: 'failed', reason: 'provider_limit', atTheDoor: true},
    ],
    ['a 500, whatever it says', [500, problem('validation', 'formatError')], {state: 'unknown'}],
    ['a rate limit', [400, problem('businessRule', 'rateLimitError')], {state: 'unknown'}],
    ['bad credentials', [401, problem('authorisation', 'genericError')], {state: 'unknown'}],
    ["a proxy's 400", [400, 'Bad gateway'], {state: 'unknown'}],
    ['a redirect', [307, {}, {location: '/elsewhere'}], {state: 'unknown'}],
  ])('reads %s', async (_name, answer, outcome) => {
    const {provider, calls} = await scripted(() => answer);
    expect(await provider.send(request)).toMatchObject(outcome);
    expect(calls).toHaveLength(1);
  });

  it('reads a timeout as unknown', async () => {
    const {provider} = await scripted(
      () => 'hang',
      () => ({timeoutMs: 100}),
    );
    expect(await provider.send(request)).toMatchObject({state: 'unknown'});
  });

  it.each([
    ['duplicateRequest', '/transactions/T1'],
    ['DuplicateRequest', '/v1.2/mm/transactions/T1'],
  ])('takes %s to mean "already sent" and follows %s', async (code, link) => {
    const {provider, calls} = await scripted(({method, url}) => {
      if (method === 'POST') return [400, problem('businessRule', code)];
      return [200, url!.includes('/responses/') ? {link} : paid];
    });
    expect(await provider.send(request)).toEqual(completed);
    expect(calls.at(-1)!.url).toBe('/v1.2/mm/transactions/T1');
  });
});

describe('a repeat that is accepted, and then fails as a duplicate,', () => {
  const error = problem('businessRule', 'duplicateRequest');

  it.each<[string, Answer, object]>([
    ['was paid', [200, {link: 'transactions/T1'}], completed],
    ['cannot be told from it', [200, {link: 'requeststates/s'}], {state: 'unknown'}],
    ['is not on record', [404, {}], {state: expect.stringMatching(/pending|unseen/)}],
  ])('is no failure when the first attempt %s', async (_name, firstAttempt, outcome) => {
    const {provider} = await scripted(({url}) => {
      if (url!.includes('/responses/')) return firstAttempt;
      return [
        200,
        url!.endsWith('/T1') ? paid : {serverCorrelationId: 's', status: 'failed', error},
      ];
    });
    expect(await provider.send(request)).toMatchObject(outcome);
    expect(await provider.check(request, 'requeststates/s')).toMatchObject(outcome);
  });
});

describe('checking', () => {
  it.each<[string, Answer, object]>([
    [
      'failed too',
      [200, {...paid, transactionStatus: 'failed'}],
      {state: 'failed', reason: 'provider_limit', providerRef: 'T1', atTheDoor: false},
    ],
    ['was paid', [200, paid], completed],
    ['does not exist', [404, {}], {state: 'failed', atTheDoor: true}],
    ['cannot be read', [503, {}], {state: 'unknown'}],
  ])('judges a failed request by its transaction, which %s', async (_name, answer, outcome) => {
    const error = problem('businessRule', 'dailyValueLimitExceeded');
    const state = {serverCorrelationId: 's', status: 'failed', objectReference: 'T1', error};
    const {provider} = await scripted(({url}) => (url!.endsWith('/T1') ? answer : [200, state]));
    expect(await provider.check(request, 'requeststates/s')).toMatchObject(outcome);
  });

  it('reports a payment that the provider has no record of as unseen, not failed', async () => {
    const {provider} = await scripted(() => [404, problem('identification', 'identifierError')]);
    expect(await provider.check(request, 'requeststates/s')).toEqual({state: 'unseen'});
  });

  it('follows no link to another origin', async () => {
    const elsewhere = await scripted(() => [200, paid]);
    const {provider} = await scripted(() => [200, {link: `${elsewhere.origin}/transactions/T1`}]);
    expect(await provider.check(request, null)).toMatchObject({state: 'unknown'});
    expect(elsewhere.calls).toEqual([]);
  });

  it('does not take the original collection for its own refund', async () => {
    const {provider} = await scripted(() => [200, paid]);
    const refund = {...request, kind: 'refund' as const, refundOf: 'T1'};
    expect(await provider.check(refund, 'transactions/T1')).toMatchObject({state: 'unknown'});
  });
});

it('shares one OAuth2 token until it expires or is refused', async () => {
  let issued = 0;
  let refuse = false;
  const {provider, clock, calls} = await scripted(
    ({url}) => {
      if (url === '/token') return [200, {access_token: `t${++issued}`, expires_in: 600}];
      return refuse ? [401, problem('authorisation', 'clientAuthorisationError')] : [201, paid];
    },
    origin => ({
      auth: {type: 'oauth2', tokenUrl: `${origin}/token`, clientId: 'c', clientSecret: 's'},
    }),
  );
  await Promise.all([provider.send(request), provider.send(request)]);
  expect(issued).toBe(1);
  clock.ms += 600_000;
  await provider.send(request);
  expect(calls.at(-1)!.headers.authorization).toBe('Bearer t2');
  refuse = true;
  await provider.send(request);
  refuse = false;
  expect(await provider.send(request)).toEqual(completed);
  expect(calls.at(-1)!.headers.authorization).toBe('Bearer t3');
});

it.each<[Answer, object]>([
  [[200, {name: {firstName: 'Ọlá', lastName: 'Ade'}}], {status: 'found', name: 'Ọlá Ade'}],
  [[404, problem('identification', 'identifierError')], {status: 'not_found'}],
  [[404, 'No such page'], {status: 'unavailable'}],
  [[503, problem('serviceUnavailable', 'genericError')], {status: 'unavailable'}],
])('reads the name check %j', async (answer, holder) => {
  const {provider} = await scripted(() => answer);
  expect(await provider.holderOf(request.party)).toEqual(holder);
});

it('refuses settings with plain http, or two providers for one currency', () => {
  const provider = {
    name: 'a',
    url: 'https://provider.example/v1.2/mm',
    accountId: '1',
    auth: {type: 'basic', username: 'u', password: 'p'},
    rails: [{currency: 'KES'}],
  };
  const accepts = (settings: object[]) => mobileMoneySettingsSchema.safeParse(settings).success;
  expect(accepts([provider])).toBe(true);
  expect(accepts([{...provider, url: 'http://provider.example/mm'}])).toBe(false);
  expect(accepts([{...provider, url: 'provider'}])).toBe(false);
  expect(accepts([provider, {...provider, name: 'b'}])).toBe(false);
});
