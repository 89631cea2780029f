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

/** WebAuthn refuses IP addresses, so a sandbox on loopback offers passkeys under `localhost`. */
function betterAddress(): string | null {
  const {hostname, href} = window.location;
  return hostname === '127.0.0.1' ? href.replace(hostname, 'localhost') : null;
}

export const passkeys: Passkeys = {
  supported: browserSupportsWebAuthn,
  betterAddress,
  create: optionsJSON => outcomeOf(startRegistration({optionsJSON})),
  get: optionsJSON => outcomeOf(startAuthentication({optionsJSON})),
};
