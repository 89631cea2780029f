import type {
  AuthenticationResponseJSON,
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
  RegistrationResponseJSON,
} from '@simplewebauthn/browser';

export type PasskeyOutcome<Credential> =
  | {status: 'done'; credential: Credential}
  | {status: 'cancelled'}
  /** This device already holds a passkey for the account. */
  | {status: 'exists'}
  | {status: 'failed'};

/** Options and credentials are WebAuthn's JSON forms, as the server makes and reads them. */
export interface Passkeys {
  supported(): boolean;
  /** Where to open the app instead, if passkeys cannot work at its present address. */
  betterAddress(): string | null;
  create(
    options: PublicKeyCredentialCreationOptionsJSON,
  ): Promise<PasskeyOutcome<RegistrationResponseJSON>>;
  get(
    options: PublicKeyCredentialRequestOptionsJSON,
  ): Promise<PasskeyOutcome<AuthenticationResponseJSON>>;
}
