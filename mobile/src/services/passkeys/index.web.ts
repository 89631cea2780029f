import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';
import type {PasskeyOutcome, Passkeys} from './types';

async function outcomeOf<Credential>(
  ceremony: Promise<Credential>,
): Promise<PasskeyOutcome<Credential>> {
  try {
    return {status: 'done', credential: await ceremony};
  } catch (failure) {
    const {name} = failure as Error;
    if (name === 'NotAllowedError' || name === 'AbortError') return {status: 'cancelled'};
    return {status: name === 'InvalidStateError' ? 'exists' : 'failed'};
  }
}

export const passkeys: Passkeys = {
  supported: browserSupportsWebAuthn,
  create: optionsJSON => outcomeOf(startRegistration({optionsJSON})),
  get: optionsJSON => outcomeOf(startAuthentication({optionsJSON})),
};
