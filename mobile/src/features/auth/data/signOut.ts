import {api, isProblem} from '@api';
import {markServerTold, readPastSignIns} from '@store/pastSignIns';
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

/** Works offline too: the phone forgets the sign-in, and `finishSignOuts` tells the server later. */
export function signOut(): Promise<void> {
  // Begun at once, since the server then drops the socket, which would read as a forced sign-out.
  return endSession('chosen', tellServer());
}

/** Ends on the server each sign-in that this phone has forgotten. Rejects if any is left. */
export async function finishSignOuts(): Promise<void> {
  for (const {deviceToken, serverTold} of await readPastSignIns()) {
    if (serverTold) continue;
    await api.post('/auth/revoke', {deviceToken}).catch((error: unknown) => {
      // A token that the server does not know has no sign-in to end.
      if (!isProblem(error, 'unauthorized')) throw error;
    });
    await markServerTold(deviceToken);
  }
}
