import {Button, Screen} from '@components/ui';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {signOut} from '../../data/signOut';
import {ProfileForm} from '../components/ProfileForm';

export function ProfileSetupScreen(): ReactElement {
  const {t} = useTranslation('auth');
  const {t: common} = useTranslation();
  return (
    <Screen title={t('profile.title')} subtitle={t('profile.purpose')}>
      <ProfileForm submitLabel={common('save')} />
      <Button label={t('profile.otherAccount')} variant="ghost" onPress={signOut} />
    </Screen>
  );
}
