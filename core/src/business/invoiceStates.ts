import type {Invoice, InvoiceStatus} from '../api/invoices';

export type InvoiceAction = 'edit' | 'delete' | 'send' | 'pay' | 'void';

export type InvoiceRefusal =
  | 'invoice_paid'
  | 'invoice_void'
  | 'invoice_not_sent'
  | 'invoice_already_sent'
  | 'invoice_payment_pending';

/** Why an invoice cannot take an action, or null if it can. Marking as paid is a `pay`. */
export function invoiceRefusal(
  {status, paymentPending}: Pick<Invoice, 'status' | 'paymentPending'>,
  action: InvoiceAction,
): InvoiceRefusal | null {
  if (status === 'paid') return 'invoice_paid';
  if (status === 'void') return 'invoice_void';
  if (action === 'pay' && status === 'draft') return 'invoice_not_sent';
  if (action === 'delete' && status !== 'draft') return 'invoice_already_sent';
  if (action === 'edit' && paymentPending) return 'invoice_payment_pending';
  return null;
}

/** The status of a sent, unpaid invoice on the business's `today`. */
export function unpaidStatus(dueDate: string, today: string): InvoiceStatus {
  return dueDate < today ? 'overdue' : 'sent';
}

export function invoiceNumber(prefix: string, sequence: number): string {
  return `${prefix}-${String(sequence).padStart(5, '0')}`;
}
