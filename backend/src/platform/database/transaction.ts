import type {Kysely, Transaction} from 'kysely';
import type {Tables} from './tables';

export type Db = Kysely<Tables>;
export type Tx = Transaction<Tables>;

const DEADLOCK = '40P01';
const ATTEMPTS = 3;

const commitListeners = new WeakMap<Tx, (() => void)[]>();

/** `work` runs again if PostgreSQL picks it to break a deadlock, so it touches only `tx`. */
export async function inTransaction<Result>(
  db: Db,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    const listeners: (() => void)[] = [];
    try {
      const result = await db.transaction().execute(tx => {
        commitListeners.set(tx, listeners);
        return work(tx);
      });
      for (const listener of listeners) listener();
      return result;
    } catch (error) {
      if ((error as {code?: string}).code !== DEADLOCK || attempt === ATTEMPTS) throw error;
    }
  }
}

/** For events and wake-ups, which must not be seen if the transaction rolls back. */
export function afterCommit(tx: Tx, listener: () => void): void {
  const listeners = commitListeners.get(tx);
  if (!listeners) throw new Error('afterCommit needs a transaction begun by inTransaction');
  listeners.push(listener);
}

export function violatesUnique(error: unknown, constraint: string): boolean {
  const cause = error as {code?: string; constraint?: string};
  return cause.code === '23505' && cause.constraint === constraint;
}
