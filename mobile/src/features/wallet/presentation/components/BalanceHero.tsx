import type {Wallet, WalletBalance} from '@amps/core';
import {Hero, IconButton, LargeFigure, Text} from '@components/ui';
import {useBalanceText, useBalanceVisibility} from '@features/payments';
import {formatAge} from '@utils/dates';
import {useNow} from '@utils/useNow';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

function Age({updatedAt}: {updatedAt: number}): ReactElement {
  const {t} = useTranslation('wallet');
  useNow(30_000);
  return (
    <Text variant="caption" tone="on-hero-muted" className="mt-1">
      {t('balance.age', {age: formatAge(updatedAt)})}
    </Text>
  );
}

function Balance({balance, isMain}: {balance: WalletBalance; isMain: boolean}): ReactElement {
  const {t} = useTranslation('wallet');
  const balanceText = useBalanceText();
  const {currency, availableMinor, heldMinor} = balance;
  const testID = `balance-${currency}`;
  const figure = balanceText(availableMinor, currency);
  return (
    <View className={isMain ? '' : 'mt-2 border-t border-on-hero/20 pt-3'}>
      {isMain ? (
        <LargeFigure testID={testID} text={figure} tone="on-hero" />
      ) : (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="overline" tone="on-hero-muted">
            {currency}
          </Text>
          <Text testID={testID} weight="semibold" tone="on-hero" tabular>
            {figure}
          </Text>
        </View>
      )}
      {heldMinor > 0 && (
        <Text variant="caption" tone="on-hero-muted">
          {t('balance.held', {amount: balanceText(heldMinor, currency)})}
        </Text>
      )}
    </View>
  );
}

interface BalanceHeroProps {
  wallet: Wallet;
  /** When the server last gave these figures, if it cannot be asked now. */
  staleSince?: number;
}

export function BalanceHero({wallet: {balances}, staleSince}: BalanceHeroProps): ReactElement {
  const {t} = useTranslation('wallet');
  const {hidden} = useBalanceVisibility();
  return (
    <Hero
      label={t('balance.label', {currency: balances[0]?.currency})}
      action={
        <IconButton
          icon={hidden ? EyeOff : Eye}
          tone="on-hero"
          label={hidden ? t('balance.show') : t('balance.hide')}
          onPress={() => useBalanceVisibility.setState({hidden: !hidden})}
        />
      }>
      {balances.map((balance, index) => (
        <Balance key={balance.currency} balance={balance} isMain={index === 0} />
      ))}
      {staleSince ? <Age updatedAt={staleSince} /> : null}
    </Hero>
  );
}
