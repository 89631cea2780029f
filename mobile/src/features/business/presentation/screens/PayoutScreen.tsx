import type {Business, Destination} from '@amps/core';
import {api} from '@api';
import {useLeaveGuard} from '@components/form';
import {Button, Screen, Text, toast} from '@components/ui';
import {DestinationFields, useDestinationForm} from '@features/funding';
import {PinPrompt} from '@features/payments';
import {useAppNavigation} from '@navigation/routes';
import {useOnline} from '@services/connectivity';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {cacheBusiness} from '../../data/business';
import {WithBusiness} from '../components/WithBusiness';

export function PayoutScreen(): ReactElement {
  const {t} = useTranslation('business');
  return (
    <WithBusiness title={t('payout.title')}>
      {business => <Payout saved={business.payoutAccount} />}
    </WithBusiness>
  );
}

function Payout({saved}: {saved: Destination | null}): ReactElement {
  const {t} = useTranslation('business');
  const {t: tc} = useTranslation();
  const navigation = useAppNavigation();
  const online = useOnline();
  const form = useDestinationForm(saved);
  const leave = useLeaveGuard(form.formState.isDirty);
  const [change, setChange] = useState<{payoutAccount: Destination | null}>();
  function finish(business: Business): void {
    setChange(undefined);
    cacheBusiness(business);
    toast(t('payout.saved'));
    leave(() => navigation.goBack());
  }
  return (
    <Screen
      title={t('payout.title')}
      footer={
        <Button
          label={tc('save')}
          disabled={!online}
          onPress={form.handleSubmit(payoutAccount => setChange({payoutAccount}))}
        />
      }>
      <Text tone="muted">{t('payout.purpose')}</Text>
      <DestinationFields form={form} />
      {saved && (
        <Button
          variant="danger"
          label={t('payout.remove')}
          disabled={!online}
          onPress={() => setChange({payoutAccount: null})}
        />
      )}
      <PinPrompt
        visible={change !== undefined}
        title={t('payout.approve')}
        onSubmit={pin => api.put<Business>('/business/payout', {...change, pin})}
        onDone={finish}
        onClose={() => setChange(undefined)}
      />
    </Screen>
  );
}
