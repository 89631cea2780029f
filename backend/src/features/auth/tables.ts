import type {Generated} from 'kysely';

export interface SessionsTable {
  id: string;
  userId: string;
  deviceLabel: string;
  /** How many times its refresh token has been rotated. */
  generation: Generated<number>;
  createdAt: Date;
  refreshedAt: Date;
  endedAt: Date | null;
}

declare module '../../platform/database/tables' {
  interface Tables {
    sessions: SessionsTable;
  }
}
