import type {Conversation} from '@amps/core';
import {Avatar, ListRow, Text} from '@components/ui';
import {useAppNavigation} from '@navigation/routes';
import type {OutboxItem} from '@services/outbox';
import {formatRecent} from '@utils/dates';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Outgoing} from '../../domain/outgoing';
import {statusOf, statusOfUnsent} from '../../domain/timeline';
import {useAddOns} from '../addOns';
import {nameOf, previewText} from '../previews';
import {Ticks} from './Ticks';

interface ConversationRowProps {
  conversation: Conversation;
  /** The conversation's last message in the outbox, which is later than any that is stored. */
  unsent: OutboxItem<Outgoing> | undefined;
}

export function ConversationRow({conversation, unsent}: ConversationRowProps): ReactElement {
  const {t} = useTranslation('chat');
  const navigation = useAppNavigation();
  // The preview of a call or an invoice changes when its feature registers.
  useAddOns();
  const {id, peer, lastMessage, unreadCount} = conversation;
  const mine = lastMessage?.senderId !== peer.id;
  const stored = lastMessage && {
    text: previewText(lastMessage, mine),
    status: mine && lastMessage.kind !== 'call' ? statusOf(lastMessage, conversation) : null,
  };
  const last = unsent
    ? {text: unsent.payload.body ?? t('photo'), status: statusOfUnsent(unsent)}
    : stored;
  const time = unsent?.createdAt ?? conversation.lastMessageAt;
  const tone = unreadCount > 0 ? 'ink' : 'muted';

  return (
    <ListRow
      testID="conversation"
      leading={<Avatar name={nameOf(peer)} photoUrl={peer.photoUrl} size={48} />}
      title={nameOf(peer)}
      subtitle={
        <View className="flex-row items-center gap-1">
          {last?.status && <Ticks status={last.status} />}
          <Text variant="label" weight="regular" tone={tone} numberOfLines={1} className="flex-1">
            {last?.text}
          </Text>
        </View>
      }
      trailing={
        <>
          <Text variant="caption">{time && formatRecent(time)}</Text>
          <View className="min-h-5">
            {unreadCount > 0 && (
              <View
                role="img"
                aria-label={t('unread', {count: unreadCount})}
                className="min-w-5 items-center rounded-full bg-primary px-1.5 py-0.5">
                <Text variant="caption" weight="semibold" tone="on-primary">
                  {unreadCount}
                </Text>
              </View>
            )}
          </View>
        </>
      }
      onPress={() => navigation.navigate('Conversation', {conversationId: id})}
    />
  );
}
