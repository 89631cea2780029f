import {
  RECEIPT_WORDS,
  receiptRows,
  STATUS_TONES,
  type FundingFailure,
  type ReceiptInput,
  type Transaction,
} from '@amps/core';
import {
  Card,
  DetailRow,
  IconButton,
  IconDisc,
  LargeFigure,
  Text,
  toast,
  useMoneyText,
} from '@components/ui';
import {clipboard} from '@services/clipboard';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {otherPartyOf} from '../../domain/history';

const STATUS_ICONS = {pending: Clock, completed: Check, failed: X, reversed: Undo};

/** What the status means for her money, or null where the status says it all. */
function useExplanation({type, status, failureReason}: Transaction): string | null {
  const {t} = useTranslation('wallet');
  if (type !== 'topup' && type !== 'withdrawal') return null;
  const isTopup = type === 'topup';
  if (status === 'pending')
    return isTopup ? t('receipt.pendingTopup') : t('receipt.pendingWithdrawal');
  if (status !== 'failed') return null;
  const reason = t(`failures.${failureReason as FundingFailure}`, t('failures.provider_refused'));
  return `${reason} ${isTopup ? t('receipt.failedTopup') : t('receipt.failedWithdrawal')}`;
}

function Reference({label, value}: {label: string; value: string}): ReactElement {
  const {t} = useTranslation('wallet');
  const {t: tc} = useTranslation();
  return (
    <View className="mb-1 mt-3 flex-row items-center rounded-control bg-sunken py-1 pl-3 pr-1">
      <View className="flex-1">
        <Text variant="caption">{label}</Text>
        <Text testID="reference" weight="bold" selectable>
          {value}
        </Text>
      </View>
      <IconButton
        icon={Copy}
        tone="accent"
        label={t('receipt.copyReference')}
        onPress={() => clipboard.copy(value).then(() => toast(tc('copied')))}
      />
    </View>
  );
}

export function ReceiptCard({
  children,
  ...input
}: ReceiptInput & {children: ReactNode}): ReactElement {
  const {t} = useTranslation('wallet');
  const moneyText = useMoneyText();
  const {receipt, language} = input;
  const {status, amountMinor, currency, direction} = receipt;
  const words = RECEIPT_WORDS[language];
  const explanation =
    useExplanation(receipt) ?? (status === 'completed' ? null : words.meanings[status]);
  const [reference, ...rows] = receiptRows(input);
  return (
    <Card testID="receipt">
      <View aria-live="polite" className="items-center gap-1">
        <IconDisc icon={STATUS_ICONS[status]} tone={STATUS_TONES[status]} size={48} />
        <Text variant="heading" tone={STATUS_TONES[status]} className="text-center">
          {words.statuses[status]}
        </Text>
        <LargeFigure centred text={moneyText(amountMinor, currency)} />
        <Text variant="label" weight="regular" tone="muted" className="text-center">
          {`${t(`receipt.${direction}`, {name: otherPartyOf(receipt)})} · ${currency}`}
        </Text>
        {explanation ? (
          <Text variant="label" weight="regular" className="mt-1 text-center">
            {explanation}
          </Text>
        ) : null}
        {receipt.sandbox && (
          <Text variant="caption" weight="semibold" tone="warning" className="text-center">
            {words.sandbox}
          </Text>
        )}
      </View>
      {reference && <Reference {...reference} />}
      {children}
      <View testID="receipt-rows">
        {rows.map(row => (
          <DetailRow key={row.label} {...row} />
        ))}
      </View>
    </Card>
  );
}

export function ReceiptQr({receipt, language}: ReceiptInput): ReactElement {
  const {t} = useTranslation('wallet');
  const words = RECEIPT_WORDS[language];
  return (
    <Card className="items-center gap-1">
      <View
        accessible
        role="img"
        aria-label={t('receipt.qr')}
        className="mb-1 overflow-hidden rounded-control">
        <QRCode value={receipt.receiptUrl} size={160} quietZone={16} />
      </View>
      <Text variant="label" className="text-center">
        {words.verify}
      </Text>
      <Text variant="caption" className="text-center">
        {words.scan}
      </Text>
    </Card>
  );
}
