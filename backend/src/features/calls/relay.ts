import type {IceSettings} from '@amps/core';
import {createHmac} from 'node:crypto';
import {z} from 'zod';
import {after, MINUTE, SECOND} from '../../platform/clock';
import {perContext, type Context} from '../../platform/context';
import {readSettings} from '../../platform/settings';

const CREDENTIAL_LIFE_MS = 10 * MINUTE;

const turnUrl = z
  .string()
  .regex(
    /^turns?:[\w.:[\]-]+(\?transport=(udp|tcp))?$/,
    'must be like turn:turn.amps.example:3478',
  );

const relaySchema = z
  .object({
    AMPS_TURN_URLS: z
      .string()
      .transform(text => text.split(/[\s,]+/).filter(Boolean))
      .pipe(z.array(turnUrl))
      .default([]),
    AMPS_TURN_SECRET: z.string().min(32, 'must have at least 32 characters').optional(),
    AMPS_TURN_RELAY_ONLY: z.stringbool().default(false),
  })
  .refine(values => values.AMPS_TURN_URLS.length === 0 || values.AMPS_TURN_SECRET, {
    path: ['AMPS_TURN_SECRET'],
    error: 'is needed with AMPS_TURN_URLS',
  })
  .refine(values => values.AMPS_TURN_URLS.length > 0 || !values.AMPS_TURN_RELAY_ONLY, {
    path: ['AMPS_TURN_URLS'],
    error: 'is needed with AMPS_TURN_RELAY_ONLY',
  });

export const relaySettings = (): typeof relaySchema => relaySchema;

const relayOf = perContext(ctx => readSettings(relaySettings, ctx.config));

/** Credentials in the form that coturn checks under `use-auth-secret`, without asking us. */
export function iceSettings(ctx: Context, callId: string): IceSettings {
  const {AMPS_TURN_URLS: urls, AMPS_TURN_SECRET: secret, AMPS_TURN_RELAY_ONLY} = relayOf(ctx);
  if (!secret || urls.length === 0) return {iceServers: [], iceTransportPolicy: 'all'};
  const expiry = Math.floor(after(ctx.clock.now(), CREDENTIAL_LIFE_MS).getTime() / SECOND);
  const username = `${expiry}:${callId}`;
  const credential = createHmac('sha1', secret).update(username).digest('base64');
  return {
    iceServers: [{urls, username, credential}],
    iceTransportPolicy: AMPS_TURN_RELAY_ONLY ? 'relay' : 'all',
  };
}
