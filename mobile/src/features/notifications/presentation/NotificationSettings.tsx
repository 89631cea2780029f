import {Card, Notice, SwitchRow, Text} from '@components/ui';
import {permissions} from '@services/permissions';
import {push} from '@services/push';
import {useUser} from '@store/session';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {setMuted, SWITCHED_TOPICS, useMutedTopics} from '../data/switches';

export function NotificationSettings(): ReactElement {
  const {t} = useTranslation('notifications');
  const {id} = useUser();
  const muted = useMutedTopics(all => all[id]);
  // As a query, it is read again when the user comes back from the system's settings.
  const allowed = useQuery({
    queryKey: ['pushAllowed'],
    queryFn: push.allowed,
    networkMode: 'always',
  });
  const {openSettings} = permissions;

  return (
    <Card className="gap-2">
      {allowed.data === false && (
        <Notice
          tone="warning"
          message={t('blocked')}
          action={openSettings ? {label: t('openSettings'), onPress: openSettings} : undefined}
        />
      )}
      {SWITCHED_TOPICS.map(topic => (
        <SwitchRow
          key={topic}
          label={t(`topics.${topic}`)}
          value={!muted?.[topic]}
          onChange={on => setMuted(id, topic, !on)}
        />
      ))}
      <Text variant="caption">{t('onlyWhileOpen')}</Text>
    </Card>
  );
}
