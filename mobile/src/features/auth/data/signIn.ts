import {MAX_DEVICE_TOKENS, type AuthStarted, type CountryCode, type SignIn} from '@amps/core';
import {api} from '@api';
import {currentLanguage} from '@i18n';
import {deviceLabel} from '@services/device';
import {passkeys} from '@services/passkeys';
import {readPastSignIns} from '@store/pastSignIns';
import {startSession} from '@store/session';
import {create} from 'zustand';
import {countryOfZone} from '../domain/identifier';

/** The country chosen on Welcome, which Profile setup starts from. */
export const useSignInCountry = create<{country?: CountryCode}>(() => ({
  country: countryOfZone(new Intl.DateTimeFormat().resolvedOptions().timeZone),
}));

/** They get this phone codes that a stranger cannot use up. Signing in works without them. */
async function deviceTokens(): Promise<string[]> {
  const past = await readPastSignIns().catch(() => []);
  return past.slice(0, MAX_DEVICE_TOKENS).map(({deviceToken}) => deviceToken);
}

export async function requestCode(identifier: string): Promise<void> {
  await api.post('/auth/start', {
    identifier,
    language: currentLanguage(),
    deviceTokens: await deviceTokens(),
  });
}

async function verify(identifier: string, proof: object): Promise<void> {
  await startSession(
    await api.post<SignIn>('/auth/verify', {identifier, ...proof, deviceLabel: deviceLabel()}),
  );
}

export async function signInWithCode(identifier: string, code: string): Promise<void> {
  await verify(identifier, {code, deviceTokens: await deviceTokens()});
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
