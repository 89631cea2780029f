import {amountToDecimal} from '@amps/core';
import {stringify, type Options} from 'csv-stringify/sync';
import type {FastifyReply} from 'fastify';
import {Readable} from 'node:stream';

/** A number is an amount in minor units, which opens as a number. Text opens as text. */
export type CsvCell = string | number | null;

export interface CsvFile {
  fileName: string;
  currency: string;
  pages: AsyncIterable<CsvCell[][]>;
}

// A spreadsheet would read these as numbers, and lose a phone number's zero or a code's last digits.
const MISREAD_AS_NUMBER = /^(?:0\d+|\d+e[+-]?\d+|\d{16,})$/i;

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
  let bom = true;
  for await (const rows of pages) {
    yield stringify(rows, {...options, bom});
    bom = false;
  }
}

export function sendCsv(reply: FastifyReply, file: CsvFile): FastifyReply {
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${file.fileName}"`)
    .send(Readable.from(textOf(file), {objectMode: false}));
}
