import {Button, ErrorNotice, Text} from '@components/ui';
import {clipboard} from '@services/clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {confirmRecoveryCodeSaved} from '../../data/security';
import {useAttempt} from '../hooks/useAttempt';

export function RecoveryCodeView({code, onDone}: {code: string; onDone: () => void}): ReactElement {
  const {t} = useTranslation('payments');
  const {t: tc} = useTranslation();
  const [copied, setCopied] = useState(false);
  const {run, busy, error} = useAttempt();
  return (
    <View className="gap-3">
      <Text weight="semibold">{t('recovery.title')}</Text>
      <Text variant="label" weight="regular" tone="muted">
        {t('recovery.why')}
      </Text>
      <View className="items-center gap-3 rounded-card bg-hero p-4">
        <Text
          testID="recovery-code"
          variant="heading"
          role={undefined}
          tone="on-hero"
          selectable
          tabular
          className="text-center">
          {code}
        </Text>
        <Button
          variant="secondary"
          size="pill"
          icon={copied ? Check : Copy}
          label={copied ? tc('copied') : tc('copy')}
          onPress={() => run(() => clipboard.copy(code).then(() => setCopied(true)))}
        />
      </View>
      <Text variant="label" weight="regular" tone="muted">
        {t('recovery.where')}
      </Text>
      <ErrorNotice error={error} />
      <Button
        label={t('recovery.saved')}
        loading={busy}
        onPress={() => run(() => confirmRecoveryCodeSaved().then(onDone))}
      />
      <Button variant="ghost" label={t('recovery.later')} onPress={onDone} />
    </View>
  );
}
