import {checkServerMode, queryClient, useSandbox, useServerTrouble} from '@api';
import {Icon, Text} from '@components/ui';
import {recheckConnectivity, useOnline} from '@services/connectivity';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

function retry(): void {
  recheckConnectivity();
  checkServerMode();
  void queryClient.refetchQueries({type: 'active'});
}

/** What holds for every screen: play money, no connection, or a server that does not answer. */
export function StatusStrips(): ReactElement {
  const {t} = useTranslation();
  const sandbox = useSandbox();
  const online = useOnline();
  const struggling = useServerTrouble(state => state.struggling);
  return (
    <View aria-live="polite">
      {sandbox && (
        <View className="bg-accent-soft px-5 py-0.5">
          <Text
            variant="caption"
            weight="semibold"
            tone="accent"
            maxFontSizeMultiplier={1.3}
            className="text-center">
            {t('sandbox')}
          </Text>
        </View>
      )}
      {(!online || struggling) && (
        <View
          testID="connection-banner"
          className="flex-row items-center gap-2 bg-warning-soft pl-5 pr-2">
          <Icon icon={online ? Hourglass : WifiOff} tone="warning" size={18} />
          <Text variant="label" tone="warning" className="flex-1 py-1">
            {t(online ? 'unreachable' : 'offline')}
          </Text>
          <Pressable
            role="button"
            onPress={retry}
            className="min-h-11 justify-center px-3 active:opacity-60">
            <Text variant="label" tone="warning" className="underline">
              {t('reconnect')}
            </Text>
          </Pressable>
        </View>
      )}
    </View>
  );
}
