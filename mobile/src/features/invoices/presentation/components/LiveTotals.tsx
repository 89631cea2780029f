import {INVOICE_WORDS, MAX_AMOUNT_MINOR} from '@amps/core';
import {Money, Notice, Text, useMoneyText} from '@components/ui';
import {useLanguage} from '@i18n';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {typedTotals, type InvoiceForm} from '../useInvoiceForm';

export function LiveTotals({
  form: {control},
  currency,
}: {
  form: InvoiceForm;
  currency: string;
}): ReactElement {
  const {t} = useTranslation('invoices');
  const words = INVOICE_WORDS[useLanguage()];
  const moneyText = useMoneyText();
  const [items, taxRatePct] = useWatch({control, name: ['items', 'taxRatePct']});
  const {subtotalMinor, taxMinor, totalMinor} = typedTotals(items, taxRatePct, currency);
  if (totalMinor > MAX_AMOUNT_MINOR)
    return <Notice tone="danger" message={t('problems.invoice_too_large')} />;
  return (
    <View className="rounded-control bg-hero px-4 py-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="overline" tone="on-hero-muted">
          {words.total}
        </Text>
        <Money
          testID="invoice-total"
          minor={totalMinor}
          currency={currency}
          variant="heading"
          tone="on-hero"
        />
      </View>
      {taxMinor > 0 && (
        <Text variant="caption" tone="on-hero-muted" tabular className="text-right">
          {t('editor.sum', {
            subtotal: moneyText(subtotalMinor, currency),
            tax: moneyText(taxMinor, currency),
          })}
        </Text>
      )}
    </View>
  );
}
