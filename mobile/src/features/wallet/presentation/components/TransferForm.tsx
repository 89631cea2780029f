import {
  NOTE_MAX_LENGTH,
  transferRequestSchema,
  type Person,
  type Recipient,
  type Transaction,
  type Wallet,
} from '@amps/core';
import {TextField, useLeaveGuard} from '@components/form';
import {Avatar, Button, ErrorNotice, Screen, useMoneyText} from '@components/ui';
import {
  AmountEntry,
  AmountKeys,
  CurrencyChips,
  PaymentSheet,
  useAmountEntry,
  useSpendingCheck,
  type PaymentOrder,
} from '@features/payments';
import {useAppNavigation, type SendParams} from '@navigation/routes';
import {useOnline} from '@services/connectivity';
import {useUser} from '@store/session';
import type {UseQueryResult} from '@tanstack/react-query';
import {formatTime} from '@utils/dates';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {personDetail, sendableCurrencies, sendWarnings} from '../../domain/sending';

interface TransferFormProps {
  person: Person;
  recipient: UseQueryResult<Recipient>;
  wallet: Wallet;
  start: SendParams['amount'];
  onPaid: (transaction: Transaction) => void;
}

function useWarnings(
  recipient: Recipient | undefined,
  amountMinor: number,
  currency: string,
): string[] {
  const {t} = useTranslation('wallet');
  const moneyText = useMoneyText();
  if (!recipient) return [];
  const {displayName: name, defaultCurrency: theirs} = recipient.person;
  return sendWarnings(recipient, {amountMinor, currency}).map(warning =>
    warning.kind === 'repeat'
      ? t('send.repeat', {
          name,
          amount: moneyText(amountMinor, currency),
          time: formatTime(warning.sentAt),
        })
      : t(`send.${warning.kind}`, {name, currency, theirs}),
  );
}

export function TransferForm(props: TransferFormProps): ReactElement {
  const {person, recipient, wallet, start, onPaid} = props;
  const {t} = useTranslation('wallet');
  const {t: tc} = useTranslation();
  const navigation = useAppNavigation();
  const online = useOnline();
  const me = useUser();

  const funded = sendableCurrencies(wallet.balances, person);
  // Chosen once: money arriving in another currency must not change what she is typing.
  const [currency, setCurrency] = useState(start?.currency ?? funded[0] ?? me.defaultCurrency);
  const amount = useAmountEntry(currency, start?.amountMinor);
  const [noteText, setNoteText] = useState('');
  const [order, setOrder] = useState<PaymentOrder | null>(null);

  const note = transferRequestSchema.shape.note.safeParse(noteText);
  const spending = useSpendingCheck('transfers', currency, amount.minor);
  const warnings = useWarnings(recipient.data, amount.minor, currency);
  const leave = useLeaveGuard(noteText.trim() !== '');
  const isReady = online && amount.minor > 0 && !spending.error && note.success;

  function review(): void {
    Keyboard.dismiss();
    const payment = {amountMinor: amount.minor, currency};
    setOrder({
      ...payment,
      action: 'transfer',
      target: person.id,
      partyName: person.displayName,
      path: '/transfers',
      body: {...payment, recipientId: person.id, note: note.data || undefined},
    });
  }

  return (
    <Screen
      title={person.displayName}
      subtitle={personDetail(person)}
      leading={<Avatar name={person.displayName} photoUrl={person.photoUrl} size={40} />}
      footer={
        <>
          <AmountKeys entry={amount} />
          {funded.length === 0 && !order ? (
            <Button
              label={t('send.addMoney')}
              disabled={!online}
              onPress={() => navigation.navigate('AddMoney')}
            />
          ) : (
            <Button
              label={tc('continue')}
              loading={isReady && recipient.isLoading}
              disabled={!isReady || (!recipient.data && !recipient.isLoading)}
              onPress={review}
            />
          )}
        </>
      }>
      {!recipient.data && <ErrorNotice error={recipient.error} onRetry={recipient.refetch} />}
      <CurrencyChips
        currencies={funded.includes(currency) ? funded : [currency, ...funded]}
        value={currency}
        onChange={setCurrency}
      />
      <AmountEntry entry={amount} {...spending} />
      <TextField
        label={t('send.note')}
        placeholder={t('send.notePlaceholder')}
        value={noteText}
        onChange={setNoteText}
        maxLength={NOTE_MAX_LENGTH}
        enterKeyHint="done"
        error={note.success ? undefined : t('send.badNote')}
      />
      <PaymentSheet
        order={order}
        party={{name: person.displayName, detail: personDetail(person), photoUrl: person.photoUrl}}
        rows={note.data ? [{label: t('send.note'), value: note.data}] : []}
        warnings={warnings}
        onClose={() => setOrder(null)}
        onPaid={transaction => leave(() => onPaid(transaction))}
      />
    </Screen>
  );
}
