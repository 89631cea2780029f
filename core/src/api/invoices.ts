import {z} from 'zod';
import {MAX_AMOUNT_MINOR} from '../money';
import {proofSchema} from './approval';
import {
  blankAsNull,
  businessRowSchema,
  businessSchema,
  customerRequestSchema,
  customerSchema,
  editIdSchema,
  versionSchema,
} from './business';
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

export const invoicesProblems = {
  invoice_paid: 409,
  invoice_void: 409,
  invoice_not_sent: 409,
  invoice_already_sent: 409,
  invoice_payment_pending: 409,
  invoice_changed: 409,
  invoice_customer_fixed: 409,
  invoice_due_date_fixed: 409,
  invoice_total_zero: 422,
  invoice_too_large: 422,
  invoice_needs_recipient: 422,
} as const;

export const INVOICE_MAX_ITEMS = 50;
export const INVOICE_NOTES_MAX_LENGTH = 500;
export const ITEM_DESCRIPTION_MAX_LENGTH = 120;

/** A decimal with up to three places, as text with no needless zeros. */
const decimalSchema = z
  .union([z.string().trim(), z.number().transform(String)])
  .pipe(z.string().regex(/^\d{1,9}(\.\d{1,3})?$/, 'must be a decimal with up to three places'))
  .transform(text => text.replace(/^0+(?=\d)/, '').replace(/\.0*$|(\.\d*?)0+$/, '$1'));

const invoiceItemRequestSchema = z.object({
  description: lineSchema(ITEM_DESCRIPTION_MAX_LENGTH).min(1),
  quantity: decimalSchema.refine(text => text !== '0', 'must be greater than 0'),
  unitPriceMinor: z.int().min(0).max(MAX_AMOUNT_MINOR),
});

export const invoiceFieldsSchema = z.object({
  customerId: idSchema.optional(),
  newCustomer: customerRequestSchema.optional().describe('In place of customerId'),
  items: z.array(invoiceItemRequestSchema).min(1).max(INVOICE_MAX_ITEMS),
  taxRatePct: decimalSchema.refine(text => Number(text) <= 100, 'must be 0 to 100').default('0'),
  currency: currencySchema.optional().describe("Refused if it is no longer the business's"),
  dueDate: dateSchema,
  notes: blankAsNull(textSchema(INVOICE_NOTES_MAX_LENGTH)),
  editId: editIdSchema,
});
export type InvoiceFields = z.infer<typeof invoiceFieldsSchema>;

function namesOneCustomer({customerId, newCustomer}: InvoiceFields): boolean {
  return (customerId === undefined) !== (newCustomer === undefined);
}
const customerIssue = {path: ['customerId'], message: 'give customerId or newCustomer'};

export const invoiceRequestSchema = invoiceFieldsSchema
  .extend({clientId: idSchema})
  .refine(namesOneCustomer, customerIssue);
export type InvoiceRequest = z.infer<typeof invoiceRequestSchema>;

export const invoiceEditSchema = invoiceFieldsSchema
  .extend({version: versionSchema})
  .refine(namesOneCustomer, customerIssue);
export type InvoiceEdit = z.infer<typeof invoiceEditSchema>;

export const invoiceChatRequestSchema = z.object({
  clientId: idSchema.describe("The chat message's"),
  userId: idSchema.optional().describe('Defaults to the app user linked to the customer'),
});
export type InvoiceChatRequest = z.infer<typeof invoiceChatRequestSchema>;

export const invoicePaymentSchema = z.object({
  amountMinor: amountMinorSchema.describe('The total that the payer saw'),
  currency: currencySchema,
  idempotencyKey: idSchema,
  proof: proofSchema,
});
export type InvoicePayment = z.infer<typeof invoicePaymentSchema>;

export const invoiceStatusSchema = z.enum(['draft', 'sent', 'paid', 'overdue', 'void']);
export type InvoiceStatus = z.infer<typeof invoiceStatusSchema>;

const sellerSchema = businessSchema.pick({
  name: true,
  addressText: true,
  contactPhone: true,
  taxId: true,
  registrationNumber: true,
});
export type Seller = z.infer<typeof sellerSchema>;

const buyerSchema = customerSchema.pick({name: true, phone: true, email: true});
export type Buyer = z.infer<typeof buyerSchema>;

export const invoiceSchema = businessRowSchema.extend({
  version: z.int(),
  number: z.string().nullable(),
  seller: sellerSchema.describe('As it was when the invoice was first sent'),
  customer: buyerSchema.describe('As it was when the invoice was first sent'),
  customerId: z.string(),
  customerUserId: z.string().nullable(),
  items: z.array(
    z.object({description: z.string(), quantity: z.string(), unitPriceMinor: z.int()}),
  ),
  taxRatePct: z.string(),
  subtotalMinor: z.int(),
  taxMinor: z.int(),
  totalMinor: z.int(),
  currency: z.string(),
  issueDate: z.string().nullable(),
  dueDate: z.string(),
  notes: z.string().nullable(),
  status: invoiceStatusSchema,
  paymentPending: z.boolean().describe('Someone is paying on the payment page'),
  paymentLinkUrl: z.string().nullable(),
  paidAt: instantSchema.nullable(),
  paidDate: z.string().nullable().describe("The day of paidAt in the business's time zone"),
  paidVia: z.enum(['wallet', 'link', 'manual']).nullable(),
  transactionId: z.string().nullable(),
  sandbox: z.boolean(),
});
export type Invoice = z.infer<typeof invoiceSchema>;

/** An invoice as someone who was sent it sees it. */
export const billSchema = invoiceSchema
  .omit({clientId: true, version: true, customer: true, customerId: true, customerUserId: true})
  .extend({
    ownerId: z.string(),
    customerName: z.string(),
    transactionId: z.string().nullable().describe('Only for a party to the payment'),
  });
export type Bill = z.infer<typeof billSchema>;

export const invoiceQuerySchema = pageQuerySchema.extend({
  status: invoiceStatusSchema.optional(),
  customerId: idSchema.optional(),
});
export type InvoiceQuery = z.infer<typeof invoiceQuerySchema>;

const tallySchema = z.object({count: z.int(), totalMinor: z.int()});
export type Tally = z.infer<typeof tallySchema>;

export const dashboardSchema = z.object({
  currency: z.string(),
  today: z.string().describe("In the business's time zone, which also sets the month"),
  outstanding: tallySchema.describe('Sent and overdue invoices'),
  overdue: tallySchema,
  paidThisMonth: tallySchema,
  incomeThisMonthMinor: z.int(),
  expensesThisMonthMinor: z.int(),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export interface InvoicesEvents {
  /** To the owner and to those who were sent the invoice. */
  'invoice:update': {invoiceId: string; status: InvoiceStatus};
}
