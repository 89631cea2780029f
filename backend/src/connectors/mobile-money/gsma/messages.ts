import type {Destination, FundingFailure} from '@amps/core';
import {z} from 'zod';

const partySchema = z.array(z.object({key: z.string(), value: z.string()}));
export type Party = z.infer<typeof partySchema>;

// The standard's file and its prose differ in the case of codes, and in the name of this field.
const wordSchema = z.string().trim().toLowerCase();
export const errorSchema = z.object({errorCategory: wordSchema, errorCode: wordSchema});
export type GsmaError = z.infer<typeof errorSchema>;

export const requestStateSchema = z.object({
  serverCorrelationId: z.string().min(1),
  status: wordSchema,
  objectReference: z.string().nullish(),
  error: errorSchema.nullish().catch(null),
  errorReference: errorSchema.nullish().catch(null),
});

export const transactionSchema = z.object({
  transactionReference: z.string().min(1),
  transactionStatus: wordSchema,
  requestingOrganisationTransactionReference: z.string().nullish(),
  amount: z.string().nullish(),
  currency: z.string().nullish(),
});
export type GsmaTransaction = z.infer<typeof transactionSchema>;

export const linkSchema = z.object({link: z.string().min(1)});

const namePartSchema = z.string().trim().nullish();
export const accountNameSchema = z.object({
  name: z.object({
    fullName: namePartSchema,
    firstName: namePartSchema,
    middleName: namePartSchema,
    lastName: namePartSchema,
  }),
});

export const statementSchema = z.array(
  z.object({
    transactionReference: z.string(),
    transactionStatus: wordSchema,
    amount: z.string(),
    currency: z.string(),
    creditParty: partySchema,
    descriptionText: z.string().nullish(),
    creationDate: z.string().nullish(),
  }),
);

/** A status is free text. Whatever is not listed here counts as pending. */
export function stateOf(status: string): 'completed' | 'failed' | 'pending' {
  if (['completed', 'successful', 'success', 'succeeded'].includes(status)) return 'completed';
  if (['failed', 'declined', 'rejected', 'cancelled', 'expired'].includes(status)) return 'failed';
  return 'pending';
}

export function failureOf(error: GsmaError | null | undefined): FundingFailure {
  const code = error?.errorCode ?? '';
  if (code === 'requestdeclined') return 'declined';
  if (code === 'insufficientfunds') return 'insufficient_funds';
  if (code === 'identifiererror') return 'unknown_account';
  if (/exceeded$|transaction(min|max)value$/.test(code)) return 'provider_limit';
  return 'provider_refused';
}

export function isRepeat(error: GsmaError | null | undefined): boolean {
  return error?.errorCode === 'duplicaterequest';
}

/** Whether the error is a verdict on the payment, and not on our access or the provider's health. */
export function refusesPayment({errorCategory, errorCode}: GsmaError): boolean {
  if (errorCode === 'requestdeclined') return true;
  if (errorCode === 'ratelimiterror') return false;
  return ['businessrule', 'validation', 'identification'].includes(errorCategory);
}

export function partyOf(account: Destination): Party {
  if (account.kind === 'mobile_money') return [{key: 'msisdn', value: account.phone}];
  return [
    {key: 'bankaccountno', value: account.accountNumber},
    {key: 'bankname', value: account.bankName},
    ...(account.bankCode ? [{key: 'sortcode', value: account.bankCode}] : []),
    {key: 'bankaccounttitle', value: account.accountName},
  ];
}

export function accountPath(account: Destination): string {
  if (account.kind === 'mobile_money')
    return `accounts/msisdn/${encodeURIComponent(account.phone)}`;
  const parts = partyOf(account).filter(({key}) => key !== 'bankaccounttitle');
  return `accounts/${parts.map(({key, value}) => `${key}@${encodeURIComponent(value)}`).join('$')}`;
}
