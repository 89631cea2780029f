import {afterAll, beforeAll, expect} from 'vitest';
import {TestServer, type TestServerOptions} from './server';

export {Client, PIN, randomPhone, TestUser, type Reply} from './client';
export {credit} from './credit';
export {createPostgresDatabase, onPostgres} from './postgres';
export {TestServer} from './server';

/** One server for a file or a `describe`. Whatever its tests do, the ledger must end sound. */
export function useTestServer(options?: TestServerOptions) {
  const server = new TestServer(options);
  beforeAll(async () => void (await server.start()));
  afterAll(async () => {
    const faults = await server.ledgerFaults().finally(() => server.close());
    expect(faults).toEqual([]);
  });
  return server;
}
