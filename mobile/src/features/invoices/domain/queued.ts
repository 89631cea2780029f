import {
  invoiceChatRequestSchema,
  invoiceFieldsSchema,
  invoiceTotals,
  type Business,
  type Invoice,
  type InvoiceChatRequest,
  type InvoiceFields,
  type ProblemDocument,
} from '@amps/core';
import {z} from 'zod';

/** All that is waiting to happen to one invoice. A later save replaces it whole. */
export const queuedInvoiceSchema = z.object({
  clientId: z.string(),
  /** The server's copy that was edited, or null if it was not known to have one. */
  base: z.object({id: z.string(), version: z.int()}).nullable(),
  fields: invoiceFieldsSchema,
  customerName: z.string(),
  /** The fields differ from the base, or from a first save that may already have arrived. */
  edited: z.boolean(),
  send: z.boolean(),
  chat: invoiceChatRequestSchema.optional(),
});
export type QueuedInvoice = z.infer<typeof queuedInvoiceSchema>;

export interface Unsent {
  payload: QueuedInvoice;
  createdAt: string;
  state: 'pending' | 'failed' | 'refused';
  problem: ProblemDocument | null;
}

/** An invoice as its owner last left it: the server's copy under anything still unsent. */
export interface ShownInvoice {
  invoice: Invoice;
  stored?: Invoice;
  unsent?: Unsent;
}

export function withUnsent(
  business: Business,
  stored: Invoice | undefined,
  unsent: Unsent,
): ShownInvoice {
  const {fields, customerName, edited} = unsent.payload;
  if (stored && !edited && unsent.payload.base) return {invoice: stored, stored, unsent};
  const under = stored ?? blankInvoice(business, unsent);
  const {items, taxRatePct, dueDate, notes, customerId = ''} = fields;
  const customer =
    customerId === under.customerId && stored
      ? {}
      : {
          customerId,
          customerUserId: null,
          customer: {name: customerName, phone: null, email: null},
        };
  const invoice = {
    ...under,
    ...customer,
    items,
    taxRatePct,
    dueDate,
    notes,
    ...invoiceTotals(items, taxRatePct),
  };
  return {invoice, stored, unsent};
}

/** New, unsent invoices first, then the server's. */
export function mergeUnsent(
  business: Business,
  stored: Invoice[],
  unsent: readonly Unsent[],
): ShownInvoice[] {
  const waiting = new Map(unsent.map(item => [item.payload.clientId, item]));
  const listed = stored.map(invoice => {
    const item = waiting.get(invoice.clientId);
    waiting.delete(invoice.clientId);
    return item ? withUnsent(business, invoice, item) : {invoice, stored: invoice};
  });
  const unlisted = [...waiting.values()].map(item => withUnsent(business, undefined, item));
  return [...unlisted.reverse(), ...listed];
}

export function queuedEdit(
  shown: ShownInvoice,
  fields: InvoiceFields,
  customerName: string,
): QueuedInvoice {
  const before = queuedState(shown);
  const editId = before.fields.editId ?? fields.editId;
  return {...before, fields: {...fields, editId}, customerName, edited: true};
}

export function queuedSend(shown: ShownInvoice, chat?: InvoiceChatRequest): QueuedInvoice {
  const before = queuedState(shown);
  return {...before, send: true, chat: chat ?? before.chat};
}

function queuedState({invoice, unsent}: ShownInvoice): QueuedInvoice {
  const {id, clientId, version, customerId, items, taxRatePct, dueDate, notes, currency} = invoice;
  return (
    unsent?.payload ?? {
      clientId,
      base: {id, version},
      fields: invoiceFieldsSchema.parse({customerId, items, taxRatePct, dueDate, notes, currency}),
      customerName: invoice.customer.name,
      edited: false,
      send: false,
    }
  );
}

function blankInvoice(business: Business, {payload, createdAt}: Unsent): Invoice {
  const {clientId, base, fields, customerName} = payload;
  return {
    id: base?.id ?? clientId,
    clientId,
    version: base?.version ?? 1,
    businessId: business.id,
    number: null,
    seller: business,
    customer: {name: customerName, phone: null, email: null},
    customerId: fields.customerId ?? '',
    customerUserId: null,
    items: fields.items,
    taxRatePct: fields.taxRatePct,
    ...invoiceTotals(fields.items, fields.taxRatePct),
    currency: fields.currency ?? business.currency,
    issueDate: null,
    dueDate: fields.dueDate,
    notes: fields.notes,
    status: 'draft',
    paymentPending: false,
    paymentLinkUrl: null,
    paidAt: null,
    paidDate: null,
    paidVia: null,
    transactionId: null,
    sandbox: false,
    createdAt,
  };
}
