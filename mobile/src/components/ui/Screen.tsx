import {useAppNavigation} from '@navigation/routes';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useRoute} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Settings from 'lucide-react-native/icons/settings';
import {useContext, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {usePullToRefresh} from './usePullToRefresh';

interface HeaderProps {
  /** Without a title there is no header. */
  title?: string;
  subtitle?: string;
  leading?: ReactNode;
  actions?: ReactNode;
  onBack?: () => void;
}

interface ScreenProps extends HeaderProps {
  children?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  scroll?: boolean;
  padded?: boolean;
  onRefresh?: () => unknown;
}

function useIsTab(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

function Header({title, subtitle, leading, actions, onBack}: HeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isTab = useIsTab();
  const hasBack = !isTab && (onBack !== undefined || navigation.canGoBack());
  return (
    <View className={`min-h-14 flex-row items-center gap-1 py-1 pr-2 ${hasBack ? 'pl-2' : 'pl-5'}`}>
      {hasBack && (
        <IconButton icon={ArrowLeft} label={t('back')} onPress={onBack ?? navigation.goBack} />
      )}
      {leading && <View className="mr-2">{leading}</View>}
      <View className="flex-1">
        <Text
          variant={hasBack || leading ? 'heading' : 'title'}
          maxFontSizeMultiplier={1.4}
          numberOfLines={leading ? 1 : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
      {isTab && (
        <IconButton
          icon={Settings}
          label={t('settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      )}
    </View>
  );
}

export function Screen({
  children,
  footer,
  scroll = true,
  padded = true,
  onRefresh,
  ...header
}: ScreenProps): ReactElement {
  const {bottom} = useSafeAreaInsets();
  const isTab = useIsTab();
  const route = useRoute();
  const pull = usePullToRefresh(onRefresh);
  const spacing = padded ? 'gap-4 px-5 pb-5 pt-2' : '';
  return (
    <View
      testID={`screen-${route.name}`}
      className="flex-1 bg-page"
      style={{paddingBottom: isTab ? 0 : bottom}}>
      {header.title !== undefined && <Header {...header} />}
      {scroll ? (
        <ScrollView
          tabIndex={0}
          contentContainerStyle={{flexGrow: 1}}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <RefreshControl {...pull} />}>
          <View className={`grow ${spacing}`}>{children}</View>
        </ScrollView>
      ) : (
        <View className={`flex-1 ${spacing}`}>{children}</View>
      )}
      {footer ? (
        <View className="gap-2 border-t border-line bg-card px-5 py-3">{footer}</View>
      ) : null}
    </View>
  );
}
