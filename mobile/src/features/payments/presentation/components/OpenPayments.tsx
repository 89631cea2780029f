import {IconDisc, ListRow, StatusPill, useModalQueue} from '@components/ui';
import {useAppNavigation} from '@navigation/routes';
import type {ReactElement} from 'react';
import {create} from 'zustand';
import {useOpenPayments, type OpenPayment} from '../../data/intents';
import type {Intent} from '../../domain/order';
import {IntentSheet} from './IntentSheet';
import {PROGRESS_LOOKS, useOrderSummary, useProgressTitle} from './PaymentProgress';

const useResumed = create<{intent?: Intent; visible: boolean; serial: number}>(() => ({
  visible: false,
  serial: 0,
}));

export function resumePayment(intent: Intent): void {
  useResumed.setState(({serial}) => ({intent, visible: true, serial: serial + 1}));
}

export function dropResumedPayment(): void {
  useResumed.setState({intent: undefined, visible: false});
}

const hide = (): void => useResumed.setState({visible: false});

/** Shows a payment whose form has gone, as after a restart. */
export function ResumedPaymentSheet(): ReactElement | null {
  const navigation = useAppNavigation();
  const {intent, visible, serial} = useResumed();
  const hasTurn = useModalQueue(visible);
  if (!intent) return null;
  return (
    <IntentSheet
      key={serial}
      intent={intent}
      visible={hasTurn}
      onClose={hide}
      onPaid={({id}) => {
        hide();
        navigation.navigate('Receipt', {transactionId: id});
      }}
    />
  );
}

function OpenPaymentRow({intent, progress}: OpenPayment): ReactElement {
  const titleOf = useProgressTitle();
  const look = PROGRESS_LOOKS[progress.state];
  return (
    <ListRow
      testID="open-payment"
      leading={<IconDisc {...look} />}
      title={useOrderSummary(intent.order)}
      subtitle={<StatusPill label={titleOf(progress)} tone={look.tone} />}
      chevron
      onPress={() => resumePayment(intent)}
    />
  );
}

export function OpenPaymentRows(): ReactElement[] {
  return useOpenPayments()
    .filter(({progress}) => progress.state !== 'sending')
    .map(payment => <OpenPaymentRow key={payment.intent.idempotencyKey} {...payment} />);
}

export function useOpenPaymentCount(): number {
  return useOpenPayments(all => all.filter(({progress}) => progress.state !== 'sending').length);
}
