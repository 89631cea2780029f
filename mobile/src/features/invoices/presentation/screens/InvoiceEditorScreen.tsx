import {invoiceFieldsSchema, invoiceTotals, MAX_AMOUNT_MINOR, type Business} from '@amps/core';
import {FormDate, FormText, useLeaveGuard} from '@components/form';
import {Button, DetailRow, ErrorNotice, Screen} from '@components/ui';
import {useCustomerSearch, WithBusiness} from '@features/business';
import {useAppNavigation, type ScreenProps} from '@navigation/routes';
import {newId} from '@services/ids';
import {useMutation} from '@tanstack/react-query';
import {formatDate} from '@utils/dates';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {queueInvoice} from '../../data/outbox';
import {queuedEdit, type ShownInvoice} from '../../domain/queued';
import {CustomerField, namesakesOf} from '../components/CustomerField';
import {ItemFields} from '../components/ItemFields';
import {LiveTotals} from '../components/LiveTotals';
import {WithInvoice} from '../components/WithInvoice';
import {useInvoiceForm, type InvoiceDraft, type InvoiceStart} from '../useInvoiceForm';

export function InvoiceEditorScreen({route}: ScreenProps<'InvoiceEditor'>): ReactElement {
  const {t} = useTranslation('invoices');
  const {invoiceId, prefill = {}} = route.params ?? {};
  if (invoiceId === undefined) {
    return (
      <WithBusiness title={t('editor.new')}>
        {business => <Editor key={JSON.stringify(prefill)} business={business} start={prefill} />}
      </WithBusiness>
    );
  }
  return (
    <WithInvoice title={t('editor.edit')} invoiceId={invoiceId}>
      {(shown, business) => (
        <Editor
          business={business}
          shown={shown}
          start={{...shown.invoice, customerName: shown.invoice.customer.name}}
        />
      )}
    </WithInvoice>
  );
}

interface EditorProps {
  business: Business;
  start: InvoiceStart;
  shown?: ShownInvoice;
}

function Editor({business: {currency}, start, shown}: EditorProps): ReactElement {
  const {t} = useTranslation('invoices');
  const {t: tc} = useTranslation();
  const navigation = useAppNavigation();
  // The version that the form began from. A newer one must show as a conflict, not be overwritten.
  const [original] = useState(shown);
  const [ids] = useState(() => ({invoice: newId(), edit: newId()}));
  const form = useInvoiceForm(currency, start);
  const {customers} = useCustomerSearch(form.watch('customerName'));
  const leave = useLeaveGuard(form.formState.isDirty);
  const status = original?.invoice.status ?? 'draft';

  const save = useMutation({
    mutationFn: ({customerName, customerId, ...rest}: InvoiceDraft) => {
      const customer = customerId
        ? {customerId}
        : {newCustomer: {clientId: newId(), name: customerName}};
      const fields = invoiceFieldsSchema.parse({...rest, ...customer, currency, editId: ids.edit});
      return queueInvoice(
        original
          ? queuedEdit(original, fields, customerName)
          : {clientId: ids.invoice, base: null, fields, customerName, edited: false, send: false},
      );
    },
    onSuccess: () =>
      leave(() =>
        original
          ? navigation.goBack()
          : navigation.replace('InvoiceDetail', {invoiceId: ids.invoice}),
      ),
  });

  function submit(draft: InvoiceDraft): void {
    if (invoiceTotals(draft.items, draft.taxRatePct).totalMinor > MAX_AMOUNT_MINOR) return;
    const [namesake, another] = draft.customerId ? [] : namesakesOf(draft.customerName, customers);
    if (another)
      form.setError('customerName', {message: t('editor.errors.namesakes')}, {shouldFocus: true});
    else save.mutate({...draft, customerId: namesake?.id ?? draft.customerId});
  }
  return (
    <Screen
      title={t(original ? 'editor.edit' : 'editor.new')}
      footer={
        <>
          <ErrorNotice error={save.error} />
          <LiveTotals form={form} currency={currency} />
          <Button label={tc('save')} loading={save.isPending} onPress={form.handleSubmit(submit)} />
        </>
      }>
      <CustomerField form={form} fixed={status !== 'draft'} />
      <ItemFields form={form} currency={currency} />
      <FormText
        control={form.control}
        name="taxRatePct"
        label={t('editor.taxRate')}
        placeholder="0"
        inputMode="decimal"
      />
      {status === 'overdue' ? (
        <DetailRow label={t('editor.dueDate')} value={formatDate(form.getValues('dueDate'))} />
      ) : (
        <FormDate control={form.control} name="dueDate" label={t('editor.dueDate')} />
      )}
      <FormText control={form.control} name="notes" label={t('editor.notes')} multiline />
    </Screen>
  );
}
