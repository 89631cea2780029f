import type {Message, PaymentCard, TransactionStatus} from '@amps/core';
import {
  Button,
  IconDisc,
  LargeMoney,
  Money,
  StatusPill,
  Text,
  type StatusTone,
} from '@components/ui';
import {useAppNavigation} from '@navigation/routes';
import {useOnline} from '@services/connectivity';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {paymentTitle} from '../previews';

const TONES: Record<TransactionStatus, StatusTone> = {
  pending: 'warning',
  completed: 'success',
  failed: 'danger',
  reversed: 'neutral',
};

export interface PaymentActions {
  /** Null where no message can be sent, as in a blocked conversation. */
  askBack: ((transactionId: string, payment: PaymentCard) => unknown) | null;
  giveBack: ((transactionId: string, payment: PaymentCard) => unknown) | null;
}

interface PaymentCardViewProps {
  message: Message;
  /** The user is the one who paid. */
  mine: boolean;
  actions: PaymentActions;
  onLongPress: () => void;
}

/** A payment's card, or the same card quoted in a message that asks for the money back. */
export function PaymentCardView({
  message: {payment, refId, kind},
  mine,
  actions: {askBack, giveBack},
  onLongPress,
}: PaymentCardViewProps): ReactElement | null {
  const {t} = useTranslation('chat');
  const navigation = useAppNavigation();
  const online = useOnline();
  if (!payment || !refId) return null;
  const {amountMinor, currency, status, note} = payment;
  const returnable = payment.action === 'transfer' && status === 'completed';
  const arrow = mine ? ArrowUpRight : ArrowDownLeft;
  const openReceipt = (): void => navigation.navigate('Receipt', {transactionId: refId});

  return (
    <View testID={kind === 'payment' ? 'payment-card' : 'quoted-payment'} className="gap-2">
      <Pressable
        role="button"
        onPress={openReceipt}
        onLongPress={onLongPress}
        className="gap-2 active:opacity-70">
        {kind === 'payment' ? (
          <View className="flex-row items-center gap-3">
            <IconDisc
              icon={status === 'reversed' ? Undo2 : arrow}
              tone={status === 'reversed' ? 'neutral' : mine ? 'accent' : 'success'}
              size={40}
            />
            <View className="flex-1">
              <Text variant="caption">{paymentTitle(payment, mine)}</Text>
              <LargeMoney
                minor={amountMinor}
                currency={currency}
                direction={mine ? 'out' : 'in'}
                size={24}
              />
            </View>
          </View>
        ) : (
          // A quote must not look like a second payment, or asking back would pass for paying again.
          <Text variant="caption">
            {t('payment.about')}{' '}
            <Money minor={amountMinor} currency={currency} variant="caption" weight="semibold" />
          </Text>
        )}
        {note && kind === 'payment' ? (
          <Text variant="label" weight="regular">
            {note}
          </Text>
        ) : null}
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <StatusPill label={t(`payment.status.${status}`)} tone={TONES[status]} />
          <Text variant="label" tone="accent">
            {t('payment.receipt')}
          </Text>
        </View>
      </Pressable>
      {returnable && mine && kind === 'payment' && askBack && (
        <Button
          size="pill"
          variant="secondary"
          label={t('payment.askBack')}
          onPress={() => askBack(refId, payment)}
        />
      )}
      {returnable && !mine && giveBack && (
        <Button
          size="pill"
          variant="secondary"
          label={t('payment.giveBack')}
          disabled={!online}
          onPress={() => giveBack(refId, payment)}
        />
      )}
    </View>
  );
}
