import {secureStorage} from '@services/secureStorage';
import type {z} from 'zod';

interface SecureRecord<Value> {
  /** Null if absent or corrupt. Rejects if the keystore cannot be read. */
  read(): Promise<Value | null>;
  /** Null removes it. */
  write(value: Value | null): Promise<void>;
  /** Writes what `next` returns, unless that is what it was given. */
  change(next: (stored: Value | null) => Value | null): Promise<void>;
}

/** A JSON value in the keystore. Calls go one at a time, and a failed write is only logged. */
export function secureRecord<Value>(key: string, schema: z.ZodType<Value>): SecureRecord<Value> {
  let last: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  }

  async function load(): Promise<Value | null> {
    const text = await secureStorage.get(key);
    try {
      return schema.parse(JSON.parse(text ?? ''));
    } catch {
      return null;
    }
  }

  function save(value: Value | null): Promise<void> {
    return value ? secureStorage.set(key, JSON.stringify(value)) : secureStorage.remove(key);
  }

  return {
    read: () => inTurn(load),
    write: value => inTurn(() => save(value)).catch(console.warn),
    change: next =>
      inTurn(async () => {
        const stored = await load();
        const value = next(stored);
        if (value !== stored) await save(value);
      }).catch(console.warn),
  };
}
