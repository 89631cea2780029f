import {RECEIPT_WORDS} from '@amps/core';
import {problemText} from '@api';
import {IconDisc, Text, useMoneyText, type IconType, type StatusTone} from '@components/ui';
import {useLanguage} from '@i18n';
import {useOnline} from '@services/connectivity';
import {useColors} from '@theme';
import {formatDateTime} from '@utils/dates';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import type {OpenPayment} from '../../data/intents';
import type {PaymentOrder} from '../../domain/order';
import type {Progress} from '../../domain/progress';

export const PROGRESS_LOOKS: Record<Progress['state'], {icon: IconType; tone: StatusTone}> = {
  sending: {icon: Clock, tone: 'accent'},
  unknown: {icon: Clock, tone: 'warning'},
  unseen: {icon: CloudOff, tone: 'warning'},
  paid: {icon: ReceiptText, tone: 'accent'},
  refused: {icon: CircleAlert, tone: 'danger'},
  cancelled: {icon: Ban, tone: 'neutral'},
};

/** "₦25.00 to Ama". */
export function useOrderSummary({action, amountMinor, currency, partyName}: PaymentOrder): string {
  const {t} = useTranslation('payments');
  const moneyText = useMoneyText();
  return t(`summary.${action}`, {amount: moneyText(amountMinor, currency), name: partyName});
}

/** Once the server has the payment, its own status is the news. */
export function useProgressTitle(): (progress: Progress) => string {
  const {t} = useTranslation('payments');
  const {statuses} = RECEIPT_WORDS[useLanguage()];
  return progress =>
    progress.state === 'paid'
      ? statuses[progress.transaction.status]
      : t(`progress.${progress.state}`);
}

/** Says exactly what is known about a payment that has been sent. */
export function PaymentProgress({intent, progress}: OpenPayment): ReactElement {
  const {t} = useTranslation('payments');
  const colors = useColors();
  const online = useOnline();
  const summary = useOrderSummary(intent.order);
  const {state} = progress;
  const isWaiting = state === 'sending' || (state === 'unknown' && online);
  const hint = state === 'unknown' && !online ? 'offline' : state;
  return (
    <View aria-live="polite" className="items-center gap-3 py-2">
      {isWaiting ? (
        <View className="h-14 justify-center">
          <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        </View>
      ) : (
        <IconDisc {...PROGRESS_LOOKS[state]} size={56} />
      )}
      <View>
        <Text weight="semibold" className="text-center">
          {summary}
        </Text>
        <Text variant="caption" className="text-center">
          {formatDateTime(intent.createdAt)}
        </Text>
      </View>
      {progress.state === 'refused' && (
        <Text role="alert" tone="danger" className="text-center">
          {problemText(progress.problem)}
        </Text>
      )}
      <Text variant="label" weight="regular" tone="muted" className="text-center">
        {t(`progressHints.${hint}`)}
      </Text>
    </View>
  );
}
