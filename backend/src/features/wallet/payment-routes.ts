import {
  idParamsSchema,
  keyCancelledSchema,
  keyParamsSchema,
  returnRequestSchema,
  transactionSchema,
  transferRequestSchema,
} from '@amps/core';
import {z} from 'zod';
import {
  cancelKey,
  findKey,
  outcomeOf,
  paymentOrThrow,
  submitPayment,
  transactionSeenBy,
  type PaymentOrder,
} from '../../ledger';
import type {Context} from '../../platform/context';
import type {Api} from '../../platform/http';
import {notFound} from '../../platform/problem';
import {withApproval} from '../approval';
import {returnTransfer} from './undo';

export function paymentRoutes(api: Api, ctx: Context): void {
  const response = {200: transactionSchema};

  api.post(
    '/transfers',
    {schema: {summary: 'Send money to another user', body: transferRequestSchema, response}},
    ({caller, body}) => {
      const {proof, ...payment} = body;
      const order: PaymentOrder = {
        ...payment,
        action: 'transfer',
        senderId: caller.userId,
        target: body.recipientId,
      };
      return withApproval(ctx, caller, order, proof, approved => submitPayment(ctx, approved));
    },
  );

  api.post(
    '/transactions/:id/return',
    {
      schema: {
        summary: 'Return a transfer that you received',
        params: idParamsSchema,
        body: returnRequestSchema,
        response,
      },
    },
    ({caller, params, body}) => returnTransfer(ctx, caller, params.id, body),
  );

  api.get(
    '/transactions/by-key/:key',
    {schema: {summary: "An idempotency key's outcome", params: keyParamsSchema, response}},
    async ({caller, params}) => {
      const record = await findKey(ctx.db, caller.userId, params.key);
      if (!record) throw notFound();
      return transactionSeenBy(ctx, paymentOrThrow(outcomeOf(record)), caller.userId);
    },
  );

  api.post(
    '/transactions/by-key/:key/cancel',
    {
      schema: {
        summary: 'Close an unused key, or learn its outcome',
        params: keyParamsSchema,
        response: {200: z.union([transactionSchema, keyCancelledSchema])},
      },
    },
    async ({caller, params}) => {
      const payment = await cancelKey(ctx, caller.userId, params.key);
      return payment ? transactionSeenBy(ctx, payment, caller.userId) : {cancelled: true as const};
    },
  );
}
