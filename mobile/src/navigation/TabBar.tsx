import {Icon, Text, type IconType} from '@components/ui';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useKeyboardOpen} from '@utils/useKeyboardOpen';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {TAB_FEATURES} from './features';
import type {TabName} from './routes';

const ICONS: Record<TabName, IconType> = {
  Chats: MessageCircle,
  Feed: Newspaper,
  Wallet,
  Business: Store,
  Assistant: Sparkles,
};

const useNoBadge = (): number => 0;

interface TabButtonProps {
  name: TabName;
  selected: boolean;
  onPress: () => void;
}

function TabButton({name, selected, onPress}: TabButtonProps): ReactElement {
  const {t} = useTranslation();
  const useBadge = TAB_FEATURES[name].tab?.useBadge ?? useNoBadge;
  const total = useBadge();
  const label = t(`tabs.${name}`);
  const tone = selected ? 'accent' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      aria-label={total ? t('tabBadge', {tab: label, total}) : label}
      onPress={onPress}
      className="min-h-14 flex-1 items-center justify-center gap-0.5 py-1.5 active:opacity-60">
      <View
        className={`h-8 w-14 items-center justify-center rounded-full ${selected ? 'bg-accent-soft' : 'bg-card'}`}>
        <Icon icon={ICONS[name]} tone={tone} />
        {total > 0 && (
          <View className="absolute -top-0.5 left-8 min-w-5 items-center rounded-full bg-primary px-1">
            <Text
              weight="semibold"
              tone="on-primary"
              allowFontScaling={false}
              style={{fontSize: 11, lineHeight: 18}}>
              {total > 99 ? '99+' : total}
            </Text>
          </View>
        )}
      </View>
      {/* Five labels share the width, so they keep their size, as the system's own bars do. */}
      <Text
        weight="semibold"
        tone={tone}
        numberOfLines={1}
        allowFontScaling={false}
        style={{fontSize: 11, lineHeight: 14}}>
        {label}
      </Text>
    </Pressable>
  );
}

export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactElement | null {
  if (useKeyboardOpen()) return null;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-card"
      style={{paddingBottom: insets.bottom}}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as TabName}
          selected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}
