import {isWeakPin} from '@amps/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PinPad} from './PinPad';

interface NewPinEntryProps {
  busy?: boolean;
  error?: string;
  onChosen: (pin: string) => void;
}

/** Asks for a new PIN twice, and refuses one that a thief would guess. */
export function NewPinEntry({busy, error, onChosen}: NewPinEntryProps): ReactElement {
  const {t} = useTranslation('payments');
  const [first, setFirst] = useState<string>();
  const [mistake, setMistake] = useState<string>();

  function take(pin: string): void {
    setMistake(undefined);
    setFirst(undefined);
    if (first === pin) onChosen(pin);
    else if (first) setMistake(t('pin.mismatch'));
    else if (isWeakPin(pin)) setMistake(t('problems.weak_pin'));
    else setFirst(pin);
  }

  const isRepeating = first !== undefined || busy;
  return (
    <PinPad
      title={isRepeating ? t('pin.repeat') : t('pin.choose')}
      message={isRepeating ? t('pin.repeatHint') : t('pin.chooseHint')}
      error={isRepeating ? undefined : (mistake ?? error)}
      busy={busy}
      onComplete={take}
    />
  );
}
