import type {Db, Tx} from '../platform/database';

export interface Balance {
  currency: string;
  availableMinor: number;
  heldMinor: number;
}

/** The currencies in which a user has ever had money. */
export async function readBalances(db: Db, userId: string): Promise<Balance[]> {
  const accounts = await db
    .selectFrom('accounts')
    .select(['currency', 'kind', 'balanceMinor'])
    .where('userId', '=', userId)
    .where('entryCount', '>', 0)
    .orderBy('currency')
    .execute();
  const balances = new Map<string, Balance>();
  for (const {currency, kind, balanceMinor} of accounts) {
    const balance = balances.get(currency) ?? {currency, availableMinor: 0, heldMinor: 0};
    balance[kind === 'held' ? 'heldMinor' : 'availableMinor'] = balanceMinor;
    balances.set(currency, balance);
  }
  return [...balances.values()];
}

/**
 * Stops money entering or leaving a wallet until the transaction ends, and says what is in it.
 * The lock on the user also stops an account in a new currency from being opened for her.
 */
export async function lockWallet(
  tx: Tx,
  userId: string,
): Promise<{funded: Balance[]; hasPending: boolean}> {
  await tx.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
  await tx
    .selectFrom('accounts')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const pending = await tx
    .selectFrom('payments')
    .select('id')
    .where('userId', '=', userId)
    .where('status', '=', 'pending')
    .limit(1)
    .executeTakeFirst();
  const balances = await readBalances(tx, userId);
  return {
    funded: balances.filter(({availableMinor, heldMinor}) => availableMinor + heldMinor > 0),
    hasPending: pending !== undefined,
  };
}
