import {Icon, Text} from '@components/ui';
import {useAppNavigation} from '@navigation/routes';
import {useOnline} from '@services/connectivity';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

const PRIMARY = {
  ground: 'bg-primary active:opacity-80',
  mark: 'on-primary',
  text: 'on-primary',
} as const;
const PLAIN = {
  ground: 'border border-line bg-card active:bg-sunken',
  mark: 'accent',
  text: 'ink',
} as const;

const ACTIONS = [
  {route: 'Send', word: 'send', icon: ArrowUpRight, look: PRIMARY},
  {route: 'AddMoney', word: 'add', icon: Plus, look: PLAIN},
  {route: 'Withdraw', word: 'withdraw', icon: Landmark, look: PLAIN},
] as const;

export function WalletActions(): ReactElement {
  const {t} = useTranslation('wallet');
  const navigation = useAppNavigation();
  const online = useOnline();
  return (
    <View className="flex-row flex-wrap gap-2">
      {ACTIONS.map(({route, word, icon, look}) => (
        <Pressable
          key={route}
          role="button"
          disabled={!online}
          onPress={() => navigation.navigate(route)}
          className={`min-w-[30%] grow items-center justify-center gap-1 rounded-card px-2 py-3 ${look.ground} ${online ? '' : 'opacity-50'}`}>
          <Icon icon={icon} tone={look.mark} />
          <Text variant="label" tone={look.text}>
            {t(`actions.${word}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
