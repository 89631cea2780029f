import {Button, Icon, Text, type IconType} from '@components/ui';
import {callAudio} from '@services/callAudio';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {LiveCall, Toggle} from '../hooks/useCall';

const ICONS: Record<Toggle, IconType> = {mute: MicOff, speaker: Volume2, camera: Video};
const TOGGLES: Toggle[] = callAudio.canRoute ? ['mute', 'speaker', 'camera'] : ['mute', 'camera'];

export function CallControls({live}: {live: LiveCall}): ReactElement {
  const {t} = useTranslation('calls');

  if (live.status === 'incoming') {
    return (
      <View className="gap-3">
        <Button label={t('answer')} icon={Phone} loading={live.answering} onPress={live.answer} />
        <Button label={t('decline')} icon={PhoneOff} variant="danger" onPress={live.end} />
      </View>
    );
  }

  return (
    <View className="gap-4">
      <View className="flex-row">
        {TOGGLES.map(name => {
          const on = live.toggles[name];
          return (
            <Pressable
              key={name}
              role="switch"
              aria-checked={on}
              aria-label={t(name)}
              onPress={() => live.toggle(name)}
              className="flex-1 items-center gap-1 active:opacity-70">
              <View
                className={`h-14 w-14 items-center justify-center rounded-full border ${on ? 'border-primary bg-primary' : 'border-line bg-card'}`}>
                <Icon icon={ICONS[name]} tone={on ? 'on-primary' : 'ink'} size={24} />
              </View>
              <Text variant="caption" className="text-center">
                {t(name)}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <Button label={t('hangUp')} icon={PhoneOff} variant="danger" onPress={live.end} />
    </View>
  );
}
