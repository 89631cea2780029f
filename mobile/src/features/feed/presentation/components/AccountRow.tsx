import type {Author, Followable} from '@amps/core';
import {errorText} from '@api';
import {Avatar, Button, ListRow, toast} from '@components/ui';
import {i18n} from '@i18n';
import {useOnline} from '@services/connectivity';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {setFollowing} from '../../data/follows';

export function bylineOf({kind, handle}: Author): string {
  return kind === 'business' ? `${i18n.t('feed:business')} · @${handle}` : `@${handle}`;
}

export function AccountRow({account}: {account: Followable}): ReactElement {
  const {t} = useTranslation('feed');
  const online = useOnline();
  const {id, name, following} = account;
  const toggle = useMutation({
    mutationFn: () => setFollowing(id, !following),
    onError: error => toast(errorText(error), 'danger'),
  });
  return (
    <ListRow
      title={name}
      subtitle={bylineOf(account)}
      leading={<Avatar name={name} photoUrl={account.photoUrl} />}
      trailing={
        <Button
          size="pill"
          variant={following ? 'secondary' : 'primary'}
          label={t(following ? 'accounts.following' : 'accounts.follow')}
          aria-label={t(following ? 'accounts.unfollowName' : 'accounts.followName', {name})}
          disabled={!online || toggle.isPending}
          onPress={() => toggle.mutate()}
        />
      }
    />
  );
}
