import {customerSearchText, customerSearchTerm, type Customer} from '@amps/core';
import {api, queryClient, usePagedQuery} from '@api';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useDebounced} from '@utils/useDebounced';
import {BUSINESS_KEY} from './business';

const CUSTOMER_QUERIES = [...BUSINESS_KEY, 'customers'];
const PAGE_SIZE = 100;

type CustomerPages = ReturnType<typeof usePagedQuery<Customer>>;

/** Searches the saved list at once, which also works offline, and the server if it has more. */
export function useCustomerSearch(search = ''): {query: CustomerPages; customers: Customer[]} {
  const term = customerSearchTerm(search);
  const q = useDebounced(search.trim());
  const all = usePagedQuery<Customer>({
    queryKey: [...CUSTOMER_QUERIES, 'all'],
    path: '/customers',
    params: {limit: PAGE_SIZE},
    persist: true,
  });
  const found = usePagedQuery<Customer>({
    queryKey: [...CUSTOMER_QUERIES, 'search', q],
    path: '/customers',
    params: {q},
    enabled: q !== '' && all.hasNextPage,
  });
  const query = term && all.hasNextPage && found.data ? found : all;
  const customers = (query.items ?? []).filter(each => customerSearchText(each).includes(term));
  return {query, customers};
}

export function useCustomer(id: string | undefined): UseQueryResult<Customer | null> {
  const listed = useCustomerSearch().customers.find(customer => customer.id === id);
  return useQuery({
    queryKey: [...CUSTOMER_QUERIES, 'one', id],
    queryFn: () => api.get<Customer>(`/customers/${id}`),
    enabled: id !== undefined && !listed,
    select: (fetched: Customer | null) => listed ?? fetched,
    initialData: id === undefined ? null : listed,
  });
}

export function refreshCustomers(): void {
  void queryClient.invalidateQueries({queryKey: CUSTOMER_QUERIES});
  // A draft shows its customer's present name.
  void queryClient.invalidateQueries({queryKey: ['invoices']});
}
