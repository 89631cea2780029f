export type BiometricSensor = 'face' | 'fingerprint' | 'other';

type SignOutcome =
  | {status: 'signed'; signature: string}
  | {status: 'cancelled'}
  /** The key is missing, was voided by a new enrolment, or the sensor is locked out. */
  | {status: 'dead'};

export interface Biometrics {
  /** Null when there is no strong sensor with an enrolled finger or face. */
  sensor(): Promise<BiometricSensor | null>;
  hasKey(): Promise<boolean>;
  /** Replaces the app's one key, and returns its public half as base64 SPKI. */
  createKey(): Promise<string>;
  /** RSA PKCS#1 v1.5 with SHA-256 over the payload's UTF-8, as base64. Never rejects. */
  sign(payload: string, prompt: {title: string; cancel: string}): Promise<SignOutcome>;
  deleteKey(): Promise<void>;
}
