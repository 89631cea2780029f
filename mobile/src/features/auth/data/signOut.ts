import {api} from '@api';
import {endSession} from '@store/session';

const PATIENCE_MS = 4_000;

/** Works offline too: the phone forgets the sign-in whether or not the server hears of it. */
export async function signOut(): Promise<void> {
  // The server closes this sign-in's socket, so ours ends first, or it would read as a forced one.
  const told = api.post('/auth/sign-out', {}, {timeout: PATIENCE_MS}).catch(() => undefined);
  await Promise.all([endSession('chosen'), told]);
}
