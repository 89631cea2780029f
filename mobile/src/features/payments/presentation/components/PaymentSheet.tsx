import {newId} from '@services/ids';
import {useUser} from '@store/session';
import {useState, type ReactElement} from 'react';
import {useOpenPayments} from '../../data/intents';
import {isSamePayment, type Intent, type PaymentOrder} from '../../domain/order';
import {IntentSheet, type PaymentHandlers} from './IntentSheet';
import type {ReviewDetails} from './PaymentReview';

interface PaymentSheetProps extends PaymentHandlers, ReviewDetails {
  /** Null while closed. It is read once on opening, so what she confirms is what is sent. */
  order: PaymentOrder | null;
}

interface Opening {
  serial: number;
  isOpen: boolean;
  intent: Intent;
  isRepeat: boolean;
}

/** A payment whose outcome she has not seen keeps its key: typing it anew cannot pay twice. */
function intentFor(order: PaymentOrder, userId: string): Pick<Opening, 'intent' | 'isRepeat'> {
  const earlier = useOpenPayments.getState().find(({intent}) => isSamePayment(intent.order, order));
  if (earlier) return {intent: earlier.intent, isRepeat: true};
  const createdAt = new Date().toISOString();
  return {intent: {order, userId, idempotencyKey: newId(), createdAt}, isRepeat: false};
}

/** The one way that money leaves or enters a wallet from this app. */
export function PaymentSheet({order, ...props}: PaymentSheetProps): ReactElement | null {
  const user = useUser();
  // The last opening outlives its order, so that the sheet can slide away.
  const [opening, setOpening] = useState<Opening>();
  if (order && !opening?.isOpen) {
    setOpening({serial: (opening?.serial ?? 0) + 1, isOpen: true, ...intentFor(order, user.id)});
  } else if (!order && opening?.isOpen) {
    setOpening({...opening, isOpen: false});
  }
  if (!opening) return null;
  const {serial, isOpen, intent, isRepeat} = opening;
  return (
    <IntentSheet key={serial} intent={intent} visible={isOpen} isRepeat={isRepeat} {...props} />
  );
}
