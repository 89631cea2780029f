import {ASSISTANT_TEXT_MAX_LENGTH} from '@amps/core';
import {MessageInput} from '@components/form';
import {IconButton, Text} from '@components/ui';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Asker} from './QuickPrompts';

interface AskBarProps extends Asker {
  text: string;
  onChange: (text: string) => void;
}

export function AskBar({text, onChange, disabled, onAsk}: AskBarProps): ReactElement {
  const {t} = useTranslation('assistant');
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
        <MessageInput label={t('request')} value={text} onChange={onChange} />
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
