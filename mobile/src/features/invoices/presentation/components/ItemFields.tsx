import {INVOICE_MAX_ITEMS} from '@amps/core';
import {FormAmount, FormText} from '@components/form';
import {Button, Card, IconButton, Text} from '@components/ui';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BLANK_ITEM, type InvoiceForm} from '../useInvoiceForm';

export function ItemFields({
  form: {control},
  currency,
}: {
  form: InvoiceForm;
  currency: string;
}): ReactElement {
  const {t} = useTranslation('invoices');
  const {fields, append, remove} = useFieldArray({control, name: 'items'});
  return (
    <>
      {fields.map((field, index) => (
        <Card key={field.id} className="gap-3">
          {fields.length > 1 && (
            <View className="-my-2 -mr-2 flex-row items-center justify-between">
              <Text variant="overline">{t('editor.item', {number: index + 1})}</Text>
              <IconButton
                icon={X}
                label={t('editor.removeItem', {number: index + 1})}
                onPress={() => remove(index)}
              />
            </View>
          )}
          <FormText
            control={control}
            name={`items.${index}.description`}
            label={t('editor.description')}
          />
          <View className="flex-row flex-wrap gap-3">
            <View className="grow basis-20">
              <FormText
                control={control}
                name={`items.${index}.quantity`}
                label={t('editor.quantity')}
                inputMode="decimal"
              />
            </View>
            <View className="grow-[3] basis-40">
              <FormAmount
                control={control}
                name={`items.${index}.unitPriceMinor`}
                label={t('editor.unitPrice')}
                currency={currency}
              />
            </View>
          </View>
        </Card>
      ))}
      {fields.length < INVOICE_MAX_ITEMS ? (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('editor.addItem')}
          onPress={() => append(BLANK_ITEM)}
        />
      ) : (
        <Text variant="caption">{t('editor.full', {limit: INVOICE_MAX_ITEMS})}</Text>
      )}
    </>
  );
}
