import {useColors} from '@theme';
import type {ReactElement} from 'react';
import {TextInput, View} from 'react-native';

interface MessageInputProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

/** The box beside a send button. It grows with its text. */
export function MessageInput({label, value, onChange}: MessageInputProps): ReactElement {
  const colors = useColors();
  return (
    <View className="min-w-0 flex-1 rounded-hero border border-line bg-page px-4">
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        multiline
        maxFontSizeMultiplier={2}
        className="max-h-32 min-h-11 px-0 py-2.5 font-regular text-base text-ink web:outline-none web:[field-sizing:content]"
      />
    </View>
  );
}
