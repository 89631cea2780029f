import {figureToText, INVOICE_WORDS, lineTotal, type Bill} from '@amps/core';
import {Card, DetailRow, Money, Text, useMoneyText} from '@components/ui';
import {useLanguage, useLocale} from '@i18n';
import {formatDate} from '@utils/dates';
import type {ReactElement} from 'react';
import {View} from 'react-native';

export function InvoiceLines({
  invoice,
}: {
  invoice: Omit<Bill, 'ownerId' | 'customerName'>;
}): ReactElement {
  const words = INVOICE_WORDS[useLanguage()];
  const locale = useLocale();
  const moneyText = useMoneyText();
  const {currency, issueDate, paidDate, notes} = invoice;
  return (
    <Card>
      {invoice.items.map((item, index) => (
        <View key={index} className="mb-2 border-b border-line pb-2">
          <Text>{item.description}</Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-4">
            <Text variant="label" weight="regular" tone="muted" tabular className="shrink">
              {`${figureToText(item.quantity, locale)} × ${moneyText(item.unitPriceMinor, currency)}`}
            </Text>
            <Money minor={lineTotal(item)} currency={currency} variant="label" />
          </View>
        </View>
      ))}
      <DetailRow label={words.subtotal} value={moneyText(invoice.subtotalMinor, currency)} />
      <DetailRow
        label={`${words.tax} (${figureToText(invoice.taxRatePct, locale)}%)`}
        value={moneyText(invoice.taxMinor, currency)}
      />
      <DetailRow label={words.total}>
        <Money minor={invoice.totalMinor} currency={currency} weight="bold" />
      </DetailRow>
      <View className="my-2 border-b border-line" />
      {issueDate && <DetailRow label={words.issued} value={formatDate(issueDate)} />}
      <DetailRow label={words.due} value={formatDate(invoice.dueDate)} />
      {paidDate && <DetailRow label={words.paidOn} value={formatDate(paidDate)} />}
      {notes ? (
        <Text variant="label" weight="regular" selectable className="pt-2">
          {notes}
        </Text>
      ) : null}
    </Card>
  );
}
