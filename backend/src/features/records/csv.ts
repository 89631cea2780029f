import {
  amountToDecimal,
  RECORD_WORDS,
  recordCategoryName,
  type Business,
  type RecordExport,
} from '@amps/core';
import type {Db} from '../../platform/database';
import type {CsvCell} from '../../platform/http';
import {listRecords} from './queries';

const ROWS_AT_A_TIME = 1000;
const COLUMN_KEYS = ['date', 'kind', 'category', 'amount', 'currency', 'note', 'invoice_id'];

/** Expenses are negative, so that the column sums to the profit. */
export async function* recordRows(
  db: Db,
  business: Business,
  {lang, ...filter}: RecordExport,
): AsyncIterable<CsvCell[]> {
  yield lang ? RECORD_WORDS[lang].columns : COLUMN_KEYS;
  let cursor: string | undefined;
  do {
    const page = await listRecords(db, business, {...filter, cursor, limit: ROWS_AT_A_TIME});
    for (const {date, kind, category, amountMinor, currency, note, invoiceId} of page.items) {
      const decimal = amountToDecimal(kind === 'income' ? amountMinor : -amountMinor, currency);
      const sort = lang
        ? [RECORD_WORDS[lang].kinds[kind], recordCategoryName(category, lang)]
        : [kind, category];
      yield [date, ...sort, {decimal}, currency, note, invoiceId];
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
