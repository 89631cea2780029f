import {cleanTyped, PIN_LENGTH} from '@amps/core';
import {Text} from '@components/ui';
import {useColors} from '@theme';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {HiddenInput} from './HiddenInput';
import {Keypad} from './Keypad';

const PLACES = Array.from({length: PIN_LENGTH}, (_, place) => place);

interface PinPadProps {
  title: string;
  message?: string;
  error?: string;
  busy?: boolean;
  onComplete: (pin: string) => void;
}

/** It keeps no digits once the sixth is in. */
export function PinPad({title, message, error, busy, onComplete}: PinPadProps): ReactElement {
  const {t} = useTranslation('payments');
  const colors = useColors();
  const [digits, setDigits] = useState('');

  function change(text: string): void {
    if (busy) return;
    const next = cleanTyped(text).replace(/\D/g, '');
    setDigits(next.length < PIN_LENGTH ? next : '');
    if (next.length === PIN_LENGTH) onComplete(next);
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
      <View className="h-11 flex-row items-center justify-center gap-4">
        {busy ? (
          <ActivityIndicator aria-label={t('pin.checking')} color={colors.accent} />
        ) : (
          PLACES.map(place => (
            <View
              key={place}
              className={`h-4 w-4 rounded-full border-2 ${place < digits.length ? 'border-accent bg-accent' : 'border-muted'}`}
            />
          ))
        )}
        <HiddenInput
          aria-label={t('pin.entered', {entered: digits.length, length: PIN_LENGTH})}
          value={digits}
          onChangeText={change}
          secureTextEntry
          autoFocus
        />
      </View>
      {error ? (
        <Text role="alert" variant="label" tone="danger" className="text-center">
          {error}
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
