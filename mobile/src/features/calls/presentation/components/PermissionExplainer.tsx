import {Notice} from '@components/ui';
import {permissions} from '@services/permissions';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

export function PermissionExplainer({device}: {device: 'microphone' | 'camera'}): ReactElement {
  const {t} = useTranslation('calls');
  const {openSettings} = permissions;
  return (
    <Notice
      tone="warning"
      title={t(`denied.${device}`)}
      message={t(openSettings ? 'denied.onPhone' : 'denied.inBrowser')}
      action={openSettings ? {label: t('denied.openSettings'), onPress: openSettings} : undefined}
    />
  );
}
