import type {User} from '@amps/core';
import {api, useSocketConnect} from '@api';
import {currentUser, setUser} from '@store/session';

/** Picks up changes to the profile that were made on another phone. */
export function ProfileSync(): null {
  useSocketConnect(async () => {
    const before = currentUser();
    const user = await api.get<User>('/me').catch(() => null);
    // An edit or a sign-out while the request was out is newer than its reply.
    if (user && currentUser() === before) setUser(user);
  });
  return null;
}
