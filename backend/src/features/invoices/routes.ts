import {
  billSchema,
  dashboardSchema,
  doneSchema,
  idParamsSchema,
  invoiceChatRequestSchema,
  invoiceEditSchema,
  invoicePaymentSchema,
  invoiceQuerySchema,
  invoiceRequestSchema,
  invoiceSchema,
  pageSchema,
  transactionSchema,
  type Invoice,
} from '@amps/core';
import type {Caller} from '../../platform/caller';
import {MINUTE} from '../../platform/clock';
import type {Context} from '../../platform/context';
import type {Api} from '../../platform/http';
import {spendRateLimit} from '../../platform/rate-limit';
import {changeBooks, requireBusiness} from '../business';
import {billFor} from './bills';
import type {Books} from './changes';
import {markPaid, voidInvoice} from './closing';
import {createInvoice, deleteDraft, editInvoice} from './editing';
import {findInvoice, listInvoices, requireInvoice, toInvoice, type InvoiceRow} from './queries';
import {dashboardOf} from './reports';
import {sendByChat, sendInvoice} from './sending';
import {payFromWallet} from './wallet-payment';

const CHAT_CARDS = {name: 'invoice-cards', max: 120, windowMs: MINUTE};
const params = idParamsSchema;
const response = {200: invoiceSchema};

export function ownerRoutes(api: Api, ctx: Context): void {
  function change(
    request: {caller: Caller; params: {id: string}},
    apply: (books: Books, invoice: InvoiceRow) => Promise<InvoiceRow>,
  ): Promise<Invoice> {
    return changeBooks(ctx, request.caller.userId, async (tx, business) => {
      const invoice = await requireInvoice(tx, business, request.params.id);
      return toInvoice(ctx, business, await apply({ctx, tx, business}, invoice));
    });
  }

  api.get(
    '/business/dashboard',
    {schema: {summary: "What is owed, and this month's figures", response: {200: dashboardSchema}}},
    async ({caller}) => dashboardOf(ctx, await requireBusiness(ctx, caller.userId)),
  );
  api.get(
    '/invoices',
    {
      schema: {
        summary: 'Invoices, newest first',
        querystring: invoiceQuerySchema,
        response: {200: pageSchema(invoiceSchema)},
      },
    },
    async ({caller, query}) => listInvoices(ctx, await requireBusiness(ctx, caller.userId), query),
  );
  api.get(
    '/invoices/:id',
    {schema: {summary: 'One invoice, by its id or its clientId', params, response}},
    async ({caller, params: {id}}) => {
      const business = await requireBusiness(ctx, caller.userId);
      const invoice =
        (await findInvoice(ctx.db, business, {clientId: id})) ??
        (await requireInvoice(ctx.db, business, id));
      return toInvoice(ctx, business, invoice);
    },
  );
  api.post(
    '/invoices',
    {schema: {summary: 'Save a draft', body: invoiceRequestSchema, response}},
    ({caller, body}) =>
      changeBooks(ctx, caller.userId, async (tx, business) =>
        toInvoice(ctx, business, await createInvoice({ctx, tx, business}, body)),
      ),
  );
  api.put(
    '/invoices/:id',
    {schema: {summary: 'Edit an unpaid invoice', params, body: invoiceEditSchema, response}},
    request => change(request, (books, invoice) => editInvoice(books, invoice, request.body)),
  );
  api.delete(
    '/invoices/:id',
    {schema: {summary: 'Delete a draft', params, response: {200: doneSchema}}},
    async ({caller, params: {id}}) => {
      await changeBooks(ctx, caller.userId, async (tx, business) =>
        deleteDraft({ctx, tx, business}, await requireInvoice(tx, business, id)),
      );
      return {};
    },
  );
  api.post(
    '/invoices/:id/send',
    {schema: {summary: 'Give an invoice its number and payment link', params, response}},
    request => change(request, sendInvoice),
  );
  api.post(
    '/invoices/:id/chat',
    {
      schema: {
        summary: 'Send an invoice as a card in a chat',
        params,
        body: invoiceChatRequestSchema,
        response,
      },
    },
    async request => {
      await spendRateLimit(ctx, CHAT_CARDS, request.caller.userId);
      return change(request, (books, invoice) => sendByChat(books, invoice, request.body));
    },
  );
  api.post(
    '/invoices/:id/mark-paid',
    {schema: {summary: 'Record a payment made outside the wallet', params, response}},
    request => change(request, markPaid),
  );
  api.post(
    '/invoices/:id/void',
    {schema: {summary: 'Void an unpaid invoice', params, response}},
    request => change(request, voidInvoice),
  );
}

export function payerRoutes(api: Api, ctx: Context): void {
  api.get(
    '/bills/:id',
    {schema: {summary: 'An invoice that the user was sent', params, response: {200: billSchema}}},
    ({caller, params: {id}}) => billFor(ctx, id, caller.userId),
  );
  api.post(
    '/invoices/:id/pay',
    {
      schema: {
        summary: 'Pay an invoice from the wallet',
        params,
        body: invoicePaymentSchema,
        response: {200: transactionSchema},
      },
    },
    ({caller, params: {id}, body}) => payFromWallet(ctx, caller, id, body),
  );
}
