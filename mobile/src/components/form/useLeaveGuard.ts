import {useAppNavigation} from '@navigation/routes';
import {usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {confirm} from '../ui';

/** Asks before leaving a screen with unsaved text. The returned function leaves without asking. */
export function useLeaveGuard(unsaved: boolean): (go: () => void) => void {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const allowed = useRef(false);

  usePreventRemove(unsaved, async ({data}) => {
    const leave =
      allowed.current ||
      (await confirm({
        title: t('leave.title'),
        message: t('leave.message'),
        confirmLabel: t('leave.discard'),
        cancelLabel: t('leave.stay'),
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return useCallback(go => {
    allowed.current = true;
    go();
  }, []);
}
