import type {Tokens} from '@amps/core';
import {createSigner, createVerifier} from 'fast-jwt';
import {MINUTE, SECOND} from '../../platform/clock';
import {perContext, type Context} from '../../platform/context';
import {Problem} from '../../platform/problem';

const ACCESS_LIFETIME = 15 * MINUTE;

interface Claims {
  access: {sid: string; exp: number};
  refresh: {sid: string; gen: number};
  device: {sid: string};
}

// Synchronous HMAC, so that a token check never waits in the thread pool behind PIN hashes.
const codecOf = perContext(({config}) => ({
  sign: createSigner({key: config.tokenSecret, algorithm: 'HS256', noTimestamp: true}),
  verify: createVerifier({key: config.tokenSecret, algorithms: ['HS256'], ignoreExpiration: true}),
}));

/** A generation's refresh token is always the same, so a repeated refresh repeats its reply. */
export function issueTokens(ctx: Context, sessionId: string, generation: number): Tokens {
  const {sign} = codecOf(ctx);
  const exp = Math.floor((ctx.clock.now().getTime() + ACCESS_LIFETIME) / SECOND);
  return {
    accessToken: sign({use: 'access', sid: sessionId, exp}),
    refreshToken: sign({use: 'refresh', sid: sessionId, gen: generation}),
    deviceToken: sign({use: 'device', sid: sessionId}),
  };
}

/** Undefined for a token that is not ours, or is of another kind. */
export function claimsOf<Use extends keyof Claims>(
  ctx: Context,
  use: Use,
  token: string,
): Claims[Use] | undefined {
  try {
    const claims: Claims[Use] & {use: string} = codecOf(ctx).verify(token);
    return claims.use === use ? claims : undefined;
  } catch {
    return undefined;
  }
}

export function readToken<Use extends keyof Claims>(
  ctx: Context,
  use: Use,
  token: string,
): Claims[Use] {
  const claims = claimsOf(ctx, use, token);
  if (!claims) throw new Problem('unauthorized');
  return claims;
}
