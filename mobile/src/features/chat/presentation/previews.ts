import {amountToText, previewOf, type Message, type PaymentCard, type Person} from '@amps/core';
import {currentLocale, i18n} from '@i18n';
import {useAddOns} from './addOns';

export function paymentTitle({action}: PaymentCard, mine: boolean): string {
  const named = action === 'return' || action === 'reversal' || action === 'invoice_payment';
  return i18n.t(`chat:payment.${named ? action : 'transfer'}.${mine ? 'out' : 'in'}`);
}

export function previewText(message: Message, mine: boolean): string {
  const {kind, payment} = message;
  if (kind === 'image') return previewOf(message) || i18n.t('chat:photo');
  if (kind === 'payment' && payment) {
    const amount = amountToText(payment.amountMinor, payment.currency, currentLocale());
    return `${amount} · ${paymentTitle(payment, mine)}`;
  }
  return useAddOns.getState()[kind]?.preview(message, mine) ?? previewOf(message);
}

export function nameOf({deleted, displayName}: Person): string {
  return deleted ? i18n.t('chat:deletedAccount') : displayName;
}

export function detailOf({handle, maskedPhone}: Person): string {
  return maskedPhone ? `@${handle} · ${maskedPhone}` : `@${handle}`;
}
