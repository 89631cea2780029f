import type {ProblemCode, ProblemFacts} from '@amps/core';
import {prepare, type Db} from '../platform/database';
import {Problem} from '../platform/problem';
import type {Terms} from './orders';
import type {KeyRecord, Payment} from './tables';

const findByKeys = prepare<KeyRecord>(`
  select found.* from unnest($1::uuid[], $2::uuid[]) as wanted (user_id, key), lateral (
    select * from payments
    where payments.user_id = wanted.user_id and idempotency_key = wanted.key limit 1
  ) as found`);

export function readKeys(db: Db, userIds: string[], keys: string[]): Promise<KeyRecord[]> {
  return findByKeys(db, userIds, keys);
}

export async function findKey(db: Db, userId: string, key: string): Promise<KeyRecord | undefined> {
  return (await readKeys(db, [userId], [key]))[0];
}

/** What was decided for a key. With `terms`, a key that was used for another payment is refused. */
export function outcomeOf(record: KeyRecord, terms?: Terms): Payment | Problem {
  const reused =
    terms &&
    record.action &&
    (record.action !== terms.action ||
      record.target !== terms.target ||
      record.amountMinor !== terms.amountMinor ||
      record.currency !== terms.currency);
  if (reused) return new Problem('key_reused');
  if (record.status !== 'refused') return record;
  const {code, facts} = JSON.parse(record.refusal) as {code: ProblemCode; facts: ProblemFacts};
  return new Problem(code, {...facts, final: true});
}

export function paymentOrThrow(outcome: Payment | Problem): Payment {
  if (outcome instanceof Problem) throw outcome;
  return outcome;
}
