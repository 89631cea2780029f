import type {Transaction} from '@amps/core';
import {useAppNavigation} from '@navigation/routes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PaymentOrder} from '../../domain/order';
import {PaymentSheet} from './PaymentSheet';

type Received = Pick<Transaction, 'id' | 'amountMinor' | 'currency' | 'senderName'>;

function returnOrder({id, amountMinor, currency, senderName}: Received): PaymentOrder {
  const path = `/transactions/${id}/return`;
  return {
    action: 'return',
    target: id,
    amountMinor,
    currency,
    partyName: senderName,
    path,
    body: {},
  };
}

interface ReturnSheetProps {
  /** Null while closed. */
  payment: Received | null;
  onClose: () => void;
}

/** Sends a received transfer back, then opens the return's receipt. */
export function ReturnSheet({payment, onClose}: ReturnSheetProps): ReactElement {
  const {t} = useTranslation('payments');
  const navigation = useAppNavigation();
  return (
    <PaymentSheet
      order={payment && returnOrder(payment)}
      warnings={[t('review.returnWarning')]}
      onClose={onClose}
      onPaid={({id}) => {
        onClose();
        navigation.push('Receipt', {transactionId: id});
      }}
    />
  );
}
