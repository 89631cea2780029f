import {callEntrySchema, type Conversation, type Message} from '@amps/core';
import {IconButton, IconDisc, Text} from '@components/ui';
import type {ChatAddOn, ChatCardProps} from '@features/chat';
import {i18n} from '@i18n';
import {useAppNavigation} from '@navigation/routes';
import {useOnline} from '@services/connectivity';
import Phone from 'lucide-react-native/icons/phone';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {durationText} from '../../domain/progress';

function entryTitle(message: Message, mine: boolean): string {
  const {state} = callEntrySchema.parse(message.details);
  const answered = mine ? 'outgoing' : 'incoming';
  return i18n.t(`calls:entry.${state === 'ended' ? answered : state}`);
}

function Card({message, mine}: ChatCardProps): ReactElement {
  const {t} = useTranslation('calls');
  const {state, busy, seconds} = callEntrySchema.parse(message.details);
  const answered = state === 'ended';
  return (
    <View className="flex-row items-center gap-3">
      <IconDisc
        icon={answered ? Phone : PhoneMissed}
        tone={state === 'missed' ? 'danger' : answered ? 'accent' : 'neutral'}
        size={36}
      />
      <View className="shrink">
        <Text weight="semibold">{entryTitle(message, mine)}</Text>
        {answered && <Text variant="caption">{durationText(seconds)}</Text>}
        {state === 'missed' && mine && (
          <Text variant="caption">{t(busy ? 'status.busy' : 'status.noAnswer')}</Text>
        )}
      </View>
    </View>
  );
}

function HeaderButton({conversation}: {conversation: Conversation}): ReactElement {
  const {t} = useTranslation('calls');
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={Phone}
      label={t('call')}
      disabled={!useOnline()}
      onPress={() => navigation.navigate('Dial', {conversationId: conversation.id})}
    />
  );
}

export const conversationAddOn: ChatAddOn = {kind: 'call', Card, HeaderButton, preview: entryTitle};
