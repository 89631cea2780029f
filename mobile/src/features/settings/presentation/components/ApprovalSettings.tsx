import type {SecurityStatus} from '@amps/core';
import {errorText} from '@api';
import {Card, SwitchRow, toast} from '@components/ui';
import {
  PinPrompt,
  PinSetupSheet,
  RecoveryCodeSheet,
  useBiometricApproval,
} from '@features/payments';
import {useAppNavigation} from '@navigation/routes';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingRow} from './SettingRow';

export function ApprovalSettings({status}: {status: SecurityStatus}): ReactElement {
  const {t} = useTranslation('settings');
  const navigation = useAppNavigation();
  const biometric = useBiometricApproval();
  const [sheet, setSheet] = useState<'pin' | 'recovery' | 'biometrics' | null>(null);
  const close = (): void => setSheet(null);

  async function switchBiometrics(on: boolean): Promise<void> {
    if (on) setSheet('biometrics');
    else await biometric.forget().catch(error => toast(errorText(error), 'danger'));
  }

  return (
    <Card className="py-2">
      {status.hasPin ? (
        <>
          <SettingRow
            icon={LockKeyhole}
            title={t('pin.change')}
            onPress={() => navigation.navigate('ChangePin')}
          />
          <SettingRow
            icon={ShieldCheck}
            tone={status.recoveryCodeSaved ? 'accent' : 'warning'}
            title={t('recovery.title')}
            hint={t(status.recoveryCodeSaved ? 'recovery.hint' : 'recovery.unsaved')}
            onPress={() => setSheet('recovery')}
          />
          <SettingRow
            icon={LifeBuoy}
            title={t('pin.forgot')}
            hint={t('pin.forgotHint')}
            onPress={() => navigation.navigate('ResetPin')}
          />
          {biometric.available && (
            <SwitchRow
              label={t('biometrics.label')}
              hint={t('biometrics.hint')}
              value={biometric.enrolled}
              onChange={switchBiometrics}
            />
          )}
        </>
      ) : (
        <SettingRow
          icon={LockKeyhole}
          title={t('pin.set')}
          hint={t('pin.setHint')}
          onPress={() => setSheet('pin')}
        />
      )}
      <PinSetupSheet visible={sheet === 'pin'} onClose={close} />
      <RecoveryCodeSheet visible={sheet === 'recovery'} onClose={close} />
      <PinPrompt
        visible={sheet === 'biometrics'}
        title={t('biometrics.prompt')}
        onSubmit={biometric.enrol}
        onDone={close}
        onClose={close}
      />
    </Card>
  );
}
