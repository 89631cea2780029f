import {Avatar, Text} from '@components/ui';
import {useNow} from '@utils/useNow';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {durationText} from '../../domain/progress';
import type {LiveCall} from '../hooks/useCall';
import {Room} from './Room';

function Timer({since}: {since: number}): ReactElement {
  const seconds = Math.max(0, Math.floor((useNow(500) - since) / 1000));
  return (
    <Text role="timer" tone="on-hero" weight="semibold" tabular>
      {durationText(seconds)}
    </Text>
  );
}

/** The dark card: who is on the line, how the call stands, and the video if there is any. */
export function CallStage({live}: {live: LiveCall}): ReactElement {
  const {t} = useTranslation('calls');
  const {call, status, orders, connectedAt, over} = live;
  const video = Boolean(orders && (orders.camera || orders.peerSignal?.camera));
  return (
    <View className="grow justify-center overflow-hidden rounded-hero bg-hero">
      <View className="items-center gap-2 p-5">
        {call && !video && (
          <Avatar name={call.peer.displayName} photoUrl={call.peer.photoUrl} size={96} />
        )}
        {call && (
          <Text
            variant="title"
            tone="on-hero"
            numberOfLines={3}
            maxFontSizeMultiplier={1.4}
            className="text-center">
            {call.peer.displayName}
          </Text>
        )}
        <Text role="status" aria-live="polite" tone="on-hero-muted" className="text-center">
          {t(`status.${status ?? 'connecting'}`)}
        </Text>
        {connectedAt !== null && !over && <Timer since={connectedAt} />}
      </View>
      {call && orders && (
        // Without video the page shrinks to a line, and stays mounted to play the sound.
        <View aria-hidden={!video} className={video ? 'min-h-48 grow' : 'h-px opacity-0'}>
          <Room call={call} orders={orders} onReport={live.onReport} />
        </View>
      )}
    </View>
  );
}
