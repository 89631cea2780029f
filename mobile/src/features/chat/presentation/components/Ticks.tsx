import type {MessageStatus} from '@amps/core';
import {Icon, type IconType, type TextTone} from '@components/ui';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

const LOOKS: Record<MessageStatus, {icon: IconType; tone: TextTone}> = {
  failed: {icon: CircleAlert, tone: 'danger'},
  pending: {icon: Clock, tone: 'muted'},
  sent: {icon: Check, tone: 'muted'},
  delivered: {icon: CheckCheck, tone: 'muted'},
  read: {icon: CheckCheck, tone: 'accent'},
};

export function Ticks({status}: {status: MessageStatus}): ReactElement {
  const {t} = useTranslation('chat');
  return (
    <View role="img" aria-label={t(`status.${status}`)}>
      <Icon {...LOOKS[status]} size={15} />
    </View>
  );
}
