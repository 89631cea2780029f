import {
  businessRequestSchema,
  contactPhoneFromText,
  type Business,
  type BusinessRequest,
} from '@amps/core';
import {useZodForm} from '@components/form';
import {useUser} from '@store/session';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';

export type BusinessForm = UseFormReturn<
  z.input<typeof businessRequestSchema>,
  unknown,
  BusinessRequest
>;

export function useBusinessForm(business: Business | null): BusinessForm {
  const {t} = useTranslation('business');
  const user = useUser();
  const schema = businessRequestSchema.refine(
    ({contactPhone}) =>
      !contactPhone || contactPhoneFromText(contactPhone, business?.country ?? user.country),
    {path: ['contactPhone'], message: 'business:badPhone'},
  );
  return useZodForm(
    schema,
    {
      name: business?.name ?? '',
      category: business?.category ?? '',
      invoicePrefix: business?.invoicePrefix ?? 'INV',
      addressText: business?.addressText ?? '',
      contactPhone: business?.contactPhone ?? '',
      taxId: business?.taxId ?? '',
      registrationNumber: business?.registrationNumber ?? '',
      registrationStatus: business?.registrationStatus,
      currency: business?.currency ?? user.defaultCurrency,
      timeZone: business?.timeZone,
    },
    {invoicePrefix: t('prefixRule')},
  );
}
