import {amountToText} from '@amps/core';
import {useLocale} from '@i18n';
import {useCallback, type ReactElement} from 'react';
import {LargeFigure, type LargeFigureProps} from './LargeFigure';
import {Text, type TextProps, type TextTone} from './Text';

const DIRECTIONS = {in: {sign: '+', tone: 'success'}, out: {sign: '−', tone: 'danger'}} as const;

export function useMoneyText(): (minor: number, currency: string) => string {
  const locale = useLocale();
  return useCallback((minor, currency) => amountToText(minor, currency, locale), [locale]);
}

interface Amount {
  minor: number;
  currency: string;
  /** Adds a sign as well as a colour, since colour alone does not reach everyone. */
  direction?: keyof typeof DIRECTIONS;
  tone?: TextTone;
}

function useFigure({minor, currency, direction, tone}: Amount): {text: string; tone?: TextTone} {
  const moneyText = useMoneyText();
  const look = direction && DIRECTIONS[direction];
  return {text: `${look?.sign ?? ''}${moneyText(minor, currency)}`, tone: tone ?? look?.tone};
}

export function Money({
  minor,
  currency,
  direction,
  tone,
  ...props
}: Amount & Omit<TextProps, 'children'>): ReactElement {
  const figure = useFigure({minor, currency, direction, tone});
  return (
    <Text
      tabular
      role={undefined}
      weight={props.variant ? undefined : 'semibold'}
      tone={figure.tone}
      {...props}>
      {figure.text}
    </Text>
  );
}

/** Takes a line of its own, and shrinks to fit it. */
export function LargeMoney({
  size,
  testID,
  ...amount
}: Amount & Pick<LargeFigureProps, 'size' | 'testID'>): ReactElement {
  return <LargeFigure size={size} testID={testID} {...useFigure(amount)} />;
}
