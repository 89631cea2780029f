import {stringify} from 'csv-stringify';
import type {FastifyReply} from 'fastify';
import {pipeline, Readable} from 'node:stream';

/** Text never runs as a formula. A `{decimal}` stays a number, even with a minus sign. */
export type CsvCell = string | null | {decimal: string};

export function sendCsv(
  reply: FastifyReply,
  fileName: string,
  rows: AsyncIterable<CsvCell[]>,
): FastifyReply {
  const csv = stringify({
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Spreadsheets that split on semicolons must not find a formula after one.
    quoted_string: true,
    cast: {object: ({decimal}) => ({value: decimal as string, escape_formulas: false})},
  });
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(pipeline(Readable.from(rows), csv, () => undefined));
}
