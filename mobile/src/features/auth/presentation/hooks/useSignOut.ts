import {confirm} from '@components/ui';
import {useUser} from '@store/session';
import {countUnsent} from '@store/signOutHooks';
import {useTranslation} from 'react-i18next';
import {signOut} from '../../data/signOut';

/** Asks first, and says what would be lost. */
export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation('auth');
  const {id} = useUser();
  return async () => {
    const count = await countUnsent(id);
    const sure = await confirm({
      title: t('signOut.title'),
      message: count ? t('signOut.unsent', {count}) : t('signOut.message'),
      confirmLabel: t('signOut.confirm'),
      destructive: true,
    });
    if (sure) await signOut();
  };
}
