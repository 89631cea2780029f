import {tokensSchema} from '@amps/core';
import {endSession, latestRefreshToken, replaceTokens, useSession} from '@store/session';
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
    const done = refresh(generation).finally(() => {
      if (shared?.done === done) shared = null;
    });
    shared = {generation, done};
  }
  await shared.done;
}

/** A keystore that cannot be read may recover, so it is no refusal. */
function readRefreshToken(): Promise<string | undefined> {
  return latestRefreshToken().catch(() => Promise.reject(new ApiError()));
}

async function refresh(generation: number): Promise<void> {
  const isCurrent = (): boolean => useSession.getState().generation === generation;
  const refreshToken = await readRefreshToken();
  if (!refreshToken || !isCurrent()) return;
  let reply: unknown;
  try {
    reply = await transmit({method: 'POST', url: '/auth/refresh', data: {refreshToken}});
  } catch (error) {
    // Only a refusal of the token ends the sign-in. After a lost reply the same token still works.
    if (!isProblem(error, 'unauthorized', 'invalid_request')) throw error;
    const wasOvertaken = (await readRefreshToken()) !== refreshToken;
    if (wasOvertaken) return refresh(generation);
    if (isCurrent()) void endSession(error.problem.accountDeleted ? 'deleted' : 'forced');
    throw error;
  }
  const tokens = tokensSchema.safeParse(reply);
  if (!tokens.success) throw new ApiError();
  if (isCurrent()) await replaceTokens(refreshToken, tokens.data);
}
