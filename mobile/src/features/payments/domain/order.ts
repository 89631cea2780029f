import {z} from 'zod';

const paymentOrderSchema = z.object({
  action: z.enum(['transfer', 'withdrawal', 'return', 'invoice_payment', 'topup']),
  target: z.string(),
  amountMinor: z.int(),
  currency: z.string(),
  path: z.string(),
  /** The request without its idempotency key and proof. */
  body: z.record(z.string(), z.unknown()),
  partyName: z.string(),
});

/** A payment that the user is about to confirm. */
export type PaymentOrder = z.infer<typeof paymentOrderSchema>;

export const intentSchema = z.object({
  order: paymentOrderSchema,
  userId: z.string(),
  idempotencyKey: z.string(),
  createdAt: z.string(),
});

/** An order with its key: all that is needed to learn its outcome, and never its proof. */
export type Intent = z.infer<typeof intentSchema>;

export function isSamePayment(one: PaymentOrder, other: PaymentOrder): boolean {
  return (
    one.action === other.action &&
    one.target === other.target &&
    one.amountMinor === other.amountMinor &&
    one.currency === other.currency
  );
}
