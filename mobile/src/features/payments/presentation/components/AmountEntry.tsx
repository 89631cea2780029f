import {currencyOf, decimalMarkOf} from '@amps/core';
import {Chips} from '@components/filters';
import {readAmount} from '@components/form';
import {IconButton, LargeFigure, Text, toast} from '@components/ui';
import {clipboard} from '@services/clipboard';
import {useKeyboardOpen} from '@utils/useKeyboardOpen';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {typedFigure, withSymbol} from '../../domain/keypad';
import type {AmountEntryState} from '../hooks/useAmountEntry';
import {HiddenInput} from './HiddenInput';
import {Keypad} from './Keypad';

const UNREADABLE_SHOWN = 24;

interface AmountEntryProps {
  entry: AmountEntryState;
  hint?: string;
  error?: string;
}

export function AmountEntry({entry, hint, error}: AmountEntryProps): ReactElement {
  const {t} = useTranslation('payments');
  const {text, currency, replace} = entry;
  const isZero = /^[0.,\s]*$/.test(text);
  const reading = isZero ? null : readAmount(text, currency);
  const problem = reading && !reading.ok ? reading.message : error;
  const figure = typedFigure(text, entry);

  async function paste(): Promise<void> {
    const pasted = await clipboard.paste().catch(() => '');
    if (pasted.trim()) replace(pasted);
    else toast(t('amount.nothingToPaste'));
  }

  return (
    <View className="grow justify-center gap-1">
      <View className="flex-row items-center pl-11">
        <View className="min-h-14 flex-1 justify-center">
          <View aria-hidden testID="amount-figure">
            <LargeFigure
              centred
              tone={problem ? 'danger' : isZero ? 'muted' : 'ink'}
              text={
                isZero || entry.minor > 0
                  ? withSymbol(figure, entry)
                  : figure.slice(0, UNREADABLE_SHOWN)
              }
            />
          </View>
          <HiddenInput
            aria-label={t('amount.label')}
            aria-invalid={Boolean(problem)}
            value={text}
            onChangeText={replace}
            selectTextOnFocus
          />
        </View>
        <IconButton icon={ClipboardPaste} tone="muted" label={t('amount.paste')} onPress={paste} />
      </View>
      <Text
        role={problem ? 'alert' : undefined}
        variant="label"
        weight="regular"
        tone={problem ? 'danger' : 'muted'}
        className="text-center">
        {problem ?? hint}
      </Text>
    </View>
  );
}

/** Belongs in the screen's footer, where no text size can push a key out of reach. */
export function AmountKeys({entry}: {entry: AmountEntryState}): ReactElement | null {
  const {t} = useTranslation('payments');
  const {currency, locale, press, replace} = entry;
  // The phone's keyboard, opened for a note, takes their place.
  if (useKeyboardOpen()) return null;
  const corner =
    currencyOf(currency).exponent === 0
      ? {label: '00', onPress: () => press('00')}
      : {label: t('keys.decimal'), face: decimalMarkOf(locale), onPress: () => press('decimal')};
  return (
    <Keypad
      testID="amount-pad"
      corner={corner}
      onDigit={press}
      onErase={() => press('erase')}
      onClear={() => replace('')}
    />
  );
}

interface CurrencyChipsProps {
  currencies: string[];
  value: string;
  onChange: (currency: string) => void;
}

export function CurrencyChips({currencies, ...choice}: CurrencyChipsProps): ReactElement | null {
  const {t} = useTranslation('payments');
  if (currencies.length < 2) return null;
  const options = currencies.map(currency => ({value: currency, label: currency}));
  return <Chips label={t('amount.currency')} options={options} {...choice} />;
}
