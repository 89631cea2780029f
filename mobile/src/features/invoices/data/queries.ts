import type {Bill, Business, Invoice, InvoiceQuery} from '@amps/core';
import {api, isProblem, usePagedQuery} from '@api';
import {useOutboxItems} from '@services/outbox';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {mergeUnsent, withUnsent, type ShownInvoice} from '../domain/queued';
import {BILLS_KEY, invoiceKey, listedInvoice, listKey} from './cache';
import {invoiceSave} from './outbox';

type Filter = Pick<InvoiceQuery, 'status' | 'customerId'>;
type InvoicePages = ReturnType<typeof usePagedQuery<Invoice>>;

export function useInvoicePages(filter: Filter, enabled = true): InvoicePages {
  return usePagedQuery<Invoice>({
    queryKey: listKey(filter),
    path: '/invoices',
    params: filter,
    persist: true,
    enabled,
  });
}

export function useInvoices(
  business: Business,
  filter: Filter,
): {query: InvoicePages; shown: ShownInvoice[]} {
  const query = useInvoicePages(filter);
  const all = useInvoicePages({});
  const unsent = useOutboxItems(invoiceSave);
  // A filter never used before has no saved list, so the saved whole stands in for it.
  const stored = (query.data ? query.items : all.items) ?? [];
  const shown = mergeUnsent(business, stored, unsent).filter(
    ({invoice, stored: listed, unsent: item}) =>
      (!filter.status || (invoice.status === filter.status && (listed || !item?.payload.base))) &&
      (!filter.customerId || invoice.customerId === filter.customerId),
  );
  return {query, shown};
}

/** `id` is the server's, or the phone's clientId. */
export function useInvoice(
  business: Business,
  id: string | undefined,
): {query: UseQueryResult<Invoice>; shown?: ShownInvoice} {
  const unsent = useOutboxItems(invoiceSave).find(
    ({payload}) => payload.clientId === id || (id !== undefined && payload.base?.id === id),
  );
  const query = useQuery({
    queryKey: invoiceKey(id),
    queryFn: () => api.get<Invoice>(`/invoices/${id}`),
    enabled: id !== undefined && unsent?.payload.base !== null,
    initialData: () => listedInvoice(id),
    meta: {persist: true},
  });
  const stored = isProblem(query.error, 'not_found') ? undefined : query.data;
  const shown = unsent ? withUnsent(business, stored, unsent) : stored && {invoice: stored, stored};
  return {query, shown};
}

export function useBill(id: string): UseQueryResult<Bill> {
  return useQuery({
    queryKey: [...BILLS_KEY, id],
    queryFn: () => api.get<Bill>(`/bills/${id}`),
    meta: {persist: true},
  });
}
