import {once} from 'node:events';
import {request, type IncomingMessage} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {gunzipSync, gzipSync} from 'node:zlib';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {credit, useTestServer, type TestUser} from '../../../test';

const server = useTestServer();

async function raw(user: TestUser, path: string, headers: object, body?: Buffer) {
  const sending = request(server.url + path, {
    method: body ? 'POST' : 'GET',
    headers: {authorization: `Bearer ${user.tokens!.accessToken}`, ...headers},
  }).end(body);
  const [reply] = (await once(sending, 'response')) as [IncomingMessage];
  return {
    status: reply.statusCode,
    encoding: reply.headers['content-encoding'],
    bytes: await buffer(reply),
  };
}

const GZIP = {'accept-encoding': 'gzip'};

test.each(['/transactions', '/transactions.csv'])(
  '%s is gzipped only on request, and reads the same',
  async path => {
    const user = await server.signUp({pin: false});
    for (let count = 0; count < 30; count += 1) await credit(server.ctx, user.id, 100, 'NGN');
    const [plain, packed] = [await raw(user, path, {}), await raw(user, path, GZIP)];
    expect([plain.encoding, packed.encoding]).toEqual([undefined, 'gzip']);
    expect(gunzipSync(packed.bytes)).toEqual(plain.bytes);
    expect(packed.bytes.length).toBeLessThan(plain.bytes.length / 3);
  },
);

test('a gzipped request body is refused, not unpacked', async () => {
  const user = await server.signUp({pin: false});
  const body = gzipSync(JSON.stringify({refreshToken: user.tokens!.refreshToken}));
  const headers = {'content-type': 'application/json', 'content-encoding': 'gzip'};
  expect((await raw(user, '/auth/refresh', headers, body)).status).toBe(400);
});

test.each([{}, GZIP])(
  'an export that fails part-way never passes for a whole one (%o)',
  async headers => {
    const user = await server.signUp({pin: false, balance: 100});
    const {db} = server.ctx;
    await sql`alter table payments rename note to unreadable`.execute(db);
    try {
      const outcome = await raw(user, '/transactions.csv', headers).then(
        ({status}) => status,
        () => 'cut off',
      );
      expect([500, 'cut off']).toContain(outcome);
    } finally {
      await sql`alter table payments rename unreadable to note`.execute(db);
    }
  },
);
