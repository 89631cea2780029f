import {sql} from 'kysely';
import {once} from 'node:events';
import {Agent, request, type IncomingMessage} from 'node:http';
import {connect, type Socket} from 'node:net';
import {describe, expect, it, onTestFinished} from 'vitest';
import {onPostgres, randomPhone, useTestServer, type TestServer, type TestUser} from '..';
import {uploadTestImage} from '../images';
import {holdLock, untilWaitingOnLocks} from './locks';

const CAPACITY = 3;

/** A keep-alive request that the server has begun, and whose body comes when the test says. */
async function beginRequest(server: TestServer) {
  const agent = new Agent({keepAlive: true});
  onTestFinished(() => agent.destroy());
  const arrived = once(server.app.api.server, 'request');
  const outgoing = request(`${server.url}/auth/start`, {
    agent,
    method: 'POST',
    headers: {'content-type': 'application/json'},
  });
  const answered = once(outgoing, 'response');
  outgoing.flushHeaders();
  await arrived;
  return async () => {
    outgoing.end(JSON.stringify({identifier: randomPhone()}));
    const [reply] = (await answered) as [IncomingMessage];
    await once(reply.resume(), 'end');
    return reply;
  };
}

describe.runIf(onPostgres)('a server with requests in flight', () => {
  const server = useTestServer({env: {AMPS_MAX_IN_FLIGHT: String(CAPACITY)}});

  it('refuses those past its capacity with Retry-After, and finishes those it took', async () => {
    const taken = [];
    for (let count = 0; count < CAPACITY; count += 1) taken.push(await beginRequest(server));

    const refused = await Promise.all(
      Array.from({length: 50}, () => server.anonymous.get('/health')),
    );
    for (const {status, body, headers} of refused) {
      expect([status, body.code, headers.get('retry-after')]).toEqual([
        503,
        'busy',
        expect.stringMatching(/^[1-5]$/),
      ]);
    }
    for (const finish of taken) expect((await finish()).statusCode).toBe(200);
    expect((await server.anonymous.get('/health')).status).toBe(200);
  });

  it('answers them when it is stopped, and then closes their connections', async () => {
    const finish = await beginRequest(server);
    const {server: listener} = server.app.api;
    const restarted = server.restart();
    await expect.poll(() => listener.listening).toBe(false);

    const reply = await finish();
    expect([reply.statusCode, reply.headers.connection]).toEqual([200, 'close']);
    await restarted;
  });
});

describe.runIf(onPostgres)('a server whose clients hang up', () => {
  const server = useTestServer({env: {AMPS_MAX_IN_FLIGHT: String(CAPACITY)}});

  /** Writes to a new connection, and hangs up once that many requests wait for the database. */
  async function abandon(text: string, waiting: number) {
    const accepted = once(server.app.api.server, 'connection');
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
    socket.write(text);
    const [serversEnd] = (await accepted) as [Socket];
    await untilWaitingOnLocks(server.ctx.db, waiting);
    socket.resetAndDestroy();
    await new Promise(closed => serversEnd.once('close', closed));
  }

  const head = (line: string, {tokens}: TestUser, more = '') =>
    `${line} HTTP/1.1\r\nhost: amps\r\nauthorization: Bearer ${tokens!.accessToken}\r\n${more}\r\n`;

  async function statusesOfAFullLoad() {
    const taken = [];
    for (let count = 0; count < CAPACITY; count += 1) taken.push(await beginRequest(server));
    return Promise.all(taken.map(async finish => (await finish()).statusCode));
  }

  it.each(['/transactions', '/transactions.csv'])('counts %s until its work ends', async path => {
    const user = await server.signUp({pin: false});
    const release = await holdLock(server.ctx.db, sql`lock table payments, entries`);
    // Each has more requests pipelined behind it.
    for (let count = 1; count <= CAPACITY; count += 1)
      await abandon(head(`GET ${path}`, user).repeat(3), count);
    expect((await server.anonymous.get('/health')).status).toBe(503);

    await release();
    await expect.poll(statusesOfAFullLoad).toEqual(Array(CAPACITY).fill(200));
  });

  it('answers pipelined requests in turn, and refuses those past 16 deep', async () => {
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
    onTestFinished(() => void socket.destroy());
    let replies = '';
    socket.on('data', text => (replies += text));
    socket.write('GET /health HTTP/1.1\r\nhost: amps\r\n\r\n'.repeat(20));
    await expect
      .poll(() => replies.match(/(?<=HTTP\/1.1 )\d+/g))
      .toEqual([...Array(17).fill('200'), ...Array(3).fill('503')]);
  });

  it('frees the place of an image that was given up', async () => {
    const user = await server.signUp({pin: false});
    const {url} = await uploadTestImage(user);
    const release = await holdLock(server.ctx.db, sql`lock table media`);
    await abandon(head(`GET ${url}`, user), 1);
    await release();
    await expect.poll(statusesOfAFullLoad).toEqual(Array(CAPACITY).fill(200));
  });

  it('frees the place of an upload that was given up before it was read', async () => {
    const user = await server.signUp({pin: false});
    const form = 'content-type: multipart/form-data; boundary=edge\r\ncontent-length: 5000\r\n';
    // More than one user may have under way.
    for (let count = 0; count < 9; count += 1) {
      const release = await holdLock(server.ctx.db, sql`lock table media`);
      await abandon(`${head(`POST /media?clientId=${count}`, user, form)}--edge\r\n`, 1);
      await release();
      await expect.poll(statusesOfAFullLoad).toEqual(Array(CAPACITY).fill(200));
    }
    await uploadTestImage(user);
  });
});

describe.runIf(onPostgres)('a server with exports under way', () => {
  const server = useTestServer({env: {AMPS_DATABASE_POOL: '36'}});

  it("refuses a user's fifth and the 33rd of all, and serves everything else", async () => {
    const users = await Promise.all(Array.from({length: 9}, () => server.signUp({pin: false})));
    const download = (user: TestUser) => user.get('/transactions.csv');
    const fourOf = (user: TestUser) => Array.from({length: 4}, () => download(user));
    const [first, last] = [users.shift()!, users.pop()!];
    const release = await holdLock(server.ctx.db, sql`lock table entries`);

    const taken = fourOf(first);
    await untilWaitingOnLocks(server.ctx.db, 4);
    const refused = [await download(first)];
    taken.push(...users.flatMap(fourOf));
    await untilWaitingOnLocks(server.ctx.db, 32);
    refused.push(await download(last));
    for (const {status, headers} of refused)
      expect([status, headers.get('retry-after')]).toEqual([503, expect.stringMatching(/^[1-5]$/)]);
    await last.ok('GET', '/me');

    await release();
    for (const {status} of await Promise.all(taken)) expect(status).toBe(200);
    await expect.poll(async () => (await download(first)).status).toBe(200);
  });
});

describe('a server with sockets', () => {
  const server = useTestServer({env: {AMPS_MAX_SOCKETS: '2'}});
  const open = () => server.ctx.sockets.io.engine.clientsCount;

  it('refuses those past its capacity with Retry-After, until one leaves', async () => {
    const user = await server.signUp({pin: false});
    const sockets = [await user.connect(), await user.connect()];
    const upgrade = request(`${server.url}/socket.io/?EIO=4&transport=websocket`, {
      headers: {connection: 'upgrade', upgrade: 'websocket'},
    }).end();
    const [refusal] = (await once(upgrade, 'response')) as [IncomingMessage];
    expect([refusal.resume().statusCode, refusal.headers['retry-after']]).toEqual([503, '1']);

    sockets.pop()!.close();
    await expect.poll(open).toBe(1);
    sockets.push(await user.connect());
    for (const socket of sockets) socket.close();
    await expect.poll(open).toBe(0);
  });

  it('drops one that has stopped reading, and keeps one that reads as much', async () => {
    const user = await server.signUp({pin: false});
    const [stalled, reading] = [await user.connect(), await user.connect()];
    const {ws} = stalled.io.engine.transport as unknown as {ws: {pause(): void; terminate(): void}};
    ws.pause();
    onTestFinished(() => ws.terminate());

    const event = {postId: 'p'.repeat(100_000), authorId: user.id};
    // The system's own buffers fill first.
    for (let sent = 0; open() === 2; sent += 1) {
      expect(sent).toBeLessThan(500);
      server.ctx.sockets.send(user.id, 'feed:new', event);
      await new Promise(received => reading.once('feed:new', received));
    }
    expect(reading.connected).toBe(true);
  });
});
