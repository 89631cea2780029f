import {cleanTyped, PIN_DIGITS} from '@amps/core';
import {Text} from '@components/ui';
import {useColors} from '@theme';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {HiddenInput} from './HiddenInput';
import {Keypad} from './Keypad';
import {PinDots} from './PinDots';

interface PinPadProps {
  title: string;
  message?: string;
  error?: string;
  /** Stands where the error would, while there is none. */
  warning?: string;
  busy?: boolean;
  onComplete: (pin: string) => void;
}

/** It keeps no digits once the sixth is in. */
export function PinPad({
  title,
  message,
  error,
  warning,
  busy,
  onComplete,
}: PinPadProps): ReactElement {
  const {t} = useTranslation('payments');
  const colors = useColors();
  const [digits, setDigits] = useState('');
  const [tries, setTries] = useState(0);
  const alert = error ?? warning;

  function change(text: string): void {
    if (busy) return;
    const next = cleanTyped(text).replace(/\D/g, '');
    setDigits(next.length < PIN_DIGITS ? next : '');
    if (next.length !== PIN_DIGITS) return;
    setTries(tries + 1);
    onComplete(next);
  }

  return (
    <View className="gap-2">
      <Text weight="semibold" aria-live="polite" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="label" weight="regular" tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      <View className="h-11 flex-row items-center justify-center">
        {busy ? (
          <ActivityIndicator aria-label={t('pin.checking')} color={colors.accent} />
        ) : (
          <PinDots filled={digits.length} refusedTry={error ? tries : 0} />
        )}
        <HiddenInput
          aria-label={t('pin.entered', {entered: digits.length, length: PIN_DIGITS})}
          value={digits}
          onChangeText={change}
          secureTextEntry
          autoFocus
        />
      </View>
      {alert ? (
        <Text role="alert" variant="label" tone="danger" className="text-center">
          {alert}
        </Text>
      ) : null}
      <Keypad
        testID="pin-pad"
        disabled={busy}
        onDigit={digit => change(digits + digit)}
        onErase={() => change(digits.slice(0, -1))}
        onClear={() => change('')}
      />
    </View>
  );
}
