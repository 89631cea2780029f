import {tokensSchema} from '@amps/core';
import {endSession, setTokens, useSession} from '@store/session';
import {ApiError, isProblem} from './errors';
import {transmit} from './transport';

let shared: {generation: number; done: Promise<void>} | null = null;

/**
 * Replaces an access token that the server turned down. Callers that ask together share one
 * request, and one that asks late finds the work already done.
 */
export async function renewAccess(rejectedToken: string): Promise<void> {
  const {tokens, generation} = useSession.getState();
  if (tokens?.accessToken !== rejectedToken) return;
  if (shared?.generation !== generation) {
    const done = refresh(tokens.refreshToken, generation).finally(() => {
      if (shared?.done === done) shared = null;
    });
    shared = {generation, done};
  }
  await shared.done;
}

async function refresh(refreshToken: string, generation: number): Promise<void> {
  const isCurrent = (): boolean => useSession.getState().generation === generation;
  let reply: unknown;
  try {
    reply = await transmit({method: 'POST', url: '/auth/refresh', data: {refreshToken}});
  } catch (error) {
    // Only a refusal of the token ends the sign-in. After a lost reply the same token still works.
    if (isProblem(error, 'unauthorized', 'invalid_request') && isCurrent())
      void endSession('forced');
    throw error;
  }
  const tokens = tokensSchema.safeParse(reply);
  if (!tokens.success) throw new ApiError();
  if (isCurrent()) await setTokens(tokens.data);
}
