import {z} from 'zod';
import {idSchema, instantSchema} from './common';

export const approvalProblems = {
  pin_not_set: 409,
  pin_already_set: 409,
  weak_pin: 422,
  wrong_pin: 403,
  pin_locked: 423,
  bad_signature: 403,
  pin_required: 403,
  recovery_required: 403,
  wrong_recovery_code: 403,
  frozen_by_operator: 403,
  hold_not_cancellable: 409,
  first_pin_hold: 403,
  older_device_protected: 403,
} as const;

export const PIN_DIGITS = 6;
export const PIN_TRIES = 5;

export const pinSchema = z.string().regex(/^\d{6}$/, 'must be 6 digits');

/** Repeated digits and straight runs are the first PINs that a thief tries. */
export function isWeakPin(pin: string): boolean {
  return /^(\d)\1+$/.test(pin) || '01234567890'.includes(pin) || '09876543210'.includes(pin);
}

export const proofSchema = z.union([
  z.strictObject({pin: pinSchema}),
  z.strictObject({signature: z.string().max(1400)}),
]);
export type Proof = z.infer<typeof proofSchema>;

export type ApprovedAction = 'transfer' | 'withdrawal' | 'return' | 'invoice_payment';

/** What an approval is for. Two requests with the same terms are the same payment. */
export interface PaymentTerms<Action extends string = ApprovedAction> {
  action: Action;
  senderId: string;
  target: string;
  amountMinor: number;
  currency: string;
  idempotencyKey: string;
}

export function textToSign(terms: PaymentTerms): string {
  const {action, senderId, target, amountMinor, currency, idempotencyKey} = terms;
  return ['amps-v1', action, senderId, target, amountMinor, currency, idempotencyKey].join('\n');
}

export const pinRequestSchema = z.object({pin: pinSchema});
export const recoveryCodeSchema = z.object({recoveryCode: z.string()});
export const changePinSchema = z.object({pin: pinSchema, newPin: pinSchema});
export const recoveryRequestSchema = z.object({recoveryCode: z.string().min(1).max(100)});
export const resetPinSchema = recoveryRequestSchema.extend({pin: pinSchema});
export const deviceKeyRequestSchema = z.object({publicKey: z.string().max(1400), pin: pinSchema});

export const securityStatusSchema = z.object({
  hasPin: z.boolean(),
  triesLeft: z.int(),
  lockedUntil: instantSchema.nullable(),
  recoveryCodeSaved: z.boolean(),
  hasDeviceKey: z.boolean().describe('This sign-in has enrolled a biometric key'),
  frozen: z.boolean(),
  frozenByOperator: z.boolean(),
  holdUntil: instantSchema.nullable(),
  canCancelHold: z.boolean().describe('A later sign-in set the first PIN; this one may undo that'),
  recoveryRequired: z.boolean().describe('This sign-in may not try a PIN before the recovery code'),
});
export type SecurityStatus = z.infer<typeof securityStatusSchema>;

export const securityNoticeSchema = z.object({
  id: z.string(),
  kind: z.enum([
    'new_device',
    'first_pin_hold',
    'pin_changed',
    'passkey_added',
    'frozen',
    'token_reused',
  ]),
  deviceLabel: z.string().describe('The device that did it; empty when it gave no name'),
  createdAt: instantSchema,
});
export type SecurityNotice = z.infer<typeof securityNoticeSchema>;

export const noticesSeenSchema = z.object({ids: z.array(idSchema).min(1).max(100)});

export interface ApprovalEvents {
  'security:notice': SecurityNotice;
}
