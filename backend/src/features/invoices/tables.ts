import type {Buyer, Invoice, InvoiceStatus, Seller} from '@amps/core';
import type {ColumnType, Generated} from 'kysely';

type Json<Value> = ColumnType<Value, string, string>;
type Snapshot<Value> = ColumnType<Value | null, never, string | null>;

export interface InvoicesTable {
  id: string;
  businessId: string;
  clientId: string;
  version: Generated<number>;
  editId: string | null;
  customerId: string;
  items: Json<Invoice['items']>;
  taxRatePct: string;
  subtotalMinor: number;
  taxMinor: number;
  totalMinor: number;
  dueDate: string;
  notes: string | null;
  status: InvoiceStatus;
  number: string | null;
  issueDate: string | null;
  seller: Snapshot<Seller>;
  buyer: Snapshot<Buyer>;
  linkToken: string | null;
  paidAt: Date | null;
  paidDate: string | null;
  paidVia: Invoice['paidVia'];
  transactionId: string | null;
  payerId: string | null;
  createdAt: Date;
}

export interface AttemptRow {
  id: string;
  invoiceId: string;
  /** Issued with the form, so that submitting it twice starts one payment. */
  formKey: string;
  /** Other forms that were answered with this attempt while it waited. */
  joinedFormKeys: string[];
  phone: string;
  totalMinor: number;
  pending: boolean;
  createdAt: Date;
}

declare module '../../platform/database/tables' {
  interface Tables {
    invoices: InvoicesTable;
    invoiceAttempts: AttemptRow;
    invoiceDeliveries: {invoiceId: string; clientId: string; userId: string};
    invoiceTotals: {
      businessId: string;
      status: InvoiceStatus;
      paidMonth: string;
      count: number;
      totalMinor: number;
    };
  }
}
