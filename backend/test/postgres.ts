import {randomBytes} from 'node:crypto';
import pg from 'pg';

const serverUrl = process.env.TEST_DATABASE_URL;

/** True when the tests run on PostgreSQL, and not on PGlite. */
export const onPostgres = Boolean(serverUrl);

async function administer(statement: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase() {
  const name = `amps_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name}`);
  const url = new URL(serverUrl!);
  url.pathname = name;
  return {url: url.href, drop: () => administer(`drop database ${name} with (force)`)};
}
