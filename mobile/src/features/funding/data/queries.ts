import type {AccountHolder, Business, Destination, Page, Rail, SavedDestination} from '@amps/core';
import {api, isProblem, queryClient} from '@api';
import {useUser} from '@store/session';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {usableChoices, type AccountChoice} from '../domain/destinations';

const SAVED_KEY = ['funding', 'destinations'];

export function useRail(currency: string): UseQueryResult<Rail> {
  return useQuery({
    queryKey: ['funding', 'rail', currency],
    queryFn: () => api.get<Rail>(`/rails/${currency}`),
    meta: {persist: true},
  });
}

async function fetchPayoutAccount(): Promise<Destination | null> {
  try {
    return (await api.get<Business>('/business')).payoutAccount;
  } catch (error) {
    if (isProblem(error, 'business_required')) return null;
    throw error;
  }
}

/** The accounts to offer, likeliest first. The user's own number leads, so it is the default. */
export function useAccountChoices(withdrawing: boolean, allowBank: boolean): AccountChoice[] {
  const {phone} = useUser();
  const saved = useQuery({
    queryKey: SAVED_KEY,
    queryFn: () => api.get<Page<SavedDestination>>('/destinations'),
    meta: {persist: true},
  });
  const payout = useQuery({
    queryKey: ['funding', 'payoutAccount'],
    queryFn: fetchPayoutAccount,
    enabled: withdrawing,
  });

  const choices: AccountChoice[] = [];
  if (phone) choices.push({source: 'own', destination: {kind: 'mobile_money', phone}});
  if (withdrawing && payout.data) choices.push({source: 'payout', destination: payout.data});
  for (const item of saved.data?.items ?? []) choices.push({source: 'saved', ...item});
  return usableChoices(choices, allowBank);
}

export async function forgetDestination(id: string): Promise<void> {
  await api.delete(`/destinations/${id}`);
  await queryClient.invalidateQueries({queryKey: SAVED_KEY});
}

export async function fetchHolder(request: {
  currency: string;
  destination: Destination;
}): Promise<AccountHolder> {
  try {
    return await api.post<AccountHolder>('/destinations/holder', request);
  } catch (error) {
    // Running out of name checks must not keep anyone from her money.
    if (isProblem(error, 'rate_limited')) return {status: 'unavailable'};
    throw error;
  }
}
