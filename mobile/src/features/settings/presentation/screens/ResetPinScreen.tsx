import {errorText, isRefusal} from '@api';
import {TextField} from '@components/form';
import {Button, Notice, Screen, Text} from '@components/ui';
import {NewPinEntry, RecoveryCodeView} from '@features/payments';
import {SupportContact} from '@features/support';
import type {ScreenProps} from '@navigation/routes';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {changeSecurity} from '../../data/security';

type Step = {name: 'code' | 'accepted' | 'pin'} | {name: 'done'; recoveryCode: string};

/** Plain state, not a mutation: the query cache must never hold a PIN or a recovery code. */
export function ResetPinScreen({navigation}: ScreenProps<'ResetPin'>): ReactElement {
  const {t} = useTranslation('settings');
  const {t: tc} = useTranslation();
  const [step, setStep] = useState<Step>({name: 'code'});
  const [recoveryCode, setRecoveryCode] = useState('');
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function advance(next: Promise<Step>, explain = errorText): Promise<void> {
    setBusy(true);
    setError(undefined);
    await next.then(setStep, failure => setError(explain(failure)));
    setBusy(false);
  }

  async function check(): Promise<void> {
    if (!recoveryCode.trim()) return setError(t('reset.empty'));
    await advance(
      changeSecurity('/me/recovery-code/check', {recoveryCode}).then(() => ({name: 'accepted'})),
    );
  }

  async function reset(pin: string): Promise<void> {
    const reply = changeSecurity<{recoveryCode: string}>('/me/pin/reset', {recoveryCode, pin});
    await advance(
      reply.then(fresh => ({name: 'done', ...fresh})),
      failure => (isRefusal(failure) ? errorText(failure) : t('reset.unknown')),
    );
  }

  return (
    <Screen title={t('reset.title')}>
      {step.name === 'code' && (
        <>
          <Text tone="muted">{t('reset.intro')}</Text>
          <TextField
            label={t('recovery.title')}
            value={recoveryCode}
            onChange={setRecoveryCode}
            error={error}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            maxLength={100}
            onSubmitEditing={check}
          />
          <Button label={tc('continue')} loading={busy} onPress={check} />
          <Notice tone="neutral" message={t('reset.lost')} />
          <SupportContact />
        </>
      )}
      {step.name === 'accepted' && (
        <>
          <Notice tone="success" message={t('reset.accepted')} />
          <Text>{t('reset.consequences')}</Text>
          <Button label={t('reset.choose')} onPress={() => setStep({name: 'pin'})} />
          <Button label={t('reset.keep')} variant="secondary" onPress={navigation.goBack} />
        </>
      )}
      {step.name === 'pin' && <NewPinEntry busy={busy} error={error} onChosen={reset} />}
      {step.name === 'done' && (
        <RecoveryCodeView code={step.recoveryCode} onDone={navigation.goBack} />
      )}
    </Screen>
  );
}
