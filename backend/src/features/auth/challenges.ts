import {randomBytes} from 'node:crypto';
import {after, MINUTE} from '../../platform/clock';
import type {Context} from '../../platform/context';
import {Problem} from '../../platform/problem';
import {spendRateLimit} from '../../platform/rate-limit';
import {keyedHash, sameHash} from './keyed-hash';

export const CHALLENGE_LIFETIME = 5 * MINUTE;

const ONCE = {name: 'passkey-challenge', max: 1, windowMs: CHALLENGE_LIFETIME};

/** Signed, not stored, so that a stranger asking for challenges writes nothing and blocks nobody. */
export function makeChallenge(ctx: Context, purpose: string): string {
  const expiry = String(after(ctx.clock.now(), CHALLENGE_LIFETIME).getTime());
  const nonce = randomBytes(16).toString('base64url');
  const seal = keyedHash(ctx, 'challenge', purpose, expiry, nonce);
  return Buffer.from([expiry, nonce, seal].join('.')).toString('base64url');
}

/** Accepts a fresh challenge that was made for this purpose, once. */
export async function takeChallenge(
  ctx: Context,
  purpose: string,
  challenge: string,
): Promise<boolean> {
  const [expiry = '', nonce = '', seal = ''] = Buffer.from(challenge, 'base64url')
    .toString()
    .split('.');
  if (!sameHash(seal, keyedHash(ctx, 'challenge', purpose, expiry, nonce))) return false;
  if (Number(expiry) <= ctx.clock.now().getTime()) return false;
  try {
    await spendRateLimit(ctx, ONCE, nonce);
    return true;
  } catch (error) {
    if (error instanceof Problem) return false;
    throw error;
  }
}
