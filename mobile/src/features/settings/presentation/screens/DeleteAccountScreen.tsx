import {api} from '@api';
import {Button, Card, Notice, Screen, Text, toast, useMoneyText} from '@components/ui';
import {useWallet} from '@features/payments';
import {SupportContact} from '@features/support';
import type {ScreenProps} from '@navigation/routes';
import {useOnline} from '@services/connectivity';
import {endSession} from '@store/session';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePinAction} from '../hooks/usePinAction';

export function DeleteAccountScreen({navigation}: ScreenProps<'DeleteAccount'>): ReactElement {
  const {t} = useTranslation('settings');
  const online = useOnline();
  const moneyText = useMoneyText();
  const {ask, prompt} = usePinAction();
  const funded = useWallet().data?.balances.filter(balance => balance.availableMinor > 0) ?? [];
  const amounts = funded.map(balance => moneyText(balance.availableMinor, balance.currency));

  const remove = (): Promise<void> =>
    ask({
      title: t('deletion.title'),
      message: t('deletion.final'),
      confirmLabel: t('deletion.action'),
      destructive: true,
      run: pin => api.post('/me/delete', {pin}),
      onDone: async () => {
        await endSession('deleted');
        toast(t('deletion.done'));
      },
    });

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <Button
          label={t('deletion.action')}
          variant="danger"
          disabled={!online || funded.length > 0}
          onPress={remove}
        />
      }>
      {funded.length > 0 && (
        <Notice
          tone="warning"
          title={t('deletion.moneyTitle')}
          message={t('deletion.money', {amounts: amounts.join(' + ')})}
          action={{
            label: t('deletion.openWallet'),
            onPress: () => navigation.popTo('Tabs', {screen: 'Wallet'}),
          }}
        />
      )}
      <Card className="gap-1">
        <Text variant="heading">{t('deletion.removedTitle')}</Text>
        <Text tone="muted">{t('deletion.removed')}</Text>
      </Card>
      <Card className="gap-1">
        <Text variant="heading">{t('deletion.keptTitle')}</Text>
        <Text tone="muted">{t('deletion.kept')}</Text>
      </Card>
      <SupportContact />
      {prompt}
    </Screen>
  );
}
