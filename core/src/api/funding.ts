import {z} from 'zod';
import {proofSchema} from './approval';
import {amountMinorSchema, currencySchema, idSchema, lineSchema} from './common';

export const fundingProblems = {
  no_provider: 422,
  amount_step: 422,
  amount_below_minimum: 422,
  amount_above_maximum: 422,
  bank_payouts_off: 422,
  invalid_phone: 400,
  too_many_pending: 422,
} as const;

const typedPhoneSchema = lineSchema(40)
  .min(1)
  .describe("E.164, or as it is dialled in the user's country");

/** Account numbers and bank codes are often written in groups. */
function groupedCodeSchema(pattern: RegExp, message: string): z.ZodString {
  return z
    .string()
    .max(60)
    .overwrite(text => text.replace(/[\s.\-\u200e\u200f]/g, '').toUpperCase())
    .regex(pattern, message);
}

// `$` separates the parts of an account's address at the provider.
const bankTextSchema = lineSchema(80)
  .min(2)
  .regex(/^[^$]*$/, 'must not contain $');

export const bankDestinationSchema = z.object({
  kind: z.literal('bank'),
  bankName: bankTextSchema,
  bankCode: groupedCodeSchema(/^[A-Z0-9]{0,15}$/, 'must be up to 15 letters or digits')
    .nullish()
    .describe('Sort, branch or SWIFT code'),
  accountNumber: groupedCodeSchema(/^[A-Z0-9]{5,34}$/, 'must be 5 to 34 letters or digits'),
  accountName: bankTextSchema,
});

export const destinationSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('mobile_money'), phone: typedPhoneSchema}),
  bankDestinationSchema,
]);
export type Destination = z.infer<typeof destinationSchema>;

/**
 * The whole destination on one line: what a withdrawal's approval signs. A bank's parts are
 * percent-encoded, so no two accounts share a line.
 */
export function destinationLine(destination: Destination): string {
  if (destination.kind === 'mobile_money') return `mobile_money:${destination.phone}`;
  const {bankName, bankCode, accountNumber, accountName} = destination;
  return ['bank', bankName, bankCode ?? '', accountNumber, accountName]
    .map(encodeURIComponent)
    .join(':');
}

/** Enough to recognise an account on a receipt, and too little to use it. */
export function maskedDestination(destination: Destination): string {
  return destination.kind === 'mobile_money'
    ? `${destination.phone.slice(0, 4)} •••• ${destination.phone.slice(-4)}`
    : `${destination.bankName} •••• ${destination.accountNumber.slice(-4)}`;
}

const railLimitsSchema = z.object({
  stepMinor: z.int().describe('Amounts are multiples of this: 100 on a whole-shilling rail'),
  minMinor: z.int(),
  maxMinor: z.int(),
  bankPayouts: z.boolean(),
});
export type RailLimits = z.infer<typeof railLimitsSchema>;

/** Whether money can enter and leave in one currency, and in what amounts. */
export const railSchema = z.discriminatedUnion('enabled', [
  railLimitsSchema.extend({enabled: z.literal(true), currency: z.string()}),
  z.object({enabled: z.literal(false), currency: z.string(), reason: z.literal('no_provider')}),
]);
export type Rail = z.infer<typeof railSchema>;
export const railParamsSchema = z.object({currency: currencySchema});

export interface RailRefusal {
  code: 'amount_step' | 'amount_below_minimum' | 'amount_above_maximum';
  limitMinor: number;
}

/** Why the provider could not carry this amount, or null if it can. */
export function railRefusal(limits: RailLimits, amountMinor: number): RailRefusal | null {
  const {stepMinor, minMinor, maxMinor} = limits;
  if (amountMinor % stepMinor !== 0) return {code: 'amount_step', limitMinor: stepMinor};
  if (amountMinor < minMinor) return {code: 'amount_below_minimum', limitMinor: minMinor};
  if (amountMinor > maxMinor) return {code: 'amount_above_maximum', limitMinor: maxMinor};
  return null;
}

/** The values of a failed top-up's or withdrawal's `failureReason`. */
export type FundingFailure =
  | 'declined'
  | 'insufficient_funds'
  | 'unknown_account'
  | 'provider_limit'
  | 'provider_refused'
  | 'closed_by_operator'
  | 'refunded';

export const topupRequestSchema = z.object({
  amountMinor: amountMinorSchema,
  currency: currencySchema,
  phone: typedPhoneSchema,
  idempotencyKey: idSchema,
});
export type TopupRequest = z.infer<typeof topupRequestSchema>;

export const withdrawalRequestSchema = z.object({
  amountMinor: amountMinorSchema,
  currency: currencySchema,
  destination: destinationSchema,
  idempotencyKey: idSchema,
  proof: proofSchema,
});
export type WithdrawalRequest = z.infer<typeof withdrawalRequestSchema>;

export const holderRequestSchema = z.object({
  currency: currencySchema,
  destination: destinationSchema,
});
export type HolderRequest = z.infer<typeof holderRequestSchema>;

export const accountHolderSchema = z.discriminatedUnion('status', [
  z.object({status: z.literal('found'), name: z.string()}),
  z.object({status: z.literal('not_found')}),
  z.object({status: z.literal('unavailable')}),
]);
export type AccountHolder = z.infer<typeof accountHolderSchema>;

export const savedDestinationSchema = z.object({id: z.string(), destination: destinationSchema});
export type SavedDestination = z.infer<typeof savedDestinationSchema>;
