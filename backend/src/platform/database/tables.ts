import type {CountryCode, Language} from '@amps/core';
import type {Generated, Selectable} from 'kysely';

interface UsersTable {
  id: string;
  phone: string | null;
  email: string | null;
  /** Null until Profile setup. */
  handle: string | null;
  displayName: Generated<string>;
  photoUrl: string | null;
  country: CountryCode;
  defaultCurrency: string;
  language: Generated<Language>;
  frozenAt: Date | null;
  holdUntil: Date | null;
  deletedAt: Date | null;
  createdAt: Date;
}
export type UserRow = Selectable<UsersTable>;

/** Each feature adds its own tables to this interface, beside its queries. */
export interface Tables {
  users: UsersTable;
  installation: {mode: 'sandbox' | 'live'; pepperCheck: string};
}
