import {ErrorNotice, Text} from '@components/ui';
import {useOnline} from '@services/connectivity';
import {useOutboxItems} from '@services/outbox';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useMemo, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Chat} from '../../data/cache';
import {loadOlder} from '../../data/chats';
import {outgoingMessage} from '../../data/sending';
import {timelineOf, type Entry} from '../../domain/timeline';
import {Bubble} from './Bubble';
import type {PaymentActions} from './PaymentCardView';

const STAY_AT_BOTTOM = {startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2};
const NEAR_END = 48;
const CONTENT = {paddingVertical: 8};

interface MessageListProps {
  chat: Chat;
  paymentActions: PaymentActions;
  onOptions: (entry: Entry) => void;
}

export function MessageList({
  chat: {conversation, thread},
  paymentActions,
  onOptions,
}: MessageListProps): ReactElement {
  const {t} = useTranslation('chat');
  const online = useOnline();
  const unsent = useOutboxItems(outgoingMessage);
  const entries = useMemo(
    () => timelineOf(conversation, thread.messages, unsent),
    [conversation, thread.messages, unsent],
  );
  const older = useMutation({mutationFn: () => loadOlder(conversation.id)});
  const list = useRef<FlashListRef<Entry>>(null);
  const atEnd = useRef(true);

  // What the user has just written is shown, however far up she had scrolled.
  const last = entries.at(-1);
  const justWritten = last?.status === 'pending' ? last.key : undefined;
  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd({animated: false});
  }, [justWritten]);

  if (entries.length === 0) {
    return (
      <View className="flex-1 items-center justify-center px-10">
        <Text tone="muted" className="text-center">
          {t('noMessages')}
        </Text>
      </View>
    );
  }

  return (
    <View
      className="flex-1"
      // The keyboard or a growing composer must not cover the latest message.
      onLayout={() => atEnd.current && list.current?.scrollToEnd({animated: false})}>
      <FlashList
        // The list opens at its end only when it mounts, so it starts again with the first fetch.
        key={thread.syncedSeq > 0 ? 'fetched' : 'preview'}
        ref={list}
        testID="messages"
        tabIndex={0}
        data={entries}
        keyExtractor={entry => entry.key}
        getItemType={entry =>
          entry.message?.kind ?? (entry.unsent?.payload.photo ? 'image' : 'text')
        }
        renderItem={({item}) => (
          <Bubble
            entry={item}
            peer={conversation.peer}
            paymentActions={paymentActions}
            onOptions={onOptions}
          />
        )}
        maintainVisibleContentPosition={STAY_AT_BOTTOM}
        contentContainerStyle={CONTENT}
        keyboardShouldPersistTaps="handled"
        onScroll={({nativeEvent: {contentOffset, contentSize, layoutMeasurement}}) => {
          atEnd.current =
            contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_END;
        }}
        onStartReachedThreshold={0.5}
        onStartReached={() => {
          if (thread.hasOlder && online && !older.isPending) older.mutate();
        }}
        ListHeaderComponent={
          thread.hasOlder ? (
            <View className="px-3 py-2">
              {older.error ? (
                <ErrorNotice error={older.error} onRetry={() => older.mutate()} />
              ) : (
                <Text variant="caption" className="text-center">
                  {t(online ? 'loadingOlder' : 'olderOffline')}
                </Text>
              )}
            </View>
          ) : null
        }
      />
    </View>
  );
}
