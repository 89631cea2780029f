import {destinationLine, type Destination} from '@amps/core';
import type {PaymentOrder} from '@features/payments';
import {destinationText} from './destinations';

export type FundingAction = 'topup' | 'withdrawal';

interface Terms {
  destination: Destination;
  amountMinor: number;
  currency: string;
}

export function orderFor(action: FundingAction, terms: Terms): PaymentOrder {
  const {destination, amountMinor, currency} = terms;
  const order = {action, amountMinor, currency, partyName: destinationText(destination)};
  if (action === 'withdrawal') {
    const body = {amountMinor, currency, destination};
    return {...order, path: '/withdrawals', target: destinationLine(destination), body};
  }
  if (destination.kind !== 'mobile_money') throw new Error('A top-up comes from mobile money');
  const {phone} = destination;
  return {...order, path: '/topups', target: phone, body: {amountMinor, currency, phone}};
}
