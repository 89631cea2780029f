import {currencyOf} from '@amps/core';
import type {ReactElement} from 'react';
import {amountToInput} from './amounts';
import {TextField, type TextFieldProps} from './TextField';

export type AmountFieldProps = Omit<TextFieldProps, 'prefix'> & {currency: string};

/** Holds the text just as it was typed; `readAmount` turns it into minor units. */
export function AmountField({currency, ...props}: AmountFieldProps): ReactElement {
  const {symbol, exponent} = currencyOf(currency);
  return (
    <TextField
      prefix={symbol}
      placeholder={amountToInput(0, currency)}
      inputMode={exponent ? 'decimal' : 'numeric'}
      autoComplete="off"
      maxLength={40}
      {...props}
    />
  );
}
