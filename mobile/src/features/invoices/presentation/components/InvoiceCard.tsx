import {invoiceRefusal} from '@amps/core';
import {Button, LargeMoney, Skeleton, Text} from '@components/ui';
import type {ChatCardProps} from '@features/chat';
import {useAppNavigation} from '@navigation/routes';
import {formatDate} from '@utils/dates';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useBill} from '../../data/queries';
import {BillStatusPill} from './InvoiceStatusPill';

export function InvoiceCard({message, mine}: ChatCardProps): ReactElement {
  const {t} = useTranslation('invoices');
  const navigation = useAppNavigation();
  const invoiceId = message.refId ?? '';
  const {data: bill, isLoading} = useBill(invoiceId);
  const payable = !mine && bill !== undefined && !invoiceRefusal(bill, 'pay');
  return (
    <View testID="invoice-card" className="gap-1">
      <Text variant="label" tone="muted">
        {t('numbered', {number: message.body})}
      </Text>
      {isLoading && <Skeleton width={140} height={80} />}
      {bill && (
        <>
          <LargeMoney minor={bill.totalMinor} currency={bill.currency} size={24} />
          <Text variant="label" weight="regular">
            {bill.seller.name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-2">
            <BillStatusPill status={bill.status} />
            {!invoiceRefusal(bill, 'pay') && (
              <Text variant="caption">{t('dueOn', {date: formatDate(bill.dueDate)})}</Text>
            )}
          </View>
        </>
      )}
      <Button
        className="mt-2"
        size="pill"
        variant={payable ? 'primary' : 'secondary'}
        label={t(payable ? 'pay.open' : 'view')}
        onPress={() => navigation.navigate(mine ? 'InvoiceDetail' : 'PayInvoice', {invoiceId})}
      />
    </View>
  );
}
