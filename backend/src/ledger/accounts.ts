import {columnsOf, prepare, type Tx} from '../platform/database';
import type {AccountKind} from './tables';

export interface AccountRef {
  name: string;
  kind: AccountKind;
  userId: string | null;
  currency: string;
}

export interface LockedAccount {
  id: number;
  name: string;
  balanceMinor: number;
  entryCount: number;
}

function ref(
  kind: AccountKind,
  currency: string,
  owner: string,
  userId: string | null,
): AccountRef {
  return {name: `${owner}/${currency}/${kind}`, kind, userId, currency};
}

export const account = {
  available: (userId: string, currency: string): AccountRef =>
    ref('available', currency, userId, userId),
  /** A user's money that is on its way out. */
  held: (userId: string, currency: string): AccountRef => ref('held', currency, userId, userId),
  /** Below zero by what the provider holds for us. */
  clearing: (provider: string, currency: string): AccountRef =>
    ref('clearing', currency, `provider:${provider}`, null),
  /** Money that has arrived and is owed back to someone. */
  suspense: (currency: string): AccountRef => ref('suspense', currency, 'operator', null),
  /** Below zero by what the operator has had to make good. */
  losses: (currency: string): AccountRef => ref('losses', currency, 'operator', null),
};

const openMissing = prepare(`
  insert into accounts (name, kind, user_id, currency)
  select * from unnest($1::text[], $2::text[], $3::uuid[], $4::text[]) as wanted (name, kind, user_id, currency)
  where user_id is null or (select true from users where id = user_id)
  order by name
  on conflict (name) do nothing`);

const findNames = prepare<{name: string}>(`select name from accounts where name = any($1::text[])`);

// Locks none unless at least $2 of them exist.
const lockByName = prepare<LockedAccount>(`
  select id, name, balance_minor, entry_count from accounts
  where id = any((select array_agg(id) from accounts where name = any($1::text[]) having count(*) >= $2)::bigint[])
  order by id for no key update`);

/** Locks them all in id order or, if any has yet to be opened, none. */
export async function lockOpenAccounts(
  tx: Tx,
  refs: AccountRef[],
): Promise<LockedAccount[] | undefined> {
  const names = [...new Set(refs.map(({name}) => name))];
  if (names.length === 0) return [];
  const locked = await lockByName(tx, names, names.length);
  return locked.length > 0 ? locked : undefined;
}

/**
 * Opens the missing accounts, then locks them all. Opening comes first because it can wait for
 * another transaction, which must not in turn be waiting for these locks.
 */
export async function openAndLockAccounts(tx: Tx, refs: AccountRef[]): Promise<LockedAccount[]> {
  const missing = new Map(refs.map(each => [each.name, each]));
  const names = [...missing.keys()];
  for (const {name} of await findNames(tx, names)) missing.delete(name);
  await openMissing(
    tx,
    ...columnsOf([...missing.values()], ['name', 'kind', 'userId', 'currency']),
  );
  return lockByName(tx, names, 0);
}
