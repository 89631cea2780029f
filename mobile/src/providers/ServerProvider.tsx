import {checkServerMode, queryClient} from '@api';
import {useOnline, watchConnectivity} from '@services/connectivity';
import {focusManager, onlineManager, QueryClientProvider} from '@tanstack/react-query';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {AppState} from 'react-native';

// The connectivity service alone decides, in a browser as on a phone.
onlineManager.setEventListener(() => undefined);

/** Tells react-query when the server can be reached and when the app comes to the front. */
export function ServerProvider({children}: {children: ReactNode}): ReactElement {
  const online = useOnline();

  useEffect(() => watchConnectivity(), []);

  useEffect(() => {
    onlineManager.setOnline(online);
    if (online) checkServerMode();
  }, [online]);

  useEffect(() => {
    const watcher = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => watcher.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
