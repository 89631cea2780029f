import type {SecurityStatus} from '@amps/core';
import {api, ApiError, isProblem, queryClient} from '@api';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {WALLET_QUERY_KEY} from './wallet';

export const SECURITY_QUERY_KEY = [...WALLET_QUERY_KEY, 'security'] as const;

const BLOCKED_POLL_MS = 30_000;

export function useSecurityStatus(): UseQueryResult<SecurityStatus> {
  return useQuery({
    queryKey: SECURITY_QUERY_KEY,
    queryFn: () => api.get<SecurityStatus>('/me/security'),
    meta: {persist: true},
    // The server says when a lock or hold is over, since the phone's clock may be wrong.
    refetchInterval: ({state: {data}}) =>
      data?.lockedUntil || data?.holdUntil || data?.frozen ? BLOCKED_POLL_MS : false,
  });
}

/** Shows a change that the server has just confirmed, then fetches the rest. */
export function noteSecurityChange(change: Partial<SecurityStatus>): void {
  queryClient.setQueryData<SecurityStatus>(
    SECURITY_QUERY_KEY,
    status => status && {...status, ...change},
  );
  void queryClient.invalidateQueries({queryKey: SECURITY_QUERY_KEY});
}

export function isPinProblem(error: unknown): boolean {
  return isProblem(error, 'wrong_pin', 'pin_locked', 'pin_not_set', 'recovery_required');
}

/** Returns what the refusal said about the PIN, if it was about the PIN. */
export function notePinProblem(error: unknown): Partial<SecurityStatus> | null {
  if (!(error instanceof ApiError) || !isPinProblem(error)) return null;
  const {triesLeft, lockedUntil = null} = error.problem ?? {};
  const change = {
    lockedUntil,
    hasPin: error.code !== 'pin_not_set',
    recoveryRequired: error.code === 'recovery_required',
    ...(triesLeft === undefined ? {} : {triesLeft}),
  };
  noteSecurityChange(change);
  return change;
}

/** Returns the recovery code. */
export async function setFirstPin(pin: string): Promise<string> {
  try {
    const {recoveryCode} = await api.post<{recoveryCode: string}>('/me/pin', {pin});
    noteSecurityChange({hasPin: true, recoveryCodeSaved: false});
    return recoveryCode;
  } catch (error) {
    // The PIN may have been set although its reply was lost.
    noteSecurityChange({});
    throw error;
  }
}

export async function issueRecoveryCode(pin: string): Promise<string> {
  const {recoveryCode} = await api.post<{recoveryCode: string}>('/me/recovery-code', {pin});
  noteSecurityChange({recoveryCodeSaved: false});
  return recoveryCode;
}

export async function confirmRecoveryCodeSaved(): Promise<void> {
  await api.post('/me/recovery-code/saved');
  noteSecurityChange({recoveryCodeSaved: true});
}
