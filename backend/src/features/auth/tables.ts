import type {SecurityNotice} from '@amps/core';
import type {Generated, Selectable} from 'kysely';

/** `removed` is by another device, a PIN reset, the operator or the account's deletion. */
export type EndCause = 'signed_out' | 'token_reused' | 'removed';

/** One sign-in on one device. Ids rise with time, so the smaller of two is the older. */
interface SessionsTable {
  id: string;
  userId: string;
  deviceLabel: string;
  /** How many times its refresh token has been rotated. */
  generation: Generated<number>;
  /** When the latest rotations were, newest first. */
  rotations: Generated<Date[]>;
  /** It began before Profile setup was finished. */
  createdAccount: Generated<boolean>;
  /** It has given the right PIN or the recovery code. */
  proven: Generated<boolean>;
  wrongPins: Generated<number>;
  wrongRecoveryCodes: Generated<number>;
  recoveryTriesResetAt: Date | null;
  createdAt: Date;
  refreshedAt: Date;
  endedAt: Date | null;
  endCause: EndCause | null;
}
export type Session = Selectable<SessionsTable>;

interface PasskeysTable {
  id: string;
  userId: string;
  /** The sign-in that added it. */
  sessionId: string;
  credentialId: string;
  publicKey: string;
  counter: number;
  createdAt: Date;
  lastUsedAt: Date | null;
}

declare module '../../platform/database/tables' {
  interface Tables {
    sessions: SessionsTable;
    passkeys: PasskeysTable;
    deviceKeys: {sessionId: string; publicKey: string; createdAt: Date};
    signInCodes: {
      identifierHash: string;
      codeHash: string;
      forKnownDevice: boolean;
      tries: number;
      expiresAt: Date;
    };
    securityNotices: Omit<SecurityNotice, 'createdAt'> & {sessionId: string; createdAt: Date};
  }
}
