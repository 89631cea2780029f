import {bankDestinationSchema, phoneFromText, phoneToText, type Destination} from '@amps/core';
import {Chips} from '@components/filters';
import {FormText, useZodForm} from '@components/form';
import {useUser} from '@store/session';
import type {ReactElement} from 'react';
import {useController, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

interface Draft {
  kind: Destination['kind'];
  phone: string;
  bankName: string;
  bankCode: string;
  accountNumber: string;
  accountName: string;
}

type DestinationForm = UseFormReturn<Draft, unknown, Destination>;

function draftOf(destination: Destination | null): Draft {
  const blank = {phone: '', bankName: '', bankCode: '', accountNumber: '', accountName: ''};
  if (destination?.kind === 'bank') {
    return {...blank, ...destination, bankCode: destination.bankCode ?? ''};
  }
  return {...blank, kind: 'mobile_money', phone: destination ? phoneToText(destination.phone) : ''};
}

function draftSchema(country: string): z.ZodType<Destination, Draft> {
  const phone = z
    .string()
    .transform(text => phoneFromText(text, country))
    .pipe(z.string());
  return z
    .custom<Draft>()
    .transform((draft): unknown => draft)
    .pipe(
      z.discriminatedUnion('kind', [
        z.object({kind: z.literal('mobile_money'), phone}),
        bankDestinationSchema,
      ]),
    );
}

/** A form whose `handleSubmit` gives a destination as the server stores and signs it. */
export function useDestinationForm(initial: Destination | null = null): DestinationForm {
  const {t} = useTranslation('funding');
  return useZodForm(draftSchema(useUser().country), draftOf(initial), {
    phone: t('problems.invalid_phone'),
    bankName: t('fields.bankNameRule'),
    bankCode: t('fields.bankCodeRule'),
    accountNumber: t('fields.accountNumberRule'),
    accountName: t('fields.accountNameRule'),
  });
}

interface DestinationFieldsProps {
  form: DestinationForm;
  allowBank?: boolean;
}

export function DestinationFields({form, allowBank = true}: DestinationFieldsProps): ReactElement {
  const {t} = useTranslation('funding');
  const {control} = form;
  const kind = useController({control, name: 'kind'}).field;
  return (
    <>
      {allowBank && (
        <Chips
          label={t('fields.kind')}
          options={[
            {value: 'mobile_money', label: t('kinds.mobile_money')},
            {value: 'bank', label: t('kinds.bank')},
          ]}
          value={kind.value}
          onChange={kind.onChange}
        />
      )}
      {kind.value === 'mobile_money' ? (
        <FormText
          control={control}
          name="phone"
          label={t('fields.phone')}
          keyboardType="phone-pad"
          autoComplete="tel"
        />
      ) : (
        <>
          <FormText control={control} name="bankName" label={t('fields.bankName')} />
          <FormText
            control={control}
            name="accountNumber"
            label={t('fields.accountNumber')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormText
            control={control}
            name="accountName"
            label={t('fields.accountName')}
            autoCapitalize="words"
          />
          <FormText
            control={control}
            name="bankCode"
            label={t('fields.bankCode')}
            hint={t('fields.bankCodeHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      )}
    </>
  );
}
