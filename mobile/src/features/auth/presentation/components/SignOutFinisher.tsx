import {useOnline} from '@services/connectivity';
import {useEffect, useState} from 'react';
import {finishSignOuts} from '../../data/signOut';

const RETRY_MS = 15_000;

/** Tells the server of sign-outs that it missed, whoever is using the app when it can be reached. */
export function SignOutFinisher(): null {
  const online = useOnline();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!online) return undefined;
    const retry = setTimeout(() => setAttempt(attempt + 1), RETRY_MS);
    const stop = (): void => clearTimeout(retry);
    finishSignOuts().then(stop, () => undefined);
    return stop;
  }, [online, attempt]);

  return null;
}
