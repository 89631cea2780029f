import {referenceFromText, type ReceiptCheck} from '@amps/core';
import {TextField} from '@components/form';
import {Button, ErrorNotice, Notice, Screen, Text, type StatusTone} from '@components/ui';
import {useOnline} from '@services/connectivity';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {checkReceipt} from '../../data/history';
import {PaymentRow} from '../components/PaymentRow';

const VERDICT_TONES: Record<ReceiptCheck['verdict'], StatusTone> = {
  received: 'success',
  pending: 'warning',
  sent_by_you: 'warning',
  failed: 'danger',
  reversed: 'danger',
  not_yours: 'danger',
};

function Verdict({verdict, transaction}: ReceiptCheck): ReactElement {
  const {t} = useTranslation('wallet');
  return (
    <>
      <Notice
        tone={VERDICT_TONES[verdict]}
        title={t(`check.verdicts.${verdict}`)}
        message={t(`check.advice.${verdict}`)}
      />
      {transaction && <PaymentRow transaction={transaction} withDate />}
    </>
  );
}

export function CheckReceiptScreen(): ReactElement {
  const {t} = useTranslation('wallet');
  const online = useOnline();
  const [text, setText] = useState('');
  const [isUnreadable, setUnreadable] = useState(false);
  // Not a query: a verdict from the cache could be out of date.
  const check = useMutation({mutationFn: checkReceipt});

  function change(next: string): void {
    setText(next);
    setUnreadable(false);
    check.reset();
  }

  function submit(): void {
    const reference = referenceFromText(text);
    setUnreadable(!reference);
    if (!reference) return;
    Keyboard.dismiss();
    setText(reference);
    check.mutate(reference);
  }

  return (
    <Screen
      title={t('check.title')}
      footer={
        <Button
          label={t('check.submit')}
          loading={check.isPending}
          disabled={!online}
          onPress={submit}
        />
      }>
      {/* It gives way to the verdict, whose amount she must see without scrolling. */}
      {!check.data && (
        <Text variant="label" weight="regular" tone="muted">
          {t('check.purpose')}
        </Text>
      )}
      <TextField
        label={t('check.reference')}
        hint={check.data ? undefined : t('check.hint')}
        error={isUnreadable ? t('check.unreadable') : undefined}
        placeholder="XXXX-XXXX-XXXX"
        value={text}
        onChange={change}
        onSubmitEditing={submit}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={2000}
      />
      <ErrorNotice error={check.error} />
      {check.data && <Verdict {...check.data} />}
    </Screen>
  );
}
