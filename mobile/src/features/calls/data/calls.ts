import type {Call} from '@amps/core';
import {api} from '@api';

// A hang-up can be lost on the way, and the call must not then ring or reopen here.
const left = new Set<string>();

export function hasLeft(callId: string): boolean {
  return left.has(callId);
}

/** Declines, cancels or ends the call. If this never arrives, the server's deadline ends it. */
export function hangUp(callId: string): void {
  left.add(callId);
  api.post(`/calls/${callId}/hang-up`).catch(() => undefined);
}

export async function currentCall(): Promise<Call | null> {
  return (await api.get<{call: Call | null}>('/calls/current')).call;
}
