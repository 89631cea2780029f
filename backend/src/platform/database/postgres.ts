import pg from 'pg';
import type {Logger} from 'pino';
import {SECOND} from '../clock';
import {Problem} from '../problem';
import {typeParsers, type Engine} from './engine';
import {statementNameOf} from './prepared';

const WAIT_FOR_CONNECTION = 10 * SECOND;

export function createPool(url: string, size: number, log: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  for (const [id, parse] of Object.entries(typeParsers)) types.setTypeParser(Number(id), parse);
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    types,
    keepAlive: true,
    connectionTimeoutMillis: WAIT_FOR_CONNECTION,
    // A process that hangs must not keep other processes' payers locked.
    idle_in_transaction_session_timeout: 60 * SECOND,
  });
  // Without these listeners, a database restart would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', client =>
    client.on('error', err => log.warn({err}, 'database connection lost')),
  );
  return pool;
}

export function postgresEngine(pool: pg.Pool): Engine {
  return {
    async acquire() {
      const client = await pool.connect().catch((cause: Error) => {
        throw Object.assign(new Problem('busy'), {cause});
      });
      return {
        async query(text, values) {
          const result = await client.query({text, values, name: statementNameOf(text)});
          return {rows: result.rows ?? [], affected: result.rowCount ?? 0};
        },
        release: () => client.release(),
      };
    },
    close: () => pool.end(),
  };
}
