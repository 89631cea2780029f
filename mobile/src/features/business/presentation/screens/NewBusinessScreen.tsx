import type {Business, BusinessRequest} from '@amps/core';
import {api, isProblem} from '@api';
import {useLeaveGuard} from '@components/form';
import {Button, ErrorNotice, Screen, Text} from '@components/ui';
import type {ScreenProps} from '@navigation/routes';
import {useOnline} from '@services/connectivity';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {cacheBusiness} from '../../data/business';
import {IdentityFields} from '../components/IdentityFields';
import {useBusinessForm} from '../useBusinessForm';

async function openBusiness(request: BusinessRequest): Promise<Business> {
  try {
    return await api.post<Business>('/business', request);
  } catch (error) {
    // An earlier try arrived, and its reply was lost.
    if (isProblem(error, 'business_exists')) return api.get<Business>('/business');
    throw error;
  }
}

export function NewBusinessScreen({navigation}: ScreenProps<'CreateBusiness'>): ReactElement {
  const {t} = useTranslation('business');
  const online = useOnline();
  const form = useBusinessForm(null);
  const leave = useLeaveGuard(form.formState.isDirty);
  const create = useMutation({
    mutationFn: openBusiness,
    onSuccess: business => {
      cacheBusiness(business);
      leave(() => navigation.goBack());
    },
  });
  return (
    <Screen
      title={t('newBusiness')}
      footer={
        <>
          <ErrorNotice error={create.error} />
          <Button
            label={t('create')}
            disabled={!online}
            loading={create.isPending}
            onPress={form.handleSubmit(request => create.mutate(request))}
          />
        </>
      }>
      <Text tone="muted">{t('createPurpose')}</Text>
      <IdentityFields control={form.control} />
    </Screen>
  );
}
