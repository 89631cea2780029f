import type {Language} from '@amps/core';

/** Days, inclusive. Null is all time. */
export type Period = {from: string; to: string} | null;

export type Focus = 'sales' | 'expenses' | 'profit';

export interface DraftLine {
  /** Empty until it is known. */
  description: string;
  quantity: string;
  unitPriceMinor: number | null;
  /** A price that was given without saying whether it is for one or for all. */
  eachOrTotalMinor?: number;
}

export interface Draft {
  customerName: string | null;
  lines: DraftLine[];
  taxRatePct?: string;
  dueDate?: string;
}

export type Doubt =
  | 'wording'
  | 'amount'
  | 'ambiguous'
  | 'too_many_decimals'
  | 'too_large'
  | 'currency'
  | 'quantity'
  | 'tax'
  | 'discount'
  | 'dueDate'
  | 'period';

/** What a request asks for. It names no user, business or row, so it can reach only the asker's. */
export type Intent =
  | {tool: 'summary'; focus: Focus; period: Period}
  | {tool: 'top_customers'; period: Period}
  | {tool: 'debtors'; customerName: string | null}
  | {tool: 'draft_invoice'; draft: Draft}
  | {tool: 'unsure'; doubt: Doubt; quote: string}
  | {tool: 'overdue' | 'formalization' | 'decline_transfer' | 'decline_change' | 'help'};

/** All that is known of the asker while her request is being read. */
export interface Setting {
  language: Language;
  locale: string;
  currency: string;
  today: string;
}
