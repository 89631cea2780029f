import type {Db} from '../../platform/database';
import {notFound} from '../../platform/problem';

/** Holds off the account's deletion, and its other writers, until the transaction ends. */
export async function lockUser(tx: Db, userId: string): Promise<void> {
  await tx
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}
