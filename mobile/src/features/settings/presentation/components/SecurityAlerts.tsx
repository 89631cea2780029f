import {errorText} from '@api';
import {confirm, Notice, toast} from '@components/ui';
import {useSecurityStatus} from '@features/payments';
import {useAppNavigation} from '@navigation/routes';
import {formatDateTime} from '@utils/dates';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {changeSecurity} from '../../data/security';

/** A running hold, or a demand for the recovery code, each with its way out. */
export function SecurityAlerts(): ReactElement {
  const {t} = useTranslation('settings');
  const navigation = useAppNavigation();
  const status = useSecurityStatus().data;

  async function cancelHold(): Promise<void> {
    const question = {
      title: t('hold.confirmTitle'),
      message: t('hold.confirm'),
      confirmLabel: t('hold.remove'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await changeSecurity('/me/hold/cancel').then(
      () => toast(t('hold.cancelled'), 'success'),
      error => toast(errorText(error), 'danger'),
    );
  }

  return (
    <>
      {status?.recoveryRequired && (
        <Notice
          tone="warning"
          title={t('recovery.requiredTitle')}
          message={t('recovery.required')}
          action={{label: t('recovery.use'), onPress: () => navigation.navigate('ResetPin')}}
        />
      )}
      {status?.holdUntil && (
        <Notice
          tone="warning"
          title={t('hold.title')}
          message={t(status.canCancelHold ? 'hold.cancellable' : 'hold.message', {
            until: formatDateTime(status.holdUntil),
          })}
          action={status.canCancelHold ? {label: t('hold.cancel'), onPress: cancelHold} : undefined}
        />
      )}
    </>
  );
}
