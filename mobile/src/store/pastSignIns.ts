import {MAX_DEVICE_TOKENS} from '@amps/core';
import {z} from 'zod';
import {secureRecord} from './secureRecord';

const pastSignInSchema = z.object({deviceToken: z.string(), serverTold: z.boolean()});
type PastSignIn = z.infer<typeof pastSignInSchema>;

/** All that the phone keeps of a sign-in that has ended, newest first. It opens nothing. */
const record = secureRecord('past-sign-ins', z.array(pastSignInSchema));

export async function readPastSignIns(): Promise<PastSignIn[]> {
  return (await record.read()) ?? [];
}

export function addPastSignIn(deviceToken: string): Promise<void> {
  return record.change(stored =>
    [{deviceToken, serverTold: false}, ...(stored ?? [])].filter(
      ({serverTold}, index) => index < MAX_DEVICE_TOKENS || !serverTold,
    ),
  );
}

export function markServerTold(deviceToken: string): Promise<void> {
  return record.change(
    stored =>
      stored &&
      stored.map(past => (past.deviceToken === deviceToken ? {...past, serverTold: true} : past)),
  );
}
