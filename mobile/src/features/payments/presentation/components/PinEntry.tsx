import {PIN_TRIES} from '@amps/core';
import {errorText} from '@api';
import {Button, QueryView} from '@components/ui';
import {useAppNavigation} from '@navigation/routes';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {notePinProblem, setFirstPin, useSecurityStatus} from '../../data/security';
import {pinBlock} from '../../domain/blocks';
import {useAttempt} from '../hooks/useAttempt';
import {BlockNotice} from './BlockNotice';
import {NewPinEntry} from './NewPinEntry';
import {PinPad} from './PinPad';
import {RecoveryCodeView} from './RecoveryCodeView';

export function FirstPin({onSet}: {onSet: (recoveryCode: string) => void}): ReactElement {
  const {run, busy, error} = useAttempt();
  return (
    <NewPinEntry
      busy={busy}
      error={error ? errorText(error) : undefined}
      onChosen={pin => run(() => setFirstPin(pin).then(onSet))}
    />
  );
}

interface PinEntryProps {
  message?: string;
  /** Throws the server's refusal, which is shown above the keys. */
  onSubmit: (pin: string) => Promise<unknown>;
  onLeave: () => void;
  /** Shown under the keys. */
  children?: ReactNode;
}

/** Asks for the PIN, after having one chosen if there is none yet. */
export function PinEntry({message, onSubmit, onLeave, children}: PinEntryProps): ReactElement {
  const {t} = useTranslation('payments');
  const navigation = useAppNavigation();
  const security = useSecurityStatus();
  const [recoveryCode, setRecoveryCode] = useState<string>();
  const {run, busy, error} = useAttempt();

  function submit(pin: string): void {
    run(() =>
      onSubmit(pin).catch((refusal: unknown) => {
        // A lock has a notice of its own, and must leave no error behind when it ends.
        const change = notePinProblem(refusal);
        if (!change?.lockedUntil) throw refusal;
      }),
    );
  }

  function forgot(): void {
    onLeave();
    navigation.navigate('ResetPin');
  }

  if (recoveryCode) {
    return <RecoveryCodeView code={recoveryCode} onDone={() => setRecoveryCode(undefined)} />;
  }
  return (
    <QueryView query={security}>
      {status => {
        if (!status.hasPin) return <FirstPin onSet={setRecoveryCode} />;
        const block = pinBlock(status);
        if (block) return <BlockNotice block={block} onLeave={onLeave} />;
        const {triesLeft} = status;
        const warning = triesLeft < PIN_TRIES ? t('pin.triesLeft', {count: triesLeft}) : undefined;
        return (
          <>
            <PinPad
              title={t('pin.enter')}
              message={message}
              error={error ? errorText(error) : undefined}
              warning={warning}
              busy={busy}
              onComplete={submit}
            />
            {children}
            <Button
              variant="ghost"
              size="pill"
              label={t('pin.forgot')}
              disabled={busy}
              onPress={forgot}
            />
          </>
        );
      }}
    </QueryView>
  );
}
