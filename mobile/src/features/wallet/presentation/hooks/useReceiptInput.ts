import type {ReceiptInput, Transaction} from '@amps/core';
import {useLanguage, useLocale} from '@i18n';
import {formatDateTime} from '@utils/dates';
import moment from 'moment';

/** A receipt may be read in another country, so its time names the zone. */
export function useReceiptInput(receipt: Transaction): ReceiptInput {
  const {createdAt} = receipt;
  const time = `${formatDateTime(createdAt)} (UTC${moment(createdAt).format('Z')})`;
  return {receipt, language: useLanguage(), locale: useLocale(), time};
}
