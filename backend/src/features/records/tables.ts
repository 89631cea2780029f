import type {RecordKind} from '@amps/core';
import type {Generated, Selectable} from 'kysely';

interface RecordsTable {
  id: string;
  businessId: string;
  clientId: string;
  version: Generated<number>;
  editId: string | null;
  kind: RecordKind;
  category: string;
  /** The category in lower case, for filters and totals. */
  categoryKey: string;
  amountMinor: number;
  date: string;
  note: string | null;
  receiptId: string | null;
  invoiceId: string | null;
  createdAt: Date;
}
export type RecordRow = Selectable<RecordsTable>;

export type Span = 'day' | 'month' | 'year';

declare module '../../platform/database/tables' {
  interface Tables {
    records: RecordsTable;
    recordTotals: Pick<RecordsTable, 'businessId' | 'kind' | 'categoryKey'> & {
      span: Span;
      start: string;
      count: number;
      totalMinor: number;
    };
  }
}
