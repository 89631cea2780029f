import {useLocale} from '@i18n';
import {useState} from 'react';
import {
  keypadText,
  pressAmountKey,
  readAmount,
  type AmountKey,
  type AmountStyle,
} from '../../domain/keypad';

export interface AmountEntryState extends AmountStyle {
  text: string;
  /** Zero while the text is empty or cannot be read. */
  minor: number;
  press: (key: AmountKey) => void;
  replace: (text: string) => void;
}

export function useAmountEntry(currency: string, initialMinor = 0): AmountEntryState {
  const style = {currency, locale: useLocale()};
  const [typed, setTyped] = useState({...style, text: keypadText(initialMinor, style)});
  // "1.500" is one and a half dinars but 1,500 francs, so text never outlives its currency.
  const textOf = (state: typeof typed): string =>
    state.currency === currency && state.locale === style.locale ? state.text : '';
  const text = textOf(typed);
  const reading = readAmount(text, style);
  return {
    ...style,
    text,
    minor: reading.ok ? reading.minor : 0,
    press: key => setTyped(state => ({...style, text: pressAmountKey(textOf(state), key, style)})),
    replace: next => setTyped({...style, text: next}),
  };
}
