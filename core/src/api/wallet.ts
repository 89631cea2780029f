import {z} from 'zod';
import {proofSchema} from './approval';
import {
  amountMinorSchema,
  currencySchema,
  dateSchema,
  idSchema,
  instantSchema,
  lineSchema,
  pageQuerySchema,
  textSchema,
} from './common';
import {personSchema} from './people';

export const walletProblems = {
  insufficient_balance: 422,
  amount_limit: 422,
  hourly_limit: 422,
  balance_limit: 422,
  self_transfer: 422,
  recipient_not_found: 404,
  key_reused: 409,
  key_cancelled: 409,
  frozen: 403,
  security_hold: 403,
  account_closed: 403,
  not_returnable: 409,
} as const;

export const DEFAULT_AMOUNT_LIMIT_MINOR = 500_000;
export const DEFAULT_HOURLY_LIMIT = 5;
export const NOTE_MAX_LENGTH = 140;

export const transactionTypeSchema = z.enum([
  'topup',
  'transfer_in',
  'transfer_out',
  'withdrawal',
  'invoice_payment',
]);
export type TransactionType = z.infer<typeof transactionTypeSchema>;

export const transactionStatusSchema = z.enum(['pending', 'completed', 'failed', 'reversed']);
export type TransactionStatus = z.infer<typeof transactionStatusSchema>;

/** `reversal` and `payout` are the operator's; `hosted_payment` is an outsider paying an invoice. */
export const paymentActionSchema = z.enum([
  'transfer',
  'return',
  'reversal',
  'invoice_payment',
  'hosted_payment',
  'topup',
  'withdrawal',
  'payout',
]);
export type PaymentAction = z.infer<typeof paymentActionSchema>;

/** One party's view of a payment. Both parties see the same id and reference. */
export const transactionSchema = z.object({
  id: z.string(),
  type: transactionTypeSchema,
  action: paymentActionSchema,
  direction: z.enum(['in', 'out']),
  amountMinor: z.int(),
  feeMinor: z.int(),
  currency: z.string(),
  counterpartyId: z.string().nullable(),
  senderName: z.string(),
  recipientName: z.string(),
  note: z.string().nullable(),
  status: transactionStatusSchema,
  failureReason: z.string().nullable(),
  providerRef: z.string().nullable(),
  idempotencyKey: z.string(),
  reference: z.string(),
  relatedId: z.string().nullable().describe('The transaction undone, or the invoice paid'),
  returnable: z.boolean(),
  receiptUrl: z.string(),
  sandbox: z.boolean(),
  createdAt: instantSchema,
});
export type Transaction = z.infer<typeof transactionSchema>;

export const walletBalanceSchema = z.object({
  userId: z.string(),
  currency: z.string(),
  availableMinor: z.int(),
  heldMinor: z.int(),
  limitMinor: z.int().describe('The most that one transfer or withdrawal may carry'),
});
export type WalletBalance = z.infer<typeof walletBalanceSchema>;

const allowanceSchema = z.object({
  perHour: z.int(),
  left: z.int(),
  nextAt: instantSchema.nullable().describe('When none is left: when the next one is allowed'),
});
export type Allowance = z.infer<typeof allowanceSchema>;

export const walletSchema = z.object({
  balances: z.array(walletBalanceSchema).describe('The default currency comes first'),
  transfers: allowanceSchema,
  withdrawals: allowanceSchema,
});
export type Wallet = z.infer<typeof walletSchema>;

export const transferRequestSchema = z.object({
  recipientId: idSchema,
  amountMinor: amountMinorSchema,
  currency: currencySchema,
  note: textSchema(NOTE_MAX_LENGTH).nullish(),
  idempotencyKey: idSchema,
  proof: proofSchema,
});

export const returnRequestSchema = z.object({idempotencyKey: idSchema, proof: proofSchema});
export type ReturnRequest = z.infer<typeof returnRequestSchema>;

export const keyParamsSchema = z.object({key: idSchema});
export const keyCancelledSchema = z.object({cancelled: z.literal(true)});

export const historyFilterSchema = z.object({
  type: transactionTypeSchema.optional(),
  currency: currencySchema.optional(),
  from: dateSchema.optional().describe("First day, in the user's time zone"),
  to: dateSchema.optional().describe('Last day, inclusive'),
  q: lineSchema(60).optional().describe('Part of a name, or a reference'),
});
export type HistoryFilter = z.infer<typeof historyFilterSchema>;
export const historyQuerySchema = historyFilterSchema.extend(pageQuerySchema.shape);

export const statementQuerySchema = historyFilterSchema.pick({
  currency: true,
  from: true,
  to: true,
});
export type StatementQuery = z.infer<typeof statementQuerySchema>;

export const receiptCheckQuerySchema = z.object({reference: textSchema(2000).min(1)});
export const receiptCheckSchema = z.object({
  verdict: z.enum(['received', 'pending', 'failed', 'reversed', 'sent_by_you', 'not_yours']),
  transaction: transactionSchema.nullable(),
});
export type ReceiptCheck = z.infer<typeof receiptCheckSchema>;

export const recipientSchema = z.object({
  person: personSchema,
  firstTime: z.boolean(),
  recentTransfers: z
    .array(transactionSchema.pick({amountMinor: true, currency: true, createdAt: true}))
    .describe('Sent to this person in the last 10 minutes'),
});
export type Recipient = z.infer<typeof recipientSchema>;

export interface WalletUpdate {
  transaction: Transaction;
  /** Just after this transaction, if it changed. Events can arrive out of order. */
  balance: {currency: string; availableMinor: number} | null;
}

export interface WalletEvents {
  'wallet:update': WalletUpdate;
}
