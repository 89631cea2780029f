import {createHmac, timingSafeEqual} from 'node:crypto';
import type {Context} from '../../platform/context';

/** Keyed, since a plain hash of six digits or of a phone number is reversed in moments. */
export function keyedHash(ctx: Context, ...parts: string[]): string {
  return createHmac('sha256', ctx.config.tokenSecret)
    .update(JSON.stringify(parts))
    .digest('base64url');
}

export function sameHash(one: string, other: string): boolean {
  const [left, right] = [Buffer.from(one), Buffer.from(other)];
  return left.length === right.length && timingSafeEqual(left, right);
}
