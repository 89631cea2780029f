import type {Tokens} from '@amps/core';
import {createSigner, createVerifier} from 'fast-jwt';
import {MINUTE, SECOND} from '../../platform/clock';
import {perContext, type Context} from '../../platform/context';
import {Problem} from '../../platform/problem';

const ACCESS_LIFETIME = 15 * MINUTE;

interface Claims {
  access: {sid: string; exp: number};
  refresh: {sid: string; gen: number};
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
  };
}

export function readToken<Use extends keyof Claims>(
  ctx: Context,
  use: Use,
  token: string,
): Claims[Use] {
  let claims: Claims[Use] & {use: string};
  try {
    claims = codecOf(ctx).verify(token);
  } catch {
    throw new Problem('unauthorized');
  }
  if (claims.use !== use) throw new Problem('unauthorized');
  return claims;
}
