import {
  historyQuerySchema,
  idParamsSchema,
  pageSchema,
  personSchema,
  receiptCheckQuerySchema,
  receiptCheckSchema,
  recipientSchema,
  statementQuerySchema,
  transactionSchema,
  walletSchema,
} from '@amps/core';
import {z} from 'zod';
import {transactionSeenBy} from '../../ledger';
import type {Context} from '../../platform/context';
import {languageOfBrowser, sendCsv, sendPage, type Api} from '../../platform/http';
import {notFound} from '../../platform/problem';
import {findOwnPayment, readHistory} from './history';
import {checkReceipt, receiptPage} from './receipts';
import {describeRecipient, recentRecipients} from './recipients';
import {openStatement} from './statement';
import {readWallet} from './summary';

export function readingRoutes(api: Api, ctx: Context): void {
  api.get(
    '/wallet',
    {schema: {summary: 'Balances and limits', response: {200: walletSchema}}},
    ({caller}) => readWallet(ctx, caller.userId),
  );

  api.get(
    '/wallet/recipients',
    {schema: {summary: 'People you paid lately', response: {200: pageSchema(personSchema)}}},
    async ({caller}) => ({
      items: await recentRecipients(ctx, caller.userId),
      nextCursor: null,
    }),
  );

  api.get(
    '/wallet/recipients/:id',
    {
      schema: {
        summary: 'What to know before paying someone',
        params: idParamsSchema,
        response: {200: recipientSchema},
      },
    },
    ({caller, params}) => describeRecipient(ctx, caller.userId, params.id),
  );

  api.get(
    '/transactions',
    {
      schema: {
        summary: 'History, newest first',
        querystring: historyQuerySchema,
        response: {200: pageSchema(transactionSchema)},
      },
    },
    ({caller, query}) => readHistory(ctx, caller.userId, query),
  );

  api.get(
    '/transactions.csv',
    {schema: {summary: "One currency's statement", querystring: statementQuerySchema}},
    async ({caller, query}, reply) =>
      sendCsv(reply, await openStatement(ctx, caller.userId, query)),
  );

  api.get(
    '/transactions/:id',
    {
      schema: {
        summary: 'One transaction',
        params: idParamsSchema,
        response: {200: transactionSchema},
      },
    },
    async ({caller, params}) => {
      const payment = await findOwnPayment(ctx.db, caller.userId, 'id', params.id);
      if (!payment) throw notFound();
      return transactionSeenBy(ctx, payment, caller.userId);
    },
  );

  api.get(
    '/receipts/check',
    {
      schema: {
        summary: 'Whether the money of a reference reached you',
        querystring: receiptCheckQuerySchema,
        response: {200: receiptCheckSchema},
      },
    },
    ({caller, query}) => checkReceipt(ctx, caller.userId, query.reference),
  );

  api.get(
    '/r/:secret/:reference',
    {
      config: {access: 'public'},
      schema: {
        summary: "A receipt's page, with its live status",
        params: z.object({secret: z.string(), reference: z.string()}),
      },
    },
    async (request, reply) => {
      const {status, html} = await receiptPage(ctx, request.params, languageOfBrowser(request));
      return sendPage(reply.status(status), html);
    },
  );
}
