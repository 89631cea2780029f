import {Notice} from '@components/ui';
import {
  BlockNotice,
  paymentBlock,
  PinSetupSheet,
  RecoveryCodeSheet,
  useSecurityStatus,
  useWallet,
} from '@features/payments';
import {useOnline} from '@services/connectivity';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

/** The one thing about her PIN or a block that most needs her attention. */
export function SafetyNotice(): ReactElement | null {
  const {t} = useTranslation('wallet');
  const online = useOnline();
  const status = useSecurityStatus().data;
  const hasMoney = useWallet().data?.balances.some(balance => balance.availableMinor > 0);
  const [sheet, setSheet] = useState<'pin' | 'code'>();
  if (!status) return null;

  const block = paymentBlock(status, 'transfer');
  const canAct = online && !block;
  const close = (): void => setSheet(undefined);
  return (
    <>
      {block && <BlockNotice block={block} />}
      {canAct && !status.hasPin && hasMoney && (
        <Notice
          icon={ShieldCheck}
          title={t('pinInvite.title')}
          message={t('pinInvite.message')}
          action={{label: t('pinInvite.action'), onPress: () => setSheet('pin')}}
        />
      )}
      {canAct && status.hasPin && !status.recoveryCodeSaved && (
        <Notice
          tone="warning"
          message={t('codeReminder.message')}
          action={{label: t('codeReminder.action'), onPress: () => setSheet('code')}}
        />
      )}
      <PinSetupSheet visible={sheet === 'pin'} onClose={close} />
      <RecoveryCodeSheet visible={sheet === 'code'} onClose={close} />
    </>
  );
}
