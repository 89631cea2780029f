import {cleanTyped} from '@amps/core';
import {useState, type ReactElement} from 'react';
import {TextInput, View} from 'react-native';
import {Text} from './Text';

interface CodeBoxesProps {
  label: string;
  value: string;
  onChange: (digits: string) => void;
  onComplete?: (digits: string) => unknown;
  length?: number;
  secure?: boolean;
  error?: string | null;
  autoFocus?: boolean;
  editable?: boolean;
}

/** One unseen input lies over the boxes, so that paste and SMS autofill work. */
export function CodeBoxes({
  label,
  value,
  onChange,
  onComplete,
  length = 6,
  secure,
  error,
  autoFocus,
  editable = true,
}: CodeBoxesProps): ReactElement {
  const [focused, setFocused] = useState(false);

  // A read-only input would close the keyboard, so changes are ignored instead.
  function change(text: string): void {
    const digits = cleanTyped(text).replace(/\D/g, '').slice(0, length);
    if (!editable || digits === value) return;
    onChange(digits);
    if (digits.length === length) onComplete?.(digits);
  }

  function borderAt(index: number): string {
    if (focused && index === Math.min(value.length, length - 1)) return 'border-2 border-accent';
    return error ? 'border border-danger' : 'border border-muted/50';
  }

  return (
    <View className="gap-2">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({length}, (_, index) => (
            <View
              key={index}
              className={`min-h-14 flex-1 items-center justify-center rounded-control bg-card ${borderAt(index)}`}>
              <Text variant="title" role={undefined} maxFontSizeMultiplier={1.4}>
                {secure && value[index] ? '•' : value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus={autoFocus}
          inputMode="numeric"
          secureTextEntry={secure}
          autoComplete={secure ? 'off' : 'one-time-code'}
          caretHidden
          // iOS ignores touches on a view that is wholly transparent.
          className="absolute inset-0 text-transparent opacity-[0.02]"
        />
      </View>
      {error ? (
        <Text role="alert" variant="label" weight="regular" tone="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
