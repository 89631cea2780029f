import {amountFromText, amountToDigits, amountToText, currencyOf, numberStyleOf} from '@amps/core';
import {currentLocale, i18n} from '@i18n';
import {z} from 'zod';

type AmountReading = {ok: true; minor: number} | {ok: false; message: string};

/** Without thousands marks, which only get in the way of editing. */
export function amountToInput(minor: number, currency: string): string {
  const locale = currentLocale();
  return amountToDigits(minor, currency, locale).replaceAll(numberStyleOf(locale).groupMark, '');
}

export function readAmount(
  text: string,
  currency: string,
  {allowZero = false} = {},
): AmountReading {
  if (!text.trim()) return {ok: false, message: i18n.t('amount.empty')};
  const reading = amountFromText(text, currency, currentLocale());
  if (reading.ok)
    return reading.minor > 0 || allowZero ? reading : {ok: false, message: i18n.t('amount.zero')};
  const message = i18n.t(`amount.${reading.reason}`, {
    currency,
    example: amountToInput(1500 * 10 ** currencyOf(currency).exponent, currency),
    smallest: amountToText(1, currency, currentLocale()),
  });
  return {ok: false, message};
}

/** Turns a field's text into minor units. */
export function amountTextSchema(
  currency: string,
  options?: {allowZero?: boolean},
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const reading = readAmount(text, currency, options);
    if (reading.ok) return reading.minor;
    context.addIssue({code: 'custom', message: reading.message, params: {translated: true}});
    return z.NEVER;
  });
}
