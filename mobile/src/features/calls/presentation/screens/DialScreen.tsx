import type {Call} from '@amps/core';
import {api} from '@api';
import {Button, ErrorNotice, Screen, Text} from '@components/ui';
import type {ScreenProps} from '@navigation/routes';
import {permissions} from '@services/permissions';
import {useMutation} from '@tanstack/react-query';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {hangUp} from '../../data/calls';
import {PermissionExplainer} from '../components/PermissionExplainer';

/** Asks for the microphone, so that nobody is rung who could not then be spoken to. */
export function DialScreen({route, navigation}: ScreenProps<'Dial'>): ReactElement {
  const {t} = useTranslation(['calls', 'common']);
  const {
    mutate: dial,
    data,
    error,
  } = useMutation({
    async mutationFn() {
      if (!(await permissions.request('microphone'))) return 'denied';
      const call = await api.post<Call>('/calls', route.params);
      if (navigation.isFocused()) navigation.replace('Call', {callId: call.id});
      else hangUp(call.id);
      return 'placed';
    },
  });
  useEffect(() => dial(), [dial]);

  return (
    <Screen title={t('call')}>
      {data === 'denied' && <PermissionExplainer device="microphone" />}
      <ErrorNotice error={error} />
      {data === 'denied' || error ? (
        <Button label={t('common:retry')} onPress={() => dial()} />
      ) : (
        <View className="grow items-center justify-center rounded-hero bg-hero p-5">
          <Text role="status" tone="on-hero-muted">
            {t('status.calling')}
          </Text>
        </View>
      )}
    </Screen>
  );
}
