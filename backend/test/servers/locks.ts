import {sql, type RawBuilder} from 'kysely';
import {expect, onTestFinished} from 'vitest';
import type {Db} from '../../src/platform/database';

/** Runs a locking statement, and keeps its locks until the returned function is called. */
export async function holdLock(db: Db, statement: RawBuilder<unknown>) {
  const tx = await db.startTransaction().execute();
  const release = async () => void (tx.isRolledBack || (await tx.rollback().execute()));
  onTestFinished(release);
  await statement.execute(tx);
  return release;
}

export async function countWaitingOnLocks(db: Db) {
  const {rows} = await sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(db);
  return rows.length;
}

export async function untilWaitingOnLocks(db: Db, count: number) {
  await expect.poll(() => countWaitingOnLocks(db)).toBeGreaterThanOrEqual(count);
}
