import {Icon, Text} from '@components/ui';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {View} from 'react-native';

export function Wordmark(): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-2">
      <View className="h-10 w-10 items-center justify-center rounded-control bg-primary">
        <Icon icon={Zap} tone="on-primary" solid />
      </View>
      <Text variant="display">Amps</Text>
    </View>
  );
}
