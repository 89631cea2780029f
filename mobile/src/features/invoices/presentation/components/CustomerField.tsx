import {foldText, phoneToText, type Customer} from '@amps/core';
import {TextField} from '@components/form';
import {Avatar, Card, ListRow} from '@components/ui';
import {useCustomerSearch} from '@features/business';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {InvoiceForm} from '../useInvoiceForm';

const SUGGESTIONS = 3;

export function namesakesOf(name: string, customers: Customer[]): Customer[] {
  return customers.filter(customer => foldText(customer.name) === foldText(name.trim()));
}

/** A name to type, with matching customers beneath. A name that matches nobody is a new customer. */
export function CustomerField({
  form: {control},
  fixed,
}: {
  form: InvoiceForm;
  fixed: boolean;
}): ReactElement {
  const {t} = useTranslation('invoices');
  const {field: name, fieldState} = useController({control, name: 'customerName'});
  const {field: id} = useController({control, name: 'customerId'});
  const {customers} = useCustomerSearch(name.value);
  const namesakes = namesakesOf(name.value, customers);
  const settled = fixed || id.value !== '' || namesakes.length === 1;
  const isNew = !settled && name.value.trim() !== '' && namesakes.length === 0;
  const suggestions = namesakes.length > 1 ? namesakes : customers.slice(0, SUGGESTIONS);
  function choose(customerName: string, customerId: string): void {
    id.onChange(customerId);
    name.onChange(customerName);
  }
  return (
    <View className="gap-2">
      <TextField
        ref={name.ref}
        label={t('editor.customer')}
        autoCapitalize="words"
        editable={!fixed}
        value={name.value}
        onChange={text => choose(text, '')}
        error={fieldState.error?.message}
        hint={isNew ? t('editor.newCustomer') : undefined}
      />
      {!settled && suggestions.length > 0 && (
        <Card className="py-0">
          {suggestions.map(customer => (
            <ListRow
              plain
              key={customer.id}
              title={customer.name}
              subtitle={customer.phone ? phoneToText(customer.phone) : customer.email}
              leading={<Avatar name={customer.name} size={32} />}
              onPress={() => choose(customer.name, customer.id)}
            />
          ))}
        </Card>
      )}
    </View>
  );
}
