import {Notice} from '@components/ui';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

export function PasskeyAddressNotice({address}: {address: string}): ReactElement {
  const {t} = useTranslation('auth');
  return (
    <Notice
      message={t('passkeyAddress.message', {address})}
      action={{label: t('passkeyAddress.open'), onPress: () => Linking.openURL(address)}}
    />
  );
}
