import {
  contactPhoneFromText,
  customerFieldsSchema,
  type Business,
  type Customer,
  type CustomerFields,
  type Person,
} from '@amps/core';
import {api} from '@api';
import {FormText, useLeaveGuard, useZodForm} from '@components/form';
import {Button, confirm, ErrorNotice, IconButton, QueryView, Screen} from '@components/ui';
import {useAppNavigation, type ScreenProps} from '@navigation/routes';
import {useOnline} from '@services/connectivity';
import {newId} from '@services/ids';
import {useMutation} from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {refreshCustomers, useCustomer} from '../../data/customers';
import {LinkedUser} from '../components/LinkedUser';
import {WithBusiness} from '../components/WithBusiness';

export function CustomerEditorScreen({route}: ScreenProps<'CustomerEditor'>): ReactElement {
  const {t} = useTranslation('business');
  const query = useCustomer(route.params?.customerId);
  const customer = query.data;
  const title = t(route.params ? 'customers.one' : 'customers.new');
  if (customer === undefined) {
    return (
      <Screen title={title}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <WithBusiness title={title}>
      {business => <Editor title={title} business={business} customer={customer} />}
    </WithBusiness>
  );
}

interface EditorProps {
  title: string;
  business: Business;
  customer: Customer | null;
}

function Editor({title, business, customer}: EditorProps): ReactElement {
  const {t} = useTranslation('business');
  const {t: tc} = useTranslation();
  const navigation = useAppNavigation();
  const online = useOnline();
  const [clientId] = useState(newId);
  const form = useZodForm(
    customerFieldsSchema.refine(
      ({phone}) => !phone || contactPhoneFromText(phone, business.country),
      {
        path: ['phone'],
        message: 'business:badPhone',
      },
    ),
    {
      name: customer?.name ?? '',
      phone: customer?.phone ?? '',
      email: customer?.email ?? '',
      userId: customer?.userId ?? null,
    },
    {email: t('badEmail')},
  );
  const leave = useLeaveGuard(form.formState.isDirty);
  function onSuccess(): void {
    refreshCustomers();
    leave(() => navigation.goBack());
  }
  const save = useMutation({
    mutationFn: (fields: CustomerFields) =>
      customer
        ? api.put(`/customers/${customer.id}`, fields)
        : api.post('/customers', {...fields, clientId}),
    onSuccess,
  });
  const remove = useMutation({
    mutationFn: (id: string) => api.delete(`/customers/${id}`),
    onSuccess,
  });

  async function askToRemove({id, name}: Customer): Promise<void> {
    const question = {
      title: t('customers.deleteAsk', {name}),
      confirmLabel: tc('delete'),
      destructive: true,
    };
    if (await confirm(question)) remove.mutate(id);
  }
  function link(person: Person | null): void {
    form.setValue('userId', person?.id ?? null, {shouldDirty: true});
    if (person && !form.getValues('name'))
      form.setValue('name', person.displayName, {shouldValidate: true});
  }
  return (
    <Screen
      title={title}
      actions={
        customer && (
          <IconButton
            icon={Trash}
            tone="danger"
            label={tc('delete')}
            disabled={!online}
            onPress={() => askToRemove(customer)}
          />
        )
      }
      footer={
        <>
          <ErrorNotice error={save.error ?? remove.error} />
          <Button
            label={tc('save')}
            disabled={!online}
            loading={save.isPending}
            onPress={form.handleSubmit(fields => save.mutate(fields))}
          />
        </>
      }>
      <FormText
        control={form.control}
        name="name"
        label={t('customers.name')}
        autoCapitalize="words"
      />
      <FormText control={form.control} name="phone" label={t('customers.phone')} inputMode="tel" />
      <FormText
        control={form.control}
        name="email"
        label={t('customers.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <LinkedUser userId={form.watch('userId')} onChange={link} />
      {customer && (
        <Button
          variant="ghost"
          icon={FileText}
          label={t('customers.invoices')}
          onPress={() => navigation.navigate('Invoices', {customerId: customer.id})}
        />
      )}
    </Screen>
  );
}
