import {restoreLanguage} from '@i18n';
import {restoreSession} from '@store/session';
import {useEffect, useState, type ReactNode} from 'react';
import {Crashed} from './ErrorBoundary';

/** Waits for the phone's own storage, never for the network. */
export function Startup({children}: {children: ReactNode}): ReactNode {
  const [stage, setStage] = useState<'reading' | 'failed' | 'ready'>('reading');

  useEffect(() => {
    if (stage !== 'reading') return;
    Promise.all([restoreSession(), restoreLanguage().catch(console.warn)]).then(
      () => setStage('ready'),
      () => setStage('failed'),
    );
  }, [stage]);

  if (stage === 'failed') return <Crashed onRestart={() => setStage('reading')} />;
  return stage === 'ready' ? children : null;
}
