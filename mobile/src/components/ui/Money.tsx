import {amountToText} from '@amps/core';
import {useLocale} from '@i18n';
import {useCallback, type ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {Text, type TextProps} from './Text';

const DIRECTIONS = {in: {sign: '+', tone: 'success'}, out: {sign: '−', tone: 'danger'}} as const;

export function useMoneyText(): (minor: number, currency: string) => string {
  const locale = useLocale();
  return useCallback((minor, currency) => amountToText(minor, currency, locale), [locale]);
}

interface MoneyProps extends Omit<TextProps, 'children'> {
  minor: number;
  currency: string;
  /** Adds a sign as well as a colour, since colour alone does not reach everyone. */
  direction?: keyof typeof DIRECTIONS;
}

/** Inter's bold tabular digits, as a share of the font size. */
const CHARACTER_WIDTH = 0.62;
const LARGE_SIZES: Partial<Record<string, number>> = {display: 36, title: 24};
/** The screen's gutters and a hero's padding. */
const MARGINS = 80;
const PHONE_WIDTH = 480;

/** A large figure shrinks to fit its line, since an amount that wraps can be misread. */
function useFittedSize(text: string, variant = ''): TextProps | undefined {
  const {width, fontScale} = useWindowDimensions();
  const size = LARGE_SIZES[variant];
  if (!size) return undefined;
  const room = Math.min(width, PHONE_WIDTH) - MARGINS;
  const fontSize = Math.floor(Math.min(size * fontScale, room / (text.length * CHARACTER_WIDTH)));
  return {allowFontScaling: false, style: {fontSize, lineHeight: Math.round(fontSize * 1.25)}};
}

export function Money({
  minor,
  currency,
  direction,
  tone,
  style,
  ...props
}: MoneyProps): ReactElement {
  const moneyText = useMoneyText();
  const look = direction && DIRECTIONS[direction];
  const text = `${look?.sign ?? ''}${moneyText(minor, currency)}`;
  const fitted = useFittedSize(text, props.variant);
  return (
    <Text
      tabular
      role={undefined}
      weight={props.variant ? undefined : 'semibold'}
      tone={tone ?? look?.tone}
      {...fitted}
      {...props}
      style={[fitted?.style, style]}>
      {text}
    </Text>
  );
}
