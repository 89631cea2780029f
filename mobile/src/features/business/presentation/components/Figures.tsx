import type {Dashboard} from '@amps/core';
import {Hero, LargeMoney, Notice, Text, Tile, useMoneyText} from '@components/ui';
import {useAppNavigation} from '@navigation/routes';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

export function Figures({dashboard}: {dashboard: Dashboard}): ReactElement {
  const {t} = useTranslation('business');
  const navigation = useAppNavigation();
  const moneyText = useMoneyText();
  const {currency, outstanding, overdue, paidThisMonth, expensesThisMonthMinor} = dashboard;
  return (
    <View className="gap-3">
      <Hero label={t('dashboard.outstanding')}>
        <LargeMoney
          testID="outstanding"
          minor={outstanding.totalMinor}
          currency={currency}

          tone="on-hero"
        />
        <Text variant="label" weight="regular" tone="on-hero-muted">
          {t('dashboard.unpaid', {count: outstanding.count})}
        </Text>
      </Hero>
      {overdue.count > 0 && (
        <Notice
          tone="warning"
          message={t('dashboard.overdue', {
            count: overdue.count,
            amount: moneyText(overdue.totalMinor, currency),
          })}
          action={{
            label: t('dashboard.seeOverdue'),
            onPress: () => navigation.navigate('Invoices', {status: 'overdue'}),
          }}
        />
      )}
      <View className="flex-row flex-wrap gap-3">
        <Tile
          icon={ArrowDownLeft}
          tone="success"
          label={t('dashboard.paid')}
          value={moneyText(paidThisMonth.totalMinor, currency)}
          onPress={() => navigation.navigate('Invoices', {status: 'paid'})}
        />
        <Tile
          icon={ArrowUpRight}
          tone="danger"
          label={t('dashboard.expenses')}
          value={moneyText(expensesThisMonthMinor, currency)}
          onPress={() => navigation.navigate('Records')}
        />
      </View>
    </View>
  );
}
