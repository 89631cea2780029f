import {
  BUSINESS_TIME_ZONES,
  CURRENCY_CODES,
  maskedDestination,
  registrationStatusSchema,
  type Business,
  type BusinessRequest,
} from '@amps/core';
import {api} from '@api';
import {FormSelect, FormText, useLeaveGuard} from '@components/form';
import {Button, DetailRow, ErrorNotice, IconDisc, ListRow, Screen, toast} from '@components/ui';
import {PhotoField, uploadPhoto, type LocalPhoto} from '@features/media';
import {useAppNavigation} from '@navigation/routes';
import {useOnline} from '@services/connectivity';
import {useMutation} from '@tanstack/react-query';
import Landmark from 'lucide-react-native/icons/landmark';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {cacheBusiness} from '../../data/business';
import {ChecklistCard} from '../components/ChecklistCard';
import {IdentityFields} from '../components/IdentityFields';
import {WithBusiness} from '../components/WithBusiness';
import {useBusinessForm} from '../useBusinessForm';

const CURRENCIES = CURRENCY_CODES.map(value => ({value, label: value}));
const ZONES = BUSINESS_TIME_ZONES.map(value => ({
  value,
  label: value.replace(/^\w+\//, '').replaceAll('_', ' '),
}));

export function BusinessProfileScreen(): ReactElement {
  const {t} = useTranslation('business');
  return (
    <WithBusiness title={t('profile')}>{business => <Profile business={business} />}</WithBusiness>
  );
}

async function saveLogo(photo: LocalPhoto | null): Promise<void> {
  const mediaId = photo && (await uploadPhoto(photo)).id;
  await api.put('/business/logo', {mediaId});
}

function Profile({business}: {business: Business}): ReactElement {
  const {t} = useTranslation('business');
  const {t: tc} = useTranslation();
  const navigation = useAppNavigation();
  const online = useOnline();
  const {control, formState, handleSubmit} = useBusinessForm(business);
  const [logo, setLogo] = useState<LocalPhoto | null>();
  const leave = useLeaveGuard(formState.isDirty || logo !== undefined);
  const save = useMutation({
    mutationFn: async (request: BusinessRequest) => {
      if (logo !== undefined) await saveLogo(logo);
      return api.put<Business>('/business', request);
    },
    onSuccess: saved => {
      cacheBusiness(saved);
      toast(t('saved'));
      leave(() => navigation.goBack());
    },
  });
  const statuses = registrationStatusSchema.options.map(value => ({
    value,
    label: t(`statuses.${value}`),
  }));
  return (
    <Screen
      title={t('profile')}
      footer={
        <>
          <ErrorNotice error={save.error} />
          <Button
            label={tc('save')}
            disabled={!online}
            loading={save.isPending}
            onPress={handleSubmit(request => save.mutate(request))}
          />
        </>
      }>
      <ChecklistCard business={business} />
      <PhotoField
        label={t('fields.logo')}
        shape="square"
        value={logo === undefined ? business.logoUrl : logo}
        onChange={setLogo}
      />
      <IdentityFields control={control} />
      <FormText control={control} name="addressText" label={t('fields.addressText')} multiline />
      <FormText
        control={control}
        name="contactPhone"
        label={t('fields.contactPhone')}
        inputMode="tel"
      />
      <FormText
        control={control}
        name="taxId"
        label={t('fields.taxId')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormText
        control={control}
        name="registrationNumber"
        label={t('fields.registrationNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormSelect
        control={control}
        name="registrationStatus"
        label={t('fields.registrationStatus')}
        options={statuses}
      />
      <FormSelect
        control={control}
        name="timeZone"
        label={t('fields.timeZone')}
        hint={t('timeZoneHint')}
        options={ZONES}
        searchable
      />
      {business.currencyFixed ? (
        <DetailRow label={t('fields.currency')} value={business.currency} />
      ) : (
        <FormSelect
          control={control}
          name="currency"
          label={t('fields.currency')}
          hint={t('currencyHint')}
          options={CURRENCIES}
          searchable
        />
      )}
      <ListRow
        chevron
        title={t('payout.title')}
        subtitle={
          business.payoutAccount ? maskedDestination(business.payoutAccount) : t('payout.none')
        }
        leading={<IconDisc icon={Landmark} tone="accent" />}
        onPress={() => navigation.navigate('Payout')}
      />
    </Screen>
  );
}
