import {invoiceRefusal, type Business} from '@amps/core';
import {Hero, IconButton, LargeMoney, Notice, Screen, Text} from '@components/ui';
import {useAppNavigation, type ScreenProps} from '@navigation/routes';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {refreshInvoices} from '../../data/cache';
import type {ShownInvoice} from '../../domain/queued';
import {InvoiceActions} from '../components/InvoiceActions';
import {InvoiceLines} from '../components/InvoiceLines';
import {InvoiceStatusPill} from '../components/InvoiceStatusPill';
import {PaymentLink} from '../components/PaymentLink';
import {SendButtons} from '../components/SendButtons';
import {UnsentNotice} from '../components/UnsentNotice';
import {WithInvoice} from '../components/WithInvoice';

export function InvoiceDetailScreen({route}: ScreenProps<'InvoiceDetail'>): ReactElement {
  const {t} = useTranslation('invoices');
  return (
    <WithInvoice title={t('one')} invoiceId={route.params.invoiceId}>
      {(shown, business) => <Detail shown={shown} business={business} />}
    </WithInvoice>
  );
}

function Detail({shown, business}: {shown: ShownInvoice; business: Business}): ReactElement {
  const {t} = useTranslation('invoices');
  const {t: tc} = useTranslation();
  const navigation = useAppNavigation();
  const {invoice, unsent} = shown;
  const open = !invoiceRefusal(invoice, 'pay');
  const sendable = !invoiceRefusal(invoice, 'send') && (!unsent || unsent.state === 'pending');
  const edit = (): void => navigation.navigate('InvoiceEditor', {invoiceId: invoice.clientId});
  return (
    <Screen
      title={invoice.number ?? t('one')}
      onRefresh={refreshInvoices}
      actions={
        !invoiceRefusal(invoice, 'edit') && (
          <IconButton icon={Pencil} label={tc('edit')} onPress={edit} />
        )
      }
      footer={sendable && <SendButtons shown={shown} />}>
      <Hero label={t('total')}>
        <LargeMoney
          testID="invoice-amount"
          minor={invoice.totalMinor}
          currency={invoice.currency}

          tone="on-hero"
        />
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text tone="on-hero-muted" className="shrink">
            {invoice.customer.name}
          </Text>
          <View testID="invoice-status">
            <InvoiceStatusPill shown={shown} />
          </View>
        </View>
      </Hero>
      {unsent && <UnsentNotice shown={shown} unsent={unsent} />}
      {open && invoice.paymentPending && <Notice tone="warning" message={t('beingPaid')} />}
      {invoice.paidVia && <Notice tone="success" message={t(`paidVia.${invoice.paidVia}`)} />}
      {open && sendable && invoice.paymentLinkUrl && (
        <PaymentLink invoice={shown.stored ?? invoice} url={invoice.paymentLinkUrl} />
      )}
      <InvoiceLines invoice={invoice} />
      <InvoiceActions business={business} shown={shown} />
    </Screen>
  );
}
