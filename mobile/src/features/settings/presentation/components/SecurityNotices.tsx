import type {SecurityNotice} from '@amps/core';
import {api, usePagedQuery, useSocketConnect, useSocketEvent} from '@api';
import {Button, Notice, Sheet, useModalQueue} from '@components/ui';
import {useAppNavigation} from '@navigation/routes';
import {formatDateTime} from '@utils/dates';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {refreshSecurity} from '../../data/security';

/** Tells this device what the user's other devices did, also while it was switched off. */
export function SecurityNotices(): ReactElement | null {
  const {t} = useTranslation('settings');
  const navigation = useAppNavigation();
  const query = usePagedQuery<SecurityNotice>({queryKey: ['notices'], path: '/me/notices'});
  const [answered, setAnswered] = useState<string[]>([]);
  const notices = query.items.filter(({id}) => !answered.includes(id));
  const hasTurn = useModalQueue(notices.length > 0);

  useSocketConnect(() => void query.refetch());
  useSocketEvent('security:notice', () => {
    void query.refetch();
    refreshSecurity();
  });

  function answer(): void {
    const ids = notices.map(({id}) => id);
    setAnswered([...answered, ...ids]);
    // If this is lost, the question is only asked again at the next start.
    api.post('/me/notices/seen', {ids}).catch(() => undefined);
  }

  function review(): void {
    answer();
    navigation.navigate('Devices');
  }

  if (!hasTurn) return null;
  return (
    <Sheet
      visible
      dismissable={false}
      title={t('notices.title')}
      onClose={answer}
      footer={
        <>
          <Button label={t('notices.review')} onPress={review} />
          <Button label={t('notices.mine')} variant="secondary" onPress={answer} />
        </>
      }>
      {notices.map(({id, kind, deviceLabel, createdAt}) => (
        <Notice
          key={id}
          tone="warning"
          icon={ShieldAlert}
          title={t(`notices.${kind}`, {device: deviceLabel || t('devices.unnamed')})}
          message={formatDateTime(createdAt)}
        />
      ))}
    </Sheet>
  );
}
