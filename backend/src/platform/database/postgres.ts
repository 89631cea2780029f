import {Socket} from 'node:net';
import pg from 'pg';
import type {Logger} from 'pino';
import {SECOND} from '../clock';
import {Problem} from '../problem';
import {typeParsers, type Engine} from './engine';
import {statementNames} from './prepared';

const WAIT_FOR_CONNECTION = 10 * SECOND;

/** Without these, one connection that hangs would hold up its queue of requests for good. */
function limitsFor(timeoutMs: number): pg.PoolConfig {
  // By then PostgreSQL would have cancelled the statement, so the connection itself is dead.
  const silenceMs = 1.5 * timeoutMs;
  return {
    connectionTimeoutMillis: Math.min(WAIT_FOR_CONNECTION, timeoutMs),
    idleTimeoutMillis: timeoutMs,
    stream() {
      const socket = new Socket();
      return socket.setTimeout(silenceMs, () => socket.destroy());
    },
    // A process that hangs must not keep other processes' payers locked.
    onConnect: client =>
      client.query(`
        set statement_timeout = ${timeoutMs};
        set idle_in_transaction_session_timeout = ${silenceMs}`),
  };
}

/** A server gives `timeoutMs`. An audit or a migration takes as long as it needs. */
export function createPool(url: string, size: number, log: Logger, timeoutMs?: number): pg.Pool {
  const types = new pg.TypeOverrides();
  for (const [id, parse] of Object.entries(typeParsers)) types.setTypeParser(Number(id), parse);
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    types,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30 * SECOND,
    pipeline: true,
    connectionTimeoutMillis: WAIT_FOR_CONNECTION,
    onConnect: client => client.query(`set idle_in_transaction_session_timeout = '60s'`),
    ...(timeoutMs && limitsFor(timeoutMs)),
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
          // Statements that are sent together leave in one packet, and wake PostgreSQL once.
          const {stream} = client.connection;
          stream.cork();
          process.nextTick(() => stream.uncork());
          const result = await client.query({text, values, name: statementNames.get(text)});
          return {rows: result.rows ?? [], affected: result.rowCount ?? 0};
        },
        release: () => client.release(),
      };
    },
    close: () => pool.end(),
  };
}
