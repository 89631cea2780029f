import {amountToDecimal, type Business, type RecordFilter} from '@amps/core';
import type {Db} from '../../platform/database';
import type {CsvCell} from '../../platform/http';
import {listRecords} from './queries';

const ROWS_AT_A_TIME = 1000;

/** Expenses are negative, so that the column sums to the profit. */
export async function* recordRows(
  db: Db,
  business: Business,
  filter: RecordFilter,
): AsyncIterable<CsvCell[]> {
  yield ['date', 'kind', 'category', 'amount', 'currency', 'note', 'invoice_id'];
  let cursor: string | undefined;
  do {
    const page = await listRecords(db, business, {...filter, cursor, limit: ROWS_AT_A_TIME});
    for (const {date, kind, category, amountMinor, currency, note, invoiceId} of page.items) {
      const decimal = amountToDecimal(kind === 'income' ? amountMinor : -amountMinor, currency);
      yield [date, kind, category, {decimal}, currency, note, invoiceId];
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
