import {idSchema, phoneFromText} from '@amps/core';
import type {Db, UserRow} from '../../platform/database';
import {Problem} from '../../platform/problem';

function readName(text: string): [column: 'id' | 'phone' | 'email' | 'handle', value: string] {
  const name = text.trim().toLowerCase();
  if (idSchema.safeParse(name).success) return ['id', name];
  if (name.startsWith('+')) return ['phone', phoneFromText(name) ?? name];
  return name.includes('@', 1) ? ['email', name] : ['handle', name.replace(/^@/, '')];
}

/** The account that an operator names by handle, id, e-mail or international number. */
export function findAccount(db: Db, text: string): Promise<UserRow> {
  const [column, value] = readName(text);
  return db
    .selectFrom('users')
    .selectAll()
    .where(column, '=', value)
    .where('handle', 'is not', null)
    .executeTakeFirstOrThrow(
      () => new Problem('not_found', {detail: `No account has the ${column} ${value}`}),
    );
}
