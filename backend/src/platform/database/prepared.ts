import {CompiledQuery, type QueryExecutor} from 'kysely';
import type {Db} from './transaction';

/** By the statement's text. */
export const statementNames = new Map<string, string>();
const pipelines = new WeakMap<Db, Promise<QueryExecutor>>();

/** Kysely holds a transaction's next statement back until the last is answered. This does not. */
function pipelineOf(tx: Db): Promise<QueryExecutor> {
  const executor = tx.getExecutor();
  const pipeline =
    pipelines.get(tx) ??
    executor.provideConnection(async connection =>
      executor.withConnectionProvider({provideConnection: use => use(connection)}),
    );
  pipelines.set(tx, pipeline);
  return pipeline;
}

/**
 * A statement on a hot path, parsed once for each connection. Call it at the top of a module.
 * Avoid plain joins: planned while a table is small, one reads all of it however it grows.
 */
export function prepare<Row>(text: string): (db: Db, ...parameters: unknown[]) => Promise<Row[]> {
  if (!statementNames.has(text)) statementNames.set(text, `amps_${statementNames.size}`);
  return async (db, ...parameters) => {
    const executor = db.isTransaction ? await pipelineOf(db) : db;
    return (await executor.executeQuery<Row>(CompiledQuery.raw(text, parameters))).rows;
  };
}

/**
 * Awaits prepared statements of one transaction, which share a round trip. They run in the order
 * of their calls, each on a snapshot of its own. Unlike `Promise.all`, it leaves none under way.
 */
export async function together<const Calls extends Promise<unknown>[]>(
  ...calls: Calls
): Promise<{[Index in keyof Calls]: Awaited<Calls[Index]>}> {
  await Promise.allSettled(calls);
  return Promise.all(calls);
}

/** Turns rows into one array for each column, as `unnest` takes them. */
export function columnsOf<Row>(rows: readonly Row[], keys: readonly (keyof Row)[]): unknown[][] {
  return keys.map(key => rows.map(row => row[key]));
}
