import {hash, verify} from '@node-rs/argon2';
import {availableParallelism} from 'node:os';
import pLimit from 'p-limit';
import type {Context} from '../../platform/context';
import {Problem} from '../../platform/problem';

/** OWASP's parameters for argon2id, which is the library's default variant. */
const PIN_HASH_COST = {memoryCost: 19_456, timeCost: 2, parallelism: 1};

const MAX_WAITING = 512;
// Hashes share libuv's pool with file reads and name look-ups. Since they queue here and not
// there, such work waits for one hash at most.
const poolSize = Number(process.env.UV_THREADPOOL_SIZE ?? 4);
const hashing = pLimit(Math.min(availableParallelism(), poolSize));

function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  return hashing.pendingCount < MAX_WAITING ? hashing(work) : Promise.reject(new Problem('busy'));
}

export function pinHashOf(ctx: Context, pin: string): Promise<string> {
  return inTurn(() => hash(pin, {...PIN_HASH_COST, secret: Buffer.from(ctx.config.pinPepper)}));
}

export function pinMatches(ctx: Context, pinHash: string, pin: string): Promise<boolean> {
  return inTurn(() => verify(pinHash, pin, {secret: Buffer.from(ctx.config.pinPepper)}));
}
