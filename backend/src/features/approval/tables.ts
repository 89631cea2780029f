import type {Generated, Selectable} from 'kysely';

interface PinsTable {
  userId: string;
  pinHash: string;
  recoveryHash: string;
  recoveryCodeSaved: Generated<boolean>;
  strikes: Generated<number>;
  lockedUntil: Date | null;
  /** The later sign-in that set this first PIN on a funded wallet. Older ones can undo that. */
  claimedBy: string | null;
  claimEndsAt: Date | null;
  /** A second, short-lived recovery code that the operator issued. */
  operatorCodeHash: string | null;
  operatorCodeExpiresAt: Date | null;
}
export type PinRow = Selectable<PinsTable>;

declare module '../../platform/database/tables' {
  interface Tables {
    pins: PinsTable;
    operatorFreezes: {userId: string};
  }
}
