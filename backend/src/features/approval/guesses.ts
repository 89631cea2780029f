import type {Db} from '../../platform/database';
import {Problem} from '../../platform/problem';

const MAX_UNPROVEN_GUESSES = 10;

interface Asker {
  userId: string;
  proven: boolean;
}

/**
 * Without this rule a thief with the SIM could renew the lockout for ever. Guesses stay counted
 * after a sign-out, and drop out once their own sign-in proves itself.
 */
export async function needsRecoveryCode(db: Db, {userId, proven}: Asker): Promise<boolean> {
  if (proven) return false;
  const guessers = await db
    .selectFrom('sessions')
    .select('wrongPins')
    .where('userId', '=', userId)
    .where('proven', '=', false)
    .where('wrongPins', '>', 0)
    .execute();
  return guessers.reduce((sum, {wrongPins}) => sum + wrongPins, 0) >= MAX_UNPROVEN_GUESSES;
}

export async function assertMayGuess(db: Db, asker: Asker): Promise<void> {
  if (await needsRecoveryCode(db, asker)) throw new Problem('recovery_required');
}

export async function markProven(db: Db, sessionId: string): Promise<void> {
  await db.updateTable('sessions').set({proven: true}).where('id', '=', sessionId).execute();
}

export async function forgetGuesses(db: Db, userId: string): Promise<void> {
  await db.updateTable('sessions').set({wrongPins: 0}).where('userId', '=', userId).execute();
}
