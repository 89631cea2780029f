import type {Generated} from 'kysely';

export interface PinsTable {
  userId: string;
  pinHash: string;
  recoveryHash: string;
  recoveryCodeSaved: Generated<boolean>;
  strikes: Generated<number>;
  lockedUntil: Date | null;
}

declare module '../../platform/database/tables' {
  interface Tables {
    pins: PinsTable;
    deviceKeys: {sessionId: string; publicKey: string; createdAt: Date};
  }
}
