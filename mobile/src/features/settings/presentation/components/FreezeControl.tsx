import {errorText} from '@api';
import {Card, confirm, Notice, toast} from '@components/ui';
import {useSecurityStatus} from '@features/payments';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {changeSecurity} from '../../data/security';
import {usePinAction} from '../hooks/usePinAction';
import {SettingRow} from './SettingRow';

/** Offered before the status has loaded too: someone who needs it cannot wait. */
export function FreezeControl(): ReactElement {
  const {t} = useTranslation('settings');
  const status = useSecurityStatus().data;
  const {ask, prompt} = usePinAction();

  async function freeze(): Promise<void> {
    const question = {
      title: t('freeze.confirmTitle'),
      message: t('freeze.confirm'),
      confirmLabel: t('freeze.action'),
    };
    if (!(await confirm(question))) return;
    await changeSecurity('/me/freeze').catch(error => toast(errorText(error), 'danger'));
  }

  const unfreeze = (): Promise<void> =>
    ask({
      title: t('freeze.unfreeze'),
      message: t('freeze.unfreezeMessage'),
      confirmLabel: t('freeze.unfreeze'),
      run: pin => changeSecurity('/me/unfreeze', {pin}),
      onDone: () => toast(t('freeze.unfrozen'), 'success'),
    });

  return (
    <>
      {status?.frozen ? (
        <Notice
          tone="warning"
          icon={Snowflake}
          title={t('freeze.frozenTitle')}
          message={t(status.frozenByOperator ? 'problems.frozen_by_operator' : 'freeze.frozen')}
          action={
            status.frozenByOperator ? undefined : {label: t('freeze.unfreeze'), onPress: unfreeze}
          }
        />
      ) : (
        <Card className="py-1">
          <SettingRow
            icon={Snowflake}
            title={t('freeze.label')}
            hint={t('freeze.hint')}
            onPress={freeze}
          />
        </Card>
      )}
      {prompt}
    </>
  );
}
