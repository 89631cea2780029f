import type {Page, Person, Recipient} from '@amps/core';
import {api, queryClient} from '@api';
import {WALLET_QUERY_KEY} from '@features/payments';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';

const PEOPLE_KEY = [...WALLET_QUERY_KEY, 'people'];

/** Recent recipients, or those who match a search. */
export function usePeople(search: string): UseQueryResult<Page<Person>> {
  return useQuery({
    queryKey: [...PEOPLE_KEY, search],
    queryFn: ({signal}) =>
      search
        ? api.get<Page<Person>>('/users/search', {q: search}, {signal})
        : api.get<Page<Person>>('/wallet/recipients'),
    meta: {persist: !search},
    // Searches are rate-limited, so money moving is no reason to repeat one.
    staleTime: search ? 'static' : 0,
    ...(search ? {gcTime: 0} : {}),
  });
}

/** Lets the keypad show at once for someone just picked from a list. */
export function listedPerson(id: string): Person | undefined {
  return queryClient
    .getQueriesData<Page<Person>>({queryKey: PEOPLE_KEY})
    .flatMap(([, page]) => page?.items ?? [])
    .find(person => person.id === id);
}

/** Never cached, since it must know of a payment made a moment ago. */
export function useRecipient(id: string): UseQueryResult<Recipient> {
  return useQuery({
    queryKey: [...WALLET_QUERY_KEY, 'recipient', id],
    queryFn: () => api.get<Recipient>(`/wallet/recipients/${id}`),
    gcTime: 0,
  });
}
