import {amountToDecimal} from '@amps/core';
import {stringify, type Options} from 'csv-stringify/sync';
import type {FastifyReply} from 'fastify';
import {Readable} from 'node:stream';
import pLimit from 'p-limit';

/** A number is an amount in minor units, which opens as a number. Text opens as text. */
export type CsvCell = string | number | null;

export interface CsvFile {
  fileName: string;
  currency: string;
  pages: AsyncIterator<CsvCell[][]>;
}

// A spreadsheet would read these as numbers, and lose a phone number's zero or a code's last digits.
const MISREAD_AS_NUMBER = /^(?:0\d+|\d+e[+-]?\d+|\d{16,})$/i;

// Exports take turns, so that they never hold every connection, or the event loop for long.
const inTurn = pLimit(2);

async function* textOf({currency, pages}: CsvFile): AsyncGenerator<string> {
  const options: Options = {
    record_delimiter: 'windows',
    escape_formulas: true,
    // Spreadsheets that split on semicolons must not find a formula after one.
    quoted_string: true,
    cast: {
      number: minor => amountToDecimal(minor, currency),
      string: text => (MISREAD_AS_NUMBER.test(text) ? `'${text}` : text),
    },
  };
  for (let bom = true; ; bom = false) {
    const page = await inTurn(() => pages.next());
    if (page.done) return;
    yield stringify(page.value, {...options, bom});
  }
}

export function sendCsv(reply: FastifyReply, file: CsvFile): FastifyReply {
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${file.fileName}"`)
    .send(Readable.from(textOf(file), {objectMode: false}));
}
