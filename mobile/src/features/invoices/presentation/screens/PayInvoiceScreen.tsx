import {invoiceRefusal, type Bill} from '@amps/core';
import {
  Button,
  Hero,
  LargeMoney,
  Notice,
  QueryView,
  Screen,
  Text,
  useMoneyText,
} from '@components/ui';
import {PaymentSheet, useSpendingCheck, type PaymentOrder} from '@features/payments';
import {useAppNavigation, type ScreenProps} from '@navigation/routes';
import {useOnline} from '@services/connectivity';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {refreshInvoices} from '../../data/cache';
import {useBill} from '../../data/queries';
import {InvoiceLines} from '../components/InvoiceLines';
import {BillStatusPill} from '../components/InvoiceStatusPill';

export function PayInvoiceScreen({route}: ScreenProps<'PayInvoice'>): ReactElement {
  const {t} = useTranslation('invoices');
  const query = useBill(route.params.invoiceId);
  if (query.data) return <Payment bill={query.data} />;
  return (
    <Screen title={t('one')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

/** Fixed when Pay is tapped, so that what is approved is the total that was on the screen. */
function orderFor({id, totalMinor: amountMinor, currency, seller}: Bill): PaymentOrder {
  return {
    action: 'invoice_payment',
    target: id,
    amountMinor,
    currency,
    path: `/invoices/${id}/pay`,
    body: {amountMinor, currency},
    partyName: seller.name,
  };
}

function Payment({bill}: {bill: Bill}): ReactElement {
  const {t} = useTranslation('invoices');
  const navigation = useAppNavigation();
  const online = useOnline();
  const amount = useMoneyText()(bill.totalMinor, bill.currency);
  const [order, setOrder] = useState<PaymentOrder | null>(null);
  const spending = useSpendingCheck('transfers', bill.currency, bill.totalMinor);
  const refusal = invoiceRefusal(bill, 'pay');
  const {transactionId} = bill;
  const footer = refusal ? (
    transactionId && (
      <Button
        label={t('receipt')}
        onPress={() => navigation.navigate('Receipt', {transactionId})}
      />
    )
  ) : (
    <>
      <Text variant="caption" tone={spending.error ? 'danger' : 'muted'}>
        {spending.error ?? spending.hint}
      </Text>
      <Button
        label={t('pay.fromWallet', {amount})}
        disabled={!online || Boolean(spending.error)}
        onPress={() => setOrder(orderFor(bill))}
      />
      <Button
        variant="ghost"
        size="pill"
        label={t('pay.byMobileMoney')}
        disabled={!online}
        onPress={() => navigation.navigate('PaymentPage', {invoiceId: bill.id})}
      />
    </>
  );
  return (
    <Screen title={bill.number ?? t('one')} onRefresh={refreshInvoices} footer={footer}>
      <Hero label={t('total')}>
        <LargeMoney minor={bill.totalMinor} currency={bill.currency} tone="on-hero" />
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text tone="on-hero-muted" className="shrink">
            {bill.seller.name}
          </Text>
          <BillStatusPill status={bill.status} />
        </View>
      </Hero>
      {refusal && (
        <Notice
          tone={bill.status === 'paid' ? 'success' : 'neutral'}
          message={t(bill.status === 'paid' ? 'pay.paid' : 'pay.void')}
        />
      )}
      {!refusal && bill.paymentPending && <Notice tone="warning" message={t('pay.otherPending')} />}
      <InvoiceLines invoice={bill} />
      <PaymentSheet
        order={order}
        rows={[{label: t('one'), value: bill.number ?? ''}]}
        warnings={bill.paymentPending ? [t('pay.otherPending')] : []}
        onClose={() => setOrder(null)}
        onRefused={refreshInvoices}
        onPaid={transaction => {
          refreshInvoices();
          navigation.replace('Receipt', {transactionId: transaction.id});
        }}
      />
    </Screen>
  );
}
