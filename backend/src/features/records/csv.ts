import {RECORD_WORDS, recordCategoryName, type Business, type RecordExport} from '@amps/core';
import type {Db} from '../../platform/database';
import type {CsvCell, CsvFile} from '../../platform/http';
import {listRecordRows} from './queries';
import type {RecordRow} from './tables';

const ROWS_AT_A_TIME = 500;
const COLUMN_KEYS = ['date', 'kind', 'category', 'amount', 'currency', 'note', 'invoice_id'];

/** Expenses are negative, so that the column sums to the profit. */
export function recordsFile(db: Db, business: Business, {lang, ...filter}: RecordExport): CsvFile {
  const {currency} = business;
  const cellsOf = ({date, kind, category, amountMinor, note, invoiceId}: RecordRow): CsvCell[] => [
    date,
    lang ? RECORD_WORDS[lang].kinds[kind] : kind,
    lang ? recordCategoryName(category, lang) : category,
    kind === 'income' ? amountMinor : -amountMinor,
    currency,
    note,
    invoiceId,
  ];

  async function* pages(): AsyncGenerator<CsvCell[][]> {
    yield [lang ? RECORD_WORDS[lang].columns : COLUMN_KEYS];
    let cursor: string | undefined;
    do {
      const page = await listRecordRows(db, business, {...filter, cursor, limit: ROWS_AT_A_TIME});
      yield page.items.map(cellsOf);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
  return {fileName: 'records.csv', currency, pages: pages()};
}
