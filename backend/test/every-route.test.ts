import {randomUUID} from 'node:crypto';
import {beforeAll, expect, it} from 'vitest';
import {Client, useTestServer, type Reply} from '.';
import {busyUser, PRIVATE_WORD} from './busy-user';
import {bodyOf, pathOf, readRoutes, type Route} from './openapi';

// These tests read the OpenAPI document, so a new route is covered without being named here.

const PUBLIC = [
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /calls/room/{ticket}',
  'GET /health',
  'GET /openapi.json',
  'GET /pay/{token}',
  'GET /pay/{token}/{attemptId}',
  'GET /r/{secret}/{reference}',
  'GET /support',
  'POST /auth/refresh',
  'POST /auth/revoke',
  'POST /auth/start',
  'POST /auth/verify',
  'POST /pay/{token}',
  'PUT /provider-callbacks/{secret}',
];

/** Anyone may look up, follow or like what is public. */
const TAKE_PUBLIC_IDS = /^GET \/(users|wallet\/recipients)\/|\/follows\/|\/like$/;

/** These act on the caller's own things alone, and succeed where there is nothing to undo. */
const ALWAYS_SUCCEED = ['POST /transactions/by-key/{key}/cancel', 'DELETE /follows/{id}'];

const server = useTestServer();
let routes: Route[];
let guarded: Route[];

beforeAll(async () => {
  routes = await readRoutes(server.anonymous);
  guarded = routes.filter(({name}) => !PUBLIC.includes(name));
});

/** Has a wallet and a business, so that no route turns him away for the lack of them. */
async function newStranger() {
  const user = await server.signUp({balance: 400_000});
  await user.ok('POST', '/business', {name: 'Other Stores', category: 'retail'});
  const customer = await user.ok('POST', '/customers', {clientId: randomUUID(), name: 'Esi'});
  return Object.assign(user, {own: {customerId: customer.id}});
}

it('needs a standing token on every route that is not listed as public', async () => {
  expect(
    routes
      .filter(({isPublic}) => isPublic)
      .map(({name}) => name)
      .sort(),
  ).toEqual(PUBLIC);

  const signedOut = await server.signUp({pin: false});
  await signedOut.ok('POST', '/auth/sign-out');
  const [header, , seal] = signedOut.tokens!.accessToken.split('.');
  const claims = (await server.signUp({pin: false})).tokens!.accessToken.split('.')[1];
  const altered = new Client(server, {
    accessToken: `${header}.${claims}.${seal}`,
    refreshToken: '',
  });

  for (const route of guarded) {
    for (const client of [server.anonymous, signedOut, altered]) {
      const {status} = await client.requestOnce(
        route.method,
        pathOf(route, randomUUID()),
        bodyOf(route),
      );
      expect.soft(status, route.name).toBe(401);
    }
  }
});

it("neither shows nor changes another user's data on any route", async () => {
  const {user: owner, reference, imageUrl, privateIds, publicIds} = await busyUser(server);
  const allIds = [...privateIds, ...publicIds];
  const leak = new RegExp(
    [PRIVATE_WORD, owner.profile.phone!.slice(-10), reference].join('|'),
    'i',
  );

  async function ownersView() {
    const paths = guarded
      .filter(({method}) => method === 'GET')
      .flatMap(route => allIds.map(id => pathOf(route, id)));
    const view: Record<string, string> = {};
    for (const path of new Set(paths)) view[path] = (await owner.get(path)).text;
    // Suggested accounts are other people's public profiles, and the strangers join them.
    delete view['/feed/accounts'];
    return view;
  }

  /** Each way in which a stranger could name one of her things to this route. */
  function* attempts(route: Route, own: object): Generator<{path: string; body: unknown}> {
    const path = pathOf(route, '');
    if (route.takesId) {
      for (const id of TAKE_PUBLIC_IDS.test(route.name) ? privateIds : allIds) {
        yield {path: pathOf(route, id), body: bodyOf(route, {...own})};
      }
      return;
    }
    yield {path, body: bodyOf(route, {...own})};
    for (const name of route.query.filter(each => /^(q|reference|\w+Id)$/.test(each))) {
      for (const value of name.endsWith('Id')
        ? privateIds
        : [PRIVATE_WORD, reference, owner.profile.handle]) {
        yield {path: `${path}?${name}=${value}`, body: undefined};
      }
    }
    for (const field of route.fields.filter(each => /(Ids?|^ids|^idempotencyKey)$/.test(each))) {
      for (const id of privateIds)
        yield {path, body: bodyOf(route, {...own, [field]: field.endsWith('s') ? [id] : id})};
    }
  }

  const before = await ownersView();
  expect(JSON.stringify(before)).toMatch(leak);
  for (const route of guarded) {
    const stranger = await newStranger();
    for (const {path, body} of attempts(route, stranger.own)) {
      const {status, text} = await stranger.request(route.method, path, body);
      expect.soft(text, route.name).not.toMatch(leak);
      expect.soft(status, route.name).toBeLessThan(500);
      if (route.takesId && !ALWAYS_SUCCEED.includes(route.name))
        expect.soft(status, `${route.name} ${text}`).toBe(404);
    }
    // Attaching her image to something of his own must not open it to him.
    expect
      .soft((await stranger.get(imageUrl)).status, `her image after ${route.name}`)
      .not.toBe(200);
  }
  expect(await ownersView()).toEqual(before);

  // Those 404s mean something only if the same requests, from the owner, find their objects.
  const targeted = guarded.filter(({takesId, name}) => takesId && !TAKE_PUBLIC_IDS.test(name));
  const deletionsLast = targeted.toSorted(
    (one, other) => Number(one.method === 'DELETE') - Number(other.method === 'DELETE'),
  );
  const {items: customers} = await owner.ok('GET', '/customers');
  for (const route of deletionsLast) {
    const statuses: number[] = [];
    for (const id of allIds) {
      statuses.push(
        (
          await owner.request(
            route.method,
            pathOf(route, id),
            bodyOf(route, {customerId: customers[0].id}),
          )
        ).status,
      );
    }
    expect
      .soft(
        statuses.some(status => ![400, 401, 404].includes(status)),
        `busyUser owns nothing for ${route.name}`,
      )
      .toBe(true);
  }
}, 600_000);

it('answers malformed requests on every route without failing', async () => {
  const values = [
    null,
    '',
    -1,
    0.5,
    2 ** 53,
    'a\u0000b',
    '\ud800',
    "'; --",
    'x'.repeat(5000),
    [[]],
    {},
  ];
  const texts = [
    '%00',
    '-1',
    '1e99',
    '9'.repeat(30),
    '0000-00-00',
    '%ED%A0%80',
    'W10',
    'WyJhIiwiYiJd',
  ];
  const bodies = [
    '{',
    'null',
    '[]',
    '"text"',
    '{"__proto__":{"a":1}}',
    JSON.stringify({note: 'x'.repeat(200_000)}),
  ];

  for (const route of routes) {
    const user = await newStranger();
    const path = pathOf(route, randomUUID());
    const check = ({status, body, text}: Reply, sent: unknown) => {
      const request = `${route.name} with ${JSON.stringify(sent).slice(0, 80)}: ${text.slice(0, 200)}`;
      expect.soft(status, request).toBeLessThan(500);
      if (status >= 400 && body) expect.soft(body.code, request).toEqual(expect.any(String));
    };

    for (const text of texts) {
      if (path !== route.path)
        check(
          await user.request(route.method, route.path.replace(/\{\w+\}/g, text), bodyOf(route)),
          text,
        );
      for (const name of route.query)
        check(await user.request(route.method, `${path}?${name}=${text}`), {[name]: text});
    }
    for (const field of route.fields) {
      for (const value of values)
        check(
          await user.request(route.method, path, bodyOf(route, {...user.own, [field]: value})),
          {[field]: value},
        );
    }
    if (route.method !== 'GET')
      for (const body of bodies) check(await user.request(route.method, path, body), body);
  }
}, 600_000);
