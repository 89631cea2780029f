import type {Invoice} from '@amps/core';
import {api} from '@api';
import {outbox, type OutboxKind} from '@services/outbox';
import {queuedInvoiceSchema, type QueuedInvoice} from '../domain/queued';
import {cacheInvoice} from './cache';

export const invoiceSave: OutboxKind<QueuedInvoice> = {
  name: 'invoice.save',
  schema: queuedInvoiceSchema,
};

export async function queueInvoice(payload: QueuedInvoice): Promise<void> {
  await outbox.add(invoiceSave, {
    id: payload.clientId,
    lane: `invoice:${payload.clientId}`,
    payload,
  });
}

/** Each step is safe to repeat, so a retry starts from the top. */
export async function deliverInvoice({
  clientId,
  base,
  fields,
  edited,
  send,
  chat,
}: QueuedInvoice): Promise<void> {
  const step = async (request: Promise<Invoice>): Promise<Invoice> => cacheInvoice(await request);
  const id = base?.id ?? (await step(api.post('/invoices', {...fields, clientId}))).id;
  if (edited) await step(api.put(`/invoices/${id}`, {...fields, version: base?.version ?? 1}));
  if (send) await step(api.post(`/invoices/${id}/send`));
  if (chat) await step(api.post(`/invoices/${id}/chat`, chat));
}
