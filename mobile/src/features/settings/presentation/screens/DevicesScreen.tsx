import type {Device} from '@amps/core';
import {usePagedQuery} from '@api';
import {
  Button,
  Card,
  IconDisc,
  ListRow,
  QueryView,
  Screen,
  StatusPill,
  Text,
  toast,
} from '@components/ui';
import {SupportContact} from '@features/support';
import {formatAge, formatDateTime} from '@utils/dates';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {changeSecurity, DEVICES_KEY} from '../../data/security';
import {FreezeControl} from '../components/FreezeControl';
import {SecurityAlerts} from '../components/SecurityAlerts';
import {usePinAction} from '../hooks/usePinAction';

export function DevicesScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const devices = usePagedQuery<Device>({queryKey: DEVICES_KEY, path: '/me/devices'});
  const {ask, prompt} = usePinAction();

  function renderDevice(device: Device): ReactElement {
    const name = device.label || t('devices.unnamed');
    const signOut = (): Promise<void> =>
      ask({
        title: t('devices.signOutNamed', {device: name}),
        message: t('devices.signOutMessage'),
        confirmLabel: t('devices.signOut'),
        destructive: true,
        run: pin => changeSecurity(`/me/devices/${device.id}/sign-out`, {pin}),
        onDone: () => toast(t('devices.signedOut'), 'success'),
      });

    return (
      <Card key={device.id} testID="device" className="gap-1 py-2">
        <ListRow
          plain
          title={name}
          leading={<IconDisc icon={Smartphone} tone={device.current ? 'success' : 'neutral'} />}
          subtitle={
            <View className="items-start gap-0.5">
              {device.current ? (
                <StatusPill label={t('devices.current')} tone="success" />
              ) : (
                <Text variant="label" weight="regular">
                  {t('devices.lastUsed', {age: formatAge(device.lastUsedAt)})}
                </Text>
              )}
              <Text variant="caption">
                {t('devices.since', {when: formatDateTime(device.createdAt)})}
              </Text>
              {device.hasDeviceKey && <Text variant="caption">{t('devices.biometric')}</Text>}
            </View>
          }
        />
        {!device.current && (
          <Button
            label={t('devices.signOut')}
            variant="secondary"
            size="pill"
            className="mb-2"
            onPress={signOut}
          />
        )}
      </Card>
    );
  }

  return (
    <Screen title={t('devices.title')} onRefresh={devices.refetch}>
      <SecurityAlerts />
      <FreezeControl />
      <Text tone="muted">{t('devices.intro')}</Text>
      <QueryView query={devices}>{() => devices.items.map(renderDevice)}</QueryView>
      <SupportContact />
      {prompt}
    </Screen>
  );
}
