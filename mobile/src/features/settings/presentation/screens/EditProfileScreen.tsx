import {Screen, toast} from '@components/ui';
import {ProfileForm} from '@features/auth';
import type {ScreenProps} from '@navigation/routes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

export function EditProfileScreen({navigation}: ScreenProps<'EditProfile'>): ReactElement {
  const {t} = useTranslation('settings');
  const {t: tc} = useTranslation();

  function finish(): void {
    toast(t('profile.saved'), 'success');
    navigation.goBack();
  }

  return (
    <Screen title={t('profile.edit')}>
      <ProfileForm submitLabel={tc('save')} onSaved={finish} />
    </Screen>
  );
}
