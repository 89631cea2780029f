import type {Business, InvoiceQuery} from '@amps/core';
import {Chips} from '@components/filters';
import {Avatar, Button, EmptyState, LedgerRow, Money, QueryList, Screen} from '@components/ui';
import {WithBusiness} from '@features/business';
import {useAppNavigation, type ScreenProps} from '@navigation/routes';
import {formatDate} from '@utils/dates';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useInvoices} from '../../data/queries';
import type {ShownInvoice} from '../../domain/queued';
import {InvoiceStatusPill} from '../components/InvoiceStatusPill';

const STATUSES = ['draft', 'sent', 'overdue', 'paid', 'void'] as const;

export function InvoicesScreen({route}: ScreenProps<'Invoices'>): ReactElement {
  const {t} = useTranslation('invoices');
  return (
    <WithBusiness title={t('title')}>
      {business => <List business={business} {...route.params} />}
    </WithBusiness>
  );
}

function List({
  business,
  customerId,
  status: firstStatus,
}: Pick<InvoiceQuery, 'status' | 'customerId'> & {business: Business}): ReactElement {
  const {t} = useTranslation('invoices');
  const {t: tc} = useTranslation();
  const navigation = useAppNavigation();
  const [status, setStatus] = useState(firstStatus);
  const {query, shown} = useInvoices(business, {status, customerId});
  const options = [
    {value: undefined, label: tc('all')},
    ...STATUSES.map(value => ({value, label: t(`statuses.${value}`)})),
  ];
  const add = (): void => navigation.navigate('InvoiceEditor');
  return (
    <Screen
      title={t('title')}
      scroll={false}
      padded={false}
      actions={<Button size="pill" icon={Plus} label={t('add')} onPress={add} className="mr-3" />}>
      <QueryList
        query={query}
        items={shown}
        keyOf={({invoice}) => invoice.clientId}
        header={<Chips label={t('status')} options={options} value={status} onChange={setStatus} />}
        empty={
          <EmptyState
            icon={FileText}
            title={t(status ? 'noMatch' : 'none')}
            message={t('purpose')}
            action={{label: t('editor.new'), onPress: add}}
          />
        }
        renderItem={item => <Row shown={item} />}
      />
    </Screen>
  );
}

function Row({shown}: {shown: ShownInvoice}): ReactElement {
  const {t} = useTranslation('invoices');
  const navigation = useAppNavigation();
  const {clientId, customer, number, dueDate, paidDate, totalMinor, currency} = shown.invoice;
  const when = t(paidDate ? 'paidOn' : 'dueOn', {date: formatDate(paidDate ?? dueDate)});
  return (
    <LedgerRow
      testID="invoice-row"
      title={customer.name}
      titleIsName
      leading={<Avatar name={customer.name} size={40} />}
      amount={<Money minor={totalMinor} currency={currency} />}
      detail={number ? `${number}\n${when}` : when}
      status={<InvoiceStatusPill shown={shown} />}
      onPress={() => navigation.navigate('InvoiceDetail', {invoiceId: clientId})}
    />
  );
}
