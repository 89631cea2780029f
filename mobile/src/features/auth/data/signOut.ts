import {api} from '@api';
import {endSession} from '@store/session';

const PATIENCE_MS = 3_000;

/** Gives up in time even if the token must first be renewed over a dead link. */
function tellServer(): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, PATIENCE_MS);
    const done = (): void => resolve(clearTimeout(timer));
    api.post('/auth/sign-out').then(done, done);
  });
}

/** Works offline too: the phone forgets the sign-in whether or not the server hears of it. */
export function signOut(): Promise<void> {
  // Begun at once, since the server then drops the socket, which would read as a forced sign-out.
  return endSession('chosen', tellServer());
}
