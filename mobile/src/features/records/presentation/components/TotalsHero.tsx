import type {RecordTotals} from '@amps/core';
import {Hero, LargeMoney, Money, Text} from '@components/ui';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

export function TotalsHero({totals, unsent}: {totals: RecordTotals; unsent: number}): ReactElement {
  const {t} = useTranslation('records');
  const {currency, incomeMinor, expenseMinor, profitMinor} = totals;
  const parts = [
    {id: 'income', label: t('totals.income'), minor: incomeMinor},
    {id: 'expenses', label: t('totals.expenses'), minor: expenseMinor},
  ];
  return (
    <Hero label={t('totals.net')}>
      <LargeMoney
        testID="records-net"
        minor={profitMinor}
        currency={currency}

        tone="on-hero"
      />
      <View className="mt-2 flex-row flex-wrap gap-x-6 gap-y-2">
        {parts.map(({id, label, minor}) => (
          <View key={id} className="max-w-full">
            <Text variant="caption" tone="on-hero-muted">
              {label}
            </Text>
            <Money
              testID={`records-${id}`}
              minor={minor}
              currency={currency}
              weight="semibold"
              tone="on-hero"
            />
          </View>
        ))}
      </View>
      {unsent > 0 && (
        <Text variant="caption" tone="on-hero-muted" className="mt-2">
          {t('totals.unsent', {count: unsent})}
        </Text>
      )}
    </Hero>
  );
}
