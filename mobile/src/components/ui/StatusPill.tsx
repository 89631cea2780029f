import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from './Text';
import {STATUS_TONES, type StatusTone} from './tones';

export function StatusPill({
  label,
  tone = 'neutral',
}: {
  label: string;
  tone?: StatusTone;
}): ReactElement {
  const {ground, text} = STATUS_TONES[tone];
  return (
    <View className="max-w-full flex-row">
      <View className={`shrink rounded-full px-2.5 py-1 ${ground}`}>
        <Text variant="caption" weight="semibold" tone={text}>
          {label}
        </Text>
      </View>
    </View>
  );
}
