import {once} from 'node:events';
import {Agent, request, type IncomingMessage} from 'node:http';
import {describe, expect, it, onTestFinished} from 'vitest';
import {onPostgres, randomPhone, useTestServer} from '..';

const CAPACITY = 3;

describe.runIf(onPostgres)('a server with requests in flight', () => {
  const server = useTestServer({env: {AMPS_MAX_IN_FLIGHT: String(CAPACITY)}});

  /** A keep-alive request that the server has begun, and whose body comes when the test says. */
  async function beginRequest() {
    const agent = new Agent({keepAlive: true});
    onTestFinished(() => agent.destroy());
    const arrived = once(server.app.api.server, 'request');
    const outgoing = request(`${server.url}/auth/start`, {
      agent,
      method: 'POST',
      headers: {'content-type': 'application/json'},
    });
    outgoing.flushHeaders();
    await arrived;
    return async () => {
      outgoing.end(JSON.stringify({identifier: randomPhone()}));
      const [reply] = (await once(outgoing, 'response')) as [IncomingMessage];
      await once(reply.resume(), 'end');
      return reply;
    };
  }

  it('refuses those past its capacity with Retry-After, and finishes those it took', async () => {
    const taken = [];
    for (let count = 0; count < CAPACITY; count += 1) taken.push(await beginRequest());

    const refused = await Promise.all(
      Array.from({length: 50}, () => server.anonymous.get('/health')),
    );
    for (const {status, body, headers} of refused) {
      expect([status, body.code, headers.get('retry-after')]).toEqual([503, 'busy', '1']);
    }
    for (const finish of taken) expect((await finish()).statusCode).toBe(200);
    expect((await server.anonymous.get('/health')).status).toBe(200);
  });

  it('answers them when it is stopped, and then closes their connections', async () => {
    const finish = await beginRequest();
    const {server: listener} = server.app.api;
    const restarted = server.restart();
    await expect.poll(() => listener.listening).toBe(false);

    const reply = await finish();
    expect([reply.statusCode, reply.headers.connection]).toEqual([200, 'close']);
    await restarted;
  });
});
