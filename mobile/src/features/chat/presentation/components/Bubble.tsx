import type {Person} from '@amps/core';
import {problemText} from '@api';
import {Button, Text} from '@components/ui';
import {Photo} from '@features/media';
import {outbox} from '@services/outbox';
import {formatDay, formatTime} from '@utils/dates';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {Entry} from '../../domain/timeline';
import {useAddOns} from '../addOns';
import {LinkedText} from './LinkedText';
import {PaymentCardView, type PaymentActions} from './PaymentCardView';
import {Ticks} from './Ticks';

const PHOTO_WIDTH = 230;

interface BubbleProps {
  entry: Entry;
  peer: Person;
  paymentActions: PaymentActions;
  onOptions: (entry: Entry) => void;
}

function BubblePhoto({entry: {message, unsent}}: {entry: Entry}): ReactElement | null {
  const {t} = useTranslation('chat');
  const source = message?.mediaUrl ?? unsent?.payload.photo;
  if (!source) return null;
  // The space is kept before the photo loads, so the conversation does not jump.
  const size = message?.details ?? unsent?.payload.photo;
  const ratio = Math.min(Math.max(Number(size?.width) / Number(size?.height) || 1, 0.75), 2);
  return (
    <Photo
      source={source}
      size="thumb"
      label={t('photo')}
      zoomable
      style={{width: PHOTO_WIDTH, height: PHOTO_WIDTH / ratio, borderRadius: 10}}
    />
  );
}

function Failure({entry: {unsent}}: {entry: Entry}): ReactElement | null {
  const {t} = useTranslation('chat');
  if (!unsent || unsent.state === 'pending') return null;
  return (
    <View className="mt-1 max-w-[85%] flex-row items-center gap-2">
      {unsent.problem && (
        <Text variant="caption" tone="danger" className="shrink text-right">
          {problemText(unsent.problem)}
        </Text>
      )}
      <Button
        size="pill"
        variant="danger"
        label={t('retry')}
        onPress={() => outbox.retry(unsent.id)}
      />
    </View>
  );
}

export function Bubble({entry, peer, paymentActions, onOptions}: BubbleProps): ReactElement {
  const {t} = useTranslation('chat');
  const {message, mine, status, body} = entry;
  const Card = useAddOns(addOns => message && addOns[message.kind]?.Card);
  const isCard = Boolean(Card ?? message?.payment);
  const isText = !isCard && !(message?.mediaUrl ?? entry.unsent?.payload.photo);
  const hasTicks = mine && message?.kind !== 'call';
  const ground = mine && !isCard ? 'border-accent/20 bg-accent-soft' : 'border-line bg-card';
  const spacing = isCard ? 'w-[270px] gap-1 p-3' : isText ? 'px-3 py-1.5' : 'gap-1 p-1.5';
  const showOptions = (): void => onOptions(entry);

  return (
    <View className="px-3 py-0.5">
      {entry.startsDay && (
        <Text variant="caption" weight="semibold" className="self-center py-3">
          {formatDay(entry.createdAt)}
        </Text>
      )}
      <View testID="message" className={mine ? 'items-end' : 'items-start'}>
        <Pressable
          // A bubble with buttons of its own must leave them within a screen reader's reach.
          accessible={isText}
          accessibilityHint={t('options')}
          onPress={showOptions}
          onLongPress={showOptions}
          className={`min-h-11 max-w-[85%] rounded-card border ${ground} ${spacing} ${mine ? 'rounded-br-md' : 'rounded-bl-md'} active:border-muted`}>
          <BubblePhoto entry={entry} />
          {Card && message ? (
            <Card message={message} mine={mine} peer={peer} />
          ) : body ? (
            <LinkedText text={body} />
          ) : null}
          {message?.payment && (
            <View className={body ? 'mt-1 border-t border-line pt-2' : ''}>
              <PaymentCardView
                message={message}
                mine={mine}
                actions={paymentActions}
                onLongPress={showOptions}
              />
            </View>
          )}
          <View
            accessible={!isText}
            accessibilityActions={[{name: 'activate', label: t('options')}]}
            onAccessibilityAction={showOptions}
            className="flex-row items-center justify-end gap-1">
            <Text variant="caption">{formatTime(entry.createdAt)}</Text>
            {hasTicks && (entry.lastOfMine || entry.unsent) && (
              <Text aria-hidden variant="caption" tone={status === 'failed' ? 'danger' : 'muted'}>
                · {t(`status.${status}`)}
              </Text>
            )}
            {hasTicks && <Ticks status={status} />}
          </View>
        </Pressable>
        <Failure entry={entry} />
      </View>
    </View>
  );
}
