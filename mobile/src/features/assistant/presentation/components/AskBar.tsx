import {ASSISTANT_TEXT_MAX_LENGTH} from '@amps/core';
import {IconButton, Text} from '@components/ui';
import {useColors} from '@theme';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import type {Asker} from './QuickPrompts';

interface AskBarProps extends Asker {
  text: string;
  onChange: (text: string) => void;
}

export function AskBar({text, onChange, disabled, onAsk}: AskBarProps): ReactElement {
  const {t} = useTranslation('assistant');
  const colors = useColors();
  const request = text.trim();
  // Not cut short by the input, which could drop the last digits of a price.
  const tooLong = request.length > ASSISTANT_TEXT_MAX_LENGTH;
  return (
    <View className="gap-2 px-3">
      {tooLong && (
        <Text role="alert" variant="caption" tone="danger">
          {t('tooLong', {limit: ASSISTANT_TEXT_MAX_LENGTH})}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <View className="min-w-0 flex-1 rounded-hero border border-line bg-page px-4">
          <TextInput
            aria-label={t('request')}
            placeholder={t('request')}
            placeholderTextColor={colors.muted}
            value={text}
            onChangeText={onChange}
            multiline
            maxFontSizeMultiplier={2}
            className="max-h-32 min-h-11 px-0 py-2.5 font-regular text-base text-ink web:outline-none web:[field-sizing:content]"
          />
        </View>
        <IconButton
          icon={SendHorizontal}
          filled
          label={t('ask')}
          disabled={disabled || !request || tooLong}
          onPress={() => onAsk(request)}
        />
      </View>
    </View>
  );
}
