import {maskPhone, type Person, type User} from '@amps/core';
import type {Db, UserRow} from '../../platform/database';
import {notFound} from '../../platform/problem';

export function toPerson(row: UserRow): Person {
  const {id, handle, displayName, photoUrl, country, defaultCurrency, phone, deletedAt} = row;
  const maskedPhone = phone && maskPhone(phone);
  return {
    id,
    handle: handle ?? '',
    // A deleted account's name is gone, and its retired handle is all that tells it apart.
    displayName: deletedAt ? `@${handle}` : displayName,
    photoUrl,
    country,
    defaultCurrency,
    maskedPhone,
    deleted: deletedAt !== null,
  };
}

/** Null before Profile setup. */
export function toUser(row: UserRow): User | null {
  if (row.handle === null) return null;
  const {id, handle, displayName, photoUrl, country, defaultCurrency, phone, email, language} = row;
  const createdAt = row.createdAt.toISOString();
  return {
    id,
    handle,
    displayName,
    photoUrl,
    country,
    defaultCurrency,
    phone,
    email,
    language,
    createdAt,
  };
}

export function readUser(db: Db, userId: string): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(notFound);
}

/** Deleted accounts are among them, marked as such. */
export async function readPeople(db: Db, userIds: string[]): Promise<Map<string, Person>> {
  if (userIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('users')
    .selectAll()
    .where('id', 'in', [...new Set(userIds)])
    .where('handle', 'is not', null)
    .execute();
  return new Map(rows.map(row => [row.id, toPerson(row)]));
}
