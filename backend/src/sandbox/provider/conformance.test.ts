import {readFileSync} from 'node:fs';
import {Ajv} from 'ajv';
import addFormats from 'ajv-formats';
import {expect, it, onTestFinished, vi} from 'vitest';
import {parse} from 'yaml';
import {connectorAndSandbox} from '../../../test/provider-rig';

interface Content {
  content?: {'application/json': {schema: object}};
}
interface Parameter {
  name: string;
  in: 'path' | 'query' | 'header';
  required?: boolean;
  schema: object;
}
interface Operation {
  parameters?: object[];
  requestBody?: object;
  responses: Record<string, object>;
  callbacks?: Record<string, Record<string, {put: Operation}>>;
}
type PathItem = {parameters?: object[]} & Partial<Record<'get' | 'post', Operation>>;
interface Exchange {
  request: Request;
  response: Response;
}

const HTTP_HEADERS = ['accept', 'authorization', 'content-type'];

/** OpenAPI 3.0 marks a minimum as exclusive with a flag, where JSON Schema wants the number. */
function withNumericBound(node: unknown) {
  if (typeof node !== 'object' || node === null || !('exclusiveMinimum' in node)) return node;
  const {exclusiveMinimum, ...rest} = node as {exclusiveMinimum: boolean; minimum: number};
  return exclusiveMinimum ? {...rest, exclusiveMinimum: rest.minimum} : rest;
}

function loadStandard(file: string) {
  const document = parse(readFileSync(file, 'utf8'), (_key, value) => withNumericBound(value));
  const paths: Record<string, PathItem> = document.paths;
  // Text arrives as strings only in addresses and headers, so only there may types be coerced.
  const [strict, coercing] = [false, true].map(coerceTypes =>
    addFormats(new Ajv({strict: false, allErrors: true, unicodeRegExp: false, coerceTypes})),
  );

  function resolve<Found>(node: object): Found {
    if (!('$ref' in node)) return node as Found;
    const keys = String(node.$ref).split('/').slice(1);
    return resolve(keys.reduce((parent, key) => parent[key], document));
  }

  const compiled = new Map<object, ReturnType<Ajv['compile']>>();
  function faultsOf(schema: object, value: unknown, ajv = strict!): string[] {
    const validate =
      compiled.get(schema) ?? ajv.compile({allOf: [schema], components: document.components});
    compiled.set(schema, validate);
    return validate(value) ? [] : [`${ajv.errorsText(validate.errors)}: ${JSON.stringify(value)}`];
  }

  const bodyFaults = (node: object, body: unknown) =>
    faultsOf(resolve<Content>(node).content!['application/json'].schema, body);

  const mostLiteralFirst = Object.entries(paths).sort(
    ([a], [b]) => a.split('{').length - b.split('{').length,
  );

  function match(path: string, method: 'get' | 'post') {
    for (const [template, item] of mostLiteralFirst) {
      const pattern = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
      const found = pattern.exec(path);
      const operation = item[method];
      if (found && operation) return {template, item, operation, values: found.groups ?? {}};
    }
    throw new Error(`The standard has no ${method} ${path}`);
  }

  async function checkCall({request, response}: Exchange) {
    const url = new URL(request.url);
    const {template, item, operation, values} = match(
      url.pathname.replace('/v1.2/mm', ''),
      request.method === 'POST' ? 'post' : 'get',
    );
    const declared = [...(item.parameters ?? []), ...(operation.parameters ?? [])].map(node =>
      resolve<Parameter>(node),
    );
    const given = [
      ...Object.entries(values).map(([name, value]) => ['path', name, decodeURIComponent(value)]),
      ...[...url.searchParams].map(pair => ['query', ...pair]),
      ...[...request.headers]
        .filter(([name]) => !HTTP_HEADERS.includes(name))
        .map(pair => ['header', ...pair]),
    ];
    const faults = given.flatMap(([place, name, value]) => {
      const parameter = declared.find(
        each => each.in === place && each.name.toLowerCase() === name!.toLowerCase(),
      );
      return parameter ? faultsOf(parameter.schema, value, coercing) : [`unknown ${place} ${name}`];
    });
    if (operation.requestBody) {
      faults.push(...bodyFaults(operation.requestBody, await request.json()));
    }
    faults.push(...bodyFaults(operation.responses[response.status]!, await response.json()));
    return {call: `${template} ${response.status}`, faults};
  }

  async function checkCallback({request}: Exchange) {
    const body = (await request.json()) as {type?: string};
    const template =
      body.type === 'reversal'
        ? '/transactions/{transactionReference}/reversals'
        : '/transactions/type/{transactionType}';
    const [event, byUrl] = Object.entries(paths[template]!.post!.callbacks!).find(([name]) =>
      name.includes(body.type ? 'Success' : 'Failure'),
    )!;
    return {call: event, faults: bodyFaults(Object.values(byUrl)[0]!.put.requestBody!, body)};
  }

  return (exchange: Exchange) =>
    exchange.request.method === 'PUT' ? checkCallback(exchange) : checkCall(exchange);
}

function recordExchanges(): Exchange[] {
  const exchanges: Exchange[] = [];
  const realFetch = fetch;
  const spy = vi.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    const response = await realFetch(url, init);
    exchanges.push({request: new Request(url, init), response: response.clone()});
    return response;
  });
  onTestFinished(() => spy.mockRestore());
  return exchanges;
}

it('speaks the GSMA Mobile Money API 1.2.0 on both sides', {timeout: 120_000}, async ({skip}) => {
  const file = process.env.GSMA_SPEC;
  if (!file) return skip("Set GSMA_SPEC to the path of the standard's OpenAPI file");
  const check = loadStandard(file);
  const {provider, request, sandbox, clock, twoSecondsLater} = await connectorAndSandbox();
  const exchanges = recordExchanges();

  const bank = {
    kind: 'bank',
    bankName: "Banque de Côte d'Ivoire / Abidjan",
    bankCode: 'CI008',
    accountNumber: '0123456789',
    accountName: 'Ọlá Ade',
  } as const;
  const collection = request('5678');
  const payments = [
    collection,
    request('0001'),
    request('0006'),
    request('5678', {kind: 'payout'}),
    request('5678', {kind: 'payout', party: bank}),
    request('5678', {currency: 'TND', amountMinor: 75_001}),
    request('5678', {currency: 'XOF', amountMinor: 5_000}),
    request('5678', {amountMinor: 10_050}),
  ];
  for (const payment of payments) {
    const outcome = await provider.send(payment);
    await twoSecondsLater();
    await provider.check(payment, outcome.state === 'pending' ? outcome.handle : null);
  }
  await provider.send(collection);
  const refund = request('5678', {kind: 'refund', refundOf: sandbox.payments()[0]!.reference});
  await provider.send(refund);
  await twoSecondsLater();
  await provider.check(refund, null);
  await provider.holderOf(collection.party);
  await provider.holderOf(bank);
  await provider.statement(new Date(0), clock.now())[Symbol.asyncIterator]().next();
  sandbox.faults.call = () => 'down';
  await provider.send(request('5678'));

  const results = await Promise.all(exchanges.map(check));
  expect(results.filter(({faults}) => faults.length > 0)).toEqual([]);
  expect([...new Set(results.map(({call}) => call))].sort()).toEqual([
    '/accounts/{accountId}/accountname 200',
    '/accounts/{accountId}/statemententries 200',
    '/accounts/{identifierType}/{identifier}/accountname 200',
    '/requeststates/{serverCorrelationId} 200',
    '/responses/{clientCorrelationId} 200',
    '/responses/{clientCorrelationId} 404',
    '/transactions/type/{transactionType} 202',
    '/transactions/type/{transactionType} 400',
    '/transactions/type/{transactionType} 503',
    '/transactions/{transactionReference} 200',
    '/transactions/{transactionReference}/reversals 202',
    'reversalsSuccessEvent',
    'transactionsFailureEvent',
    'transactionsSuccessEvent',
  ]);

  // The validator must be able to object.
  const [first] = exchanges;
  const spoiled = await check({
    request: new Request(first!.request.url, {method: 'POST', body: '{"amount":100}'}),
    response: Response.json({status: 'done'}, {status: 202}),
  });
  expect(spoiled.faults).toHaveLength(2);
});
