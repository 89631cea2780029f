import {Sheet} from '@components/ui';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {issueRecoveryCode} from '../../data/security';
import {FirstPin, PinEntry} from './PinEntry';
import {RecoveryCodeView} from './RecoveryCodeView';

interface SheetProps {
  visible: boolean;
  onClose: () => void;
}

interface PinPromptProps<Result> extends SheetProps {
  title: string;
  message?: string;
  onSubmit: (pin: string) => Promise<Result>;
  onDone: (result: Result) => void;
}

/** Asks for the PIN and makes one request with it, for anything that is not a payment. */
export function PinPrompt<Result>(props: PinPromptProps<Result>): ReactElement {
  const {message, onSubmit, onDone, ...sheet} = props;
  return (
    <Sheet {...sheet}>
      <PinEntry
        message={message}
        onSubmit={pin => onSubmit(pin).then(onDone)}
        onLeave={sheet.onClose}
      />
    </Sheet>
  );
}

interface CodeSheetProps extends SheetProps {
  title: string;
  /** The step that yields the code. */
  children: (show: (code: string) => void) => ReactElement;
}

function CodeSheet({children, ...sheet}: CodeSheetProps): ReactElement {
  const [code, setCode] = useState<string>();
  return (
    <Sheet {...sheet} dismissable={!code} onHidden={() => setCode(undefined)}>
      {code ? <RecoveryCodeView code={code} onDone={sheet.onClose} /> : children(setCode)}
    </Sheet>
  );
}

export function PinSetupSheet(props: SheetProps): ReactElement {
  const {t} = useTranslation('payments');
  return (
    <CodeSheet {...props} title={t('pin.setUp')}>
      {show => <FirstPin onSet={show} />}
    </CodeSheet>
  );
}

export function RecoveryCodeSheet(props: SheetProps): ReactElement {
  const {t} = useTranslation('payments');
  return (
    <CodeSheet {...props} title={t('recovery.renew')}>
      {show => (
        <PinEntry
          message={t('recovery.renewHint')}
          onSubmit={pin => issueRecoveryCode(pin).then(show)}
          onLeave={props.onClose}
        />
      )}
    </CodeSheet>
  );
}
