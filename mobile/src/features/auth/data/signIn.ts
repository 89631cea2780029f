import type {AuthStarted, CountryCode, SignIn} from '@amps/core';
import {api} from '@api';
import {currentLanguage} from '@i18n';
import {deviceLabel} from '@services/device';
import {passkeys} from '@services/passkeys';
import {startSession} from '@store/session';
import {create} from 'zustand';
import {countryOfZone} from '../domain/identifier';

/** The country chosen on Welcome, which Profile setup starts from. */
export const useSignInCountry = create<{country?: CountryCode}>(() => ({
  country: countryOfZone(new Intl.DateTimeFormat().resolvedOptions().timeZone),
}));

export async function requestCode(identifier: string): Promise<void> {
  await api.post('/auth/start', {identifier, language: currentLanguage()});
}

async function verify(identifier: string, proof: object): Promise<void> {
  await startSession(
    await api.post<SignIn>('/auth/verify', {identifier, ...proof, deviceLabel: deviceLabel()}),
  );
}

export function signInWithCode(identifier: string, code: string): Promise<void> {
  return verify(identifier, {code});
}

export async function signInWithPasskey(
  identifier: string,
): Promise<'done' | 'cancelled' | 'failed'> {
  const {passkeyOptions} = await api.post<AuthStarted>('/auth/start', {
    identifier,
    method: 'passkey',
  });
  if (!passkeyOptions) return 'failed';
  const outcome = await passkeys.get(passkeyOptions);
  if (outcome.status !== 'done') return outcome.status === 'cancelled' ? 'cancelled' : 'failed';
  await verify(identifier, {passkey: outcome.credential});
  return 'done';
}
