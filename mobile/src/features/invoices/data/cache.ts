import type {Invoice, Page} from '@amps/core';
import {mapPages, queryClient} from '@api';
import {BUSINESS_KEY} from '@features/business';
import type {InfiniteData} from '@tanstack/react-query';

type Pages = InfiniteData<Page<Invoice>>;

export const INVOICES_KEY = ['invoices'];
export const BILLS_KEY = ['bills'];
const LISTS_KEY = [...INVOICES_KEY, 'list'];

export const listKey = (filter: object): unknown[] => [...LISTS_KEY, filter];
export const invoiceKey = (id: string | undefined): unknown[] => [...INVOICES_KEY, 'one', id];

/** `id` is the server's, or the phone's clientId. */
export function listedInvoice(id: string | undefined): Invoice | undefined {
  return queryClient
    .getQueriesData<Pages>({queryKey: LISTS_KEY})
    .flatMap(([, data]) => data?.pages.flatMap(page => page.items) ?? [])
    .find(invoice => invoice.id === id || invoice.clientId === id);
}

/** Shows a reply at once, so that it is not lost from view if the network then drops. */
export function cacheInvoice(invoice: Invoice): Invoice {
  void queryClient.cancelQueries({queryKey: INVOICES_KEY});
  queryClient.setQueryData(invoiceKey(invoice.id), invoice);
  queryClient.setQueryData(invoiceKey(invoice.clientId), invoice);
  queryClient.setQueriesData<Pages>({queryKey: LISTS_KEY}, data =>
    mapPages(data, items => items.map(each => (each.id === invoice.id ? invoice : each))),
  );
  queryClient.setQueryData<Pages>(listKey({}), data => {
    const [first, ...rest] = data?.pages ?? [];
    if (!data || !first || listedInvoice(invoice.id)) return data;
    return {...data, pages: [{...first, items: [invoice, ...first.items]}, ...rest]};
  });
  return invoice;
}

export function forgetInvoice(id: string): void {
  queryClient.setQueriesData<Pages>({queryKey: LISTS_KEY}, data =>
    mapPages(data, items => items.filter(each => each.id !== id)),
  );
}

/** A changed invoice also changes the dashboard, and perhaps the customers and the records. */
export function refreshInvoices(): void {
  for (const queryKey of [INVOICES_KEY, BILLS_KEY, BUSINESS_KEY, ['records']]) {
    void queryClient.invalidateQueries({queryKey});
  }
}
