import {Notice, type Action} from '@components/ui';
import {SupportContact} from '@features/support';
import {useAppNavigation} from '@navigation/routes';
import {formatDateTime} from '@utils/dates';
import {useNow} from '@utils/useNow';
import Lock from 'lucide-react-native/icons/lock';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {noteSecurityChange} from '../../data/security';
import {lockCountdown, type Block} from '../../domain/blocks';

function LockNotice({until, action}: {until: string; action: Action}): ReactElement {
  const {t} = useTranslation('payments');
  const countdown = lockCountdown(until, useNow(1_000));
  useEffect(() => {
    if (countdown === null) noteSecurityChange({});
  }, [countdown]);
  return (
    <Notice
      tone="warning"
      icon={Lock}
      live={false}
      title={t('blocks.locked')}
      message={countdown ? t('blocks.lockedFor', {countdown}) : t('blocks.lockedAWhile')}
      action={action}
    />
  );
}

interface BlockNoticeProps {
  block: Block;
  /** Called before another screen opens, so that a sheet can get out of its way. */
  onLeave?: () => void;
}

/** Says what stops a payment, until when, and the way out. */
export function BlockNotice({block, onLeave}: BlockNoticeProps): ReactElement {
  const {t} = useTranslation('payments');
  const navigation = useAppNavigation();
  const opening = (route: 'ResetPin' | 'Settings', label: string): Action => ({
    label,
    onPress: () => {
      onLeave?.();
      navigation.navigate(route);
    },
  });

  if (block.kind === 'locked') {
    return <LockNotice until={block.until} action={opening('ResetPin', t('pin.forgot'))} />;
  }
  const actions = {
    recovery: opening('ResetPin', t('blocks.useRecoveryCode')),
    frozen: opening('Settings', t('blocks.openSettings')),
    hold: undefined,
    operator: undefined,
  };
  return (
    <>
      <Notice
        tone="warning"
        icon={Lock}
        title={t(`blocks.${block.kind}`)}
        message={
          block.kind === 'hold'
            ? t('blocks.holdHint', {time: formatDateTime(block.until)})
            : t(`blocks.${block.kind}Hint`)
        }
        action={actions[block.kind]}
      />
      {block.kind === 'operator' && <SupportContact />}
    </>
  );
}
