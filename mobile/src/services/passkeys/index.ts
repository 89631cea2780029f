import {Passkey, type PasskeyCreateRequest, type PasskeyGetRequest} from 'react-native-passkey';
import type {PasskeyOutcome, Passkeys} from './types';

async function outcomeOf<Credential>(
  ceremony: Promise<{id: string}>,
): Promise<PasskeyOutcome<Credential>> {
  try {
    const result = await ceremony;
    // The platforms may leave out three fields that WebAuthn's JSON form requires.
    const whole = {rawId: result.id, type: 'public-key', clientExtensionResults: {}, ...result};
    return {status: 'done', credential: whole as Credential};
  } catch (failure) {
    const {error} = failure as {error?: string};
    if (error === 'UserCancelled') return {status: 'cancelled'};
    return {status: error === 'CredentialAlreadyExists' ? 'exists' : 'failed'};
  }
}

export const passkeys: Passkeys = {
  supported: () => Passkey.isSupported(),
  betterAddress: () => null,
  create: options => outcomeOf(Passkey.create(options as PasskeyCreateRequest)),
  get: options => outcomeOf(Passkey.get(options as PasskeyGetRequest)),
};
