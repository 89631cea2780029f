import {useColors} from '@theme';
import {useState, type ReactElement, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {Text} from '../ui';
import {borderOf, Field, type FieldProps} from './Field';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText' | 'value'> {
  value: string;
  onChange: (text: string) => void;
  prefix?: string;
  large?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  onChange,
  prefix,
  large,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const type = large ? 'font-bold text-3xl' : 'font-regular text-base';
  return (
    <Field label={label} error={error} hint={hint}>
      <View
        className={`flex-row items-center gap-2 rounded-control border px-4 ${input.editable === false ? 'bg-sunken' : 'bg-card'} ${borderOf(error, focused)}`}>
        {prefix ? (
          <Text tone="muted" weight="semibold">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={large ? 1.3 : 2}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          onChangeText={onChange}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
          className={`min-w-0 flex-1 px-0 py-3 text-ink web:outline-none ${type} ${input.multiline ? 'min-h-28' : 'min-h-14'} ${input.className ?? ''}`}
        />
      </View>
    </Field>
  );
}
