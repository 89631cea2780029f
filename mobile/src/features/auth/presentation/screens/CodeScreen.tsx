import {phoneToText, SANDBOX_CODE} from '@amps/core';
import {errorText, isProblem, useSandbox} from '@api';
import {Button, Card, CodeBoxes, ErrorNotice, Notice, Screen, Text, toast} from '@components/ui';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useMutation} from '@tanstack/react-query';
import {useNow} from '@utils/useNow';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {requestCode, signInWithCode} from '../../data/signIn';
import type {SignInRoutes} from '../routes';

const CODE_LENGTH = 6;
const RESEND_AFTER_SECONDS = 30;

export function CodeScreen({route}: NativeStackScreenProps<SignInRoutes, 'Code'>): ReactElement {
  const {t} = useTranslation('auth');
  const {t: common} = useTranslation();
  const {identifier} = route.params;
  const sandbox = useSandbox();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(Date.now);
  const seconds = RESEND_AFTER_SECONDS - Math.max(0, Math.floor((useNow(1000) - sentAt) / 1000));

  const verify = useMutation({
    mutationFn: (digits: string) => signInWithCode(identifier, digits),
    onError: error => {
      if (isProblem(error, 'wrong_code')) setCode('');
    },
  });
  const resend = useMutation({
    mutationFn: () => requestCode(identifier),
    onSuccess: () => {
      setSentAt(Date.now());
      setCode('');
      verify.reset();
      toast(t('code.resent'));
    },
  });

  const wrong = isProblem(verify.error, 'wrong_code');
  const shownIdentifier = phoneToText(identifier).replaceAll(' ', '\u00a0');
  return (
    <Screen title={t('code.title')}>
      <Text tone="muted">
        {t('code.sentTo', {identifier: identifier.includes('@') ? identifier : shownIdentifier})}
      </Text>
      <Card className="gap-4">
        <CodeBoxes
          label={t('code.label')}
          length={CODE_LENGTH}
          value={code}
          onChange={setCode}
          onComplete={digits => verify.mutate(digits)}
          editable={!verify.isPending}
          error={wrong && !code ? errorText(verify.error) : null}
          autoFocus
        />
        {!wrong && <ErrorNotice error={verify.error} onRetry={() => verify.mutate(code)} />}
        <Button
          label={common('continue')}
          disabled={code.length < CODE_LENGTH}
          loading={verify.isPending}
          onPress={() => verify.mutate(code)}
        />
      </Card>
      {sandbox && <Notice message={t('code.sandbox', {code: SANDBOX_CODE})} />}
      <ErrorNotice error={resend.error} />
      <Button
        variant="ghost"
        label={seconds > 0 ? t('code.resendIn', {seconds}) : t('code.resend')}
        disabled={seconds > 0}
        loading={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </Screen>
  );
}
