import {queryClient} from '@api';
import {onSignOut} from '@store/signOutHooks';
import {persistQueryClient} from '@tanstack/react-query-persist-client';
import {useEffect, useState, type ReactNode} from 'react';
import {openQueryShelf} from './queryShelf';

const MAX_AGE_MS = 90 * 24 * 60 * 60 * 1000;

/** Change this when a cached reply changes shape, so that old caches are dropped. */
const CACHE_VERSION = '1';

/** Loads the user's cache before any screen draws, keeps it saved, and wipes it at sign-out. */
export function UserQueries({userId, children}: {userId: string; children: ReactNode}): ReactNode {
  const [restoredFor, setRestoredFor] = useState<string>();

  useEffect(() => {
    const shelf = openQueryShelf(userId);
    // A late reply to the last user may have been written since she left.
    queryClient.clear();
    const [stopSaving, restored] = persistQueryClient({
      queryClient,
      persister: shelf,
      maxAge: MAX_AGE_MS,
      buster: CACHE_VERSION,
      dehydrateOptions: {
        shouldDehydrateQuery: query =>
          query.meta?.persist === true && query.state.data !== undefined,
        shouldDehydrateMutation: () => false,
      },
    });
    // An unreadable cache has been discarded, and the app starts without it.
    const show = (): void => setRestoredFor(userId);
    restored.then(show, show);
    const stopListening = onSignOut({
      run: () => {
        shelf.close();
        return shelf.removeClient();
      },
    });
    return () => {
      stopListening();
      stopSaving();
      shelf.close();
      queryClient.clear();
    };
  }, [userId]);

  return restoredFor === userId ? children : null;
}
