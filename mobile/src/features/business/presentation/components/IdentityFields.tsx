import {BUSINESS_CATEGORIES} from '@amps/core';
import {FormSelect, FormText} from '@components/form';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {BusinessForm} from '../useBusinessForm';

/** What a business needs before its first invoice. */
export function IdentityFields({control}: Pick<BusinessForm, 'control'>): ReactElement {
  const {t} = useTranslation('business');
  const category = useWatch({control, name: 'category'});
  const options: {value: string; label: string}[] = BUSINESS_CATEGORIES.map(value => ({
    value,
    label: t(`categories.${value}`),
  }));
  if (category && !options.some(option => option.value === category)) {
    options.push({value: category, label: category});
  }
  return (
    <>
      <FormText control={control} name="name" label={t('fields.name')} autoCapitalize="words" />
      <FormSelect
        control={control}
        name="category"
        label={t('fields.category')}
        options={options}
      />
      <FormText
        control={control}
        name="invoicePrefix"
        label={t('fields.invoicePrefix')}
        hint={t('prefixHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
