import type {Business, Dashboard} from '@amps/core';
import {api, isProblem, queryClient} from '@api';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';

/** The profile, the dashboard and the customers are all cached under this. */
export const BUSINESS_KEY = ['business'];
const PROFILE_KEY = [...BUSINESS_KEY, 'profile'];

/** The data is null for a user who has no business. */
export function useBusiness(): UseQueryResult<Business | null> {
  return useQuery({queryKey: PROFILE_KEY, queryFn: fetchBusiness, meta: {persist: true}});
}

async function fetchBusiness(): Promise<Business | null> {
  try {
    return await api.get<Business>('/business');
  } catch (error) {
    if (isProblem(error, 'business_required')) return null;
    throw error;
  }
}

export function cacheBusiness(business: Business): void {
  queryClient.setQueryData(PROFILE_KEY, business);
  void queryClient.invalidateQueries({queryKey: BUSINESS_KEY});
}

export function useDashboard(): UseQueryResult<Dashboard> {
  return useQuery({
    queryKey: [...BUSINESS_KEY, 'dashboard'],
    queryFn: () => api.get<Dashboard>('/business/dashboard'),
    meta: {persist: true},
  });
}
