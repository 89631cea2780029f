import {randomInt, randomUUID} from 'node:crypto';
import {PIN, type Client} from './client';

interface Schema {
  anyOf?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
}

interface Operation {
  security: unknown[];
  parameters?: {name: string; in: string; required?: boolean}[];
  requestBody?: {content: {'application/json'?: {schema: Schema}}};
}

export interface Route {
  /** As in `GET /invoices/{id}`. */
  name: string;
  method: string;
  path: string;
  isPublic: boolean;
  takesId: boolean;
  query: string[];
  fields: string[];
  requiredFields: string[];
}

export async function readRoutes(client: Client): Promise<Route[]> {
  const {paths} = (await client.ok('GET', '/openapi.json')) as {
    paths: Record<string, Record<string, Operation>>;
  };
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([verb, {security, parameters = [], requestBody}]) => {
      const schema = requestBody?.content['application/json']?.schema;
      const body = schema?.anyOf?.[0] ?? schema;
      const method = verb.toUpperCase();
      return {
        name: `${method} ${path}`,
        method,
        path,
        isPublic: security.length === 0,
        takesId: /\{(id|key)\}/.test(path),
        query: parameters.filter(each => each.in === 'query').map(({name}) => name),
        fields: Object.keys(body?.properties ?? {}),
        requiredFields: body?.required ?? [],
      };
    }),
  );
}

export function pathOf({path}: Route, id: string) {
  return path
    .replace('{seq}', '1')
    .replace('{currency}', 'NGN')
    .replace(/\{\w+\}/g, id);
}

const DESTINATION = {kind: 'mobile_money', phone: '+2348035551234'};

/** A well-formed body, by field name. A route with a new required field must add it here. */
export function bodyOf(route: Route, overrides: Record<string, unknown> = {}) {
  if (route.fields.length === 0) return undefined;
  const anyId = randomUUID();
  const optional: Record<string, unknown> = {pin: PIN, text: 'Hello', customerId: anyId};
  const samples: Record<string, unknown> = {
    ...optional,
    ...Object.fromEntries(
      ['clientId', 'idempotencyKey', 'recipientId', 'userId', 'mediaId', 'conversationId'].map(
        name => [name, anyId],
      ),
    ),
    ...Object.fromEntries(
      ['name', 'displayName', 'category', 'code', 'recoveryCode', 'refreshToken', 'publicKey'].map(
        name => [name, 'Sample'],
      ),
    ),
    ids: [anyId],
    identifier: DESTINATION.phone,
    phone: DESTINATION.phone,
    handle: `sample_${randomInt(1e12)}`,
    country: 'NG',
    newPin: PIN,
    proof: {pin: PIN},
    passkey: {id: 'AAAA', response: {clientDataJSON: 'AAAA', attestationObject: 'AAAA'}},
    amountMinor: 10_000,
    currency: 'NGN',
    destination: DESTINATION,
    payoutAccount: DESTINATION,
    blocked: true,
    kind: 'expense',
    date: '2027-01-15',
    dueDate: '2027-02-15',
    items: [{description: 'Rice', quantity: '1', unitPriceMinor: 10_000}],
    version: 1,
    ...overrides,
  };
  const wanted = route.fields.filter(
    field => route.requiredFields.includes(field) || field in optional || field in overrides,
  );
  const unknown = wanted.filter(field => !(field in samples));
  if (unknown.length > 0) throw new Error(`${route.name} needs a sample for ${unknown.join(', ')}`);
  return Object.fromEntries(wanted.map(field => [field, samples[field]]));
}
