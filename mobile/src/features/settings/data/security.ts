import {api, queryClient} from '@api';
import {SECURITY_QUERY_KEY} from '@features/payments';

export const DEVICES_KEY = ['devices'];
export const PASSKEYS_KEY = ['passkeys'];

export function refreshSecurity(): void {
  for (const queryKey of [SECURITY_QUERY_KEY, DEVICES_KEY, PASSKEYS_KEY]) {
    void queryClient.invalidateQueries({queryKey});
  }
}

/** Refreshes after a failure too: a change whose reply was lost may still have been made. */
export function changeSecurity<Reply>(path: string, body: object = {}): Promise<Reply> {
  return api.post<Reply>(path, body).finally(refreshSecurity);
}
