import {
  doneSchema,
  idParamsSchema,
  pageSchema,
  recordEditSchema,
  recordEntrySchema,
  recordExportSchema,
  recordFilterSchema,
  recordQuerySchema,
  recordRequestSchema,
  recordTotalsSchema,
} from '@amps/core';
import type {Context} from '../../platform/context';
import {sendCsv, type Api} from '../../platform/http';
import {notFound} from '../../platform/problem';
import {changeBooks, requireBusiness} from '../business';
import {recordsFile} from './csv';
import {findRecord, listRecords, toRecord} from './queries';
import {createRecord, deleteRecord, editRecord} from './service';
import {recordTotals} from './totals';

export function recordRoutes(api: Api, ctx: Context): void {
  const response = {200: recordEntrySchema};
  const params = idParamsSchema;
  api.get(
    '/records',
    {
      schema: {
        summary: 'Income and expenses, latest date first',
        querystring: recordQuerySchema,
        response: {200: pageSchema(recordEntrySchema)},
      },
    },
    async ({caller, query}) =>
      listRecords(ctx.db, await requireBusiness(ctx, caller.userId), query),
  );
  api.get(
    '/records/totals',
    {
      schema: {
        summary: 'Totals by category',
        querystring: recordFilterSchema,
        response: {200: recordTotalsSchema},
      },
    },
    async ({caller, query}) => recordTotals(ctx, await requireBusiness(ctx, caller.userId), query),
  );
  api.get(
    '/records.csv',
    {schema: {summary: 'Records as CSV', querystring: recordExportSchema}},
    async ({caller, query}, reply) =>
      sendCsv(reply, recordsFile(ctx.db, await requireBusiness(ctx, caller.userId), query)),
  );
  api.post(
    '/records',
    {schema: {summary: 'Add a record', body: recordRequestSchema, response}},
    ({caller, body}) =>
      changeBooks(ctx, caller.userId, (tx, business) => createRecord(ctx, tx, business, body)),
  );
  api.get(
    '/records/:id',
    {schema: {summary: 'One record', params, response}},
    async ({caller, params: {id}}) => {
      const business = await requireBusiness(ctx, caller.userId);
      const row = await findRecord(ctx.db, business, {id});
      if (!row) throw notFound();
      return toRecord(row, business);
    },
  );
  api.put(
    '/records/:id',
    {schema: {summary: 'Replace a record', params, body: recordEditSchema, response}},
    ({caller, params: {id}, body}) =>
      changeBooks(ctx, caller.userId, (tx, business) => editRecord(ctx, tx, business, id, body)),
  );
  api.delete(
    '/records/:id',
    {schema: {summary: 'Delete a record', params, response: {200: doneSchema}}},
    async ({caller, params: {id}}) => {
      await changeBooks(ctx, caller.userId, (tx, business) => deleteRecord(ctx, tx, business, id));
      return {};
    },
  );
}
